import { expect } from '@playwright/test';
import {
  denyCamera,
  emitWink,
  enableHandsFree,
  getStepHeading,
  openStep,
  pressButton,
  startCooking,
} from './harness/cook-mode.ts';
import { test } from './harness/fixtures.ts';

test.describe('on step 2', () => {
  test.beforeEach(async ({ device }) => {
    await device.signIn();
    await startCooking(device);
    await openStep(device.page, 2);
  });

  test('acceptance 4: a right wink on step 2 shows step 3', async ({ device: { page } }) => {
    await enableHandsFree(page);

    await emitWink(page, 'right');

    await expect(getStepHeading(page, 3)).toBeVisible();
  });

  test('acceptance 4: a blink does not change the step', async ({ device: { page } }) => {
    await enableHandsFree(page);

    await page.evaluate(() => window.preview.fakes.camera.emitBlink());

    await expect(getStepHeading(page, 2)).toBeVisible();
    // The wink after the blink reaches step 3 only if the blink moved no step.
    await emitWink(page, 'right');
    await expect(getStepHeading(page, 3)).toBeVisible();
  });

  test.describe('with the camera denied', () => {
    test.beforeEach(async ({ device: { page } }) => {
      await denyCamera(page);
      await page.getByRole('switch', { name: 'Hands-free' }).click();
    });

    test('acceptance 5: the settings hint shows', async ({ device: { page } }) => {
      await expect(page.getByText('Enable camera in settings')).toBeVisible();
    });

    test('acceptance 5: the buttons still change the step', async ({ device: { page } }) => {
      await pressButton(page, 'Next');
      await expect(getStepHeading(page, 3)).toBeVisible();
      await pressButton(page, 'Back');
      await expect(getStepHeading(page, 2)).toBeVisible();
    });
  });
});

test('a double tap on Finish does not mark the recipe cooked', async ({ device }) => {
  const { page } = device;
  await device.signIn();
  await startCooking(device);
  await pressButton(page, 'All steps');
  await page
    .getByRole('button', { name: /^Step \d+\./ })
    .last()
    .click();

  await page.getByRole('button', { name: 'Finish' }).dblclick({ delay: 60 });

  await expect(page.getByRole('heading', { name: 'Dinner is ready' })).toBeVisible();
});

test("a double tap on a sheet's button does not press the button beneath it", async ({
  device,
}) => {
  const { page } = device;
  await device.signIn();
  await startCooking(device);
  await pressButton(page, 'Let’s cook');
  await pressButton(page, 'Start timer');
  await pressButton(page, 'Next');
  await page.getByRole('button', { name: /^Boil water timer/ }).click();

  await page.getByRole('button', { name: 'Back to cooking' }).dblclick({ delay: 60 });

  await expect(getStepHeading(page, 2)).toBeVisible();
});
