import {
  actionArbitrary,
  runListAction,
  type ListAction,
} from '@weeknight/core/grocery/test/list-history.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { HOUR_MS } from '@weeknight/core/time/durations.ts';
import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect } from 'vitest';
import { readList } from '../support/device-list.ts';
import type { TestDevice } from '../support/test-device.ts';
import { createTestSession, sendRequest } from '../support/test-server.ts';

const EVENT_TYPES = [
  'disconnect',
  'loseResponses',
  'reconnect',
  'restart',
  'restoreBackup',
  'expireSession',
  'skewClock',
  'wait',
  'changeMembership',
  'removeMember',
] as const;

/** One step is an action on a device followed by an event on it. */
interface HistoryStep {
  deviceIndex: number;
  action: ListAction;
  eventType: (typeof EVENT_TYPES)[number] | null;
  value: number;
}

/** The group that a step queued. It also writes a marker row, which no other group does. */
export interface MarkedGroup {
  markerId: string;
  mutations: Mutation[];
}

export const historyArbitrary: fc.Arbitrary<HistoryStep[]> = fc.array(
  fc.record({
    deviceIndex: fc.nat(3),
    action: actionArbitrary,
    eventType: fc.constantFrom(null, 'disconnect', 'reconnect', 'changeMembership', ...EVENT_TYPES),
    value: fc.nat(24),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

function sendQueue(device: TestDevice) {
  device.network.setMode('online');
  return device.client.synchronize();
}

/** Asks the server for the code, because a restored backup may give the owner an outdated one. */
async function joinHousehold(device: TestDevice, { apiUrl, token }: TestDevice) {
  const { body: account } = await sendRequest({ url: apiUrl }, 'GET', '/v1/account', { token });
  await device.client.households.joinHousehold(account.household.inviteCode, true);
}

async function changeMembership(device: TestDevice, owner: TestDevice) {
  await sendQueue(device);
  await (device.household
    ? device.client.households.leaveHousehold()
    : joinHousehold(device, owner));
}

async function removeMember(device: TestDevice, owner: TestDevice) {
  owner.network.setMode('online');
  await owner.client.households.removeMember(device.userId);
}

/** Ends the session on the server, and signs in again once the device has noticed. */
async function expireSession(device: TestDevice) {
  const server = { url: device.apiUrl };
  const { email } = device.state.account!.user;
  await sendRequest(server, 'DELETE', '/v1/account/session', { token: device.token });
  await Promise.allSettled([sendQueue(device)]);
  expect(device.state.sessionStatus).toBe('expired');
  await device.client.startSession(await createTestSession(server, { email }));
}

/** Sends the queue that the restore would overwrite. The device is offline afterwards. */
async function restoreBackup(device: TestDevice, backup: ReadonlyMap<string, string>) {
  await sendQueue(device);
  device.disconnect();
  await device.restoreStorage(backup);
}

async function runEvent(
  device: TestDevice,
  { eventType, value }: HistoryStep,
  { owner, backups }: { owner: TestDevice; backups: ReadonlyMap<string, string>[] },
) {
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
    case 'restoreBackup':
      return restoreBackup(device, backups[value % backups.length]!);
    case 'expireSession':
      return expireSession(device);
    case 'skewClock':
      return device.clock.setTime(Date.now() + (value - 12) * HOUR_MS);
    case 'wait':
      return setTimeout(2 * value);
    case 'changeMembership':
      return device === owner ? undefined : changeMembership(device, owner);
    case 'removeMember':
      return device === owner ? undefined : removeMember(device, owner);
  }
}

/** Runs `history` on `devices`, the first of which owns the household. Whoever left joins again at the end. */
export async function runHistory(devices: TestDevice[], history: HistoryStep[]) {
  const owner = devices[0]!;
  const groups: MarkedGroup[] = [];
  const backupsByDevice = devices.map((): ReadonlyMap<string, string>[] => []);
  for (const [index, step] of history.entries()) {
    const device = devices[step.deviceIndex]!;
    const list = readList(device);
    // Four steps take a day, and the last is today.
    list.advanceDays(-Math.floor((history.length - index) / 4));
    runListAction(list, step.action);

    const markerId = randomUUID();
    groups.push({ markerId, mutations: list.appliedMutations });
    device.client.applyMutations([
      ...list.appliedMutations,
      { type: 'setRecipeFeedback', id: markerId, rating: 'fine' },
    ]);
    const backups = backupsByDevice[step.deviceIndex]!;
    backups.push(new Map(device.storage.values));
    // Lets the request start, so that the event can interrupt it.
    await setTimeout(0);
    await runEvent(device, step, { owner, backups });
  }
  for (const device of devices) {
    await sendQueue(device);
    if (!device.household) await joinHousehold(device, owner);
  }
  return groups;
}
