import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import { hash } from 'node:crypto';
import type pg from 'pg';

const PREPARED_COMMENT = '/* prepared */';

/**
 * Marks a statement to be parsed and planned once per connection. It must name its result columns,
 * because a prepared `select *` fails after a migration adds one.
 */
export const PREPARED = sql.raw(PREPARED_COMMENT);

/** Adapts `pool` for Kysely, which has no option for the statement names that make pg prepare. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect();
      function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
        const name = text.includes(PREPARED_COMMENT) ? hash('sha1', text) : undefined;
        return client.query({ name, text, values });
      }
      // The omitted overload takes a cursor, and the dialect is configured without one.
      return { query: runQuery as unknown as PostgresPoolClient['query'], release: client.release };
    },
  };
}
