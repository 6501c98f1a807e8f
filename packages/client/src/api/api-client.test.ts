import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import { expect, test, vi } from 'vitest';
import { stallRequest } from '../../../../test/support/stall-request.ts';
import { ApiClient, type FetchFunction } from './api-client.ts';

function createApi(fetch: FetchFunction) {
  const options = {
    apiUrl: '',
    fetch,
    getToken: vi.fn(() => 'old-token'),
    onUnauthenticated: vi.fn(),
    onReachability: vi.fn(),
  };
  return { api: new ApiClient(options), ...options };
}

async function rejectToken() {
  return Response.json(
    { error: { code: 'unauthenticated', message: 'Sign in.' } },
    { status: 401 },
  );
}

test('a rejection of the current token ends the session', async () => {
  const { api, onUnauthenticated } = createApi(rejectToken);
  await expect(api.requestJson(ACCOUNT_ENDPOINTS.getAccount)).rejects.toThrow('Sign in.');
  expect(onUnauthenticated).toHaveBeenCalledOnce();
});

test('a late rejection of the previous token does not end the new session', async () => {
  const { api, getToken, onUnauthenticated } = createApi(rejectToken);
  const request = api.requestJson(ACCOUNT_ENDPOINTS.getAccount);
  getToken.mockReturnValue('new-token');
  await expect(request).rejects.toThrow('Sign in.');
  expect(onUnauthenticated).not.toHaveBeenCalled();
});

test('a cancelled request does not count as being offline', async () => {
  const { api, onReachability } = createApi(stallRequest);
  const controller = new AbortController();
  const request = api.requestJson(ACCOUNT_ENDPOINTS.getAccount, { signal: controller.signal });
  controller.abort();
  await expect(request).rejects.toThrow('no valid response');
  expect(onReachability).not.toHaveBeenCalled();
});
