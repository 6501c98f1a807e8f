import type { Page } from '@playwright/test';
import {
  denyCamera,
  emitWink,
  enableHandsFree,
  openStep,
  pressButton,
  startCooking,
} from '../../../test/acceptance/harness/cook-mode.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import {
  advanceClock,
  openPreparationPage,
  openTimedStep,
  runTwoTimers,
} from '../support/cook-actions.ts';
import { disableToastTimeout } from '../support/disable-toast-timeout.ts';
import { scrollToText } from '../support/interactions.ts';

const LONG_STEP_TEXT =
  'Add the tomatoes, garlic, red pepper flakes and salt to the olive oil. Cover and cook on medium-high, shaking the skillet now and then, until the skins split and the juices run, then turn the heat low.';

captureState('cook--get-ready', async ({ device }) => {
  await openPreparationPage(device);
});

captureState('cook--step', async ({ device }) => {
  await openStep(await openPreparationPage(device), 3);
});

captureState('cook--short-step', async ({ device }) => {
  await openStep(await openPreparationPage(device), 2);
});

captureState('cook--timers', async ({ device }) => {
  await enableHandsFree(await runTwoTimers(device));
});

captureState('cook--timer-scheduled', async ({ device }) => {
  const page = await openPreparationPage(device);
  await enableHandsFree(page);
  await emitWink(page, 'right');
  await page.getByText('Timer starts in').waitFor();
});

async function waitForWater(device: Device): Promise<Page> {
  const page = await runTwoTimers(device);
  await enableHandsFree(page);
  await emitWink(page, 'right');
  await page.getByText('Wait for the Boil water timer').waitFor();
  return page;
}

captureState('cook--waiting', async ({ device }) => {
  await waitForWater(device);
});

captureState('cook--ringing', async ({ device }) => {
  const page = await waitForWater(device);
  await advanceClock(page, 240);
  await page.getByText('Wink either eye').waitFor();
});

captureState('cook--silenced', async ({ device }) => {
  const page = await waitForWater(device);
  await advanceClock(page, 240);
  await page.getByText('Wink either eye').waitFor();
  await disableToastTimeout(device);
  await emitWink(page, 'left');
  await page.getByText('silenced').waitFor();
});

captureState('cook--timed-step', async ({ device }) => {
  await runTwoTimers(device);
});

captureState('cook--cleanup', async ({ device }) => {
  await runTwoTimers(device);
  await scrollToText(device, 'While you wait');
});

captureState('cook--reading-ahead', async ({ device }) => {
  const page = await openPreparationPage(device);
  await enableHandsFree(page);
  await openStep(page, 3);
});

captureState('cook--batch', async ({ device }) => {
  await device.signIn({ profile: { defaultServings: 12 } });
  await startCooking(device, 'chicken-adobo');
  await openStep(device.page, 2);
});

captureState('cook--ingredients', async ({ device }) => {
  await pressButton(await runTwoTimers(device), 'All ingredients');
  await device.page.getByRole('checkbox').first().click();
});

captureState('cook--timer-sheet', async ({ device }) => {
  const page = await runTwoTimers(device);
  await page.getByRole('button', { name: /^Boil water timer/ }).click();
  await page.getByRole('button', { name: 'Back to cooking' }).waitFor();
});

async function expireTimerOnRecipe(device: Device): Promise<Page> {
  const page = await runTwoTimers(device);
  await pressButton(page, 'Leave Cook Mode');
  await pressButton(page, 'Finish later');
  await advanceClock(page, 240);
  await page.getByRole('button', { name: 'Dismiss Boil water timer' }).waitFor();
  return page;
}

captureState('recipe--timer-expired', async ({ device }) => {
  await expireTimerOnRecipe(device);
});

captureState('recipe--timer-expired-in-sheet', async ({ device }) => {
  await pressButton(await expireTimerOnRecipe(device), 'Add to plan');
});

captureState('cook--timers-expired', async ({ device }) => {
  const page = await runTwoTimers(device);
  await advanceClock(page, 400);
  await page.getByRole('button', { name: 'Dismiss timer' }).waitFor();
});

captureState('cook--long-step', async ({ device }) => {
  await device.signIn();
  await device.page.evaluate((text) => {
    const recipe = window.preview.client.store
      .getState()
      .catalog.find(({ id }) => id === 'burst-tomato-spaghetti');
    if (!recipe || recipe.requiresEntitlement)
      throw new Error('The catalog lacks burst-tomato-spaghetti.');
    const ingredients = recipe.ingredients.slice(1, 6).map(({ key }) => ({ key, fraction: 1 }));
    for (const step of recipe.strategies.quickest.steps) Object.assign(step, { text, ingredients });
  }, LONG_STEP_TEXT);
  await startCooking(device);
  await openTimedStep(device.page);
  await pressButton(device.page, 'Start timer');
  await advanceClock(device.page, 125);
});

captureState('cook--all-steps', async ({ device }) => {
  await pressButton(await runTwoTimers(device), 'All steps');
});

captureState('cook--camera-denied', async ({ device }) => {
  const page = await openPreparationPage(device);
  await openTimedStep(page);
  await denyCamera(page);
  await page.getByRole('switch', { name: 'Hands-free' }).click();
});

captureState('cook--camera-error', async ({ device }) => {
  const page = await runTwoTimers(device);
  await pressButton(page, 'Pause timer');
  await enableHandsFree(page);
  await page.evaluate(() => window.preview.fakes.camera.emitError());
});

captureState('cook--no-face', async ({ device }) => {
  const page = await runTwoTimers(device);
  await enableHandsFree(page);
  await page.evaluate(() => window.preview.fakes.camera.store.setState({ isFaceVisible: false }));
  await advanceClock(page, 10);
  await page.getByText('Can’t see your face').waitFor();
});

for (const permission of ['denied', 'inexact'] as const) {
  captureState(`cook--notifications-${permission}`, async ({ device }) => {
    await device.page.evaluate(
      (state) => window.preview.fakes.timerNotifier.store.setState(state),
      { permission },
    );
    await openPreparationPage(device);
  });
}
