import { boolean, object } from 'yup';
import { defineEndpoint } from '../api/endpoint.ts';
import { nameSchema, uuidSchema } from '../api/field-schemas.ts';
import { localDateTimeSchema } from '../time/local-date-time.ts';
import type { Account } from './account.ts';
import { inviteCodeSchema } from './invite-code.ts';

const renameSchema = object({ name: nameSchema });
/** `localTime` is the device's. It tells which plan entries were consumed before two plans merged. */
const transferSchema = object({ localTime: localDateTimeSchema });
const creationSchema = transferSchema.shape({
  name: nameSchema,
  includesListAndPlan: boolean().required(),
});
const joinSchema = transferSchema.shape({
  inviteCode: inviteCodeSchema,
  includesListAndPlan: boolean().required(),
});
const memberSchema = object({ memberId: uuidSchema });

/** Each responds with the caller's account after the change. */
export const HOUSEHOLD_ENDPOINTS = {
  createHousehold: defineEndpoint('POST', '/v1/household', creationSchema).withResponse<Account>(),
  joinHousehold: defineEndpoint('POST', '/v1/household/join', joinSchema).withResponse<Account>(),
  leaveHousehold: defineEndpoint(
    'POST',
    '/v1/household/leave',
    transferSchema,
  ).withResponse<Account>(),
  renameHousehold: defineEndpoint('PATCH', '/v1/household', renameSchema).withResponse<Account>(),
  regenerateInviteCode: defineEndpoint('POST', '/v1/household/invite-code').withResponse<Account>(),
  transferOwnership: defineEndpoint(
    'PUT',
    '/v1/household/owner',
    memberSchema,
  ).withResponse<Account>(),
  removeMember: defineEndpoint('DELETE', '/v1/household/members/:memberId').withResponse<Account>(),
};
