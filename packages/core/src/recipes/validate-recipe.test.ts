import { describe, expect, it } from 'vitest';

import { compileRecipe } from './compile-recipe.ts';
import type { RecipeFile, RecipeFileStep } from './recipe-file-schema.ts';
import { createFileSteps, createRecipeFile, validateSteps } from './test/recipe-file.ts';
import { validateRecipe } from './validate-recipe.ts';

function validateFile(overrides: Partial<RecipeFile>) {
  return validateRecipe(compileRecipe('sample', createRecipeFile(overrides)));
}

it('accepts a recipe that follows every rule', () => {
  expect(validateFile({})).toEqual([]);
});

describe('strategies', () => {
  it('limits Quickest to 30 minutes', () => {
    expect(validateFile({ quickest: createFileSteps([{ activeSeconds: 1801 }]) })).toContain(
      'quickest takes 31 minutes; the maximum is 30',
    );
  });

  it('rejects a Quickest that is slower than Dish Saver', () => {
    const quickest = createFileSteps([{ activeSeconds: 600 }]);
    const dishSaver = createFileSteps([{ activeSeconds: 540 }]);

    expect(validateFile({ quickest, dishSaver })).toContain(
      'quickest (10 minutes) is slower than dishSaver (9 minutes)',
    );
  });

  it('rejects a Dish Saver with the same equipment count', () => {
    const steps = createFileSteps([{ equipment: ['wok'] }]);

    expect(validateFile({ quickest: steps, dishSaver: steps })).toContain(
      'dishSaver must use fewer pans, boards and bowls (1) than quickest (1)',
    );
  });
});

describe('ingredients', () => {
  it.each([
    ['1 chicken kiev', 'ingredient "chicken kiev" is not a name or alias in the food lookup'],
    ['1 tomato', 'ingredient "tomato" repeats the food "tomatoes"'],
    ['1 leek, tempura', 'the food lookup cannot label the ingredient "leek (tempura)"'],
    ['1 cup water', 'ingredient "water" belongs in the step text only'],
  ])('rejects the additional line "%s"', (line, expected) => {
    expect(validateFile({ ingredients: ['4 tomatoes', line] })).toContain(expected);
  });

  it('reports an ingredient that no step uses', () => {
    expect(validateSteps(['1 leek', '1 lime'], { uses: ['leek'] })).toEqual([
      'quickest: no step uses "lime"',
    ]);
  });

  it('reports partial amounts that do not sum to the listed quantity', () => {
    const problems = validateSteps(
      ['4 tbsp butter'],
      { uses: ['1 tbsp butter'] },
      { uses: ['2 tbsp butter'] },
    );

    expect(problems).toEqual(['quickest: the steps use 75% of the listed quantity of "butter"']);
  });
});

describe('text limits', () => {
  it('limits the title to 42 characters', () => {
    expect(validateFile({ title: 'a'.repeat(43) })).toEqual([
      'title has 43 characters; the maximum is 42',
    ]);
  });

  it.each([
    ['label has 15 characters', { label: 'a'.repeat(15) }],
    ['label has more than 2 words', { label: 'Fry the leek' }],
    ['label repeats an earlier label', { label: 'Slice' }],
    ['text has 201 characters', { text: 'a'.repeat(201) }],
  ])('reports "%s"', (expected, step) => {
    expect(validateSteps(['1 leek'], { label: 'Slice', uses: ['leek'] }, step)).toEqual([
      expect.stringContaining(expected),
    ]);
  });
});

describe('cross-contamination', () => {
  const ingredients = ['1 lb chicken thighs', '1 tomato'];
  const cutChicken: Partial<RecipeFileStep> = {
    uses: ['chicken thighs'],
    equipment: ['cutting board'],
  };
  const cutTomato: Partial<RecipeFileStep> = { uses: ['tomato'], equipment: ['cutting board'] };
  const fryChicken: Partial<RecipeFileStep> = {
    text: 'Fry to 165°F.',
    uses: ['chicken thighs'],
    equipment: ['wok'],
  };
  const contamination = expect.stringContaining('the cutting board held raw meat, fish or egg');

  it('rejects food eaten raw on a board after raw meat', () => {
    expect(
      validateSteps(ingredients, cutChicken, cutTomato, fryChicken, { uses: ['tomato'] }),
    ).toEqual([contamination]);
  });

  it('does not count a garnish over the pan as cooked', () => {
    const problems = validateSteps(ingredients, cutChicken, cutTomato, fryChicken, {
      text: 'Scatter the tomato over.',
      uses: ['tomato'],
      equipment: ['wok'],
    });

    expect(problems).toEqual([contamination]);
  });

  it('rejects food on the board that no later step names', () => {
    expect(validateSteps(ingredients, cutChicken, cutTomato, fryChicken)).toEqual([contamination]);
  });

  it('rejects cooked meat on the board that held it raw', () => {
    expect(validateSteps(ingredients, cutTomato, cutChicken, fryChicken, cutChicken)).toEqual([
      contamination,
    ]);
  });

  it('accepts food eaten raw that is cut before the meat', () => {
    expect(
      validateSteps(ingredients, cutTomato, cutChicken, fryChicken, { uses: ['tomato'] }),
    ).toEqual([]);
  });

  it('accepts food that is cut after the meat and then cooked', () => {
    const problems = validateSteps(ingredients, cutChicken, cutTomato, {
      ...fryChicken,
      uses: ['chicken thighs', 'tomato'],
    });

    expect(problems).toEqual([]);
  });

  it('accepts seasoning the raw meat on its board', () => {
    const problems = validateSteps(
      ['1 lb chicken thighs', '1 tsp salt'],
      cutChicken,
      { uses: ['salt'], equipment: ['cutting board'] },
      fryChicken,
    );

    expect(problems).toEqual([]);
  });

  it('rejects a salad in the bowl that held raw egg', () => {
    const problems = validateSteps(
      ['4 eggs', '1 tomato'],
      { uses: ['eggs'], equipment: ['large bowl'] },
      { text: 'Scramble.', uses: ['eggs'], equipment: ['wok'] },
      { uses: ['tomato'], equipment: ['large bowl'] },
    );

    expect(problems).toEqual([
      expect.stringContaining('the large bowl held raw meat, fish or egg'),
    ]);
  });

  it('treats cured meat as ready to eat', () => {
    expect(
      validateSteps(
        ['4 oz prosciutto', '1 tomato'],
        { uses: ['prosciutto'], equipment: ['cutting board'] },
        cutTomato,
      ),
    ).toEqual([]);
  });
});

describe('doneness', () => {
  it.each([
    ['chicken thighs', 'Roast at 425°F until browned.', 'of 165°F'],
    ['ground turkey', 'Fry to 160°F.', 'of 165°F'],
    ['ground beef', 'Fry until no longer pink.', 'of 160°F'],
    ['pork chops', 'Sear until firm.', 'of 145°F'],
    ['salmon', 'Roast with red pepper flakes.', 'such as opaque'],
  ])('rejects %s with "%s"', (name, text, expected) => {
    expect(validateSteps([`1 lb ${name}`], { text, uses: [name] })).toEqual([
      expect.stringContaining(`a doneness cue ${expected}`),
    ]);
  });

  it.each([
    ['ground beef', 'Fry to 160°F.'],
    ['salmon', 'Roast until it flakes.'],
    ['shrimp', 'Fry until opaque.'],
    ['chicken broth', 'Bring to a simmer.'],
  ])('accepts %s with "%s"', (name, text) => {
    expect(validateSteps([`1 lb ${name}`], { text, uses: [name] })).toEqual([]);
  });
});

describe('minimum durations', () => {
  it.each<[string, string, Partial<RecipeFileStep>]>([
    ['heating the oven takes at least 600 s', '1 leek', { equipment: ['oven'], timerSeconds: 300 }],
    [
      'boiling a large pot of water takes at least 480 s',
      '1 leek',
      { text: 'Boil a pot of salted water.', equipment: ['large pot'], timerSeconds: 240 },
    ],
    ['needs at least 900 s', '1 cup jasmine rice', { timerSeconds: 600 }],
    [
      'dicing an onion takes at least 120 s',
      '1 onion',
      { text: 'Dice the onion.', activeSeconds: 45 },
    ],
  ])('reports "%s"', (expected, line, step) => {
    expect(validateSteps([line], { ...step, uses: [line] })).toEqual([
      expect.stringContaining(expected),
    ]);
  });

  it('allows cooked rice to be reheated quickly', () => {
    expect(
      validateSteps(['3 cups cooked rice'], { uses: ['cooked rice'], timerSeconds: 90 }),
    ).toEqual([]);
  });
});
