import { expect, test } from 'vitest';
import { createRecipe } from '../plan/test/plan-fixtures.ts';
import { createContext, createSlots } from './test/proposal-fixtures.ts';
import { describeProposal } from './describe-proposal.ts';

function describeRecipes(lines: string[], servings = 4) {
  const slots = createSlots(
    createContext([]),
    lines.map(() => 'light'),
  );
  return describeProposal(
    slots.map((slot, index) => ({
      ...slot,
      servings,
      recipe: createRecipe('a', { lines: [lines[index]!] }),
    })),
  );
}

test('counts the busy slots', () => {
  expect(describeProposal(createSlots(createContext([]), ['busy', 'light', 'busy']))).toBe(
    'Two busy nights.',
  );
});

test('names a package that covers several recipes', () => {
  expect(describeRecipes(['1/2 cup cilantro', '1/2 cup cilantro', '1/2 cup cilantro'])).toBe(
    'No busy nights. One bunch of cilantro covers three dinners.',
  );
});

test('makes no claim when the servings need a second package', () => {
  expect(describeRecipes(['1/2 bunch cilantro', '1/2 bunch cilantro'], 5)).toBe('No busy nights.');
});

test('counts every recipe of a date', () => {
  const planned = { recipe: createRecipe('a', { lines: ['1/2 bunch cilantro'] }), servings: 4 };
  const [slot] = createSlots(createContext([]), ['light']);
  expect(describeProposal([{ ...slot!, ...planned, additionalRecipes: [planned] }])).toContain(
    'One bunch of cilantro covers two dinners.',
  );
});

test('makes no claim when no package is shared', () => {
  expect(describeRecipes(['1/2 bunch cilantro', '1/2 bunch dill'])).toBe('No busy nights.');
});

test('keeps the capital of a proper noun', () => {
  expect(describeRecipes(['1/2 bunch Thai basil', '1/2 bunch Thai basil'])).toContain(
    'One bunch of Thai basil',
  );
});
