import { selectEaters } from '@weeknight/client/account/select-eaters.ts';
import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import type { Allergen } from '@weeknight/core/diets/diets.ts';
import type { EaterProfile } from '@weeknight/core/eaters/eater-profile.ts';
import { buildEaterEditMutations } from '@weeknight/core/eaters/eater-rows.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { describe, expect, test } from 'vitest';
import {
  createHouseholdDevices,
  createMemberDevice,
  createOwnerDevice,
  createSecondDevice,
  createSignedInDevice,
  type TestDevice,
} from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

function buildAddEater(id: string): Mutation {
  return { type: 'addEater', id, displayName: id };
}

function buildAddAllergen(id: string, allergen: Allergen): Mutation {
  return { type: 'updateEater', id, allergenChanges: { added: [allergen], removed: [] } };
}

async function fetchEater(device: TestDevice, eaterId: string) {
  await device.reconnect();
  return selectEaters(device.state).find(({ id }) => id === eaterId);
}

function listAddedEaters({ state }: TestDevice) {
  return selectEaters(state).filter(({ id }) => state.sharedRows.eaters.has(id));
}

async function fetchAddedEaters(device: TestDevice) {
  await device.reconnect();
  return listAddedEaters(device);
}

/** Edits the first eater without an account. */
function editEater(device: TestDevice, changes: Partial<EaterProfile>) {
  const eater = listAddedEaters(device)[0]!;
  device.client.applyMutations(
    buildEaterEditMutations(device.state.sharedRows.eaters, eater, { ...eater, ...changes }),
  );
}

test('an eater comes along on joining, also without the list and plan', async () => {
  const owner = await createOwnerDevice(server);
  const member = await createSignedInDevice(server);
  await member.commitMutations(buildAddEater('mia'), buildAddAllergen('mia', 'egg'));

  await member.client.households.joinHousehold(owner.household.inviteCode, false);

  expect(await fetchEater(owner, 'mia')).toMatchObject({ allergens: ['egg'] });
});

test('allergens that two members add while apart both survive', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await owner.commitMutations(buildAddEater('mia'));
  await member.client.synchronize();
  member.disconnect();

  member.client.applyMutations([buildAddAllergen('mia', 'egg')]);
  await owner.commitMutations(buildAddAllergen('mia', 'peanut'));

  expect(await fetchEater(member, 'mia')).toMatchObject({ allergens: ['peanut', 'egg'] });
});

test('a member who leaves keeps only the eaters that they added', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await owner.commitMutations(buildAddEater('leo'));
  await member.commitMutations(buildAddEater('mia'));

  await member.client.households.leaveHousehold();
  await member.reconnect();

  expect(selectEaters(member.state).map(({ id }) => id)).toEqual([member.userId, 'mia']);
});

test('an eater that two members add while apart is listed once', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  member.disconnect();

  await owner.commitMutations(buildAddEater('Mia'), buildAddAllergen('Mia', 'peanut'));
  member.client.applyMutations([buildAddEater('mia'), buildAddAllergen('mia', 'egg')]);

  expect(await fetchAddedEaters(member)).toMatchObject([{ allergens: ['peanut', 'egg'] }]);
});

test('a removed member’s queued edit gives them no incomplete copy of another’s eater', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await owner.commitMutations(buildAddEater('leo'), buildAddAllergen('leo', 'peanut'));
  await member.client.synchronize();
  member.disconnect();

  editEater(member, { allergens: ['peanut', 'egg'] });
  await owner.client.households.removeMember(member.userId);

  expect(await fetchAddedEaters(member)).toEqual([]);
});

test('rejoining keeps the allergens of both copies of an eater', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await member.commitMutations(buildAddEater('mia'));
  await member.client.households.leaveHousehold();
  await Promise.all([member.reconnect(), owner.reconnect()]);
  await member.commitMutations(buildAddAllergen('mia', 'egg'));
  await owner.commitMutations(buildAddAllergen('mia', 'peanut'));

  await member.client.households.joinHousehold(owner.household.inviteCode, false);

  expect(await fetchEater(owner, 'mia')).toMatchObject({ allergens: ['peanut', 'egg'] });
});

describe('an eater that both sides added before a join', () => {
  async function joinWithSameEater() {
    const [owner, member] = [await createOwnerDevice(server), await createSignedInDevice(server)];
    await owner.commitMutations(buildAddEater('Zoë'), buildAddAllergen('Zoë', 'peanut'));
    await member.commitMutations(buildAddEater('zoe'), buildAddAllergen('zoe', 'egg'));
    const offlineDevice = await createSecondDevice(server, member);
    offlineDevice.disconnect();
    await member.client.households.joinHousehold(owner.household.inviteCode, false);
    return { owner, member, offlineDevice };
  }

  test('is listed once, with the allergens of both', async () => {
    const { owner } = await joinWithSameEater();

    expect(await fetchAddedEaters(owner)).toMatchObject([
      { displayName: 'Zoë', allergens: ['peanut', 'egg'] },
    ]);
  });

  test.each<{ allergens: Allergen[]; expectedAllergens: Allergen[] }>([
    { allergens: ['egg', 'sesame'], expectedAllergens: ['peanut', 'egg', 'sesame'] },
    { allergens: [], expectedAllergens: ['peanut'] },
  ])(
    'has the allergens $expectedAllergens after an earlier, queued change to $allergens',
    async ({ allergens, expectedAllergens }) => {
      const { offlineDevice } = await joinWithSameEater();

      editEater(offlineDevice, { allergens });

      expect(await fetchAddedEaters(offlineDevice)).toMatchObject([
        { allergens: expectedAllergens },
      ]);
    },
  );

  test('keeps the household’s allergen after an earlier, queued removal', async () => {
    const { offlineDevice } = await joinWithSameEater();

    offlineDevice.client.applyMutations([{ type: 'updateEater', id: 'zoe', deleted: true }]);

    expect(await fetchAddedEaters(offlineDevice)).toMatchObject([{ allergens: ['peanut'] }]);
  });

  test('is edited as one, also for the member who then leaves', async () => {
    const { member } = await joinWithSameEater();
    await member.client.synchronize();

    editEater(member, { displayName: 'Zoey', allergens: ['peanut'] });
    await member.client.households.leaveHousehold();

    expect(await fetchAddedEaters(member)).toMatchObject([
      { displayName: 'Zoey', allergens: ['peanut'] },
    ]);
  });

  test('leaves with the member, including an allergen that was added since', async () => {
    const { owner, member } = await joinWithSameEater();
    await owner.commitMutations(buildAddAllergen('Zoë', 'sesame'));

    await member.client.households.leaveHousehold();

    expect(await fetchAddedEaters(member)).toMatchObject([
      { allergens: expect.arrayContaining(['peanut', 'egg', 'sesame']) },
    ]);
  });

  test('is listed once after the member leaves and rejoins', async () => {
    const { owner, member } = await joinWithSameEater();

    await member.client.households.leaveHousehold();
    await member.client.households.joinHousehold(owner.household.inviteCode, false);

    expect(await fetchAddedEaters(owner)).toHaveLength(1);
  });
});

test.each<{ allergens: Allergen[]; expectedNames: string[] }>([
  { allergens: ['egg'], expectedNames: ['Alex', 'Tom'] },
  { allergens: [], expectedNames: ['Alex', 'Tom', 'tom'] },
])(
  'when an eater with an egg allergy joins with the allergens $allergens, the eaters are $expectedNames',
  async ({ allergens, expectedNames }) => {
    const owner = await createOwnerDevice(server);
    await owner.commitMutations(buildAddEater('tom'), buildAddAllergen('tom', 'egg'));

    await createMemberDevice(server, owner, { profile: { displayName: 'Tom', allergens } });

    expect(selectEaters(owner.state).map(({ displayName }) => displayName)).toEqual(expectedNames);
  },
);

test('the household keeps an eater whose author deletes their account', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await member.commitMutations(buildAddEater('mia'));

  await member.client.api.requestJson(ACCOUNT_ENDPOINTS.deleteAccount);
  await owner.reconnect();

  expect(owner.state.sharedRows.eaters.get('mia')).toMatchObject({ deleted: false, ownerId: null });
});

test('a member’s dislikes and spice limit reach the household', async () => {
  const { owner, member } = await createHouseholdDevices(server);

  member.client.updateProfile({ dislikedFoods: ['olives'], maxSpiceLevel: 0 });
  await member.client.synchronize();

  expect(await fetchEater(owner, member.userId)).toMatchObject({
    dislikedFoods: ['olives'],
    maxSpiceLevel: 0,
  });
});
