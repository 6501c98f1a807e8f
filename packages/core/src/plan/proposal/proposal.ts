import type { DietaryRestrictions } from '../../diets/diets.ts';
import type { CatalogRecipe } from '../../recipes/recipe.ts';
import type { CalendarDate } from '../../time/calendar-date.ts';
import type { NightLoad } from '../night-load.ts';
import type { Dinner } from '../perishables.ts';
import type { PlanEntryFields } from '../plan-entry.ts';

export interface ProposalContext {
  /** Library, signature and imported recipes. */
  recipesById: ReadonlyMap<string, CatalogRecipe>;
  /** The whole plan, earlier weeks included. */
  entriesByDate: ReadonlyMap<CalendarDate, PlanEntryFields>;
  /** The combined restrictions of every household member. */
  restrictions: DietaryRestrictions;
  defaultServings: number;
  today: CalendarDate;
}

/** One night of a week that the user has not accepted yet. */
export interface ProposedNight extends Dinner {
  date: CalendarDate;
  nightLoad: NightLoad;
  /**
   * `proposeWeek` fills only `open` nights. `locked` and `cleared` are the user's choices within the
   * proposal. A `fixed` night mirrors the plan: it is past, or its entry must stay.
   */
  status: 'open' | 'locked' | 'cleared' | 'fixed';
}

export function findPlannedRecipe(
  { entriesByDate, recipesById }: ProposalContext,
  date: CalendarDate,
): CatalogRecipe | null {
  const recipeId = entriesByDate.get(date)?.recipeId;
  return recipeId ? (recipesById.get(recipeId) ?? null) : null;
}

export function createOpenNight(
  context: ProposalContext,
  date: CalendarDate,
  nightLoad: NightLoad,
): ProposedNight {
  const servings = context.entriesByDate.get(date)?.servings ?? context.defaultServings;
  return { date, nightLoad, status: 'open', recipe: null, servings };
}

function isDateFixed({ entriesByDate, today }: ProposalContext, date: CalendarDate): boolean {
  const entry = entriesByDate.get(date);
  return date < today || (entry !== undefined && (entry.locked || entry.kind !== 'recipe'));
}

/** Fixes each night that the current plan does not allow to change, and opens those that it does. */
export function reconcileNights(
  context: ProposalContext,
  nights: readonly ProposedNight[],
): ProposedNight[] {
  return nights.map((night) => {
    if (!isDateFixed(context, night.date)) {
      return night.status === 'fixed' ? { ...night, status: 'open' } : night;
    }
    return {
      ...createOpenNight(context, night.date, night.nightLoad),
      status: 'fixed',
      recipe: findPlannedRecipe(context, night.date),
    };
  });
}

export function updateNight(
  nights: readonly ProposedNight[],
  date: CalendarDate,
  changes: Partial<ProposedNight>,
): ProposedNight[] {
  return nights.map((night) => (night.date === date ? { ...night, ...changes } : night));
}
