import { HEARTBEAT_INTERVAL_MS } from '@weeknight/core/sync/protocol.ts';
import { once } from 'node:events';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { buildCreateCollection } from '../support/mutations.ts';
import { createHouseholdDevices } from '../support/test-device.ts';
import { createTestSession, startTestServer } from '../support/test-server.ts';
import { openTestSocket } from '../support/test-socket.ts';
import { incrementScopeVersion } from '@weeknight/server/sync/scope-repository.ts';

const server = await startTestServer();
const { database } = server.context;

// The heartbeat's schedule reads `performance.now()`, so a heartbeat is due only when a test says so.
beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

function advanceToNextHeartbeat() {
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
}

/** Removes a member with an open socket as another instance would, if its event were lost. */
async function removeMemberWithoutEvent() {
  const { owner, member } = await createHouseholdDevices(server);
  const memberSocket = await openTestSocket(server, member.token);
  await database.deleteFrom('householdMembers').where('userId', '=', member.userId).execute();
  return { owner, memberSocket };
}

test('a heartbeat sends the cursor of a change whose event was lost', async () => {
  const { token, account } = await createTestSession(server);
  const { socket } = await openTestSocket(server, token);
  const version = await incrementScopeVersion(database, account.user.id);
  advanceToNextHeartbeat();
  const [{ data }] = await once(socket, 'message');
  expect(JSON.parse(data)).toMatchObject({ type: 'cursor', cursor: { version } });
});

test('a heartbeat closes the socket of a member whose removal event was lost', async () => {
  const { memberSocket } = await removeMemberWithoutEvent();
  advanceToNextHeartbeat();
  expect(await memberSocket.closed).toMatchObject([{ wasClean: true }]);
});

test('a heartbeat terminates a socket that did not answer the previous one', async () => {
  const { token } = await createTestSession(server);
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/v1/socket`, {
    autoPong: false,
  });
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(token);
  await once(socket, 'message');
  advanceToNextHeartbeat();
  await once(socket, 'ping');
  advanceToNextHeartbeat();
  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(1006);
});

test('a broadcast skips the socket of a removed member that is still open', async () => {
  const { owner, memberSocket } = await removeMemberWithoutEvent();
  await owner.commitMutations(buildCreateCollection('Ours'));
  advanceToNextHeartbeat();
  await memberSocket.closed;
  expect(memberSocket.messages).toEqual([{ type: 'ready' }]);
});
