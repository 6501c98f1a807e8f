import { expect, test, vi } from 'vitest';
import { FakeNetwork } from '../../dev/fakes/client/fake-network.ts';
import { buildAddItem, listItemIds } from '../support/mutations.ts';
import { createSignedInDevice, TestDevice } from '../support/test-device.ts';
import { createTestSession, startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

/** Returns a signed-in device whose socket is subscribed and that has no request in flight. */
async function createIdleDevice(email?: string) {
  const subscription = Promise.withResolvers<WebSocket>();
  const fetchSpy = vi.fn(fetch);
  const device = new TestDevice(server.url, {
    fetch: fetchSpy,
    createSocket: (url) => {
      const socket = new WebSocket(url);
      socket.addEventListener('message', () => subscription.resolve(socket));
      return socket;
    },
  });
  await device.client.startSession(await createTestSession(server, { email }));
  const socket = await subscription.promise;
  await device.client.synchronize();
  return { device, socket, fetchSpy };
}

test('edits arrive on a network that blocks sockets', async () => {
  const email = 'blocked-sockets@example.com';
  const socketNetwork = new FakeNetwork({ fetch, createSocket: (url) => new WebSocket(url) });
  socketNetwork.setMode('offline');
  const otherDevice = await createSignedInDevice(server, { email });
  const device = new TestDevice(server.url, { createSocket: socketNetwork.createSocket });
  await device.client.startSession(await createTestSession(server, { email }));
  await device.client.synchronize();
  await otherDevice.commitMutations(buildAddItem('milk'));
  await expect.poll(() => listItemIds(device)).toEqual(['milk']);
});

test('a socket message ends the offline state that a request without retries caused', async () => {
  const email = 'brief-outage@example.com';
  const otherDevice = await createSignedInDevice(server, { email });
  const { device, fetchSpy } = await createIdleDevice(email);
  fetchSpy.mockRejectedValueOnce(new TypeError('Network request failed'));
  await expect(device.client.households.renameHousehold('Home')).rejects.toThrow(
    'no valid response',
  );
  await otherDevice.commitMutations(buildAddItem('milk'));
  await expect.poll(() => device.state.isOnline).toBe(true);
});

test('the last member’s list returns after leaving, without a socket', async () => {
  const { device } = await createIdleDevice();
  device.client.closeSocket();
  await device.client.households.createHousehold('Home', true);
  await device.commitMutations(buildAddItem('milk'));

  await device.client.households.leaveHousehold();

  await expect.poll(() => listItemIds(device)).toEqual(['milk']);
});

test('closeSocket closes the socket', async () => {
  const { device, socket } = await createIdleDevice();
  device.client.closeSocket();
  await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
});

test('a pull without changes keeps the identity of the rows', async () => {
  const { device } = await createIdleDevice();
  const previousState = device.state;
  await device.client.synchronize();
  expect(device.state.sharedRows).toBe(previousState.sharedRows);
  expect(device.state.pendingRowIds).toBe(previousState.pendingRowIds);
});
