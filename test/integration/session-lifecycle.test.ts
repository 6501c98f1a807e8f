import { countUnsentChanges } from '@weeknight/client/count-unsent-changes.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { expect, test, vi } from 'vitest';
import { buildAddItem, listItemIds } from '../support/mutations.ts';
import { createSignedInDevice } from '../support/test-device.ts';
import { createTestSession, sendRequest, startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

/** Returns an offline device with the confirmed item "milk" and the queued item "foil". */
async function createDeviceWithQueue(email?: string) {
  const device = await createSignedInDevice(server, { email });
  await device.commitMutations(buildAddItem('milk'));
  device.disconnect();
  device.client.applyMutations([buildAddItem('foil')]);
  return device;
}

async function createExpiredDevice(email?: string) {
  const device = await createDeviceWithQueue(email);
  server.clock.advanceTime(400 * DAY_MS);
  device.network.setMode('online');
  device.client.reconnect();
  await expect.poll(() => device.state.sessionStatus).toBe('expired');
  return device;
}

test('a queue survives an expired session and syncs after the same user signs in', async () => {
  const device = await createExpiredDevice('returning@example.com');
  await device.restart();
  await device.client.startSession(
    await createTestSession(server, { email: 'returning@example.com' }),
  );
  await device.client.synchronize();
  expect(
    listItemIds(await createSignedInDevice(server, { email: 'returning@example.com' })),
  ).toEqual(['foil', 'milk']);
});

test('another user’s sign-in deletes the data of an expired session', async () => {
  const device = await createExpiredDevice();
  await device.client.startSession(await createTestSession(server));
  await device.client.synchronize();
  expect([...device.storage.values.values()].join()).not.toMatch(/foil|milk/);
});

test('signing out deletes everything on the device', async () => {
  const device = await createDeviceWithQueue();
  await device.client.signOut();
  expect([...device.storage.values, ...device.secureStorage.values]).toEqual([]);
  expect(device.state).toMatchObject({
    sessionStatus: 'signedOut',
    account: null,
    pendingGroupCount: 0,
  });
});

test('an unreadable cache is reloaded without losing the queue', async () => {
  const device = await createDeviceWithQueue();
  for (const key of device.storage.values.keys()) {
    if (!key.startsWith('v2.queue.')) device.storage.set(key, '{"truncated');
  }
  device.network.setMode('online');
  await device.restart();
  await device.client.synchronize();
  expect(listItemIds(device)).toEqual(['foil', 'milk']);
});

test('an unreadable queue is reported to the user', async () => {
  const device = await createDeviceWithQueue();
  device.storage.set('v2.queue.group-id', '{"truncated');
  await device.restart();
  expect(device.notices).toEqual([expect.stringContaining('couldn’t be read')]);
});

test('counting the unsent changes does not suppress the report of an unreadable queue', async () => {
  const device = await createDeviceWithQueue();
  device.storage.set('v2.queue.group-id', '{"truncated');
  countUnsentChanges(device.client);
  await device.restart();
  expect(device.notices).toEqual([expect.stringContaining('couldn’t be read')]);
});

test('a profile change made offline reaches the server after a restart', async () => {
  const device = await createDeviceWithQueue();
  device.client.updateProfile({ units: 'metric', allergens: ['sesame'] });
  await device.restart();
  await device.reconnect();
  const response = await sendRequest(server, 'GET', '/v1/account', { token: device.token });
  expect(response.body.user).toMatchObject({ units: 'metric', allergens: ['sesame'] });
});

test('a launch with a locked keychain keeps the session and the queue for the next one', async () => {
  const device = await createDeviceWithQueue();
  vi.spyOn(device.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  await device.restart();
  await device.restart();
  expect(listItemIds(device)).toEqual(['foil', 'milk']);
});
