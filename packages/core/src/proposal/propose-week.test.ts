import { describe, expect, test } from 'vitest';
import { createEater } from '../eaters/test/eater-fixtures.ts';
import { restrictRecipe } from '../account/restrict-recipe.ts';
import type { NightLoad } from '../plan/night-load.ts';
import { createEntry, createRecipe, MONDAY, TUESDAY } from '../plan/test/plan-fixtures.ts';
import { createContext, createSlots } from './test/proposal-fixtures.ts';
import { getEmptyReason } from './hard-rules.ts';
import type { ProposalContext } from './proposal.ts';
import { proposeWeek } from './propose-week.ts';

function proposeRecipeIds(context: ProposalContext, nightLoads: NightLoad[], seed = 1) {
  return proposeWeek(context, createSlots(context, nightLoads), seed).map(
    (slot) => slot.recipe?.id ?? null,
  );
}

describe('hard rules', () => {
  test('a busy slot gets a recipe of 20 minutes or less', () => {
    const context = createContext([
      createRecipe('slow', { minutes: 21 }),
      createRecipe('fast', { minutes: 20 }),
    ]);
    expect(proposeRecipeIds(context, ['busy', 'busy'])).toEqual(['fast', null]);
  });

  test('an import with an unknown time is proposed for a light slot only', () => {
    const context = createContext([createRecipe('import', { source: 'import', minutes: null })]);
    expect(proposeRecipeIds(context, ['busy', 'light'])).toEqual([null, 'import']);
  });

  test('a diet is not relaxed to fill a slot', () => {
    const context = createContext([createRecipe('burger', { lines: ['1 lb ground beef'] })], {
      eaters: [createEater({ diets: ['vegetarian'] })],
    });
    expect(proposeRecipeIds(context, ['light'])).toEqual([null]);
  });

  test('an import with an unknown ingredient is never proposed to a household with an allergen', () => {
    const context = createContext(
      [createRecipe('import', { source: 'import', lines: ['2 tbsp zorblat'] })],
      {
        eaters: [createEater({ allergens: ['peanut'] })],
      },
    );
    expect(proposeRecipeIds(context, ['light'])).toEqual([null]);
  });

  test('a recipe that requires an entitlement is not proposed', () => {
    const context = createContext([restrictRecipe(createRecipe('duck', { source: 'signature' }))]);
    expect(proposeRecipeIds(context, ['light'])).toEqual([null]);
  });

  test('the recipe of a locked entry stays and is not repeated', () => {
    const context = createContext([createRecipe('soup')], {
      entries: [createEntry({ date: TUESDAY, recipeId: 'soup', locked: true })],
    });
    expect(proposeRecipeIds(context, ['light', 'light'])).toEqual([null, 'soup']);
  });

  test('a Leftovers slot stays', () => {
    const context = createContext([createRecipe('soup')], {
      entries: [createEntry({ kind: 'leftovers', recipeId: null })],
    });
    expect(proposeWeek(context, createSlots(context, ['light']), 1)).toMatchObject([
      { status: 'fixed', recipe: null },
    ]);
  });

  test.each([
    { description: 'cooked', fields: { cookedAt: `${MONDAY}T12:00:00` } },
    { description: 'shopped', fields: { id: 'shopped' } },
  ])('an unlocked $description entry stays', ({ fields }) => {
    const context = createContext([createRecipe('soup'), createRecipe('dal')], {
      entries: [createEntry({ recipeId: 'soup', locked: false, ...fields })],
      shoppedEntryIds: ['shopped'],
    });
    expect(proposeWeek(context, createSlots(context, ['light']), 1)).toMatchObject([
      { status: 'fixed', recipe: { id: 'soup' } },
    ]);
  });

  test('an unlocked recipe stays while its leftovers are planned', () => {
    const context = createContext([createRecipe('soup'), createRecipe('dal')], {
      entries: [
        createEntry({ recipeId: 'soup', locked: false }),
        createEntry({ date: TUESDAY, kind: 'leftovers', recipeId: 'soup' }),
      ],
    });
    expect(proposeWeek(context, createSlots(context, ['light']), 1)).toMatchObject([
      { status: 'fixed', recipe: { id: 'soup' } },
    ]);
  });

  test('the second recipe of a locked date is not repeated', () => {
    const context = createContext([createRecipe('soup'), createRecipe('salad')], {
      entries: [
        createEntry({ recipeId: 'soup' }),
        createEntry({ recipeId: 'salad', locked: true }),
      ],
    });
    expect(proposeRecipeIds(context, ['light', 'light'])).toEqual(['soup', null]);
  });

  test('a past slot stays empty', () => {
    const context = createContext([createRecipe('soup')], { today: TUESDAY });
    expect(proposeRecipeIds(context, ['light'])).toEqual([null]);
  });

  test.each(['locked', 'cleared'] as const)('a slot that the user %s is unchanged', (status) => {
    const context = createContext([createRecipe('soup')]);
    const slots = createSlots(context, ['light']).map((slot) => ({ ...slot, status }));
    expect(proposeWeek(context, slots, 1)).toEqual(slots);
  });
});

describe('scores', () => {
  const lockedEntry = createEntry({ recipeId: 'locked', locked: true });

  test('avoids a recipe from the last three weeks', () => {
    const context = createContext(
      [createRecipe('recent', { minutes: 30 }), createRecipe('older')],
      {
        entries: [
          createEntry({ date: '2026-12-28', recipeId: 'recent' }),
          createEntry({ date: '2026-12-27', recipeId: 'older' }),
        ],
      },
    );
    expect(proposeRecipeIds(context, ['light'])).toEqual(['older']);
  });

  test('repeats a recent recipe when no other fits', () => {
    const context = createContext([createRecipe('soup')], {
      entries: [createEntry({ date: '2027-01-11', recipeId: 'soup' })],
    });
    expect(proposeRecipeIds(context, ['light'])).toEqual(['soup']);
  });

  test('a busy slot for 8 gets the recipe that stays shortest', () => {
    const recipes = [35, 22, 30].map((minutes) => {
      const recipe = createRecipe(`${minutes} minutes`);
      const quickest = {
        ...recipe.strategies.quickest,
        minutesByServings: Array(12).fill(minutes),
      };
      return { ...recipe, strategies: { ...recipe.strategies, quickest } };
    });
    const context = createContext(recipes, { defaultServings: 8 });
    expect(proposeRecipeIds(context, ['busy'])).toEqual(['22 minutes']);
  });

  test('prefers a longer recipe on a light slot', () => {
    const context = createContext([
      createRecipe('fast', { minutes: 15 }),
      createRecipe('slow', { minutes: 30 }),
    ]);
    expect(proposeRecipeIds(context, ['light'])).toEqual(['slow']);
  });

  test.each([{ mainProtein: 'fish' }, { cuisine: 'Thai' }] as const)(
    'avoids a second recipe with %o',
    (attributes) => {
      const recipes = [
        createRecipe('locked', attributes),
        createRecipe('similar', attributes),
        createRecipe('different'),
      ];
      expect(
        proposeRecipeIds(createContext(recipes, { entries: [lockedEntry] }), ['light', 'light']),
      ).toEqual(['locked', 'different']);
    },
  );

  test('avoids a second recipe with rice, although that shortens the list', () => {
    const recipes = [
      createRecipe('locked', { lines: ['200 g rice'] }),
      createRecipe('rice', { lines: ['200 g rice'] }),
      createRecipe('couscous', { lines: ['200 g couscous'] }),
    ];
    expect(
      proposeRecipeIds(createContext(recipes, { entries: [lockedEntry] }), ['light', 'light']),
    ).toEqual(['locked', 'couscous']);
  });

  test('avoids a fourth recipe from one region, although that shortens the list', () => {
    const lines = ['2 tbsp soy sauce', '1 tbsp sesame oil'];
    const recipes = [
      ...['Chinese', 'Japanese', 'Korean', 'Thai'].map((cuisine) =>
        createRecipe(cuisine, { cuisine, lines }),
      ),
      createRecipe('Italian', {
        cuisine: 'Italian',
        lines: ['1 tsp dried oregano', '1 tsp sugar'],
      }),
    ];
    const entries = [
      createEntry({ date: MONDAY, recipeId: 'Chinese', locked: true }),
      createEntry({ date: TUESDAY, recipeId: 'Japanese', locked: true }),
      createEntry({ date: '2027-01-20', recipeId: 'Korean', locked: true }),
    ];
    const context = createContext(recipes, { entries });
    expect(proposeRecipeIds(context, ['light', 'light', 'light', 'light']).at(-1)).toBe('Italian');
  });

  test('repeats a recent recipe rather than extend a two-day protein run from the previous week', () => {
    const recipes = [
      ...['saturday', 'sunday', 'third'].map((id) => createRecipe(id, { mainProtein: 'chicken' })),
      createRecipe('tofu', { mainProtein: 'tofu' }),
    ];
    const entries = [
      createEntry({ date: '2027-01-11', recipeId: 'tofu' }),
      createEntry({ date: '2027-01-16', recipeId: 'saturday' }),
      createEntry({ date: '2027-01-17', recipeId: 'sunday' }),
    ];
    expect(proposeRecipeIds(createContext(recipes, { entries }), ['light'])).toEqual(['tofu']);
  });

  test('prefers the recipe that finishes an opened perishable', () => {
    const recipes = [
      createRecipe('locked', { lines: ['3/8 bunch cilantro'] }),
      createRecipe('dill', { lines: ['3/8 bunch dill'] }),
      createRecipe('plain'),
      createRecipe('cilantro', { lines: ['3/8 bunch cilantro'] }),
    ];
    expect(
      proposeRecipeIds(createContext(recipes, { entries: [lockedEntry] }), ['light', 'light']),
    ).toEqual(['locked', 'cilantro']);
  });
});

describe('seed', () => {
  const context = createContext(
    Array.from({ length: 20 }, (_, index) => createRecipe(`recipe-${index}`)),
  );
  const nightLoads: NightLoad[] = ['light', 'busy', 'light'];

  test('equal seeds give equal weeks', () => {
    expect(proposeRecipeIds(context, nightLoads, 7)).toEqual(
      proposeRecipeIds(context, nightLoads, 7),
    );
  });

  test('different seeds give different weeks', () => {
    expect(proposeRecipeIds(context, nightLoads, 7)).not.toEqual(
      proposeRecipeIds(context, nightLoads, 8),
    );
  });

  test('proposing again replaces every open recipe', () => {
    const firstWeek = proposeWeek(context, createSlots(context, nightLoads), 7);
    const secondWeek = proposeWeek(context, firstWeek, 7);
    expect(new Set([...firstWeek, ...secondWeek].map((slot) => slot.recipe)).size).toBe(6);
  });
});

describe('getEmptyReason', () => {
  const burger = createRecipe('burger', { minutes: 25, lines: ['1 lb ground beef'] });

  test('names the restrictions when no recipe satisfies them', () => {
    const context = createContext([burger], { eaters: [createEater({ diets: ['vegan'] })] });
    expect(getEmptyReason(context, 'busy')).toBe('restrictions');
  });

  test('names the time limit when no allowed recipe is fast enough', () => {
    expect(getEmptyReason(createContext([burger]), 'busy')).toBe('timeLimit');
  });

  test('names the repeat rule when a recipe would otherwise fit', () => {
    expect(getEmptyReason(createContext([burger]), 'light')).toBe('noRepeat');
  });
});
