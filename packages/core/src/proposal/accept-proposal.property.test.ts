import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createEntry,
  createRecipe,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../plan/test/plan-fixtures.ts';
import { TestPlan } from '../plan/test/test-plan.ts';
import { buildAcceptMutations } from './accept-proposal.ts';
import {
  canToggleLock,
  listSlotRecipes,
  reconcileSlots,
  setSlotRecipe,
  toggleSlotLock,
  type PlanSlot,
  type ProposalContext,
} from './proposal.ts';
import { proposeWeek } from './propose-week.ts';
import { refreshRecipes } from './refresh-recipes.ts';
import { createContext, createSlots } from './test/proposal-fixtures.ts';

const RECIPES = ['dal', 'salad', 'soup', 'tacos'].map((id) => createRecipe(id));

const entryArbitrary = fc
  .record({
    date: fc.constantFrom(MONDAY, TUESDAY, WEDNESDAY, null),
    recipeId: fc.constantFrom(...RECIPES.map(({ id }) => id)),
    servings: fc.constantFrom(2, 6),
    locked: fc.boolean(),
  })
  .map(createEntry);

const editArbitrary = fc.record({
  type: fc.constantFrom('propose', 'toggleLock', 'pick', 'clear'),
  slotIndex: fc.nat(2),
  recipe: fc.constantFrom(...RECIPES),
});

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyEdit(context: ProposalContext, slots: PlanSlot[], { type, slotIndex, recipe }: Edit) {
  const slot = slots[slotIndex]!;
  if (type === 'propose') return proposeWeek(context, slots, slotIndex);
  if (type === 'toggleLock')
    return canToggleLock(context, slot) ? toggleSlotLock(context, slots, slot) : slots;
  if (slot.status === 'fixed') return slots;
  return type === 'pick'
    ? setSlotRecipe(slots, slot.date, recipe, 'locked')
    : setSlotRecipe(slots, slot.date, null, 'cleared');
}

test('after any edits, accepting leaves exactly the recipes and servings of the slots', () => {
  const property = fc.property(
    fc.array(entryArbitrary),
    fc.array(editArbitrary),
    (entries, edits) => {
      const context = createContext(RECIPES, { entries });
      const refreshSlots = (draft: PlanSlot[]) =>
        refreshRecipes(context, reconcileSlots(context, draft));
      let slots = refreshSlots(createSlots(context, ['light', 'light', 'light']));
      for (const edit of edits) slots = refreshSlots(applyEdit(context, slots, edit));
      const plan = new TestPlan(...entries);

      plan.applyMutations(buildAcceptMutations(plan.context, slots));

      for (const slot of slots) {
        const groups = plan.groups.filter(({ date }) => date === slot.date);
        expect(groups.map(({ recipeId, servings }) => [recipeId, servings]).sort()).toEqual(
          listSlotRecipes([slot])
            .map(({ recipe, servings }) => [recipe.id, servings])
            .sort(),
        );
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 150 });
});
