import type { Kysely, PostgresPool, PostgresPoolClient, QueryResult, RawBuilder } from 'kysely';
import { hash } from 'node:crypto';
import type pg from 'pg';
import type { Tables } from './tables.ts';

/** pg prepares a statement that has a name. Kysely passes it only the text, which is the key here. */
const statementNames = new Map<string, string>();

/**
 * Executes `query` as a statement that is parsed and planned once per connection. It must name its
 * result columns, because a prepared `select *` fails after a migration adds one.
 */
export function executePreparedStatement<Row>(
  database: Kysely<Tables>,
  query: Pick<RawBuilder<Row>, 'compile'>,
): Promise<QueryResult<Row>> {
  const compiledQuery = query.compile(database);
  const text = compiledQuery.sql;
  if (!statementNames.has(text)) statementNames.set(text, hash('sha1', text));
  return database.executeQuery(compiledQuery);
}

/** Adapts `pool` so that it names the statements of `executePreparedStatement`. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect();
      function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
        return client.query({ name: statementNames.get(text), text, values });
      }
      // The omitted overload takes a cursor, and the dialect is configured without one.
      return { query: runQuery as unknown as PostgresPoolClient['query'], release: client.release };
    },
  };
}
