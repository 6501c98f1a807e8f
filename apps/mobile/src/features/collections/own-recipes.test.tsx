import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCreateRecipe } from '../../../../../test/support/imported-recipes.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';

const TOAST_ID = crypto.randomUUID();
const TITLE_PATTERN = /^(?:Pea toast|Leek soup)$/;

function renderRecipes(path = '/collection/imported') {
  return renderApp({
    path,
    session: { isSubscribed: true },
    prepare: ({ client }) =>
      client.applyMutations([
        buildCreateRecipe({ title: 'Pea toast', totalMinutes: 10 }, TOAST_ID),
        buildCreateRecipe({
          title: 'Leek soup',
          totalMinutes: 45,
          ingredients: ['2 potatoes'],
          steps: [],
        }),
        { type: 'setRecipeFeedback', id: TOAST_ID, rating: 'loved' },
      ]).outcome,
  });
}

function expectTitles(titles: string[]) {
  return waitFor(() =>
    expect(screen.getAllByText(TITLE_PATTERN).map(({ children }) => children[0])).toEqual(titles),
  );
}

test('Imported is searched by ingredient', async () => {
  await renderRecipes();
  await fireEvent.changeText(await screen.findByLabelText('Search imported recipes'), 'potato');
  await expectTitles(['Leek soup']);
});

test.each(['Favorites', '≤30 min'])('Imported is filtered by %s', async (filterName) => {
  await renderRecipes();
  await pressControl('checkbox', filterName);
  await expectTitles(['Pea toast']);
});

test('exporting shares a ZIP file', async () => {
  const { fakes } = await renderRecipes();
  await pressControl('button', 'Export recipes');
  await waitFor(() =>
    expect(fakes.textSharer.store.getState().sharedText).toMatch(/^weeknight-recipes-.*\.zip$/),
  );
});

test('exporting offline says that it failed', async () => {
  const { fakes } = await renderRecipes();
  await act(() => fakes.networkMonitor.setOnline(false));
  await pressControl('button', 'Export recipes');
  expect(await screen.findByText(/^Couldn’t export your recipes/)).toBeOnTheScreen();
});

test('an own recipe is shared as text', async () => {
  const { fakes } = await renderRecipes(`/recipe/${TOAST_ID}`);
  await pressControl('button', 'Share as text');
  expect(fakes.textSharer.store.getState().sharedText).toContain('Ingredients\n• 100 g peas');
});

test('an added photo is saved, and its thumbnail is cached', async () => {
  const { fakes } = await renderRecipes(`/recipe/${TOAST_ID}`);
  const response = await fetch(`${fakes.apiUrl}/images/shakshuka-with-feta-small.webp`);
  const content = new Uint8Array(await response.arrayBuffer());
  fakes.filePicker.chooseFile = async () => ({ fileName: 'toast.webp', content });
  await pressControl('button', 'Add a photo');
  await screen.findByRole('button', { name: 'Change photo' });
  await waitFor(() => expect(fakes.imageCache.prefetchedUrls.at(-1)).toMatch(/\/thumbnail$/));
});

test('a copy of a library recipe is saved, and linked from the original', async () => {
  await renderRecipes('/recipe/shakshuka-with-feta');
  await pressControl('button', /^Make my own version/);
  await screen.findByDisplayValue('My Shakshuka with Feta');
  await pressControl('button', 'Save recipe');
  await pressControl('button', 'Close');
  expect(
    await screen.findByRole('button', { name: /^My Shakshuka with Feta.*Your version/ }),
  ).toBeOnTheScreen();
});
