import { expect } from '@playwright/test';
import { test } from './harness/fixtures.ts';

test.beforeEach(async ({ device }) => {
  await device.signIn({ profile: { units: 'metric' } });
  await device.page.getByRole('tab', { name: 'Browse' }).click();
  await device.page.getByRole('searchbox', { name: 'Search recipes' }).fill('pasta e ceci');
  await device.page.getByRole('button', { name: /^Pasta e Ceci/ }).click();
});

test('acceptance 2: 200 g of pasta for 4 becomes 300 g for 6', async ({ device: { page } }) => {
  await expect(page.getByText('200 g ditalini')).toBeVisible();

  await page.getByRole('button', { name: 'Increase servings' }).click();
  await page.getByRole('button', { name: 'Increase servings' }).click();

  await expect(page.getByText('6 servings')).toBeVisible();
  await expect(page.getByText('300 g ditalini')).toBeVisible();
});

test('acceptance 6: Dish Saver changes the steps, equipment and total time', async ({
  device: { page },
}) => {
  const selectedStrategy = page.getByRole('radio', { checked: true });
  const steps = page.getByRole('list', { name: 'Steps' });
  await expect(selectedStrategy).toHaveText('Quickest19 min1 pan, 1 board, 1 bowl');
  await expect(steps).toContainText('Finely chop the garlic');

  await page.getByRole('radio', { name: 'Dish Saver' }).click();

  await expect(selectedStrategy).toHaveText('Dish Saver28 min1 pan');
  await expect(steps).toContainText('Smash and peel the garlic');
  await expect(steps).not.toContainText('Finely chop the garlic');
});
