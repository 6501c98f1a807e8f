import { listPlanGroups } from '@weeknight/core/plan/plan-groups.ts';
import { createRecipe } from '@weeknight/core/grocery/test/test-list.ts';
import { createDatabase } from '@weeknight/server/database/database.ts';
import { createMigrator } from '@weeknight/server/database/migrate.ts';
import { sql } from 'kysely';
import { readFile } from 'node:fs/promises';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databases.ts';
import { startDevServer } from '../../dev/server/start-dev-server.ts';
import { readList } from '../support/device-list.ts';
import { listImportTitles } from '../support/mutations.ts';
import { loadStorageSample } from '../support/storage-sample.ts';
import { createSignedInDevice, TestDevice } from '../support/test-device.ts';

// The samples are one household's database and offline device, as release 1.0.0 wrote them on this date.
vi.useFakeTimers({
  toFake: ['Date'],
  now: new Date('2027-03-01T18:00:00Z'),
  shouldAdvanceTime: true,
});
afterAll(() => void vi.useRealTimers());
const databaseSample = await readFile(
  new URL('../support/upgrade-database-v1.sql', import.meta.url),
  'utf8',
);
const storageSample = await readFile(
  new URL('../support/upgrade-storage-v1.tsv', import.meta.url),
  'utf8',
);

const RECIPES = [
  createRecipe('soup', ['2 leeks', '300 g potatoes']),
  createRecipe('shakshuka', [
    '8 eggs',
    '1 onion',
    '2 tsp ground cumin',
    '1 tsp salt',
    '1 tbsp butter',
  ]),
  createRecipe('pasta', ['340 g orzo', '1/2 bunch basil', '200 g feta', '4 lemons']),
  createRecipe('curry', ['500 g chicken thighs']),
  createRecipe('chowder', ['400 g cod', '250 ml milk']),
];

const { databaseUrl, drop } = await createTemporaryDatabase();
const format1Database = createDatabase(databaseUrl);
await createMigrator(format1Database).migrateTo('006-subscription-expiry-index');
await sql.raw(databaseSample).execute(format1Database);
await format1Database.destroy();
const server = await startDevServer({ databaseUrl, recipes: RECIPES });
afterAll(async () => {
  await server.stop();
  await drop();
});

async function openOfflineDevice() {
  const device = new TestDevice(server.url);
  device.disconnect();
  loadStorageSample(device, storageSample);
  await device.restart();
  return device;
}

async function openSynchronizedDevice() {
  const device = await openOfflineDevice();
  await device.reconnect();
  return device;
}

async function openSecondDevice() {
  await openSynchronizedDevice();
  return createSignedInDevice(server, { email: 'cook@example.com' });
}

describe.each([
  ['the device while it is offline', openOfflineDevice],
  ['the device after it sent its queue', openSynchronizedDevice],
  ['a second device', openSecondDevice],
])('%s', (_name, openDevice) => {
  test('shows the unchecked items of format 1, and none of the unlisted entry', async () => {
    const list = readList(await openDevice());
    expect(list.describeItemsToBuy().sort()).toEqual([
      'Apples, 6',
      'Cod, 400 g',
      'Cola, 2 L',
      'Cucumber, 1',
      'Feta, 200 g',
      'Leeks, 2',
      'Lemons, 3',
      'Orzo, 1 kg',
    ]);
  });

  test('shows the checked items of format 1', async () => {
    const descriptions = readList(await openDevice()).describeItems();
    expect(descriptions.filter((text) => text.startsWith('[x]')).sort()).toEqual([
      '[x] Basil, 1 bunch',
      '[x] Eggs, 8',
      '[x] Foil',
      '[x] Potatoes, 300 g',
    ]);
  });

  test('has the cleared and the lowered amounts in stock', async () => {
    const { stockItems } = readList(await openDevice()).list;
    expect(stockItems.map((item) => item.foodKey).sort()).toEqual(['lemons', 'onions', 'salt']);
  });

  test('keeps a note', async () => {
    expect(readList(await openDevice()).getItem('Apples, 6').note).toBe('large');
  });

  test('keeps a corrected aisle', async () => {
    expect(readList(await openDevice()).getItem('Feta, 200 g').aisle).toBe('Other');
  });

  test('keeps the plan', async () => {
    const groups = listPlanGroups((await openDevice()).state.sharedRows.planEntries);
    expect(groups.map(({ date, recipeId, isListed }) => [date, recipeId, isListed])).toEqual([
      ['2027-02-26', 'soup', true],
      ['2027-03-02', 'shakshuka', true],
      ['2027-03-03', 'pasta', true],
      ['2027-03-04', 'curry', false],
      ['2027-03-05', 'chowder', true],
    ]);
  });

  test('keeps the import', async () => {
    expect(listImportTitles(await openDevice())).toHaveLength(1);
  });
});

test('the server accepts every edit that was queued in format 1', async () => {
  const { state } = await openSynchronizedDevice();
  expect(state).toMatchObject({ pendingGroupCount: 0, rejectedGroups: [] });
});

test('a stored profile gets an eater’s default preferences', async () => {
  const { state } = await openSecondDevice();
  expect(state.account?.user).toMatchObject({ dislikedFoods: [], maxSpiceLevel: 3 });
});
