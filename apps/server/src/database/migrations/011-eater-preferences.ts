import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    update users set profile = profile || '{"dislikedFoods": [], "maxSpiceLevel": 3}'
  `.execute(database);
}
