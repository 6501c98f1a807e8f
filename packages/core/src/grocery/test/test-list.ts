import { parseIngredientLine } from '../../ingredients/parse-ingredient-line.ts';
import type { UnitSystem } from '../../quantities/amount.ts';
import type { Recipe } from '../../recipes/recipe.ts';
import { compileWithSteps } from '../../recipes/test/recipe-file.ts';
import { applyMutation } from '../../sync/apply-mutation.ts';
import type { Mutation } from '../../sync/mutation.ts';
import { parseMutation } from '../../sync/parse-mutation.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS } from '../../sync/scope-rows.ts';
import type { EditContext } from '../../rows/synced-row.ts';
import { addCalendarDays } from '../../time/calendar-date.ts';
import { createManualGroceryEntry } from '../create-grocery-entries.ts';
import { buildAmountEditMutations } from '../edit-amount.ts';
import { formatGroceryItem, joinItemText } from '../format-grocery-item.ts';
import type { GroceryItem } from '../grocery-item.ts';
import {
  buildGroceryReview,
  buildReviewMutations,
  isSelectedByDefault,
} from '../grocery-review.ts';
import { buildCheckMutation, buildRemovalMutations } from '../item-mutations.ts';
import { mergeGroceryEntries } from '../merge-grocery-entries.ts';
import type { ReviewSource } from '../review-candidates.ts';

export const TODAY = '2027-03-01';

export function createRecipe(id: string, ingredientLines: string[], servings = 4): Recipe {
  return { ...compileWithSteps(ingredientLines, [{}]), id, servings };
}

/** Returns "Milk, 490 ml", or "[x] Milk, 490 ml" for a checked item. */
export function describeItem(item: GroceryItem, unitSystem: UnitSystem = 'metric') {
  return (item.checked ? '[x] ' : '') + joinItemText(formatGroceryItem(item, unitSystem));
}

/** The rows of one scope. Mutations pass through the server's validation. */
export class TestList {
  rows = EMPTY_SCOPE_ROWS;
  private time = 0;

  applyMutations(mutations: Mutation[], context: Partial<EditContext> = {}) {
    for (const mutation of mutations) {
      const validMutation = parseMutation(mutation);
      if (!validMutation) throw new Error(`Invalid mutation: ${JSON.stringify(mutation)}`);
      this.time += 1;
      const fullContext = {
        userId: 'user-a',
        deviceId: 'device-a',
        editedAt: this.time,
        ...context,
      };
      this.rows = applyRowChanges(this.rows, applyMutation(this.rows, validMutation, fullContext));
    }
  }

  listItems() {
    return mergeGroceryEntries(this.rows);
  }

  describeItems(unitSystem: UnitSystem = 'metric') {
    return this.listItems().map((item) => describeItem(item, unitSystem));
  }

  getItem(description: string) {
    const item = this.listItems().find((candidate) => describeItem(candidate) === description);
    if (!item) throw new Error(`No item "${description}" in: ${this.describeItems().join('; ')}`);
    return item;
  }

  addManualItems(...lines: string[]) {
    const entries = lines.map((line, index) =>
      createManualGroceryEntry(
        `manual-${this.rows.groceryEntries.size + index}`,
        parseIngredientLine(line),
      ),
    );
    this.applyMutations([{ type: 'addGroceryEntries', entries }]);
  }

  /** Plans `recipe` on the next free date from `TODAY`. */
  planRecipe(recipe: Recipe, servings = recipe.servings) {
    const index = this.rows.planEntries.size;
    const entry = {
      id: `plan-${index}`,
      date: addCalendarDays(TODAY, index),
      kind: 'recipe',
      recipeId: recipe.id,
      strategy: 'quickest',
      servings,
      nightLoad: 'manual',
      locked: true,
    } as const;
    this.applyMutations([
      { type: 'addPlanEntry', entry, replacedEntryId: null, isProposed: false },
    ]);
    return { recipe, servings, planEntryId: entry.id };
  }

  acceptReview(sources: ReviewSource[], isSelected = isSelectedByDefault) {
    const items = buildGroceryReview(this.rows, sources);
    this.applyMutations(buildReviewMutations(this.rows, items, isSelected));
  }

  /** Plans a new recipe for 4 and lists all of its ingredients. Returns the plan entry's id. */
  addPlannedItems(...ingredientLines: string[]) {
    const source = this.planRecipe(
      createRecipe(`recipe-${this.rows.planEntries.size}`, ingredientLines),
    );
    this.acceptReview([source], () => true);
    return source.planEntryId;
  }

  setServings(id: string, servings: number) {
    this.applyMutations([{ type: 'updatePlanEntry', id, changes: { servings } }]);
  }

  deletePlanEntry(id: string) {
    this.applyMutations([{ type: 'deletePlanEntry', id }]);
  }

  toggleItem(description: string) {
    const item = this.getItem(description);
    this.applyMutations([buildCheckMutation(item, !item.checked)]);
  }

  /** Returns the mutations of Undo. */
  removeItem(description: string) {
    const { mutations, undoMutations } = buildRemovalMutations(this.getItem(description).portions);
    this.applyMutations(mutations);
    return undoMutations;
  }

  editAmount(description: string, quantity: number, unit: string | null = null) {
    this.applyMutations(
      buildAmountEditMutations(this.rows, this.getItem(description), { quantity, unit }),
    );
  }
}
