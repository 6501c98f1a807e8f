import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/weeknight';

function replaceDatabaseName(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the maintenance database of the server at `DATABASE_URL`. */
async function runMaintenanceStatement(
  statement: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: replaceDatabaseName('postgres') });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Creates the database that `DATABASE_URL` names unless it exists. */
export async function ensureDatabaseExists(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runMaintenanceStatement('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0)
    await runMaintenanceStatement(`create database ${pg.escapeIdentifier(databaseName)}`);
}

export interface TemporaryDatabase {
  databaseUrl: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the server at `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `weeknight_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceStatement(`create database ${databaseName}`);
  return {
    databaseUrl: replaceDatabaseName(databaseName),
    async drop(): Promise<void> {
      await runMaintenanceStatement(`drop database ${databaseName} with (force)`);
    },
  };
}
