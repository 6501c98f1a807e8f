import type { CatalogRecipe } from '../recipes/recipe.ts';
import { sampleCandidates } from './candidates.ts';
import { isNewToWeek } from './hard-rules.ts';
import { buildScoringContext } from './scoring-context.ts';
import { buildPlanHistory } from './plan-history.ts';
import type { ProposalContext, PlanSlot } from './proposal.ts';
import { createRandom } from '../random/random.ts';
import { scoreRecipe } from './scores.ts';

/** Lists up to `limit` other recipes for `slot` by the rules and scores of `proposeWeek`, best first. */
export function listAlternatives(
  context: ProposalContext,
  slots: readonly PlanSlot[],
  slot: PlanSlot,
  limit: number,
): CatalogRecipe[] {
  const history = buildPlanHistory(context, slots);
  const scoring = buildScoringContext(slots, slot, history);
  const random = createRandom(Number(slot.date.replaceAll('-', '')));
  return sampleCandidates(history, slot.nightLoad, random)
    .filter((recipe) => recipe.id !== slot.recipe?.id && isNewToWeek(recipe, scoring.weekRecipeIds))
    .map((recipe) => ({ recipe, score: scoreRecipe(recipe, scoring) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, limit)
    .map(({ recipe }) => recipe);
}
