import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { TABLE_NAMES, type TableName } from '@weeknight/core/sync/scope-rows.ts';
import { describe, expect, test } from 'vitest';
import {
  buildAddItem,
  buildAddPlanEntry,
  buildCreateCollection,
  buildPurchase,
  buildSaveRecipe,
} from '../support/mutations.ts';
import { buildGroup, createSyncUser, sendPull, sendPush } from '../support/sync-requests.ts';
import { sendRequest, startTestServer } from '../support/test-server.ts';
import { openTestSocket } from '../support/test-socket.ts';

const server = await startTestServer({ logLevel: 'silent' });

const MUTATIONS: Record<TableName, Mutation> = {
  purchases: buildPurchase('lemons'),
  manualItems: buildAddItem('milk'),
  recipeFeedback: { type: 'setRecipeFeedback', id: 'tacos', rating: 'loved' },
  foodSettings: { type: 'updateFoodSettings', foodKey: 'milk', changes: { aisle: 'Drinks' } },
  listSettings: { type: 'setAisleOrder', aisleOrder: ['Frozen'] },
  planEntries: buildAddPlanEntry('tacos', '2027-03-10'),
  planSettings: { type: 'setCookingWeekdays', cookingWeekdays: [1, 2] },
  collections: buildCreateCollection('Ours'),
  importedRecipes: buildSaveRecipe('Pea toast'),
  eaters: { type: 'addEater', id: 'mia', displayName: 'Mia' },
  foodDeclarations: { type: 'declareFood', id: 'house rub', name: 'house rub', components: [] },
};

const MEMBER_FIELDS = { includesListAndPlan: false, localTime: '2027-03-01T18:00:00' };

async function sendAcceptedRequest(method: string, path: string, token: string, body?: object) {
  const response = await sendRequest(server, method, path, { token, body });
  expect(response.statusCode).toBe(200);
  return response.body;
}

async function createOwner() {
  const user = await createSyncUser(server, { isSubscribed: true });
  const body = { ...MEMBER_FIELDS, name: 'Home' };
  const { household } = await sendAcceptedRequest('POST', '/v1/household', user.token, body);
  const commitMutation = (mutation: Mutation) =>
    user.pushGroups({ ...buildGroup(mutation), householdId: household.id });
  return { ...user, household, commitMutation };
}

describe.each(['non-member', 'removed member'])('a %s', (role) => {
  /** The user's socket is opened before any removal. */
  async function createNonMember() {
    const owner = await createOwner();
    const { token, userId } = await createSyncUser(server, { isSubscribed: true });
    const body = { ...MEMBER_FIELDS, inviteCode: owner.household.inviteCode };
    if (role === 'removed member')
      await sendAcceptedRequest('POST', '/v1/household/join', token, body);
    const socket = await openTestSocket(server, token);
    if (role === 'removed member')
      await sendAcceptedRequest('DELETE', `/v1/household/members/${userId}`, owner.token);

    return { owner, token, socket };
  }

  describe.each(TABLE_NAMES)('and %s', (tableName) => {
    test('cannot read them over HTTP', async () => {
      const { owner, token } = await createNonMember();
      await owner.commitMutation(MUTATIONS[tableName]);
      expect(await sendPull(server, token, owner.household.id)).toEqual({
        statusCode: 403,
        body: { error: { code: 'not_a_member', message: expect.any(String) } },
      });
    });

    test('cannot change them over HTTP or the socket', async () => {
      const { owner, token, socket } = await createNonMember();
      socket.socket.send(
        JSON.stringify({ scopeId: owner.household.id, mutation: MUTATIONS[tableName] }),
      );
      await sendPush(server, token, [
        { ...buildGroup(MUTATIONS[tableName]), householdId: owner.household.id },
      ]);
      expect((await sendPull(server, owner.token, owner.household.id)).body.changes).toEqual({});
    });

    test('does not receive them over the socket', async () => {
      const { owner, socket } = await createNonMember();
      const ownerSocket = await openTestSocket(server, owner.token);
      await owner.commitMutation(MUTATIONS[tableName]);
      await expect.poll(() => JSON.stringify(ownerSocket.messages)).toContain(tableName);
      expect(JSON.stringify(socket.messages)).not.toContain(tableName);
    });
  });

  test('cannot read the household’s name, code or members', async () => {
    const { token } = await createNonMember();
    expect((await sendRequest(server, 'GET', '/v1/account', { token })).body.household).toBeNull();
  });

  test.each([
    ['PATCH', '/v1/household'],
    ['POST', '/v1/household/invite-code'],
    ['PUT', '/v1/household/owner'],
    ['DELETE', '/v1/household/members/:memberId'],
  ])('cannot %s %s', async (method, path) => {
    const { owner, token } = await createNonMember();
    const body = { name: 'Renamed', memberId: owner.userId };
    expect(
      (await sendRequest(server, method, path.replace(':memberId', owner.userId), { token, body }))
        .statusCode,
    ).toBe(403);
  });
});
