import {
  actionArbitrary,
  runListAction,
  type ListAction,
} from '@weeknight/core/grocery/test/list-history.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { HOUR_MS } from '@weeknight/core/time/durations.ts';
import * as fc from 'fast-check';
import { setTimeout } from 'node:timers/promises';
import { readList } from '../support/device-list.ts';
import type { TestDevice } from '../support/test-device.ts';

const EVENT_TYPES = [
  'disconnect',
  'loseResponses',
  'reconnect',
  'restart',
  'skewClock',
  'wait',
  'changeMembership',
] as const;

/** One step is an action on a device followed by an event on it. */
interface HistoryStep {
  deviceIndex: number;
  action: ListAction;
  eventType: (typeof EVENT_TYPES)[number] | null;
  value: number;
}

export const historyArbitrary: fc.Arbitrary<HistoryStep[]> = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    action: actionArbitrary,
    eventType: fc.constantFrom(null, 'reconnect', ...EVENT_TYPES),
    value: fc.nat(24),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

/** What the server must hold after a history, whatever the order in which its edits arrived. */
class ExpectedOutcome {
  /** Every action is queued with a marker row that nothing else writes, so its writes can be counted. */
  readonly markerIds: string[] = [];
  /** The plan entries and manual items that were added and that no device deleted. */
  readonly activeRowIds = new Set<string>();

  recordMutation(mutation: Mutation) {
    if (mutation.type === 'addPlanEntry') this.activeRowIds.add(mutation.entry.id);
    if (mutation.type === 'addManualItems')
      for (const { id } of mutation.items) this.activeRowIds.add(id);
    if (
      (mutation.type === 'updatePlanEntries' || mutation.type === 'updateManualItems') &&
      mutation.changes.deleted
    )
      for (const id of mutation.ids) this.activeRowIds.delete(id);
  }
}

async function joinHousehold(device: TestDevice, owner: TestDevice) {
  await device.reconnect();
  await device.client.households.joinHousehold(owner.household.inviteCode, true);
}

async function leaveHousehold(device: TestDevice) {
  await device.reconnect();
  await device.client.households.leaveHousehold();
}

async function runEvent(device: TestDevice, owner: TestDevice, { eventType, value }: HistoryStep) {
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
    case 'changeMembership':
      if (device === owner) return;
      return device.household ? leaveHousehold(device) : joinHousehold(device, owner);
  }
}

/** Runs `history` on `devices`, the first of which owns the household. Whoever left joins again at the end. */
export async function runHistory(devices: TestDevice[], history: HistoryStep[]) {
  const owner = devices[0]!;
  const expected = new ExpectedOutcome();
  for (const [index, step] of history.entries()) {
    const device = devices[step.deviceIndex]!;
    const list = readList(device);
    // Four steps take a day, and the last is today.
    list.advanceDays(-Math.floor((history.length - index) / 4));
    runListAction(list, step.action);
    for (const mutation of list.appliedMutations) expected.recordMutation(mutation);
    const markerId = `marker${index}`;
    expected.markerIds.push(markerId);
    device.client.applyMutations([
      ...list.appliedMutations,
      { type: 'setRecipeFeedback', id: markerId, rating: 'fine' },
    ]);
    // Lets the request start, so that the event can interrupt it.
    await setTimeout(0);
    await runEvent(device, owner, step);
  }
  for (const device of devices) if (!device.household) await joinHousehold(device, owner);
  return expected;
}
