import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import {
  getEmptyReason,
  MAX_BUSY_TOTAL_MINUTES,
  type EmptyReason,
} from '@weeknight/core/proposal/hard-rules.ts';
import type { PlanSlot, ProposalContext } from '@weeknight/core/proposal/proposal.ts';
import { describeGroups } from '../plan/entry-appearance.ts';
import type { Plan } from '../plan/use-plan.ts';

export const EMPTY_REASON_MESSAGES: Record<EmptyReason, string> = {
  restrictions: 'No recipe suits everyone’s diets and allergens.',
  timeLimit: `No matching recipe takes ${MAX_BUSY_TOTAL_MINUTES} minutes or less.`,
  noRepeat: 'Every recipe that fits is already in this week.',
};

function describeRemoval(plan: Plan, { date, recipe }: PlanSlot): string | null {
  const groups = listDateGroups(plan, date);
  if (groups.length === 0 || groups.some((group) => group.recipeId === recipe?.id)) return null;
  return `${recipe ? 'Replaces' : 'Removes'} ${describeGroups(plan, groups)}`;
}

function describeFixedSlot(plan: ProposalContext, { date }: PlanSlot): string | null {
  const groups = listDateGroups(plan, date);
  if (groups.some((group) => group.cookedAt !== null)) return 'Already cooked';
  return groups.some(({ id }) => plan.shoppedEntryIds?.includes(id)) ? 'Already shopped for' : null;
}

/** Says why a slot is fixed or empty, and what accepting it would take out of the plan. */
export function getSlotNote(plan: Plan, slot: PlanSlot): string | null {
  if (slot.status === 'fixed') return describeFixedSlot(plan, slot);
  const removal = describeRemoval(plan, slot);
  if (slot.status !== 'open' || slot.recipe) return removal;
  const emptyReason = EMPTY_REASON_MESSAGES[getEmptyReason(plan, slot.nightLoad)];
  return removal ? `${emptyReason} ${removal}.` : emptyReason;
}
