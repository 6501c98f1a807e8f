import fastifyFormBody from '@fastify/formbody';
import { emailSchema, signInCodeSchema } from '@weeknight/core/account/account-schemas.ts';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { object, string } from 'yup';
import { deleteAccount } from '../account/delete-account.ts';
import { findUserIdByEmail } from '../users/user-repository.ts';
import { buildDeletionEmail } from '../auth/code-emails.ts';
import { redeemSignInCode } from '../auth/email-sign-in.ts';
import { sendCodeEmail } from '../auth/send-code-email.ts';
import type { ServerContext } from '../context/server-context.ts';
import { reportError } from '../http/error-handler.ts';
import { parseInput } from '../http/parse-input.ts';
import {
  buildDeletionCodePage,
  buildDeletionEmailPage,
  buildDeletionSuccessPage,
} from './deletion-pages.ts';
import type { Page } from './layout.ts';
import { sendPage } from './send-page.ts';

const enteredEmailSchema = object({ email: string().strict().required() }).required();
const emailFormSchema = object({ email: emailSchema });
const codeFormSchema = object({ email: emailSchema, code: signInCodeSchema });

/** Builds route options that respond to an error with the form, its email address and the message. */
function buildFormOptions(
  buildPage: (email: string, errorMessage: string) => Page,
): RouteShorthandOptions {
  return {
    errorHandler: (error, request, reply) => {
      const { statusCode, message } = reportError(error, request);
      const email = enteredEmailSchema.isValidSync(request.body) ? request.body.email : '';
      void sendPage(reply, buildPage(email, message), statusCode);
    },
  };
}

/** Each accepted form redirects to the next page, so that a reload does not submit it again. */
export async function registerDeletionRoutes(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  // The error handler reads the body without the nesting limit of `parseInput`. A form is flat.
  server.removeContentTypeParser('application/json');
  await server.register(fastifyFormBody);

  server.get('/delete-account', (_request, reply) => sendPage(reply, buildDeletionEmailPage()));

  // Mails a code to any address, so the response does not reveal who has an account.
  server.post(
    '/delete-account',
    buildFormOptions(buildDeletionEmailPage),
    async (request, reply) => {
      const { email } = parseInput(emailFormSchema, request.body);
      await sendCodeEmail(context, { email, ipAddress: request.ip }, buildDeletionEmail);
      return reply.redirect(`/delete-account/confirm?${new URLSearchParams({ email })}`, 303);
    },
  );

  server.get('/delete-account/confirm', ({ query }, reply) =>
    emailFormSchema.isValidSync(query)
      ? sendPage(reply, buildDeletionCodePage(query.email))
      : reply.redirect('/delete-account', 303),
  );

  server.post(
    '/delete-account/confirm',
    buildFormOptions(buildDeletionCodePage),
    async (request, reply) => {
      const { email, code } = parseInput(codeFormSchema, request.body);
      await redeemSignInCode(context, email, code);
      const userId = await findUserIdByEmail(context.database, email);
      if (!userId)
        return sendPage(reply, buildDeletionEmailPage(email, 'No account uses this address.'), 404);
      await deleteAccount(context, userId);
      return reply.redirect('/delete-account/done', 303);
    },
  );

  server.get('/delete-account/done', (_request, reply) =>
    sendPage(reply, buildDeletionSuccessPage()),
  );
}
