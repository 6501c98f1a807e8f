import { restartApp } from '../../../test/render-app.tsx';
import {
  findCheckbox,
  listAisleNames,
  pressButton,
  renderGroceries,
} from '../test/render-groceries.ts';
import { buildAddItems } from '../test/sample-mutations.ts';

it('keeps Frozen last after a restart', async () => {
  const app = await renderGroceries([buildAddItems('frozen peas', 'foil', 'zorblax')]);
  await pressButton('Reorder aisles');
  await pressButton('Move Frozen down');
  await pressButton('Move Frozen down');
  await pressButton('Move Frozen down');
  await pressButton('Done');

  await restartApp(app, '/groceries');

  await findCheckbox('Frozen peas');
  expect(listAisleNames()).toEqual(['Household', 'Other', 'Frozen']);
});
