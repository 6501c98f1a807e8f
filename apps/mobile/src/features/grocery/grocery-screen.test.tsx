import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, startClient } from '../../test/render-app.tsx';
import {
  findCheckbox,
  getAisleHeadings,
  listAisleNames,
  queryCheckbox,
  renderGroceries,
  setSwitch,
  submitItem,
} from './test/render-groceries.ts';
import { buildAddItems } from './test/sample-mutations.ts';

describe('without items', () => {
  it('explains the list on first use', async () => {
    await renderGroceries();
    expect(
      await screen.findByRole('heading', { name: 'A list that writes itself' }),
    ).toBeOnTheScreen();
  });
});

describe('with apples, lemons and milk', () => {
  const renderList = () => renderGroceries([buildAddItems('apples', '2 lemons', '1 l milk')]);

  it('groups the items by aisle', async () => {
    await renderList();
    await findCheckbox('Milk, 1 L');
    expect(listAisleNames()).toEqual(['Produce', 'Dairy and Eggs']);
  });

  it('checks an item and updates the count', async () => {
    await renderList();
    await pressControl('checkbox', 'Lemons, 2');
    expect(await findCheckbox('Lemons, 2')).toBeChecked();
    expect(within(screen.getByTestId('grocery-list')).getByText('2 to buy')).toBeOnTheScreen();
  });

  it('unchecks an item on a second press', async () => {
    await renderList();
    await pressControl('checkbox', 'Lemons, 2');
    await pressControl('checkbox', 'Lemons, 2');
    expect(await findCheckbox('Lemons, 2')).not.toBeChecked();
  });

  it('re-renders only the checked row, through the acknowledgement', async () => {
    const { client } = await renderList();
    await findCheckbox('Milk, 1 L');
    const list = within(screen.getByTestId('grocery-list'));
    const listCells = () => [...list.getAllByRole('checkbox'), ...getAisleHeadings()];
    // A render gives a host element a new `style` array.
    const previousStyles = new Set(listCells().map((cell) => cell.props.style));

    await pressControl('checkbox', 'Lemons, 2');
    await waitFor(() => expect(client.store.getState().pendingGroupCount).toBe(0));

    const renderedCells = listCells().filter((cell) => !previousStyles.has(cell.props.style));
    expect(renderedCells.map((cell) => cell.props.accessibilityLabel)).toEqual(['Lemons, 2']);
  });

  it('clears only the checked items', async () => {
    await renderList();
    await pressControl('checkbox', 'Lemons, 2');
    await pressControl('button', 'Clear checked');
    await screen.findByText('1 item cleared');
    expect(queryCheckbox('Lemons, 2')).toBeNull();
    expect(queryCheckbox('Apples')).toBeOnTheScreen();
  });

  it('ignores a layout event that arrives for a row after the list has shrunk', async () => {
    await renderList();
    let cell = await findCheckbox(/^Milk/);
    while (cell.props.index === undefined) cell = cell.parent!;
    const { onLayout } = cell.props;
    await pressControl('checkbox', /^Milk/);
    await pressControl('button', 'Clear checked');
    await screen.findByText('1 item cleared');
    const event = { nativeEvent: { layout: { x: 0, y: 0, width: 350, height: 56 } } };
    await act(() => expect(() => onLayout(event)).not.toThrow());
  });

  it('restores cleared items on Undo', async () => {
    await renderList();
    await pressControl('checkbox', 'Lemons, 2');
    await pressControl('button', 'Clear checked');
    await pressControl('button', 'Undo');
    expect(await findCheckbox('Lemons, 2')).toBeChecked();
  });

  it('deletes an item with the accessibility action', async () => {
    await renderList();
    await fireEvent(await findCheckbox('Apples'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await screen.findByText('Apples deleted');
    expect(queryCheckbox('Apples')).toBeNull();
  });

  it('hides a checked item only after a delay', async () => {
    await renderList();
    await pressControl('button', 'List options');
    await setSwitch('Hide checked items', true);
    await pressControl('button', 'Close');
    await pressControl('checkbox', 'Apples');
    expect(queryCheckbox('Apples')).toBeChecked();
    await waitFor(() => expect(queryCheckbox('Apples')).not.toBeOnTheScreen(), {
      timeout: 10_000,
      interval: 500,
    });
  });

  it('shares the unchecked items as text', async () => {
    const { fakes } = await renderList();
    await pressControl('checkbox', 'Apples');
    await pressControl('button', 'List options');
    await pressControl('button', 'Share list');
    expect(fakes.textSharer.getSharedText()).toBe(
      'Produce:\n- Lemons, 2\n\nDairy and Eggs:\n- Milk, 1 L',
    );
  });
});

describe('after the last item is checked', () => {
  beforeEach(async () => {
    await renderGroceries([buildAddItems('foil')]);
    await pressControl('checkbox', 'Foil');
  });

  it('reports that the shopping is done', async () => {
    expect(await screen.findByText('The shopping is done.')).toBeOnTheScreen();
  });

  it('shows the empty state once it is cleared', async () => {
    await pressControl('button', 'Clear');
    expect(await screen.findByRole('heading', { name: 'Your list is empty' })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('acceptance 12: shows an added item at once and syncs it after reconnecting', async () => {
    const { client, fakes } = await renderApp({ path: '/groceries' });
    fakes.networkMonitor.setOnline(false);
    await submitItem('foil');
    await findCheckbox('Foil');
    await screen.findByText('Offline. 1 change will sync when you’re back.');

    fakes.networkMonitor.setOnline(true);
    await waitFor(() => expect(client.store.getState().pendingGroupCount).toBe(0));

    const otherDevice = await startClient({ email: client.store.getState().account?.user.email });
    expect([...otherDevice.client.store.getState().sharedRows.manualItems.values()]).toMatchObject([
      { name: 'foil' },
    ]);
  });

  it('marks only the items with a queued edit', async () => {
    const { fakes } = await renderGroceries([buildAddItems('apples', 'foil')]);
    fakes.networkMonitor.setOnline(false);
    await pressControl('checkbox', 'Foil');
    expect(
      await screen.findByRole('button', { name: 'Edit Foil, not synced yet' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit Apples' })).toBeOnTheScreen();
  });
});
