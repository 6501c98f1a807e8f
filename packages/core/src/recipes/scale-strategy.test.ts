import { describe, expect, it } from 'vitest';

import { describeCleanup, describeDivision, formatInstructions } from './format-step.ts';
import type { RecipeFileStep } from './recipe-file-schema.ts';
import { countRemainingEquipment, getStrategySummary, scaleStrategy } from './scale-strategy.ts';
import { compileWithSteps } from './test/recipe-file.ts';
import { estimateTotalMinutes } from './total-minutes.ts';

type FileStep = Partial<RecipeFileStep>;

function formatFirstStep(ingredient: string, step: FileStep, servings: number) {
  const recipe = compileWithSteps([ingredient], [step]);
  return formatInstructions(recipe, scaleStrategy(recipe, 'quickest', servings).steps[0]!, 'us');
}

describe('liquid that boils off', () => {
  const simmer: FileStep = { timerSeconds: 720, equipment: ['large pot'] };

  it.each([
    [1, 'Simmer in 1¼ cups water.'],
    [4, 'Simmer in 4 cups water.'],
    [12, 'Simmer in 10¾ cups water.'],
  ])('is not proportional: for %i servings, "%s"', (servings, expected) => {
    const step = { ...simmer, text: 'Simmer in 4 cups water.' };

    expect(formatFirstStep('12 oz penne', step, servings)).toBe(expected);
  });

  it('is made up with water where the only liquid is a listed one', () => {
    const step = { ...simmer, text: 'Simmer in the broth.', uses: ['chicken broth'] };

    expect(formatFirstStep('2 cups chicken broth', step, 1)).toBe(
      'Simmer in the broth. Add ¼ cup water too, as a small amount boils down faster.',
    );
  });
});

describe('3 lb of potatoes for 4', () => {
  function scalePotatoes(pan: 'sheet pan' | 'large skillet', servings: number) {
    const recipe = compileWithSteps(['3 lb potatoes'], [{ equipment: [pan], uses: ['potatoes'] }]);
    return scaleStrategy(recipe, 'quickest', servings);
  }

  it.each([
    ['sheet pan', 5, null],
    ['sheet pan', 12, 'On 3 sheet pans'],
    ['large skillet', 12, 'In 2 pans or a wide pot'],
  ] as const)('in a %s for %i are divided: %s', (pan, servings, expected) => {
    expect(scalePotatoes(pan, servings).steps.map(describeDivision)).toEqual([expected]);
  });

  it('count every pan that 12 servings fill', () => {
    expect(scalePotatoes('sheet pan', 12).equipment.pans).toBe(3);
  });

  it('have the same pan count in the summary', () => {
    const recipe = compileWithSteps(
      ['3 lb potatoes'],
      [{ equipment: ['sheet pan'], uses: ['potatoes'] }],
    );

    expect(getStrategySummary(recipe, 'quickest', 12).equipment.pans).toBe(3);
  });
});

describe('cleanup', () => {
  const cut: FileStep = { text: 'Cut it.', equipment: ['cutting board'], uses: ['onion'] };
  const fry: FileStep = { text: 'Fry the onion.', timerSeconds: 300, equipment: ['wok'] };
  const serve: FileStep = { text: 'Top with the basil and the dressing.', equipment: ['wok'] };

  function scaleSample(...steps: FileStep[]) {
    const recipe = compileWithSteps(['1 onion', '1 bunch basil', '1 cup yogurt'], steps);
    return scaleStrategy(recipe, 'quickest', 4);
  }

  it('does not repeat that a food is set aside', () => {
    const cutBoth = {
      ...cut,
      text: 'Slice the basil and set it aside. Dice the onion.',
      uses: ['basil', 'onion'],
    };

    expect(scaleSample(cutBoth, fry, serve).cleanups.map(describeCleanup)).toEqual([
      'While you wait, wash the cutting board.',
    ]);
  });

  it('washes an emptied board during a wait', () => {
    expect(scaleSample(cut, fry, serve).cleanups.map(describeCleanup)).toEqual([
      'While you wait, wash the cutting board.',
    ]);
  });

  it('leaves only the other items for the end', () => {
    expect(countRemainingEquipment(scaleSample(cut, fry, serve))).toBe(1);
  });

  it('names a garnish that is still on the board', () => {
    const { cleanups } = scaleSample({ ...cut, uses: ['onion', 'basil'] }, fry, serve);

    expect(cleanups.map(describeCleanup)).toEqual([
      'While you wait, set aside the basil, then wash the cutting board.',
    ]);
  });

  it.each<[string, FileStep[]]>([
    ['the wait is short', [cut, { ...fry, timerSeconds: 45 }, serve]],
    ['the pan needs watching', [cut, { ...fry, text: 'Fry the onion, watching closely.' }, serve]],
    ['the board is needed again', [cut, fry, { ...serve, equipment: ['wok', 'cutting board'] }]],
    ['the bowl is still full', [{ equipment: ['small bowl'], uses: ['yogurt'] }, fry, serve]],
  ])('is not advised if %s', (_reason, steps) => {
    expect(scaleSample(...steps).cleanups).toEqual([]);
  });
});

it.each([
  [2, 'Heat two large skillets. One skillet is enough for this amount.'],
  [3, 'Heat two large skillets.'],
])('a step for two skillets reads, for %i servings, "%s"', (servings, expected) => {
  expect(formatFirstStep('8 eggs', { text: 'Heat two large skillets.' }, servings)).toBe(expected);
});

it('estimates an unknown total time from the timeline', () => {
  const recipe = compileWithSteps(['1 leek'], [{ activeSeconds: 60, timerSeconds: 540 }]);
  recipe.strategies.quickest.totalMinutes = null;

  expect(estimateTotalMinutes(recipe, 'quickest', 4)).toBe(10);
});
