import { updateRow, type EditContext, type SyncedRow } from '../rows/synced-row.ts';
import { compareText } from '../text/compare-text.ts';
import { SECOND_MS } from '../time/durations.ts';

/** A check wins over another device's uncheck that is at most this much later. */
const CHECK_PRIORITY_WINDOW_MS = 5 * SECOND_MS;

/** A device's latest check, or its latest uncheck if `value` is null. */
interface DeviceCheck<Value> {
  deviceId: string;
  editedAt: number;
  value: Value | null;
}

export interface CheckableRow<Value> extends SyncedRow {
  checks: DeviceCheck<Value>[];
  /** A cleared row stays checked, but is no longer on the list. */
  isCleared: boolean;
}

/**
 * Replaces the device's check with `value`, and drops the checks that the latest uncheck overrides.
 * An uncheck overrides none if its device had seen only its own check, as `seenDeviceIds` tells.
 * The checks do not depend on the order in which edits arrive.
 */
export function recordCheck<Row extends CheckableRow<unknown>>(
  row: Row,
  value: Row['checks'][number]['value'],
  context: EditContext,
  seenDeviceIds?: string[],
): Row {
  const { userId, deviceId, editedAt } = context;
  if (row.checks.some((check) => check.deviceId === deviceId && check.editedAt > editedAt))
    return row;

  const latestTime = Math.max(row.editedAt.checks ?? 0, editedAt);
  const isOverride = value === null && !seenDeviceIds?.every((id) => id === deviceId);
  const uncheckTime = Math.max(row.editedAt.uncheck ?? 0, isOverride ? editedAt : 0);
  const otherChecks = row.checks.filter((check) => check.deviceId !== deviceId);
  const result = {
    ...row,
    checks: [...otherChecks, { deviceId, editedAt, value }]
      .filter((check) => uncheckTime - check.editedAt <= CHECK_PRIORITY_WINDOW_MS)
      .sort((left, right) => compareText(left.deviceId, right.deviceId)),
    updatedBy: editedAt === latestTime ? userId : row.updatedBy,
    editedAt: { ...row.editedAt, checks: latestTime, uncheck: uncheckTime },
  };
  if (isChecked(row) && isChecked(result)) return result;
  return { ...result, ...updateRow<CheckableRow<unknown>>(result, { isCleared: false }, context) };
}

/** Lists the value of each device that has `row` checked. */
export function listCheckValues<Value>(row: CheckableRow<Value>): Value[] {
  return row.checks.map((check) => check.value).filter((value) => value !== null);
}

export function isChecked(row: CheckableRow<unknown>): boolean {
  return row.checks.some((check) => check.value !== null);
}

export function listCheckingDeviceIds(rows: CheckableRow<unknown>[]): string[] {
  const checks = rows.flatMap((row) => row.checks).filter((check) => check.value !== null);
  return [...new Set(checks.map((check) => check.deviceId))];
}
