import { describe, expect, it } from 'vitest';
import { restrictRecipe } from '../account/restrict-recipe.ts';
import { buildTestImport } from '../import/test/build-test-import.ts';
import { formatIngredientLine } from '../ingredients/format-ingredient.ts';
import type { Recipe } from '../recipes/recipe.ts';
import { getStepIngredients } from '../recipes/step-ingredients.ts';
import { compileWithSteps } from '../recipes/test/recipe-file.ts';
import { adaptRecipe } from './adapt-recipe.ts';
import { applySubstitutions } from './apply-substitutions.ts';
import type { EaterProfile } from './eater-profile.ts';
import { suitsEaters } from './find-eater-conflicts.ts';
import { compileIngredients, createEater } from './test/eater-fixtures.ts';

const GLUTEN_FREE = createEater({ diets: ['gluten-free'] });
const DAIRY_FREE = createEater({ diets: ['dairy-free'] });
const NO_SPICE = createEater({ maxSpiceLevel: 0 });
const STIR_FRY = compileIngredients(['1 lb broccoli', '2 tbsp soy sauce']);

function listAdaptedLines(recipe: Recipe, ...eaters: EaterProfile[]) {
  return adaptRecipe(recipe, eaters).ingredients.map(formatIngredientLine);
}

describe('a substitution', () => {
  it('keeps the amount', () => {
    expect(listAdaptedLines(STIR_FRY, GLUTEN_FREE)).toEqual(['1 lb broccoli', '2 tbsp tamari']);
  });

  it('agrees with a count of one', () => {
    expect(listAdaptedLines(compileIngredients(['1 pita']), GLUTEN_FREE)).toEqual([
      '1 gluten-free pita',
    ]);
  });

  it('changes the labels', () => {
    expect(adaptRecipe(STIR_FRY, [GLUTEN_FREE]).dietaryProfile.allergens).toEqual(['soy']);
  });

  it('adds the allergens of the substitute', () => {
    const recipe = adaptRecipe(compileIngredients(['4 slices sourdough bread']), [GLUTEN_FREE]);
    expect(recipe.dietaryProfile.allergens).toEqual(['egg', 'milk', 'soy']);
  });

  it('reaches the text and the amounts of a step, also after serialization', () => {
    const original = compileWithSteps(
      ['2 tbsp soy sauce'],
      [{ text: 'Add 1 tbsp soy sauce.', uses: ['1 tbsp soy sauce'] }],
    );
    const recipe: Recipe = JSON.parse(JSON.stringify(adaptRecipe(original, [GLUTEN_FREE])));
    const step = recipe.strategies.dishSaver.steps[0]!;
    expect(step.text).toBe('Add 1 tbsp tamari.');
    expect(getStepIngredients(recipe, step).map(formatIngredientLine)).toEqual(['1 tbsp tamari']);
  });

  it('renames the pasta shape in a title', () => {
    const recipe = compileIngredients(['12 oz bucatini'], { title: 'Bucatini Carbonara' });
    expect(adaptRecipe(recipe, [GLUTEN_FREE]).title).toBe('Spaghetti Carbonara');
  });

  it('keeps the title of an own recipe', () => {
    const recipe = buildTestImport({ title: 'Baked Ziti', ingredientLines: ['12 oz ziti'] });
    expect(adaptRecipe(recipe, [GLUTEN_FREE]).title).toBe('Baked Ziti');
  });

  it.each(['description', 'dishSaverNote'] as const)('reaches the %s', (fieldName) => {
    const recipe = compileIngredients(['4 hamburger buns'], { [fieldName]: 'Beef in a soft bun.' });
    expect(adaptRecipe(recipe, [createEater({ allergens: ['egg'] })])[fieldName]).toBe(
      'Beef in a soft ciabatta roll.',
    );
  });

  it('suits every eater', () => {
    expect(listAdaptedLines(STIR_FRY, GLUTEN_FREE, createEater({ allergens: ['soy'] }))).toContain(
      '2 tbsp coconut aminos',
    );
  });

  it('is not made if every substitute conflicts with another eater', () => {
    const recipe = compileIngredients(['4 slices sourdough bread']);
    expect(adaptRecipe(recipe, [GLUTEN_FREE, createEater({ allergens: ['egg'] })])).toBe(recipe);
  });

  it('is made only for a diet that the recipe can satisfy', () => {
    const recipe = compileIngredients(['1 lb chicken', '1 cup chicken broth', '1 tbsp soy sauce']);
    expect(listAdaptedLines(recipe, GLUTEN_FREE, createEater({ diets: ['vegetarian'] }))).toEqual([
      '1 lb chicken',
      '1 cup chicken broth',
      '1 tbsp tamari',
    ]);
  });

  it('of an ingredient that the recipe no longer has is ignored', () => {
    expect(applySubstitutions(STIR_FRY, [{ ingredientKey: 'butter', substitute: null }])).toBe(
      STIR_FRY,
    );
  });
});

describe('an ingredient stays', () => {
  it('when the title names it', () => {
    const recipe = compileIngredients(['2 tbsp butter'], { title: 'Buttered Leeks' });
    expect(adaptRecipe(recipe, [DAIRY_FREE])).toBe(recipe);
  });

  it('when its lines together exceed the rule’s amount', () => {
    const recipe = buildTestImport({
      ingredientLines: ['3 tbsp butter', '3 tbsp unsalted butter'],
    });
    expect(adaptRecipe(recipe, [DAIRY_FREE])).toBe(recipe);
  });

  it('when it is the flour of a batter', () => {
    const recipe = buildTestImport({ ingredientLines: ['1/4 cup flour', '1 tsp baking powder'] });
    expect(adaptRecipe(recipe, [GLUTEN_FREE])).toBe(recipe);
  });

  it('when a large yield spreads its amount', () => {
    const recipe = buildTestImport({ ingredientLines: ['1 cup flour'], yieldText: '12' });
    expect(adaptRecipe(recipe, [GLUTEN_FREE])).toBe(recipe);
  });

  it('when it is optional and unknown', () => {
    const recipe = buildTestImport({ ingredientLines: ['1 lb kale', 'zorblax, optional'] });
    expect(adaptRecipe(recipe, [GLUTEN_FREE])).toBe(recipe);
  });

  it('when the recipe file refuses its substitutes', () => {
    const recipe = compileIngredients(['12 oz orzo'], {
      substitutions: [{ replace: 'orzo', with: [] }],
    });
    expect(adaptRecipe(recipe, [GLUTEN_FREE])).toBe(recipe);
  });
});

describe('an ingredient is left out', () => {
  it.each([
    ['2 tbsp peanuts (optional)', { allergens: ['peanut'] }],
    ['feta or goat cheese, optional', { diets: ['vegan'] }],
    ['1 tbsp sesame seeds, for garnish', { allergens: ['sesame'] }],
    ['1/2 cup olives, optional', { dislikedFoods: ['olives'] }],
    ['1 tsp cayenne, optional', { maxSpiceLevel: 1 }],
  ] as [string, Partial<EaterProfile>][])('for %s and %o', (line, preferences) => {
    const recipe = buildTestImport({ ingredientLines: ['1 lb broccoli', line] });
    expect(listAdaptedLines(recipe, createEater(preferences))).toEqual(['1 lb broccoli']);
  });

  it('together with its sentence of the description', () => {
    const recipe = compileIngredients(['1 lb cod', '1/2 cup olives, optional'], {
      description: 'Cod in tomato sauce. Olives do the rest.',
    });
    expect(adaptRecipe(recipe, [createEater({ dislikedFoods: ['olives'] })]).description).toBe(
      'Cod in tomato sauce.',
    );
  });

  it('to lower the spice level where the recipe file allows it', () => {
    const recipe = compileIngredients(['1 lb broccoli', '1/2 tsp cayenne'], {
      substitutions: [{ replace: 'cayenne', with: ['nothing'] }],
    });
    expect(adaptRecipe(recipe, [NO_SPICE]).spiceLevel).toBe(0);
  });
});

it.each([
  ['1 cup peanuts', '1 tbsp peanuts, for garnish'],
  ['1 cup peanuts or cashews', '1 tbsp peanuts, for garnish'],
  ['1 cup peanuts', '1 tbsp peanuts, optional'],
])('keeps the allergen of "%s" beside "%s"', (...lines) => {
  const eaters = [createEater({ allergens: ['peanut'] })];
  expect(
    suitsEaters(adaptRecipe(buildTestImport({ ingredientLines: lines }), eaters), eaters),
  ).toBe(false);
});

it('adapts an adapted recipe from its original', () => {
  expect(adaptRecipe(adaptRecipe(STIR_FRY, [GLUTEN_FREE]), [])).toBe(STIR_FRY);
});

it('returns one object for equal preferences', () => {
  expect(adaptRecipe(STIR_FRY, [{ ...GLUTEN_FREE }])).toBe(adaptRecipe(STIR_FRY, [GLUTEN_FREE]));
});

it.each([
  [['2 tbsp soy sauce'], 'Gluten-free with tamari'],
  [['12 oz penne'], 'With gluten-free penne'],
  [['2 tbsp soy sauce', '2 tbsp oyster sauce'], 'Gluten-free with 2 swaps'],
  [['1 lb kale', '1 cup farro, for garnish'], 'Gluten-free without farro'],
  // Croutons also contain milk, so the same adaptation serves a dairy-free eater.
  [['1 lb kale', '1 cup croutons, for garnish'], 'Without croutons'],
])('summarizes the adaptation of %o as "%s"', (lines, expectedSummary) => {
  expect(adaptRecipe(compileIngredients(lines), [GLUTEN_FREE]).adaptation?.summary).toBe(
    expectedSummary,
  );
});

it('names no diet that an adaptation for another allergen happens to satisfy', () => {
  const recipe = compileIngredients(['4 hamburger buns']);
  const { adaptation } = adaptRecipe(recipe, [createEater({ allergens: ['sesame'] })]);
  expect(adaptation?.summary).toBe('With ciabatta rolls');
});

describe('a recipe that requires an entitlement', () => {
  const flavorProfile = { savory: 1, rich: 1, bright: 1, sweet: 1, spicy: 1, herbal: 1 };
  const recipe = restrictRecipe(
    compileIngredients(['4 slices sourdough bread'], {
      signature: {
        technique: 'Toasting',
        whyItWorks: 'Heat.',
        flavorTags: ['Nutty'],
        flavorProfile,
      },
    }),
  );

  it('has the adapted labels', () => {
    expect(suitsEaters(adaptRecipe(recipe, [GLUTEN_FREE]), [GLUTEN_FREE])).toBe(true);
  });

  it('is not adapted if the substitute conflicts with another eater', () => {
    expect(adaptRecipe(recipe, [GLUTEN_FREE, createEater({ allergens: ['egg'] })])).toBe(recipe);
  });

  it('gets its own labels back', () => {
    expect(adaptRecipe(adaptRecipe(recipe, [GLUTEN_FREE]), [])).toEqual(recipe);
  });

  it('names no ingredient', () => {
    expect(JSON.stringify(adaptRecipe(recipe, [GLUTEN_FREE]))).not.toContain('bread');
  });
});
