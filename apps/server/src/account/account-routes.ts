import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import type { FastifyInstance } from 'fastify';
import { deleteSession, renewSession } from '../auth/sessions.ts';
import type { ServerContext } from '../context/server-context.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { deleteAccount } from './delete-account.ts';
import { exportAccount } from './export-account.ts';
import { getAccount } from '../users/get-account.ts';
import { publishAccount } from '../users/publish-account.ts';
import { updateProfile } from '../users/user-repository.ts';

export function registerAccountRoutes(server: FastifyInstance, context: ServerContext): void {
  // The app requests its account on every start and return to the foreground.
  registerEndpoint(server, ACCOUNT_ENDPOINTS.getAccount, async (request) => {
    await renewSession(context, request.sessionTokenHash);
    return getAccount(context, request.userId);
  });

  registerEndpoint(server, ACCOUNT_ENDPOINTS.updateProfile, async (request) => {
    await updateProfile(context.database, request.userId, request.body);
    return publishAccount(context, request.userId);
  });

  registerEndpoint(server, ACCOUNT_ENDPOINTS.exportAccount, (request) =>
    exportAccount(context, request.userId),
  );

  registerEndpoint(server, ACCOUNT_ENDPOINTS.deleteAccount, async (request) => {
    await deleteAccount(context, request.userId);
  });

  registerEndpoint(server, ACCOUNT_ENDPOINTS.deleteSession, async (request) => {
    await deleteSession(context, request.sessionTokenHash);
    context.events.publishAccountChange(request.userId);
  });
}
