import { expect, test } from 'vitest';
import { createContext, createNights, createRecipe } from '../test/plan-fixtures.ts';
import { describeProposal } from './describe-proposal.ts';

function describeDinners(lines: string[], servings = 4) {
  const nights = createNights(
    createContext([]),
    lines.map(() => 'light'),
  );
  return describeProposal(
    nights.map((night, index) => ({
      ...night,
      servings,
      recipe: createRecipe('a', { lines: [lines[index]!] }),
    })),
  );
}

test('counts the busy nights', () => {
  expect(describeProposal(createNights(createContext([]), ['busy', 'light', 'busy']))).toBe(
    'Two busy nights.',
  );
});

test('names a package that covers several dinners', () => {
  expect(describeDinners(['1/2 cup cilantro', '1/2 cup cilantro', '1/2 cup cilantro'])).toBe(
    'No busy nights. One bunch of cilantro covers three dinners.',
  );
});

test('makes no claim when the servings need a second package', () => {
  expect(describeDinners(['1/2 bunch cilantro', '1/2 bunch cilantro'], 5)).toBe('No busy nights.');
});

test('makes no claim when no package is shared', () => {
  expect(describeDinners(['1/2 bunch cilantro', '1/2 bunch dill'])).toBe('No busy nights.');
});

test('keeps the capital of a proper noun', () => {
  expect(describeDinners(['1/2 bunch Thai basil', '1/2 bunch Thai basil'])).toContain(
    'One bunch of Thai basil',
  );
});
