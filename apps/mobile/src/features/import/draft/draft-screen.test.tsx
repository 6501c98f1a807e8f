import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/press-control.ts';
import { renderApp, restartApp } from '../../../test/render-app.tsx';
import { listImports, openDraft, PEA_TOAST, SUBSCRIBER } from '../test/import-actions.ts';

test('a tree-nut allergy flags pesto and not nutmeg', async () => {
  await openDraft('Dip\n3 tbsp pesto\n1/4 tsp nutmeg\nStir well.', { allergens: ['tree-nut'] });
  expect(screen.getByRole('button', { name: /^3 tbsp pesto/ })).toHaveTextContent(/Tree nuts/);
  expect(screen.getByRole('button', { name: /nutmeg/ })).toHaveTextContent('1/4 tsp nutmeg');
});

test('saving an empty draft shows an error for each missing part', async () => {
  await renderApp({ path: '/import', session: SUBSCRIBER });
  await pressControl('button', /^Enter manually/);
  await pressControl('button', 'Save recipe');
  expect(screen.getByText('Give the recipe a name.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one ingredient.')).toBeOnTheScreen();
});

test('an ingredient can be moved', async () => {
  const app = await openDraft();
  await pressControl('button', '100 g peas');
  await pressControl('button', 'Move ingredient down');
  await pressControl('button', 'Save recipe');
  expect(listImports(app)[0]!.ingredients.map(({ name }) => name)).toEqual(['rye', 'peas']);
});

test('a removed ingredient comes back with Undo', async () => {
  await openDraft();
  await pressControl('button', '100 g peas');
  await pressControl('button', 'Remove ingredient');
  expect(screen.queryByText('100 g peas')).toBeNull();
  await pressControl('button', 'Undo');
  expect(screen.getByText('100 g peas')).toBeOnTheScreen();
});

test('a pasted list becomes one ingredient per line', async () => {
  const app = await openDraft();
  await pressControl('button', 'Add ingredient');
  await fireEvent.changeText(screen.getByLabelText('Ingredient'), '1 lemon\nmint\n');
  await pressControl('button', 'Save recipe');
  expect(listImports(app)[0]!.ingredients.map(({ name }) => name)).toEqual([
    'peas',
    'rye',
    'lemon',
    'mint',
  ]);
});

test('a new step takes its timer from its text', async () => {
  await openDraft();
  await pressControl('button', 'Add step');
  await fireEvent.changeText(screen.getByLabelText('Step'), 'Toast for 40 seconds');
  expect(screen.getByLabelText('Timer seconds')).toHaveDisplayValue('40');
});

test('a timer that the user set survives a change to the text', async () => {
  const app = await openDraft();
  await pressControl('button', /Boil peas/);
  await fireEvent.changeText(screen.getByLabelText('Timer minutes'), '5');
  await fireEvent.changeText(screen.getByLabelText('Step'), 'Boil peas 3 minutes or more.');
  await pressControl('button', 'Save recipe');
  expect(listImports(app)[0]!.strategies.quickest.steps[0]!.timerSeconds).toBe(300);
});

test('an edited draft survives a restart', async () => {
  const app = await openDraft();
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Minty pea toast');
  await restartApp(app, '/import');
  expect(await screen.findByDisplayValue('Minty pea toast')).toBeOnTheScreen();
});

test('a draft is discarded after a confirmation', async () => {
  const { fakes } = await openDraft();
  await pressControl('button', 'Discard draft');
  await act(() => fakes.dialogPresenter.pressButton('Discard'));
  expect(await screen.findByLabelText('Recipe link')).toBeOnTheScreen();
});

test('a row moves from the ingredients to the steps', async () => {
  const app = await openDraft();
  await pressControl('button', '2 slices rye');
  await pressControl('button', 'Move to steps');
  await pressControl('button', 'Save recipe');
  expect(listImports(app)[0]).toMatchObject({
    ingredients: [{ name: 'peas' }],
    strategies: { quickest: { steps: [{ text: '2 slices rye' }, { timerSeconds: 180 }] } },
  });
});

test('a food that only the steps name is added with one press', async () => {
  const app = await openDraft(`${PEA_TOAST}\nFry the shrimp.`);
  await pressControl('button', 'Add shrimp to ingredients');
  await pressControl('button', 'Save recipe');
  expect(listImports(app)[0]!.ingredients.at(-1)?.name).toBe('shrimp');
});

test('text that was left out can be added to the notes', async () => {
  await openDraft(`${PEA_TOAST}\nCalories: 320`);
  await pressControl('button', /^Text we left out/);
  await pressControl('button', 'Add to notes: Calories: 320');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Calories: 320');
});

test('a typed step with two durations becomes two rows', async () => {
  await openDraft();
  await pressControl('button', 'Add step');
  await fireEvent.changeText(screen.getByLabelText('Step'), 'Toast 2 minutes, then rest 1 minute.');
  await pressControl('button', 'Done');
  expect(screen.getByRole('button', { name: /^3\s*Rest 1 minute/ })).toBeOnTheScreen();
});

test('a draft without a total time shows the sum of its timers', async () => {
  await openDraft(`${PEA_TOAST}\nToast the rye for 2 minutes.`);
  expect(screen.getByText('Its timers add up to 5 min.')).toBeOnTheScreen();
});
