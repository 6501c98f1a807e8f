import { describe, expect, test } from 'vitest';
import { STRATEGY_NAMES } from '../../recipes/recipe.ts';
import { buildTimeline } from '../../recipes/timeline.ts';
import { buildTestImport } from '../test/build-test-import.ts';

const INGREDIENTS = [
  '1 lb boneless chicken thighs',
  '1 cup chicken broth',
  '4 tbsp olive oil',
  '1 cucumber',
  '2 eggs',
  '1 cup yogurt',
  '2 tbsp honey',
];

function buildFromSteps(stepTexts: string[], totalMinutes: number | null = null) {
  return buildTestImport({ ingredientLines: INGREDIENTS, stepTexts, totalMinutes }).strategies;
}

test.each([
  ['Heat the oil, add the chicken and cook for 8 minutes.', 'Chicken'],
  ['Simmer the sauce for 5 minutes.', 'Sauce'],
  ['Cover and let it simmer for 5 minutes.', 'Simmer'],
  ['Boil the eggs for 8 minutes, then add the chicken.', 'Eggs'],
  ['425 for 25 min', 'Bake'],
  ['Oven 350°', 'Heat oven'],
  ['Oven 220C/200C fan/gas 7.', 'Heat oven'],
  ['Oven at 350 for 20 min', 'Bake'],
  ['Make the sauce: Whisk the honey.', 'Whisk'],
  ['The sauce thickens as it cools.', 'Note'],
])('labels "%s" as %s', (stepText, expectedLabel) => {
  expect(buildFromSteps([stepText]).quickest.steps[0]!.label).toBe(expectedLabel);
});

test('a timer without a food of its own is named after the food in its pan', () => {
  const { strategies } = buildTestImport({
    ingredientLines: ['1 onion', '1 cup basmati rice'],
    stepTexts: ['Fry the onion in a saucepan and add the rice.', 'Cover and cook for 12 minutes.'],
  });
  expect(strategies.quickest.steps[1]!.label).toBe('Rice');
});

test('"a 9x13" is a baking dish', () => {
  const { steps } = buildFromSteps(['Put the chicken in a 9x13.', 'Bake it.']).quickest;
  expect(steps[1]!.equipment).toEqual(['baking dish']);
});

describe.each(STRATEGY_NAMES)('food safety in %s', (strategyName) => {
  const GRILL_CHICKEN = ['Toss the chicken in a large bowl.', 'Grill it.'];

  test.each([
    ['after', [...GRILL_CHICKEN, 'Toss the cucumber.']],
    ['before', GRILL_CHICKEN.toSpliced(1, 0, 'Toss the cucumber.')],
  ])('a salad that is tossed %s the grilling gets a clean bowl', (_order, stepTexts) => {
    const { steps } = buildFromSteps(stepTexts)[strategyName];
    expect(steps.find(({ text }) => text.includes('cucumber'))!.equipment).toEqual(['medium bowl']);
  });

  test('a bowl that the author reuses after raw meat is washed first', () => {
    const { steps } = buildFromSteps([...GRILL_CHICKEN, 'Return it to the bowl.'])[strategyName];
    expect(steps[2]!.text).toMatch(/^Wash the large bowl first/);
  });

  test('a marinade continues in the bowl that holds its meat', () => {
    const { steps } = buildFromSteps(GRILL_CHICKEN.toSpliced(1, 0, 'Stir in the yogurt.'))[
      strategyName
    ];
    expect(steps[1]).toMatchObject({ text: 'Stir in the yogurt.', equipment: ['large bowl'] });
  });
});

describe('Quickest', () => {
  test('starts with preheating and water', () => {
    const { steps } = buildFromSteps([
      'Slice the cucumber.',
      'Bring a pot of water to a boil.',
      'Preheat the oven to 400°F.',
    ]).quickest;
    expect(steps.map((step) => step.label)).toEqual(['Heat oven', 'Boil water', 'Slice']);
  });

  test('does not preheat before a long marinade', () => {
    const { steps } = buildFromSteps([
      'Marinate the chicken for 4 hours.',
      'Slice the cucumber.',
      'Preheat the oven to 400°F.',
    ]).quickest;
    expect(steps.map((step) => step.label)).toEqual(['Chicken', 'Heat oven', 'Slice']);
  });

  test('roasts only after the oven is hot', () => {
    const { steps } = buildFromSteps([
      'Preheat the oven to 400°F.',
      'Slice the cucumber.',
      'Roast the chicken.',
    ]).quickest;
    expect(steps.map((step) => step.dependsOn)).toEqual([[], [], [1]]);
  });

  test('runs a "meanwhile" step during the previous timer', () => {
    const { steps } = buildFromSteps([
      'Simmer the broth for 10 minutes.',
      'Meanwhile, slice the cucumber.',
    ]).quickest;
    const [simmering, slicing] = buildTimeline(steps).entries;
    expect(slicing!.startSeconds).toBe(simmering!.activeEndSeconds);
  });

  test.each([45, null])("keeps the source's total time of %s", (totalMinutes) => {
    expect(
      buildFromSteps(['Fry the eggs for 3 minutes.'], totalMinutes).quickest.totalMinutes,
    ).toBe(totalMinutes);
  });
});

describe('Dish Saver', () => {
  test.each([
    [
      'an emptied pan',
      'pans',
      ['Sear the chicken in a skillet. Transfer to a plate.', 'Fry the eggs in another skillet.'],
    ],
    [
      'an emptied bowl',
      'bowls',
      [
        'Whisk the honey in a bowl.',
        'Pour the honey into a pot.',
        'Mix the yogurt in a small bowl.',
      ],
    ],
    ['the vegetable board for raw meat', 'boards', ['Slice the cucumber.', 'Dice the chicken.']],
  ] as const)('reuses %s', (_description, kind, stepTexts) => {
    const { quickest, dishSaver } = buildFromSteps([...stepTexts]);
    expect([quickest.equipment[kind], dishSaver.equipment[kind]]).toEqual([2, 1]);
  });

  test.each([
    [
      'a pan that still holds food',
      ['Sear the chicken in a skillet.', 'Fry the eggs in another skillet.'],
    ],
    [
      'a bowl that is set aside',
      ['Whisk the honey in a bowl and set aside.', 'Mix the yogurt in a small bowl.'],
    ],
    [
      'a bowl whose marinade took raw meat in a later step',
      [
        'Whisk the honey in a bowl.',
        'Warm a skillet.',
        'Dip the chicken in the marinade.',
        'Pour the honey into the skillet.',
        'Mix the yogurt in a small bowl.',
      ],
    ],
    ['a board after raw meat', ['Dice the chicken.', 'Slice the cucumber.']],
    [
      'a board after raw meat that the step calls "it"',
      ['Pat the chicken dry.', 'Cut it into strips.', 'Slice the cucumber.'],
    ],
    [
      'a bowl after raw egg',
      [
        'Beat the eggs in a bowl.',
        'Pour the eggs into a skillet.',
        'Mix the yogurt in a small bowl.',
      ],
    ],
  ])('does not reuse %s', (_description, stepTexts) => {
    const { dishSaver } = buildFromSteps(stepTexts);
    expect(Math.max(...Object.values(dishSaver.equipment))).toBe(2);
  });

  test('tells the cook to start with the larger bowl and to reuse it', () => {
    const { steps } = buildFromSteps([
      'Whisk the honey in a small bowl.',
      'Pour the honey into a pot.',
      'Mix the yogurt in a large bowl.',
    ]).dishSaver;
    expect(steps.map((step) => step.text)).toEqual([
      'Whisk the honey in a large bowl.',
      'Pour the honey into a pot.',
      'Mix the yogurt in the same large bowl (wiped clean).',
    ]);
  });
});
