import { createRow } from '@weeknight/core/rows/synced-row.ts';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildCreateCollection } from '../../../../test/support/mutations.ts';
import { buildGroup, createSyncUser } from '../../../../test/support/sync-requests.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { purgeScopeRows, writeScopeRows } from './scope-repository.ts';

const server = await startTestServer();
const { database } = server.context;

/** Creates a user whose collections all have one version. */
async function createUserWithCollections(collectionCount: number) {
  const user = await createSyncUser(server);
  const collections = Array.from({ length: collectionCount }, (_, index) =>
    createRow(
      { id: `${'aÄZ'[index % 3]} ${index}`, name: 'Soups', recipeIds: [] },
      { userId: user.userId, deviceId: 'device', editedAt: 0 },
    ),
  );
  await writeScopeRows(database, user.userId, { collections });
  return { ...user, collections };
}

test('a page holds only the rows after the cursor', async () => {
  const { pushGroups, pullPage } = await createSyncUser(server);
  const { cursor } = await pushGroups(buildGroup(buildCreateCollection('Soups')));
  await pushGroups(buildGroup(buildCreateCollection('Tacos')));
  expect(await pullPage(cursor)).toMatchObject({
    startsSnapshot: false,
    changes: { collections: [{ name: 'Tacos' }] },
  });
});

test.each([
  ['from another epoch', { epoch: randomUUID() }],
  ['ahead of the scope', { version: 99 }],
])('a cursor %s starts a snapshot', async (_description, cursorChanges) => {
  const { pushGroups, pullPage } = await createSyncUser(server);
  const { cursor } = await pushGroups(buildGroup(buildCreateCollection('Soups')));
  expect(await pullPage({ ...cursor, ...cursorChanges })).toMatchObject({
    startsSnapshot: true,
    changes: { collections: [{ name: 'Soups' }] },
  });
});

test('the pages of a version with 3,000 rows hold each row once', async () => {
  const { pullPage, collections } = await createUserWithCollections(3000);
  const pages = [await pullPage()];
  while (pages.at(-1)!.cursor.lastRow) pages.push(await pullPage(pages.at(-1)!.cursor));
  const pulledIds = pages.flatMap((page) => page.changes.collections ?? []).map((row) => row.id);
  expect(pages.length).toBeGreaterThan(2);
  expect(pulledIds.sort()).toEqual(collections.map((row) => row.id).sort());
});

test('a purge after the cursor arrives as the row’s id', async () => {
  const { userId, pullPage, collections } = await createUserWithCollections(1);
  const { cursor } = await pullPage();
  await purgeScopeRows(database, userId, { collections });
  expect(await pullPage(cursor)).toMatchObject({
    startsSnapshot: false,
    purgedIds: { collections: [collections[0]!.id] },
  });
});

test('a snapshot omits the rows that were purged before it', async () => {
  const { userId, pullPage, collections } = await createUserWithCollections(1);
  await purgeScopeRows(database, userId, { collections });
  const { changes, purgedIds } = await pullPage();
  expect([changes, purgedIds]).toEqual([{}, {}]);
});

test('a row that is purged after its page is named by a later page of the snapshot', async () => {
  const { userId, pullPage } = await createUserWithCollections(1000);
  const { cursor, changes } = await pullPage();
  const row = changes.collections![0]!;
  await purgeScopeRows(database, userId, { collections: [row] });
  expect((await pullPage(cursor)).purgedIds).toEqual({ collections: [row.id] });
});
