import { expect, test } from 'vitest';
import { buildDraft } from '../build-draft.ts';
import { listTimedSteps } from '../steps/timed-steps.ts';
import { parseRecipeText } from './parse-recipe-text.ts';

const LINES = ['Pea toast', '100 g peas', '2 slices rye', 'Boil peas 3 minutes.'];
const TEXT = LINES.join('\n');

function parseDraft(text: string) {
  const { title, servings, totalMinutes, ingredients, steps } = buildDraft(parseRecipeText(text)!);
  return {
    title,
    servings,
    totalMinutes,
    ingredients: ingredients.map((line) => line.text),
    steps: steps.flatMap(listTimedSteps),
  };
}

test('reads a title, ingredients and a timed step without any heading', () => {
  expect(parseDraft(TEXT)).toMatchObject({
    title: 'Pea toast',
    ingredients: ['100 g peas', '2 slices rye'],
    steps: [{ text: 'Boil peas 3 minutes.', timerSeconds: 180 }],
  });
});

test.each(['- ', '-', '• ', '* ', '▢ ', '[ ] ', '🥄 ', '👩🏽‍🍳', '\t'])(
  'the bullet %j changes nothing',
  (bullet) => {
    expect(parseDraft(LINES.map((line) => bullet + line).join('\n'))).toEqual(parseDraft(TEXT));
  },
);

test.each(['\r\n', '\r', '\n\n\n', ' \u00A0\n', '\u2028', ' 😋\n', '\n.\n'])(
  'the line end %j changes nothing',
  (lineEnd) => {
    expect(parseDraft(LINES.join(lineEnd))).toEqual(parseDraft(TEXT));
  },
);

test.each([
  ['capitals', TEXT.toUpperCase()],
  ['lowercase', TEXT.toLowerCase()],
  ['a byte order mark', `\uFEFF${TEXT}`],
  [
    'Markdown',
    '# Pea toast\n## Ingredients\n- **100 g** peas\n- 2 slices rye\n## Method\n1. Boil peas 3 minutes.',
  ],
  ['keycap numbers', 'Pea toast\n100 g peas\n2 slices rye\n1️⃣ Boil peas 3 minutes.'],
  [
    'one line with commas',
    'Pea toast Ingredients: 100 g peas, 2 slices rye Method: 1. Boil peas 3 minutes. #lunch',
  ],
  ['one line with bullets', 'Pea toast 🌱 100 g peas • 2 slices rye 👉 Boil peas 3 minutes.'],
  [
    'one line with spaces only',
    'Pea toast Ingredients: 100 g peas 2 slices rye Method: Boil peas 3 minutes.',
  ],
  ['a promotion after the title', TEXT.replace('toast', 'toast! Save this for later')],
  ['notes after the steps', `${TEXT}\nNotes\nUse frozen peas in winter.`],
])('text with %s gives the same draft', (_description, text) => {
  expect(parseDraft(text)).toEqual(parseDraft(TEXT));
});

test('chapter markers, links, promotions and hashtags are not part of the recipe', () => {
  const description =
    'Fried eggs\n0:45 intro\n2 eggs\n1 tbsp butter\nSalt\nMelt the butter.\nFry the eggs.\n1:30 plating\nMy pan: https://example.com/pan\nSubscribe for more!\n#eggs #quick';
  expect(parseDraft(description)).toMatchObject({
    ingredients: ['2 eggs', '1 tbsp butter', 'Salt'],
    steps: [
      { text: 'Melt the butter.', timerSeconds: null },
      { text: 'Fry the eggs.', timerSeconds: null },
    ],
  });
});

test('reads servings and total time', () => {
  expect(parseDraft(`Serves 2.\nTotal time: 10 min\n${TEXT}`)).toMatchObject({
    title: 'Pea toast',
    servings: 2,
    totalMinutes: 10,
  });
});

test('the number in the line after "4 servings" is not the servings', () => {
  expect(parseDraft('Eggs\nYield: 4 servings\n6 eggs\nBoil the eggs.').servings).toBe(4);
});

test('takes the servings from a title that ends in "for 8"', () => {
  expect(parseDraft(TEXT.replace('toast', 'toast for 8')).servings).toBe(8);
});

test('reads times and servings in shorthand', () => {
  expect(parseDraft(TEXT.replace('\n', '\nPrep 10 / cook 20 / feeds 5\n'))).toEqual({
    ...parseDraft(TEXT),
    servings: 5,
    totalMinutes: 30,
  });
});

test('a title that starts with a number is not an ingredient', () => {
  expect(parseDraft(TEXT.replace('Pea', '5-minute pea')).title).toBe('5-minute pea toast');
});

test('nutritional yeast is not taken for a nutrition heading', () => {
  expect(parseDraft(TEXT.replace('2 slices rye', 'Nutritional yeast')).ingredients).toHaveLength(2);
});

test('joins a step that was wrapped over two lines', () => {
  const { steps } = parseDraft(
    'Peas\n100 g peas\nBoil the peas in plenty of salted water until they are bright green,\nabout 3 minutes.',
  );
  expect(steps).toHaveLength(1);
});

test.each([
  ['empty text', ''],
  ['a shopping list', '2 lemons\n1 lb rice\nfoil'],
  ['a caption without a recipe', 'Best pasta of my life! Make it tonight. Recipe in bio #pasta'],
])('finds no recipe in %s', (_description, text) => {
  expect(parseRecipeText(text)).toBeNull();
});
