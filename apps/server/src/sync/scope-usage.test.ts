import { LIMITS } from '@weeknight/core/api/limits.ts';
import { createRow } from '@weeknight/core/rows/synced-row.ts';
import { EMPTY_SCOPE_ROWS, type TableName } from '@weeknight/core/sync/scope-rows.ts';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildUpdateRecipe } from '../../../../test/support/imported-recipes.ts';
import {
  buildAddItem,
  buildCheckItem,
  buildDeleteItem,
  buildSaveRecipe,
} from '../../../../test/support/mutations.ts';
import {
  buildGroup,
  createSyncUser,
  listRejectionCodes,
} from '../../../../test/support/sync-requests.ts';
import { sendRequest, startTestServer } from '../../../../test/support/test-server.ts';
import { writeScopeRows } from './scope-repository.ts';
import { addChangesToUsage } from './scope-usage.ts';

const server = await startTestServer();
const RECIPE_ID = randomUUID();
const DELETED_RECIPE_ID = randomUUID();
const FILLER_ROW_COUNT = 320;

function buildRow(id: string, byteCount: number) {
  return createRow(
    { id, name: 'x'.repeat(byteCount), recipeIds: [] },
    { userId: 'user', deviceId: 'device', editedAt: 0 },
  );
}

function buildRecipeDeletion(id: string, deleted = true) {
  return { type: 'setRecipeDeleted', id, deleted };
}

/** Creates a user with milk, a recipe and a deleted recipe, and then fills the quota of `tableName`. */
async function createUserAtQuota(tableName: TableName) {
  const user = await createSyncUser(server, { isSubscribed: true });
  await user.pushGroups(
    buildGroup(
      buildAddItem('milk'),
      buildSaveRecipe('Pea toast', RECIPE_ID),
      buildSaveRecipe('Soup', DELETED_RECIPE_ID),
      buildRecipeDeletion(DELETED_RECIPE_ID),
    ),
  );
  const rows = Array.from({ length: FILLER_ROW_COUNT }, (_, index) =>
    buildRow(`filler-${index}`, LIMITS.activeBytesPerQuota / FILLER_ROW_COUNT),
  );
  await writeScopeRows(server.context.database, user.userId, { [tableName]: rows });
  return user;
}

describe('with recipes at their quota', () => {
  let user: Awaited<ReturnType<typeof createUserAtQuota>>;
  beforeAll(async () => void (user = await createUserAtQuota('importedRecipes')));

  test.each([
    ['a new recipe', 'scope_full', buildSaveRecipe('Stew')],
    [
      'a much longer recipe',
      'scope_full',
      buildUpdateRecipe(RECIPE_ID, { steps: Array(20).fill('Stir. '.repeat(30)) }),
    ],
    ['restoring a recipe', 'scope_full', buildRecipeDeletion(DELETED_RECIPE_ID, false)],
    ['renaming a recipe', null, buildUpdateRecipe(RECIPE_ID, { title: 'Minted pea toast' })],
    ['a new list item', null, buildAddItem('eggs')],
  ])('%s has the rejection code %j', async (_description, expectedCode, mutation) => {
    expect(listRejectionCodes(await user.pushGroups(buildGroup(mutation)))).toEqual([expectedCode]);
  });

  test('the rows cannot move to a household', async () => {
    const response = await sendRequest(server, 'POST', '/v1/household', {
      token: user.token,
      body: { name: 'Home', includesListAndPlan: true, localTime: '2027-03-01T18:00:00' },
    });
    expect(response.body.error.code).toBe('household_storage_full');
  });
});

test('deleting recipes makes room at once', async () => {
  const { pushGroups } = await createUserAtQuota('importedRecipes');
  await pushGroups(buildGroup(buildRecipeDeletion('filler-0')));
  expect(listRejectionCodes(await pushGroups(buildGroup(buildSaveRecipe('Stew'))))).toEqual([null]);
});

test('with other rows at their quota, an item can be checked and deleted but not added', async () => {
  const { pushGroups } = await createUserAtQuota('collections');
  const response = await pushGroups(
    buildGroup(buildCheckItem('milk')),
    buildGroup(buildDeleteItem('milk')),
    buildGroup(buildAddItem('eggs')),
  );
  expect(listRejectionCodes(response)).toEqual([null, null, 'scope_full']);
});

test('tombstones at the total limit reject a new row', () => {
  const quota = { activeBytes: 0, totalBytes: LIMITS.totalBytesPerQuota };
  const changes = { collections: [buildRow('Soups', 5)] };
  expect(() =>
    addChangesToUsage({ recipes: quota, otherRows: quota }, EMPTY_SCOPE_ROWS, changes),
  ).toThrow('storage_full');
});
