import {
  getEmptyReason,
  MAX_BUSY_NIGHT_MINUTES,
  type EmptyReason,
} from '@weeknight/core/plan/proposal/hard-rules.ts';
import { findPlannedRecipe, type ProposedNight } from '@weeknight/core/plan/proposal/proposal.ts';
import type { Plan } from '../plan/use-plan.ts';

export const EMPTY_REASON_MESSAGES: Record<EmptyReason, string> = {
  restrictions: 'No recipe suits everyone’s diets and allergens.',
  busyNightTime: `No matching recipe takes ${MAX_BUSY_NIGHT_MINUTES} minutes or less.`,
  noRepeat: 'Every recipe that fits is already in this week.',
};

function describeRemoval(plan: Plan, { date, recipe }: ProposedNight): string | null {
  const plannedRecipe = findPlannedRecipe(plan, date);
  if (!plannedRecipe || plannedRecipe.id === recipe?.id) return null;
  return `${recipe ? 'Replaces' : 'Removes'} ${plannedRecipe.title}`;
}

/** Says why a night is empty, and what accepting it would take out of the plan. */
export function getNightNote(plan: Plan, night: ProposedNight): string | null {
  const removal = describeRemoval(plan, night);
  if (night.status !== 'open' || night.recipe) return removal;
  const emptyReason = EMPTY_REASON_MESSAGES[getEmptyReason(plan, night.nightLoad)];
  return removal ? `${emptyReason} ${removal}.` : emptyReason;
}
