import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp } from '../../test/render-app.tsx';

async function openWithFile(isSubscribed = true, path = '/import-archive') {
  const app = await renderApp({ path, session: { isSubscribed } });
  const response = await fetch(`${app.fakes.apiUrl}/dev/sample.paprikarecipes`);
  const content = new Uint8Array(await response.arrayBuffer());
  app.fakes.filePicker.chooseFile = async () => ({ fileName: 'Mine.paprikarecipes', content });
  return app;
}

test('the summary lists what needs a look, and what was skipped and why', async () => {
  await openWithFile();
  await pressControl('button', 'Choose the file');
  await screen.findByText('8 recipes came in');
  expect(
    await screen.findByRole('button', { name: /^Leek and Potato Bake.*No steps/ }),
  ).toBeOnTheScreen();
  await pressControl('radio', 'Skipped · 1');
  expect(await screen.findByText('Nothing in it')).toBeOnTheScreen();
});

test('a file chosen offline is imported after a restart, and Collections says so', async () => {
  const app = await openWithFile();
  await act(() => app.fakes.networkMonitor.setOnline(false));
  await pressControl('button', 'Choose the file');
  await screen.findByText('Uploading, 0%');
  await restartApp(app, '/collections');
  await act(() => app.fakes.networkMonitor.setOnline(true));
  expect(await screen.findByText('Finished. See what came in')).toBeOnTheScreen();
  expect(await screen.findByText('Family favorites')).toBeOnTheScreen();
});

test('an unknown file is explained', async () => {
  const { fakes } = await openWithFile();
  fakes.filePicker.chooseFile = async () => ({ fileName: 'Menu.pdf', content: new Uint8Array(9) });
  await pressControl('button', 'Choose the file');
  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t an export from Paprika/);
});

test('a free user sees the Paywall instead of the file picker', async () => {
  await openWithFile(false);
  await pressControl('button', 'Choose the file');
  expect(await screen.findByText('One subscription feeds the whole household')).toBeOnTheScreen();
});

test('Back from the imported recipes leads to the tabs', async () => {
  await openWithFile(true, '/import');
  await pressControl('button', /^Bring a whole collection/);
  await pressControl('button', 'Choose the file');
  await pressControl('button', 'See your recipes');
  await pressControl('button', 'Back');
  expect(await screen.findByText('Plan your first dinner')).toBeOnTheScreen();
});
