import { applySubstitutions } from '@weeknight/core/eaters/apply-substitutions.ts';
import { findListedConflicts } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEaters } from '../../../hooks/use-eaters.ts';
import { useRecipe } from '../../../hooks/use-recipes.ts';
import { RecipeImage } from '../../../ui/recipes/recipe-image.tsx';
import { RADII } from '../../../ui/theme/tokens.ts';
import { ConflictLine } from '../../plan/conflict-line.tsx';

interface GroupRowProps {
  title: string;
  subtitle: string;
  warning: ReactNode;
  leading: ReactNode;
}

/** Returns the props of a `ListRow` that shows the recipe, the date and the conflicts of `group`. */
export function useGroupRow({ recipeId, date, substitutions }: PlanGroup): GroupRowProps {
  const recipe = useRecipe(recipeId ?? '');
  const eaters = useEaters();
  const conflicts = recipe
    ? findListedConflicts(applySubstitutions(recipe, substitutions), eaters)
    : [];
  return {
    title: recipe?.title ?? 'Planned dinner',
    subtitle: date ? formatCalendarDate(date, 'full') : 'No night yet',
    warning: <ConflictLine conflicts={conflicts} />,
    leading: <RecipeImage image={recipe?.image ?? null} style={styles.image} />,
  };
}

const styles = StyleSheet.create({ image: { width: 48, height: 48, borderRadius: RADII.control } });
