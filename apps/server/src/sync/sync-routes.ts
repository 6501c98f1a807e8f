import { parseMutation } from '@weeknight/core/sync/parse-mutation.ts';
import { SYNC_ENDPOINT } from '@weeknight/core/sync/sync-endpoints.ts';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../dependencies.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { pullScope, pushMutations } from './sync-scope.ts';

export function registerSyncRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, SYNC_ENDPOINT, async (request) => {
    const { scopeId } = request.params;
    const { deviceId, cursor, mutations } = request.body;
    const device = { scopeId, userId: request.userId, deviceId };
    const batch = mutations.map((queued) => ({
      ...queued,
      mutation: parseMutation(queued.mutation),
    }));
    const update =
      batch.length === 0
        ? await pullScope(context, device, cursor)
        : await pushMutations(context, device, cursor, batch);
    return { ...update, serverTime: context.clock.getTime() };
  });
}
