import { RECIPE_LIMITS, type RecipeLine } from '@weeknight/core/import/recipe-content.ts';
import type { RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import { listStepTimers } from '@weeknight/core/import/steps/timed-steps.ts';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../ui/text-field.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { TEXT_VARIANTS } from '../../../ui/theme/typography.ts';
import { DraftImage } from './draft-image.tsx';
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

function describeTimerSum(steps: RecipeLine[]): string | undefined {
  const totalSeconds = steps.flatMap(listStepTimers).reduce((sum, seconds) => sum + seconds, 0);
  return totalSeconds > 0
    ? `Its timers add up to ${Math.ceil(totalSeconds / 60)}\u00a0min.`
    : undefined;
}

export function DraftDetails({ draft, errors, onChange }: DraftFieldsProps): ReactElement {
  const steps = useDeferredValue(draft.steps);
  const isTimeUnknown = draft.totalMinutes === null;
  const timeHint = useMemo(
    () => (isTimeUnknown ? describeTimerSum(steps) : undefined),
    [isTimeUnknown, steps],
  );
  return (
    <View style={styles.details}>
      <DraftImage draft={draft} onChange={(imagePath) => onChange({ imagePath })} />
      <TextField
        label="Title"
        placeholder="Dinner name"
        value={draft.title}
        error={errors.title}
        maxLength={RECIPE_LIMITS.titleLength}
        autoCapitalize="words"
        enterKeyHint="done"
        // A long title wraps, but is stored as one line.
        multiline
        submitBehavior="blurAndSubmit"
        style={[styles.title, styles.singleLine]}
        onChangeText={(text) => onChange({ title: text.replaceAll('\n', ' ') })}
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
          hint={timeHint}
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
  title: {
    fontFamily: TEXT_VARIANTS.subheading.fontFamily,
    fontSize: TEXT_VARIANTS.subheading.fontSize,
  },
  singleLine: { minHeight: 54 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
