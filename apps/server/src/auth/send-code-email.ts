import { ApiError } from '@weeknight/core/api/api-error.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import type { ServerContext } from '../context/server-context.ts';
import { recordAttempt, revertAttempt, type AttemptLimit } from './attempt-limit.ts';
import type { CodeEmailBuilder } from './code-emails.ts';
import { generateSignInCode, saveSignInCode } from './email-sign-in.ts';
import { generateToken } from './tokens.ts';

const MAILS_PER_EMAIL: AttemptLimit = {
  name: 'sign-in-mail-by-email',
  maxAttemptCount: 5,
  windowMs: 15 * MINUTE_MS,
  message: 'We’ve sent several codes already. Use the newest one, or try again in 15 minutes.',
};

const MAILS_PER_IP_ADDRESS: AttemptLimit = {
  name: 'sign-in-mail-by-ip-address',
  maxAttemptCount: 100,
  windowMs: 15 * MINUTE_MS,
  message: 'Too many sign-ins from this network. Try again in 15 minutes.',
};

/**
 * Mails a new code that proves control of `email`. The previous code stays valid until the mail
 * server has accepted the new one. The review account gets its configured code, and no mail.
 *
 * @throws ApiError if a limit or the mail server rejects the mail.
 */
export async function sendCodeEmail(
  context: ServerContext,
  { email, ipAddress }: { email: string; ipAddress: string },
  buildEmail: CodeEmailBuilder,
): Promise<void> {
  const { mailer, publicUrl, reviewAccount } = context;
  await recordAttempt(context, MAILS_PER_IP_ADDRESS, ipAddress);
  await recordAttempt(context, MAILS_PER_EMAIL, email);

  const linkToken = generateToken();
  if (email === reviewAccount?.email)
    return saveSignInCode(context, { ...reviewAccount, linkToken });

  const code = generateSignInCode();
  try {
    await mailer.sendMail(buildEmail(email, code, `${publicUrl}/sign-in?token=${linkToken}`));
  } catch (cause) {
    // The IP address's attempt stays counted, to bound the probing of unknown mailboxes.
    await revertAttempt(context, MAILS_PER_EMAIL, email);
    const message = 'We couldn’t send the email. Check the address and try again.';
    throw new ApiError(503, 'mail_unavailable', message, { cause });
  }
  await saveSignInCode(context, { email, code, linkToken });
}
