import { IMPORT_ENDPOINTS } from '@weeknight/core/import/import-endpoints.ts';
import { linkIdentity } from '@weeknight/server/identity/identity-repository.ts';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SAMPLE_LINKS } from '../../dev/fakes/sample-links.ts';
import { sendFakeNotification } from '../support/account-requests.ts';
import {
  buildAddItem,
  buildAddPlanEntry,
  buildCreateCollection,
  buildDeleteItem,
  buildSaveRecipe,
  listImportTitles,
  listItemIds,
} from '../support/mutations.ts';
import {
  createHouseholdDevices,
  createMemberDevice,
  createOwnerDevice,
  createSignedInDevice,
  type TestDevice,
} from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const { database } = server.context;

/** Scans every table of every schema, the job queue's included. */
async function listTablesContaining(text: string) {
  const tableNames = [];
  for (const { schema, name } of await database.introspection.getTables()) {
    const { rows } =
      await sql`select from ${sql.id(schema!, name)} as row where strpos(row::text, ${text}) > 0`.execute(
        database,
      );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** Writes an item, a tombstone, and imports that are planned, unused and deleted. */
async function writeSharedRows(device: TestDevice) {
  const plannedImport = buildSaveRecipe('Planned');
  const deletedImport = buildSaveRecipe('Deleted');
  device.client.applyMutations([
    buildAddItem('milk'),
    buildAddItem('eggs'),
    buildDeleteItem('eggs'),
    buildSaveRecipe('Unused'),
    plannedImport,
    buildAddPlanEntry(plannedImport.id, '2027-01-11'),
    deletedImport,
    { type: 'setRecipeDeleted', id: deletedImport.id, deleted: true },
  ]);
  await device.client.synchronize();
}

/** Adds a member who has written shared rows to a new household. */
async function createHouseholdWithAuthor() {
  const owner = await createOwnerDevice(server);
  const author = await createMemberDevice(server, owner, { isSubscribed: true });
  await writeSharedRows(author);
  return { owner, author };
}

async function expectDeletionToEraseUser(device: TestDevice) {
  const { id, email } = device.state.account!.user;
  expect(await listTablesContaining(id)).toContain('scope_rows');
  await device.client.deleteAccount();
  expect(await listTablesContaining(id)).toEqual([]);
  expect(await listTablesContaining(email)).toEqual([]);
}

test('no table contains the id or email of a deleted user who used every feature', async () => {
  const { author } = await createHouseholdWithAuthor();
  const { email } = author.state.account!.user;
  author.client.applyMutations([buildCreateCollection('Favorites')], 'personal');
  await author.client.synchronize();
  await author.client.auth.requestSignInCode(email);
  await author.client.api.requestJson(IMPORT_ENDPOINTS.createJob, {
    params: { id: randomUUID() },
    body: { url: SAMPLE_LINKS.blog },
  });
  await linkIdentity(server.context, 'apple', {
    subject: email,
    verifiedEmail: email,
    givenName: 'Alex',
    refreshToken: 'token',
  });
  await expectDeletionToEraseUser(author);
});

test('a household that the user left earlier keeps no reference to them', async () => {
  const { author } = await createHouseholdWithAuthor();
  await author.client.households.leaveHousehold();
  await expectDeletionToEraseUser(author);
});

test('rows that another user kept from a dissolved household keep no reference to the user', async () => {
  const { owner, author } = await createHouseholdWithAuthor();
  await author.client.households.leaveHousehold();
  await owner.client.households.leaveHousehold();
  await expectDeletionToEraseUser(author);
});

test('a store notification after the deletion does not store the user’s id again', async () => {
  const device = await createSignedInDevice(server, { isSubscribed: true });
  const { userId } = device;
  await device.client.deleteAccount();
  expect((await sendFakeNotification(server, userId)).statusCode).toBe(204);
  expect(await listTablesContaining(userId)).toEqual([]);
});

test('the only member’s deletion deletes the household', async () => {
  const owner = await createOwnerDevice(server);
  const householdId = owner.household.id;
  await owner.client.deleteAccount();
  expect(await listTablesContaining(householdId)).toEqual([]);
});

test('an import that is only on the household’s list is kept', async () => {
  const { owner, author } = await createHouseholdWithAuthor();
  const listedImport = buildSaveRecipe('Listed');
  await author.commitMutations(listedImport, buildAddPlanEntry(listedImport.id, null));
  await author.client.deleteAccount();
  await owner.client.synchronize();
  expect(listImportTitles(owner)).toContain('Listed');
});

test('ownership passes to the oldest member', async () => {
  const { owner, member: oldestMember } = await createHouseholdDevices(server);
  const newestMember = await createMemberDevice(server, owner);
  await owner.client.deleteAccount();
  await expect.poll(() => newestMember.household.ownerId).toBe(oldestMember.userId);
});

test('the household keeps only the planned import, without an owner', async () => {
  const { owner, author } = await createHouseholdWithAuthor();
  await author.client.deleteAccount();
  await expect
    .poll(() => [...owner.state.sharedRows.importedRecipes.values()])
    .toMatchObject([{ title: 'Planned', ownerId: null }]);
});

test.each(['shared', 'personal'] as const)(
  'the household keeps an import in a member’s %s collection',
  async (scopeName) => {
    const owner = await createOwnerDevice(server);
    const author = await createMemberDevice(server, owner, { isSubscribed: true });
    const savedImport = buildSaveRecipe('Collected');
    author.client.applyMutations([savedImport]);
    owner.client.applyMutations(
      [
        {
          type: 'createCollection',
          id: 'id',
          name: 'Favorites',
          recipeIds: [savedImport.id],
        },
      ],
      scopeName,
    );
    await Promise.all([author.client.synchronize(), owner.client.synchronize()]);
    await author.client.deleteAccount();
    await owner.client.synchronize();
    expect(listImportTitles(owner)).toEqual(['Collected']);
  },
);

test('the household keeps the user’s grocery entries', async () => {
  const { owner, author } = await createHouseholdWithAuthor();
  await author.client.deleteAccount();
  await owner.client.synchronize();
  expect(listItemIds(owner)).toEqual(['milk']);
});
