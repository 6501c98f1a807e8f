import type { PullCursor, PullResponse, PushResponse } from '@weeknight/core/sync/protocol.ts';
import { randomUUID } from 'node:crypto';
import type { DevSessionRequest } from '../../dev/dev-api.ts';
import { createTestSession, sendRequest } from './test-server.ts';

export function buildGroup(...mutations: unknown[]) {
  return {
    id: randomUUID(),
    scopeName: 'shared',
    householdId: null,
    editedAt: Date.now(),
    mutations,
  };
}

export function sendPush(server: { url: string }, token: string, groups: object[]) {
  return sendRequest(server, 'POST', '/v1/mutation-groups', {
    token,
    body: { deviceId: randomUUID(), groups },
  });
}

export function sendPull(
  server: { url: string },
  token: string,
  scopeId: string,
  cursor: PullCursor | null = null,
): Promise<{ statusCode: number; body: PullResponse }> {
  return sendRequest(server, 'POST', `/v1/scopes/${scopeId}/pull`, { token, body: { cursor } });
}

/** Creates a user, with functions that send their sync requests without a client. */
export async function createSyncUser(server: { url: string }, request: DevSessionRequest = {}) {
  const { token, account } = await createTestSession(server, request);
  const userId = account.user.id;

  async function pushGroups(...groups: object[]): Promise<PushResponse> {
    return (await sendPush(server, token, groups)).body;
  }

  async function pullPage(cursor: PullCursor | null = null) {
    return (await sendPull(server, token, userId, cursor)).body;
  }
  return { token, userId, pushGroups, pullPage };
}

export function listRejectionCodes({ results }: PushResponse) {
  return results.map((result) => result.rejectionCode);
}
