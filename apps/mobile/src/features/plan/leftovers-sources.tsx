import { listLeftoversRecipeIds } from '@weeknight/core/plan/leftovers.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import type { ReactElement } from 'react';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { APPEARANCES, getRecipeAppearance, type EntryAppearance } from './entry-appearance.ts';
import { EntryThumbnail } from './entry-thumbnail.tsx';
import type { Plan } from './use-plan.ts';

const UNNAMED_APPEARANCE = { ...APPEARANCES.leftovers, title: 'Whatever’s in the fridge' };

export function listLeftoversRecipes(plan: Plan, date: CalendarDate): CatalogRecipe[] {
  return listLeftoversRecipeIds(plan.groups, date).flatMap((id) => plan.recipesById.get(id) ?? []);
}

interface LeftoversSourcesProps {
  recipes: CatalogRecipe[];
  /** Null selects leftovers without a recipe, and undefined selects nothing. */
  selectedRecipeId?: string | null;
  onSelect: (recipeId: string | null) => void;
}

/** The choice of the recipe that leftovers come from. */
export function LeftoversSources({
  recipes,
  selectedRecipeId,
  onSelect,
}: LeftoversSourcesProps): ReactElement | null {
  if (recipes.length === 0) return null;

  function renderOption(appearance: EntryAppearance): ReactElement {
    const recipeId = appearance.recipe?.id ?? null;
    return (
      <ListRow
        key={recipeId ?? 'unnamed'}
        role="radio"
        aria-checked={recipeId === selectedRecipeId}
        title={appearance.title}
        leading={<EntryThumbnail appearance={appearance} size={36} isRound />}
        trailing={<CheckCircle isChecked={recipeId === selectedRecipeId} />}
        onPress={() => onSelect(recipeId)}
      />
    );
  }

  return (
    <ListGroup title="Leftovers of">
      {[...recipes.map(getRecipeAppearance), UNNAMED_APPEARANCE].map(renderOption)}
    </ListGroup>
  );
}
