import { uuidSchema } from '@weeknight/core/api/field-schemas.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { parseMutation } from '@weeknight/core/sync/parse-mutation.ts';
import type { SyncResponse } from '@weeknight/core/sync/protocol.ts';
import type { FastifyInstance } from 'fastify';
import { array, mixed, number, object } from 'yup';
import type { ServerContext } from '../dependencies.ts';
import { parseInput } from '../http/parse-input.ts';
import { pullScope, pushMutations } from './sync-scope.ts';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
const counterSchema = number().integer().min(0).max(MAX_POSTGRES_INTEGER).required();

const scopeParametersSchema = object({ scopeId: uuidSchema });

const syncRequestSchema = object({
  deviceId: uuidSchema,
  cursor: object({ epoch: uuidSchema, version: counterSchema }).nullable().default(null),
  mutations: array(
    object({
      sequenceNumber: counterSchema,
      editedAt: number().min(0).required(),
      // Validated separately, so that an invalid mutation is rejected without failing its batch.
      mutation: mixed().nullable(),
    }),
  )
    .max(LIMITS.mutationsPerBatch)
    .required(),
});

export function registerSyncRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/v1/scopes/:scopeId/sync', async (request): Promise<SyncResponse> => {
    const { scopeId } = parseInput(scopeParametersSchema, request.params);
    const { deviceId, cursor, mutations } = parseInput(syncRequestSchema, request.body);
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
