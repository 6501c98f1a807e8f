import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { expect, test } from 'vitest';
import { buildCreateRecipe, buildUpdateRecipe } from '../../../../test/support/imported-recipes.ts';
import { buildCreateCollection } from '../../../../test/support/mutations.ts';
import { buildGroup, createSyncUser } from '../../../../test/support/sync-requests.ts';
import { createSecondDevice, createSignedInDevice } from '../../../../test/support/test-device.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { compactScope } from './compact-scope.ts';

const server = await startTestServer();

async function compactAfterDays(scopeId: string, dayCount: number) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await compactScope(server.context, scopeId);
}

test.each([
  [89, false],
  [91, true],
])(
  '%i days after a purge, an earlier cursor has startsSnapshot %s',
  async (dayCount, startsSnapshot) => {
    const { userId, pushGroups, pullPage } = await createSyncUser(server);
    const { cursor } = await pushGroups(
      buildGroup(buildCreateCollection('Soups'), {
        type: 'setCollectionDeleted',
        id: 'Soups',
        deleted: true,
      }),
    );
    await compactAfterDays(userId, 91);
    await compactAfterDays(userId, dayCount);
    expect(await pullPage(cursor)).toMatchObject({ startsSnapshot });
  },
);

test('a cursor that is renewed weekly needs no snapshot in 40 weeks of purges', async () => {
  const { userId, pushGroups, pullPage } = await createSyncUser(server);
  const pages = [await pullPage()];
  for (let weekIndex = 0; weekIndex < 40; weekIndex++) {
    const id = `Week ${weekIndex}`;
    await pushGroups(
      buildGroup(buildCreateCollection(id), { type: 'setCollectionDeleted', id, deleted: true }),
    );
    await compactAfterDays(userId, 7);
    pages.push(await pullPage(pages.at(-1)!.cursor));
  }
  expect(pages.filter((page) => page.startsSnapshot)).toHaveLength(1);
});

test('a row that reuses a purged id outlives that id’s marker', async () => {
  const { userId, pushGroups, pullPage } = await createSyncUser(server);
  await pushGroups(
    buildGroup(buildCreateCollection('Soups'), {
      type: 'setCollectionDeleted',
      id: 'Soups',
      deleted: true,
    }),
  );
  await compactAfterDays(userId, 91);
  await pushGroups(buildGroup(buildCreateCollection('Soups')));
  await compactAfterDays(userId, 91);
  expect((await pullPage()).changes.collections).toMatchObject([{ name: 'Soups', deleted: false }]);
});

test.each([100, 200])(
  'a purged recipe stays deleted when a device returns with an edit of it after %i days',
  async (dayCount) => {
    const device = await createSignedInDevice(server, { isSubscribed: true });
    const creation = buildCreateRecipe();
    await device.commitMutations(creation);
    device.disconnect();
    device.client.applyMutations([buildUpdateRecipe(creation.id, { title: 'Minted pea toast' })]);
    const secondDevice = await createSecondDevice(server, device);
    await secondDevice.commitMutations({
      type: 'setRecipeDeleted',
      id: creation.id,
      deleted: true,
    });
    await compactAfterDays(device.userId, 91);
    await compactAfterDays(device.userId, dayCount - 91);
    await device.reconnect();
    expect(device.state.sharedRows.importedRecipes.size).toBe(0);
  },
);
