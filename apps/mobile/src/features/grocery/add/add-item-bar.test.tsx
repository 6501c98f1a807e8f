import { act, screen, userEvent } from '@testing-library/react-native';
import { createManualItem } from '@weeknight/core/grocery/create-manual-item.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import { REJECTION_MESSAGES } from '@weeknight/core/rows/rejection.ts';
import { pressControl } from '../../../test/press-control.ts';
import type { TestApp } from '../../../test/render-app.tsx';
import { findCheckbox, renderGroceries, submitItem } from '../test/render-groceries.ts';

const findInput = () => screen.findByLabelText('Add an item');

let app: TestApp;
beforeEach(async () => {
  app = await renderGroceries();
});

it('moves a typed item from the field to the list', async () => {
  await submitItem('12 large eggs');
  expect(await findCheckbox('Eggs (large), 12')).toBeOnTheScreen();
  expect(await findInput()).toHaveDisplayValue('');
});

it('confirms only the latest addition, with its aisle', async () => {
  await submitItem('rice, foil');
  await submitItem('eggs');
  expect(await screen.findByText('Added eggs under Dairy and Eggs')).toBeOnTheScreen();
  expect(screen.queryByText('2 items added')).toBeNull();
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
  await submitItem('coffee');
  await pressControl('checkbox', 'Coffee');
  await pressControl('button', 'Clear checked');
  await pressControl('button', 'Buy again');
  await pressControl('checkbox', 'Coffee');
  await pressControl('button', 'Done');
  expect(await findCheckbox('Coffee')).not.toBeChecked();
});

it('keeps invalid text and names the cause', async () => {
  await submitItem('999999 eggs');
  expect(await screen.findByText('That amount is too large.')).toBeOnTheScreen();
  expect(await findInput()).toHaveDisplayValue('999999 eggs');
});

describe('an item that is rejected', () => {
  beforeEach(async () => {
    const itemWithoutId = createManualItem('', parseIngredientLine('6 large eggs'));
    app.client.applyMutations([{ type: 'addManualItems', items: [itemWithoutId] }]);
    await screen.findByText('Couldn’t add “6 eggs (large)”.');
  });

  it('returns to the field', async () => {
    await pressControl('button', 'Edit');
    expect(await findInput()).toHaveDisplayValue('6 eggs (large)');
  });

  it('has no toast beside its banner', async () => {
    await act(() => app.client.synchronize());
    expect(screen.queryByText(REJECTION_MESSAGES.invalid_mutation)).toBeNull();
  });
});
