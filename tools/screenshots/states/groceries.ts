import { listFoods } from '@weeknight/core/foods/list-foods.ts';
import { createManualItem } from '@weeknight/core/grocery/create-manual-item.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import { addCalendarDays, getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { getLocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import { buildAddItems } from '@weeknight/mobile/features/grocery/test/sample-mutations.ts';
import { buildAddMutation } from '@weeknight/mobile/features/plan/test/plan-scenario.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import { pressButtons } from '../support/interactions.ts';
import { startUnloadedSession } from '../support/start-unloaded-session.ts';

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

function planRecipe(device: Device, recipeId: string, dayOffset: number): Promise<void> {
  const date = addCalendarDays(getCalendarDate(Date.now()), dayOffset);
  const plannedAt = getLocalDateTime(Date.now());
  return device.applyMutations([buildAddMutation(date, recipeId, { plannedAt })]);
}

async function shopWithNextWeekPlanned(device: Device): Promise<void> {
  await openManualList(device, []);
  await planRecipe(device, 'gyudon', 4);
  await planRecipe(device, 'gyudon', 8);
  await planRecipe(device, 'shakshuka-with-feta', 11);
  const uncheckedRows = device.page.getByRole('checkbox', { checked: false });
  await uncheckedRows.first().waitFor();
  while ((await uncheckedRows.count()) > 0) await uncheckedRows.first().click();
  await device.page.getByRole('button', { name: 'List options' }).hover();
  await device.page.mouse.wheel(0, -2000);
}

/** Returns to the app after `dayCount` days. */
function advanceDays({ page }: Device, dayCount: number): Promise<void> {
  return page.evaluate((durationMs) => {
    window.preview.fakes.clock.advanceTime(durationMs);
    document.dispatchEvent(new Event('visibilitychange'));
  }, dayCount * DAY_MS);
}

async function dragRow({ page }: Device, distance: number): Promise<void> {
  const row = page.getByRole('checkbox', { name: /^Onion/ });
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('The row of Onions is not visible.');
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
}

/** The list is virtualized, so its length is known only once its last rows have rendered. */
async function scrollToEnd({ page }: Device): Promise<void> {
  await page.getByRole('checkbox').first().hover();
  for (let scrollCount = 0; scrollCount < 4; scrollCount += 1) {
    await page.mouse.wheel(0, 2000);
    await page.waitForTimeout(300);
  }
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

captureState('groceries--invalid-item', async ({ device }) => {
  await openSampleList(device);
  await device.page.getByLabel('Add an item').fill('0 lemons');
  await device.page.getByLabel('Add an item').press('Enter');
  await device.page.getByRole('alert').waitFor();
});

captureState('groceries--item-rejected', async ({ device }) => {
  await openSampleList(device);
  const itemWithoutId = createManualItem('', parseIngredientLine('2 boxes Cheerios'));
  await device.applyMutations([{ type: 'addManualItems', items: [itemWithoutId] }]);
  await device.page.getByText('Couldn’t add').waitFor();
});

captureState('groceries--swipe-to-delete', async ({ device }) => {
  await openSampleList(device);
  await dragRow(device, -130);
});

captureState('groceries--swipe-to-stock', async ({ device }) => {
  await openSampleList(device);
  await dragRow(device, 150);
});

captureState('groceries--all-done', ({ device }) => completeShopping(device));

captureState('groceries--empty', async ({ device }) => {
  await completeShopping(device);
  await pressButtons(device, 'Clear checked');
});

captureState('groceries--stock', async ({ device }) => {
  await openSampleList(device);
  await scrollToEnd(device);
});

captureState('groceries--later-expanded', async ({ device }) => {
  await openManualList(device, []);
  await planRecipe(device, 'gyudon', 12);
  await pressButtons(device, 'Later');
});

captureState('groceries--after-trip', async ({ device }) => {
  await shopWithNextWeekPlanned(device);
  await advanceDays(device, 3);
  await device.page.getByText('Nothing to buy').waitFor();
});

captureState('groceries--next-trip', async ({ device }) => {
  await shopWithNextWeekPlanned(device);
  await advanceDays(device, 6);
  await device.page.getByText('Nothing checked').waitFor();
});

captureState('groceries--ingredients-missing', async ({ device }) => {
  await openSampleList(device);
  await planRecipe(device, 'brown-butter-scallops', 5);
  await device.page.getByText('See why').waitFor();
});

captureState('grocery-entries--default', async ({ device }) => {
  await openSampleList(device);
  await planRecipe(device, 'brown-butter-scallops', 5);
  await pressButtons(device, 'Edit Red onion', 'Delete', 'See why');
});

captureState('grocery-entries--allergy', async ({ device }) => {
  await device.signIn({ profile: { allergens: ['egg'] } });
  await planRecipe(device, 'shakshuka-with-feta', 1);
  await device.navigate('/grocery-entries');
  await device.page.getByRole('switch').waitFor();
});

captureState('grocery-options--default', async ({ device }) => {
  await openSampleList(device);
  await pressButtons(device, 'List options');
});

captureState('grocery-history--default', async ({ device }) => {
  await openSampleList(device);
  await pressButtons(device, 'Buy again');
  await device.page.getByRole('checkbox', { name: 'coffee' }).click();
});

captureState('grocery-history--empty', async ({ device }) => {
  await device.signIn();
  await device.navigate('/grocery-history');
});

captureState('grocery-stock--default', async ({ device }) => {
  await openSampleList(device);
  await device.navigate('/grocery-stock?foodKey=ground%20cumin');
  await device.page.getByText('I always have this').waitFor();
});

captureState('grocery-item--sources', async ({ device }) => {
  await openSampleList(device);
  await pressButtons(device, 'Edit Red onion');
});

captureState('grocery-item--error-and-aisles', async ({ device }) => {
  await openManualList(device, ['500g rice']);
  await pressButtons(device, 'Edit Rice');
  await device.page.getByLabel('Amount').fill('-2');
  await pressButtons(device, 'Save', 'Aisle:');
});

captureState('grocery-item--removed', async ({ device }) => {
  await openManualList(device, ['foil']);
  await device.navigate('/grocery-item?itemId=removed');
  await device.page.getByText('No longer on the list').waitFor();
});

captureState('grocery-aisles--default', async ({ device }) => {
  await openManualList(device, ['foil']);
  await pressButtons(device, 'List options', 'Reorder aisles');
});
