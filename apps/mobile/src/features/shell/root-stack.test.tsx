import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import { screen, userEvent } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp } from '../../test/render-app.tsx';

test('a signed-out user who opens a tab gets the sign-in screen', async () => {
  await renderApp({ session: null, path: '/groceries' });

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('a user who is not onboarded gets the dietary preferences', async () => {
  await renderApp({ session: { profile: { isOnboarded: false } } });

  expect(await screen.findByText('How do you eat?')).toBeOnTheScreen();
});

test('signing in preloads the tabs without a navigation error', async () => {
  const { client, fakes } = await renderApp({ session: null });
  await screen.findByLabelText('Email');
  const consoleError = jest.spyOn(console, 'error');

  await client.startSession(await fakes.devApi.createSession({}));

  await screen.findByText('Your cookbook');
  expect(consoleError).not.toHaveBeenCalled();
});

test('the session survives a restart while the server is unreachable', async () => {
  const app = await renderApp();
  app.fakes.networkMonitor.setOnline(false);

  await restartApp(app);

  expect(await screen.findByRole('heading', { name: 'This Week' })).toBeOnTheScreen();
});

describe('a session that the server revoked', () => {
  async function renderRevokedSession(email: string) {
    const { client } = await renderApp({ session: { email } });
    await client.api.requestJson(ACCOUNT_ENDPOINTS.deleteSession);
    client.reconnect();
  }

  test('returns to sign-in with an explanation', async () => {
    await renderRevokedSession('revoked@example.com');

    expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
  });

  test('offers its email address', async () => {
    await renderRevokedSession('revoked@example.com');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('revoked@example.com');
  });
});

test('a version below minimum_app_version is sent to the store', async () => {
  const { fakes } = await renderApp({
    prepare: (app) => {
      app.fakes.appVersion = '0.9.0';
    },
  });

  await pressControl('button', 'Update Weeknight');

  expect(fakes.linkOpener.getOpenedUrl()).toBe('app-store:');
});

test('an unknown link offers the way back to Home', async () => {
  await renderApp({ path: '/no/such/page' });

  await pressControl('button', 'Back to Weeknight');

  expect(await screen.findByRole('heading', { name: 'This Week' })).toBeOnTheScreen();
});

test('a screen that throws while rendering can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { fakes } = await renderApp({
    session: null,
    path: '/sign-in/code?email=sam@example.com',
    prepare: (app) =>
      jest.spyOn(app.fakes.clock, 'getTime').mockImplementation(() => {
        throw new Error('getTime failed');
      }),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  consoleError.mockRestore();

  jest.mocked(fakes.clock.getTime).mockRestore();
  await userEvent.press(retryButton);

  expect(await screen.findByLabelText(/^(Email|Sign-in code)$/)).toBeOnTheScreen();
});
