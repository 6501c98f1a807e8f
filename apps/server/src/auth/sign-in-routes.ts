import { emailSchema, signInCodeSchema } from '@weeknight/core/account/account-schemas.ts';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { findOrCreateUser } from '../account/user-repository.ts';
import type { ServerContext } from '../dependencies.ts';
import { parseInput } from '../http/parse-input.ts';
import { recordAttempt, type AttemptLimit } from './attempt-limit.ts';
import { issueSignInCode, redeemSignInCode, redeemSignInLink } from './email-sign-in.ts';
import { createSession } from './sessions.ts';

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

const mailRequestSchema = object({ email: emailSchema });
const codeRequestSchema = object({ email: emailSchema, code: signInCodeSchema });
const linkRequestSchema = object({ token: string().required() });

export function registerSignInRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/v1/auth/email', async (request, reply) => {
    const { email } = parseInput(mailRequestSchema, request.body);
    await recordAttempt(context, MAILS_PER_IP_ADDRESS, request.ip);
    await recordAttempt(context, MAILS_PER_EMAIL, email);
    const message = await issueSignInCode(context, email);
    await context.mailer.sendMail(message).catch((error: unknown) => {
      request.log.error({ err: error }, 'sending the sign-in mail failed');
      throw new ApiError(
        503,
        'mail_unavailable',
        'We couldn’t send the email. Check the address and try again.',
      );
    });
    return reply.status(204).send();
  });

  server.post('/v1/auth/code', async (request) => {
    const { email, code } = parseInput(codeRequestSchema, request.body);
    await redeemSignInCode(context, email, code);
    return createSession(context, await findOrCreateUser(context, email));
  });

  // Only POST redeems a link, because mail scanners open links with GET.
  server.post('/v1/auth/link', async (request) => {
    const { token } = parseInput(linkRequestSchema, request.body);
    const email = await redeemSignInLink(context, token);
    return createSession(context, await findOrCreateUser(context, email));
  });
}
