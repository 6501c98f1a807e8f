import { screen, userEvent, waitForElementToBeRemoved } from '@testing-library/react-native';
import { pressControl } from '../../../test/press-control.ts';
import type { TestApp } from '../../../test/render-app.tsx';
import { findCheckbox, renderGroceries, submitItem } from '../test/render-groceries.ts';

const findInput = () => screen.findByLabelText('Add an item');

let app: TestApp;
beforeEach(async () => {
  app = await renderGroceries();
});

it('adds a typed item, names its aisle and empties the field', async () => {
  await submitItem('12 large eggs');
  expect(await findCheckbox('Eggs (large), 12')).toBeOnTheScreen();
  expect(screen.getByText('Added eggs to Dairy and Eggs')).toBeOnTheScreen();
  expect(await findInput()).toHaveDisplayValue('');
});

it('removes the confirmation of an item after a timeout', async () => {
  await submitItem('eggs');
  await waitForElementToBeRemoved(() => screen.getByText('Added eggs to Dairy and Eggs'));
  expect(await findCheckbox('Eggs')).toBeOnTheScreen();
});

it('adds a suggestion with the typed quantity', async () => {
  await userEvent.type(await findInput(), '2 lem');
  await pressControl('button', 'Add 2 lemons');
  expect(await findCheckbox('Lemons, 2')).toBeOnTheScreen();
});

it('adds each pasted line as an item', async () => {
  await userEvent.paste(await findInput(), '- 500g rice\n- foil\n');
  expect(await findCheckbox('Rice, 500 g')).toBeOnTheScreen();
  expect(await findCheckbox('Foil')).toBeOnTheScreen();
});

it('removes pasted items on Undo', async () => {
  await userEvent.paste(await findInput(), 'rice\nfoil');
  await pressControl('button', 'Undo');
  expect(await screen.findByRole('heading', { name: 'Your list is empty' })).toBeOnTheScreen();
});

it('adds a bought item again in one tap', async () => {
  await submitItem('6 bananas');
  await pressControl('checkbox', 'Bananas, 6');
  await pressControl('button', 'Clear checked');
  await pressControl('button', 'Buy again');
  await pressControl('checkbox', '6 bananas');
  await pressControl('button', 'Done');
  expect(await findCheckbox('Bananas, 6')).not.toBeChecked();
});

it('keeps invalid text and names the cause', async () => {
  await submitItem('999999 eggs');
  expect(await screen.findByText('That amount is too large.')).toBeOnTheScreen();
  expect(await findInput()).toHaveDisplayValue('999999 eggs');
});

it('gives back an item that the server rejects', async () => {
  const itemWithoutKey = {
    id: 'eggs',
    foodKey: '',
    name: 'eggs',
    aisle: 'Other',
    amount: { quantity: 6, unit: null },
    packageSize: null,
    note: 'large',
  } as const;
  app.client.applyMutations([{ type: 'addManualItems', items: [itemWithoutKey] }]);
  await screen.findByText('Couldn’t add “6 eggs (large)”.');
  await pressControl('button', 'Edit');
  expect(await findInput()).toHaveDisplayValue('6 eggs (large)');
});
