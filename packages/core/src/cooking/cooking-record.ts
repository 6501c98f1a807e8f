import type { StrategyName } from '../recipes/recipe.ts';
import type { CookSession } from './cook-session.ts';

/** An ended session. Times are milliseconds since the Unix epoch. */
export interface CookingRecord {
  id: string;
  recipeId: string;
  recipeTitle: string;
  strategyName: StrategyName;
  servings: number;
  status: 'done' | 'abandoned';
  startedAt: number;
  finishedAt: number;
}

export function createCookingRecord(
  { id, recipe, strategyName, servings, startedAt }: CookSession,
  status: CookingRecord['status'],
  finishedAt: number,
): CookingRecord {
  return {
    id,
    recipeId: recipe.id,
    recipeTitle: recipe.title,
    strategyName,
    servings,
    status,
    startedAt,
    finishedAt,
  };
}
