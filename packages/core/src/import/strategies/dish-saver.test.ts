import { describe, expect, test } from 'vitest';
import { buildTestImport } from '../test/build-test-import.ts';

const PASTA_LINES = ['8 oz spaghetti', '2 cups passata'];
const BOIL_PASTA = 'Boil the spaghetti in a large pot for 9 minutes.';

function buildStrategies(ingredientLines: string[], stepTexts: string[]) {
  return buildTestImport({ ingredientLines, stepTexts, totalMinutes: 15 }).strategies;
}

describe('one board', () => {
  const CUT_LINES = ['1 lb chicken thighs, cubed', '1 onion, diced'];

  test('Quickest counts the boards that only the ingredient list implies', () => {
    expect(buildStrategies(CUT_LINES, ['Fry the chicken.']).quickest.equipment.boards).toBe(2);
  });

  test('tells the cook to cut produce before raw meat', () => {
    expect(buildStrategies(CUT_LINES, ['Fry the chicken.']).dishSaver).toMatchObject({
      equipment: { boards: 1 },
      steps: [
        { text: 'Use one board: cut the onions first and set aside. Cut the raw chicken last.' },
        { text: 'Fry the chicken.' },
      ],
    });
  });

  test.each(['Slice a lime.', 'Slice the chicken.'])(
    'keeps two boards when "%s" follows',
    (stepText) => {
      const { dishSaver } = buildStrategies(CUT_LINES, [
        'Fry the chicken for 8 minutes.',
        stepText,
      ]);
      expect(dishSaver.equipment.boards).toBe(2);
    },
  );

  test('heating oil does not make the meat safe', () => {
    const { dishSaver } = buildStrategies(
      ['1 lb chicken thighs', '1 cucumber'],
      ['Season the chicken.', 'Heat a pan until hot.', 'Dice the chicken.', 'Slice the cucumber.'],
    );
    expect(dishSaver.equipment.boards).toBe(2);
  });
});

describe('pans', () => {
  const STEP_TEXTS = [
    `${BOIL_PASTA} Drain.`,
    'Meanwhile, simmer the passata in a skillet or wok for 5 minutes.',
  ];

  test('makes a "meanwhile" sauce afterward in the drained pot', () => {
    expect(buildStrategies(PASTA_LINES, STEP_TEXTS).dishSaver.steps[1]!.text).toBe(
      'Simmer the passata in the same large pot for 5 minutes.',
    );
  });

  test('adds the wait for the pot to the total time', () => {
    expect(buildStrategies(PASTA_LINES, STEP_TEXTS).dishSaver.totalMinutes).toBe(20);
  });

  test('does not reuse a pot that the pasta goes back into', () => {
    const { dishSaver } = buildStrategies(PASTA_LINES, [
      `${BOIL_PASTA} Drain and return to the pot.`,
      'Simmer the passata in a skillet.',
    ]);
    expect(dishSaver.equipment.pans).toBe(2);
  });

  test('does not reuse a pan of frying oil', () => {
    const { dishSaver } = buildStrategies(PASTA_LINES, [
      'Deep-fry the spaghetti in a skillet. Transfer to a plate.',
      'Simmer the passata in another skillet.',
    ]);
    expect(dishSaver.equipment.pans).toBe(2);
  });
});

describe('colander', () => {
  const FIRST_STEPS = ['Simmer the passata in a skillet.', BOIL_PASTA];

  test('lifts pasta that goes straight into its sauce', () => {
    const { dishSaver } = buildStrategies(PASTA_LINES, [
      ...FIRST_STEPS,
      'Drain and add the pasta to the skillet.',
    ]);
    expect(dishSaver.steps[2]).toMatchObject({
      text: expect.stringContaining('lift the pasta out with tongs'),
      equipment: ['large pot', 'large skillet'],
    });
  });

  test('keeps the colander for pasta that is rinsed', () => {
    const { dishSaver } = buildStrategies(PASTA_LINES, [
      ...FIRST_STEPS,
      'Drain, rinse and add the pasta to the skillet.',
    ]);
    expect(dishSaver.equipment.bowls).toBe(1);
  });
});
