import { describe, expect, test } from 'vitest';
import { compileIngredients, createEater } from '../eaters/test/eater-fixtures.ts';
import { createEntry, createRecipe, MONDAY } from '../plan/test/plan-fixtures.ts';
import type { ProposalContext } from './proposal.ts';
import { proposeWeek } from './propose-week.ts';
import {
  createContext,
  createRatings,
  createSlots,
  createStock,
} from './test/proposal-fixtures.ts';

function proposeRecipes(context: ProposalContext, slotCount: number) {
  return proposeWeek(context, createSlots(context, Array(slotCount).fill('light')), 1).map(
    ({ recipe }) => recipe,
  );
}

function proposeRecipeIds(context: ProposalContext, slotCount = 1) {
  return proposeRecipes(context, slotCount).map((recipe) => recipe?.id ?? null);
}

function listIds(prefix: string, length: number) {
  return Array.from({ length }, (_, index) => `${prefix}-${index}`);
}

test.each([
  {
    cause: 'a disliked food',
    overrides: { eaters: [createEater({ dislikedFoods: ['mushrooms'] })] },
  },
  {
    cause: 'too much spice',
    overrides: { eaters: [createEater(), createEater({ maxSpiceLevel: 1 })] },
  },
  { cause: 'a "never" rating', overrides: { feedback: createRatings('never', ['tacos']) } },
])('a recipe with $cause is not proposed, even as the only one', ({ overrides }) => {
  const recipe = createRecipe('tacos', { lines: ['8 oz mushrooms'], spiceLevel: 2 });
  expect(proposeRecipeIds(createContext([recipe], overrides))).toEqual([null]);
});

test('a recipe is proposed with the substitution that an eater needs', () => {
  const context = createContext([compileIngredients(['2 tbsp soy sauce'])], {
    eaters: [createEater({ diets: ['gluten-free'] })],
  });
  expect(proposeRecipes(context, 1)[0]?.adaptation?.summary).toBe('Gluten-free with tamari');
});

test('an imported dessert is not proposed', () => {
  const context = createContext([createRecipe('a', { source: 'import', title: 'Lemon Cake' })]);
  expect(proposeRecipeIds(context)).toEqual([null]);
});

test('only cooking weekdays are filled', () => {
  const context = createContext([createRecipe('soup')], { cookingWeekdays: [2] });
  expect(proposeRecipeIds(context, 3)).toEqual([null, 'soup', null]);
});

describe('familiar and new recipes', () => {
  const familiarIds = listIds('familiar', 10);
  const recipes = [...familiarIds, ...listIds('new', 200)].map((id) => createRecipe(id));

  test.each([
    { kind: 'favorites', overrides: { feedback: createRatings('loved', familiarIds) } },
    {
      kind: 'saved recipes',
      overrides: { collectionNamesByRecipeId: new Map(familiarIds.map((id) => [id, 'Ours'])) },
    },
  ])('a week of $kind has one or two new recipes', ({ overrides }) => {
    const recipeIds = proposeRecipeIds(createContext(recipes, overrides), 7);
    expect(recipeIds.filter((id) => id?.startsWith('new')).length).toBeOneOf([1, 2]);
  });

  test.each([
    { date: '2027-01-11', expected: false },
    { date: '2027-01-10', expected: true },
  ])('a favorite from $date returns in the week of January 18: $expected', ({ date, expected }) => {
    const context = createContext(recipes, {
      feedback: createRatings('loved', ['familiar-0']),
      entries: [createEntry({ date, recipeId: 'familiar-0' })],
    });
    expect(proposeRecipeIds(context, 7).includes('familiar-0')).toBe(expected);
  });
});

describe('stock', () => {
  const recipes = [createRecipe('plain'), createRecipe('feta', { lines: ['100 g feta'] })];

  test('a recipe that uses it is preferred', () => {
    expect(proposeRecipeIds(createContext(recipes, { stock: createStock('feta') }))).toEqual([
      'feta',
    ]);
  });

  test.each([
    ['150 g ground beef', 'beef'],
    ['500 g ground beef', 'favorite'],
  ])(
    'with 100 g of spare beef, a recipe with %s against a favorite gives "%s"',
    (line, expectedId) => {
      const context = createContext(
        [createRecipe('favorite'), createRecipe('beef', { lines: [line] })],
        {
          stock: createStock('ground beef'),
          feedback: new Map([
            ...createRatings('loved', ['favorite']),
            ...createRatings('fine', ['beef']),
          ]),
        },
      );
      expect(proposeRecipeIds(context)).toEqual([expectedId]);
    },
  );

  test('is used before it expires', () => {
    expect(
      proposeRecipeIds(createContext(recipes, { stock: createStock('feta', MONDAY) }), 2),
    ).toEqual(['feta', 'plain']);
  });
});

test('fish and soft herbs take the first dates', () => {
  const context = createContext([
    ...listIds('plain', 5).map((id) => createRecipe(id)),
    createRecipe('basil', { lines: ['1/4 bunch basil'] }),
    createRecipe('salmon', { lines: ['1 lb salmon'] }),
  ]);
  expect(proposeRecipeIds(context, 7).slice(0, 2).sort()).toEqual(['basil', 'salmon']);
});

test('a chilled favorite is avoided in January', () => {
  const recipes = [
    createRecipe('gazpacho', { title: 'Gazpacho' }),
    createRecipe('dal'),
    createRecipe('stew'),
  ];
  const context = createContext(recipes, { feedback: createRatings('loved', ['gazpacho']) });
  expect(proposeRecipeIds(context, 2)).not.toContain('gazpacho');
});
