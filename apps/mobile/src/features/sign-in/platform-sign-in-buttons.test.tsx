import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';

async function openProviderPrompt(providerLabel: string) {
  const app = await renderApp({ session: null });
  await pressControl('button', `Continue with ${providerLabel}`);
  await waitFor(() => expect(app.fakes.dialogPresenter.getDialog()).not.toBeNull());
  return app;
}

test.each([
  ['Apple', 'apple-user@example.com'],
  ['Google', 'google-user@example.com'],
])('signing in with %s starts a session for %s', async (providerLabel, email) => {
  const { client, fakes } = await openProviderPrompt(providerLabel);

  fakes.dialogPresenter.pressButton('Continue');

  await waitFor(() => expect(client.store.getState().account?.user.email).toBe(email));
});

test('canceling the provider’s prompt shows no error', async () => {
  const { fakes } = await openProviderPrompt('Apple');

  fakes.dialogPresenter.pressButton('Cancel');
  await screen.findByText('or');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed exchange shows its cause', async () => {
  const { fakes } = await openProviderPrompt('Google');

  fakes.network.setMode('offline');
  fakes.dialogPresenter.pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Weeknight/);
});
