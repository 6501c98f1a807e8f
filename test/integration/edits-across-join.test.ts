import { listActiveRows } from '@weeknight/core/rows/table.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { describe, expect, test } from 'vitest';
import { buildAddItem, buildDeleteItem, buildSaveRecipe } from '../support/mutations.ts';
import {
  createOwnerDevice,
  createSecondDevice,
  createSignedInDevice,
} from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

interface JoinScenario {
  householdEdits?: Mutation[];
  personalEdits: Mutation[];
  /** One group, which a second device of the new member sends after the join. */
  queuedEdits: Mutation[];
  includesListAndPlan?: boolean;
}

/** Returns the household's rows. */
async function joinWithQueuedEdits(scenario: JoinScenario) {
  const { householdEdits, personalEdits, queuedEdits, includesListAndPlan = true } = scenario;
  const owner = await createOwnerDevice(server);
  const device = await createSignedInDevice(server, { isSubscribed: true });
  if (householdEdits) await owner.commitMutations(...householdEdits);
  await device.commitMutations(...personalEdits);
  const secondDevice = await createSecondDevice(server, device);
  secondDevice.disconnect();
  secondDevice.client.applyMutations(queuedEdits);
  await device.client.households.joinHousehold(owner.household.inviteCode, includesListAndPlan);
  await secondDevice.reconnect();
  return secondDevice.state.sharedRows;
}

describe('a queued edit of a row that both scopes had', () => {
  test('keeps the household’s part of a recipe’s note', async () => {
    const fields = { type: 'setRecipeFeedback', id: 'tacos' } as const;
    const { recipeFeedback } = await joinWithQueuedEdits({
      householdEdits: [{ ...fields, note: 'Add lime' }],
      personalEdits: [{ ...fields, note: 'Less salt' }],
      queuedEdits: [{ ...fields, note: 'No salt', seenNote: 'Less salt' }],
    });
    expect(recipeFeedback.get('tacos')!.note).toBe('Add lime\nNo salt');
  });

  test('keeps the household’s part of a food’s note', async () => {
    const fields = { type: 'updateFoodSettings', foodKey: 'milk' } as const;
    const { foodSettings } = await joinWithQueuedEdits({
      householdEdits: [{ ...fields, changes: { note: 'lactose-free' } }],
      personalEdits: [{ ...fields, changes: { note: 'whole' } }],
      queuedEdits: [{ ...fields, changes: { note: 'skim' }, seenNote: 'whole' }],
    });
    expect(foodSettings.get('milk')!.note).toBe('lactose-free, skim');
  });

  test('keeps the household’s components of a food declaration', async () => {
    const fields = { type: 'declareFood', id: 'rub', name: 'rub' } as const;
    const { foodDeclarations } = await joinWithQueuedEdits({
      householdEdits: [{ ...fields, components: ['peanut'] }],
      personalEdits: [{ ...fields, components: ['soy'] }],
      queuedEdits: [{ ...fields, components: ['sesame'], seenComponents: ['soy'] }],
    });
    expect(foodDeclarations.get('rub')!.components).toEqual(['peanut', 'sesame']);
  });

  test('keeps those components through a deletion and its Undo', async () => {
    const fields = { type: 'declareFood', id: 'rub', name: 'rub' } as const;
    const { foodDeclarations } = await joinWithQueuedEdits({
      householdEdits: [{ ...fields, components: ['peanut'] }],
      personalEdits: [{ ...fields, components: ['soy'] }],
      queuedEdits: [
        { type: 'deleteFoodDeclaration', id: 'rub', seenComponents: ['soy'] },
        { ...fields, components: ['soy'], seenComponents: ['soy'] },
      ],
    });
    expect(foodDeclarations.get('rub')!.components).toEqual(['peanut', 'soy']);
  });
});

describe('a queued Undo of a deletion that preceded the join', () => {
  const ITEM_EDITS = [buildAddItem('milk'), buildDeleteItem('milk')];
  const ITEM_UNDO: Mutation = {
    type: 'updateManualItems',
    ids: ['milk'],
    changes: { deleted: false },
  };
  const RECIPE_ID = crypto.randomUUID();
  const RECIPE_EDITS: Mutation[] = [
    buildSaveRecipe('Pea toast', RECIPE_ID),
    { type: 'setRecipeDeleted', id: RECIPE_ID, deleted: true },
  ];
  const RECIPE_UNDO: Mutation = { type: 'setRecipeDeleted', id: RECIPE_ID, deleted: false };

  test('restores an item in the household', async () => {
    const { manualItems } = await joinWithQueuedEdits({
      personalEdits: ITEM_EDITS,
      queuedEdits: [ITEM_UNDO],
    });
    expect(listActiveRows(manualItems)).toMatchObject([{ name: 'milk' }]);
  });

  test('restores a recipe in the household, also after a join without the list', async () => {
    const { importedRecipes } = await joinWithQueuedEdits({
      personalEdits: RECIPE_EDITS,
      queuedEdits: [RECIPE_UNDO],
      includesListAndPlan: false,
    });
    expect(listActiveRows(importedRecipes)).toMatchObject([{ title: 'Pea toast' }]);
  });

  test('gives the household no item of a list that stayed personal', async () => {
    const { manualItems } = await joinWithQueuedEdits({
      personalEdits: [...ITEM_EDITS, ...RECIPE_EDITS],
      queuedEdits: [ITEM_UNDO, RECIPE_UNDO],
      includesListAndPlan: false,
    });
    expect(manualItems.size).toBe(0);
  });
});

test('a queued edit that does not restore a deleted personal item gives the household no tombstone', async () => {
  const { manualItems } = await joinWithQueuedEdits({
    personalEdits: [buildAddItem('milk'), buildDeleteItem('milk')],
    queuedEdits: [{ type: 'updateManualItems', ids: ['milk'], changes: { note: 'whole' } }],
  });
  expect(manualItems.size).toBe(0);
});
