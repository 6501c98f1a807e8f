import type { AnyObjectSchema, InferType } from 'yup';
import type { EditContext, SyncedRow } from './synced-row.ts';
import type { Table } from './table.ts';

/** Everything about one type of mutation. A mutation reads and writes rows of one table. */
export interface MutationDefinition<
  Name extends string,
  Row extends SyncedRow,
  Schema extends AnyObjectSchema,
> {
  tableName: Name;
  /** The parameters. Their type is inferred from it. */
  schema: Schema;
  /** Lists the ids of the rows that `apply` reads or writes. The server loads no others. */
  listTargetIds(parameters: InferType<Schema>): string[];
  /**
   * Returns the changed rows. The device runs it for the optimistic view and the server for the
   * authoritative result.
   *
   * @throws MutationRejectedError if the mutation conflicts with `table`.
   */
  apply(table: Table<Row>, parameters: InferType<Schema>, context: EditContext): Row[];
}

/** Infers the types of `definition`. */
export function defineMutation<
  const Name extends string,
  Row extends SyncedRow,
  Schema extends AnyObjectSchema,
>(definition: MutationDefinition<Name, Row, Schema>): MutationDefinition<Name, Row, Schema> {
  return definition;
}

/** The union of the mutations that `Definitions` holds by type name. */
export type InferMutation<Definitions extends Record<string, { schema: AnyObjectSchema }>> = {
  [Type in keyof Definitions]: { type: Type } & InferType<Definitions[Type]['schema']>;
}[keyof Definitions];
