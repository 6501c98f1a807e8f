import { DEFAULT_APP_CONFIG } from '@weeknight/core/api/app-config.ts';
import { expect, test } from 'vitest';
import { TestDevice } from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer({
  appConfig: { ...DEFAULT_APP_CONFIG, import_enabled: false },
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
