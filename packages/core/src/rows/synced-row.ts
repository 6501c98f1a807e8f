/** The fields that every synchronized row has. A deleted row remains as a tombstone. */
export interface SyncedRow {
  id: string;
  deleted: boolean;
  /** Null after the account of the last editor is deleted. */
  updatedBy: string | null;
  /** Edit time of every field that `editedAt` does not list. */
  createdAt: number;
  /** Time of the latest edit, by field name. */
  editedAt: Record<string, number>;
}

export interface EditAuthor {
  userId: string;
  deviceId: string;
}

/** Who made a mutation, and when. */
export interface EditContext extends EditAuthor {
  editedAt: number;
  /** The users who share the scope. If it is omitted, no user counts as having left. */
  memberIds?: readonly string[];
}

export function createRow<Fields extends { id: string }>(
  fields: Fields,
  context: EditContext,
): Fields & SyncedRow {
  return {
    ...fields,
    deleted: false,
    updatedBy: context.userId,
    createdAt: context.editedAt,
    editedAt: {},
  };
}

export function getFieldEditTime(row: SyncedRow, fieldName: string): number {
  return row.editedAt[fieldName] ?? row.createdAt;
}

export function getLatestEditTime(row: SyncedRow): number {
  return Math.max(row.createdAt, ...Object.values(row.editedAt));
}

/**
 * Applies `changes` as one last-write-wins edit of `fieldName`. Of two edits with equal times, the
 * one applied later wins.
 */
export function updateField<Row extends SyncedRow>(
  row: Row,
  fieldName: string,
  changes: Partial<Row>,
  context: EditContext,
): Row {
  if (context.editedAt < getFieldEditTime(row, fieldName)) return row;
  return {
    ...row,
    ...changes,
    updatedBy: context.userId,
    editedAt: { ...row.editedAt, [fieldName]: context.editedAt },
  };
}

/** Applies each defined property of `changes` as its own last-write-wins edit. */
export function updateRow<Row extends SyncedRow>(
  row: Row,
  changes: Partial<NoInfer<Row>>,
  context: EditContext,
): Row {
  let updatedRow = row;
  for (const [fieldName, value] of Object.entries(changes)) {
    if (value === undefined) continue;
    updatedRow = updateField(
      updatedRow,
      fieldName,
      { [fieldName]: value } as Partial<Row>,
      context,
    );
  }
  return updatedRow;
}

/** Updates the row with `id`. An edit of a row that does not exist changes nothing. */
export function updateRowById<Row extends SyncedRow>(
  table: ReadonlyMap<string, Row>,
  id: string,
  changes: Partial<NoInfer<Row>>,
  context: EditContext,
): Row[] {
  const row = table.get(id);
  return row ? [updateRow(row, changes, context)] : [];
}
