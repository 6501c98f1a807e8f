import { object, string, type InferType } from 'yup';

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

const parameterSchema = string().max(2000);

/** The result of a provider's sign-in on the device: an ID token, or a code to exchange for one. */
export const authorizationGrantSchema = object({
  /** Google on Android only. Its length varies with the URL of the profile image. */
  idToken: string().max(10_000),
  authorizationCode: parameterSchema,
  /** Apple gives the name to the device only, and only on the first authorization. */
  givenName: parameterSchema,
  /** Google on iOS only: the parameters of the authorization request. */
  clientId: parameterSchema,
  redirectUri: parameterSchema,
  codeVerifier: parameterSchema,
});

export type AuthorizationGrant = InferType<typeof authorizationGrantSchema>;
