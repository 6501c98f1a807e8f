import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/icon-button.tsx';
import { RecipeRow } from '../../ui/recipes/recipe-row.tsx';
import { usePlanEditor } from '../plan/use-plan-editor.ts';
import type { Plan } from '../plan/use-plan.ts';
import { useSuggestedDinners } from '../plan/use-suggested-dinners.ts';
import { openRecipe } from '../recipe-detail/open-recipe.ts';

const SUGGESTION_COUNT = 2;

/** Dinners for an empty night, each planned with one tap. */
export function SuggestedDinners({ plan, date }: { plan: Plan; date: CalendarDate }): ReactNode {
  const recipes = useSuggestedDinners(plan, date, SUGGESTION_COUNT);
  const { addEntries } = usePlanEditor(plan);

  function planRecipe({ id: recipeId }: CatalogRecipe): void {
    const servings = plan.defaultServings;
    addEntries([{ date, kind: 'recipe', recipeId, servings, strategy: 'quickest' }]);
  }

  return recipes.map((recipe) => (
    <RecipeRow
      key={recipe.id}
      recipe={recipe}
      trailing={
        <IconButton
          icon={Plus}
          label={`Plan ${recipe.title}`}
          tone="accent"
          size={36}
          onPress={() => planRecipe(recipe)}
        />
      }
      onPress={() => openRecipe(recipe)}
    />
  ));
}
