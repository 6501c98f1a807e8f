import { expect, test } from 'vitest';
import { extractPageRecipe } from './extract-page-recipe.ts';

const RECIPE = {
  '@type': 'Recipe',
  name: 'Pea soup',
  recipeIngredient: ['1 lb peas'],
  recipeInstructions: 'Boil the peas.',
};

function extractFromScript(script: string, body = '') {
  return extractPageRecipe(`<script type="application/ld+json">${script}</script>${body}`);
}

function extractWith(properties: object, body = '') {
  return extractFromScript(JSON.stringify({ ...RECIPE, ...properties }), body)!;
}

test('flattens sections of 2 and 3 steps into 5 steps in order', () => {
  const recipeInstructions = [
    ['Chop.', 'Fry.'],
    ['Boil.', 'Blend.', 'Serve.'],
  ].map((texts) => ({
    '@type': 'HowToSection',
    itemListElement: texts.map((text) => ({ '@type': 'HowToStep', text })),
  }));
  expect(extractWith({ recipeInstructions }).stepTexts).toEqual([
    'Chop.',
    'Fry.',
    'Boil.',
    'Blend.',
    'Serve.',
  ]);
});

test("puts a section's name before its first step", () => {
  const recipeInstructions = [
    { name: 'Croutons', itemListElement: ['Tear the bread.', 'Fry it.'] },
  ];
  expect(extractWith({ recipeInstructions }).stepTexts).toEqual([
    'Croutons: Tear the bread.',
    'Fry it.',
  ]);
});

test.each(['Step 1', 'Boil the...'])('ignores the step name "%s"', (name) => {
  const recipeInstructions = [{ name, text: 'Boil the peas.' }];
  expect(extractWith({ recipeInstructions }).stepTexts).toEqual(['Boil the peas.']);
});

test('reads steps from escaped HTML', () => {
  const recipeInstructions = '&lt;p&gt;Saut&amp;eacute;.&lt;/p&gt;&lt;p&gt;Serve.&lt;/p&gt;';
  expect(extractWith({ recipeInstructions }).stepTexts).toEqual(['Sauté.', 'Serve.']);
});

test('keeps the headings of groups', () => {
  const recipeIngredient = [
    'BASE',
    '1 lb peas',
    '<h4>Broth</h4>',
    '2 cups stock',
    'To serve',
    'mint',
  ];
  expect(extractWith({ recipeIngredient }).ingredientLines).toEqual([
    'Base:',
    '1 lb peas',
    'Broth:',
    '2 cups stock',
    'To serve:',
    'mint',
  ]);
});

test.each([
  [{ totalTime: 'PT2700S' }, 45],
  [{ totalTime: { minValue: 'PT18M', maxValue: 'PT26M' } }, 26],
  [{ totalTime: 'P0Y0M0DT1H5M0.000S' }, 65],
  [{ totalTime: '1 hour 10 minutes' }, 70],
  [{ totalTime: 'PT0M', prepTime: 'PT5M', cookTime: 'PT15M' }, 20],
  [{}, null],
])('reads %j as %s minutes', (properties, expectedMinutes) => {
  expect(extractWith(properties).totalMinutes).toBe(expectedMinutes);
});

test.each([
  [6, '6'],
  [['40', '40 meatballs'], '40 meatballs'],
])('reads the yield %j as "%s"', (recipeYield, expectedText) => {
  expect(extractWith({ recipeYield }).yieldText).toBe(expectedText);
});

test('resolves an image reference within a graph', () => {
  const graph = [
    { ...RECIPE, image: { '@id': '#photo' } },
    { '@id': '#photo', url: '/soup.jpg' },
  ];
  expect(extractFromScript(JSON.stringify({ '@graph': graph }))?.imageUrl).toBe('/soup.jpg');
});

test('repairs raw line breaks and trailing commas', () => {
  const script =
    '{"@type":"Recipe","name":"Pea\nsoup","recipeIngredient":["peas",],"recipeInstructions":"Boil."};';
  expect(extractFromScript(script)?.title).toBe('Pea soup');
});

test('takes the steps from the page when the markup has none', () => {
  const body =
    '<ul><li>1 lb peas<li>2 cups stock</ul><h2>Method</h2><p>Simmer the peas in the stock.</p>';
  expect(extractWith({ recipeInstructions: [] }, body).stepTexts).toEqual([
    'Simmer the peas in the stock.',
  ]);
});
