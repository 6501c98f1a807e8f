import type { FetchFunction } from '@weeknight/client/api/api-client.ts';
import type { Profile } from '@weeknight/core/account/account.ts';
import type { Allergen } from '@weeknight/core/diets/diets.ts';
import { expect, test } from 'vitest';
import { createSignedInDevice, TestDevice } from '../support/test-device.ts';
import { createTestSession, sendRequest, startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

function getUser(device: TestDevice) {
  return device.state.account!.user;
}

/** Applies one change on an offline device and one on another, and returns the merged profile. */
async function mergeChanges(
  profile: Partial<Profile>,
  offlineFields: Partial<Profile>,
  onlineFields: Partial<Profile>,
) {
  const offlineDevice = await createSignedInDevice(server, { profile });
  const onlineDevice = await createSignedInDevice(server, { email: getUser(offlineDevice).email });
  offlineDevice.disconnect();
  offlineDevice.client.updateProfile(offlineFields);
  onlineDevice.client.updateProfile(onlineFields);
  await onlineDevice.client.synchronize();
  await offlineDevice.restart();
  await offlineDevice.reconnect();
  await onlineDevice.client.synchronize();
  return getUser(onlineDevice);
}

test('allergens added on two devices are both kept', async () => {
  const { allergens } = await mergeChanges(
    {},
    { allergens: ['sesame'] },
    { allergens: ['peanut'] },
  );
  expect(allergens).toEqual(['peanut', 'sesame']);
});

test('removing a diet keeps the one that another device added', async () => {
  const { diets } = await mergeChanges(
    { diets: ['vegan'] },
    { diets: [] },
    { diets: ['vegan', 'gluten-free'] },
  );
  expect(diets).toEqual(['gluten-free']);
});

test('adding an allergen does not restore one that another device removed', async () => {
  const { allergens } = await mergeChanges(
    { allergens: ['egg'] },
    { allergens: ['egg', 'soy'] },
    { allergens: [] },
  );
  expect(allergens).toEqual(['soy']);
});

test('the last of several offline changes to one allergen wins', async () => {
  const device = await createSignedInDevice(server, { profile: { allergens: ['egg'] } });
  device.disconnect();
  device.client.updateProfile({ allergens: ['soy'] });
  device.client.updateProfile({ allergens: ['egg', 'fish'] });
  await device.reconnect();
  expect(getUser(device).allergens).toEqual(['egg', 'fish']);
});

test('an allergen from a newer server survives the addition of another', async () => {
  const allergens = ['mustard' as Allergen];
  const device = await createSignedInDevice(server, { profile: { allergens } });
  device.client.updateProfile({ allergens: [...allergens, 'egg'] });
  await device.client.synchronize();
  expect(getUser(device).allergens).toEqual(['mustard', 'egg']);
});

test('an allergen queued in format 1 merges with one that another device added', async () => {
  const { token, account } = await createTestSession(server, { profile: { allergens: ['egg'] } });
  await createTestSession(server, {
    email: account.user.email,
    profile: { allergens: ['egg', 'peanut'] },
  });
  const device = new TestDevice(server.url);
  device.secureStorage.set('v1.session', token);
  device.storage.set('v1.storageOwnerId', JSON.stringify(account.user.id));
  device.storage.set('v1.account', JSON.stringify(account));
  device.storage.set('v1.pendingProfileChanges', '{"allergens":["sesame"]}');
  await device.restart();
  await device.client.synchronize();
  expect(getUser(device).allergens).toEqual(['peanut', 'sesame']);
});

/** Changes the units, and returns once the server has applied that. Its response is held back. */
async function startDelayedChange() {
  const requestApplied = Promise.withResolvers<undefined>();
  const responseReleased = Promise.withResolvers<undefined>();
  const fetchWithDelay: FetchFunction = async (url, init) => {
    const response = await fetch(url, init);
    if (url.endsWith('/v1/account/profile')) {
      requestApplied.resolve(undefined);
      await responseReleased.promise;
    }
    return response;
  };
  const device = new TestDevice(server.url, { fetch: fetchWithDelay });
  await device.client.startSession(await createTestSession(server));
  await device.client.households.createHousehold('Home', false);
  device.client.updateProfile({ units: 'metric' });
  await requestApplied.promise;
  return { device, releaseResponse: () => responseReleased.resolve(undefined) };
}

test('a change made while another is in flight reaches the server', async () => {
  const { device, releaseResponse } = await startDelayedChange();
  device.client.updateProfile({ allergens: ['sesame'] });
  releaseResponse();
  await device.client.synchronize();
  const { body } = await sendRequest(server, 'GET', '/v1/account', { token: device.token });
  expect(body.user).toMatchObject({ units: 'metric', allergens: ['sesame'] });
});

test('a late response never replaces a newer account', async () => {
  const { device, releaseResponse } = await startDelayedChange();
  await device.client.households.renameHousehold('Flat 4');
  const shownNames = new Set([device.household.name]);
  device.client.store.subscribe(() => shownNames.add(device.household.name));
  releaseResponse();
  await device.client.synchronize();
  expect([...shownNames]).toEqual(['Flat 4']);
});
