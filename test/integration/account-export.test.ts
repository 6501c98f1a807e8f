import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import { expect, test } from 'vitest';
import { SAMPLE_LINKS } from '../../dev/fakes/sample-links.ts';
import { requestImport, waitForJobStatus } from '../support/import-requests.ts';
import { buildAddItem, buildCreateCollection } from '../support/mutations.ts';
import { createMemberDevice, createOwnerDevice, type TestDevice } from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function fetchExport({ client }: TestDevice) {
  await client.synchronize();
  return client.api.requestJson(ACCOUNT_ENDPOINTS.exportAccount);
}

test('an export contains the profile, subscription, personal rows and household rows', async () => {
  const owner = await createOwnerDevice(server, {
    email: 'export@example.com',
    isSubscribed: true,
  });
  owner.client.applyMutations([buildAddItem('milk')]);
  owner.client.applyMutations([buildCreateCollection('Favorites')], 'personal');
  expect(await fetchExport(owner)).toMatchObject({
    user: { email: 'export@example.com' },
    subscriptions: [{ status: 'active' }],
    personal: { collections: [{ name: 'Favorites' }] },
    household: { name: 'Home', manualItems: [{ name: 'milk' }] },
  });
});

test('an export contains the draft of an unsaved import', async () => {
  const owner = await createOwnerDevice(server, { isSubscribed: true });
  const { body: job } = await requestImport(server, owner.token, SAMPLE_LINKS.blog);
  const { draft } = await waitForJobStatus(server, owner.token, job.id, ['draft']);
  expect(await fetchExport(owner)).toMatchObject({ importJobs: [{ draft }] });
});

test('an export omits other members’ addresses and allergens', async () => {
  const owner = await createOwnerDevice(server);
  await createMemberDevice(server, owner, {
    email: 'member@example.com',
    profile: { allergens: ['sesame'] },
  });
  expect(JSON.stringify(await fetchExport(owner))).not.toMatch(/member@example\.com|sesame/);
});
