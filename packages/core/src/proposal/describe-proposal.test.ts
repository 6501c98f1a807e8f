import { expect, test } from 'vitest';
import type { NightLoad } from '../plan/night-load.ts';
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
    { wasCalendarRead: true },
  );
}

test.each<[NightLoad[], boolean, string]>([
  [['busy', 'light', 'busy'], true, 'Two busy nights.'],
  [['light'], true, 'No busy nights.'],
  [['light'], false, ''],
  [['busy'], false, 'One busy night.'],
  [[], true, ''],
])('slots %j with wasCalendarRead %s read "%s"', (nightLoads, wasCalendarRead, expected) => {
  const slots = createSlots(createContext([]), nightLoads);
  expect(describeProposal(slots, { wasCalendarRead })).toBe(expected);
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
  expect(
    describeProposal([{ ...slot!, ...planned, additionalRecipes: [planned] }], {
      wasCalendarRead: true,
    }),
  ).toContain('One bunch of cilantro covers two dinners.');
});

test('makes no claim when no package is shared', () => {
  expect(describeRecipes(['1/2 bunch cilantro', '1/2 bunch dill'])).toBe('No busy nights.');
});

test('keeps the capital of a proper noun', () => {
  expect(describeRecipes(['1/2 bunch Thai basil', '1/2 bunch Thai basil'])).toContain(
    'One bunch of Thai basil',
  );
});
