import { emailSchema } from '@weeknight/core/account/account-schemas.ts';
import type { IdentityProvider } from '@weeknight/core/api/platform-sign-in.ts';
import { nameSchema } from '@weeknight/core/api/field-schemas.ts';
import { getAccount } from '../users/get-account.ts';
import { findOrCreateUser, updateProfile } from '../users/user-repository.ts';
import type { ServerContext } from '../context/server-context.ts';
import { buildIdentityError } from './identity-errors.ts';
import type { VerifiedIdentity } from '../context/identity-verifier.ts';

/**
 * An unverified address cannot create an account either: its real owner would later sign in by
 * email to an account that the identity can still open.
 */
async function findOrCreateUserByEmail(
  context: ServerContext,
  { verifiedEmail, givenName }: VerifiedIdentity,
): Promise<string> {
  if (!verifiedEmail) throw buildIdentityError('email_unverified');
  const userId = await findOrCreateUser(context, emailSchema.validateSync(verifiedEmail));
  const { user } = await getAccount(context, userId);
  if (!user.displayName && nameSchema.isValidSync(givenName))
    await updateProfile(context.database, userId, { displayName: nameSchema.cast(givenName) });
  return userId;
}

/** Returns the id of the identity's user. A new identity is linked by its verified email address. */
export async function linkIdentity(
  context: ServerContext,
  provider: IdentityProvider,
  identity: VerifiedIdentity,
): Promise<string> {
  const { subject, refreshToken = null } = identity;
  const linkedIdentity = await context.database
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  const userId = linkedIdentity?.userId ?? (await findOrCreateUserByEmail(context, identity));
  await context.database
    .insertInto('identities')
    .values({ provider, subject, userId, refreshToken })
    .onConflict((conflict) =>
      conflict.columns(['provider', 'subject']).doUpdateSet({ refreshToken }),
    )
    .execute();
  return userId;
}
