import { expect, test } from 'vitest';
import { extractPageRecipe } from './extract-page-recipe.ts';

const MARKUP_LINES = ['2 tbsp cumin', '1 tbsp salt', '1 cup yogurt', '1 lemon'];
const SCRIPT = JSON.stringify({
  '@type': 'Recipe',
  name: 'Cumin lamb',
  description: 'Smoky and quick.',
  recipeIngredient: MARKUP_LINES,
  recipeInstructions: 'Rub the meat with the cumin and grill it.',
});

function buildList(lines: string[]) {
  return `<ul>${lines.map((line) => `<li>${line}</li>`).join('')}</ul>`;
}

function extractWithBody(body: string) {
  const script = `<script type="application/ld+json">${SCRIPT}</script>`;
  return extractPageRecipe(`${script}<main><h2>Ingredients</h2>${body}</main>`)!;
}

test('adds an ingredient that only the visible list has', () => {
  const lines = [
    '2 racks of lamb, with all of the meat between the bones cut away',
    ...MARKUP_LINES,
  ];
  expect(extractWithBody(buildList(lines)).ingredientLines).toEqual(lines);
});

test('adds the groups of the visible list', () => {
  const [rub, sauce] = [MARKUP_LINES.slice(0, 2), MARKUP_LINES.slice(2)];
  const body = `<h3>Rub</h3>${buildList(rub)}<h3>Sauce</h3>${buildList(sauce)}`;
  expect(extractWithBody(body).ingredientLines).toEqual(['Rub:', ...rub, 'Sauce:', ...sauce]);
});

test.each([
  ['other words', ['2 tablespoons cumin, toasted', ...MARKUP_LINES.slice(1)]],
  ['other units', [...MARKUP_LINES, '12 g cumin', '18 g salt', '250 g yogurt']],
  ['another recipe', ['1 lb beef', '2 onions', '1 tbsp salt', '1 cup stock']],
])('adds nothing from a list in %s', (_description, lines) => {
  expect(extractWithBody(buildList(lines)).ingredientLines).toEqual(MARKUP_LINES);
});

test('a visible line that contradicts the markup is listed as omitted', () => {
  const { omittedLines } = extractWithBody(buildList(MARKUP_LINES.with(2, '1 cup tahini')));
  expect(omittedLines).toEqual(['1 cup tahini']);
});

test('keeps the description of the markup and the notes of the page', () => {
  const notes = '<div><h3>Notes</h3><p>Chops work too.</p></div><p>About me</p>';
  expect(extractWithBody(buildList(MARKUP_LINES) + notes)).toMatchObject({
    description: 'Smoky and quick.',
    notes: 'Chops work too.',
  });
});
