import { expect, test } from 'vitest';
import { extractPageRecipe } from './extract-page-recipe.ts';

const LINES = ['1 lb peas', '2 cups stock'];
const STEPS = ['Boil the peas.', 'Blend.'];
const RECIPE = {
  '@type': 'Recipe',
  name: 'Pea soup',
  recipeIngredient: LINES,
  recipeInstructions: STEPS,
};
const SCRIPT = JSON.stringify(RECIPE);
const EXPECTED_RECIPE = { title: 'Pea soup', ingredientLines: LINES, stepTexts: STEPS };

function extractFromScript(script: string) {
  return extractPageRecipe(`<script type="application/ld+json">${script}</script>`);
}

function extractFromNodes(...nodes: object[]) {
  return extractFromScript(JSON.stringify({ '@graph': nodes }));
}

test.each([
  ['unescaped quotes', SCRIPT.replace('{', '{"description":"The "best", for a 9" pot",')],
  ['an invalid escape', SCRIPT.replace('{', String.raw`{"description":"Mom\'s",`)],
  ['HTML-escaped quotes', SCRIPT.replaceAll('"', '&quot;')],
  ['a comment', SCRIPT.replace('{', '{\n  // Recipe card\n')],
  ['a CDATA wrapper', `//<![CDATA[\n${SCRIPT}\n//]]>`],
  ['two objects', `{"@type":"WebSite"}\n${SCRIPT}`],
])('reads a script with %s', (_description, script) => {
  expect(extractFromScript(script)).toMatchObject(EXPECTED_RECIPE);
});

test.each([
  { '@type': ['NewsArticle', 'https://schema.org/Recipe'] },
  { name: { '@value': 'Pea soup', '@language': 'en' } },
  { recipeIngredient: [], ingredients: LINES },
  { recipeIngredient: '1 lb peas, 2 cups stock' },
  { recipeIngredient: { 0: '1 lb peas', 2: '2 cups stock' } },
  { recipeIngredient: { '@type': 'ItemList', itemListElement: LINES } },
  { recipeIngredient: ['1 lb peas', { value: 2, unitText: 'cups', name: 'stock' }] },
  { recipeIngredient: ['Base:', '<ul><li>1 lb peas</li><li>2 cups stock</li></ul>'] },
  { recipeInstructions: '1. Boil the peas.2. Blend.' },
  { recipeInstructions: STEPS.map((text) => ({ text, itemListElement: [] })) },
  { recipeInstructions: STEPS.map((name) => ({ name, text: '' })) },
  { recipeInstructions: { '@type': 'HowTo', step: STEPS } },
])('reads %j', (properties) => {
  expect(extractFromNodes({ ...RECIPE, ...properties })).toMatchObject(EXPECTED_RECIPE);
});

test('resolves references to steps', () => {
  const recipe = extractFromNodes(
    { ...RECIPE, recipeInstructions: [{ '@id': '#boil' }, 'Blend.'] },
    { '@id': '#boil', text: 'Boil the peas.' },
  );
  expect(recipe).toMatchObject(EXPECTED_RECIPE);
});

test('reads a section that refers to itself once', () => {
  const recipe = extractFromNodes(
    { ...RECIPE, recipeInstructions: { '@id': '#steps' } },
    { '@id': '#steps', itemListElement: [...STEPS, { '@id': '#steps' }] },
  );
  expect(recipe).toMatchObject(EXPECTED_RECIPE);
});

test('passes over recipe nodes that have only a name', () => {
  expect(extractFromNodes({ '@type': 'Recipe', name: 'Tart' }, RECIPE)).toMatchObject(
    EXPECTED_RECIPE,
  );
});

test('restores the space between joined paragraphs', () => {
  const recipe = extractFromNodes({
    ...RECIPE,
    recipeInstructions: 'Boil the peas.,Blend.Serve.',
  });
  expect(recipe?.stepTexts).toEqual(['Boil the peas. Blend. Serve.']);
});
