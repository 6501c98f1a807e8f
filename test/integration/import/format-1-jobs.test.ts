import { createDatabase } from '@weeknight/server/database/database.ts';
import { createMigrator } from '@weeknight/server/database/migrate.ts';
import { sql } from 'kysely';
import { readFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/databases.ts';

const SAMPLE_URL = new URL('../../support/upgrade-database-v1.sql', import.meta.url);
const FORMAT_1_DRAFT = {
  title: 'Rice',
  servings: 4,
  totalMinutes: null,
  ingredients: ['1 cup rice'],
  steps: [{ text: 'Simmer.', timerSeconds: 900 }],
  sourceUrl: 'https://example.com/rice',
  imagePath: null,
};

test('the draft of a format 1 import job is converted', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const database = createDatabase(databaseUrl);
  onTestFinished(() => database.destroy().then(drop));
  await createMigrator(database).migrateTo('006-subscription-expiry-index');
  await sql.raw(await readFile(SAMPLE_URL, 'utf8')).execute(database);
  await sql`
    insert into import_jobs (id, user_id, url, status, draft, created_at)
    select gen_random_uuid(), id, 'https://example.com/rice', 'draft', ${JSON.stringify(FORMAT_1_DRAFT)}, now()
    from users limit 1
  `.execute(database);

  await createMigrator(database).migrateToLatest();

  const { draft } = await database
    .selectFrom('importJobs')
    .select('draft')
    .executeTakeFirstOrThrow();
  expect(draft).toMatchObject({
    ingredients: [{ text: '1 cup rice' }],
    steps: [{ text: 'Simmer.', timerOverrideSeconds: 900 }],
  });
});
