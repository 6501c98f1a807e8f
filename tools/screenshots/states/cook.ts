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

const LONG_STEP_TEXT =
  'Add the tomatoes, garlic, red pepper flakes and salt to the olive oil. Cover and cook on medium-high, shaking the skillet now and then, until the skins split and the juices run, then turn the heat low.';

function advanceClock(page: Page, seconds: number): Promise<void> {
  return page.evaluate(
    (durationMs) => window.preview.fakes.clock.advanceTime(durationMs),
    seconds * 1000,
  );
}

async function openPreparationPage(device: Device): Promise<Page> {
  await device.signIn();
  await startCooking(device);
  return device.page;
}

/** Opens step 4 while the timer of step 1 runs. */
async function openTimedStep(page: Page): Promise<void> {
  await pressButton(page, 'Let’s cook');
  await pressButton(page, 'Start timer');
  await advanceClock(page, 120);
  await openStep(page, 4);
}

async function runTwoTimers(device: Device): Promise<Page> {
  const page = await openPreparationPage(device);
  await openTimedStep(page);
  await pressButton(page, 'Start timer');
  await advanceClock(page, 125);
  return page;
}

async function returnToHome(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.router.dismissTo('/'));
  await page.getByRole('heading', { name: 'This Week' }).waitFor();
}

async function leaveToHome(device: Device): Promise<void> {
  await pressButton(device.page, 'Leave Cook Mode');
  await pressButton(device.page, 'Finish later');
  await returnToHome(device.page);
}

async function openFinishPage(page: Page): Promise<void> {
  await pressButton(page, 'All steps');
  await page
    .getByRole('button', { name: /^Step \d+\./ })
    .last()
    .click();
  await pressButton(page, 'Finish');
}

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

captureState('cook--leave', async ({ device }) => {
  await pressButton(await runTwoTimers(device), 'Leave Cook Mode');
});

captureState('cook--finish', async ({ device }) => {
  await openFinishPage(await openPreparationPage(device));
});

captureState('cook--finish-with-timers', async ({ device }) => {
  await openFinishPage(await runTwoTimers(device));
});

captureState('cook--mark-with-running-timer', async ({ device }) => {
  await openFinishPage(await runTwoTimers(device));
  await pressButton(device.page, 'Mark cooked');
  await device.page.getByRole('alertdialog').waitFor();
});

captureState('cook--other-session-active', async ({ device }) => {
  await runTwoTimers(device);
  await leaveToHome(device);
  await device.navigate('/recipe/shakshuka-with-feta');
  await pressButton(device.page, 'Start cooking');
  await device.page.getByRole('alertdialog').waitFor();
});

captureState('cook--no-session', async ({ device }) => {
  await device.signIn();
  await device.navigate('/cook');
});

captureState('home--cooking', async ({ device }) => {
  await runTwoTimers(device);
  await leaveToHome(device);
});

captureState('home--timer-expired', async ({ device }) => {
  const page = await runTwoTimers(device);
  await leaveToHome(device);
  await advanceClock(page, 240);
  await page.getByRole('button', { name: 'Dismiss Boil water timer' }).waitFor();
});

captureState('cooking-history--empty', async ({ device }) => {
  await device.signIn();
  await device.navigate('/cooking-history');
});

captureState('cooking-history--full', async ({ device }) => {
  await device.signIn();
  for (const recipeId of ['shakshuka-with-feta', 'smoky-chicken-tacos', 'burst-tomato-spaghetti']) {
    await advanceClock(device.page, 2 * 24 * 3600);
    await startCooking(device, recipeId);
    await openFinishPage(device.page);
    await pressButton(device.page, 'Mark cooked');
    await pressButton(device.page, 'Skip');
    await device.page.getByRole('button', { name: 'Start cooking' }).waitFor();
    await returnToHome(device.page);
  }
  await device.navigate('/cooking-history');
  await device.page.getByText('this month').waitFor();
});
