import type { SyncedRow } from '../rows/synced-row.ts';

/** A named list of recipes. The scope that holds it makes it personal or shared. */
export interface Collection extends SyncedRow {
  name: string;
  /** In the order added. An id may refer to an import that has since been deleted. */
  recipeIds: string[];
}
