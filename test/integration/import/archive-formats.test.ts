import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildPaprikaArchive, buildZip } from '../../../dev/server/sample-archive.ts';
import { importFile, listRecipes } from '../../support/archive-imports.ts';
import { createSignedInDevice } from '../../support/test-device.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();

function createImage(size: number) {
  const create = { width: size, height: size, channels: 3, background: 'green' } as const;
  return sharp({ create }).jpeg().toBuffer();
}

const IMAGE = await createImage(40);
const BASE64_IMAGE = IMAGE.toString('base64');
const SOURCE_URL = 'https://example.com/leek-soup';

const PAPRIKA_RECIPE = {
  uid: 'A1',
  name: 'Leek soup',
  notes: 'Freezes well.',
  servings: '2 servings',
  prep_time: '10 mins',
  cook_time: '1 hr 5 mins',
  total_time: null,
  ingredients: '2 leeks\r\n1½ cups stock\r\n\r\nTopping:\r\n2 tbsp cream',
  directions: 'Slice the leeks.\n\n**Soup**\n1. Simmer for 20 minutes.',
  source_url: SOURCE_URL,
  rating: 5,
  categories: ['Soups', 'Winter'],
  photo_data: BASE64_IMAGE,
};

const MELA_RECIPE = {
  id: 'example.com/leek-soup',
  title: 'Leek soup',
  notes: '**Freezes** well.',
  yield: '2',
  totalTime: '1h 15m',
  ingredients: '2 leeks\n1½ cups [stock](https://example.com/stock)\n# Topping\n2 tbsp cream',
  instructions: 'Slice the *leeks*.\n# Soup\nSimmer for **20 minutes**.',
  link: SOURCE_URL,
  favorite: true,
  categories: ['Soups', 'Winter'],
  images: [BASE64_IMAGE],
};

const CROUTON_JSON = JSON.stringify({
  name: 'Leek soup',
  notes: 'Freezes well.',
  serves: 2,
  duration: 10,
  cookingDuration: 65,
  ingredients: [
    { order: 1, ingredient: { name: 'stock' }, quantity: { amount: 1.5, quantityType: 'CUP' } },
    { order: 0, ingredient: { name: 'leeks' }, quantity: { amount: 2, quantityType: 'ITEM' } },
    { order: 2, ingredient: { name: 'Topping' }, quantity: { quantityType: 'SECTION' } },
    {
      order: 3,
      ingredient: { name: 'cream' },
      quantity: { amount: 2, quantityType: 'TABLESPOON' },
    },
  ],
  steps: [
    { order: 0, step: 'Slice the leeks.' },
    { order: 2, step: 'Simmer for 20 minutes.', isSection: false },
    { order: 1, step: 'Soup', isSection: true },
  ],
  webLink: SOURCE_URL,
  rating: 4,
  tags: [{ name: 'Soups' }, { name: 'Winter' }],
  images: [BASE64_IMAGE],
});

const RECIPE_KEEPER_HTML = `<body><div class="recipe-details">
  <meta content="True" itemprop="recipeIsFavourite"><meta content="0" itemprop="recipeRating">
  <img src="images/leek_0.jpg" class="recipe-photo"/><h2 itemprop="name">Leek soup</h2>
  <span itemprop="recipeCourse">Soups</span><meta content="Winter" itemprop="recipeCategory">
  <div><span itemprop="recipeSource"><a href="${SOURCE_URL}">${SOURCE_URL}</a></span></div>
  <span itemprop="recipeYield">2</span>
  <meta content="PT10M" itemprop="prepTime"><meta content="PT1H5M" itemprop="cookTime">
  <div itemprop="recipeIngredients">
    <p>2 leeks</p><p>1&#189; cups stock</p><p></p><p><b>Topping</b></p><p>2 tbsp cream</p></div>
  <div itemprop="recipeDirections">
    <p>1. Slice the leeks.</p><p>Soup:</p><p>2. Simmer for 20 minutes.</p></div>
  <div itemprop="recipeNotes"><p>Freezes well.</p></div></div>`;

async function importRecipes(fileName: string, content: Buffer | string) {
  const device = await createSignedInDevice(server, { isSubscribed: true });
  await importFile(device, fileName, content);
  return listRecipes(device);
}

async function importPaprikaRecipe(fields: object) {
  const archive = await buildPaprikaArchive([{ ...PAPRIKA_RECIPE, ...fields }]);
  return (await importRecipes('Export.paprikarecipes', archive))[0]!;
}

test.each([
  ['Export.paprikarecipes', await buildPaprikaArchive([PAPRIKA_RECIPE])],
  ['Export.melarecipes', await buildZip({ 'Soup.melarecipe': JSON.stringify(MELA_RECIPE) })],
  ['Soup.melarecipe', `\uFEFF${JSON.stringify(MELA_RECIPE)}`],
  ['Soup.crumb', CROUTON_JSON],
  [
    'Crouton, zipped on a Mac.zip',
    await buildZip({ 'Export/Soup.crumb': CROUTON_JSON, '__MACOSX/Export/._Soup.crumb': '\0' }),
  ],
  [
    'RecipeKeeper.zip',
    await buildZip({ 'recipes.html': RECIPE_KEEPER_HTML, 'images/leek_0.jpg': IMAGE }),
  ],
  [
    'RecipeKeeper, zipped again.zip',
    await buildZip({
      'Export/recipes.html': RECIPE_KEEPER_HTML,
      'Export/images/leek_0.jpg': IMAGE,
    }),
  ],
])('%s gives the whole recipe', async (fileName, content) => {
  expect(await importRecipes(fileName, content)).toMatchObject([
    {
      title: 'Leek soup',
      notes: 'Freezes well.',
      servings: 2,
      totalMinutes: 75,
      ingredients: ['2 leeks', '1½ cups stock', 'Topping:', '2 tbsp cream'],
      steps: ['Slice the leeks.', 'Soup: Simmer for 20 minutes.'],
      sourceUrl: SOURCE_URL,
      imagePath: expect.stringMatching(/^\/import-images\//),
      rating: 'loved',
      collections: ['Soups', 'Winter'],
    },
  ]);
});

test('each section of a Recipe Keeper file is a recipe', async () => {
  const html = RECIPE_KEEPER_HTML + RECIPE_KEEPER_HTML.replace('Leek soup', 'Pea soup');
  const recipes = await importRecipes('RecipeKeeper.zip', await buildZip({ 'recipes.html': html }));
  expect(recipes.map(({ title }) => title)).toEqual(['Leek soup', 'Pea soup']);
});

test.each([
  [0, undefined],
  [1, 'never'],
  [3, 'fine'],
  [4, 'loved'],
])('%i stars become the rating %s', async (starCount, expectedRating) => {
  expect((await importPaprikaRecipe({ rating: starCount })).rating).toBe(expectedRating);
});

test('a source that is not a link is kept as a name', async () => {
  const json = JSON.stringify({ ...MELA_RECIPE, link: 'The blue binder' });
  expect(await importRecipes('Soup.melarecipe', json)).toMatchObject([
    { sourceUrl: null, sourceName: 'The blue binder' },
  ]);
});

test("Paprika's large photo is preferred to its thumbnail", async () => {
  const photos = [{ filename: 'large.jpg', data: (await createImage(300)).toString('base64') }];
  const { imagePath } = await importPaprikaRecipe({ photo_large: 'large.jpg', photos });
  const response = await fetch(server.url + imagePath);
  expect((await sharp(await response.arrayBuffer()).metadata()).width).toBe(300);
});
