import { RECIPE_EXPORT_PATH } from '@weeknight/core/archives/archive-endpoints.ts';
import { IMPORT_ENDPOINTS } from '@weeknight/core/import/import-endpoints.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { exportRecipes } from '@weeknight/server/archives/export-recipes.ts';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { importFile, listRecipes } from '../../support/archive-imports.ts';
import { buildCreateRecipe, buildRecipeContent } from '../../support/imported-recipes.ts';
import {
  createMemberDevice,
  createOwnerDevice,
  createSignedInDevice,
  type TestDevice,
} from '../../support/test-device.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();

const RECIPE_ID = randomUUID();
const CONTENT = {
  ...buildRecipeContent({ ingredients: ['Dough:', '½ cup **rye** flour 🌾'] }),
  title: 'Crêpes | the "good" recipe',
  description: 'Thin.',
  notes: 'First line\n\nThird line',
  servings: 3,
  yieldText: '9 crêpes',
  totalMinutes: 25,
  steps: [{ id: 'a', text: '1. Rest 5 minutes. Then fry 2 minutes.', timerOverrideSeconds: 45 }],
  sourceUrl: 'https://example.com/crepes',
  sourceName: 'The blue binder',
  imagePath: '/images/crepes-large.webp?v=1',
  originalRecipeId: 'crepes',
};

async function createAuthor() {
  const device = await createOwnerDevice(server, { isSubscribed: true });
  await device.commitMutations({ type: 'createRecipe', id: RECIPE_ID, content: CONTENT });
  return device;
}

function requestExport({ client }: TestDevice) {
  const { url, headers } = client.api.buildDownloadRequest(RECIPE_EXPORT_PATH);
  return fetch(url, { headers });
}

/** Imports the export of `author`, by default into a new household, and returns that device. */
async function readExportBack(author: TestDevice, target?: TestDevice) {
  const device = target ?? (await createOwnerDevice(server, { isSubscribed: true }));
  await importFile(device, 'export.zip', Buffer.from(await (await requestExport(author)).bytes()));
  return device;
}

test('every field of a recipe reads back unchanged', async () => {
  const { state } = await readExportBack(await createAuthor());
  expect(listActiveRows(state.sharedRows.importedRecipes)).toMatchObject([CONTENT]);
});

async function createAuthorWithImage() {
  const author = await createOwnerDevice(server, { isSubscribed: true });
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background: 'green' } });
  const { imagePath } = await author.client.api.requestJson(IMPORT_ENDPOINTS.uploadImage, {
    body: { content: new Uint8Array(await image.png().toBuffer()) },
  });
  await author.commitMutations(buildCreateRecipe({ imagePath }));
  return { author, imagePath };
}

test('an image reads back from the file, and not from its original path', async () => {
  const { author, imagePath } = await createAuthorWithImage();
  const [copy] = listRecipes(await readExportBack(author));
  const image = await (await fetch(server.url + copy!.imagePath)).arrayBuffer();
  expect(copy!.imagePath).not.toBe(imagePath);
  expect(await sharp(image).metadata()).toMatchObject({ width: 64, height: 48 });
});

test('an image that exceeds the size of an importable file reads back by its path', async () => {
  const { author, imagePath } = await createAuthorWithImage();
  const device = await createOwnerDevice(server, { isSubscribed: true });
  const maxImageBytes = 1;
  const zipStream = await exportRecipes(server.context, author.userId, maxImageBytes);
  await importFile(device, 'export.zip', await buffer(zipStream));
  expect(listRecipes(device)).toMatchObject([{ imagePath }]);
});

test('ratings and notes read back for own and library recipes', async () => {
  const author = await createAuthor();
  await author.commitMutations(
    { type: 'setRecipeFeedback', id: RECIPE_ID, rating: 'loved', note: 'Double it' },
    { type: 'setRecipeFeedback', id: 'tacos', rating: 'never' },
  );
  const device = await readExportBack(author);
  const { recipeFeedback } = device.state.sharedRows;
  expect(recipeFeedback.get(listRecipes(device)[0]!.id)).toMatchObject({
    rating: 'loved',
    note: 'Double it',
  });
  expect(recipeFeedback.get('tacos')?.rating).toBe('never');
});

test('a collection reads back with its own and library recipes in order', async () => {
  const author = await createAuthor();
  const recipeIds = ['tacos', RECIPE_ID, 'pho'];
  await author.commitMutations({ type: 'createCollection', id: 'a', name: 'Weekend', recipeIds });
  const device = await readExportBack(author);
  expect(listActiveRows(device.state.sharedRows.collections)).toMatchObject([
    { name: 'Weekend', recipeIds: ['tacos', listRecipes(device)[0]!.id, 'pho'] },
  ]);
});

test('a personal collection reads back as personal', async () => {
  const author = await createAuthor();
  const creation = { type: 'createCollection', id: 'a', name: 'Gifts' } as const;
  await author.client.applyMutations([{ ...creation, recipeIds: [] }], 'personal').outcome;
  const { state } = await readExportBack(author);
  expect(listActiveRows(state.personalRows.collections)).toMatchObject([{ name: 'Gifts' }]);
  expect(state.sharedRows.collections.size).toBe(0);
});

test('a food declaration reads back', async () => {
  const author = await createAuthor();
  await author.commitMutations({
    type: 'declareFood',
    id: 'mix',
    name: 'Mix',
    components: ['peanut'],
  });
  const { state } = await readExportBack(author);
  expect(state.sharedRows.foodDeclarations.get('mix')?.components).toEqual(['peanut']);
});

test('a deleted recipe is not exported', async () => {
  const author = await createAuthor();
  await author.commitMutations({ type: 'setRecipeDeleted', id: RECIPE_ID, deleted: true });
  expect(listRecipes(await readExportBack(author))).toEqual([]);
});

test('another member’s recipe that the user removed is not exported', async () => {
  const member = await createMemberDevice(server, await createAuthor());
  await member.commitMutations({ type: 'setRecipeDeleted', id: RECIPE_ID, deleted: true });
  expect(listRecipes(await readExportBack(member))).toEqual([]);
});

test('another member’s recipe that the user removed does not count as a duplicate', async () => {
  const author = await createAuthor();
  const member = await createMemberDevice(server, author);
  await member.commitMutations({ type: 'setRecipeDeleted', id: RECIPE_ID, deleted: true });
  const ownerIds = listRecipes(await readExportBack(author, member)).map(({ ownerId }) => ownerId);
  expect(ownerIds).toContain(member.state.account?.user.id);
});

test('250 recipes all read back', async () => {
  const author = await createOwnerDevice(server, { isSubscribed: true });
  await author.commitMutations(
    ...Array.from({ length: 250 }, (_, index) => buildCreateRecipe({ title: `Toast ${index}` })),
  );
  expect(listRecipes(await readExportBack(author))).toHaveLength(250);
});

test('reading an export into its own household adds nothing', async () => {
  const author = await createAuthor();
  await author.commitMutations({
    type: 'createCollection',
    id: 'a',
    name: 'Weekend',
    recipeIds: [RECIPE_ID],
  });
  await readExportBack(author, author);
  expect(listRecipes(author)).toMatchObject([{ id: RECIPE_ID, collections: ['Weekend'] }]);
});

test('a free user can export', async () => {
  expect((await requestExport(await createSignedInDevice(server))).status).toBe(200);
});
