import { expect, test } from 'vitest';
import { listCookingRecords } from '../cooking/cooking-record.ts';
import { TestPlan } from '../plan/test/test-plan.ts';
import { convertCookingHistory, type Format1CookingRecord } from './convert-cooking-history.ts';

const RECORD: Format1CookingRecord = {
  id: 'soup:1799300000000',
  recipeId: 'soup',
  recipeTitle: 'Leek Soup',
  strategyName: 'dishSaver',
  servings: 2,
  status: 'done',
  finishedAt: Date.parse('2027-01-07T18:40'),
};

function convertRecords(records: Format1CookingRecord[], plan = new TestPlan()) {
  plan.applyMutations(convertCookingHistory(records));
  return plan.groups;
}

test('a finished session stays in the history', () => {
  expect(listCookingRecords(convertRecords([RECORD]))).toMatchObject([
    { recipeTitle: 'Leek Soup', strategyName: 'dishSaver', servings: 2, cookedDate: '2027-01-07' },
  ]);
});

test('its entry is unlisted', () => {
  expect(convertRecords([RECORD])).toMatchObject([{ isListed: false }]);
});

test('it completes the entry that was planned for its date', () => {
  const plan = new TestPlan({ date: '2027-01-07', recipeId: 'soup' });
  expect(listCookingRecords(convertRecords([RECORD], plan))).toMatchObject([
    { recipeTitle: 'Leek Soup' },
  ]);
  expect(plan.groups).toHaveLength(1);
});

test('an abandoned session is dropped', () => {
  expect(convertRecords([{ ...RECORD, status: 'abandoned' }])).toEqual([]);
});
