import { screen } from '@testing-library/react-native';
import { renderApp, startClient } from '../../test/render-app.tsx';

test('an account deletion on another device deletes this device’s exported files', async () => {
  const { client, fakes } = await renderApp();
  await fakes.fileSharer.shareJsonFile('export.json', '{}');
  const otherDevice = await startClient({ email: client.store.getState().account!.user.email });

  await otherDevice.client.deleteAccount();
  await screen.findByLabelText('Email');

  expect(fakes.fileSharer.contentsByFileName.size).toBe(0);
});
