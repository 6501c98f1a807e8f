import { DEFAULT_APP_CONFIG } from '@weeknight/core/api/app-config.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FakeAuthClient } from '../../../dev/fakes/client/fake-auth-client.ts';
import {
  buildAddItem,
  buildCreateCollection,
  listItemIds,
} from '../../../test/support/mutations.ts';
import { stallRequest } from '../../../test/support/stall-request.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import type { FetchFunction } from './api/api-client.ts';

/** Signs in a device without a server. */
async function createDevice(fetch: FetchFunction) {
  const authClient = new FakeAuthClient();
  const device = new TestDevice('http://localhost', { authClient, fetch });
  device.disconnect();
  await device.client.start();
  await authClient.requestSignInCode('cook@example.com');
  await device.client.startSession(
    await authClient.redeemSignInCode('cook@example.com', authClient.codeLog[0]!.code),
  );
  return device;
}

function createDeviceWithResponse(status: number, body: string) {
  return createDevice(async () => new Response(body, { status }));
}

test.each([
  [429, '{"error":{"code":"rate_limited","message":"Wait."}}'],
  [500, '{"error":{"code":"internal_error","message":"Failed."}}'],
  [502, '<h1>Bad gateway</h1>'],
  [200, '<h1>Wi-Fi terms of use</h1>'],
  [401, '<h1>Wi-Fi sign-in</h1>'],
])('status %i with body %s keeps the session and the queued edit', async (status, body) => {
  const device = await createDeviceWithResponse(status, body);
  await expect(device.commitMutations(buildAddItem('foil'))).rejects.toThrow();
  expect(device.state).toMatchObject({ sessionStatus: 'signedIn', pendingGroupCount: 1 });
  expect(listItemIds(device)).toEqual(['foil']);
});

test('an edit whose request times out stays queued', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const device = await createDevice(stallRequest);

  device.client.applyMutations([buildAddItem('foil')]);
  await vi.advanceTimersByTimeAsync(15 * SECOND_MS);

  expect(device.state).toMatchObject({
    isOnline: false,
    pendingGroupCount: 1,
    sessionStatus: 'signedIn',
  });
});

test('the bundled flags apply while the config endpoint is unreachable', async () => {
  const device = await createDeviceWithResponse(502, '');
  await expect.poll(() => device.state.isOnline).toBe(false);
  expect(device.state.config).toEqual(DEFAULT_APP_CONFIG);
});

test('a group that no batch can hold is reported instead of queued', async () => {
  const device = await createDeviceWithResponse(502, '');
  device.client.applyMutations([buildCreateCollection('x'.repeat(LIMITS.groupCharacters))]);
  expect(device.state.pendingGroupCount).toBe(0);
  expect(device.notices).toEqual(['That’s too much to save at once, so nothing was changed.']);
});
