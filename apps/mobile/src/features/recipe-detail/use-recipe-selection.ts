import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import { STRATEGY_NAMES, type StrategyName } from '@weeknight/core/recipes/recipe.ts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useEntryParam } from '../plan/use-entry-param.ts';

export interface RecipeSelection {
  planEntry: PlanEntry | null;
  servings: number;
  strategyName: StrategyName;
  setServings: (servings: number) => void;
  setStrategyName: (strategyName: StrategyName) => void;
}

/** Until the user changes them, the values follow the plan entry, then the route and the profile. */
export function useRecipeSelection(): RecipeSelection {
  const { strategy } = useLocalSearchParams<{ strategy?: string }>();
  const { defaultServings } = useAccount().user;
  const planEntry = useEntryParam();
  const [servings, setServings] = useState<number | null>(null);
  const [strategyName, setStrategyName] = useState<StrategyName | null>(null);
  const routeStrategyName = STRATEGY_NAMES.find((name) => name === strategy);

  return {
    planEntry,
    servings: servings ?? planEntry?.servings ?? defaultServings,
    strategyName: strategyName ?? planEntry?.strategy ?? routeStrategyName ?? 'quickest',
    setServings,
    setStrategyName,
  };
}
