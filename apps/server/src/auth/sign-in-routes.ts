import { emailSchema, signInCodeSchema } from '@weeknight/core/account/account-schemas.ts';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { findOrCreateUser } from '../account/user-repository.ts';
import type { ServerContext } from '../dependencies.ts';
import { parseInput } from '../http/parse-input.ts';
import { buildSignInEmail } from './code-emails.ts';
import { redeemSignInCode, redeemSignInLink } from './email-sign-in.ts';
import { sendCodeEmail } from './send-code-email.ts';
import { createSession } from './sessions.ts';

const mailRequestSchema = object({ email: emailSchema });
const codeRequestSchema = object({ email: emailSchema, code: signInCodeSchema });
const linkRequestSchema = object({ token: string().required() });

export function registerSignInRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/v1/auth/email', async (request, reply) => {
    const { email } = parseInput(mailRequestSchema, request.body);
    await sendCodeEmail(context, { email, ipAddress: request.ip }, buildSignInEmail);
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
