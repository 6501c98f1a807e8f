import type { CatalogRecipe } from '../../recipes/recipe.ts';
import { sampleCandidates } from './candidates.ts';
import { isNewToWeek } from './hard-rules.ts';
import { buildNightSlot } from './night-slot.ts';
import { buildPlanHistory } from './plan-history.ts';
import type { ProposalContext, ProposedNight } from './proposal.ts';
import { createRandom } from './random.ts';
import { scoreRecipe } from './scores.ts';

/** Lists up to `limit` other recipes for `night` by the rules and scores of `proposeWeek`, best first. */
export function listAlternatives(
  context: ProposalContext,
  nights: readonly ProposedNight[],
  night: ProposedNight,
  limit: number,
): CatalogRecipe[] {
  const history = buildPlanHistory(context, nights);
  const slot = buildNightSlot(nights, night, history);
  const random = createRandom(Number(night.date.replaceAll('-', '')));
  const candidates = sampleCandidates(context, history, random);
  return candidates[night.nightLoad]
    .filter((recipe) => recipe.id !== night.recipe?.id && isNewToWeek(recipe, slot.weekRecipeIds))
    .map((recipe) => ({ recipe, score: scoreRecipe(recipe, slot) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, limit)
    .map(({ recipe }) => recipe);
}
