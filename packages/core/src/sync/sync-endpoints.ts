import { array, mixed, number, object } from 'yup';
import { defineEndpoint } from '../api/endpoint.ts';
import { uuidSchema } from '../api/field-schemas.ts';
import { LIMITS } from '../api/limits.ts';
import type { SyncResponse } from './protocol.ts';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
const counterSchema = number().integer().min(0).max(MAX_POSTGRES_INTEGER).required();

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

export const SYNC_ENDPOINT = defineEndpoint(
  'POST',
  '/v1/scopes/:scopeId/sync',
  syncRequestSchema,
).withResponse<SyncResponse>();
