import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import {
  buildAddMutation,
  CURRENT_TIME,
  TODAY,
  TOMORROW,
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

/** A week with every kind of entry, a skipped one and an undated one. */
export function openMixedPlan(device: Device): Promise<void> {
  return openPlan(device, [
    buildAddMutation('2027-01-09', 'pasta-e-ceci', { cookedAt: '2027-01-09T18:30:00' }),
    buildAddMutation('2027-01-11', 'chickpea-coconut-curry'),
    buildAddMutation(TODAY, 'smoky-chicken-tacos', { excludedFoodKeys: ['cilantro', 'lime'] }),
    buildAddMutation(TODAY, null, { id: 'side', kind: 'text', text: 'Plain pasta for Sam' }),
    buildAddMutation(TOMORROW, 'shakshuka-with-feta', { servings: 8 }),
    buildAddMutation('2027-01-14', 'shakshuka-with-feta', { kind: 'leftovers' }),
    buildAddMutation('2027-01-15', null, { kind: 'text', text: 'Pizza night' }),
    buildAddMutation('2027-01-17', 'lemon-garlic-shrimp-linguine'),
    buildAddMutation('2027-01-17', 'greek-butter-beans', { id: 'second' }),
    buildAddMutation('2027-01-18', null, { kind: 'eatingOut' }),
    buildAddMutation(null, 'cold-sesame-noodles', { locked: false }),
  ]);
}
