import { DAY_MS, HOUR_MS, MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import {
  buildAddItem,
  buildAddPlanEntry,
  buildCheckItem,
  buildClearItem,
  buildDeleteItem,
  buildSaveRecipe,
  getRecipeIdsByDate,
  isItemChecked,
  listImportTitles,
  listItemIds,
} from '../support/mutations.ts';
import { createHouseholdDevices, createSignedInDevice } from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function startUnresponsiveServer() {
  const listener = createServer((socket) => socket.unref()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  return `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}

test('an item added offline is visible after a restart', async () => {
  const device = await createSignedInDevice(server);
  device.disconnect();
  device.client.applyMutations([buildAddItem('foil')]);
  await device.restart();
  expect(listItemIds(device)).toEqual(['foil']);
});

test('an item added offline syncs once after a restart and a reconnect', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  owner.disconnect();
  owner.client.applyMutations([buildAddItem('foil')]);
  await owner.restart();
  await owner.reconnect();
  await expect.poll(() => listItemIds(member)).toEqual(['foil']);
});

test('the queue is retried without a reconnect call', async () => {
  const device = await createSignedInDevice(server);
  device.disconnect();
  device.client.applyMutations([buildAddItem('foil')]);
  await expect.poll(() => device.state.isOnline).toBe(false);
  device.network.setMode('online');
  await expect.poll(() => device.state.pendingGroupCount).toBe(0);
});

test('14 cached items load and can be checked while the server never responds', async () => {
  const device = await createSignedInDevice(server);
  await device.commitMutations(
    ...Array.from({ length: 14 }, (_, index) => buildAddItem(`item${index}`)),
  );
  device.apiUrl = await startUnresponsiveServer();
  await device.restart();
  device.client.applyMutations([buildCheckItem('item3')]);
  expect(listItemIds(device)).toHaveLength(14);
  expect(isItemChecked(device, 'item3')).toBe(true);
});

test('items checked and cleared offline stay cleared on both devices', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await owner.commitMutations(...['eggs', 'kale', 'milk', 'rice', 'tofu'].map(buildAddItem));
  owner.disconnect();
  owner.client.applyMutations(
    ['eggs', 'kale', 'milk'].flatMap((id) => [buildCheckItem(id), buildClearItem(id)]),
  );
  await owner.reconnect();
  await member.client.synchronize();
  expect([listItemIds(owner), listItemIds(member)]).toEqual([
    ['rice', 'tofu'],
    ['rice', 'tofu'],
  ]);
});

test.each([
  ['40 minutes', 40 * MINUTE_MS],
  ['six months', 180 * DAY_MS],
])('an offline check reaches both devices after %s', async (_description, durationMs) => {
  const { owner, member } = await createHouseholdDevices(server);
  await owner.commitMutations(buildAddItem('celery'));
  owner.disconnect();
  owner.client.applyMutations([buildCheckItem('celery')]);
  for (const { clock } of [server, owner, member]) clock.advanceTime(durationMs);
  await member.commitMutations(buildAddItem('milk'));
  await owner.reconnect();
  await member.client.synchronize();
  expect([isItemChecked(owner, 'celery'), isItemChecked(member, 'celery')]).toEqual([true, true]);
});

test('an add that is sent again after a lost acknowledgement keeps the item checked', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  owner.network.setMode('responsesLost');
  owner.client.applyMutations([buildAddItem('400 g tofu')]);
  await expect.poll(() => listItemIds(member)).toEqual(['400 g tofu']);
  await member.commitMutations(buildCheckItem('400 g tofu'));
  await owner.reconnect();
  expect(isItemChecked(owner, '400 g tofu')).toBe(true);
});

test('a late check does not restore a deleted item', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await owner.commitMutations(buildAddItem('kale'));
  await member.client.synchronize();
  owner.disconnect();
  await member.commitMutations(buildDeleteItem('kale'));
  owner.client.applyMutations([buildCheckItem('kale')]);
  await owner.reconnect();
  expect(listItemIds(owner)).toEqual([]);
});

test('a rejected group is reverted with one notice, even if its acknowledgement is lost', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  owner.network.setMode('responsesLost');
  owner.client.applyMutationGroups([[buildSaveRecipe('Pea toast')], [buildAddItem('peas')]]);
  await expect.poll(() => listItemIds(member)).toEqual(['peas']);
  await owner.reconnect();
  expect(listImportTitles(owner)).toEqual([]);
  expect(owner.notices).toEqual([expect.stringContaining('needs a subscription')]);
});

test.each(['earlier', 'later'])(
  'the later move of an entry wins when the %s one arrives first',
  async (firstArrival) => {
    const { owner: earlierDevice, member: laterDevice } = await createHouseholdDevices(server);
    await earlierDevice.commitMutations(buildAddPlanEntry('tacos', '2027-03-08'));
    laterDevice.clock.advanceTime(-5 * HOUR_MS);
    await laterDevice.reconnect();
    const devices = [earlierDevice, laterDevice];
    for (const device of devices) device.disconnect();
    earlierDevice.client.applyMutations([
      { type: 'updatePlanEntries', ids: ['tacos'], changes: { date: '2027-03-09' } },
    ]);
    for (const { clock } of [server, ...devices]) clock.advanceTime(MINUTE_MS);
    laterDevice.client.applyMutations([
      { type: 'updatePlanEntries', ids: ['tacos'], changes: { date: '2027-03-10' } },
    ]);

    for (const device of firstArrival === 'earlier' ? devices : devices.toReversed())
      await device.reconnect();
    await Promise.all(devices.map((device) => device.client.synchronize()));

    expect(devices.map(getRecipeIdsByDate)).toEqual([
      { '2027-03-10': 'tacos' },
      { '2027-03-10': 'tacos' },
    ]);
  },
);

test('a queue above the batch limit is sent in several batches', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  owner.client.applyMutationGroups(
    Array.from({ length: 250 }, (_, index) => [buildAddItem(`item${index}`)]),
  );
  await expect.poll(() => listItemIds(member)).toHaveLength(250);
});
