import { screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, startClient } from '../../test/render-app.tsx';

async function submitEmail(emailText: string) {
  await userEvent.paste(await screen.findByLabelText('Email'), emailText);
  await pressControl('button', 'Email me a code');
}

async function requestLinkToken() {
  const email = `${randomUUID()}@example.com`;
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

  expect(await screen.findByText(`sam-${id}@example.com`)).toBeOnTheScreen();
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
