import { SYNC_ENDPOINTS } from '@weeknight/core/sync/sync-endpoints.ts';
import { systemClock } from '@weeknight/core/time/clock.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { stallRequest } from '../../../../test/support/stall-request.ts';
import { TestDevice } from '../../../../test/support/test-device.ts';
import { ServerClock } from './server-clock.ts';
import { SyncTransport } from './sync-transport.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Sends one request for each response delay in seconds, and lists whether each was answered in time. */
async function sendRequests(responseDelaysSeconds: number[]) {
  const { client, fetch } = new TestDevice('http://localhost');
  const transport = new SyncTransport(new ServerClock(systemClock, client.storage));
  const request = { params: { scopeId: 'scope' }, body: { cursor: null } };
  const statuses = [];
  for (const delaySeconds of responseDelaysSeconds) {
    const response = new Promise<Response>((resolve) =>
      setTimeout(
        () => resolve(Response.json({ serverTime: Date.now() })),
        delaySeconds * SECOND_MS,
      ),
    );
    fetch.mockImplementationOnce((url, init) => Promise.race([response, stallRequest(url, init)]));
    const [result] = await Promise.allSettled([
      transport.sendRequest(new AbortController().signal, (options) =>
        client.api.requestJson(SYNC_ENDPOINTS.pullPage, { ...options, ...request }),
      ),
      vi.advanceTimersByTimeAsync(delaySeconds * SECOND_MS),
    ]);
    statuses.push(result.status);
  }
  return statuses;
}

test('a response that takes a minute arrives on the retry', async () => {
  expect(await sendRequests([60, 60])).toEqual(['rejected', 'fulfilled']);
});

test('the request after a successful one has the default timeout', async () => {
  expect(await sendRequests([1, 60])).toEqual(['fulfilled', 'rejected']);
});
