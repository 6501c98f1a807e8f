import type { DevSessionRequest } from '../../../dev/dev-api.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';

/** Signs in without waiting for the catalog and rows, whose requests the caller blocks. */
export async function startUnloadedSession(
  device: Device,
  request: DevSessionRequest = {},
): Promise<void> {
  const session = await device.devApi.createSession(request);
  await device.page.evaluate((value) => window.preview.client.startSession(value), session);
  await device.page.getByRole('heading', { name: 'This Week' }).waitFor();
}
