import type { FoodComponent } from '../foods/food.ts';
import type { SyncedRow } from '../rows/synced-row.ts';

/** A household's statement of what a food that is not in the lookup contains. */
export interface FoodDeclaration extends SyncedRow {
  /** As a recipe wrote it. */
  name: string;
  components: FoodComponent[];
}
