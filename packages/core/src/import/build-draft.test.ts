import { expect, test } from 'vitest';
import { RECIPE_LIMITS } from './recipe-content.ts';
import { buildTestDraft } from './test/build-test-import.ts';

test('marks the servings as a guess when the source states none', () => {
  expect(buildTestDraft({ yieldText: null })).toMatchObject({
    servings: 4,
    isServingsGuessed: true,
  });
});

test('does not mark stated servings as a guess', () => {
  expect(buildTestDraft({ yieldText: '6' })).toMatchObject({
    servings: 6,
    isServingsGuessed: false,
  });
});

test.each([
  ['Marinate for 2 hours.', 140],
  ['Marinate for 10 minutes.', 20],
  ['You can marinate it for 2 hours.', 20],
])('a stated 20 minutes with "%s" is %i minutes', (stepText, expectedMinutes) => {
  expect(buildTestDraft({ totalMinutes: 20, stepTexts: [stepText] }).totalMinutes).toBe(
    expectedMinutes,
  );
});

test('a step over the length limit loses no word', () => {
  const stepText = Array(300).fill('stir').join(' ');
  const { steps } = buildTestDraft({ stepTexts: [stepText] });
  expect(steps.map(({ text }) => text).join(' ')).toBe(stepText);
});

test('an ingredient over the line limit is listed as omitted', () => {
  const ingredientLines = [...Array(RECIPE_LIMITS.lineCount).fill('salt'), 'peanuts'];
  expect(buildTestDraft({ ingredientLines }).omittedLines).toEqual(['peanuts']);
});
