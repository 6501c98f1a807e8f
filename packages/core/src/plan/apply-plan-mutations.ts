import type { Mutation } from '../sync/mutation.ts';
import { MutationRejectedError } from '../sync/rejection.ts';
import type { RowChanges, ScopeRows } from '../sync/scope-rows.ts';
import {
  createRow,
  getFieldEditTime,
  getLatestEditTime,
  updateRow,
  updateRowById,
  type EditContext,
} from '../sync/synced-row.ts';
import { findPlanEntryByDate, type PlanEntry } from './plan-entry.ts';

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
  rows: ScopeRows,
  { entry: fields, replacedEntryId, isProposed }: Mutation<'addPlanEntry'>,
  context: EditContext,
): RowChanges {
  const existingEntry = rows.planEntries.get(fields.id);
  if (
    existingEntry &&
    (!existingEntry.deleted || getFieldEditTime(existingEntry, 'deleted') > context.editedAt)
  )
    return {};
  const addedEntry = createRow({ ...fields, superseded: false }, context);

  const conflictingEntry = findPlanEntryByDate(rows.planEntries, fields.date);
  if (!conflictingEntry) return { planEntries: [addedEntry] };
  if (isProposed) assertUnlocked(conflictingEntry);
  const deletedEntry =
    conflictingEntry.id === replacedEntryId
      ? overwriteEntry(conflictingEntry, { deleted: true }, context)
      : supersedeEntry(conflictingEntry, context);
  return { planEntries: [deletedEntry, addedEntry] };
}

export function movePlanEntry(
  rows: ScopeRows,
  { id, date, swappedEntryId }: Mutation<'movePlanEntry'>,
  context: EditContext,
): RowChanges {
  const entry = rows.planEntries.get(id);
  if (!entry || entry.deleted || getFieldEditTime(entry, 'date') > context.editedAt) return {};
  const movedEntry = updateRow(entry, { date }, context);

  const conflictingEntry = findPlanEntryByDate(rows.planEntries, date);
  if (!conflictingEntry || conflictingEntry.id === id) return { planEntries: [movedEntry] };
  const displacedEntry =
    conflictingEntry.id === swappedEntryId
      ? overwriteEntry(conflictingEntry, { date: entry.date }, context)
      : supersedeEntry(conflictingEntry, context);
  return { planEntries: [displacedEntry, movedEntry] };
}

export function updatePlanEntry(
  rows: ScopeRows,
  { id, changes, isProposed }: Mutation<'updatePlanEntry'>,
  context: EditContext,
): RowChanges {
  if (isProposed) assertUnlocked(rows.planEntries.get(id));
  return { planEntries: updateRowById(rows.planEntries, id, changes, context) };
}

export function deletePlanEntry(
  rows: ScopeRows,
  { id, isProposed }: Mutation<'deletePlanEntry'>,
  context: EditContext,
): RowChanges {
  if (isProposed) assertUnlocked(rows.planEntries.get(id));
  return { planEntries: updateRowById(rows.planEntries, id, { deleted: true }, context) };
}
