import type { Profile } from '@weeknight/core/account/account.ts';
import { ALLERGENS } from '@weeknight/core/diets/diets.ts';
import {
  buildAddMutation,
  NEXT_WEEK_START,
} from '@weeknight/mobile/features/plan/test/plan-scenario.ts';
import type { FakeCalendarState } from '../../../dev/fakes/app/fake-calendar-reader.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import { pressButtons, scrollToText } from '../support/interactions.ts';
import { openPlan } from '../support/open-plan.ts';
import { startUnloadedSession } from '../support/start-unloaded-session.ts';

async function openPlanWeek(
  device: Device,
  calendarState: Partial<FakeCalendarState>,
  profile: Partial<Profile> = {},
): Promise<void> {
  await openPlan(device, [buildAddMutation('2027-01-20', 'sticky-tofu-and-broccoli')], {
    isSubscribed: true,
    profile,
  });
  await device.page.evaluate(
    (state) => window.preview.fakes.calendarReader.store.setState(state),
    calendarState,
  );
  await device.navigate(`/plan-week?date=${NEXT_WEEK_START}`);
}

async function openProposal(device: Device, profile?: Partial<Profile>): Promise<void> {
  await openPlanWeek(device, { permission: 'granted' }, profile);
  await device.page.getByRole('button', { name: 'Plan around these' }).click();
  await device.page.getByText('Your week, planned').waitFor();
}

captureState('plan-week--explanation', ({ device }) =>
  openPlanWeek(device, { permission: 'undetermined' }),
);

captureState('plan-week--calendars', ({ device }) =>
  openPlanWeek(device, { permission: 'granted' }),
);

captureState('plan-week--permission-denied', ({ device }) =>
  openPlanWeek(device, { permission: 'denied' }),
);

captureState('plan-week--no-calendars', ({ device }) =>
  openPlanWeek(device, { permission: 'granted', calendars: [] }),
);

captureState('plan-week--calendar-failed', async ({ device }) => {
  await openPlanWeek(device, { permission: 'granted', isFailing: true });
  await device.page.getByText('Your calendar couldn’t be read').waitFor();
});

captureState('plan-week--proposal', ({ device }) => openProposal(device));

captureState('plan-week--alternatives', async ({ device }) => {
  await openProposal(device);
  await device.page.getByRole('button', { name: 'Swap Tuesday' }).click();
});

captureState('plan-week--household-preferences', async ({ device }) => {
  await openPlanWeek(device, { permission: 'granted' }, { diets: ['gluten-free'] });
  await device.applyMutations([
    { type: 'setCookingWeekdays', cookingWeekdays: [1, 2, 3, 4] },
    { type: 'setRecipeFeedback', id: 'chicken-adobo', rating: 'loved' },
  ]);
  await device.page.getByRole('button', { name: 'Plan around these' }).click();
  await device.page.getByText('Your week, planned').waitFor();
});

captureState('plan-week--no-weekdays', async ({ device }) => {
  await openProposal(device);
  await device.applyMutations([{ type: 'setCookingWeekdays', cookingWeekdays: [] }]);
  await device.page.getByRole('button', { name: 'Next week' }).click();
});

captureState('plan-week--cleared', async ({ device }) => {
  await openProposal(device);
  await device.applyMutations([{ type: 'setCookingWeekdays', cookingWeekdays: [1] }]);
  for (const name of ['Next week', 'Swap Monday', 'Clear night', 'Save the week'])
    await device.page.getByRole('button', { name }).click();
});

captureState('plan-week--too-few-recipes', async ({ device }) => {
  await openPlanWeek(
    device,
    { permission: 'granted' },
    { diets: ['vegan'], allergens: [...ALLERGENS] },
  );
  await device.page.evaluate(() =>
    window.preview.client.store.setState(({ catalog }) => ({ catalog: catalog.slice(0, 30) })),
  );
  await device.applyMutations([
    { type: 'updatePlanEntries', ids: ['entry-2027-01-20'], changes: { deleted: true } },
  ]);
  await device.page.getByRole('button', { name: 'Plan around these' }).click();
  await device.page.getByText(/^Too few recipes/).waitFor();
});

captureState('plan-week--locked-meanwhile', async ({ device }) => {
  await openProposal(device);
  await device.applyMutations([buildAddMutation('2027-01-18', null, { kind: 'eatingOut' })]);
});

async function replaceLockedEntry(device: Device): Promise<void> {
  await openProposal(device);
  await pressButtons(device, 'Unlock Wednesday', 'Propose again');
}

captureState('plan-week--replacement', async ({ device }) => {
  await replaceLockedEntry(device);
  await scrollToText(device, 'Replaces');
});

captureState('plan-week--discard-changes', async ({ device }) => {
  await replaceLockedEntry(device);
  await pressButtons(device, 'Close');
  await device.page.getByRole('alertdialog').waitFor();
});

captureState('plan-week--accepted', async ({ device }) => {
  await openProposal(device);
  await device.page.getByRole('button', { name: /^Accept/ }).click();
});

captureState('plan-week--shopped', async ({ device }) => {
  const { page } = device;
  await openProposal(device);
  await page.getByRole('button', { name: /^Accept/ }).click();
  await page.getByRole('button', { name: 'See the grocery list' }).click();
  await page.getByRole('checkbox').first().click();
  await device.navigate(`/plan-week?date=${NEXT_WEEK_START}`);
  await page.getByText('You’ve bought food for it').first().scrollIntoViewIfNeeded();
});

captureState('plan-week--offline', async ({ device }) => {
  await openPlan(device, [], { isSubscribed: true });
  await device.setOnline(false);
  await device.navigate('/plan-week');
});

captureState('plan-week--proposal-offline', async ({ device }) => {
  await openProposal(device);
  await device.setOnline(false);
});

captureState('plan-week--loading', async ({ device }) => {
  await device.page.route('**/v1/recipes', () => {});
  await startUnloadedSession(device, { isSubscribed: true });
  await device.navigate('/plan-week');
  await device.page.getByLabel('Planning your week').waitFor();
});
