import { expect, test } from 'vitest';
import { buildAddItem, buildCheckItem, isItemChecked, listItemIds } from '../support/mutations.ts';
import { createHouseholdDevices } from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

/** The household's list has milk. */
async function createHouseholdWithFullDevice() {
  const { owner: fullDevice, member } = await createHouseholdDevices(server);
  await fullDevice.commitMutations(buildAddItem('milk'));
  fullDevice.storage.isFull = true;
  fullDevice.secureStorage.isFull = true;
  return { fullDevice, member };
}

test('several edits on a full device give one notice', async () => {
  const { fullDevice } = await createHouseholdWithFullDevice();
  await fullDevice.commitMutations(buildCheckItem('milk'));
  await fullDevice.commitMutations(buildAddItem('eggs'));
  expect(fullDevice.notices).toEqual([expect.stringContaining('storage is full')]);
});

test('a check on a full device reaches another member', async () => {
  const { fullDevice, member } = await createHouseholdWithFullDevice();
  fullDevice.client.applyMutations([buildCheckItem('milk')]);
  await expect.poll(() => isItemChecked(member, 'milk')).toBe(true);
});

test('a full device shows another member’s edit', async () => {
  const { fullDevice, member } = await createHouseholdWithFullDevice();
  await member.commitMutations(buildAddItem('eggs'));
  await expect.poll(() => listItemIds(fullDevice)).toEqual(['eggs', 'milk']);
});

test('a full device restarts offline with its session and its stored list', async () => {
  const { fullDevice } = await createHouseholdWithFullDevice();
  fullDevice.disconnect();
  await fullDevice.restart();
  expect([fullDevice.state.sessionStatus, listItemIds(fullDevice)]).toEqual(['signedIn', ['milk']]);
});

test('a full device pulls the rows that it could not store again after a restart', async () => {
  const { fullDevice } = await createHouseholdWithFullDevice();
  await fullDevice.commitMutations(buildAddItem('eggs'));
  await fullDevice.restart();
  await expect.poll(() => listItemIds(fullDevice)).toEqual(['eggs', 'milk']);
});

test('an offline edit is stored when the user returns from freeing space', async () => {
  const { fullDevice } = await createHouseholdWithFullDevice();
  fullDevice.disconnect();
  fullDevice.client.applyMutations([buildAddItem('eggs')]);
  fullDevice.storage.isFull = false;
  fullDevice.client.reconnect();
  await fullDevice.restart();
  expect(listItemIds(fullDevice)).toEqual(['eggs', 'milk']);
});
