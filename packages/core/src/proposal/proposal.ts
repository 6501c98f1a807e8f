import type { EaterPreferences } from '../eaters/eater-profile.ts';
import type { RatingsById } from '../feedback/recipe-feedback.ts';
import type { SpareStock } from '../grocery/spare-stock.ts';
import type { CatalogRecipe, RecipesById } from '../recipes/recipe.ts';
import { parseCalendarDate, type CalendarDate } from '../time/calendar-date.ts';
import { listLeftovers } from '../plan/leftovers.ts';
import type { NightLoad } from '../plan/night-load.ts';
import type { PlanGroup } from '../plan/plan-groups.ts';
import { findGroupRecipe, listDateGroups, type GroupsByDate } from '../plan/plan-queries.ts';

export interface ProposalContext {
  /** The library, signature and imported recipes that the user can choose. */
  recipes: readonly CatalogRecipe[];
  /** Resolves the recipes of the plan. */
  recipesById: RecipesById;
  /** The whole plan, earlier weeks included. */
  groups: readonly PlanGroup[];
  groupsByDate: GroupsByDate;
  /** The groups for which something was bought. They count as locked. */
  shoppedEntryIds: readonly string[];
  eaters: readonly EaterPreferences[];
  feedback: RatingsById;
  /** The name of one collection for each recipe that is in any. */
  collectionNamesByRecipeId: ReadonlyMap<string, string>;
  /** The stock that is left for the upcoming entries of the proposed week. */
  stock: SpareStock;
  /** 0 is Sunday. */
  cookingWeekdays: readonly number[];
  timeZone: string;
  defaultServings: number;
  today: CalendarDate;
}

export interface PlannedRecipe {
  recipe: CatalogRecipe;
  servings: number;
}

/** One date of a week that the user has not accepted yet. */
export interface PlanSlot {
  date: CalendarDate;
  nightLoad: NightLoad;
  /**
   * `proposeWeek` fills only `open` slots. `locked` and `cleared` are the user's choices within the
   * proposal. A `fixed` slot mirrors the plan: it is past, it is not on a cooking weekday, or one of
   * its entries must stay.
   */
  status: 'open' | 'locked' | 'cleared' | 'fixed';
  recipe: CatalogRecipe | null;
  servings: number;
  /** The date's planned recipes other than `recipe`. They stay until `recipe` is changed. */
  additionalRecipes: PlannedRecipe[];
  /** The groups that the user unlocked within the proposal. */
  unlockedEntryIds: string[];
}

/** Lists the available recipes that are cooked on `date`, the main one first. */
export function listPlannedRecipes(context: ProposalContext, date: CalendarDate): PlannedRecipe[] {
  return listDateGroups(context, date).flatMap((group) => {
    const recipe = group.kind === 'recipe' && findGroupRecipe(context.recipesById, group);
    return recipe ? { recipe, servings: group.servings } : [];
  });
}

export function listSlotRecipes(slots: readonly PlanSlot[]): PlannedRecipe[] {
  return slots.flatMap(({ recipe, servings, additionalRecipes }) =>
    recipe ? [{ recipe, servings }, ...additionalRecipes] : additionalRecipes,
  );
}

/** Returns the servings of a recipe that replaces the entries of `date`. */
export function getDateServings(context: ProposalContext, date: CalendarDate): number {
  return listDateGroups(context, date)[0]?.servings ?? context.defaultServings;
}

export function createOpenSlot(
  context: ProposalContext,
  date: CalendarDate,
  nightLoad: NightLoad,
): PlanSlot {
  return {
    date,
    nightLoad,
    status: 'open',
    recipe: null,
    servings: getDateServings(context, date),
    additionalRecipes: [],
    unlockedEntryIds: [],
  };
}

export function createFixedSlot(
  context: ProposalContext,
  date: CalendarDate,
  nightLoad: NightLoad,
): PlanSlot {
  const [mainRecipe, ...additionalRecipes] = listPlannedRecipes(context, date);
  const slot = createOpenSlot(context, date, nightLoad);
  return { ...slot, ...mainRecipe, additionalRecipes, status: 'fixed' };
}

export function isCookingDate({ cookingWeekdays }: ProposalContext, date: CalendarDate): boolean {
  return cookingWeekdays.includes(parseCalendarDate(date).getDay());
}

/** A proposal replaces only uncooked recipes from which no leftovers are planned. */
function isReplaceable({ groups }: ProposalContext, group: PlanGroup): boolean {
  return (
    group.kind === 'recipe' && group.cookedAt === null && listLeftovers(groups, group).length === 0
  );
}

function isSlotFixed(context: ProposalContext, { date, unlockedEntryIds }: PlanSlot): boolean {
  const { shoppedEntryIds, today } = context;
  const isLocked = ({ id, locked }: PlanGroup): boolean =>
    (locked || shoppedEntryIds.includes(id)) && !unlockedEntryIds.includes(id);
  const groups = listDateGroups(context, date);
  return (
    date < today ||
    !isCookingDate(context, date) ||
    groups.some((group) => !isReplaceable(context, group) || isLocked(group))
  );
}

/** Fixes each slot that the current plan does not allow to change, and opens those that it does. */
export function reconcileSlots(context: ProposalContext, slots: readonly PlanSlot[]): PlanSlot[] {
  return slots.map((slot) => {
    if (isSlotFixed(context, slot)) return createFixedSlot(context, slot.date, slot.nightLoad);
    return slot.status === 'fixed' ? { ...slot, status: 'open' } : slot;
  });
}

export function updateSlot(
  slots: readonly PlanSlot[],
  date: CalendarDate,
  changes: Partial<PlanSlot>,
): PlanSlot[] {
  return slots.map((slot) => (slot.date === date ? { ...slot, ...changes } : slot));
}

/** Makes `recipe` the only recipe of the slot of `date`. */
export function setSlotRecipe(
  slots: readonly PlanSlot[],
  date: CalendarDate,
  recipe: CatalogRecipe | null,
  status: PlanSlot['status'] = 'open',
): PlanSlot[] {
  return updateSlot(slots, date, { recipe, status, additionalRecipes: [] });
}

export function canToggleLock(context: ProposalContext, { date, recipe }: PlanSlot): boolean {
  return (
    recipe !== null &&
    isCookingDate(context, date) &&
    listDateGroups(context, date).every((group) => isReplaceable(context, group))
  );
}

/** Unlocking a fixed slot leaves the plan unchanged until the proposal is accepted. */
export function toggleSlotLock(
  context: ProposalContext,
  slots: readonly PlanSlot[],
  { date, status }: PlanSlot,
): PlanSlot[] {
  if (status !== 'fixed')
    return updateSlot(slots, date, { status: status === 'open' ? 'locked' : 'open' });
  const unlockedEntryIds = listDateGroups(context, date).map((group) => group.id);
  return reconcileSlots(context, updateSlot(slots, date, { unlockedEntryIds }));
}
