import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { enablePreparedStatements } from './prepared-statements.ts';
import type { Tables } from './tables.ts';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 10;

/** TCP keepalive detects a database host that disappears without closing its connections. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10 * SECOND_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND_MS,
};

/** Releases the locks of an instance that stalls or loses its network in mid-transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * A dropped connection fails its query and the pool replaces it. The `error` event needs a listener
 * only because Node would otherwise terminate the process.
 */
function ignoreConnectionError(): void {}

async function configureConnection(client: pg.ClientBase): Promise<void> {
  client.on('error', ignoreConnectionError);
  // Not a startup parameter, because PgBouncer rejects those that it does not track.
  await client.query(`set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`);
}

export function createDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: POOL_SIZE,
    onConnect: configureConnection,
  });
  pool.on('error', ignoreConnectionError);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
