import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table import_jobs add failure jsonb;
    alter table import_images add thumbnail bytea;
  `.execute(database);
}
