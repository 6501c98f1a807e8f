import type { EditContext, SyncedRow } from '../rows/synced-row.ts';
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
}

/**
 * Replaces the device's check with `value`, and drops the checks that the latest uncheck overrides.
 * The result does not depend on the order in which edits arrive.
 */
export function recordCheck<Row extends CheckableRow<unknown>>(
  row: Row,
  value: Row['checks'][number]['value'],
  { userId, deviceId, editedAt }: EditContext,
): Row {
  if (row.checks.some((check) => check.deviceId === deviceId && check.editedAt > editedAt))
    return row;

  const latestTime = Math.max(row.editedAt.checks ?? 0, editedAt);
  const uncheckTime = Math.max(row.editedAt.uncheck ?? 0, value === null ? editedAt : 0);
  const otherChecks = row.checks.filter((check) => check.deviceId !== deviceId);
  return {
    ...row,
    checks: [...otherChecks, { deviceId, editedAt, value }]
      .filter((check) => uncheckTime - check.editedAt <= CHECK_PRIORITY_WINDOW_MS)
      .sort((left, right) => compareText(left.deviceId, right.deviceId)),
    updatedBy: editedAt === latestTime ? userId : row.updatedBy,
    editedAt: { ...row.editedAt, checks: latestTime, uncheck: uncheckTime },
  };
}

/** Lists the value of each device that has `row` checked. */
export function listCheckValues<Value>(row: CheckableRow<Value>): Value[] {
  return row.checks.map((check) => check.value).filter((value) => value !== null);
}

export function isChecked(row: CheckableRow<unknown>): boolean {
  return row.checks.some((check) => check.value !== null);
}
