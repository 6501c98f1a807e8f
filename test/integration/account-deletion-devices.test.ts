import { expect, test } from 'vitest';
import { buildAddItem } from '../support/mutations.ts';
import {
  createSecondDevice,
  createSignedInDevice,
  type TestDevice,
} from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function createDevicesOfOneUser() {
  const device = await createSignedInDevice(server);
  return { device, otherDevice: await createSecondDevice(server, device) };
}

function listStoredKeys({ storage, secureStorage }: TestDevice) {
  return [...storage.values.keys(), ...secureStorage.values.keys()];
}

test('a deletion clears the user’s other connected device', async () => {
  const { device, otherDevice } = await createDevicesOfOneUser();
  await device.client.deleteAccount();
  await expect.poll(() => listStoredKeys(otherDevice)).toEqual([]);
});

test('the user’s other device says why it was signed out', async () => {
  const { device, otherDevice } = await createDevicesOfOneUser();
  await device.client.deleteAccount();
  await expect.poll(() => otherDevice.notices).toEqual(['Your account is deleted.']);
});

test('a device that was offline during the deletion is cleared when it reconnects', async () => {
  const { device, otherDevice } = await createDevicesOfOneUser();
  otherDevice.disconnect();
  otherDevice.client.applyMutations([buildAddItem('milk')]);
  await device.client.deleteAccount();
  otherDevice.network.setMode('online');
  otherDevice.client.reconnect();
  await expect.poll(() => listStoredKeys(otherDevice)).toEqual([]);
});

test('a deletion that does not reach the server keeps the session', async () => {
  const device = await createSignedInDevice(server);
  device.disconnect();
  await expect(device.client.deleteAccount()).rejects.toThrow('no valid response');
  expect(device.state.sessionStatus).toBe('signedIn');
});
