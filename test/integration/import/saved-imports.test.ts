import { buildImportedRecipe } from '@weeknight/core/import/build-imported-recipe.ts';
import { getImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { deleteExpiredImports } from '@weeknight/server/import/import-cleanup.ts';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SAMPLE_LINKS } from '../../../dev/fakes/sample-links.ts';
import { runImport } from '../../support/import-requests.ts';
import { createSignedInDevice } from '../../support/test-device.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
const { database } = server.context;

async function saveImport() {
  const { draft } = await runImport(server, SAMPLE_LINKS.blog);
  const device = await createSignedInDevice(server, { isSubscribed: true });
  const recipe = buildImportedRecipe({ ...draft!, id: randomUUID(), ownerId: device.userId });
  device.client.applyMutations(
    [{ type: 'createRecipe', id: recipe.id, content: draft! }],
    'shared',
  );
  await device.client.synchronize();
  return { device, recipe };
}

function runCleanupAfterDays(dayCount: number) {
  return deleteExpiredImports({
    ...server.context,
    clock: { getTime: () => Date.now() + dayCount * DAY_MS },
  });
}

test('a new device reads an import after access has ended', async () => {
  const { device, recipe } = await saveImport();
  await database
    .updateTable('users')
    .set({ entitlementExpiresAt: null })
    .where('id', '=', device.userId)
    .execute();
  const { state } = await createSignedInDevice(server, { email: device.state.account!.user.email });
  expect(state.account!.entitlementActive).toBe(false);
  expect(getImportedRecipe(state.sharedRows.importedRecipes.get(recipe.id)!)).toEqual(recipe);
});

test('cleanup deletes a job after 30 days', async () => {
  await runImport(server, SAMPLE_LINKS.blog);
  await runCleanupAfterDays(31);
  expect(await database.selectFrom('importJobs').select('id').execute()).toEqual([]);
});

test.each([
  [29, 200],
  [31, 404],
])("after %i days an unsaved draft's image has status %i", async (dayCount, expectedStatus) => {
  const { draft } = await runImport(server, SAMPLE_LINKS.blog);
  await runCleanupAfterDays(dayCount);
  expect((await fetch(server.url + draft!.imagePath)).status).toBe(expectedStatus);
});

test("cleanup keeps a saved recipe's image", async () => {
  const { recipe } = await saveImport();
  await runCleanupAfterDays(31);
  expect((await fetch(server.url + recipe.image!.largePath)).status).toBe(200);
});
