import { parseMutation } from '@weeknight/core/sync/parse-mutation.ts';
import { SYNC_ENDPOINTS } from '@weeknight/core/sync/sync-endpoints.ts';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context/server-context.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { pullPage } from './pull-page.ts';
import { pushGroups } from './push-groups.ts';

export function registerSyncRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, SYNC_ENDPOINTS.pushGroups, async ({ userId, body }) => {
    const groups = body.groups.map((group) => {
      const mutations = group.mutations.flatMap((input) => parseMutation(input) ?? []);
      return { ...group, mutations, isValid: mutations.length === group.mutations.length };
    });
    const update = await pushGroups(context, { userId, deviceId: body.deviceId }, groups);
    return { ...update, serverTime: context.clock.getTime() };
  });

  registerEndpoint(server, SYNC_ENDPOINTS.pullPage, async ({ userId, params, body }) => {
    const page = await pullPage(context.database, { userId, ...params, ...body });
    return { ...page, serverTime: context.clock.getTime() };
  });
}
