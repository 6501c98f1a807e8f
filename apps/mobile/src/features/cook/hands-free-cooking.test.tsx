import { act, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_APP_CONFIG } from '@weeknight/core/api/app-config.ts';
import { pressControl } from '../../test/press-control.ts';
import { setAppState } from '../../test/set-app-state.ts';
import {
  emitWink,
  enableHandsFree,
  findStepHeading,
  pressDialogButton,
  renderCookMode,
} from './test/render-cook-mode.ts';

async function renderHandsFree(stepNumber?: number) {
  const app = await renderCookMode({ stepNumber });
  await enableHandsFree(app);
  return app;
}

test('acceptance 4: a right wink on step 2 shows step 3, and a blink changes nothing', async () => {
  const app = await renderHandsFree(2);

  await emitWink(app, 'right');
  expect(await findStepHeading(3)).toBeVisible();

  await act(() => app.fakes.camera.emitBlink());
  expect(await findStepHeading(3)).toBeVisible();
});

test('a left wink shows the previous step', async () => {
  const app = await renderHandsFree(2);

  await emitWink(app, 'left');

  expect(await findStepHeading(1)).toBeVisible();
});

test('a wink is confirmed on its button', async () => {
  const app = await renderHandsFree(2);

  await emitWink(app, 'right');

  expect(screen.getByRole('button', { name: 'Next' })).toHaveTextContent(/Got it/);
});

test('a timed step announces its timer and then starts it', async () => {
  const { fakes } = await renderHandsFree(1);
  await screen.findByText(/^Timer starts in 0:/);

  fakes.clock.advanceTime(30_000);

  expect(await screen.findByRole('button', { name: 'Pause timer' })).toBeVisible();
});

test('a timer that is about to start has its notification when the app goes to the background', async () => {
  const { fakes } = await renderHandsFree(1);

  await setAppState('background');

  expect(fakes.timerNotifier.getNotifications()).toMatchObject([{ title: 'Spaghetti: time’s up' }]);
});

test('a step says which timer it waits for', async () => {
  const app = await renderHandsFree(1);

  for (const stepNumber of [2, 3, 4]) {
    app.fakes.clock.advanceTime(15_000);
    await emitWink(app, 'right');
    await findStepHeading(stepNumber);
  }

  expect(screen.getByText('Wait for the Spaghetti timer first.')).toBeVisible();
});

test('a wink silences a ringing timer, as the screen says, and keeps the step', async () => {
  const app = await renderHandsFree(1);
  app.fakes.clock.advanceTime(510_000);
  await screen.findByText('Wink either eye to silence it');

  await emitWink(app, 'right');

  expect(await screen.findByText('Spaghetti: silenced')).toBeVisible();
  expect(app.fakes.alertPlayer.stopCount).toBe(1);
  expect(await findStepHeading(1)).toBeVisible();
});

test('"Finish later" during the countdown starts no timer', async () => {
  const app = await renderHandsFree(1);
  await screen.findByText(/^Timer starts in/);

  await pressControl('button', 'Leave Cook Mode');
  app.fakes.clock.advanceTime(60_000);
  await pressDialogButton(app, 'Finish later');

  expect(app.fakes.timerNotifier.getNotifications()).toEqual([]);
});

test('a wink never marks the recipe cooked', async () => {
  const app = await renderHandsFree(4);
  await emitWink(app, 'right');
  await screen.findByRole('button', { name: 'Mark cooked' });

  await emitWink(app, 'right');

  expect(screen.getByRole('button', { name: 'Mark cooked' })).toBeVisible();
});

test('winking past unstarted timers to the end does not call the recipe ready', async () => {
  const app = await renderHandsFree(1);
  for (const stepNumber of [2, 3, 4]) {
    await emitWink(app, 'right');
    await findStepHeading(stepNumber);
  }

  await emitWink(app, 'right');

  expect(await screen.findByRole('heading', { name: 'That’s every step' })).toBeVisible();
});

test("the server's hold time replaces the bundled one", async () => {
  const app = await renderHandsFree(2);
  const gesture_thresholds = { ...DEFAULT_APP_CONFIG.gesture_thresholds, holdMs: 600 };
  await act(() =>
    app.client.store.setState({ config: { ...DEFAULT_APP_CONFIG, gesture_thresholds } }),
  );

  await emitWink(app, 'right', 300);
  await emitWink(app, 'right', 800);

  expect(await findStepHeading(3)).toBeVisible();
});

test('a hint shows from 10 seconds without a face until the face returns', async () => {
  const { fakes } = await renderHandsFree(2);

  fakes.clock.advanceTime(10_000);
  expect(await screen.findByText(/Can’t see your face/)).toBeVisible();

  fakes.camera.emitOpenEyes(100);
  await waitFor(() => expect(screen.queryByText(/Can’t see your face/)).toBeNull());
});
