import { listLeftovers } from '@weeknight/core/plan/leftovers.ts';
import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import { listRemovedGroups } from '@weeknight/core/proposal/accept-proposal.ts';
import {
  getEmptyReason,
  MAX_BUSY_TOTAL_MINUTES,
  type EmptyReason,
} from '@weeknight/core/proposal/hard-rules.ts';
import type { PlanSlot } from '@weeknight/core/proposal/proposal.ts';
import { describeGroups } from '../plan/entry-appearance.ts';
import type { WeekContext } from '../recipe-picker/use-week-context.ts';

const EMPTY_REASON_MESSAGES: Record<EmptyReason, string> = {
  restrictions: 'No recipe suits everyone at the table.',
  timeLimit: `No matching recipe takes ${MAX_BUSY_TOTAL_MINUTES} minutes or less.`,
  noRepeat: 'Every recipe that fits is already in this week.',
};

function describeRemoval(context: WeekContext, slot: PlanSlot): string | null {
  const groups = listRemovedGroups(context.groups, slot);
  if (groups.length === 0) return null;
  return `${slot.recipe ? 'Replaces' : 'Removes'} ${describeGroups(context, groups)}`;
}

function describeFixedSlot(context: WeekContext, { date }: PlanSlot): string | null {
  const groups = listDateGroups(context, date);
  if (groups.some((group) => group.cookedAt !== null)) return 'Already cooked';
  if (groups.some((group) => listLeftovers(context.groups, group).length > 0))
    return 'Its leftovers are planned';
  return groups.some(({ id }) => context.shoppedEntryIds.includes(id))
    ? 'You’ve bought food for it'
    : null;
}

/** Says why a slot is fixed or empty, and what accepting it would take out of the plan. */
export function getSlotNote(context: WeekContext, slot: PlanSlot): string | null {
  if (slot.status === 'fixed') return describeFixedSlot(context, slot);
  const removal = describeRemoval(context, slot);
  if (slot.status !== 'open' || slot.recipe) return removal;
  const emptyReason = EMPTY_REASON_MESSAGES[getEmptyReason(context, slot.nightLoad)];
  return removal ? `${emptyReason} ${removal}.` : emptyReason;
}
