import { listFoods } from '@weeknight/core/foods/list-foods.ts';
import { addCalendarDays, getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { buildAddItems } from '@weeknight/mobile/features/grocery/test/sample-mutations.ts';
import { buildAddMutation } from '@weeknight/mobile/features/plan/test/plan-scenario.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import { startUnloadedSession } from '../support/start-unloaded-session.ts';

const RECIPE_IDS = [
  'shakshuka-with-feta',
  'chickpea-coconut-curry',
  'smoky-chicken-tacos',
  'miso-salmon-bowl',
];

async function openSampleList(device: Device): Promise<void> {
  await device.signInToSampleAccount({ profile: { units: 'metric' } });
  await device.navigate('/groceries');
  await device.page.getByRole('checkbox').first().waitFor();
}

async function openManualList(device: Device, lines: string[]): Promise<void> {
  await device.signIn();
  await device.applyMutations([buildAddItems(...lines)]);
  await device.navigate('/groceries');
  await device.page.getByRole('heading', { name: 'Groceries' }).waitFor();
}

async function completeShopping(device: Device): Promise<void> {
  const lines = ['2 lemons', '1 bunch basil', '12 large eggs'];
  await openManualList(device, lines);
  for (const index of lines.keys()) await device.page.getByRole('checkbox').nth(index).click();
}

async function openWeekReview(device: Device, recipeIds: string[]): Promise<void> {
  const today = getCalendarDate(Date.now());
  await device.applyMutations(
    recipeIds.map((id, index) => buildAddMutation(addCalendarDays(today, index), id)),
  );
  await device.navigate('/groceries');
  await device.page.getByRole('heading', { name: 'Groceries', exact: true }).waitFor();
  await device.navigate(`/grocery-review?weekStart=${today}`);
  await device.page.getByRole('heading', { name: 'Add to groceries' }).waitFor();
}

async function openUnloadedList(device: Device): Promise<void> {
  await startUnloadedSession(device);
  await device.page.getByRole('tab', { name: 'Groceries' }).click();
}

captureState('groceries--first-use', ({ device }) => openManualList(device, []));

captureState('groceries--loading', async ({ device }) => {
  await device.page.route('**/pull', () => {});
  await openUnloadedList(device);
  await device.page.getByLabel('Loading groceries').waitFor();
});

captureState('groceries--load-failed', async ({ device }) => {
  await device.page.route('**/pull', (route) => route.abort());
  await openUnloadedList(device);
  await device.setOnline(false);
  await device.page.getByText('Couldn’t load your list').waitFor();
});

captureState('groceries--full', async ({ device }) => {
  await openSampleList(device);
  await device.page.getByRole('checkbox').nth(2).click();
});

captureState('groceries--offline', async ({ device }) => {
  await openSampleList(device);
  await device.setOnline(false);
  await device.applyMutations([
    { type: 'setAisleOrder', aisleOrder: ['Dairy and Eggs', 'Cans and Jars'] },
  ]);
  await device.page.getByRole('checkbox').first().click();
});

captureState('groceries--100-items', async ({ device }) => {
  const foods = listFoods()
    .filter((_, index) => index % 5 === 0)
    .slice(0, 99);
  const lines = foods.map(({ name }, index) => `${(index % 4) + 1} ${name}`);
  await openManualList(device, [
    '2 (13.5 oz) bags apples for the school bake sale, the crisp kind',
    ...lines,
  ]);
});

captureState('groceries--suggestions', async ({ device }) => {
  await openSampleList(device);
  await device.page.getByLabel('Add an item').fill('2 le');
});

captureState('groceries--item-added', async ({ device }) => {
  await openSampleList(device);
  await device.page.getByLabel('Add an item').fill('500g rice');
  await device.page.getByLabel('Add an item').press('Enter');
});

captureState('groceries--swipe', async ({ device }) => {
  await openSampleList(device);
  await device.page.getByRole('button', { name: /^Edit/ }).nth(1).hover();
  const box = await device.page.getByRole('checkbox').nth(1).boundingBox();
  await device.page.mouse.down();
  await device.page.mouse.move(170, (box?.y ?? 0) + 26, { steps: 10 });
});

captureState('groceries--all-done', ({ device }) => completeShopping(device));

captureState('groceries--empty', async ({ device }) => {
  await completeShopping(device);
  await device.page.getByRole('button', { name: 'Clear checked' }).click();
});

captureState('grocery-item--sources', async ({ device }) => {
  await openSampleList(device);
  await device.page.getByRole('button', { name: 'Edit Garlic' }).first().click();
});

captureState('grocery-item--error-and-aisles', async ({ device }) => {
  await openManualList(device, ['500g rice']);
  await device.page.getByRole('button', { name: 'Edit Rice' }).click();
  await device.page.getByLabel('Amount').fill('lots');
  await device.page.getByRole('button', { name: 'Save' }).click();
  await device.page.getByRole('button', { name: /^Aisle/ }).click();
});

captureState('grocery-item--removed', async ({ device }) => {
  await openManualList(device, ['foil']);
  await device.navigate('/grocery-item?itemId=removed');
  await device.page.getByText('No longer on the list').waitFor();
});

captureState('grocery-aisles--default', async ({ device }) => {
  await openManualList(device, ['foil']);
  await device.page.getByRole('button', { name: 'Reorder aisles' }).click();
});

captureState('grocery-review--week', async ({ device }) => {
  await device.signIn();
  await openWeekReview(device, RECIPE_IDS);
});

captureState('grocery-review--recipe', async ({ device }) => {
  await openManualList(device, []);
  await device.navigate('/grocery-review?recipeId=burst-tomato-spaghetti&servings=2');
  await device.page.getByText('You probably have').waitFor();
});

captureState('grocery-review--up-to-date', async ({ device }) => {
  await device.signInToSampleAccount();
  await openWeekReview(device, []);
});

captureState('grocery-review--empty', async ({ device }) => {
  await device.signIn();
  await openWeekReview(device, []);
});

captureState('grocery-review--signature-locked', async ({ device }) => {
  await device.signIn();
  await openWeekReview(device, ['brown-butter-scallops']);
});
