import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`alter table users add column complimentary_access_expires_at timestamptz`.execute(
    database,
  );
}
