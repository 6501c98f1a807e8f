import { LIMITS } from '@weeknight/core/api/limits.ts';
import { HOUR_MS } from '@weeknight/core/time/durations.ts';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildUpdateRecipe } from '../../../../test/support/imported-recipes.ts';
import {
  buildAddItem,
  buildCheckItem,
  buildCreateCollection,
  buildSaveRecipe,
} from '../../../../test/support/mutations.ts';
import {
  createTestSession,
  sendRequest,
  startTestServer,
} from '../../../../test/support/test-server.ts';
import { readScopeRows } from './scope-repository.ts';

const server = await startTestServer();
const RECIPE_ID = randomUUID();

/** Creates a user and returns a function that sends mutations, numbered from 1, from one device. */
async function createSender({ isSubscribed = false, editedAt = Date.now() } = {}) {
  const { token, account } = await createTestSession(server, { isSubscribed });
  const deviceId = randomUUID();
  function sendBatch(mutations: unknown[], cursor: unknown = null) {
    const queued = mutations.map((mutation, index) => ({
      sequenceNumber: index + 1,
      editedAt,
      mutation,
    }));
    return sendRequest(server, 'POST', `/v1/scopes/${account.user.id}/sync`, {
      token,
      body: { deviceId, cursor, mutations: queued },
    });
  }
  return { sendBatch, token, scopeId: account.user.id };
}

test('a response holds only the rows after the cursor', async () => {
  const { sendBatch } = await createSender();
  const { cursor } = (await sendBatch([buildAddItem('milk')])).body;
  const { changes } = (await sendBatch([buildAddItem('milk'), buildAddItem('eggs')], cursor)).body;
  expect(changes.groceryEntries).toMatchObject([{ name: 'eggs' }]);
});

test('a cursor from another epoch gets a snapshot', async () => {
  const { sendBatch } = await createSender();
  await sendBatch([buildAddItem('milk')]);
  const { changes } = (await sendBatch([], { epoch: randomUUID(), version: 99 })).body;
  expect(changes.groceryEntries).toMatchObject([{ name: 'milk' }]);
});

test.each([
  null,
  'text',
  [],
  { type: 'constructor' },
  { type: 'movePlanEntry', id: 'a', date: '2027-02-30', swappedEntryId: null },
  buildCreateCollection('x'.repeat(61)),
])('the invalid mutation %j is rejected without blocking the next one', async (mutation) => {
  const { sendBatch } = await createSender();
  const { changes, acknowledgement } = (await sendBatch([mutation, buildAddItem('milk')])).body;
  expect(acknowledgement.rejections).toMatchObject([
    { sequenceNumber: 1, code: 'invalid_mutation' },
  ]);
  expect(changes.groceryEntries).toMatchObject([{ name: 'milk' }]);
});

test('a repeated batch reports its rejections again', async () => {
  const { sendBatch } = await createSender();
  await sendBatch([null]);
  expect((await sendBatch([null])).body.acknowledgement.rejections).toHaveLength(1);
});

test('a delayed earlier batch does not erase the rejections of a later one', async () => {
  const { sendBatch } = await createSender();
  await sendBatch([buildAddItem('milk'), null]);
  const { acknowledgement } = (await sendBatch([buildAddItem('milk')])).body;
  expect(acknowledgement.rejections).toMatchObject([{ sequenceNumber: 2 }]);
});

test('an edit time in the future is clamped to the server’s time', async () => {
  const { sendBatch } = await createSender({ editedAt: Date.now() + HOUR_MS });
  const { changes, serverTime } = (await sendBatch([buildAddItem('milk')])).body;
  expect(changes.groceryEntries[0].createdAt).toBeLessThanOrEqual(serverTime);
});

test.each([
  ['Mom\'s "best"; <b>🌮</b> \\ $1', 'Mom\'s "best"; <b>🌮</b> \\ $1'],
  ['Ta\u0000cos\ud83c', 'Tacos'],
])('the name %j is stored as %j', async (name, expectedName) => {
  const { sendBatch } = await createSender();
  await sendBatch([buildCreateCollection(name)]);
  expect((await sendBatch([])).body.changes.collections).toMatchObject([{ name: expectedName }]);
});

test.each([
  [false, ['entitlement_required']],
  [true, []],
])(
  'saving a new recipe with isSubscribed %s has the rejections %j',
  async (isSubscribed, expectedCodes) => {
    const { sendBatch } = await createSender({ isSubscribed });
    const { rejections } = (await sendBatch([buildSaveRecipe('Pea toast')])).body.acknowledgement;
    expect(rejections).toMatchObject(expectedCodes.map((code) => ({ code })));
  },
);

test('a full scope rejects new rows but accepts edits', async () => {
  const { sendBatch, scopeId } = await createSender();
  await sql`
    insert into scope_rows (scope_id, id, table_name, version, data)
    select ${scopeId}, number, 'collections', 0, json_build_object('id', number::text, 'deleted', false)
    from generate_series(2, ${LIMITS.rowsPerScope}::integer) as number
  `.execute(server.context.database);
  const response = await sendBatch([
    buildAddItem('milk'),
    buildAddItem('eggs'),
    buildCheckItem('milk'),
  ]);
  expect(response.body.acknowledgement.rejections).toMatchObject([
    { sequenceNumber: 2, code: 'scope_full' },
  ]);
});

async function fillToByteLimit(scopeId: string) {
  await sql`
    insert into scope_rows (scope_id, id, table_name, version, data)
    values (${scopeId}, 'large', 'collections', 0, jsonb_build_object(
      'id', 'large', 'deleted', true, 'name', repeat('x', ${LIMITS.bytesPerScope}::integer)
    ))
  `.execute(server.context.database);
}

test.each([
  ['a new row', buildAddItem('eggs'), ['storage_full']],
  [
    'a longer recipe',
    buildUpdateRecipe(RECIPE_ID, { title: 'Pea toast with mint' }),
    ['storage_full'],
  ],
  ['a check', buildCheckItem('milk'), []],
  ['a deletion', { type: 'setRecipeDeleted', id: RECIPE_ID, deleted: true }, []],
])(
  'a scope at its byte limit rejects only growth: %s',
  async (_description, mutation, expectedCodes) => {
    const { sendBatch, scopeId } = await createSender({ isSubscribed: true });
    const earlierMutations = [buildAddItem('milk'), buildSaveRecipe('Pea toast', RECIPE_ID)];
    const { cursor } = (await sendBatch(earlierMutations)).body;
    await fillToByteLimit(scopeId);
    const { acknowledgement } = (await sendBatch([...earlierMutations, mutation], cursor)).body;
    expect(acknowledgement.rejections).toMatchObject(expectedCodes.map((code) => ({ code })));
  },
);

test('rows above the byte limit cannot move to a household', async () => {
  const { token, scopeId } = await createSender();
  await fillToByteLimit(scopeId);
  const response = await sendRequest(server, 'POST', '/v1/household', {
    token,
    body: { name: 'Home', includesListAndPlan: true },
  });
  expect(response.body.error.code).toBe('household_storage_full');
});

test('a batch above the limit is rejected with its cause', async () => {
  const { sendBatch } = await createSender();
  const response = await sendBatch(Array(LIMITS.mutationsPerBatch + 1).fill(buildAddItem('milk')));
  expect(response.body.error.message).toBe(
    'mutations field must have less than or equal to 100 items',
  );
});

test('concurrent batches from twenty devices all change one row', async () => {
  const { token, account } = await createTestSession(server);
  function sendFromNewDevice(mutation: unknown) {
    const body = {
      deviceId: randomUUID(),
      mutations: [{ sequenceNumber: 1, editedAt: Date.now(), mutation }],
    };
    return sendRequest(server, 'POST', `/v1/scopes/${account.user.id}/sync`, { token, body });
  }
  await sendFromNewDevice(buildCreateCollection('Ours'));
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      sendFromNewDevice({
        type: 'setCollectionRecipe',
        id: 'Ours',
        recipeId: `recipe-${index}`,
        isIncluded: true,
      }),
    ),
  );
  const { collections } = await readScopeRows(server.context.database, account.user.id);
  expect(collections.get('Ours')?.recipeIds).toHaveLength(20);
});
