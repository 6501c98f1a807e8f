import type { NightLoad } from '../../plan/night-load.ts';
import type { PlanEntryFields } from '../../plan/plan-entry.ts';
import { listPlanGroups } from '../../plan/plan-groups.ts';
import { indexGroupsByDate } from '../../plan/plan-queries.ts';
import { createEntryTable, MONDAY } from '../../plan/test/plan-fixtures.ts';
import type { CatalogRecipe } from '../../recipes/recipe.ts';
import { addCalendarDays } from '../../time/calendar-date.ts';
import { createOpenSlot, type ProposalContext } from '../proposal.ts';

export function createContext(
  recipes: CatalogRecipe[],
  { entries = [], ...overrides }: Partial<ProposalContext> & { entries?: PlanEntryFields[] } = {},
): ProposalContext {
  return {
    recipesById: new Map(recipes.map((recipe) => [recipe.id, recipe])),
    groupsByDate: indexGroupsByDate(listPlanGroups(createEntryTable(entries))),
    restrictions: { diets: [], allergens: [] },
    defaultServings: 4,
    today: MONDAY,
    ...overrides,
  };
}

/** Returns one open slot per load, from `MONDAY` on. */
export function createSlots(context: ProposalContext, nightLoads: NightLoad[]) {
  return nightLoads.map((nightLoad, index) =>
    createOpenSlot(context, addCalendarDays(MONDAY, index), nightLoad),
  );
}
