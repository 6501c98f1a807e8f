import { expect, test } from 'vitest';
import { TestPlan } from '../plan/test/test-plan.ts';
import { createSampleSession } from './test/sample-session.ts';
import { wasMarkedCooked } from './was-marked-cooked.ts';

test.each([
  [null, false],
  ['2027-01-18T12:00:00', false],
  ['2027-01-18T18:30:00', true],
])('for a session started at 18:00, an entry with cookedAt %s gives %s', (cookedAt, expected) => {
  const session = { ...createSampleSession(), startedAt: Date.parse('2027-01-18T18:00') };
  const { groups } = new TestPlan({ recipeId: session.recipe.id, cookedAt });

  expect(wasMarkedCooked(session, groups)).toBe(expected);
});
