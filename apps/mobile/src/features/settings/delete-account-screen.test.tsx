import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, type TestApp } from '../../test/render-app.tsx';

const path = '/delete-account';

async function answerConfirmation({ fakes }: TestApp, buttonLabel: string) {
  await pressControl('button', 'Delete my account');
  fakes.dialogPresenter.pressButton(buttonLabel);
}

test('a confirmed deletion clears the device', async () => {
  const app = await renderApp({ path });

  await answerConfirmation(app, 'Delete');
  await screen.findByText('Your account is deleted.');

  expect([...app.fakes.storage.values.keys(), ...app.fakes.secureStorage.values.keys()]).toEqual(
    [],
  );
});

test('a canceled deletion keeps the account', async () => {
  const app = await renderApp({ path });

  await answerConfirmation(app, 'Cancel');

  await expect(app.client.api.requestJson(ACCOUNT_ENDPOINTS.getAccount)).resolves.toHaveProperty(
    'user',
  );
});

test('a deletion while offline reports the connection', async () => {
  const app = await renderApp({
    path,
    prepare: ({ fakes }) => fakes.networkMonitor.setOnline(false),
  });

  await answerConfirmation(app, 'Delete');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
});

test('a subscriber is warned that billing continues', async () => {
  await renderApp({ path, session: { isSubscribed: true } });

  expect(await screen.findByText(/^The store keeps billing/)).toBeOnTheScreen();
});

test('an owner is told who becomes the owner', async () => {
  await renderApp({ path, session: { sampleStartDate: true } });

  expect(await screen.findByText(/^Blair becomes the owner/)).toBeOnTheScreen();
});

test('the data can be exported before the deletion', async () => {
  const { fakes } = await renderApp({ path });

  await pressControl('button', 'Export my data');

  await waitFor(() => expect(fakes.fileSharer.contentsByFileName.size).toBe(1));
});
