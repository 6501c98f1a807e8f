import { expect, it } from 'vitest';
import { assignIngredientKeys } from '../ingredients/assign-ingredient-keys.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { rewriteStepLabel, rewriteStepText } from './rewrite-step-text.ts';

const ingredients = assignIngredientKeys(
  ['soy sauce', 'butter', 'peanut butter', 'bucatini', 'pitas', 'sesame seeds', 'lime', 'mint'].map(
    parseIngredientLine,
  ),
);
const CONTEXT = {
  ingredients,
  usedKeys: ingredients.map(({ key }) => key),
  substitutesByKey: new Map([
    ['soy sauce', 'tamari'],
    ['butter', 'vegan butter'],
    ['bucatini', 'gluten-free spaghetti'],
    ['pitas', 'gluten-free pitas'],
    ['sesame seeds', null],
  ]),
};

it.each([
  ['Add 2 tbsp soy sauce and boil the sauce.', 'Add 2 tbsp tamari and boil the sauce.'],
  ['Splash in the soy.', 'Splash in the tamari.'],
  [
    'Melt the butter and spoon the butter over.',
    'Melt the vegan butter and spoon the butter over.',
  ],
  ['Whisk the peanut butter.', 'Whisk the peanut butter.'],
  ['Butter half of a dish, then butter the lid.', 'Butter half of a dish, then butter the lid.'],
  ['Fill one pita.', 'Fill one gluten-free pita.'],
  ['Top with the lime, mint and sesame seeds.', 'Top with the lime and mint.'],
  ['Top with the lime, sesame seeds and mint.', 'Top with the lime and mint.'],
  ['Top with the sesame seeds, lime and mint.', 'Top with the lime and mint.'],
  ['Toss well. Sprinkle with sesame seeds.', 'Toss well.'],
  ['Toast the sesame seeds in a wok.', 'Toast the sesame seeds (left out) in a wok.'],
])('rewrites "%s" as "%s"', (text, expectedText) => {
  expect(rewriteStepText(text, CONTEXT)).toBe(expectedText);
});

it('does not qualify a food in a step that does not add it', () => {
  expect(rewriteStepText('Baste with the butter.', { ...CONTEXT, usedKeys: [] })).toBe(
    'Baste with the butter.',
  );
});

it.each([
  ['Bucatini', 'Spaghetti'],
  ['Warm pitas', 'Warm pitas'],
  ['Sesame seeds', 'Sesame seeds'],
])('rewrites the label "%s" as "%s"', (label, expectedLabel) => {
  expect(rewriteStepLabel(label, CONTEXT)).toBe(expectedLabel);
});
