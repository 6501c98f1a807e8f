import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import {
  buildAddMutation,
  TODAY,
  TOMORROW,
} from '@weeknight/mobile/features/plan/test/plan-scenario.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import { pressButtons, scrollToText } from '../support/interactions.ts';
import { openPlan } from '../support/open-plan.ts';

const EATER_MUTATIONS: Mutation[] = [
  { type: 'addEater', id: 'mia', displayName: 'Mia' },
  {
    type: 'updateEater',
    id: 'mia',
    dislikeChanges: { added: ['mushrooms', 'beets'], removed: [] },
    maxSpiceLevel: 0,
  },
  { type: 'addEater', id: 'theo', displayName: 'Theo' },
  { type: 'updateEater', id: 'theo', allergenChanges: { added: ['peanut'], removed: [] } },
];

/** Signs in a gluten-free user with two children and a plan that predates them all. */
function openConflictingPlan(device: Device): Promise<void> {
  const entries = [
    buildAddMutation(TODAY, 'chicken-adobo'),
    buildAddMutation(TOMORROW, 'kung-pao-chicken'),
    buildAddMutation('2027-01-14', 'mushroom-tacos-al-pastor'),
    buildAddMutation('2027-01-15', 'chickpea-coconut-curry'),
  ];
  return openPlan(device, [...entries, ...EATER_MUTATIONS], {
    profile: { displayName: 'Sam', diets: ['gluten-free'] },
  });
}

async function openPath(device: Device, path: string): Promise<void> {
  await openConflictingPlan(device);
  await device.navigate(path);
}

captureState('eaters--onboarding', async ({ device }) => {
  await device.signIn({ profile: { isOnboarded: false, displayName: '', diets: ['gluten-free'] } });
  await pressButtons(device, 'Continue');
  await device.page.getByText('dinners suit you').waitFor();
});

captureState('eaters--list', ({ device }) => openPath(device, '/eaters'));

captureState('eaters--too-few-recipes', async ({ device }) => {
  await openPath(device, '/eaters');
  await device.page.evaluate(() =>
    window.preview.client.store.setState(({ catalog }) => ({ catalog: catalog.slice(0, 6) })),
  );
  await scrollToText(device, /^Too few/);
});

captureState('eaters--editor', ({ device }) => openPath(device, '/eater?eaterId=mia'));

captureState('eaters--name-missing', async ({ device }) => {
  await openPath(device, '/eater');
  await pressButtons(device, 'Save');
});

captureState('eaters--name-duplicate', async ({ device }) => {
  await openPath(device, '/eater');
  await device.page.getByLabel('Name', { exact: true }).fill('Mia');
  await pressButtons(device, 'Save');
});

captureState('eaters--editor-search', async ({ device }) => {
  await openPath(device, '/eater?eaterId=mia');
  await device.page.getByLabel('Find a food').fill('to');
  await scrollToText(device, 'How much heat?');
});

captureState('eaters--editor-unknown-food', async ({ device }) => {
  await openPath(device, '/eater?eaterId=mia');
  await device.page.getByLabel('Find a food').fill('xylophone');
  await scrollToText(device, 'We don’t know');
});

captureState('eaters--home', ({ device }) => openConflictingPlan(device));

captureState('eaters--home-adapted', async ({ device }) => {
  await openConflictingPlan(device);
  await pressButtons(device, 'Adapt it');
});

captureState('eaters--entry-sheet', async ({ device }) => {
  await openConflictingPlan(device);
  await pressButtons(device, 'Edit Kung Pao Chicken');
});

captureState('eaters--recipe', ({ device }) => openPath(device, '/recipe/pad-see-ew'));

captureState('eaters--ingredients', async ({ device }) => {
  await openPath(device, '/recipe/pad-see-ew');
  await device.page.getByText('Instead of soy sauce', { exact: true }).scrollIntoViewIfNeeded();
});

captureState('eaters--recipe-original', async ({ device }) => {
  await openPath(device, '/recipe/black-pepper-beef');
  await pressButtons(device, 'Show original');
});

captureState('eaters--cards', async ({ device }) => {
  await openPath(device, '/browse');
  await device.page.getByRole('searchbox').fill('chinese');
});
