import type { Page } from '@playwright/test';
import { simulateReturnToApp } from '../../../dev/preview/control-panel/simulate-return-to-app.ts';
import {
  enableHandsFree,
  openStep,
  pressButton,
  startCooking,
} from '../../../test/acceptance/harness/cook-mode.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import { advanceClock, openPreparationPage, runTwoTimers } from '../support/cook-actions.ts';
import { openSamplePlan } from '../support/open-plan.ts';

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

captureState('cook--finish-after-reading-ahead', async ({ device }) => {
  const page = await openPreparationPage(device);
  await enableHandsFree(page);
  await openFinishPage(page);
});

captureState('cook--other-session-finished', async ({ device }) => {
  await openFinishPage(await openPreparationPage(device));
  await leaveToHome(device);
  await device.navigate('/recipe/shakshuka-with-feta');
  await pressButton(device.page, 'Start cooking');
  await device.page.getByRole('alertdialog').waitFor();
});

captureState('cook--move-planned-entry', async ({ device }) => {
  await openSamplePlan(device);
  await startCooking(device, 'shakshuka-with-feta');
  await openFinishPage(device.page);
  await pressButton(device.page, 'Mark cooked');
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

captureState('home--cooking-planned-entry', async ({ device }) => {
  await openSamplePlan(device);
  await pressButton(device.page, 'Cook');
  await openStep(device.page, 2);
  await leaveToHome(device);
});

captureState('home--cooking-next-day', async ({ device }) => {
  const page = await runTwoTimers(device);
  await leaveToHome(device);
  await advanceClock(page, 15 * 3600);
  await page.evaluate(simulateReturnToApp);
  await page.getByRole('button', { name: /^Boil water timer/ }).waitFor({ state: 'hidden' });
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
