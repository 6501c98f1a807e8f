import { expect, test, vi } from 'vitest';
import { buildCreateRecipe, buildUpdateRecipe } from '../../support/imported-recipes.ts';
import { createMemberDevice, createOwnerDevice } from '../../support/test-device.ts';
import { startTestServer } from '../../support/test-server.ts';

const CHILI = { title: 'Chili', ingredients: ['1 lb beef', '1 onion'] };

const server = await startTestServer();

test('a replaced ingredient and an offline rename both reach both devices', async () => {
  const owner = await createOwnerDevice(server, { isSubscribed: true });
  const creation = buildCreateRecipe(CHILI);
  await owner.commitMutations(creation);
  const member = await createMemberDevice(server, owner);

  member.disconnect();
  await owner.commitMutations(
    buildUpdateRecipe(creation.id, { ingredients: ['1 lb tofu', '1 onion'] }, CHILI),
  );
  member.client.applyMutations([buildUpdateRecipe(creation.id, { title: 'Our chili' }, CHILI)]);
  await member.reconnect();

  for (const device of [owner, member]) {
    await expect
      .poll(() => device.state.sharedRows.importedRecipes.get(creation.id))
      .toMatchObject({
        title: 'Our chili',
        ingredients: [{ text: '1 lb tofu' }, { text: '1 onion' }],
      });
  }
});

test('an edit writes no other recipe to the device', async () => {
  const device = await createOwnerDevice(server, { isSubscribed: true });
  const creation = buildCreateRecipe(CHILI);
  await device.commitMutations(creation, buildCreateRecipe({ title: 'Pea toast' }));
  const setValue = vi.spyOn(device.storage, 'set');
  await device.commitMutations(buildUpdateRecipe(creation.id, { title: 'Our chili' }, CHILI));
  const writtenText = setValue.mock.calls.join();
  expect([writtenText.includes('Our chili'), writtenText.includes('Pea toast')]).toEqual([
    true,
    false,
  ]);
});
