import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { getOppositeField } from '@weeknight/core/gestures/eye-sample.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp, type TestApp } from '../../test/render-app.tsx';
import {
  emitWink,
  enableHandsFree,
  findStepHeading,
  renderCookMode,
  toggleHandsFree,
  waitForCamera,
} from '../cook/test/render-cook-mode.ts';

async function performCalibration(app: TestApp) {
  await waitForCamera(app);
  await act(() => app.fakes.camera.emitOpenEyes(1500));
  await screen.findByRole('heading', { name: 'Wink your right eye' });
  await emitWink(app, 'right');
}

async function calibrateInCookMode(app: TestApp) {
  await toggleHandsFree();
  await performCalibration(app);
  await screen.findByText('Hands-free · camera on');
}

describe('calibration', () => {
  test('corrects a camera whose eye fields are swapped', async () => {
    const app = await renderCookMode({ stepNumber: 2 });
    app.fakes.camera.rightEyeField = getOppositeField(app.fakes.camera.rightEyeField);
    await calibrateInCookMode(app);

    await emitWink(app, 'right');

    expect(await findStepHeading(3)).toBeVisible();
  });

  test('makes winks work with an open-eye probability of 0.55', async () => {
    const app = await renderCookMode({ stepNumber: 2 });
    app.fakes.camera.openProbability = 0.55;
    await calibrateInCookMode(app);

    await emitWink(app, 'right');

    expect(await findStepHeading(3)).toBeVisible();
  });

  test('is not offered again after it was skipped', async () => {
    const app = await renderCookMode({ stepNumber: 2 });
    await enableHandsFree(app);
    await toggleHandsFree();

    await toggleHandsFree();

    expect(await screen.findByText('Hands-free · camera on')).toBeVisible();
  });

  test('leaves hands-free off when it is closed', async () => {
    await renderCookMode({ stepNumber: 2 });
    await toggleHandsFree();

    await pressControl('button', 'Close');

    expect(await screen.findByRole('switch', { name: 'Hands-free' })).not.toBeChecked();
  });
});

describe('hands-free settings', () => {
  test('a completed calibration can be repeated', async () => {
    const app = await renderApp({ path: '/hands-free' });

    await pressControl('button', /^Calibrate/);
    await performCalibration(app);

    expect(await screen.findByRole('button', { name: /^Calibrate again/ })).toBeVisible();
  });

  test('calibrating with the camera denied shows the settings hint', async () => {
    await renderApp({
      path: '/hands-free',
      prepare: ({ fakes }) => fakes.camera.store.setState({ isAllowed: false }),
    });

    await pressControl('button', /^Calibrate/);

    expect(await screen.findByText('Enable camera in settings')).toBeVisible();
  });

  test('"Swap eyes" reverses the direction of a wink', async () => {
    const app = await renderCookMode({ stepNumber: 2, path: '/hands-free' });
    await fireEvent(await screen.findByLabelText('Swap eyes'), 'valueChange', true);
    await enableHandsFree(await restartApp(app, '/cook'));

    await emitWink(app, 'right');

    expect(await findStepHeading(1)).toBeVisible();
  });

  test('low sensitivity accepts a 500 ms wink but not a 250 ms one', async () => {
    const app = await renderCookMode({ stepNumber: 2, path: '/hands-free' });
    await userEvent.press(await screen.findByRole('radio', { name: 'Low' }));
    await enableHandsFree(await restartApp(app, '/cook'));

    await emitWink(app, 'right', 250);
    await emitWink(app, 'right', 500);

    expect(await findStepHeading(3)).toBeVisible();
  });
});
