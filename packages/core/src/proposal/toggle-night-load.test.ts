import { expect, test } from 'vitest';
import { createRecipe, MONDAY } from '../plan/test/plan-fixtures.ts';
import { createContext } from './test/proposal-fixtures.ts';
import type { PlanSlot } from './proposal.ts';
import { toggleNightLoad } from './toggle-night-load.ts';

const slowRecipe = createRecipe('slow', { minutes: 30 });
const fastRecipe = createRecipe('fast', { minutes: 15 });

function toggleSlot(overrides: Partial<PlanSlot>) {
  const slot: PlanSlot = {
    date: MONDAY,
    nightLoad: 'light',
    status: 'open',
    recipe: null,
    servings: 4,
    additionalRecipes: [],
    unlockedEntryIds: [],
    ...overrides,
  };
  return toggleNightLoad(createContext([slowRecipe, fastRecipe]), [slot], slot)[0];
}

test('a slot that becomes busy trades a slow recipe for a fast one', () => {
  expect(toggleSlot({ nightLoad: 'light', recipe: slowRecipe })).toMatchObject({
    nightLoad: 'busy',
    recipe: fastRecipe,
  });
});

test('a slot that becomes light keeps its recipe', () => {
  expect(toggleSlot({ nightLoad: 'busy', recipe: fastRecipe })).toMatchObject({
    nightLoad: 'light',
    recipe: fastRecipe,
  });
});

test('a cleared slot stays empty', () => {
  expect(toggleSlot({ status: 'cleared' })?.recipe).toBeNull();
});
