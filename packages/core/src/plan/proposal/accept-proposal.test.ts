import { expect, test } from 'vitest';
import type { ScopeRows } from '../../sync/scope-rows.ts';
import {
  applyMutations,
  createEntry,
  createRecipe,
  createRows,
  getEntry,
  MONDAY,
} from '../test/plan-fixtures.ts';
import { buildAcceptMutations } from './accept-proposal.ts';
import type { ProposedNight } from './proposal.ts';

function buildMutations(rows: ScopeRows, overrides: Partial<ProposedNight> = {}) {
  const night: ProposedNight = {
    date: MONDAY,
    nightLoad: 'busy',
    status: 'open',
    recipe: createRecipe('dal'),
    servings: 3,
    ...overrides,
  };
  return buildAcceptMutations(rows, [night], () => 'new');
}

function acceptNight(rows: ScopeRows, overrides: Partial<ProposedNight> = {}) {
  return getEntry(applyMutations(rows, buildMutations(rows, overrides)), MONDAY);
}

test('writes an unlocked Quickest entry with its night load', () => {
  expect(acceptNight(createRows())).toMatchObject({
    recipeId: 'dal',
    strategy: 'quickest',
    servings: 3,
    nightLoad: 'busy',
    locked: false,
  });
});

test('locks the entry of a night that the user locked', () => {
  expect(acceptNight(createRows(), { status: 'locked' })?.locked).toBe(true);
});

test('replaces an unlocked entry', () => {
  expect(acceptNight(createRows(createEntry({ recipeId: 'soup' })))?.recipeId).toBe('dal');
});

test('keeps the id of an entry whose recipe is unchanged', () => {
  expect(acceptNight(createRows(createEntry({ id: 'old', recipeId: 'dal' })))?.id).toBe('old');
});

test('removes the entry of a cleared night', () => {
  expect(
    acceptNight(createRows(createEntry()), { status: 'cleared', recipe: null }),
  ).toBeUndefined();
});

test('writes nothing for a fixed night', () => {
  const rows = createRows(createEntry({ kind: 'leftovers', recipeId: null }));
  expect(buildMutations(rows, { status: 'fixed', recipe: null })).toEqual([]);
});

test.each(['soup', 'dal'])(
  'dal is rejected for a night of %s that another member locked in the meantime',
  (recipeId) => {
    const mutations = buildMutations(createRows(createEntry({ recipeId, locked: false })));
    const serverRows = createRows(createEntry({ recipeId, locked: true }));
    expect(() => applyMutations(serverRows, mutations)).toThrow('date_locked');
  },
);
