import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRecipe } from '../../../hooks/use-recipes.ts';
import { useHasLargeText } from '../../../ui/font-scale.tsx';
import { RecipeImage } from '../../../ui/recipes/recipe-image.tsx';
import { RADII } from '../../../ui/theme/tokens.ts';

interface GroupRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
}

/** Returns the props of a `ListRow` that shows the recipe and the date of `group`. */
export function useGroupRow({ recipeId, date }: PlanGroup): GroupRowProps {
  const recipe = useRecipe(recipeId ?? '');
  const hasLargeText = useHasLargeText();
  return {
    title: recipe?.title ?? 'Planned dinner',
    subtitle: date ? formatCalendarDate(date, 'full') : 'No night yet',
    leading: !hasLargeText && <RecipeImage image={recipe?.image ?? null} style={styles.image} />,
  };
}

const styles = StyleSheet.create({ image: { width: 48, height: 48, borderRadius: RADII.control } });
