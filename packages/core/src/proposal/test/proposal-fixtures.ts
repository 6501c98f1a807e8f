import type { Rating } from '../../feedback/recipe-feedback.ts';
import type { SpareStock } from '../../grocery/spare-stock.ts';
import type { NightLoad } from '../../plan/night-load.ts';
import type { PlanEntryFields } from '../../plan/plan-entry.ts';
import { ALL_WEEKDAYS } from '../../plan/plan-settings.ts';
import { createPlanState, MONDAY } from '../../plan/test/plan-fixtures.ts';
import type { CatalogRecipe } from '../../recipes/recipe.ts';
import { addCalendarDays } from '../../time/calendar-date.ts';
import { getEndOfDate } from '../../time/local-date-time.ts';
import { createOpenSlot, type ProposalContext } from '../proposal.ts';

export function createContext(
  recipes: CatalogRecipe[],
  { entries = [], ...overrides }: Partial<ProposalContext> & { entries?: PlanEntryFields[] } = {},
): ProposalContext {
  return {
    ...createPlanState(recipes, { entries }),
    recipes,
    shoppedEntryIds: [],
    eaters: [],
    collectionNamesByRecipeId: new Map(),
    stock: new Map(),
    cookingWeekdays: ALL_WEEKDAYS,
    timeZone: 'America/New_York',
    defaultServings: 4,
    ...overrides,
  };
}

/** Returns one open slot per load, from `MONDAY` on. */
export function createSlots(context: ProposalContext, nightLoads: NightLoad[]) {
  return nightLoads.map((nightLoad, index) =>
    createOpenSlot(context, addCalendarDays(MONDAY, index), nightLoad),
  );
}

export function createRatings(rating: Rating, recipeIds: string[]) {
  return new Map(recipeIds.map((id) => [id, { rating }]));
}

/** Returns a stock with 100 g of one perishable. */
export function createStock(name: string, expiryDate = '2027-01-24'): SpareStock {
  return new Map([
    [
      name,
      {
        name,
        quantity: 100,
        unit: 'g',
        availableUntil: getEndOfDate(expiryDate),
        isPerishable: true,
      },
    ],
  ]);
}
