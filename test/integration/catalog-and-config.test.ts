import { DEFAULT_APP_CONFIG } from '@weeknight/core/api/app-config.ts';
import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { loadRecipe } from '@weeknight/server/catalog/load-content.ts';
import { expect, test } from 'vitest';
import { createSignedInDevice, TestDevice } from '../support/test-device.ts';
import { createTestSession, startTestServer } from '../support/test-server.ts';

const recipes = [await loadRecipe(CONTENT_DIRECTORY, 'burst-tomato-spaghetti')];
const server = await startTestServer({
  recipes,
  appConfig: { ...DEFAULT_APP_CONFIG, import_enabled: false },
});

test('an unchanged catalog is downloaded once, also across a restart', async () => {
  const statusCodes: number[] = [];
  const device = new TestDevice(server.url, {
    fetch: async (url, init) => {
      const response = await fetch(url, init);
      if (url.endsWith('/v1/recipes')) statusCodes.push(response.status);
      return response;
    },
  });
  await device.client.startSession(await createTestSession(server));
  await device.client.synchronize();
  await device.restart();
  await device.client.synchronize();
  expect(statusCodes.filter((statusCode) => statusCode !== 304)).toEqual([200]);
});

test('a catalog with an outdated ETag is replaced', async () => {
  const device = await createSignedInDevice(server);
  device.storage.set('v2.catalog', JSON.stringify({ etag: 'W/"outdated"', recipes: [] }));
  await device.restart();
  await device.client.synchronize();
  expect(device.state.catalog).toEqual(recipes);
});

test('the cached catalog loads offline', async () => {
  const device = await createSignedInDevice(server);
  device.disconnect();
  await device.restart();
  expect(device.state.catalog).toEqual(recipes);
});

test('the catalog’s status is failed when it is neither cached nor reachable', async () => {
  const device = new TestDevice(server.url);
  device.disconnect();
  await device.client.startSession(await createTestSession(server));
  await expect.poll(() => device.state.catalogStatus).toBe('failed');
});

async function createDeviceWithServerConfig() {
  const device = new TestDevice(server.url);
  await device.client.start();
  await expect.poll(() => device.state.config.import_enabled).toBe(false);
  return device;
}

test('the server’s flags apply after an offline restart', async () => {
  const device = await createDeviceWithServerConfig();
  device.disconnect();
  await device.restart();
  expect(device.state.config.import_enabled).toBe(false);
});

test('a flag that the cached config lacks has its bundled value', async () => {
  const device = new TestDevice(server.url);
  device.disconnect();
  device.storage.set('v2.config', '{"import_enabled":false}');
  await device.restart();
  expect(device.state.config).toEqual({ ...DEFAULT_APP_CONFIG, import_enabled: false });
});

test('an unchanged config keeps its identity after a refresh', async () => {
  const device = await createDeviceWithServerConfig();
  const previousConfig = device.state.config;
  device.storage.remove('v2.config');
  device.client.reconnect();
  await expect.poll(() => device.storage.getString('v2.config')).toBeDefined();
  expect(device.state.config).toBe(previousConfig);
});
