import { buildAcceptMutations } from '@weeknight/core/plan/proposal/accept-proposal.ts';
import type { ProposedNight } from '@weeknight/core/plan/proposal/proposal.ts';
import {
  createEntry,
  createRecipe,
  getEntry,
  MONDAY,
  TUESDAY,
} from '@weeknight/core/plan/test/plan-fixtures.ts';
import { REJECTION_MESSAGES } from '@weeknight/core/rows/rejection.ts';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { createHouseholdDevices } from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const ADDITION = { type: 'addPlanEntry', replacedEntryId: null, isProposed: false } as const;

afterEach(() => vi.unstubAllEnvs());

test.each([
  { timeZone: 'Pacific/Auckland', date: '2027-05-04' },
  { timeZone: 'America/Vancouver', date: '2027-03-10' },
])('the API returns $date unchanged in $timeZone', async ({ timeZone, date }) => {
  vi.stubEnv('TZ', timeZone);
  const { owner, member } = await createHouseholdDevices(server);
  await owner.commitMutations({ ...ADDITION, entry: createEntry({ id: 'entry', date }) });
  await member.client.synchronize();
  expect(member.state.sharedRows.planEntries.get('entry')?.date).toBe(date);
});

test.each([
  { action: 'replaces', recipe: createRecipe('dal') },
  { action: 'clears', recipe: null },
])('the server keeps a newly locked night that an accepted week $action', async ({ recipe }) => {
  const { owner, member } = await createHouseholdDevices(server);
  await owner.commitMutations({
    ...ADDITION,
    entry: createEntry({ id: 'entry', recipeId: 'soup' }),
  });
  await member.client.synchronize();
  owner.disconnect();
  await member.commitMutations({ type: 'updatePlanEntry', id: 'entry', changes: { locked: true } });

  const monday: ProposedNight = {
    date: MONDAY,
    nightLoad: 'light',
    status: 'open',
    servings: 4,
    recipe,
  };
  const tuesday = { ...monday, date: TUESDAY, recipe: createRecipe('tacos') };
  owner.client.applyMutationGroups(
    [monday, tuesday].map((proposal) =>
      buildAcceptMutations(owner.state.sharedRows, [proposal], randomUUID),
    ),
  );
  await owner.reconnect();

  expect([MONDAY, TUESDAY].map((date) => getEntry(owner.state.sharedRows, date)?.recipeId)).toEqual(
    ['soup', 'tacos'],
  );
  expect(owner.notices).toEqual([REJECTION_MESSAGES.date_locked]);
});
