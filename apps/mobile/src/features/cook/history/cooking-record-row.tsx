import type { CookingRecord } from '@weeknight/core/cooking/cooking-record.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecipe } from '../../../hooks/use-recipes.ts';
import { useHasLargeText } from '../../../ui/font-scale.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { RecipeImage } from '../../../ui/recipes/recipe-image.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { openRecipe } from '../../../navigation/open-recipe.ts';
import { describeCookRequest } from '../describe-cook-request.ts';
import { formatCookedDate } from './format-cooked-date.ts';

interface CookingRecordRowProps {
  record: CookingRecord;
  today: CalendarDate;
}

/** The row of a deleted recipe keeps its title and does not open. */
export function CookingRecordRow({ record, today }: CookingRecordRowProps): ReactElement {
  const recipe = useRecipe(record.recipeId);
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && <RecipeImage image={recipe?.image ?? null} style={styles.image} />}
      <View style={styles.labels}>
        <Text variant="eyebrow" color="textSecondary">
          {formatCookedDate(record.cookedDate, today)}
        </Text>
        <Text variant="subheading" numberOfLines={4}>
          {recipe?.title ?? record.recipeTitle}
        </Text>
        <Text variant="small" color="textSecondary">
          {describeCookRequest(record)}
        </Text>
      </View>
    </>
  );
  if (!recipe) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      onPress={() => openRecipe(recipe, { strategy: record.strategyName })}
      style={styles.row}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  image: { width: 70, height: 70, borderRadius: RADII.control },
  labels: { flex: 1, gap: 2 },
});
