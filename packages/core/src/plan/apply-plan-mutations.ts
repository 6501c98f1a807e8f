import { MutationRejectedError } from '../rows/rejection.ts';
import type { Table } from '../rows/table.ts';
import {
  createRow,
  getFieldEditTime,
  getLatestEditTime,
  updateRow,
  updateRowById,
  type EditContext,
} from '../rows/synced-row.ts';
import { findPlanEntryByDate, type PlanEntry, type PlanEntryFields } from './plan-entry.ts';

/** Applies `changes` regardless of edit times, which keeps the invariant of one entry per date. */
function overwriteEntry(
  entry: PlanEntry,
  changes: Partial<PlanEntry>,
  context: EditContext,
): PlanEntry {
  return updateRow(entry, changes, {
    ...context,
    editedAt: Math.max(context.editedAt, getLatestEditTime(entry)),
  });
}

/**
 * Resolves a conflict with an entry that the mutation's author had not seen: the later edit wins.
 * `updatedBy` is kept, since it identifies the user to notify.
 */
function supersedeEntry(entry: PlanEntry, context: EditContext): PlanEntry {
  if (getFieldEditTime(entry, 'date') > context.editedAt)
    throw new MutationRejectedError('date_conflict');
  return {
    ...overwriteEntry(entry, { deleted: true, superseded: true }, context),
    updatedBy: entry.updatedBy,
  };
}

function assertUnlocked(entry: PlanEntry | undefined): void {
  if (entry?.locked) throw new MutationRejectedError('date_locked');
}

export function addPlanEntry(
  table: Table<PlanEntry>,
  {
    entry: fields,
    replacedEntryId,
    isProposed,
  }: { entry: PlanEntryFields; replacedEntryId: string | null; isProposed: boolean },
  context: EditContext,
): PlanEntry[] {
  const existingEntry = table.get(fields.id);
  if (
    existingEntry &&
    (!existingEntry.deleted || getFieldEditTime(existingEntry, 'deleted') > context.editedAt)
  )
    return [];
  const addedEntry = createRow({ ...fields, superseded: false }, context);

  const conflictingEntry = findPlanEntryByDate(table, fields.date);
  if (!conflictingEntry) return [addedEntry];
  if (isProposed) assertUnlocked(conflictingEntry);
  const deletedEntry =
    conflictingEntry.id === replacedEntryId
      ? overwriteEntry(conflictingEntry, { deleted: true }, context)
      : supersedeEntry(conflictingEntry, context);
  return [deletedEntry, addedEntry];
}

export function movePlanEntry(
  table: Table<PlanEntry>,
  { id, date, swappedEntryId }: { id: string; date: string; swappedEntryId: string | null },
  context: EditContext,
): PlanEntry[] {
  const entry = table.get(id);
  if (!entry || entry.deleted || getFieldEditTime(entry, 'date') > context.editedAt) return [];
  const movedEntry = updateRow(entry, { date }, context);

  const conflictingEntry = findPlanEntryByDate(table, date);
  if (!conflictingEntry || conflictingEntry.id === id) return [movedEntry];
  const displacedEntry =
    conflictingEntry.id === swappedEntryId
      ? overwriteEntry(conflictingEntry, { date: entry.date }, context)
      : supersedeEntry(conflictingEntry, context);
  return [displacedEntry, movedEntry];
}

export function updatePlanEntry(
  table: Table<PlanEntry>,
  {
    id,
    changes,
    isProposed,
  }: { id: string; changes: Partial<PlanEntryFields>; isProposed?: boolean },
  context: EditContext,
): PlanEntry[] {
  if (isProposed) assertUnlocked(table.get(id));
  return updateRowById(table, id, changes, context);
}

export function deletePlanEntry(
  table: Table<PlanEntry>,
  { id, isProposed }: { id: string; isProposed?: boolean },
  context: EditContext,
): PlanEntry[] {
  if (isProposed) assertUnlocked(table.get(id));
  return updateRowById(table, id, { deleted: true }, context);
}
