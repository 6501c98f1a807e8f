import { ValidationError } from 'yup';
import { nameSchema } from '../api/field-schemas.ts';
import type { InferMutation } from '../rows/define-mutation.ts';
import { getFieldEditTime } from '../rows/synced-row.ts';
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

function getRemovalTime(row: EaterRow): number | null {
  return row.deleted ? getFieldEditTime(row, 'deleted') : null;
}

/**
 * Lists the ids of all rows of the eater that has a row with `id`. Those of a removed eater are the
 * ones that were removed together. A new eater has only `id`.
 */
export function listEaterRowIds(table: Table<EaterRow>, id: string): string[] {
  const row = table.get(id);
  if (!row) return [id];
  return [...table.values()]
    .filter((other) => hasSameName(other, row) && getRemovalTime(other) === getRemovalTime(row))
    .map((other) => other.id);
}

/**
 * Returns the trimmed name of `eater`.
 *
 * @throws ValidationError if it is blank, or changes to the name of one of `eaters`, with whom it would merge.
 */
export function validateEaterName(
  initialEater: EaterProfile,
  eater: EaterProfile,
  eaters: EaterProfile[],
): string {
  const displayName = nameSchema.validateSync(eater.displayName);
  const namedEater = { ...eater, displayName };
  const duplicate = eaters.find((other) => other.id !== eater.id && hasSameName(other, namedEater));
  if (!duplicate || hasSameName(initialEater, namedEater)) return displayName;
  throw new ValidationError(
    `There’s already someone named ${duplicate.displayName}. Add an initial or use a nickname.`,
  );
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
