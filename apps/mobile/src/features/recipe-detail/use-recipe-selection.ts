import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { STRATEGY_NAMES, type StrategyName } from '@weeknight/core/recipes/recipe.ts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useCookSession } from '../cook/session/use-cook-session.ts';
import { useRecipeEntry } from '../plan/use-recipe-entry.ts';

export interface RecipeSelection {
  planEntry: PlanGroup | null;
  servings: number;
  strategyName: StrategyName;
  /** Whether the unfinished cook session has this recipe, `servings` and `strategyName`. */
  isCooking: boolean;
  setServings: (servings: number) => void;
  setStrategyName: (strategyName: StrategyName) => void;
}

/**
 * Until the user changes them, the values follow the recipe's unfinished cook session, then the
 * route, the plan entry and the profile.
 */
export function useRecipeSelection(): RecipeSelection {
  const { id, strategy } = useLocalSearchParams<{ id: string; strategy?: string }>();
  const cookSession = useCookSession();
  const session = cookSession?.recipe.id === id ? cookSession : undefined;
  const { defaultServings } = useAccount().user;
  const planEntry = useRecipeEntry(id);
  const [servings, setServings] = useState<number | null>(null);
  const [strategyName, setStrategyName] = useState<StrategyName | null>(null);
  const routeStrategyName = STRATEGY_NAMES.find((name) => name === strategy);

  return {
    planEntry,
    servings: servings ?? session?.servings ?? planEntry?.servings ?? defaultServings,
    strategyName:
      strategyName ??
      session?.strategyName ??
      routeStrategyName ??
      planEntry?.strategy ??
      'quickest',
    isCooking:
      session !== undefined &&
      (servings ?? session.servings) === session.servings &&
      (strategyName ?? session.strategyName) === session.strategyName,
    setServings,
    setStrategyName,
  };
}
