import { profileChangesSchema } from '@weeknight/core/account/account-schemas.ts';
import type { FastifyInstance } from 'fastify';
import { deleteSession, renewSession } from '../auth/sessions.ts';
import type { ServerContext } from '../dependencies.ts';
import { parseInput } from '../http/parse-input.ts';
import { deleteAccount } from './delete-account.ts';
import { exportAccount } from './export-account.ts';
import { getAccount } from './get-account.ts';
import { publishAccount } from './publish-account.ts';
import { updateProfile } from './user-repository.ts';

export function registerAccountRoutes(server: FastifyInstance, context: ServerContext): void {
  // The app requests its account on every start and return to the foreground.
  server.get('/v1/account', async (request) => {
    await renewSession(context, request.sessionTokenHash);
    return getAccount(context, request.userId);
  });

  server.patch('/v1/account/profile', async (request) => {
    await updateProfile(
      context.database,
      request.userId,
      parseInput(profileChangesSchema, request.body),
    );
    return publishAccount(context, request.userId);
  });

  server.get('/v1/account/export', (request) => exportAccount(context, request.userId));

  server.delete('/v1/account', async (request, reply) => {
    await deleteAccount(context, request.userId);
    return reply.status(204).send();
  });

  server.delete('/v1/account/session', async (request, reply) => {
    await deleteSession(context, request.sessionTokenHash);
    context.events.publishAccountChange(request.userId);
    return reply.status(204).send();
  });
}
