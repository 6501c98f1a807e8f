import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, startClient } from '../../test/render-app.tsx';

async function submitEmail(emailText: string) {
  await userEvent.paste(await screen.findByLabelText('Email'), emailText);
  await pressControl('button', 'Email me a code');
}

async function requestLinkToken(email = `${randomUUID()}@example.com`) {
  const { client, fakes } = await startClient(null);
  await client.auth.requestSignInCode(email);
  return (await fakes.devApi.findSignInMail(email))!.linkToken;
}

test('an incomplete address shows an example of a valid one', async () => {
  await renderApp({ session: null });

  await submitEmail('sam@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an email address like name@example.com.',
  );
});

test('an address typed with capitals and spaces is normalized', async () => {
  const id = randomUUID();
  await renderApp({ session: null });

  await submitEmail(` Sam-${id}@Example.com `);

  const normalizer = (text: string) => text.replaceAll('\u200B', '');
  expect(await screen.findByText(`sam-${id}@example.com`, { normalizer })).toBeOnTheScreen();
});

test('going offline explains that sign-in needs a connection', async () => {
  const { fakes } = await renderApp({ session: null });

  fakes.networkMonitor.setOnline(false);

  expect(await screen.findByText('You’re offline. Connect to sign in.')).toBeOnTheScreen();
});

test('a request that failed offline can be retried without retyping', async () => {
  const { fakes } = await renderApp({ session: null });
  fakes.networkMonitor.setOnline(false);
  await submitEmail(`${randomUUID()}@example.com`);
  await screen.findByText(/Can’t reach Weeknight/);

  fakes.networkMonitor.setOnline(true);
  await pressControl('button', 'Email me a code');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('the emailed link signs in from a cold start', async () => {
  const token = await requestLinkToken();

  await renderApp({ session: null, path: `/sign-in?token=${token}` });

  expect(await screen.findByText('How do you eat?')).toBeOnTheScreen();
});

test('a link opened offline can be retried', async () => {
  const { fakes } = await renderApp({
    session: null,
    path: `/sign-in?token=${await requestLinkToken()}`,
    prepare: (app) => app.fakes.networkMonitor.setOnline(false),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  fakes.networkMonitor.setOnline(true);
  await userEvent.press(retryButton);

  expect(await screen.findByText('How do you eat?')).toBeOnTheScreen();
});

test('an expired link leads back to the email form', async () => {
  await renderApp({ session: null, path: '/sign-in?token=expired' });

  await pressControl('button', 'Get a new link');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('a link opened over the code screen signs in and leaves no sign-in screen behind', async () => {
  const email = `${randomUUID()}@example.com`;
  await startClient({ email });
  await renderApp({ session: null });
  await submitEmail(email);
  await screen.findByText('Check your email');
  const token = await requestLinkToken(email);

  await act(() => router.navigate(`/sign-in?token=${token}`));

  await screen.findByRole('heading', { name: 'This Week' });
  expect(router.canGoBack()).toBe(false);
});

describe('a link opened during a session', () => {
  async function openLink({ isSameAccount = false } = {}) {
    const email = `${randomUUID()}@example.com`;
    const linkEmail = isSameAccount ? email : `other-${email}`;
    const token = await requestLinkToken(linkEmail);
    const app = await renderApp({ session: { email } });
    await screen.findByRole('heading', { name: 'This Week' });
    await act(() => router.navigate(`/sign-in?token=${token}`));
    return { ...app, email, linkEmail, token };
  }

  test('switches to its account after a confirmation', async () => {
    const { client, fakes, linkEmail } = await openLink();

    await pressControl('button', 'Switch account');
    fakes.dialogPresenter.pressButton('Sign out');

    await screen.findByText('How do you eat?');
    expect(client.store.getState().account?.user.email).toBe(linkEmail);
  });

  test('stays valid if the user declines', async () => {
    const { client, token } = await openLink();

    await pressControl('button', 'Stay signed in');

    await screen.findByRole('heading', { name: 'This Week' });
    await expect(client.auth.redeemSignInLink(token)).resolves.toHaveProperty('token');
  });

  test('keeps the session if the switch fails', async () => {
    const { client, fakes, email } = await openLink();
    await pressControl('button', 'Switch account');
    fakes.network.setMode('offline');

    fakes.dialogPresenter.pressButton('Sign out');

    await screen.findByText(/^Can’t reach Weeknight/);
    expect(client.store.getState().account?.user.email).toBe(email);
  });

  test('says so if it is for the same account', async () => {
    await openLink({ isSameAccount: true });

    expect(await screen.findByText('Already signed in')).toBeOnTheScreen();
  });
});
