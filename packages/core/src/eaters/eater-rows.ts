import type { InferMutation } from '../rows/define-mutation.ts';
import { listActiveRows, type Table } from '../rows/table.ts';
import { compareText } from '../text/compare-text.ts';
import type { EATER_MUTATIONS, EaterRow } from './eater-mutations.ts';
import { mergePreferences, type EaterProfile } from './eater-profile.ts';
import { hasSameName } from './has-same-name.ts';
import { diffPreferences } from './preference-changes.ts';

type EaterMutation = InferMutation<typeof EATER_MUTATIONS>;

/**
 * Lists the active rows of each eater, oldest first. Rows of one name are one eater, since two
 * parents may each have added a child, before a join or offline.
 */
export function groupEaterRows(table: Table<EaterRow>): [EaterRow, ...EaterRow[]][] {
  const groups: [EaterRow, ...EaterRow[]][] = [];
  const rows = listActiveRows(table).sort(
    (left, right) => left.createdAt - right.createdAt || compareText(left.id, right.id),
  );
  for (const row of rows) {
    const group = groups.find(([firstRow]) => hasSameName(firstRow, row));
    if (group) group.push(row);
    else groups.push([row]);
  }
  return groups;
}

/** Returns `target` with the stricter preferences of both rows. */
export function mergeEater(target: EaterRow, source: EaterRow): EaterRow {
  return { ...target, ...mergePreferences([target, source]) };
}

/** Lists the ids of all rows of the eater that has a row with `id`. A new eater has only `id`. */
export function listEaterRowIds(table: Table<EaterRow>, id: string): string[] {
  const idLists = groupEaterRows(table).map((rows) => rows.map((row) => row.id));
  return idLists.find((ids) => ids.includes(id)) ?? [id];
}

/** Saves only what differs from `initialEater`, so that another device's edits meanwhile survive. */
export function buildEaterEditMutations(
  table: Table<EaterRow>,
  initialEater: EaterProfile,
  eater: EaterProfile,
): EaterMutation[] {
  const { id, displayName } = eater;
  const changes = {
    ...diffPreferences(initialEater, eater),
    ...(displayName !== initialEater.displayName && { displayName }),
    deleted: false,
  };
  const updates = listEaterRowIds(table, id).map((rowId): EaterMutation => ({
    type: 'updateEater',
    id: rowId,
    ...changes,
  }));
  return table.has(id) ? updates : [{ type: 'addEater', id, displayName }, ...updates];
}
