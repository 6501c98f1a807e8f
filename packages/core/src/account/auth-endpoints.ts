import { object, string } from 'yup';
import { defineEndpoint } from '../api/endpoint.ts';
import { emailSchema, signInCodeSchema } from './account-schemas.ts';
import type { Session } from './account.ts';
import { authorizationGrantSchema, IDENTITY_PROVIDERS } from '../api/platform-sign-in.ts';

const emailRequestSchema = object({ email: emailSchema });
const codeRequestSchema = object({ email: emailSchema, code: signInCodeSchema });
const linkRequestSchema = object({ token: string().required() });

const grantRequestSchema = object({
  provider: string().oneOf(IDENTITY_PROVIDERS).required(),
  nonce: string().required(),
  grant: authorizationGrantSchema,
});

export const AUTH_ENDPOINTS = {
  requestCode: defineEndpoint(
    'POST',
    '/v1/auth/email',
    emailRequestSchema,
  ).withResponse<undefined>(),
  redeemCode: defineEndpoint('POST', '/v1/auth/code', codeRequestSchema).withResponse<Session>(),
  /** Only POST redeems a link, because mail scanners open links with GET. */
  redeemLink: defineEndpoint('POST', '/v1/auth/link', linkRequestSchema).withResponse<Session>(),
  /** A POST keeps the token out of the URL. It does not redeem the link. */
  getLinkEmail: defineEndpoint('POST', '/v1/auth/link/email', linkRequestSchema).withResponse<{
    email: string;
  }>(),
  requestNonce: defineEndpoint('POST', '/v1/auth/nonce').withResponse<{ nonce: string }>(),
  redeemGrant: defineEndpoint(
    'POST',
    '/v1/auth/platform',
    grantRequestSchema,
  ).withResponse<Session>(),
};
