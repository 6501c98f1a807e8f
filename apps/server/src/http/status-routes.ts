import { ApiError } from '@weeknight/core/api/api-error.ts';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../dependencies.ts';

export function registerStatusRoutes(
  server: FastifyInstance,
  { database, appConfig }: ServerContext,
): void {
  server.get('/health', async () => {
    await sql`select 1`.execute(database).catch(() => {
      throw new ApiError(503, 'database_unavailable', 'The database is unreachable.');
    });
    return { status: 'ok' };
  });

  server.get('/v1/config', () => appConfig);
}
