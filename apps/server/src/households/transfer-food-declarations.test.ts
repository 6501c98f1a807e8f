import type { FoodComponent } from '@weeknight/core/foods/food.ts';
import { createRow } from '@weeknight/core/rows/synced-row.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS } from '@weeknight/core/sync/scope-rows.ts';
import { expect, test } from 'vitest';
import { selectRowsOnJoin, selectRowsOnLeave } from './transfer-rows.ts';

const declaration = createRow(
  { id: 'house rub', name: 'house rub', components: [] },
  { userId: 'user', deviceId: 'device', editedAt: 1 },
);
const rows = applyRowChanges(EMPTY_SCOPE_ROWS, { foodDeclarations: [declaration] });

test('a member who joins brings their food declarations', () => {
  expect(selectRowsOnJoin(rows, EMPTY_SCOPE_ROWS).foodDeclarations).toEqual([declaration]);
});

test('a food that both scopes declare keeps the components of both', () => {
  const buildRows = (components: FoodComponent[]) =>
    applyRowChanges(EMPTY_SCOPE_ROWS, { foodDeclarations: [{ ...declaration, components }] });
  expect(
    selectRowsOnJoin(buildRows(['sesame']), buildRows(['soy'])).foodDeclarations,
  ).toMatchObject([{ components: ['soy', 'sesame'] }]);
});

test('a member who leaves takes copies of the food declarations', () => {
  expect(selectRowsOnLeave(rows, 'user').foodDeclarations).toEqual([declaration]);
});
