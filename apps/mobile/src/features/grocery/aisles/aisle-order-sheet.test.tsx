import { pressControl } from '../../../test/press-control.ts';
import { restartApp } from '../../../test/render-app.tsx';
import { findCheckbox, listAisleNames, renderGroceries } from '../test/render-groceries.ts';
import { buildAddItems } from '../test/sample-mutations.ts';

it('keeps Frozen last after a restart', async () => {
  const app = await renderGroceries([buildAddItems('frozen peas', 'foil', 'zorblax')]);
  await pressControl('button', 'List options');
  await pressControl('button', 'Reorder aisles');
  await pressControl('button', 'Move Frozen down');
  await pressControl('button', 'Move Frozen down');
  await pressControl('button', 'Move Frozen down');
  await pressControl('button', 'Done');

  await restartApp(app, '/groceries');

  await findCheckbox('Frozen peas');
  expect(listAisleNames()).toEqual(['Household', 'Other', 'Frozen']);
});
