import { applySubstitutions } from '@weeknight/core/eaters/apply-substitutions.ts';
import { describeConflictsBriefly } from '@weeknight/core/eaters/describe-conflicts.ts';
import { findListedConflicts } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEaters } from '../../../hooks/use-eaters.ts';
import { useRecipe } from '../../../hooks/use-recipes.ts';
import { useHasLargeText } from '../../../ui/font-scale.tsx';
import { RecipeImage } from '../../../ui/recipes/recipe-image.tsx';
import { RADII } from '../../../ui/theme/tokens.ts';

interface GroupRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
}

/** Returns the props of a `ListRow` that shows the recipe, the date and the conflicts of `group`. */
export function useGroupRow({ recipeId, date, substitutions }: PlanGroup): GroupRowProps {
  const recipe = useRecipe(recipeId ?? '');
  const hasLargeText = useHasLargeText();
  const eaters = useEaters();
  const conflicts = recipe
    ? findListedConflicts(applySubstitutions(recipe, substitutions), eaters)
    : [];
  const dateText = date ? formatCalendarDate(date, 'full') : 'No night yet';
  return {
    title: recipe?.title ?? 'Planned dinner',
    subtitle: `${dateText}\n${describeConflictsBriefly(conflicts)}`.trim(),
    leading: !hasLargeText && <RecipeImage image={recipe?.image ?? null} style={styles.image} />,
  };
}

const styles = StyleSheet.create({ image: { width: 48, height: 48, borderRadius: RADII.control } });
