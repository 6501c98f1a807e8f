import { screen, userEvent, within } from '@testing-library/react-native';
import type { Profile } from '@weeknight/core/account/account.ts';
import { listPlanGroups } from '@weeknight/core/plan/plan-groups.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { renderApp, startClient, type TestApp } from '../../../test/render-app.tsx';
import { CURRENT_TIME } from './plan-scenario.ts';

export type RenderPlanOptions = Parameters<typeof renderApp>[0] & { mutations?: Mutation[] };

/** Renders the app at `CURRENT_TIME` with `mutations` applied. */
export function renderPlan({ mutations = [], prepare, ...options }: RenderPlanOptions = {}) {
  return renderApp({
    ...options,
    prepare: async (app) => {
      app.fakes.clock.setTime(CURRENT_TIME);
      await prepare?.(app);
      if (mutations.length === 0) return;
      app.client.applyMutations(mutations);
      await app.client.synchronize();
    },
  });
}

export function listEntries({ client }: TestApp, date: string | null) {
  const groups = listPlanGroups(client.store.getState().sharedRows.planEntries);
  return groups.filter((group) => group.date === date);
}

export function getEntry(app: TestApp, date: string) {
  return listEntries(app, date)[0];
}

export async function pressInSheet(role: 'button' | 'radio', name: string | RegExp) {
  const sheet = within(await screen.findByTestId('sheet'));
  await userEvent.press(await sheet.findByRole(role, { name }));
}

/** Creates a household for the user of `app`, and returns the device of a second member. */
export async function addMember({ client }: TestApp, profile: Partial<Profile>) {
  await client.households.createHousehold('Home', false);
  const member = await startClient({ profile });
  await member.client.households.joinHousehold(
    client.store.getState().account!.household!.inviteCode,
    false,
  );
  await Promise.all([client.synchronize(), member.client.synchronize()]);
  return member;
}
