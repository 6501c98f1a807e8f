import { listPlanGroups } from '@weeknight/core/plan/plan-groups.ts';
import { buildAcceptMutations } from '@weeknight/core/proposal/accept-proposal.ts';
import { createOpenSlot } from '@weeknight/core/proposal/proposal.ts';
import {
  createEntry,
  createRecipe,
  MONDAY,
  TUESDAY,
} from '@weeknight/core/plan/test/plan-fixtures.ts';
import { createContext } from '@weeknight/core/proposal/test/proposal-fixtures.ts';
import { TestPlan } from '@weeknight/core/plan/test/test-plan.ts';
import { afterEach, expect, test, vi } from 'vitest';
import { createHouseholdDevices } from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

afterEach(() => vi.unstubAllEnvs());

test.each([
  { timeZone: 'Pacific/Auckland', date: '2027-05-04' },
  { timeZone: 'America/Vancouver', date: '2027-03-10' },
])('the API returns $date unchanged in $timeZone', async ({ timeZone, date }) => {
  vi.stubEnv('TZ', timeZone);
  const { owner, member } = await createHouseholdDevices(server);
  await owner.commitMutations({ type: 'addPlanEntry', entry: createEntry({ id: 'entry', date }) });
  await member.client.synchronize();
  expect(member.state.sharedRows.planEntries.get('entry')?.date).toBe(date);
});

test.each([
  { action: 'replaces', recipe: createRecipe('dal'), expectedIds: ['soup', 'dal', 'tacos'] },
  { action: 'clears', recipe: null, expectedIds: ['soup', 'tacos'] },
])('a newly locked entry outlasts an accepted week that $action it', async (testCase) => {
  const { owner, member } = await createHouseholdDevices(server);
  const entry = createEntry({ id: 'entry', recipeId: 'soup' });
  await owner.commitMutations({ type: 'addPlanEntry', entry });
  await member.client.synchronize();
  owner.disconnect();
  await member.commitMutations({
    type: 'updatePlanEntries',
    ids: ['entry'],
    changes: { locked: true },
  });

  const monday = { ...createOpenSlot(createContext([]), MONDAY, 'light'), recipe: testCase.recipe };
  const tuesday = { ...monday, date: TUESDAY, recipe: createRecipe('tacos') };
  owner.client.applyMutations(buildAcceptMutations(new TestPlan(entry).context, [monday, tuesday]));
  await owner.reconnect();

  const groups = listPlanGroups(owner.state.sharedRows.planEntries);
  expect(groups.map((group) => group.recipeId)).toEqual(testCase.expectedIds);
});
