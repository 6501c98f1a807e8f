import { LIMITS } from '@weeknight/core/api/limits.ts';
import { expect, test } from 'vitest';
import {
  createTestSession,
  sendRequest,
  startTestServer,
} from '../../../../test/support/test-server.ts';
import { openTestSocket } from '../../../../test/support/test-socket.ts';

const server = await startTestServer({ logLevel: 'silent' });

test.each([
  ['malformed JSON', '{"email":', 'invalid_request'],
  ['an array', '[]', 'invalid_input'],
  ['null', 'null', 'invalid_input'],
  ['a property of the wrong type', '{"email":{}}', 'invalid_input'],
  ['too many levels', `{"email":${'['.repeat(20)}${']'.repeat(20)}}`, 'body_too_large'],
  ['too many values', JSON.stringify(Array(LIMITS.requestBodyValues).fill(0)), 'body_too_large'],
  ['too many bytes', JSON.stringify('x'.repeat(LIMITS.requestBodyBytes)), 'body_too_large'],
])('a body with %s gets an error in the standard format', async (_description, body, code) => {
  const response = await fetch(`${server.url}/v1/auth/email`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  expect(await response.json()).toEqual({ error: { code, message: expect.any(String) } });
});

test('an unknown route gets an error in the standard format', async () => {
  expect(await sendRequest(server, 'GET', '/v1/unknown')).toMatchObject({
    statusCode: 404,
    body: { error: { code: 'not_found' } },
  });
});

test('an oversized socket message closes the socket with code 1009', async () => {
  const { closed } = await openTestSocket(server, 'x'.repeat(LIMITS.socketMessageBytes + 1));
  expect(await closed).toMatchObject([{ code: 1009 }]);
});

test('a user above the request rate is rejected without affecting another user', async () => {
  const [limited, other] = [await createTestSession(server), await createTestSession(server)];
  for (let index = 0; index < LIMITS.requestsPerMinute; index++)
    await sendRequest(server, 'PATCH', '/v1/household', { token: limited.token });
  expect(
    (await sendRequest(server, 'GET', '/v1/account', { token: limited.token })).body.error.code,
  ).toBe('rate_limited');
  expect((await sendRequest(server, 'GET', '/v1/account', { token: other.token })).statusCode).toBe(
    200,
  );
});
