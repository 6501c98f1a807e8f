import { describe, expect, test } from 'vitest';
import { restrictRecipe } from '../account/restrict-recipe.ts';
import { listWeekDates } from '../time/calendar-date.ts';
import { listEntryCopies, listPlannedWeeks } from './copy-week.ts';
import { buildCreateMutation } from './plan-edits.ts';
import { createPlanState, createEntry, createRecipe } from './test/plan-fixtures.ts';
import { TestPlan } from './test/test-plan.ts';

describe('listEntryCopies', () => {
  const soup = createRecipe('soup');
  const sourceDates = listWeekDates('2027-01-04', 1);
  const targetDates = listWeekDates('2027-01-25', 1);
  const sourceEntry = createEntry({ date: '2027-01-04', recipeId: 'soup' });

  test('copies five recipes forward 21 days with their weekdays, servings and strategies', () => {
    const entries = [
      createEntry({ date: '2027-01-04', servings: 2, strategy: 'quickest' }),
      createEntry({ date: '2027-01-05', servings: 3, strategy: 'dishSaver' }),
      createEntry({ date: '2027-01-07', servings: 4, strategy: 'quickest' }),
      createEntry({ date: '2027-01-08', servings: 5, strategy: 'dishSaver' }),
      createEntry({ date: '2027-01-10', servings: 6, strategy: 'quickest' }),
    ];
    expect(
      listEntryCopies(createPlanState([soup], { entries }), sourceDates, targetDates),
    ).toMatchObject([
      { date: '2027-01-25', servings: 2, strategy: 'quickest' },
      { date: '2027-01-26', servings: 3, strategy: 'dishSaver' },
      { date: '2027-01-28', servings: 4, strategy: 'quickest' },
      { date: '2027-01-29', servings: 5, strategy: 'dishSaver' },
      { date: '2027-01-31', servings: 6, strategy: 'quickest' },
    ]);
  });

  test('copies leftovers', () => {
    const context = createPlanState([], {
      entries: [{ ...sourceEntry, kind: 'leftovers', recipeId: null }],
    });
    expect(listEntryCopies(context, sourceDates, targetDates)).toMatchObject([
      { date: '2027-01-25', kind: 'leftovers' },
    ]);
  });

  test('copies every entry of a date', () => {
    const textEntry = createEntry({
      date: '2027-01-04',
      kind: 'text',
      recipeId: null,
      text: 'Pie',
    });
    const context = createPlanState([soup], { entries: [sourceEntry, textEntry] });
    expect(listEntryCopies(context, sourceDates, targetDates)).toMatchObject([
      { date: '2027-01-25', recipeId: 'soup' },
      { date: '2027-01-25', text: 'Pie' },
    ]);
  });

  test('a copy is uncooked, listed and without exclusions', () => {
    const fields = { cookedAt: '2027-01-04T18:00:00', isListed: false, excludedFoodKeys: ['leek'] };
    const context = createPlanState([soup], { entries: [{ ...sourceEntry, ...fields }] });
    const [copy] = listEntryCopies(context, sourceDates, targetDates);
    expect(buildCreateMutation(new TestPlan().context, copy!)).toMatchObject({
      entry: { cookedAt: null, isListed: true, excludedFoodKeys: [] },
    });
  });

  test.each([
    { today: '2027-01-25', expectedRecipeId: 'soup' },
    { today: '2027-01-26', expectedRecipeId: null },
  ])('on $today, copied leftovers of Monday name $expectedRecipeId', (testCase) => {
    const leftovers = createEntry({ date: '2027-01-05', kind: 'leftovers', recipeId: 'soup' });
    const context = createPlanState([soup], {
      entries: [sourceEntry, leftovers],
      today: testCase.today,
    });
    expect(listEntryCopies(context, sourceDates, targetDates).at(-1)).toMatchObject({
      kind: 'leftovers',
      recipeId: testCase.expectedRecipeId,
    });
  });

  test('omits a target date that is planned', () => {
    const context = createPlanState([soup], {
      entries: [sourceEntry, createEntry({ date: '2027-01-25' })],
    });
    expect(listEntryCopies(context, sourceDates, targetDates)).toEqual([]);
  });

  test('omits a target date that is past', () => {
    const context = createPlanState([soup], { entries: [sourceEntry], today: '2027-01-26' });
    expect(listEntryCopies(context, sourceDates, targetDates)).toEqual([]);
  });

  test.each([
    { leftoversDate: '2027-01-10', expectedServings: 8 },
    { leftoversDate: '2027-01-11', expectedServings: 4 },
  ])(
    'a doubled recipe with leftovers on $leftoversDate is copied for $expectedServings',
    ({ leftoversDate, expectedServings }) => {
      const entries = [
        createEntry({ date: '2027-01-08', servings: 8 }),
        createEntry({ date: leftoversDate, kind: 'leftovers', servings: 4 }),
      ];
      const [copy] = listEntryCopies(
        createPlanState([soup], { entries }),
        sourceDates,
        targetDates,
      );
      expect(copy?.servings).toBe(expectedServings);
    },
  );

  test('omits a recipe that is rated "never"', () => {
    const feedback = new Map([['soup', { rating: 'never' as const }]]);
    const context = { ...createPlanState([soup], { entries: [sourceEntry] }), feedback };
    expect(listEntryCopies(context, sourceDates, targetDates)).toEqual([]);
  });

  test('omits a deleted recipe', () => {
    const context = createPlanState([], { entries: [sourceEntry] });
    expect(listEntryCopies(context, sourceDates, targetDates)).toEqual([]);
  });

  test('omits a recipe that requires an entitlement', () => {
    const context = createPlanState([restrictRecipe({ ...soup, source: 'signature' })], {
      entries: [sourceEntry],
    });
    expect(listEntryCopies(context, sourceDates, targetDates)).toEqual([]);
  });
});

test('listPlannedWeeks lists each earlier week with an entry once, newest first', () => {
  const entries = ['2026-12-23', '2027-01-05', '2027-01-07', '2027-01-19'].map((date) =>
    createEntry({ date }),
  );
  const weeks = listPlannedWeeks(createPlanState([], { entries }).groupsByDate, '2027-01-18', 10);
  expect(weeks.map((dates) => dates[0])).toEqual(['2027-01-04', '2026-12-21']);
});
