import { LIMITS } from '@weeknight/core/api/limits.ts';
import { HOUR_MS } from '@weeknight/core/time/durations.ts';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildCreateCollection, buildSaveRecipe } from '../../../../test/support/mutations.ts';
import {
  buildGroup,
  createSyncUser,
  listRejectionCodes,
  sendPush,
} from '../../../../test/support/sync-requests.ts';
import { sendRequest, startTestServer } from '../../../../test/support/test-server.ts';

const server = await startTestServer();

function buildRename(id: string, name: string) {
  return { type: 'renameCollection', id, name };
}

test('a response holds only the rows that its batch targets', async () => {
  const { pushGroups } = await createSyncUser(server);
  await pushGroups(buildGroup(buildCreateCollection('Soups')));
  const { changes } = await pushGroups(buildGroup(buildCreateCollection('Tacos')));
  expect(changes).toMatchObject({ collections: [{ name: 'Tacos' }] });
});

test('the response to a rating omits the import that has the same id', async () => {
  const { pushGroups } = await createSyncUser(server, { isSubscribed: true });
  const creation = buildSaveRecipe('Pea toast');
  await pushGroups(buildGroup(creation));

  const { changes } = await pushGroups(
    buildGroup({ type: 'setRecipeFeedback', id: creation.id, rating: 'loved' }),
  );

  expect(Object.keys(changes)).toEqual(['recipeFeedback']);
});

test.each(
  [null, 'text', [], { type: 'constructor' }, buildCreateCollection('x'.repeat(61))].map(
    (mutation) => [mutation],
  ),
)('the invalid mutation %j is rejected without blocking the next group', async (mutation) => {
  const { pushGroups } = await createSyncUser(server);
  const response = await pushGroups(
    buildGroup(mutation),
    buildGroup(buildCreateCollection('Soups')),
  );
  expect(listRejectionCodes(response)).toEqual(['invalid_mutation', null]);
});

test.each([
  ['an invalid mutation', null],
  ['a recipe without a subscription', buildSaveRecipe('Pea toast')],
])('a group that ends with %s changes nothing', async (_description, mutation) => {
  const { pushGroups, pullPage } = await createSyncUser(server);
  await pushGroups(buildGroup(buildCreateCollection('Soups'), mutation));
  expect((await pullPage()).changes).toEqual({});
});

test('a group that is sent again is not applied again', async () => {
  const { pushGroups } = await createSyncUser(server);
  const group = buildGroup(buildCreateCollection('Soups'), buildRename('Soups', 'Stews'));
  await pushGroups(group, {
    ...buildGroup(buildRename('Soups', 'Broths')),
    editedAt: group.editedAt,
  });
  expect((await pushGroups(group)).changes.collections).toMatchObject([{ name: 'Broths' }]);
});

test('a group that is sent again gets its earlier rejection', async () => {
  const { pushGroups } = await createSyncUser(server);
  const group = buildGroup({
    type: 'setCollectionRecipe',
    id: 'Soups',
    recipeId: 'pho',
    isIncluded: true,
  });
  await pushGroups(group, buildGroup(buildCreateCollection('Soups')));
  expect(listRejectionCodes(await pushGroups(group))).toEqual(['collection_deleted']);
});

test('an edit time in the future is clamped to the server’s time', async () => {
  const { pushGroups } = await createSyncUser(server);
  const { changes, serverTime } = await pushGroups({
    ...buildGroup(buildCreateCollection('Soups')),
    editedAt: Date.now() + HOUR_MS,
  });
  expect(changes.collections![0]!.createdAt).toBeLessThanOrEqual(serverTime);
});

test.each([
  ['Mom\'s "best"; <b>🌮</b> \\ $1', 'Mom\'s "best"; <b>🌮</b> \\ $1'],
  ['Ta\u0000cos\ud83c', 'Tacos'],
])('the name %j is stored as %j', async (name, expectedName) => {
  const { pushGroups, pullPage } = await createSyncUser(server);
  await pushGroups(buildGroup(buildCreateCollection(name)));
  expect((await pullPage()).changes.collections).toMatchObject([{ name: expectedName }]);
});

test.each([
  [false, 'entitlement_required'],
  [true, null],
])(
  'saving a new recipe with isSubscribed %s has the rejection code %j',
  async (isSubscribed, expectedCode) => {
    const { pushGroups } = await createSyncUser(server, { isSubscribed });
    const response = await pushGroups(buildGroup(buildSaveRecipe('Pea toast')));
    expect(listRejectionCodes(response)).toEqual([expectedCode]);
  },
);

test('a batch above the limit is rejected with its cause', async () => {
  const { token } = await createSyncUser(server);
  const response = await sendPush(
    server,
    token,
    Array(LIMITS.groupsPerBatch + 1).fill(buildGroup()),
  );
  expect(response.body.error.message).toBe(
    'groups field must have less than or equal to 100 items',
  );
});

test('concurrent batches from twenty devices all change one row', async () => {
  const { pushGroups, pullPage } = await createSyncUser(server);
  await pushGroups(buildGroup(buildCreateCollection('Ours')));
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      pushGroups(
        buildGroup({
          type: 'setCollectionRecipe',
          id: 'Ours',
          recipeId: `recipe-${index}`,
          isIncluded: true,
        }),
      ),
    ),
  );
  expect((await pullPage()).changes.collections![0]!.recipeIds).toHaveLength(20);
});

test('a batch whose every commit conflicts ends with status 503', async () => {
  const { token, userId } = await createSyncUser(server);
  await sql`
    create function skip_update() returns trigger language plpgsql as 'begin return null; end';
    create trigger skip_update before update on scopes
      for each row when (old.id = ${sql.lit(userId)}) execute function skip_update();
  `.execute(server.context.database);
  const response = await sendPush(server, token, [buildGroup(buildCreateCollection('Soups'))]);
  expect(response).toMatchObject({ statusCode: 503, body: { error: { code: 'scope_busy' } } });
});

test('the sync request of app 1.0.0 gets status 404, after which that app keeps its queue', async () => {
  const { token, userId } = await createSyncUser(server);
  const mutations = [
    { sequenceNumber: 1, editedAt: Date.now(), mutation: buildCreateCollection('Soups') },
  ];
  const response = await sendRequest(server, 'POST', `/v1/scopes/${userId}/sync`, {
    token,
    body: { deviceId: randomUUID(), cursor: null, mutations },
  });
  expect(response.statusCode).toBe(404);
});
