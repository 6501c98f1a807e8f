import { defineEndpoint } from '../api/endpoint.ts';
import type { Account } from './account.ts';
import { profileChangesSchema } from './profile-changes.ts';

export const ACCOUNT_ENDPOINTS = {
  getAccount: defineEndpoint('GET', '/v1/account').withResponse<Account>(),
  updateProfile: defineEndpoint(
    'PATCH',
    '/v1/account/profile',
    profileChangesSchema,
  ).withResponse<Account>(),
  exportAccount: defineEndpoint('GET', '/v1/account/export').withResponse<object>(),
  deleteAccount: defineEndpoint('DELETE', '/v1/account').withResponse<undefined>(),
  deleteSession: defineEndpoint('DELETE', '/v1/account/session').withResponse<undefined>(),
};
