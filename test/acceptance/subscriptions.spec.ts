import { expect } from '@playwright/test';
import type { Device } from './harness/device.ts';
import { test } from './harness/fixtures.ts';
import { signInToNewHousehold, simulateStoreEvent } from './harness/subscriptions.ts';

const RECIPE_TITLE = 'Steak au Poivre';

function getRecipeCard({ page }: Device) {
  return page.getByRole('button', { name: RECIPE_TITLE }).filter({ hasText: RECIPE_TITLE });
}

async function expectBadge(device: Device, name: 'Signature' | 'Signature, locked') {
  await expect(getRecipeCard(device).getByRole('img', { name, exact: true })).toBeVisible();
}

async function searchSignatureRecipe(device: Device) {
  await device.navigate('/browse');
  await device.page.getByRole('searchbox').fill(RECIPE_TITLE);
}

async function createEntitledHousehold(freeMember: Device, subscriber: Device) {
  await signInToNewHousehold(freeMember, subscriber);
  await simulateStoreEvent(subscriber, 'trial');
  await searchSignatureRecipe(freeMember);
  await expectBadge(freeMember, 'Signature');
}

test('acceptance 11: a member’s subscription unlocks a free member’s signature recipes', async ({
  device: freeMember,
  openDevice,
}) => {
  const subscriber = await openDevice();
  await signInToNewHousehold(freeMember, subscriber);
  await searchSignatureRecipe(freeMember);
  await expectBadge(freeMember, 'Signature, locked');

  await searchSignatureRecipe(subscriber);
  await getRecipeCard(subscriber).click();
  await subscriber.page.getByRole('button', { name: 'Start 14-day free trial' }).click();

  await expectBadge(freeMember, 'Signature');
  await getRecipeCard(freeMember).click();
  await expect(freeMember.page.getByRole('button', { name: 'Start cooking' })).toBeVisible();
});

test('signature recipes lock when the subscription lapses', async ({
  device: freeMember,
  openDevice,
}) => {
  const subscriber = await openDevice();
  await createEntitledHousehold(freeMember, subscriber);

  await simulateStoreEvent(subscriber, 'lapse');

  await expectBadge(freeMember, 'Signature, locked');
});

test('signature recipes lock when the subscriber leaves', async ({
  device: freeMember,
  openDevice,
}) => {
  const subscriber = await openDevice();
  await createEntitledHousehold(freeMember, subscriber);

  await subscriber.navigate('/household');
  await subscriber.page.getByRole('button', { name: 'Leave household' }).click();
  await subscriber.page.getByRole('alertdialog').getByRole('button', { name: 'Leave' }).click();
  await freeMember.page.getByRole('alertdialog').getByRole('button', { name: 'Not now' }).click();

  await expectBadge(freeMember, 'Signature, locked');
});
