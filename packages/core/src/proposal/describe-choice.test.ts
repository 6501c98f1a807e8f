import { expect, test } from 'vitest';
import { createEntry, createRecipe, SUNDAY } from '../plan/test/plan-fixtures.ts';
import { describeChoice } from './describe-choice.ts';
import { buildPlanHistory } from './plan-history.ts';
import {
  createContext,
  createRatings,
  createSlots,
  createStock,
} from './test/proposal-fixtures.ts';

test.each([
  { expected: 'A favorite', overrides: { feedback: createRatings('loved', ['a']) } },
  {
    expected: 'From Kids’ picks',
    overrides: { collectionNamesByRecipeId: new Map([['a', 'Kids’ picks']]) },
  },
  { expected: 'Uses your feta', line: '80 g feta', overrides: { stock: createStock('feta') } },
  {
    expected: 'Uses your ground beef',
    line: '150 g ground beef',
    overrides: { stock: createStock('ground beef') },
  },
  { expected: 'Seafood at its freshest', line: '1 lb salmon' },
  { expected: 'Shares Tuesday’s dill', line: '1/2 bunch dill' },
  { expected: 'Quick to make', nightLoad: 'busy' as const },
  { expected: 'One you know', overrides: { feedback: createRatings('fine', ['a']) } },
  { expected: 'Something new', overrides: { entries: [createEntry({ date: SUNDAY })] } },
  { expected: 'Something Thai' },
])(
  'says "$expected"',
  ({ expected, line = '200 g rice', nightLoad = 'light' as const, overrides }) => {
    const recipe = createRecipe('a', { lines: [line, '1 onion'], cuisine: 'Thai' });
    const context = createContext([recipe], overrides);
    const [monday, tuesday] = createSlots(context, [nightLoad, 'light']);
    const slots = [
      monday!,
      { ...tuesday!, recipe: createRecipe('b', { lines: ['1/2 bunch dill'] }) },
    ];
    expect(
      describeChoice({ history: buildPlanHistory(context, slots), slots, slot: monday!, recipe }),
    ).toBe(expected);
  },
);

test('does not name stock that another slot of the week uses up', () => {
  const recipe = createRecipe('a', { lines: ['80 g feta'] });
  const context = createContext([recipe], { stock: createStock('feta') });
  const [monday, tuesday] = createSlots(context, ['light', 'light']);
  const slots = [monday!, { ...tuesday!, recipe: createRecipe('b', { lines: ['100 g feta'] }) }];
  const history = buildPlanHistory(context, slots);
  expect(describeChoice({ history, slots, slot: monday!, recipe })).toBe('Shares Tuesday’s feta');
});

test('says so when every food is in stock', () => {
  const recipe = createRecipe('a', { lines: ['80 g feta', 'salt'] });
  const context = createContext([recipe], { stock: createStock('feta') });
  const slots = createSlots(context, ['light']);
  const history = buildPlanHistory(context, slots);
  expect(describeChoice({ history, slots, slot: slots[0]!, recipe })).toBe('You have everything');
});
