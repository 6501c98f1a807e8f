import {
  type CookRequest,
  type CookSession,
  createCookSession,
} from '@weeknight/core/cooking/cook-session.ts';
import { getScaleFactor } from '@weeknight/core/quantities/scale.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { convertRecipe } from './convert-recipe.ts';

interface Format1Snapshot {
  value: 'preparing' | 'cooking' | 'finishing';
  context: CookRequest & Pick<CookSession, 'startedAt' | 'stepIndex' | 'timers'>;
}

/** The session keeps the recipe's own steps, without batches, since its timers refer to their indexes. */
export function convertCookSession(snapshot: Format1Snapshot): { context: CookSession } {
  const { recipe, servings, startedAt } = snapshot.context;
  const session = createCookSession({ ...snapshot.context, servings: recipe.servings }, startedAt);
  const scaleFactor = getScaleFactor(recipe.servings, servings);
  const { steps, totalMinutes } = session.strategy;
  const context = {
    ...session,
    ...snapshot.context,
    recipe: convertRecipe(recipe),
    strategy: { ...session.strategy, steps: steps.map((step) => ({ ...step, scaleFactor })) },
    finishedAt: snapshot.value === 'finishing' ? startedAt + (totalMinutes ?? 0) * MINUTE_MS : null,
  };
  return { ...snapshot, context };
}
