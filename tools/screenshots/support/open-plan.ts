import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import {
  buildAddMutation,
  CURRENT_TIME,
  TODAY,
} from '@weeknight/mobile/features/plan/test/plan-scenario.ts';
import type { DevSessionRequest } from '../../../dev/dev-api.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';

/** Signs in at `CURRENT_TIME` and applies `mutations`. */
export async function openPlan(
  device: Device,
  mutations: Mutation[],
  request: DevSessionRequest = {},
): Promise<void> {
  await device.page.evaluate((time) => window.preview.fakes.clock.setTime(time), CURRENT_TIME);
  await device.signIn(request);
  await device.applyMutations(mutations);
}

export function openSamplePlan(device: Device, request: DevSessionRequest = {}): Promise<void> {
  const mutations = [
    buildAddMutation('2027-01-05', 'burst-tomato-spaghetti'),
    buildAddMutation('2027-01-07', 'lemon-garlic-shrimp-linguine'),
    buildAddMutation('2027-01-10', null, { kind: 'leftovers' }),
    buildAddMutation('2027-01-11', 'chickpea-coconut-curry'),
  ];
  return openPlan(device, mutations, { sampleStartDate: TODAY, ...request });
}
