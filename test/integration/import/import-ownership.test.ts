import { expect, test } from 'vitest';
import { buildCreateRecipe } from '../../support/imported-recipes.ts';
import { listImportTitles } from '../../support/mutations.ts';
import { createMemberDevice, createOwnerDevice } from '../../support/test-device.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();

async function createSharedImport() {
  const otherMember = await createOwnerDevice(server, { isSubscribed: true });
  const author = await createMemberDevice(server, otherMember);
  const creation = buildCreateRecipe({ title: 'Pea toast' });
  await author.commitMutations(creation);
  await otherMember.client.synchronize();
  const deletion = { type: 'setRecipeDeleted', id: creation.id, deleted: true } as const;
  return { author, otherMember, deletion };
}

test('an import that another member deletes stays for its author only', async () => {
  const { author, otherMember, deletion } = await createSharedImport();
  await otherMember.commitMutations(deletion);
  await author.client.synchronize();
  expect(author.state.sharedRows.importedRecipes.get(deletion.id)).toMatchObject({
    deleted: false,
    isOwnerOnly: true,
  });
});

test('an import that another member deleted leaves with its author', async () => {
  const { author, otherMember, deletion } = await createSharedImport();
  await otherMember.commitMutations(deletion);
  await author.client.households.leaveHousehold();
  await author.client.synchronize();
  expect(listImportTitles(author)).toEqual(['Pea toast']);
});

test('its author deletes an import for everyone', async () => {
  const { author, otherMember, deletion } = await createSharedImport();
  await author.commitMutations(deletion);
  await otherMember.client.synchronize();
  expect(listImportTitles(otherMember)).toEqual([]);
});

test('the household can delete its copy after the author has left with theirs', async () => {
  const { author, otherMember, deletion } = await createSharedImport();
  await author.client.households.leaveHousehold();
  await otherMember.commitMutations(deletion);
  await author.client.synchronize();
  expect([listImportTitles(otherMember), listImportTitles(author)]).toEqual([[], ['Pea toast']]);
});

test('a device that missed the author’s return cannot delete their import', async () => {
  const { author, otherMember, deletion } = await createSharedImport();
  const { inviteCode } = author.state.account!.household!;
  await author.client.households.leaveHousehold();
  await otherMember.client.synchronize();
  otherMember.disconnect();
  await author.client.households.joinHousehold(inviteCode, false);
  otherMember.client.applyMutations([deletion]);

  await otherMember.reconnect();
  await author.client.synchronize();

  expect(listImportTitles(author)).toEqual(['Pea toast']);
});
