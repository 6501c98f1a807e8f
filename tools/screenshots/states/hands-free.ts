import type { Page } from '@playwright/test';
import { denyCamera } from '../../../test/acceptance/harness/cook-mode.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';

async function openSettings(device: Device): Promise<Page> {
  await device.signIn();
  await device.navigate('/hands-free');
  await device.page.getByRole('heading', { name: 'Hands-free' }).waitFor();
  return device.page;
}

async function openCalibration(device: Device, expectedText: string): Promise<void> {
  const page = await openSettings(device);
  await page.getByRole('button', { name: 'Calibrate' }).click();
  await page.getByText(expectedText, { exact: true }).waitFor();
}

captureState('hands-free--settings', async ({ device }) => {
  await openSettings(device);
});

captureState('hands-free--camera-denied', async ({ device }) => {
  await denyCamera(device.page);
  await openCalibration(device, 'Enable camera in settings');
});

captureState('calibration--baseline', async ({ device }) => {
  await device.page.evaluate(() =>
    window.preview.fakes.camera.store.setState({ isFaceVisible: false }),
  );
  await openCalibration(device, 'Look at your phone');
});

captureState('calibration--wink', async ({ device }) => {
  await openCalibration(device, 'Wink your right eye');
});

captureState('calibration--camera-error', async ({ device }) => {
  await openCalibration(device, 'Wink your right eye');
  await device.page.evaluate(() => window.preview.fakes.camera.emitError());
  await device.page.getByRole('alert').waitFor();
});

captureState('calibration--done', async ({ device }) => {
  await openCalibration(device, 'Wink your right eye');
  // Keeps the confirmation from closing before both color schemes are captured.
  await device.page.clock.pauseAt(Date.now() + 5000);
  await device.page.evaluate(() => window.preview.fakes.camera.emitWink('right'));
  await device.page.getByText('You’re all set').waitFor();
});
