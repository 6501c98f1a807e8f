import { expect, test } from 'vitest';
import { buildRecipeContent } from '../../../../test/support/imported-recipes.ts';
import { buildDraft } from './build-draft.ts';
import { formatRecipeText } from './format-recipe-text.ts';
import { parseRecipeText } from './text/parse-recipe-text.ts';

const CONTENT = buildRecipeContent({
  title: 'Pea toast',
  servings: 2,
  totalMinutes: 10,
  ingredients: ['100 g peas', 'Topping:', '30 g feta'],
  steps: ['Boil the peas for 3 minutes.', 'Crumble the feta over.'],
  notes: 'Frozen peas work.',
  sourceUrl: 'https://example.com/toast',
});

test('a recipe is formatted with its groups, notes and source', () => {
  expect(formatRecipeText(CONTENT)).toBe(`Pea toast

Serves 2
Total time: 10 min

Ingredients
• 100 g peas
Topping:
• 30 g feta

Steps
1. Boil the peas for 3 minutes.
2. Crumble the feta over.

Notes
Frozen peas work.

Source: https://example.com/toast`);
});

test('a timer that is not in its step’s text is written out', () => {
  const steps = [{ id: 's0', text: 'Boil the peas.', timerOverrideSeconds: 180 }];
  expect(formatRecipeText({ ...CONTENT, steps })).toContain('1. Boil the peas (3 min).');
});

test('pasting the text gives the recipe back', () => {
  const { title, servings, totalMinutes, ingredients, steps } = CONTENT;
  expect(buildDraft(parseRecipeText(formatRecipeText(CONTENT))!)).toMatchObject({
    title,
    servings,
    totalMinutes,
    ingredients,
    steps,
  });
});
