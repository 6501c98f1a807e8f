import { fitsNightLoad } from './hard-rules.ts';
import { listAlternatives } from './list-alternatives.ts';
import { updateSlot, type ProposalContext, type PlanSlot } from './proposal.ts';

/** Switches `slot` between busy and light. An open slot then gets a recipe that fits, if it has none. */
export function toggleNightLoad(
  context: ProposalContext,
  slots: readonly PlanSlot[],
  slot: PlanSlot,
): PlanSlot[] {
  const nightLoad = slot.nightLoad === 'busy' ? 'light' : 'busy';
  if (slot.status !== 'open' || (slot.recipe && fitsNightLoad(slot.recipe, nightLoad))) {
    return updateSlot(slots, slot.date, { nightLoad });
  }
  const [recipe = null] = listAlternatives(context, slots, { ...slot, nightLoad }, 1);
  return updateSlot(slots, slot.date, { nightLoad, recipe });
}
