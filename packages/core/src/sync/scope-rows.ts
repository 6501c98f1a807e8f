import type { Collection } from '../collections/collection.ts';
import type { FoodDeclaration } from '../diets/food-declaration.ts';
import type { EaterRow } from '../eaters/eater-mutations.ts';
import type { RecipeFeedback } from '../feedback/recipe-feedback.ts';
import type {
  FoodSettings,
  ListSettings,
  ManualGroceryItem,
  Purchase,
} from '../grocery/grocery-rows.ts';
import type { ImportedRecipe } from '../import/imported-recipe.ts';
import type { PlanEntry } from '../plan/plan-entry.ts';
import type { PlanSettings } from '../plan/plan-settings.ts';
import type { SyncedRow } from '../rows/synced-row.ts';

export interface RowTypes {
  purchases: Purchase;
  manualItems: ManualGroceryItem;
  foodSettings: FoodSettings;
  listSettings: ListSettings;
  planEntries: PlanEntry;
  planSettings: PlanSettings;
  collections: Collection;
  importedRecipes: ImportedRecipe;
  recipeFeedback: RecipeFeedback;
  foodDeclarations: FoodDeclaration;
  eaters: EaterRow;
}
export type TableName = keyof RowTypes;

/** The rows of one scope by table and id, tombstones included. */
export type ScopeRows = { readonly [Name in TableName]: ReadonlyMap<string, RowTypes[Name]> };

/** New versions of rows, by table. */
export type RowChanges = { [Name in TableName]?: RowTypes[Name][] };

export type RowIds = { [Name in TableName]?: string[] };

export const EMPTY_SCOPE_ROWS: ScopeRows = {
  purchases: new Map(),
  manualItems: new Map(),
  foodSettings: new Map(),
  listSettings: new Map(),
  planEntries: new Map(),
  planSettings: new Map(),
  collections: new Map(),
  importedRecipes: new Map(),
  recipeFeedback: new Map(),
  foodDeclarations: new Map(),
  eaters: new Map(),
};

export const TABLE_NAMES = Object.keys(EMPTY_SCOPE_ROWS) as TableName[];

/**
 * Accumulates changes on top of `baseRows` without modifying them. A table is copied on its first
 * change, so unchanged tables and rows keep their identity.
 */
export class ScopeRowsBuilder {
  private readonly tables: Record<TableName, ReadonlyMap<string, SyncedRow>>;
  private readonly copiedTables: Partial<Record<TableName, Map<string, SyncedRow>>> = {};

  constructor(baseRows: ScopeRows) {
    this.tables = { ...baseRows };
  }

  get rows(): ScopeRows {
    return this.tables as ScopeRows;
  }

  applyChanges(changes: RowChanges): void {
    for (const tableName of TABLE_NAMES) {
      for (const row of changes[tableName] ?? []) this.getWritableTable(tableName).set(row.id, row);
    }
  }

  removeRows(rowIds: RowIds): void {
    for (const tableName of TABLE_NAMES) {
      for (const id of rowIds[tableName] ?? []) this.getWritableTable(tableName).delete(id);
    }
  }

  private getWritableTable(tableName: TableName): Map<string, SyncedRow> {
    const table = (this.copiedTables[tableName] ??= new Map(this.tables[tableName]));
    this.tables[tableName] = table;
    return table;
  }
}

export function applyRowChanges(rows: ScopeRows, changes: RowChanges): ScopeRows {
  const builder = new ScopeRowsBuilder(rows);
  builder.applyChanges(changes);
  return builder.rows;
}

/** Lists every row by table, tombstones included. Empty tables are omitted. */
export function listAllRows(rows: ScopeRows): RowChanges {
  const tableNames = TABLE_NAMES.filter((name) => rows[name].size > 0);
  return Object.fromEntries(
    tableNames.map((name) => [name, Array.from<SyncedRow>(rows[name].values())]),
  );
}
