import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { expect, test } from 'vitest';
import {
  buildAddItem,
  buildAddPlanEntry,
  buildCheckItem,
  buildClearItem,
  buildDeleteItem,
  getRecipeIdsByDate,
  listItemIds,
} from '../../../../test/support/mutations.ts';
import { createSignedInDevice } from '../../../../test/support/test-device.ts';
import { createTestSession, startTestServer } from '../../../../test/support/test-server.ts';
import { compactScopePage, deleteExpiredRecords } from './schedule-cleanup.ts';

const server = await startTestServer();

async function compactAfterDays(dayCount: number) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await compactScopePage(server.context, null);
}

test.each([
  [89, ['eggs', 'kale', 'milk']],
  [91, ['milk']],
])(
  '%i days after eggs were cleared and kale was deleted, a device stores %j',
  async (dayCount, expectedIds) => {
    const device = await createSignedInDevice(server);
    await device.commitMutations(
      ...['eggs', 'kale', 'milk'].map(buildAddItem),
      buildClearItem('eggs'),
      buildDeleteItem('kale'),
    );
    await compactAfterDays(dayCount);
    await device.client.synchronize();
    expect([...device.state.sharedRows.manualItems.keys()].sort()).toEqual(expectedIds);
  },
);

test('compaction keeps past plans', async () => {
  const device = await createSignedInDevice(server);
  await device.commitMutations(buildAddPlanEntry('tacos', '2027-03-10'));
  await compactAfterDays(91);
  await device.client.synchronize();
  expect(getRecipeIdsByDate(device)).toEqual({ '2027-03-10': 'tacos' });
});

test('a device that returns after a compaction keeps its queue and restores no purged item', async () => {
  const offlineDevice = await createSignedInDevice(server, { email: 'returning@example.com' });
  await offlineDevice.commitMutations(buildAddItem('kale'));
  offlineDevice.disconnect();
  offlineDevice.client.applyMutations([buildCheckItem('kale'), buildAddItem('foil')]);
  const onlineDevice = await createSignedInDevice(server, { email: 'returning@example.com' });
  await onlineDevice.commitMutations(buildDeleteItem('kale'));
  await compactAfterDays(180);
  await offlineDevice.reconnect();
  expect(listItemIds(offlineDevice)).toEqual(['foil']);
});

test('only expired sessions are deleted', async () => {
  await createTestSession(server);
  server.clock.advanceTime(366 * DAY_MS);
  const { account } = await createTestSession(server);
  await deleteExpiredRecords(server.context);
  expect(await server.context.database.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId: account.user.id },
  ]);
});
