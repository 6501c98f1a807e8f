import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressControl } from '../test/press-control.ts';
import { renderApp } from '../test/render-app.tsx';

async function renderOpenSheet() {
  const app = await renderApp({ path: '/household', session: { isSubscribed: true } });
  await pressControl('button', 'Join with a code');
  await screen.findByTestId('sheet');
  return app;
}

function querySheet() {
  return screen.queryByTestId('sheet', { includeHiddenElements: true });
}

test('an invite link closes an open sheet', async () => {
  await renderOpenSheet();

  await act(() => router.navigate('/invite/ACDE3467'));

  await waitFor(() => expect(querySheet()).not.toBeOnTheScreen());
  expect(await screen.findByRole('heading', { name: 'Join this household?' })).toBeVisible();
});

test('a share closes an open sheet', async () => {
  const { fakes } = await renderOpenSheet();

  await act(() => fakes.shareReceiver.shareText('Pea toast'));

  await waitFor(() => expect(querySheet()).not.toBeOnTheScreen());
  expect(await screen.findByRole('heading', { name: 'Paste a recipe' })).toBeVisible();
});
