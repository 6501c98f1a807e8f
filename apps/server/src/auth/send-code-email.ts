import { ApiError } from '@weeknight/core/api/api-error.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import type { ServerContext } from '../dependencies.ts';
import { recordAttempt, type AttemptLimit } from './attempt-limit.ts';
import type { CodeEmailBuilder } from './code-emails.ts';
import { issueSignInCode } from './email-sign-in.ts';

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

/** Mails a new code that proves control of `email`. @throws ApiError if a limit or the mail server rejects it. */
export async function sendCodeEmail(
  context: ServerContext,
  { email, ipAddress }: { email: string; ipAddress: string },
  buildEmail: CodeEmailBuilder,
): Promise<void> {
  await recordAttempt(context, MAILS_PER_IP_ADDRESS, ipAddress);
  await recordAttempt(context, MAILS_PER_EMAIL, email);
  const { code, link } = await issueSignInCode(context, email);
  await context.mailer.sendMail(buildEmail(email, code, link)).catch((cause: unknown) => {
    const message = 'We couldn’t send the email. Check the address and try again.';
    throw new ApiError(503, 'mail_unavailable', message, { cause });
  });
}
