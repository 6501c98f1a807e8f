import { expect, test } from 'vitest';
import { buildAddItem, buildDeleteItem, listItemIds } from '../support/mutations.ts';
import { createSignedInDevice, TestDevice } from '../support/test-device.ts';
import { createTestSession, startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

test('a new device restored from a backup and the old device both save their edits', async () => {
  const email = 'two-devices@example.com';
  const oldDevice = await createSignedInDevice(server, { email });
  const newDevice = new TestDevice(server.url);
  await newDevice.restoreStorage(oldDevice.storage.values);
  await newDevice.client.startSession(await createTestSession(server, { email }));
  newDevice.disconnect();
  newDevice.client.applyMutations([buildAddItem('foil')]);
  await oldDevice.commitMutations(buildAddItem('milk'));
  await newDevice.reconnect();
  expect(listItemIds(newDevice)).toEqual(['foil', 'milk']);
});

test('a device restored from its own earlier backup saves new edits', async () => {
  const device = await createSignedInDevice(server);
  const backup = new Map(device.storage.values);
  await device.commitMutations(buildAddItem('eggs'), buildAddItem('milk'));
  await device.restoreStorage(backup);
  await device.commitMutations(buildAddItem('foil'));
  expect(listItemIds(device)).toEqual(['eggs', 'foil', 'milk']);
});

test('a device restored from its own earlier backup saves the edits that it makes offline', async () => {
  const device = await createSignedInDevice(server);
  const backup = new Map(device.storage.values);
  await device.commitMutations(buildAddItem('milk'));
  device.disconnect();
  await device.restoreStorage(backup);
  device.client.applyMutations([buildAddItem('eggs'), buildAddItem('foil')]);
  await device.restart();
  await device.reconnect();
  expect(listItemIds(device)).toEqual(['eggs', 'foil', 'milk']);
});

test('an add that was queued in a backup does not restore the item deleted since', async () => {
  const device = await createSignedInDevice(server);
  device.client.applyMutations([buildAddItem('foil')]);
  const backup = new Map(device.storage.values);
  await device.client.synchronize();
  await device.commitMutations(buildDeleteItem('foil'));
  await device.restoreStorage(backup);
  await device.client.synchronize();
  expect(listItemIds(device)).toEqual([]);
});

test('a reinstall is signed out although the keychain kept its session', async () => {
  const device = await createSignedInDevice(server);
  await device.restoreStorage(new Map());
  expect(device.state.sessionStatus).toBe('signedOut');
  expect(device.secureStorage.values.size).toBe(0);
});
