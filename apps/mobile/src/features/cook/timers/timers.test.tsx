import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../test/press-control.ts';
import { restartApp } from '../../../test/render-app.tsx';
import { setAppState } from '../../../test/set-app-state.ts';
import { findStepHeading, pressDialogButton } from '../test/render-cook-mode.ts';
import { renderRunningTimer } from '../test/render-running-timer.ts';

test('a paused timer keeps its remaining time', async () => {
  const { setElapsedSeconds } = await renderRunningTimer();
  setElapsedSeconds(80);
  await pressControl('button', 'Pause timer');
  setElapsedSeconds(400);

  await pressControl('button', 'Resume timer');

  expect(screen.getByText('6:40')).toBeVisible();
});

test.each([
  { label: 'Add 1 minute', expected: '7:40' },
  { label: 'Reset timer', expected: '8:00' },
])('"$label" after 80 of 480 seconds shows $expected', async ({ label, expected }) => {
  const { setElapsedSeconds } = await renderRunningTimer();
  setElapsedSeconds(80);
  await screen.findByText('6:40');

  await pressControl('button', label);

  expect(screen.getByText(expected)).toBeVisible();
});

test('two timers run at once and show by name on a later step', async () => {
  const { setElapsedSeconds } = await renderRunningTimer();
  await pressControl('button', 'Next');
  await pressControl('button', 'Next');
  await pressControl('button', 'Start timer');
  await pressControl('button', 'Next');

  setElapsedSeconds(60);

  expect(await screen.findByRole('button', { name: 'Spaghetti timer, 7:00' })).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Sauce timer, 4:00' })).toBeVisible();
});

test('Next names the timer that the next step must wait for', async () => {
  await renderRunningTimer();
  await pressControl('button', 'Next');

  await pressControl('button', 'Next');

  expect(screen.getByRole('button', { name: 'Next' })).toHaveTextContent(/After Spaghetti timer/);
});

test("a timer's chip opens its controls and keeps the step", async () => {
  await renderRunningTimer();
  await pressControl('button', 'Next');

  await pressControl('button', 'Spaghetti timer, 8:00');
  await pressControl('button', 'Add 1 minute');
  await pressControl('button', 'Back to cooking');

  expect(await findStepHeading(2)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Spaghetti timer, 9:00' })).toBeVisible();
});

test('the bar on the tabs leads back to the current step', async () => {
  const { app } = await renderRunningTimer();
  await pressControl('button', 'Next');
  await pressControl('button', 'Leave Cook Mode');
  await pressDialogButton(app, 'Finish later');

  await pressControl('button', 'Spaghetti timer, 8:00');
  await pressControl('button', 'Back to cooking');

  expect(await findStepHeading(2)).toBeVisible();
});

test('a timer chimes while a tab is showing', async () => {
  const { app, setElapsedSeconds } = await renderRunningTimer();
  await pressControl('button', 'Leave Cook Mode');
  await pressDialogButton(app, 'Finish later');

  setElapsedSeconds(480);

  await waitFor(() => expect(app.fakes.alertPlayer.chimeCount).toBeGreaterThan(0));
});

test.each(['/recipe/chicken-adobo', '/filters'])(
  'a timer that expires shows on %s',
  async (path) => {
    const { app, setElapsedSeconds } = await renderRunningTimer();
    await restartApp(app, path);

    setElapsedSeconds(480);

    expect(
      await screen.findByRole('button', { name: 'Dismiss Spaghetti timer' }),
    ).toBeOnTheScreen();
  },
);

test('a timer that expired in the background does not chime again on return', async () => {
  const { app, setElapsedSeconds } = await renderRunningTimer();
  await setAppState('background');
  setElapsedSeconds(490);

  await setAppState('active');

  expect(await screen.findByText('Time’s up')).toBeVisible();
  expect(app.fakes.alertPlayer.chimeCount).toBe(0);
});

test('a late return to a screen without the bar shows the expired timer', async () => {
  const { app, setElapsedSeconds } = await renderRunningTimer();
  await restartApp(app, '/cooking-history');
  await setAppState('background');
  setElapsedSeconds(900);

  await setAppState('active');

  expect(await screen.findByRole('button', { name: 'Dismiss Spaghetti timer' })).toBeOnTheScreen();
});

test('a timer that expired minutes ago shows without a chime', async () => {
  const { app, setElapsedSeconds } = await renderRunningTimer();

  setElapsedSeconds(900);

  expect(await screen.findByText('Time’s up')).toBeVisible();
  expect(app.fakes.alertPlayer.chimeCount).toBe(0);
});

test('dismissing an expired timer removes it from other steps', async () => {
  const { setElapsedSeconds } = await renderRunningTimer();
  await pressControl('button', 'Next');
  setElapsedSeconds(480);

  await pressControl('button', 'Dismiss Spaghetti timer');

  await waitFor(() => expect(screen.queryByText('Time’s up')).toBeNull());
});

describe('15 hours after a timer expired on Home', () => {
  beforeEach(async () => {
    const { app, setElapsedSeconds } = await renderRunningTimer();
    await restartApp(app);
    setElapsedSeconds(480);
    await screen.findByText('Time’s up');
    await setAppState('background');
    setElapsedSeconds(15 * 3600);
    await setAppState('active');
  });

  test('the timer is gone', () => {
    expect(screen.queryByText('Time’s up')).toBeNull();
  });

  test('the session resumes at its step', async () => {
    await pressControl('button', /^Resume cooking/);

    expect(await findStepHeading(1)).toBeVisible();
  });
});

/** `Text` builds a new style array on every render, so its identity reveals a render. */
function captureTextStyles() {
  return new Set(screen.getAllByText(/./).map((text) => text.props.style));
}

test('a ticking timer re-renders only itself', async () => {
  const { setElapsedSeconds } = await renderRunningTimer();
  const stylesBeforeTick = captureTextStyles();

  setElapsedSeconds(1);
  await screen.findByText('7:59');

  const renderedTexts = screen
    .getAllByText(/./)
    .filter((text) => !stylesBeforeTick.has(text.props.style));
  expect(renderedTexts.map((text) => text.props.children)).toEqual(['7:59', 'Pause']);
});
