import { act, screen, waitFor } from '@testing-library/react-native';
import type { NotificationPermission } from '../../../services/timer-notifier.ts';
import { pressControl } from '../../../test/press-control.ts';
import { renderApp, restartApp } from '../../../test/render-app.tsx';
import { setAppState } from '../../../test/set-app-state.ts';
import { findStepHeading, renderCookMode } from '../test/render-cook-mode.ts';
import { renderRunningTimer } from '../test/render-running-timer.ts';

function renderWithPermission(permission: NotificationPermission) {
  return renderCookMode({
    prepare: ({ fakes }) => fakes.timerNotifier.store.setState({ permission }),
  });
}

describe('a 480-second timer in an app that is terminated at 60 seconds', () => {
  test('keeps its notification, due at 480 seconds', async () => {
    const { app, startTime, setElapsedSeconds } = await renderRunningTimer();
    setElapsedSeconds(60);

    await screen.unmount();

    expect(app.fakes.timerNotifier.getNotifications()).toMatchObject([
      { title: 'Spaghetti: time’s up', dueTime: startTime + 480_000 },
    ]);
  });

  test('has 180 seconds left and the same due time when reopened at 300 seconds', async () => {
    const { app, startTime, setElapsedSeconds } = await renderRunningTimer();
    setElapsedSeconds(60);
    await screen.unmount();

    setElapsedSeconds(300);
    await renderApp({ path: '/cook', session: null, fakes: app.fakes });

    expect(await screen.findByText('3:00')).toBeVisible();
    expect(app.fakes.timerNotifier.getNotifications()).toMatchObject([
      { dueTime: startTime + 480_000 },
    ]);
  });
});

test('pausing a timer cancels its notification', async () => {
  const { app } = await renderRunningTimer();

  await pressControl('button', 'Pause timer');

  expect(app.fakes.timerNotifier.getNotifications()).toEqual([]);
});

test('extending a timer moves its notification', async () => {
  const { app, startTime } = await renderRunningTimer();

  await pressControl('button', 'Add 1 minute');

  expect(app.fakes.timerNotifier.getNotifications()).toMatchObject([
    { dueTime: startTime + 540_000 },
  ]);
});

test('signing out cancels every notification', async () => {
  const { app } = await renderRunningTimer();

  await act(() => app.client.signOut());

  expect(app.fakes.timerNotifier.getNotifications()).toEqual([]);
});

test('a tapped notification opens the current step from Home', async () => {
  const { app } = await renderRunningTimer();
  const { timerNotifier } = app.fakes;
  await pressControl('button', 'Next');
  await restartApp(app);
  await screen.findByText('Resume cooking');

  await act(() => timerNotifier.tapNotification(timerNotifier.getNotifications()[0]!));

  expect(await findStepHeading(2)).toBeVisible();
});

test('a notification that launches the app opens the current step', async () => {
  const { app, setElapsedSeconds } = await renderRunningTimer();
  const { timerNotifier } = app.fakes;
  await pressControl('button', 'Next');
  await screen.unmount();

  setElapsedSeconds(600);
  timerNotifier.tapNotification(timerNotifier.getNotifications()[0]!);
  await renderApp({ session: null, fakes: app.fakes });

  expect(await findStepHeading(2)).toBeVisible();
});

test('denied notifications are explained, with a link to the system settings', async () => {
  const { fakes } = await renderWithPermission('denied');
  await screen.findByText(/^Notifications are off/);

  await pressControl('button', 'Turn on');

  expect(fakes.linkOpener.getOpenedUrl()).toBe('app-settings:');
});

test('the exact alarm explanation disappears on return from granting the permission', async () => {
  await renderWithPermission('inexact');
  await screen.findByText(/timers can ring late/);

  await pressControl('button', 'Allow');
  await setAppState('active');

  await waitFor(() => expect(screen.queryByText(/timers can ring late/)).toBeNull());
});

test('the explanation of denied notifications leaves the steps uncovered', async () => {
  await renderWithPermission('denied');
  await screen.findByText(/^Notifications are off/);

  await pressControl('button', 'Let’s cook');

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

test('silent mode is explained only once', async () => {
  const app = await renderWithPermission('granted');
  await screen.findByText(/^On silent/);
  await pressControl('button', 'Got it');

  await restartApp(app, '/cook');
  await pressControl('checkbox', /spaghetti/);

  expect(screen.queryByText(/^On silent/)).toBeNull();
});

test('notifications do not alert in the foreground while the app sounds its own alarm', async () => {
  const { app } = await renderRunningTimer();

  expect(app.fakes.timerNotifier.store.getState().areForegroundAlertsEnabled).toBe(false);
});
