import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { extractPageRecipe } from './extract-page-recipe.ts';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };

const VISIBLE_RECIPE = `<h1>Pea soup</h1>
  <h2>Ingredients</h2><ul><li>1 lb peas<li>2 cups stock<li>1 onion</ul>
  <h2>Method</h2><ol><li>Boil the peas and onion in the stock.<li>Blend until smooth.</ol>`;

function expectCompleteRecipe(html: string) {
  const recipe = extractPageRecipe(html);
  expect(recipe?.ingredientLines.length).toBeGreaterThan(0);
  expect(recipe?.stepTexts.length).toBeGreaterThan(0);
}

test("reads microdata without taking the author's name as the title", () => {
  const recipe = extractPageRecipe(`<div itemscope itemtype="https://schema.org/Recipe">
    <p itemprop="author" itemscope><span itemprop="name">Test Kitchen</span></p>
    <p itemprop="name">Pea soup</p><meta itemprop="totalTime" content="PT20M">
    <p itemprop="recipeIngredient">1 lb <b>peas</b></p>
    <div itemprop="recipeInstructions"><p>Boil.</p><p>Blend.</p></div></div>`);
  expect(recipe).toMatchObject({
    title: 'Pea soup',
    totalMinutes: 20,
    ingredientLines: ['1 lb peas'],
    stepTexts: ['Boil.', 'Blend.'],
  });
});

test.each([
  ['an empty page', ''],
  [
    'a roundup',
    '<h1>Soups</h1><ul><li><a href="/1">5 bean soup</a><li><a href="/2">3 cheese soup</a></ul><p>Make one tonight.</p>',
  ],
  [
    'a shop',
    '<h1>Pantry</h1><ul><li>500 g rice<li>1 kg flour<li>12 eggs</ul><p>Add to basket</p><p>Use your voucher at checkout.</p>',
  ],
  [
    'a product label',
    '<h1>Soap</h1><h2>Ingredients</h2><ul><li>Olive oil<li>Water<li>Honey<li>Salt</ul><h2>Directions</h2><p>Apply to wet skin. Rinse.</p>',
  ],
  [
    'an assembly guide',
    '<h2>You will need</h2><ul><li>4 screws<li>2 planks<li>1 hammer<li>8 dowels</ul><h2>Instructions</h2><p>Place the planks side by side.</p>',
  ],
  ['a menu', '<ul><li>8 oz sirloin $24<li>12 oz ribeye $32</ul><p>Add shrimp to any steak.</p>'],
  [
    'a conversion table',
    '<ul><li>1 cup flour = 120 g<li>1 cup sugar = 200 g</ul><p>Spoon the flour into the cup.</p>',
  ],
  ['a diet plan', '<ul><li>2 eggs<li>150 g chicken</ul><p>Keep your chicken portions small.</p>'],
  [
    'a workout',
    '<h2>What you need</h2><ul><li>20 lb dumbbells<li>2 l water</ul><p>Lower into a squat for 30 seconds.</p>',
  ],
  [
    'ingredients without steps',
    '<h2>Ingredients</h2><ul><li>1 lb peas<li>2 cups stock</ul><p>Members can read on.</p>',
  ],
])('finds no recipe in %s', (_description, html) => {
  expect(extractPageRecipe(html)).toBeNull();
});

test('survives nesting that is deeper than the call stack', () => {
  const script = `{"recipe":${'['.repeat(200_000)}${']'.repeat(200_000)}}`;
  const html = `<script type="application/ld+json">${script}</script>${'<div>'.repeat(200_000)}`;
  expect(extractPageRecipe(html)).toBeNull();
});

test('finds a recipe that any sequence of tags and lines follows', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '<ul>',
      '<li>',
      '</ul>',
      '<p>',
      '</div>',
      '<h2>',
      '<br>',
      '<tr>',
      '<!--',
      '<script>',
    ),
    fc.constantFrom('<div class="steps">', '<p>Ingredients<p>', '<li>2 eggs', '<p>Boil the eggs.'),
    fc.string({ unit: 'binary' }),
  );
  const page = fc
    .array(fragment, { size: 'medium' })
    .map((fragments) => VISIBLE_RECIPE + fragments.join(''));
  await fc.assert(fc.property(page, expectCompleteRecipe), PROPERTY_OPTIONS);
});

test('finds a visible recipe whatever values its JSON-LD has', async () => {
  const propertyName = fc.constantFrom(
    'name',
    'image',
    'recipeYield',
    'totalTime',
    'recipeIngredient',
    'recipeInstructions',
  );
  const page = fc
    .dictionary(propertyName, fc.jsonValue())
    .map(
      (properties) =>
        `<script type="application/ld+json">${JSON.stringify({ '@type': 'Recipe', ...properties })}</script>${VISIBLE_RECIPE}`,
    );
  await fc.assert(fc.property(page, expectCompleteRecipe), PROPERTY_OPTIONS);
});
