import { expect, it } from 'vitest';
import { applyMutation } from '../sync/apply-mutation.ts';
import type { Mutation } from '../sync/mutation.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS } from '../sync/scope-rows.ts';

type TimedChanges = [editedAt: number, changes: Partial<Mutation<'updateEater'>>];

function applyUpdates(...updates: TimedChanges[]) {
  const timedMutations: [number, Mutation][] = [
    [1, { type: 'addEater', id: 'mia', displayName: 'Mia' }],
    ...updates.map(([editedAt, changes]): [number, Mutation] => [
      editedAt,
      { ...changes, type: 'updateEater', id: 'mia' },
    ]),
  ];
  let rows = EMPTY_SCOPE_ROWS;
  for (const [editedAt, mutation] of timedMutations)
    rows = applyRowChanges(
      rows,
      applyMutation(rows, mutation, { userId: 'sam', deviceId: 'device', editedAt }),
    );
  return rows.eaters.get('mia')!;
}

it('keeps the allergens that two devices add concurrently', () => {
  const eater = applyUpdates(
    [3, { allergenChanges: { added: ['peanut'], removed: [] } }],
    [2, { allergenChanges: { added: ['egg'], removed: [] } }],
  );
  expect(eater.allergens).toEqual(['peanut', 'egg']);
});

it('keeps an allergen when an older removal arrives later', () => {
  const eater = applyUpdates(
    [3, { allergenChanges: { added: ['peanut'], removed: [] } }],
    [2, { allergenChanges: { added: [], removed: ['peanut'] } }],
  );
  expect(eater.allergens).toEqual(['peanut']);
});

it('removes one dislike and keeps the others', () => {
  const eater = applyUpdates(
    [2, { dislikeChanges: { added: ['olives', 'fish'], removed: [] } }],
    [3, { dislikeChanges: { added: [], removed: ['olives'] } }],
  );
  expect(eater.dislikedFoods).toEqual(['fish']);
});

it('keeps a spice limit of 0 through an edit of another field', () => {
  expect(applyUpdates([2, { maxSpiceLevel: 0 }], [3, { displayName: 'Mimi' }]).maxSpiceLevel).toBe(
    0,
  );
});
