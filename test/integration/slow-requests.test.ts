import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { buildAddItem, buildCreateCollection, listItemIds } from '../support/mutations.ts';
import { stallRequest } from '../support/stall-request.ts';
import { buildGroup, sendPush } from '../support/sync-requests.ts';
import { createSignedInDevice, TestDevice } from '../support/test-device.ts';
import { createTestSession, startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const COLLECTION_COUNT = 1000;
/** Below the request timeout, so that a retry cannot pass a test. */
const POLL_OPTIONS = { timeout: 10 * SECOND_MS };

async function createDeviceWithStalledEdit() {
  const device = await createSignedInDevice(server);
  device.stallRequests('/mutation-groups');
  device.client.applyMutations([buildAddItem('foil')]);
  await vi.waitUntil(() => device.listRequestBodies('/mutation-groups').length > 0);
  device.fetch.mockReset();
  return device;
}

/** Signs in a second device of a user with two pages of rows. Its request for the second stalls. */
async function startFirstPull() {
  const firstDevice = await createSignedInDevice(server);
  await firstDevice.commitMutations(
    ...Array.from({ length: COLLECTION_COUNT }, (_, index) =>
      buildCreateCollection(`Soups ${index}`),
    ),
  );
  const device = new TestDevice(server.url);
  device.fetch.mockImplementation((url, init) =>
    String(init.body).includes('lastRow') ? stallRequest(url, init) : fetch(url, init),
  );
  const { email } = firstDevice.state.account!.user;
  await device.client.startSession(await createTestSession(server, { email }));
  await expect.poll(() => device.listRequestBodies('/pull')).toHaveLength(2);
  return { firstDevice, device };
}

test('a stalled edit is sent at once when the network changes', async () => {
  const device = await createDeviceWithStalledEdit();
  device.client.reconnect();
  await expect.poll(() => device.state.pendingGroupCount, POLL_OPTIONS).toBe(0);
});

test('a stalled edit is sent at once when the socket recovers', async () => {
  const device = await createDeviceWithStalledEdit();
  device.disconnect();
  device.network.setMode('online');
  await expect.poll(() => device.state.pendingGroupCount, POLL_OPTIONS).toBe(0);
});

test('an edit does not wait for the first pull', async () => {
  const { firstDevice, device } = await startFirstPull();
  device.client.applyMutations([buildAddItem('foil')]);
  await expect.poll(() => listItemIds(firstDevice), POLL_OPTIONS).toEqual(['foil']);
});

test('an edit that is confirmed during the first pull stays visible', async () => {
  const { device } = await startFirstPull();
  await device.client.applyMutations([buildAddItem('foil')]).outcome;
  expect([device.state.hasLoadedRows, listItemIds(device)]).toEqual([false, ['foil']]);
});

test('a first pull resumes after a restart', async () => {
  const { device } = await startFirstPull();
  device.fetch.mockReset();
  await device.restart();
  await expect.poll(() => device.state.sharedRows.collections.size).toBe(COLLECTION_COUNT);
  expect(device.listRequestBodies('/pull')).not.toContainEqual({ cursor: null });
});

test.each(['/pull', '/mutation-groups'])(
  'a response to %s that arrives after a sign-out is not stored',
  async (pathSuffix) => {
    const device = await createSignedInDevice(server);
    const signOut = Promise.withResolvers<unknown>();
    device.client.closeSocket();
    device.fetch.mockImplementation(async (url, init) => {
      if (!url.endsWith(pathSuffix)) return fetch(url, init);
      const body = await (await fetch(url, init)).json();
      signOut.resolve(await device.client.signOut());
      return { status: 200, headers: new Headers(), json: async () => body };
    });
    await sendPush(server, device.token, [buildGroup(buildAddItem('milk'))]);
    device.client.applyMutations([buildAddItem('foil')]);
    await signOut.promise;
    await setImmediate();
    expect(device.storage.getAllKeys()).toEqual([]);
  },
);
