import { parseIngredientLine } from '../../ingredients/parse-ingredient-line.ts';
import type { PlanEntryFields } from '../../plan/plan-entry.ts';
import { listPlanGroups } from '../../plan/plan-groups.ts';
import type { UnitSystem } from '../../quantities/amount.ts';
import type { CatalogRecipe, Recipe } from '../../recipes/recipe.ts';
import { compileWithSteps } from '../../recipes/test/recipe-file.ts';
import type { EditContext } from '../../rows/synced-row.ts';
import { applyMutation } from '../../sync/apply-mutation.ts';
import type { Mutation } from '../../sync/mutation.ts';
import { parseMutation } from '../../sync/parse-mutation.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS } from '../../sync/scope-rows.ts';
import { addCalendarDays } from '../../time/calendar-date.ts';
import { DAY_MS, MINUTE_MS } from '../../time/durations.ts';
import type { RecipeResolver } from '../demand.ts';
import { buildAmountEditMutations } from '../edit-amount.ts';
import { formatFoodName, formatGroceryItem, formatNeeds } from '../format-grocery-item.ts';
import type { GroceryItem } from '../grocery-item.ts';
import { createGroceryListSelector } from '../grocery-list.ts';
import {
  buildClearMutations,
  buildDeleteMutations,
  buildToggleMutations,
} from '../item-actions.ts';
import { createManualItem } from '../create-manual-item.ts';

export const TODAY = '2027-03-01';

export function createRecipe(id: string, ingredientLines: string[], servings = 4): Recipe {
  return { ...compileWithSteps(ingredientLines, [{}]), id, servings };
}

/** Returns "Milk, 490 ml", or "[x] Milk, 490 ml" for a checked item. */
export function describeItem(item: GroceryItem, unitSystem: UnitSystem = 'metric') {
  const { name, amountText } = formatGroceryItem(item, unitSystem);
  return (item.checked ? '[x] ' : '') + [name, amountText].filter(Boolean).join(', ');
}

/** One scope on one device. Mutations pass through the server's validation, and each call takes a minute. */
export class TestList {
  rows = EMPTY_SCOPE_ROWS;
  resolveRecipe: RecipeResolver = () => undefined;
  deviceId = 'device-a';
  utcOffsetMs = 0;
  time = Date.parse(`${TODAY}T09:00:00Z`);
  readonly appliedMutations: Mutation[] = [];
  private readonly selectList = createGroceryListSelector();

  get now() {
    return new Date(this.time + this.utcOffsetMs).toISOString().slice(0, 19);
  }

  get today() {
    return this.now.slice(0, 10);
  }

  get list() {
    return this.selectList(this.rows, this.resolveRecipe, this.today);
  }

  /** Returns another device that has the same rows, and does not see later edits. */
  clone() {
    const { rows, resolveRecipe, time, utcOffsetMs } = this;
    return Object.assign(new TestList(), { rows, resolveRecipe, time, utcOffsetMs });
  }

  advanceDays(dayCount: number) {
    this.time += dayCount * DAY_MS;
  }

  applyMutations(mutations: Mutation[], context: Partial<EditContext> = {}) {
    const fullContext = {
      userId: 'user-a',
      deviceId: this.deviceId,
      editedAt: this.time,
      ...context,
    };
    for (const mutation of mutations) {
      const validMutation = parseMutation(mutation);
      if (!validMutation) throw new Error(`Invalid mutation: ${JSON.stringify(mutation)}`);
      this.rows = applyRowChanges(this.rows, applyMutation(this.rows, validMutation, fullContext));
    }
    this.appliedMutations.push(...mutations);
    this.time += MINUTE_MS;
  }

  /** Adds or replaces the recipe with `id`. Undefined deletes it. */
  setRecipe(id: string, recipe: CatalogRecipe | undefined) {
    const resolveOtherRecipe = this.resolveRecipe;
    this.resolveRecipe = (group) => (group.recipeId === id ? recipe : resolveOtherRecipe(group));
  }

  describeItems(unitSystem: UnitSystem = 'metric') {
    return this.list.items.map((item) => describeItem(item, unitSystem));
  }

  describeItemsToBuy() {
    return this.list.items.filter((item) => !item.checked).map((item) => describeItem(item));
  }

  /** Returns "Eggs, 5" for each food whose stock upcoming entries use. */
  describeStockItems() {
    return this.list.stockItems.map(
      (item) => `${formatFoodName(item)}, ${formatNeeds(item.needs, 'metric')}`,
    );
  }

  getItem(description: string) {
    const item = this.list.items.find((candidate) => describeItem(candidate) === description);
    if (!item) throw new Error(`No item "${description}" in: ${this.describeItems().join('; ')}`);
    return item;
  }

  addManualItems(...lines: string[]) {
    const items = lines.map((line) =>
      createManualItem(crypto.randomUUID(), parseIngredientLine(line)),
    );
    for (const item of items) this.applyMutations([{ type: 'addManualItems', items: [item] }]);
  }

  /** Plans `recipe` for `dayOffset` days from today, or without a date. Returns the entry's id. */
  planRecipe(recipe: Recipe, dayOffset: number | null = 1, fields: Partial<PlanEntryFields> = {}) {
    const entry = {
      id: crypto.randomUUID(),
      date: dayOffset === null ? null : addCalendarDays(this.today, dayOffset),
      kind: 'recipe',
      recipeId: recipe.id,
      text: null,
      strategy: 'quickest',
      servings: recipe.servings,
      nightLoad: 'manual',
      locked: true,
      isListed: true,
      excludedFoodKeys: [],
      substitutions: [],
      plannedAt: this.now,
      cookedAt: null,
      ...fields,
    } satisfies PlanEntryFields;
    this.setRecipe(recipe.id, recipe);
    this.applyMutations([{ type: 'addPlanEntry', entry }]);
    return entry.id;
  }

  /** Plans a new recipe for 4. Returns the entry's id. */
  planIngredients(ingredientLines: string[], dayOffset: number | null = 1) {
    return this.planRecipe(createRecipe(crypto.randomUUID(), ingredientLines), dayOffset);
  }

  /** Updates the whole group of the entry with `id`. */
  updateEntry(id: string, changes: Mutation<'updatePlanEntries'>['changes']) {
    const ids = listPlanGroups(this.rows.planEntries).find((group) => group.ids.includes(id))
      ?.ids ?? [id];
    this.applyMutations([{ type: 'updatePlanEntries', ids, changes }]);
  }

  toggleItem(description: string) {
    this.applyMutations(buildToggleMutations(this.getItem(description), this));
  }

  checkAllItems() {
    const items = this.list.items.filter((item) => !item.checked);
    this.applyMutations(items.flatMap((item) => buildToggleMutations(item, this)));
  }

  /** Checks and clears every item. */
  buyAllItems() {
    this.checkAllItems();
    this.applyMutations(buildClearMutations(this.list.items).mutations);
  }

  /** Returns the mutations of Undo. */
  deleteItem(description: string) {
    const { mutations, undoMutations } = buildDeleteMutations(this.getItem(description), this);
    this.applyMutations(mutations);
    return undoMutations;
  }

  editAmount(description: string, quantity: number, unit: string | null = null) {
    this.applyMutations(
      buildAmountEditMutations(this.getItem(description), { quantity, unit }, this),
    );
  }
}
