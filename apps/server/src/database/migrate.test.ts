import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/server/databases.ts';
import { createDatabase } from './database.ts';
import { migrateDatabase } from './migrate.ts';

test('instances that start together all migrate successfully', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const databases = Array.from({ length: 4 }, () => createDatabase(databaseUrl));
  onTestFinished(async () => {
    await Promise.all(databases.map((database) => database.destroy()));
    await drop();
  });
  const results = await Promise.allSettled(databases.map(migrateDatabase));
  expect(results.map((result) => result.status)).toEqual(Array(4).fill('fulfilled'));
});
