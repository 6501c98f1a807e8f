import type { GroceryEntryFields } from '../grocery/grocery-entry.ts';
import type { Aisle } from '../ingredients/aisles.ts';
import type { PlanEntryFields } from '../plan/plan-entry.ts';
import type { Recipe } from '../recipes/recipe.ts';
import type { CalendarDate } from '../time/calendar-date.ts';

interface MutationParameters {
  /** Adding an entry that exists restores and updates it, and keeps its checked state. */
  addGroceryEntries: { entries: GroceryEntryFields[] };
  setGroceryEntriesChecked: { entries: { id: string; checkedQuantity: number }[] };
  setGroceryEntriesCleared: { entries: { id: string; clearedQuantity: number }[] };
  setGroceryEntriesDeleted: { ids: string[]; deleted: boolean };
  setFoodAisle: { foodKey: string; aisle: Aisle };
  setAisleOrder: { aisleOrder: Aisle[] };
  addPlanEntry: {
    /** The id of a deleted entry restores that entry. */
    entry: PlanEntryFields;
    /** The entry that the user saw on that date and chose to replace. */
    replacedEntryId: string | null;
    /** A proposed entry is rejected if the date has a locked entry. */
    isProposed: boolean;
  };
  movePlanEntry: {
    id: string;
    date: CalendarDate;
    /** The entry that the user saw on `date`. It takes the moved entry's previous date. */
    swappedEntryId: string | null;
  };
  updatePlanEntry: {
    id: string;
    changes: Partial<Pick<PlanEntryFields, 'servings' | 'strategy' | 'nightLoad' | 'locked'>>;
    /** A proposed update is rejected if the entry is locked. */
    isProposed?: boolean;
  };
  /** A proposed deletion is rejected if the entry is locked. */
  deletePlanEntry: { id: string; isProposed?: boolean };
  createCollection: { id: string; name: string; recipeIds: string[] };
  renameCollection: { id: string; name: string };
  setCollectionDeleted: { id: string; deleted: boolean };
  setCollectionRecipe: { id: string; recipeId: string; isIncluded: boolean };
  /** Creating a recipe requires paid access; editing one does not. */
  saveRecipe: { recipe: Recipe };
  setRecipeDeleted: { id: string; deleted: boolean };
}

export type MutationType = keyof MutationParameters;

export type Mutation<Type extends MutationType = MutationType> = {
  [Name in Type]: { type: Name } & MutationParameters[Name];
}[Type];
