import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { loadRecipe } from '@weeknight/server/catalog/load-content.ts';
import { readFile } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startDevServer } from '../../dev/server/start-dev-server.ts';
import { sendFakeNotification } from '../support/account-requests.ts';
import { loadStorageSample } from '../support/storage-sample.ts';
import { createSignedInDevice, TestDevice } from '../support/test-device.ts';
import { createTestSession, sendRequest, startTestServer } from '../support/test-server.ts';

const libraryRecipe = await loadRecipe(CONTENT_DIRECTORY, 'burst-tomato-spaghetti');
const signatureRecipe = await loadRecipe(CONTENT_DIRECTORY, 'brown-butter-scallops');
const recipes = [libraryRecipe, signatureRecipe];
const paidText = signatureRecipe.technique!.whyItWorks.slice(0, 40);
const server = await startTestServer({ recipes });

/** Restarts `device` against a new release of the server that has `releasedRecipes`. */
async function releaseCatalog(device: TestDevice, releasedRecipes: typeof recipes) {
  const { databaseUrl } = server.context;
  const release = await startDevServer({ databaseUrl, recipes: releasedRecipes });
  onTestFinished(release.stop);
  device.apiUrl = release.url;
  await device.restart();
  await device.client.synchronize();
}

function dumpDevice({ storage, state }: TestDevice) {
  return [...storage.values.values(), JSON.stringify(state.catalog)].join();
}

async function endSubscription(device: TestDevice) {
  await sendFakeNotification(server, device.userId, { status: 'expired' });
  await expect.poll(() => device.state.account?.entitlementActive).toBe(false);
}

test('unchanged recipes are downloaded once, also across a restart', async () => {
  const fetchSpy = vi.fn(fetch);
  const device = new TestDevice(server.url, { fetch: fetchSpy });
  await device.client.startSession(await createTestSession(server));
  await device.client.synchronize();
  await device.restart();
  await device.client.synchronize();
  const urls = fetchSpy.mock.calls.map(([url]) => String(url));
  expect(urls.filter((url) => /\/recipes(\/selection)?$/.test(url))).toHaveLength(1);
});

test('an unchanged catalog keeps its identity after a refresh', async () => {
  const device = await createSignedInDevice(server);
  const { catalog } = device.state;
  await device.client.synchronize();
  expect(device.state.catalog).toBe(catalog);
});

test.each([
  ['a changed recipe', [{ ...libraryRecipe, title: 'Changed' }, signatureRecipe]],
  ['a new recipe', [{ ...libraryRecipe, id: 'new' }, ...recipes]],
  ['a removed recipe', [signatureRecipe]],
  [
    '60 new recipes',
    Array.from({ length: 60 }, (_, index) => ({ ...libraryRecipe, id: `new-${index}` })),
  ],
])('a release with %s is cached for offline use', async (_description, releasedRecipes) => {
  const device = await createSignedInDevice(server, { isSubscribed: true });
  await releaseCatalog(device, releasedRecipes);
  device.disconnect();
  await device.restart();
  expect(device.state.catalog).toEqual(releasedRecipes);
});

test('a change to one recipe writes no other recipe', async () => {
  const device = await createSignedInDevice(server);
  const setSpy = vi.spyOn(device.storage, 'set');
  await releaseCatalog(device, [{ ...libraryRecipe, title: 'Changed' }, signatureRecipe]);
  expect(setSpy.mock.calls.map(([key]) => key).filter((key) => key.includes('catalog'))).toEqual([
    'v2.catalogIndex',
    'v2.catalogEntry.burst-tomato-spaghetti',
  ]);
});

test('a recipe that is missing from storage is downloaded again', async () => {
  const device = await createSignedInDevice(server, { isSubscribed: true });
  await device.client.synchronize();
  device.storage.remove('v2.catalogEntry.burst-tomato-spaghetti');
  await device.restart();
  await device.client.synchronize();
  expect(device.state.catalog).toEqual(recipes);
});

test('the catalog’s status is failed when it is neither cached nor reachable', async () => {
  const device = new TestDevice(server.url);
  device.disconnect();
  await device.client.startSession(await createTestSession(server));
  await expect.poll(() => device.state.catalogStatus).toBe('failed');
});

test('a signature recipe requested by id is restricted for a user without access', async () => {
  const { token } = await createTestSession(server);
  const { body } = await sendRequest(server, 'POST', '/v1/recipes/selection', {
    token,
    body: { ids: [signatureRecipe.id] },
  });
  expect(body.recipes).toMatchObject([{ requiresEntitlement: true }]);
  expect(JSON.stringify(body)).not.toMatch(/"(steps|ingredients|technique)"/);
});

test('a new subscription downloads the signature recipes', async () => {
  const device = await createSignedInDevice(server);
  await sendFakeNotification(server, device.userId);
  await expect.poll(() => dumpDevice(device)).toContain(paidText);
});

test('paid content leaves the device when access ends', async () => {
  const device = await createSignedInDevice(server, { isSubscribed: true });
  await endSubscription(device);
  expect(dumpDevice(device)).not.toContain(paidText);
});

test('a full device hides paid content when access ends, and removes it once it has space', async () => {
  const device = await createSignedInDevice(server, { isSubscribed: true });
  device.storage.isFull = true;
  await endSubscription(device);
  expect(JSON.stringify(device.state.catalog)).not.toContain(paidText);

  device.storage.isFull = false;
  await device.reconnect();
  expect(dumpDevice(device)).not.toContain(paidText);
});

test('paid content that arrives after access ended is never stored', async () => {
  const responseReceived = Promise.withResolvers<undefined>();
  const responseReleased = Promise.withResolvers<undefined>();
  const device = new TestDevice(server.url, {
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (!url.endsWith('/v1/recipes')) return response;
      responseReceived.resolve(undefined);
      return responseReleased.promise.then(() => response);
    },
  });
  await device.client.startSession(await createTestSession(server, { isSubscribed: true }));
  await responseReceived.promise;
  await endSubscription(device);
  const setSpy = vi.spyOn(device.storage, 'set');

  responseReleased.resolve(undefined);
  await device.client.synchronize();

  expect(setSpy.mock.calls.join()).not.toContain(paidText);
});

test('a catalog cached in format 1 opens offline and names its allergens', async () => {
  const device = new TestDevice(server.url);
  device.disconnect();
  loadStorageSample(
    device,
    await readFile(new URL('../support/storage-v1.tsv', import.meta.url), 'utf8'),
  );
  await device.restart();
  await device.restart();
  expect(device.state.catalog[0]?.dietaryProfile.mentions).toContainEqual(
    expect.objectContaining({ name: 'spaghetti', components: expect.arrayContaining(['wheat']) }),
  );
});
