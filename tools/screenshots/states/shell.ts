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
