import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Database } from './database.ts';

export function createMigrator(database: Database): Migrator {
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  return new Migrator({
    db: database,
    provider: new FileMigrationProvider({ fs, path, migrationFolder }),
  });
}

/** Applies pending migrations. Kysely takes an advisory lock, so instances can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error) throw error;
}
