import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../test/press-control.ts';
import { findCheckbox, listAisleNames, renderGroceries } from '../test/render-groceries.ts';
import { buildAddItems } from '../test/sample-mutations.ts';

describe('for 500 g of rice', () => {
  beforeEach(async () => {
    await renderGroceries([buildAddItems('500g rice')]);
    await pressControl('button', 'Edit Rice');
  });

  it('reads a number without a unit in the unit shown', async () => {
    await userEvent.paste(await screen.findByLabelText('Amount'), '375');
    await pressControl('button', 'Save');
    expect(await findCheckbox('Rice, 375 g')).toBeOnTheScreen();
  });

  it('shows an error for text that is not an amount', async () => {
    await userEvent.paste(await screen.findByLabelText('Amount'), 'lots');
    await pressControl('button', 'Save');
    expect(await screen.findByText('Enter an amount above zero, like “500 g”.')).toBeOnTheScreen();
  });

  it('saves a new name and a note', async () => {
    await userEvent.paste(await screen.findByLabelText('Name'), 'Sushi rice');
    await userEvent.paste(screen.getByLabelText('Note'), 'the blue bag');
    await pressControl('button', 'Save');
    expect(await findCheckbox('Sushi rice (the blue bag), 500 g')).toBeOnTheScreen();
  });

  it('shows an error for an empty name', async () => {
    await userEvent.clear(await screen.findByLabelText('Name'));
    await pressControl('button', 'Save');
    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('moves the item to another aisle', async () => {
    await pressControl('button', 'Aisle: Pasta and Grains');
    await pressControl('radio', 'Frozen');
    await pressControl('button', 'Save');
    await waitFor(() => expect(listAisleNames()).toEqual(['Frozen']));
  });

  it('deletes the item and restores it on Undo', async () => {
    await pressControl('button', 'Delete');
    await screen.findByRole('heading', { name: 'Your list is empty' });
    await pressControl('button', 'Undo');
    expect(await findCheckbox('Rice, 500 g')).toBeOnTheScreen();
  });
});

it('says so when the item does not exist', async () => {
  await renderGroceries([], '/grocery-item?itemId=unknown');
  expect(await screen.findByRole('heading', { name: 'No longer on the list' })).toBeOnTheScreen();
});

it('asks before closing discards a typed amount', async () => {
  const { fakes } = await renderGroceries([buildAddItems('500g rice')]);
  await pressControl('button', 'Edit Rice');
  await userEvent.paste(await screen.findByLabelText('Amount'), '375');
  await pressControl('button', 'Close');
  expect(fakes.dialogPresenter.getDialog()?.title).toBe('Discard your changes?');
});
