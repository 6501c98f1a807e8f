import { expect, test } from 'vitest';
import { createContext, createRecipe, MONDAY } from '../test/plan-fixtures.ts';
import type { ProposedNight } from './proposal.ts';
import { toggleNightLoad } from './toggle-night-load.ts';

const slowRecipe = createRecipe('slow', { minutes: 30 });
const fastRecipe = createRecipe('fast', { minutes: 15 });

function toggleNight(overrides: Partial<ProposedNight>) {
  const night: ProposedNight = {
    date: MONDAY,
    nightLoad: 'light',
    status: 'open',
    recipe: null,
    servings: 4,
    ...overrides,
  };
  return toggleNightLoad(createContext([slowRecipe, fastRecipe]), [night], night)[0];
}

test('a night that becomes busy trades a slow recipe for a fast one', () => {
  expect(toggleNight({ nightLoad: 'light', recipe: slowRecipe })).toMatchObject({
    nightLoad: 'busy',
    recipe: fastRecipe,
  });
});

test('a night that becomes light keeps its recipe', () => {
  expect(toggleNight({ nightLoad: 'busy', recipe: fastRecipe })).toMatchObject({
    nightLoad: 'light',
    recipe: fastRecipe,
  });
});

test('a cleared night stays empty', () => {
  expect(toggleNight({ status: 'cleared' })?.recipe).toBeNull();
});
