import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { expect, test } from 'vitest';
import {
  createTestSession,
  sendRequest,
  startTestServer,
} from '../../../../test/support/test-server.ts';
import { openTestSocket } from '../../../../test/support/test-socket.ts';

const server = await startTestServer();

async function getAccountStatus(token?: string) {
  return (await sendRequest(server, 'GET', '/v1/account', { token })).statusCode;
}

test.each([undefined, 'unknown-token'])('a request with token %s is rejected', async (token) => {
  expect(await getAccountStatus(token)).toBe(401);
});

test('a socket with an unknown token is closed without a message', async () => {
  const { messages, closed } = await openTestSocket(server, 'unknown-token');
  await closed;
  expect(messages).toEqual([]);
});

test('a session token is stored hashed', async () => {
  const { token } = await createTestSession(server);
  const rows = await server.context.database.selectFrom('sessions').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('signing out invalidates the token', async () => {
  const { token } = await createTestSession(server);
  await sendRequest(server, 'DELETE', '/v1/account/session', { token });
  expect(await getAccountStatus(token)).toBe(401);
});

test('signing out closes the session’s socket', async () => {
  const { token } = await createTestSession(server);
  const { socket } = await openTestSocket(server, token);
  await sendRequest(server, 'DELETE', '/v1/account/session', { token });
  await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
});

test('a session expires after a year without use', async () => {
  const { token } = await createTestSession(server);
  server.clock.advanceTime(366 * DAY_MS);
  expect(await getAccountStatus(token)).toBe(401);
});

test('using a session extends it', async () => {
  const { token } = await createTestSession(server);
  server.clock.advanceTime(300 * DAY_MS);
  await getAccountStatus(token);
  server.clock.advanceTime(300 * DAY_MS);
  expect(await getAccountStatus(token)).toBe(200);
});
