import { expect } from '@playwright/test';
import { addCalendarDays, getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { buildAddItems } from '@weeknight/mobile/features/grocery/test/sample-mutations.ts';
import { buildAddMutation } from '@weeknight/mobile/features/plan/test/plan-scenario.ts';
import type { Device } from './harness/device.ts';
import { test } from './harness/fixtures.ts';

async function addRecipeToList(device: Device, recipeId: string) {
  await device.navigate(`/recipe/${recipeId}`);
  await device.page.getByRole('button', { name: /grocery list/ }).click();
  await device.page.getByRole('button', { name: 'Back' }).click();
}

function getGroceriesTab({ page }: Device) {
  return page.getByRole('tab', { name: 'Groceries' });
}

test('acceptance 3: 1 cup and 250 ml of milk merge into 490 ml with both sources', async ({
  device,
}) => {
  const { page } = device;
  await device.signIn({ profile: { units: 'metric', defaultServings: 4 } });
  await getGroceriesTab(device).click();
  await addRecipeToList(device, 'creamy-mushroom-orzo');
  await addRecipeToList(device, 'smoked-salmon-chowder');

  await expect(page.getByRole('checkbox', { name: /^Milk/ })).toHaveAccessibleName('Milk, 490 ml');
  await page.getByRole('button', { name: 'Edit Milk' }).click();
  await expect(page.getByTestId('sheet')).toContainText(/Orzo.*Chowder/);
});

test('acceptance 10: a check reaches another member’s device within 3 s', async ({
  device,
  openDevice,
}) => {
  const { household } = await device.signInToSampleAccount();
  const otherDevice = await openDevice();
  await otherDevice.signIn();
  await otherDevice.page.evaluate(
    (inviteCode) => window.preview.client.households.joinHousehold(inviteCode, false),
    household!.inviteCode,
  );
  await getGroceriesTab(device).click();
  await getGroceriesTab(otherDevice).click();
  await device.applyMutations([{ type: 'setAisleOrder', aisleOrder: ['Dairy and Eggs'] }]);
  const otherCheckbox = otherDevice.page.getByRole('checkbox', { name: /^Eggs/ });
  await expect(otherCheckbox).not.toBeChecked();

  await device.page.getByRole('checkbox', { name: /^Eggs/ }).click();

  await expect(otherCheckbox).toBeChecked({ timeout: 3000 });
});

test('acceptance 12: an item added offline appears at once', async ({ device }) => {
  const { page } = device;
  await device.signIn();
  await getGroceriesTab(device).click();
  await device.setOnline(false);

  await page.getByLabel('Add an item').fill('foil');
  await page.getByLabel('Add an item').press('Enter');

  await expect(page.getByRole('checkbox', { name: 'Foil' })).toBeVisible();
});

test('acceptance 12: an item added offline syncs after reconnecting', async ({
  device,
  openDevice,
}) => {
  const { page } = device;
  const { user } = await device.signIn();
  const otherDevice = await openDevice();
  await otherDevice.signIn({ email: user.email });
  await getGroceriesTab(device).click();
  await getGroceriesTab(otherDevice).click();

  await device.setOnline(false);
  await page.getByLabel('Add an item').fill('foil');
  await page.getByLabel('Add an item').press('Enter');
  await expect(otherDevice.page.getByRole('checkbox', { name: 'Foil' })).toBeHidden();

  await device.setOnline(true);
  await expect(otherDevice.page.getByRole('checkbox', { name: 'Foil' })).toBeVisible();
});

test('a week later, a second device is not asked for the rest of a purchase', async ({
  device,
  openDevice,
}) => {
  const today = getCalendarDate(Date.now());
  const { user } = await device.signIn();
  await device.applyMutations([buildAddMutation(today, 'shakshuka-with-feta')]);
  await getGroceriesTab(device).click();
  await device.page.getByRole('checkbox', { name: /^Garlic/ }).click();

  const otherDevice = await openDevice();
  await otherDevice.page.evaluate(
    (durationMs) => window.preview.fakes.clock.advanceTime(durationMs),
    7 * DAY_MS,
  );
  await otherDevice.signIn({ email: user.email });
  await otherDevice.applyMutations([
    buildAddMutation(addCalendarDays(today, 7), 'shakshuka-with-feta'),
  ]);
  await getGroceriesTab(otherDevice).click();

  await expect(otherDevice.page.getByRole('checkbox', { name: 'Onion (yellow), 1' })).toBeVisible();
  await expect(otherDevice.page.getByRole('checkbox', { name: /^Garlic/ })).toBeHidden();
});

test('a swipe deletes an item, and the tab badge follows', async ({ device }) => {
  const { page } = device;
  await device.signIn();
  await device.applyMutations([buildAddItems('apples', 'lemons')]);
  await getGroceriesTab(device).click();
  await expect(getGroceriesTab(device)).toContainText('2');

  const { x, y, width } = (await page.getByRole('checkbox', { name: 'Apples' }).boundingBox())!;
  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Lemons');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await expect(getGroceriesTab(device)).toContainText('1');
});
