import { calendarDateSchema, servingsSchema } from '@weeknight/core/api/field-schemas.ts';
import type { ReviewSource } from '@weeknight/core/grocery/review-candidates.ts';
import { listUpcomingPlanEntries } from '@weeknight/core/grocery/upcoming-plan-entries.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { type ScopeRows } from '@weeknight/core/sync/scope-rows.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';

/** The route's parameters: either `weekStart`, or `recipeId` with the optional others. */
export type ReviewParams = Partial<
  Record<'weekStart' | 'recipeId' | 'servings' | 'planEntryId', string>
>;

interface RequestedRecipe {
  recipeId: string | null;
  /** Undefined for the recipe's own servings. */
  servings: number | undefined;
  planEntryId: string | null;
}

export interface ReviewRequest {
  sources: ReviewSource[];
  /** Titles of the signature recipes whose ingredients the user has no access to. */
  restrictedTitles: string[];
}

/** Without `planEntryId`, an upcoming plan entry with the same recipe and servings is implied. */
function resolveSingleRecipe(
  params: ReviewParams,
  rows: ScopeRows,
  today: CalendarDate,
): RequestedRecipe {
  const servings = servingsSchema.required().isValidSync(params.servings)
    ? Number(params.servings)
    : undefined;
  const planEntries = listActiveRows(rows.planEntries).filter(
    (entry) => entry.recipeId === params.recipeId,
  );
  const planEntry =
    planEntries.find((entry) => entry.id === params.planEntryId) ??
    planEntries.find((entry) => entry.date >= today && entry.servings === servings);
  return {
    recipeId: params.recipeId ?? null,
    servings: servings ?? planEntry?.servings,
    planEntryId: planEntry?.id ?? null,
  };
}

function listRequestedRecipes(
  params: ReviewParams,
  rows: ScopeRows,
  today: CalendarDate,
): RequestedRecipe[] {
  const { weekStart } = params;
  if (!calendarDateSchema.isValidSync(weekStart)) return [resolveSingleRecipe(params, rows, today)];
  return listUpcomingPlanEntries(rows.planEntries, weekStart, today).map(
    ({ id, recipeId, servings }) => ({ recipeId, servings, planEntryId: id }),
  );
}

export function resolveReviewRequest(
  params: ReviewParams,
  rows: ScopeRows,
  recipesById: ReadonlyMap<string | null, CatalogRecipe>,
  today: CalendarDate,
): ReviewRequest {
  const request: ReviewRequest = { sources: [], restrictedTitles: [] };
  for (const { recipeId, servings, planEntryId } of listRequestedRecipes(params, rows, today)) {
    const recipe = recipesById.get(recipeId);
    if (!recipe) continue;
    if (recipe.requiresEntitlement) request.restrictedTitles.push(recipe.title);
    else request.sources.push({ recipe, servings: servings ?? recipe.servings, planEntryId });
  }
  return request;
}
