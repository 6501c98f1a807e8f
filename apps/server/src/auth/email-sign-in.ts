import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@weeknight/core/account/account-schemas.ts';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import { DAY_MS, MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import type { ServerContext } from '../context/server-context.ts';
import { recordAttempt, type AttemptLimit } from './attempt-limit.ts';
import { hashToken } from './tokens.ts';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Bounds guessing across codes. The link is exempt, so guessing cannot lock the owner out. */
const CODE_ATTEMPTS_PER_EMAIL: AttemptLimit = {
  name: 'sign-in-code-attempt',
  maxAttemptCount: 25,
  windowMs: DAY_MS,
  message: 'Too many codes were tried today. Use the link in the email instead.',
};

/** A code has only a million values, so it gets a slow hash. */
async function hashCode(code: string, salt: string): Promise<string> {
  const codeHash = await promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);
  return codeHash.toString('hex');
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Makes `code` and `linkToken` valid for `email`, in place of earlier ones. */
export async function saveSignInCode(
  { database, clock }: ServerContext,
  { email, code, linkToken }: { email: string; code: string; linkToken: string },
): Promise<void> {
  const linkTokenHash = hashToken(linkToken);
  const values = {
    email,
    codeHash: await hashCode(code, linkTokenHash),
    linkTokenHash,
    attemptCount: 0,
    expiresAt: new Date(clock.getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insertInto('signInCodes')
    .values(values)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute();
}

/** Consumes the code, which proves control of `email`. @throws ApiError if it is not valid. */
export async function redeemSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const { database, clock } = context;
  await recordAttempt(context, CODE_ATTEMPTS_PER_EMAIL, email);
  const storedCode = await database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', new Date(clock.getTime()))
    .returning('linkTokenHash')
    .executeTakeFirst();
  if (!storedCode)
    throw new ApiError(400, 'code_expired', 'That code no longer works. Ask for a new one.');

  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', await hashCode(code, storedCode.linkTokenHash))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n)
    throw new ApiError(
      400,
      'code_incorrect',
      'That code isn’t right. Check the newest email and try again.',
    );
}

function buildLinkExpiredError(): ApiError {
  return new ApiError(400, 'link_expired', 'That link no longer works. Ask for a new one.');
}

/** Returns the link's email address without consuming it. @throws ApiError if it is not valid. */
export async function getSignInLinkEmail(
  { database, clock }: ServerContext,
  linkToken: string,
): Promise<string> {
  const { email } = await database
    .selectFrom('signInCodes')
    .select('email')
    .where('linkTokenHash', '=', hashToken(linkToken))
    .where('expiresAt', '>', new Date(clock.getTime()))
    .executeTakeFirstOrThrow(buildLinkExpiredError);
  return email;
}

/** Consumes the link's token and returns its email address. @throws ApiError if it is not valid. */
export async function redeemSignInLink(
  { database, clock }: ServerContext,
  linkToken: string,
): Promise<string> {
  const { email } = await database
    .deleteFrom('signInCodes')
    .where('linkTokenHash', '=', hashToken(linkToken))
    .where('expiresAt', '>', new Date(clock.getTime()))
    .returning('email')
    .executeTakeFirstOrThrow(buildLinkExpiredError);
  return email;
}
