import { fitsNightLoad } from './hard-rules.ts';
import { listAlternatives } from './list-alternatives.ts';
import { updateNight, type ProposalContext, type ProposedNight } from './proposal.ts';

/** Switches `night` between busy and light. An open night then gets a recipe that fits, if it has none. */
export function toggleNightLoad(
  context: ProposalContext,
  nights: readonly ProposedNight[],
  night: ProposedNight,
): ProposedNight[] {
  const nightLoad = night.nightLoad === 'busy' ? 'light' : 'busy';
  if (night.status !== 'open' || (night.recipe && fitsNightLoad(night.recipe, nightLoad))) {
    return updateNight(nights, night.date, { nightLoad });
  }
  const [recipe = null] = listAlternatives(context, nights, { ...night, nightLoad }, 1);
  return updateNight(nights, night.date, { nightLoad, recipe });
}
