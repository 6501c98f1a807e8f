import { IDENTITY_PROVIDERS } from '@weeknight/core/api/platform-sign-in.ts';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import { CONFIG_ENDPOINT } from '@weeknight/core/api/app-config.ts';
import { STORE_NAMES } from '@weeknight/core/billing/subscription.ts';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../context/server-context.ts';
import { registerEndpoint } from './register-endpoint.ts';

export function registerStatusRoutes(
  server: FastifyInstance,
  { database, appConfig, purchaseVerifiers, identityVerifiers }: ServerContext,
): void {
  server.get('/health', async () => {
    await sql`select 1`.execute(database).catch(() => {
      throw new ApiError(503, 'database_unavailable', 'The database is unreachable.');
    });
    return { status: 'ok' };
  });

  registerEndpoint(server, CONFIG_ENDPOINT, () => ({
    ...appConfig,
    purchase_stores: STORE_NAMES.filter((store) => purchaseVerifiers[store]),
    sign_in_providers: IDENTITY_PROVIDERS.filter((provider) => identityVerifiers[provider]),
  }));
}
