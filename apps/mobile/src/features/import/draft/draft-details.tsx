import { RECIPE_LIMITS } from '@weeknight/core/import/recipe-content.ts';
import type { RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import { getSiteName } from '@weeknight/core/import/text/find-links.ts';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/badge.tsx';
import { RecipeImage } from '../../../ui/recipes/recipe-image.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { TEXT_VARIANTS } from '../../../ui/theme/typography.ts';
import { NumberField } from './number-field.tsx';
import type { DraftErrors } from './validate-draft.ts';

export interface DraftFieldsProps {
  draft: RecipeDraft;
  errors: DraftErrors;
  onChange: (changes: Partial<RecipeDraft>) => void;
}

function describeYield({ yieldText, isServingsGuessed }: RecipeDraft): string | undefined {
  if (!isServingsGuessed) return yieldText ? `Makes ${yieldText}.` : undefined;
  return yieldText ? `A guess for ${yieldText}. Please check.` : 'A guess. Please check.';
}

export function DraftDetails({ draft, errors, onChange }: DraftFieldsProps): ReactElement {
  const { imagePath, sourceUrl } = draft;
  const sourceBadge = sourceUrl !== null && (
    <Badge
      icon={Link}
      tone={imagePath ? 'surface' : 'neutral'}
      label={getSiteName(sourceUrl)}
      style={styles.badge}
    />
  );
  return (
    <View style={styles.details}>
      {imagePath ? (
        <RecipeImage image={{ smallPath: imagePath, largePath: imagePath }} style={styles.image}>
          {sourceBadge}
        </RecipeImage>
      ) : (
        sourceBadge
      )}
      <TextField
        label="Title"
        placeholder="Name this dinner"
        value={draft.title}
        error={errors.title}
        maxLength={RECIPE_LIMITS.titleLength}
        autoCapitalize="words"
        enterKeyHint="done"
        style={styles.title}
        onChangeText={(title) => onChange({ title })}
      />
      <TextField
        label="Description"
        placeholder="Optional"
        value={draft.description}
        error={errors.description}
        multiline
        style={draft.description === '' && styles.singleLine}
        onChangeText={(description) => onChange({ description })}
      />
      <View style={styles.row}>
        <NumberField
          label="Servings"
          value={draft.servings}
          hint={describeYield(draft)}
          error={errors.servings}
          maxLength={2}
          onChange={(servings) => onChange({ servings, isServingsGuessed: false })}
        />
        <NumberField
          label="Total minutes"
          placeholder="Unknown"
          value={draft.totalMinutes ?? 0}
          error={errors.totalMinutes}
          maxLength={4}
          onChange={(minutes) => onChange({ totalMinutes: minutes || null })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.lg, paddingTop: SPACING.sm },
  image: { aspectRatio: 2.2, padding: SPACING.md, borderRadius: RADII.card },
  badge: { alignSelf: 'flex-start', maxWidth: '100%' },
  title: {
    fontFamily: TEXT_VARIANTS.subheading.fontFamily,
    fontSize: TEXT_VARIANTS.subheading.fontSize,
  },
  singleLine: { minHeight: 54 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
