import { captureState } from '../capture-state.ts';

captureState('app--update-required', async ({ device }) => {
  await device.page.route('**/v1/config', (route) =>
    route.fulfill({ json: { minimum_app_version: '99.0.0' } }),
  );
  await device.launch();
  await device.page.getByText('Time for an update').waitFor();
});

captureState('app--not-found', async ({ device }) => {
  await device.launch('/no/such/page');
});

captureState('app--error', async ({ device: { page } }) => {
  await page.evaluate(() => {
    const { client, fakes } = window.preview;
    for (const signIn of fakes.platformSignIns) {
      signIn.Button = () => {
        throw new Error('Simulated render failure');
      };
    }
    client.store.setState(({ config }) => ({ config: structuredClone(config) }));
  });
  await page.getByText('Something boiled over').waitFor();
  // Metro's development bundle covers the screen with its own error report.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
});
