import { listAllRows } from '@weeknight/core/sync/scope-rows.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { expect, test } from 'vitest';
import {
  buildAddItem,
  buildAddPlanEntry,
  buildCreateCollection,
  buildSaveRecipe,
  listImportTitles,
  listItemIds,
} from '../support/mutations.ts';
import {
  createHouseholdDevices,
  createMemberDevice,
  createOwnerDevice,
  createSignedInDevice,
  type TestDevice,
} from '../support/test-device.ts';
import { createTestSession, sendRequest, startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

function requestJoin(token: string, inviteCode: string) {
  return sendRequest(server, 'POST', '/v1/household/join', {
    token,
    body: { inviteCode, includesListAndPlan: false, localTime: '2027-03-01T18:00:00' },
  });
}

async function joinAsNewUser(inviteCode: string) {
  return requestJoin((await createTestSession(server)).token, inviteCode);
}

async function joinHousehold(device: TestDevice, owner: TestDevice, includesListAndPlan: boolean) {
  await device.client.households.joinHousehold(owner.household.inviteCode, includesListAndPlan);
  await Promise.all([device.client.synchronize(), owner.client.synchronize()]);
}

async function leaveHousehold(device: TestDevice) {
  await device.client.households.leaveHousehold();
  await device.client.synchronize();
}

test('a new member appears live on the owner’s device', async () => {
  const owner = await createOwnerDevice(server);
  await joinAsNewUser(owner.household.inviteCode);
  await expect.poll(() => owner.household.members).toHaveLength(2);
});

test('a member’s allergens appear live on the owner’s device', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  member.client.updateProfile({ allergens: ['sesame'] });
  await expect.poll(() => owner.household.members[1]?.allergens).toEqual(['sesame']);
});

test.each([
  [
    'in lowercase with a hyphen and spaces',
    (code: string) => ` ${code.slice(0, 4)} - ${code.slice(4)} `.toLowerCase(),
  ],
  [
    'as a pasted invitation',
    (code: string) => `Join us: https://weeknight.example/invite/${code}.`,
  ],
])('an invite code is accepted %s', async (_description, formatCode) => {
  const owner = await createOwnerDevice(server);
  expect((await joinAsNewUser(formatCode(owner.household.inviteCode))).statusCode).toBe(200);
});

test('regenerating the code invalidates the old one', async () => {
  const owner = await createOwnerDevice(server);
  const oldCode = owner.household.inviteCode;
  await owner.client.households.regenerateInviteCode();
  expect((await joinAsNewUser(oldCode)).body.error.code).toBe('invite_code_unknown');
});

test('removing a member who has just left still invalidates the code', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  const { inviteCode } = member.household;
  await leaveHousehold(member);

  await owner.client.households.removeMember(member.userId);

  expect((await requestJoin(member.token, inviteCode)).statusCode).toBe(404);
});

test('twenty simultaneous joins to a household of seven admit exactly one', async () => {
  const { inviteCode } = (await createOwnerDevice(server)).household;
  for (let index = 0; index < 6; index++) await joinAsNewUser(inviteCode);
  const sessions = await Promise.all(Array.from({ length: 20 }, () => createTestSession(server)));
  const responses = await Promise.all(sessions.map(({ token }) => requestJoin(token, inviteCode)));
  expect(responses.map(({ body }) => body.error?.code ?? 'admitted').sort()).toEqual([
    'admitted',
    ...Array(19).fill('household_full'),
  ]);
});

test('the eleventh code that a user tries is rate-limited', async () => {
  const { token } = await createTestSession(server);
  for (let index = 0; index < 10; index++) await requestJoin(token, 'AAAAAAAA');
  expect((await requestJoin(token, 'AAAAAAAA')).statusCode).toBe(429);
});

test('joining a second household is rejected', async () => {
  const [owner, otherOwner] = [await createOwnerDevice(server), await createOwnerDevice(server)];
  expect((await requestJoin(owner.token, otherOwner.household.inviteCode)).body.error.code).toBe(
    'already_in_household',
  );
});

test('the owner cannot leave while another member remains', async () => {
  const { owner } = await createHouseholdDevices(server);
  await expect(owner.client.households.leaveHousehold()).rejects.toMatchObject({
    code: 'owner_cannot_leave',
  });
});

test('the owner can leave after transferring ownership', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await owner.client.households.transferOwnership(member.userId);
  await leaveHousehold(owner);
  await expect
    .poll(() => member.household)
    .toMatchObject({ ownerId: member.userId, members: [{ id: member.userId }] });
});

test.each([
  'renameHousehold',
  'regenerateInviteCode',
  'transferOwnership',
  'removeMember',
] as const)('%s is rejected for a member who is not the owner', async (methodName) => {
  const { member } = await createHouseholdDevices(server);
  await expect(member.client.households[methodName](member.userId)).rejects.toMatchObject({
    code: 'owner_required',
  });
});

test('a list brought along includes the edits that were still queued', async () => {
  const [owner, device] = [await createOwnerDevice(server), await createSignedInDevice(server)];
  await owner.commitMutations(buildAddItem('milk'));
  device.client.applyMutations([buildAddItem('foil')]);
  await joinHousehold(device, owner, true);
  expect(listItemIds(owner)).toEqual(['foil', 'milk']);
});

test('a list that is not brought along stays private and returns after leaving', async () => {
  const [owner, device] = [await createOwnerDevice(server), await createSignedInDevice(server)];
  await device.commitMutations(buildAddItem('foil'));
  await joinHousehold(device, owner, false);
  await leaveHousehold(device);
  expect([listItemIds(owner), listItemIds(device)]).toEqual([[], ['foil']]);
});

test('personal collections stay personal on joining', async () => {
  const [owner, device] = [await createOwnerDevice(server), await createSignedInDevice(server)];
  await device.commitMutations(buildCreateCollection('Mine'));
  await joinHousehold(device, owner, true);
  expect(listActiveRows(device.state.personalRows.collections)).toMatchObject([{ name: 'Mine' }]);
  expect(listActiveRows(owner.state.sharedRows.collections)).toEqual([]);
});

test('a member’s imports move to the household on joining', async () => {
  const [owner, device] = [
    await createOwnerDevice(server),
    await createSignedInDevice(server, { isSubscribed: true }),
  ];
  await device.commitMutations(buildSaveRecipe('Pea toast'));
  await joinHousehold(device, owner, false);
  expect(listImportTitles(owner)).toEqual(['Pea toast']);
});

test('a member who leaves takes copies of only their own imports', async () => {
  const owner = await createOwnerDevice(server, { isSubscribed: true });
  const member = await createMemberDevice(server, owner);
  await owner.commitMutations(buildSaveRecipe('Owner soup'));
  await member.commitMutations(buildSaveRecipe('Member toast'));
  await leaveHousehold(member);
  await owner.client.synchronize();
  expect([listImportTitles(owner), listImportTitles(member)]).toEqual([
    ['Member toast', 'Owner soup'],
    ['Member toast'],
  ]);
});

test('the last member keeps the household’s data on leaving', async () => {
  const owner = await createOwnerDevice(server);
  await owner.commitMutations(
    buildAddItem('milk'),
    buildAddPlanEntry('tacos', '2027-03-10'),
    buildCreateCollection('Ours'),
  );
  const householdRows = owner.state.sharedRows;
  await leaveHousehold(owner);
  expect(listAllRows(owner.state.personalRows)).toMatchObject(listAllRows(householdRows));
});

test('an import and an eater from an ended household stay with the user through the next one', async () => {
  const device = await createOwnerDevice(server, { isSubscribed: true });
  const author = await createMemberDevice(server, device);
  await author.commitMutations(buildSaveRecipe('Pea toast'), {
    type: 'addEater',
    id: 'mia',
    displayName: 'Mia',
  });
  await leaveHousehold(author);
  await leaveHousehold(device);

  await joinHousehold(device, await createOwnerDevice(server), true);
  await leaveHousehold(device);

  expect(listAllRows(device.state.sharedRows)).toMatchObject({
    importedRecipes: [{ title: 'Pea toast' }],
    eaters: [{ displayName: 'Mia' }],
  });
});
