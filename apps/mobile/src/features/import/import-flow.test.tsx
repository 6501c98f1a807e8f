import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { SAMPLE_LINKS } from '../../../../../dev/fakes/sample-links.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp } from '../../test/render-app.tsx';
import { getGroceryList } from '../plan/test/plan-groceries.ts';
import { listImports, openDraft, PEA_TOAST, SUBSCRIBER } from './test/import-actions.ts';

function openImport() {
  return renderApp({ path: '/import', session: SUBSCRIBER });
}

async function submitLink(link: string) {
  await fireEvent.changeText(await screen.findByLabelText('Recipe link'), link);
  await pressControl('button', 'Import recipe');
}

async function submitPastedText(text: string) {
  await pressControl('button', /^Paste text/);
  await fireEvent.changeText(screen.getByLabelText('Recipe text'), text);
  await pressControl('button', 'Read recipe');
}

test('acceptance 8: a link gives a draft with timers, and saving lists it under Collections', async () => {
  await openImport();
  await submitLink(SAMPLE_LINKS.blog);
  expect(
    await screen.findByRole('button', { name: /Cook the linguine.*9 min$/ }),
  ).toBeOnTheScreen();
  await pressControl('button', 'Save recipe');
  await act(() => router.replace('/collection/imported'));
  expect(
    await screen.findByRole('button', { name: /^Garlic Shrimp Pesto Linguine/ }),
  ).toBeOnTheScreen();
});

test('text that is not a link is explained beside the field', async () => {
  await openImport();
  await submitLink('pea soup');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a web link/);
});

test('a blocked post fails, and its pasted caption keeps the link as the source', async () => {
  const app = await openImport();
  await submitLink(SAMPLE_LINKS.signInWall);
  await screen.findByText("Couldn't find a recipe here");
  await submitPastedText(PEA_TOAST);
  await pressControl('button', 'Save recipe');
  expect(listImports(app)).toMatchObject([
    { title: 'Pea toast', sourceUrl: SAMPLE_LINKS.signInWall },
  ]);
});

test('pasted text without a recipe stays in the field', async () => {
  await openImport();
  await submitPastedText('So good!');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't find a recipe here/);
  expect(screen.getByDisplayValue('So good!')).toBeOnTheScreen();
});

test('a link entered offline is imported after reconnecting', async () => {
  const { fakes } = await openImport();
  await act(() => fakes.networkMonitor.setOnline(false));
  await submitLink(SAMPLE_LINKS.video);
  await screen.findByText('You’re offline');
  await act(() => fakes.networkMonitor.setOnline(true));
  expect(await screen.findByDisplayValue('Eggs in Tomato Sauce')).toBeOnTheScreen();
});

test('a job continues after a restart', async () => {
  const app = await openImport();
  await submitLink(SAMPLE_LINKS.unresponsivePage);
  await restartApp(app, '/import');
  expect(await screen.findByText('Reading the recipe')).toBeOnTheScreen();
});

test('importing is shown as paused while import_enabled is off', async () => {
  const { client, fakes } = await openImport();
  await act(() => fakes.networkMonitor.setOnline(false));
  await act(() =>
    client.store.setState(({ config }) => ({ config: { ...config, import_enabled: false } })),
  );
  expect(await screen.findByText('Importing is paused')).toBeOnTheScreen();
});

test('a saved recipe names the food that an eater avoids', async () => {
  await openDraft('Noodles\n200 g udon\n50 g peanuts\nBoil the udon.', { allergens: ['peanut'] });
  await pressControl('button', 'Save recipe');
  expect(screen.getByText(/avoids? peanuts/i)).toBeOnTheScreen();
});

test('a saved recipe names an allergen that a step only suggests', async () => {
  await openDraft('Noodles\n200 g udon\n2 carrots\nBoil the udon. Serve with peanuts.', {
    allergens: ['peanut'],
  });
  await pressControl('button', 'Save recipe');
  expect(screen.getByText(/avoids peanuts: skip the optional peanuts/)).toBeOnTheScreen();
});

test('a saved recipe names the substitute for an allergen', async () => {
  await openDraft('Noodles\n200 g udon\n2 tbsp oyster sauce\nBoil the udon.', {
    allergens: ['shellfish'],
  });
  await pressControl('button', 'Save recipe');
  expect(screen.getByText(/^Adapted for .*: vegetarian oyster sauce/)).toBeOnTheScreen();
});

test("a saved recipe's ingredients can be added to the grocery list", async () => {
  const app = await openDraft();
  await pressControl('button', 'Save recipe');
  await pressControl('button', 'Add to grocery list');
  expect(getGroceryList(app).items).toHaveLength(2);
});

test('a saved recipe can be added to the plan', async () => {
  const { client } = await openDraft();
  await pressControl('button', 'Save recipe');
  await pressControl('button', 'Add to plan');
  await pressControl('button', 'Add to tonight');
  expect(client.store.getState().sharedRows.planEntries.size).toBe(1);
});

test('a saved recipe that is then planned shows its date', async () => {
  await openDraft();
  await pressControl('button', 'Save recipe');
  await pressControl('button', 'Add to plan');
  await pressControl('button', 'Add to tonight');
  expect(await screen.findByText('Planned for tonight.')).toBeOnTheScreen();
});
