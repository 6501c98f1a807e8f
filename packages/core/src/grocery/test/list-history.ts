import * as fc from 'fast-check';
import { listPlanGroups } from '../../plan/plan-groups.ts';
import type { Mutation } from '../../sync/mutation.ts';
import { addCalendarDays } from '../../time/calendar-date.ts';
import { buildAmountEditMutations } from '../edit-amount.ts';
import {
  buildClearMutations,
  buildDeleteMutations,
  buildInStockMutations,
  buildOutOfStockMutations,
  buildToggleMutations,
} from '../item-actions.ts';
import { createRecipe, type TestList } from './test-list.ts';

/**
 * They share foods of every kind: counted, weighed, bunched, canned, bottled, unmeasured and unknown.
 * Their amounts of cod, and two of their cans, differ by less than the stock's tolerance.
 */
export const HISTORY_RECIPES = [
  createRecipe('shakshuka', [
    '8 eggs',
    '4 cloves garlic',
    '1 (28 oz) can crushed tomatoes',
    '2 tsp ground cumin',
    'parsley, to serve',
  ]),
  createRecipe('pasta', [
    '340 g orzo',
    '1/2 bunch basil',
    '7 cloves garlic',
    '1 (15 oz) can crushed tomatoes',
    '1 tsp salt',
  ]),
  createRecipe('tacos', [
    '1 lb cod',
    '1 1/2 limes',
    '1 tbsp ground cumin',
    '90 g zorblat',
    '1/3 bunch parsley',
  ]),
  createRecipe('chowder', [
    '440 g cod',
    '1 (14.5 oz) can crushed tomatoes',
    '1 cup milk',
    '2 eggs',
    '2 tbsp zorblat',
    'basil, to serve',
  ]),
];

const ACTION_TYPES = [
  'plan',
  'planUndated',
  'remove',
  'move',
  'rescale',
  'cook',
  'toggleListed',
  'addManualItem',
  'toggle',
  'checkAll',
  'clear',
  'delete',
  'markInStock',
  'markOutOfStock',
  'editAmount',
] as const;

/** `value` selects the action's target and arguments. */
export interface ListAction {
  type: (typeof ACTION_TYPES)[number];
  value: number;
}

export const actionArbitrary: fc.Arbitrary<ListAction> = fc.record({
  type: fc.constantFrom('plan', 'plan', 'plan', 'toggle', ...ACTION_TYPES),
  value: fc.noBias(fc.nat(999)),
});

function selectElement<Element>(elements: readonly Element[], value: number): Element[] {
  return elements.length > 0 ? [elements[value % elements.length]!] : [];
}

/** Performs an action on what `device` shows. An action without a target does nothing. */
export function runListAction(device: TestList, { type, value }: ListAction): void {
  const recipe = selectElement(HISTORY_RECIPES, value)[0]!;
  const items = selectElement(device.list.items, value);
  const uncheckedItems = items.filter((item) => !item.checked);
  const dayOffset = [0, 1, 1, 2, 3, 6, 12][value % 7]!;

  function updateGroup(changes: Mutation<'updatePlanEntries'>['changes']) {
    for (const group of selectElement(listPlanGroups(device.rows.planEntries), value))
      device.updateEntry(group.id, changes);
  }

  switch (type) {
    case 'plan':
      return void device.planRecipe(recipe, dayOffset);
    case 'planUndated':
      return void device.planRecipe(recipe, null);
    case 'remove':
      return updateGroup({ deleted: true });
    case 'move':
      return updateGroup({
        date: addCalendarDays(device.today, dayOffset),
        plannedAt: device.now,
        cookedAt: null,
      });
    case 'rescale':
      return updateGroup({ servings: 1 + (value % 12) });
    case 'cook':
      return updateGroup({ date: device.today, cookedAt: device.now });
    case 'toggleListed':
      return updateGroup({ isListed: value % 2 === 0 });
    case 'addManualItem':
      return device.addManualItems(
        ...selectElement(['6 eggs', 'garlic', '1 l milk', 'foil'], value),
      );
    case 'toggle':
      return device.applyMutations(items.flatMap((item) => buildToggleMutations(item, device)));
    case 'checkAll':
      return device.checkAllItems();
    case 'clear':
      return device.applyMutations(buildClearMutations(device.list.items).mutations);
    case 'delete':
      return device.applyMutations(
        items.flatMap((item) => buildDeleteMutations(item, device).mutations),
      );
    case 'markInStock':
      return device.applyMutations(
        uncheckedItems.flatMap((item) => buildInStockMutations(item, device).mutations),
      );
    case 'markOutOfStock': {
      const stockItems = selectElement(
        device.list.stockItems.filter((item) => !item.isAlwaysInStock),
        value,
      );
      return device.applyMutations(
        stockItems.flatMap((item) => buildOutOfStockMutations(item, 'unused', device).mutations),
      );
    }
    case 'editAmount':
      return device.applyMutations(
        items.flatMap((item) => {
          const quantity = (item.amount?.quantity ?? 1) * (value % 2 === 0 ? 2 : 0.5);
          return buildAmountEditMutations(
            item,
            { quantity, unit: item.amount?.unit ?? null },
            device,
          );
        }),
      );
  }
}
