import { DEFAULT_PROFILE } from '@weeknight/core/account/account.ts';
import {
  applyProfileChanges,
  type ProfileChanges,
} from '@weeknight/core/account/profile-changes.ts';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../context/server-context.ts';

export async function findUserIdByEmail(database: Database, email: string): Promise<string | null> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.id ?? null;
}

/** Returns the id of the user with `email`, creating the user and their scope if there is none. */
export function findOrCreateUser(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  email: string,
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    // Serializes concurrent first sign-ins with one address.
    await sql`select pg_advisory_xact_lock(hashtext(${email}))`.execute(transaction);
    const existingId = await findUserIdByEmail(transaction, email);
    if (existingId) return existingId;

    const id = randomUUID();
    await transaction.insertInto('scopes').values({ id }).execute();
    await transaction
      .insertInto('users')
      .values({
        id,
        email,
        profile: JSON.stringify(DEFAULT_PROFILE),
        createdAt: new Date(clock.getTime()),
      })
      .execute();
    return id;
  });
}

export function updateProfile(
  database: Database,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { profile } = await transaction
      .selectFrom('users')
      .select('profile')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('users')
      .set({ profile: JSON.stringify(applyProfileChanges(profile, changes)) })
      .where('id', '=', userId)
      .execute();
  });
}
