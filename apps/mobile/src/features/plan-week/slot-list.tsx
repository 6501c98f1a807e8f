import { describeChoice } from '@weeknight/core/proposal/describe-choice.ts';
import { buildPlanHistory } from '@weeknight/core/proposal/plan-history.ts';
import { isCookingDate, type PlanSlot } from '@weeknight/core/proposal/proposal.ts';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';
import { SlotCard } from './slot-card.tsx';
import type { Proposal } from './use-proposal.ts';

/** Lists the upcoming slots that are on a cooking weekday or have an entry. */
export function listVisibleSlots({ context, slots }: Proposal): PlanSlot[] {
  return slots.filter(
    ({ date }) =>
      date >= context.today && (isCookingDate(context, date) || context.groupsByDate.has(date)),
  );
}

export function SlotList({ proposal }: { proposal: Proposal }): ReactNode {
  const { context, slots } = proposal;
  const history = useMemo(() => buildPlanHistory(context, slots), [context, slots]);
  const visibleSlots = listVisibleSlots(proposal);

  function getReason(slot: PlanSlot): string | null {
    const { recipe, status } = slot;
    return recipe && status !== 'fixed' ? describeChoice({ history, slots, slot, recipe }) : null;
  }

  if (visibleSlots.length === 0)
    return (
      <EmptyState
        icon={CalendarOff}
        tone="neutral"
        title="No nights to plan"
        message="Choose the nights you cook, or move on to the next week."
      />
    );
  return visibleSlots.map((slot) => (
    <SlotCard key={slot.date} proposal={proposal} slot={slot} reason={getReason(slot)} />
  ));
}
