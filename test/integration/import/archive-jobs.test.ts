import { ARCHIVE_ENDPOINTS } from '@weeknight/core/archives/archive-endpoints.ts';
import { ARCHIVE_ERROR_MESSAGES, ARCHIVE_LIMITS } from '@weeknight/core/archives/archive-import.ts';
import { diffRecipeContent } from '@weeknight/core/import/recipe-edit.ts';
import { ARCHIVE_QUEUE_NAME } from '@weeknight/server/archives/archive-repository.ts';
import { sql } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { buildPaprikaArchive, buildZip } from '../../../dev/server/sample-archive.ts';
import { importFile, listRecipes } from '../../support/archive-imports.ts';
import {
  createMemberDevice,
  createOwnerDevice,
  createSignedInDevice,
  type TestDevice,
} from '../../support/test-device.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer({ logLevel: 'silent' });
const { database } = server.context;

const SOUP = {
  uid: 'soup',
  name: 'Leek soup',
  servings: '2',
  ingredients: '2 leeks',
  directions: 'Simmer the leeks.',
  categories: ['Soups'],
};
const SOUP_FILE = gzipSync(JSON.stringify(SOUP));
/** The recipe is in the last of three chunks. */
const LARGE_ARCHIVE = await buildZip({
  'padding.bin': randomBytes(2 * ARCHIVE_LIMITS.chunkBytes),
  'Soup.paprikarecipe': SOUP_FILE,
});

function createSubscriber() {
  return createSignedInDevice(server, { isSubscribed: true });
}

async function importRecipes(device: TestDevice, ...recipes: object[]) {
  return importFile(device, 'Export.paprikarecipes', await buildPaprikaArchive(recipes));
}

test.each([
  [{ directions: '' }, 'no_steps'],
  [{ ingredients: null }, 'no_ingredients'],
  [{ name: ' ' }, 'no_title'],
  [{ servings: '' }, 'guessed_servings'],
  [{ photo_data: 'bm90IGEgcGhvdG8=' }, 'unreadable_image'],
  [{ notes: 'Stir. '.repeat(2000) }, 'truncated'],
])('recipe %# is added with the warning $1', async (fields, warning) => {
  const { items } = await importRecipes(await createSubscriber(), { ...SOUP, ...fields });
  expect(items).toMatchObject([{ skipReason: null, warnings: [warning] }]);
});

test.each([
  ['empty', gzipSync('{}')],
  ['damaged', SOUP_FILE.subarray(0, 30)],
  ['too_large', gzipSync(Buffer.alloc(ARCHIVE_LIMITS.entryBytes + 1))],
  ['too_large', Buffer.alloc(ARCHIVE_LIMITS.entryBytes + 1)],
])('an entry is skipped as %s, and the next is added', async (skipReason, content) => {
  const archive = await buildZip({
    'Stew.paprikarecipe': content,
    'Soup.paprikarecipe': SOUP_FILE,
  });
  const { items } = await importFile(await createSubscriber(), 'Export.paprikarecipes', archive);
  expect(items).toMatchObject([
    { title: 'Stew', skipReason },
    { title: 'Leek soup', skipReason: null },
  ]);
});

test.each([
  ['Cut.paprikarecipes', 'damaged', LARGE_ARCHIVE.subarray(0, 5000)],
  ['Photos.zip', 'unknown_format', await buildZip({ 'beach.jpg': 'sand' })],
  ['Zipped.zip', 'nested_archive', await buildZip({ 'Export.paprikarecipes': 'PK' })],
  [
    'Many.zip',
    'too_many_recipes',
    await buildZip({
      'recipes.html': '<div class="recipe-details"></div>'.repeat(ARCHIVE_LIMITS.recipeCount + 1),
    }),
  ],
] as const)('%s fails as %s', async (fileName, errorCode, content) => {
  expect(await importFile(await createSubscriber(), fileName, content)).toMatchObject({
    status: 'failed',
    errorMessage: ARCHIVE_ERROR_MESSAGES[errorCode],
  });
});

test('a file of another type fails at its first chunk', async () => {
  const content = Buffer.alloc(3 * ARCHIVE_LIMITS.chunkBytes);
  expect(await importFile(await createSubscriber(), 'Movie.mp4', content)).toMatchObject({
    receivedByteCount: 0,
    errorMessage: ARCHIVE_ERROR_MESSAGES.unknown_format,
  });
});

test('an oversized file is rejected before its upload', async () => {
  const byteCount = ARCHIVE_LIMITS.fileBytes + 1;
  await expect(
    importFile(await createSubscriber(), 'Export.zip', '', { byteCount }),
  ).rejects.toThrow(ARCHIVE_ERROR_MESSAGES.too_large);
});

test("a free user's import is rejected", async () => {
  await expect(importRecipes(await createSignedInDevice(server), SOUP)).rejects.toMatchObject({
    code: 'entitlement_required',
  });
});

test("another user's import is not revealed", async () => {
  const id = randomUUID();
  await importFile(await createSubscriber(), 'Soup.paprikarecipe', SOUP_FILE, { id });
  await expect(
    importFile(await createSubscriber(), 'Soup.paprikarecipe', SOUP_FILE, { id }),
  ).rejects.toMatchObject({ statusCode: 404 });
});

test('a second import skips a recipe that was edited since, and keeps the edit', async () => {
  const device = await createSubscriber();
  await importRecipes(device, SOUP);
  const [row] = device.state.sharedRows.importedRecipes.values();
  const edit = diffRecipeContent(row!, { ...row!, title: 'Our soup' });
  await device.commitMutations({ type: 'updateRecipe', id: row!.id, edit });
  expect((await importRecipes(device, SOUP)).items).toMatchObject([{ skipReason: 'duplicate' }]);
  expect(listRecipes(device)).toMatchObject([{ title: 'Our soup', collections: ['Soups'] }]);
});

test("a second member's import of the same file adds nothing", async () => {
  const owner = await createOwnerDevice(server, { isSubscribed: true });
  const member = await createMemberDevice(server, owner);
  await importRecipes(owner, SOUP);
  await importRecipes(member, SOUP);
  expect(listRecipes(member)).toHaveLength(1);
});

test('a deleted recipe is added again by the next import, and not by the one after', async () => {
  const device = await createSubscriber();
  const { items } = await importRecipes(device, SOUP);
  await device.commitMutations({
    type: 'setRecipeDeleted',
    id: items[0]!.recipeId!,
    deleted: true,
  });
  await importRecipes(device, SOUP);
  await importRecipes(device, SOUP);
  expect(listRecipes(device)).toHaveLength(1);
});

test('two different recipes with one title are both added', async () => {
  const device = await createSubscriber();
  await importRecipes(device, SOUP, { ...SOUP, uid: 'other', ingredients: '3 leeks' });
  expect(listRecipes(device)).toHaveLength(2);
});

test('a category joins the existing collection of that name', async () => {
  const device = await createSubscriber();
  await device.commitMutations({
    type: 'createCollection',
    id: 'own',
    name: 'SOUPS',
    recipeIds: [],
  });
  await importRecipes(device, SOUP);
  expect(listRecipes(device)).toMatchObject([{ collections: ['SOUPS'] }]);
});

test('an upload continues after a restart without repeating a chunk', async () => {
  const device = await createSubscriber();
  const id = randomUUID();
  const controller = new AbortController();
  await importFile(device, 'Export.zip', LARGE_ARCHIVE, {
    id,
    signal: controller.signal,
    onProgress: ({ receivedByteCount }) => receivedByteCount > 0 && controller.abort(),
  });
  await device.restart();
  await importFile(device, 'Export.zip', LARGE_ARCHIVE, { id });
  expect(device.fetch.mock.calls.filter(([url]) => url.includes('/chunks'))).toHaveLength(3);
  expect(listRecipes(device)).toHaveLength(1);
});

test('an upload continues after the response to a chunk is lost', async () => {
  const device = await createSubscriber();
  await importFile(device, 'Export.zip', LARGE_ARCHIVE, {
    onProgress({ receivedByteCount }) {
      if (receivedByteCount > 0) return;
      device.network.setMode('responsesLost');
      setTimeout(() => device.network.setMode('online'), 1500);
    },
  });
  expect(listRecipes(device)).toHaveLength(1);
});

test('a job that fails between saving and recording a batch adds each recipe once', async () => {
  await sql`
    create sequence failure_count;
    alter table archive_items add check (item_index <> 15 or nextval('failure_count') > 1) not valid;
  `.execute(database);
  await server.context.jobQueue.updateQueue(ARCHIVE_QUEUE_NAME, { retryDelay: 0 });
  const device = await createSubscriber();
  const recipes = Array.from({ length: 25 }, (_, index) => ({
    ...SOUP,
    uid: '',
    name: `Soup ${index}`,
  }));
  const { items } = await importRecipes(device, ...recipes);
  expect(items.map(({ skipReason }) => skipReason)).toEqual(Array(25).fill(null));
  expect(listRecipes(device)).toMatchObject(
    recipes.map(({ name }) => ({ title: name, collections: ['Soups'] })),
  );
});

function listChunks(importId: string) {
  return database
    .selectFrom('archiveChunks')
    .select('startOffset')
    .where('importId', '=', importId)
    .execute();
}

test('the file is deleted once its import is done', async () => {
  const id = randomUUID();
  await importFile(await createSubscriber(), 'Export.zip', LARGE_ARCHIVE, { id });
  await expect.poll(() => listChunks(id)).toEqual([]);
});

test('the chunks of a cancelled upload are deleted', async () => {
  const device = await createSubscriber();
  const id = randomUUID();
  const controller = new AbortController();
  await importFile(device, 'Export.zip', LARGE_ARCHIVE, {
    id,
    signal: controller.signal,
    onProgress: ({ receivedByteCount }) => receivedByteCount > 0 && controller.abort(),
  });
  await device.client.api.requestJson(ARCHIVE_ENDPOINTS.cancelUpload, { params: { id } });
  expect(await listChunks(id)).toEqual([]);
});
