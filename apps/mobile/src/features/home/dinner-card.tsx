import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { SignatureBadge } from '../../ui/recipes/signature-badge.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useActiveRecipeId } from '../cook/use-active-recipe-id.ts';
import { useStartCooking } from '../cook/use-start-cooking.ts';
import { openRecipe } from '../recipe-detail/open-recipe.ts';
import { useDinnerCaption } from './use-dinner-caption.ts';

/** Below this width at the default text size, the button wraps under the labels. */
const MIN_LABELS_WIDTH = 160;
/** A longer title is set smaller, so that it takes two lines beside the button. */
const MAX_LARGE_TITLE_LENGTH = 28;

interface DinnerCardProps {
  entry: PlanEntry;
  recipe: CatalogRecipe;
}

export function DinnerCard({ entry, recipe }: DinnerCardProps): ReactElement {
  const caption = useDinnerCaption(entry, recipe);
  const { fontScale } = useWindowDimensions();
  const openDetail = (): void =>
    openRecipe(recipe, { planEntryId: entry.id, strategy: entry.strategy });

  return (
    <Card isPadded={false}>
      <Pressable aria-label={`View ${recipe.title}`} onPress={openDetail}>
        <RecipeImage image={recipe.image} resolution="large" style={styles.image} />
      </Pressable>
      <View style={styles.footer}>
        <Pressable
          style={[styles.labels, { flexBasis: MIN_LABELS_WIDTH * fontScale }]}
          onPress={openDetail}
        >
          {recipe.requiresEntitlement && <SignatureBadge requiresEntitlement />}
          <Text
            variant={recipe.title.length > MAX_LARGE_TITLE_LENGTH ? 'subheading' : 'heading'}
            numberOfLines={3}
          >
            {recipe.title}
          </Text>
          <Text variant="small" color="textSecondary">
            {caption}
          </Text>
        </Pressable>
        <DinnerButton entry={entry} recipe={recipe} />
      </View>
    </Card>
  );
}

function DinnerButton({ entry, recipe }: DinnerCardProps): ReactElement {
  const startCooking = useStartCooking();
  const isCooking = useActiveRecipeId() === recipe.id;
  if (recipe.requiresEntitlement) {
    return (
      <Button
        label="Swap"
        icon={RefreshCw}
        style={styles.button}
        onPress={() => router.push(`/plan/choose?date=${entry.date}`)}
      />
    );
  }
  return (
    <Button
      label={isCooking ? 'Resume' : 'Cook'}
      icon={Play}
      style={styles.button}
      onPress={() =>
        startCooking({ recipe, strategyName: entry.strategy, servings: entry.servings })
      }
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1.32 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  // The labels take nearly all free space, so the button grows only on a line of its own.
  labels: { flexGrow: 100, flexShrink: 1, gap: 2 },
  button: { flexGrow: 1, minHeight: 46, paddingHorizontal: SPACING.lg },
});
