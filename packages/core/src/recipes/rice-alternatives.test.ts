import { expect, it } from 'vitest';

import type { UnitSystem } from '../quantities/amount.ts';
import type { RecipeFileStep } from './recipe-file-schema.ts';
import { describeRiceAlternatives } from './rice-alternatives.ts';
import { compileWithSteps } from './test/recipe-file.ts';

type Steps = Partial<RecipeFileStep>[];

function createSteps(servingStartMinutes: number): Steps {
  return [
    { text: 'Microwave the rice.', activeSeconds: 60, equipment: ['microwave'] },
    { text: 'Simmer with the rice vinegar.', activeSeconds: (servingStartMinutes - 1) * 60 },
    { text: 'Ladle over the rice.' },
  ];
}

function describeRice(
  steps: Steps,
  { line = '4 cups cooked rice, from microwave pouches', servings = 4 } = {},
  unitSystem: UnitSystem = 'us',
) {
  const recipe = compileWithSteps([line], steps);
  return describeRiceAlternatives({ recipe, strategyName: 'quickest', servings }, unitSystem);
}

it('offers leftover rice, and raw rice that is ready when it is served', () => {
  expect(describeRice(createSteps(16))).toBe(
    'Use 4 cups leftover rice, heated until steaming. Or start 1⅓ cups white rice 10 minutes before step 1: bring it to a boil in 2 cups water, cover, cook on low for 15 minutes and let it rest for 5.',
  );
});

it('needs no earlier start if the recipe outlasts the rice', () => {
  expect(describeRice(createSteps(26))).toContain('white rice just before step 1');
});

it('scales the rice, but not the water that boils off', () => {
  expect(describeRice(createSteps(16), { servings: 1 })).toMatch(
    /1 cup leftover rice.*⅓ cup white rice.*¾ cup water/,
  );
});

it('weighs the rice in metric units', () => {
  expect(describeRice(createSteps(16), {}, 'metric')).toMatch(
    /500 g leftover rice.*250 g white rice.*470 ml water/,
  );
});

it('adds cooling time for rice that is fried', () => {
  const steps = [{ activeSeconds: 300 }, { text: 'Fry the rice.' }];

  expect(describeRice(steps)).toMatch(/30 minutes before step 1.*spread it out to cool for 15/);
});

it('offers nothing for a recipe without pouches', () => {
  expect(describeRice(createSteps(16), { line: '1 cup white rice' })).toBeNull();
});
