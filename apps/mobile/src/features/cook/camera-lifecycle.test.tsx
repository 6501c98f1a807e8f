import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { setAppState } from '../../test/set-app-state.ts';
import {
  enableHandsFree,
  findStepHeading,
  isCameraRunning,
  pressDialogButton,
  renderCookMode,
  toggleHandsFree,
} from './test/render-cook-mode.ts';

function renderWithDeniedCamera() {
  return renderCookMode({
    stepNumber: 2,
    prepare: ({ fakes }) => fakes.camera.store.setState({ isAllowed: false }),
  });
}

test('acceptance 5: with the camera denied, the settings hint shows and the buttons still work', async () => {
  await renderWithDeniedCamera();

  await toggleHandsFree();
  expect(await screen.findByText('Enable camera in settings')).toBeVisible();

  await pressControl('button', 'Next');
  expect(await findStepHeading(3)).toBeVisible();
});

test('the settings hint opens the system settings', async () => {
  const { fakes } = await renderWithDeniedCamera();
  await toggleHandsFree();

  await pressControl('button', 'Enable camera in settings');

  expect(fakes.linkOpener.getOpenedUrl()).toBe('app-settings:');
});

test('hands-free continues on return from allowing the camera', async () => {
  const app = await renderWithDeniedCamera();
  await toggleHandsFree();
  await screen.findByText('Enable camera in settings');

  app.fakes.camera.store.setState({ isAllowed: true });
  await setAppState('active');

  expect(isCameraRunning(app)).toBe(true);
});

test('the camera is off until hands-free is turned on', async () => {
  const app = await renderCookMode({ stepNumber: 2 });
  await findStepHeading(2);

  expect(isCameraRunning(app)).toBe(false);
});

test('turning hands-free off stops the camera', async () => {
  const app = await renderCookMode({ stepNumber: 2 });
  await enableHandsFree(app);

  await toggleHandsFree();

  expect(isCameraRunning(app)).toBe(false);
});

test('the camera stops in the background and restarts in the foreground', async () => {
  const app = await renderCookMode({ stepNumber: 2 });
  await enableHandsFree(app);

  await setAppState('background');
  expect(isCameraRunning(app)).toBe(false);

  await setAppState('active');
  expect(isCameraRunning(app)).toBe(true);
});

test('leaving Cook Mode stops the camera', async () => {
  const app = await renderCookMode({ stepNumber: 2 });
  await enableHandsFree(app);

  await pressControl('button', 'Leave Cook Mode');
  await pressDialogButton(app, 'Finish later');

  await waitFor(() => expect(isCameraRunning(app)).toBe(false));
});

test('a camera error turns hands-free off and says why', async () => {
  const app = await renderCookMode({ stepNumber: 2 });
  await enableHandsFree(app);

  await act(() => app.fakes.camera.emitError());

  expect(screen.getByRole('alert')).toHaveTextContent(/The camera isn’t available/);
  expect(screen.getByRole('switch', { name: 'Hands-free' })).not.toBeChecked();
});
