import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions
      alter column user_id drop not null,
      drop constraint sessions_user_id_fkey,
      add foreign key (user_id) references users on delete set null;
  `.execute(database);
}
