import { expect, test } from 'vitest';
import { splitStepText } from './split-step-text.ts';

test.each([
  [
    'short sentences stay together',
    'Add the leeks. Fry for 5 minutes. Season.',
    ['Add the leeks. Fry for 5 minutes. Season.'],
  ],
  [
    'each timed sentence gets a step',
    'Fry for 5 minutes. Simmer for 9 minutes.',
    ['Fry for 5 minutes.', 'Simmer for 9 minutes.'],
  ],
  [
    'each timed clause gets a step',
    'Sear for 3 minutes, then simmer for 9 minutes.',
    ['Sear for 3 minutes.', 'Simmer for 9 minutes.'],
  ],
  [
    'preheating gets a step',
    'Peel the beets. Preheat the oven to 400°F.',
    ['Peel the beets.', 'Preheat the oven to 400°F.'],
  ],
  [
    'an abbreviation ends no sentence',
    'Fry 2 minutes. Add 1 tsp. salt and boil 4 minutes.',
    ['Fry 2 minutes.', 'Add 1 tsp. salt and boil 4 minutes.'],
  ],
  [
    'parentheses are not split',
    'Bake 9 minutes (Check it. It may need 2 minutes more).',
    ['Bake 9 minutes (Check it. It may need 2 minutes more).'],
  ],
])('%s', (_description, text, expectedSteps) => {
  expect(splitStepText(text)).toEqual(expectedSteps);
});

test('a long paragraph becomes short steps without losing a word', () => {
  const paragraph = Array(12)
    .fill('Stir in a ladle of stock and let the rice absorb it.')
    .join(' ');
  const stepTexts = splitStepText(paragraph);
  expect(stepTexts).toHaveLength(3);
  expect(stepTexts.join(' ')).toBe(paragraph);
});

test.each([
  [
    'Bake 20 minutes covered and 10 minutes uncovered.',
    ['Bake 20 minutes covered.', 'Bake 10 minutes uncovered.'],
  ],
  [
    'Fry 3 minutes, add the peas and cook 2 minutes.',
    ['Fry 3 minutes.', 'Add the peas and cook 2 minutes.'],
  ],
  [
    'High pressure 10 min, natural release 5 min',
    ['High pressure 10 min.', 'Natural release 5 min.'],
  ],
  ['Chill overnight. Bake 45 minutes.', ['Chill overnight.', 'Bake 45 minutes.']],
  ['Boil 5 minutes; stir; simmer 9 minutes.', ['Boil 5 minutes; stir.', 'Simmer 9 minutes.']],
])('"%s" gives a step for each duration', (text, expectedSteps) => {
  expect(splitStepText(text)).toEqual(expectedSteps);
});

test.each([
  'Cook 4 hours on high or 8 hours on low.',
  'Sear 3 minutes for rare, 5 minutes for medium.',
  'Sear 3 minutes a side, about 6 minutes in all.',
])('"%s" states one wait', (text) => {
  expect(splitStepText(text)).toEqual([text]);
});

test('bowl work after cooking is a separate step from bowl work before it', () => {
  expect(splitStepText('Toss the chicken in a large bowl. Grill it. Toss the lettuce.')).toEqual([
    'Toss the chicken in a large bowl. Grill it.',
    'Toss the lettuce.',
  ]);
});
