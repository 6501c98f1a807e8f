import { GroupQueue } from '@weeknight/client/sync/group-queue.ts';
import { selectGroceryList } from '@weeknight/client/grocery/select-grocery-list.ts';
import { getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { parseMutation } from '@weeknight/core/sync/parse-mutation.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { listImportTitles } from '../support/mutations.ts';
import { loadStorageSample } from '../support/storage-sample.ts';
import { TestDevice } from '../support/test-device.ts';

const sample = await readFile(new URL('../support/storage-v1.tsv', import.meta.url), 'utf8');

/** The sample has rows in every table and queued mutations of every type. */
async function openSampleOffline() {
  const device = new TestDevice('http://localhost');
  device.disconnect();
  device.clock.setTime(Date.parse('2027-01-10T12:00:00Z'));
  loadStorageSample(device, sample);
  await device.restart();
  return device;
}

test('format v1 opens signed in and without a notice', async () => {
  const device = await openSampleOffline();
  expect(device.state).toMatchObject({ sessionStatus: 'signedIn', hasLoadedRows: true });
  expect(device.notices).toEqual([]);
});

test('format v1 keeps the account and its pending profile change', async () => {
  const device = await openSampleOffline();
  expect(device.state.account).toMatchObject({
    user: { email: 'cook@example.com', allergens: ['sesame'], isOnboarded: true, units: 'metric' },
    entitlementActive: true,
    household: { name: 'Home', members: [{ displayName: 'Cook' }] },
  });
});

test('format v1 gets an eater’s default preferences', async () => {
  const { account } = (await openSampleOffline()).state;
  const defaults = { dislikedFoods: [], maxSpiceLevel: 3 };
  expect(account).toMatchObject({ user: defaults, household: { members: [defaults] } });
});

test('format v1 keeps the catalog and the config', async () => {
  const device = await openSampleOffline();
  expect(device.state).toMatchObject({
    catalog: [{ title: 'Burst Tomato Spaghetti', spiceLevel: 1 }],
    config: { sign_in_providers: ['apple', 'google'] },
  });
});

test('format v1 keeps the grocery list', async () => {
  const device = await openSampleOffline();
  const list = selectGroceryList(device.state, getCalendarDate(device.clock.getTime()));
  const items = [...list.items, ...list.laterItems].filter(
    (item) => item.manualItems.length > 0 || item.name === 'spaghetti',
  );
  expect(items.toSorted((left, right) => left.name.localeCompare(right.name))).toMatchObject([
    { name: 'foil', checked: false },
    { name: 'milk', checked: true, aisle: 'Produce' },
    { name: 'peas', amount: { quantity: 250, unit: 'g' } },
    { name: 'rice', aisle: 'Produce' },
    { name: 'spaghetti' },
  ]);
});

test('format v1 keeps the plan and the cooking history', async () => {
  const device = await openSampleOffline();
  expect(listActiveRows(device.state.sharedRows.planEntries)).toMatchObject([
    { date: '2027-03-11', recipeId: 'burst-tomato-spaghetti', servings: 6 },
    { date: '2027-03-12', servings: 4 },
    { recipeId: 'burst-tomato-spaghetti', cookedAt: expect.any(String) },
  ]);
});

test('format v1 keeps the collections of both scopes', async () => {
  const { sharedRows, personalRows } = (await openSampleOffline()).state;
  expect(listActiveRows(sharedRows.collections)).toMatchObject([
    { name: 'Favorites', recipeIds: ['burst-tomato-spaghetti'] },
    { name: 'Quick' },
  ]);
  expect(listActiveRows(personalRows.collections)).toMatchObject([{ name: 'Personal' }]);
});

test('format v1 keeps the imports', async () => {
  const device = await openSampleOffline();
  expect(listImportTitles(device)).toEqual(['Minted pea toast']);
});

test('the mutations queued in format v1 pass validation unchanged', async () => {
  const device = await openSampleOffline();
  const queue = new GroupQueue({ storage: device.client.storage, emitNotice: () => {} });
  const mutations = queue.groups.flatMap((group) => group.mutations);
  // One group for each of the 17 mutations, and one for the cooking history.
  expect(queue.groups).toHaveLength(18);
  expect(mutations.map(parseMutation)).toEqual(mutations);
});
