import { applySubstitutions } from '@weeknight/core/eaters/apply-substitutions.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import {
  STRATEGY_NAMES,
  type CatalogRecipe,
  type StrategyName,
} from '@weeknight/core/recipes/recipe.ts';
import {
  listSubstitutions,
  type Substitution,
} from '@weeknight/core/substitutions/substitution.ts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useCookValue } from '../cook/session/use-cook-session.ts';
import { useRecipeEntry } from '../plan/use-recipe-entry.ts';
import { useRouteVariant } from '../plan/use-route-variant.ts';

export interface RecipeSelection {
  /** With the selected substitutions. */
  recipe: CatalogRecipe;
  /** The value of `recipe` before `setSubstitutions`. */
  initialRecipe: CatalogRecipe;
  /** Adapted for the current eaters. */
  householdRecipe: CatalogRecipe;
  planEntry: PlanGroup | null;
  servings: number;
  strategyName: StrategyName;
  /** Whether the unfinished cook session has this `recipe`, `servings` and `strategyName`. */
  isCooking: boolean;
  setServings: (servings: number) => void;
  setStrategyName: (strategyName: StrategyName) => void;
  setSubstitutions: (substitutions: Substitution[]) => void;
}

/**
 * Until the user changes them, the values follow the recipe's unfinished cook session, then the
 * route, the plan entry and the profile.
 */
export function useRecipeSelection(householdRecipe: CatalogRecipe): RecipeSelection {
  const { id, strategy } = useLocalSearchParams<{ id: string; strategy?: string }>();
  const session = useCookValue(({ context: { recipe, servings, strategyName } }) =>
    recipe.id === id ? { recipe, servings, strategyName } : undefined,
  );
  const { defaultServings } = useAccount().user;
  const planEntry = useRecipeEntry(id);
  const [servings, setServings] = useState<number | null>(null);
  const [strategyName, setStrategyName] = useState<StrategyName | null>(null);
  const routeStrategyName = STRATEGY_NAMES.find((name) => name === strategy);

  const [substitutions, setSubstitutions] = useState<Substitution[] | null>(null);
  const routeRecipe = useRouteVariant(householdRecipe);
  const sessionRecipe =
    session && applySubstitutions(householdRecipe, listSubstitutions(session.recipe));
  const plannedRecipe = planEntry && applySubstitutions(householdRecipe, planEntry.substitutions);
  const initialRecipe = sessionRecipe ?? routeRecipe ?? plannedRecipe ?? householdRecipe;
  const recipe = substitutions ? applySubstitutions(householdRecipe, substitutions) : initialRecipe;

  return {
    recipe,
    initialRecipe,
    householdRecipe,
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
      recipe === sessionRecipe &&
      (servings ?? session.servings) === session.servings &&
      (strategyName ?? session.strategyName) === session.strategyName,
    setServings,
    setStrategyName,
    setSubstitutions,
  };
}
