import { array, number, object, string } from 'yup';
import { defineEndpoint } from '../api/endpoint.ts';
import { buildTextSchema, uuidSchema } from '../api/field-schemas.ts';
import { LIMITS } from '../api/limits.ts';
import { SCOPE_NAMES, type PullResponse, type PushResponse } from './protocol.ts';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
/** Above what an entry of PostgreSQL's index can hold. */
const MAX_ROW_KEY_LENGTH = 3000;

const versionSchema = number().integer().min(0).lessThan(MAX_POSTGRES_INTEGER).required();
const rowKeySchema = buildTextSchema(MAX_ROW_KEY_LENGTH).required();

const pushRequestSchema = object({
  deviceId: uuidSchema,
  groups: array(
    object({
      id: uuidSchema,
      scopeName: string().oneOf(SCOPE_NAMES).required(),
      householdId: uuidSchema.nullable(),
      editedAt: number().min(0).required(),
      // Validated separately, so that an invalid group is rejected without failing its batch.
      mutations: array().required(),
    }),
  )
    .min(1)
    .max(LIMITS.groupsPerBatch)
    .required(),
});

const pullRequestSchema = object({
  /** Null requests a snapshot. */
  cursor: object({
    epoch: uuidSchema,
    version: versionSchema,
    lastRow: object({ version: versionSchema, id: rowKeySchema, tableName: rowKeySchema })
      .optional()
      .default(undefined),
  })
    .nullable()
    .default(null),
});

export const SYNC_ENDPOINTS = {
  /** The server derives the scope from the user's membership, so a request cannot name another. */
  pushGroups: defineEndpoint(
    'POST',
    '/v1/mutation-groups',
    pushRequestSchema,
  ).withResponse<PushResponse>(),
  pullPage: defineEndpoint(
    'POST',
    '/v1/scopes/:scopeId/pull',
    pullRequestSchema,
  ).withResponse<PullResponse>(),
};
