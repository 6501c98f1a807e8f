import { findPlanEntryByDate } from '@weeknight/core/plan/plan-entry.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { HOUR_MS } from '@weeknight/core/time/durations.ts';
import * as fc from 'fast-check';
import { setTimeout } from 'node:timers/promises';
import {
  buildAddItem,
  buildAddPlanEntry,
  buildCheckItem,
  buildClearItem,
  buildDeleteItem,
  isItemChecked,
  listItemIds,
} from '../support/mutations.ts';
import type { TestDevice } from '../support/test-device.ts';

const EDIT_TYPES = [
  'addItem',
  'toggleItem',
  'clearItem',
  'deleteItem',
  'planDate',
  'moveEntry',
  'renameOwnCollection',
] as const;
const EVENT_TYPES = [
  'disconnect',
  'loseResponses',
  'reconnect',
  'restart',
  'skewClock',
  'wait',
] as const;
const DATES = ['2027-03-08', '2027-03-09', '2027-03-10'];
const MARKER_PREFIX = 'marker';

/** One step is an edit on a device followed by an event on it. `value` selects the edit's target. */
interface HistoryStep {
  deviceIndex: number;
  editType: (typeof EDIT_TYPES)[number];
  eventType: (typeof EVENT_TYPES)[number] | null;
  value: number;
}

export const historyArbitrary: fc.Arbitrary<HistoryStep[]> = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    editType: fc.constantFrom(...EDIT_TYPES),
    eventType: fc.constantFrom(null, 'reconnect', ...EVENT_TYPES),
    value: fc.nat(24),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

/** What the server must hold after a history, whatever the order in which its edits arrived. */
class ExpectedOutcome {
  /** Every edit is queued with a marker entry that nothing else writes, so its writes can be counted. */
  readonly markerIds: string[] = [];
  readonly listedItemIds = new Set<string>();
  /** Only one device renames each collection, so its last name must win. */
  readonly collectionNames: Record<string, string> = {};
}

function selectItem<Item>(items: Item[], value: number) {
  return items[value % items.length];
}

function buildEdit(
  device: TestDevice,
  { editType, value }: HistoryStep,
  uniqueId: string,
  expected: ExpectedOutcome,
): Mutation | null {
  const { planEntries } = device.state.sharedRows;
  const itemId = selectItem(
    listItemIds(device).filter((id) => !id.startsWith(MARKER_PREFIX)),
    value,
  );
  const planEntry = selectItem(listActiveRows(planEntries), value >> 2);
  const date = selectItem(DATES, value)!;
  const dateEntryId = findPlanEntryByDate(planEntries, date)?.id ?? null;

  switch (editType) {
    case 'addItem':
      expected.listedItemIds.add(uniqueId);
      return buildAddItem(uniqueId);
    case 'toggleItem':
      return itemId ? buildCheckItem(itemId, isItemChecked(device, itemId) ? 0 : 1) : null;
    case 'clearItem':
    case 'deleteItem':
      if (!itemId) return null;
      expected.listedItemIds.delete(itemId);
      return editType === 'clearItem' ? buildClearItem(itemId) : buildDeleteItem(itemId);
    case 'planDate':
      return buildAddPlanEntry(uniqueId, date, dateEntryId);
    case 'moveEntry':
      return planEntry
        ? { type: 'movePlanEntry', id: planEntry.id, date, swappedEntryId: dateEntryId }
        : null;
    case 'renameOwnCollection':
      expected.collectionNames[device.userId] = uniqueId;
      return { type: 'renameCollection', id: device.userId, name: uniqueId };
  }
}

async function runEvent(device: TestDevice, { eventType, value }: HistoryStep) {
  switch (eventType) {
    case 'disconnect':
      return device.disconnect();
    case 'loseResponses':
      return device.network.setMode('responsesLost');
    case 'reconnect':
      device.network.setMode('online');
      return device.client.reconnect();
    case 'restart':
      return device.restart();
    case 'skewClock':
      return device.clock.setTime(Date.now() + (value - 12) * HOUR_MS);
    case 'wait':
      return setTimeout(2 * value);
  }
}

/** Runs `history` on `devices`, each of which has a collection whose id is its user's id. */
export async function runHistory(devices: TestDevice[], history: HistoryStep[]) {
  const expected = new ExpectedOutcome();
  for (const [index, step] of history.entries()) {
    const device = devices[step.deviceIndex]!;
    const edit = buildEdit(device, step, `edit${index}`, expected);
    if (edit) {
      expected.markerIds.push(MARKER_PREFIX + index);
      device.client.applyMutationGroups([[edit], [buildAddItem(MARKER_PREFIX + index)]]);
    }
    // Lets the request start, so that the event can interrupt it.
    await setTimeout(0);
    await runEvent(device, step);
  }
  return expected;
}
