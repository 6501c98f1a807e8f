import {
  buildAddMutation,
  TODAY,
  TOMORROW,
} from '@weeknight/mobile/features/plan/test/plan-scenario.ts';
import { captureState } from '../capture-state.ts';
import { openMixedPlan, openPlan, openSamplePlan } from '../support/open-plan.ts';
import { startUnloadedSession } from '../support/start-unloaded-session.ts';

captureState('home--first-use', async ({ device }) => {
  await openPlan(device, []);
  await device.page.getByText('Plan your first dinner').waitFor();
});

captureState('home--planned', async ({ device }) => {
  await openSamplePlan(device);
  await device.page.getByText(/^Start by/).waitFor();
});

captureState('home--full-week', async ({ device }) => {
  await openPlan(
    device,
    [
      buildAddMutation('2027-01-16', 'lemon-garlic-shrimp-linguine'),
      buildAddMutation('2027-01-17', 'chickpea-coconut-curry'),
      buildAddMutation('2027-01-18', 'pasta-e-ceci'),
    ],
    { sampleStartDate: TODAY },
  );
  await device.page.getByText(/^Start by/).waitFor();
});

captureState('home--several-entries', ({ device }) => openMixedPlan(device));

captureState('home--week-actions', async ({ device }) => {
  await openMixedPlan(device);
  await device.page.getByRole('button', { name: 'Copy a past week' }).scrollIntoViewIfNeeded();
});

captureState('home--cooked', async ({ device }) => {
  await openSamplePlan(device);
  await device.page.getByRole('button', { name: 'Mark as cooked' }).click();
  await device.page.getByRole('button', { name: 'Skip', exact: true }).click();
});

captureState('home--last-week', async ({ device }) => {
  await openMixedPlan(device);
  await device.page.getByRole('button', { name: 'Previous week' }).click();
});

captureState('home--empty-week', ({ device }) =>
  openPlan(device, [buildAddMutation(null, 'cold-sesame-noodles')]),
);

captureState('home--suggestion', ({ device }) =>
  openPlan(device, [buildAddMutation(TOMORROW, 'pasta-e-ceci')], {
    profile: { defaultServings: 8 },
  }),
);

captureState('home--past-date-empty', async ({ device }) => {
  await openPlan(device, [buildAddMutation(TODAY, 'pasta-e-ceci')]);
  await device.page.getByRole('button', { name: 'Previous week' }).click();
});

captureState('home--eating-out', ({ device }) =>
  openPlan(device, [buildAddMutation(TODAY, null, { kind: 'eatingOut' })]),
);

captureState('home--text-entry', ({ device }) =>
  openPlan(device, [buildAddMutation(TODAY, null, { kind: 'text', text: 'Pizza night' })]),
);

captureState('home--leftovers', async ({ device }) => {
  await openPlan(device, [
    buildAddMutation(TODAY, null, { kind: 'leftovers' }),
    buildAddMutation(TOMORROW, null, { kind: 'eatingOut' }),
  ]);
});

captureState('home--signature-locked', async ({ device }) => {
  await openPlan(device, [
    buildAddMutation(TODAY, 'brown-butter-scallops'),
    buildAddMutation(TOMORROW, 'chicken-under-a-brick'),
  ]);
});

captureState('home--allergen-warning', async ({ device }) => {
  await openSamplePlan(device, { profile: { allergens: ['sesame'] } });
  await device.page.getByText(/avoids sesame/).waitFor();
});

captureState('cook--allergen-warning', async ({ device }) => {
  await openSamplePlan(device, { profile: { allergens: ['sesame'] } });
  await device.page.getByRole('button', { name: 'Cook', exact: true }).click();
  await device.page.getByRole('heading', { name: 'Get ready' }).waitFor();
});

captureState('home--deleted-recipe', async ({ device }) => {
  await openPlan(device, [buildAddMutation(TODAY, 'deleted-import')]);
});

captureState('home--long-titles', ({ device }) =>
  openPlan(device, [
    buildAddMutation(TODAY, 'soba-salad-with-carrot-dressing'),
    buildAddMutation(TOMORROW, 'greek-butter-beans'),
  ]),
);

captureState('home--loading', async ({ device }) => {
  await device.page.route('**/v1/recipes', () => {});
  await startUnloadedSession(device);
  await device.page.getByLabel('Loading your plan').waitFor();
});

captureState('home--load-failed', async ({ device }) => {
  await device.setOnline(false);
  await startUnloadedSession(device);
  await device.page.getByText('Couldn’t load your plan').waitFor();
});
