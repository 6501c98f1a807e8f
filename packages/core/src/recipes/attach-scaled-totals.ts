import { MAX_SERVINGS, type Recipe, type Strategy, type StrategyName } from './recipe.ts';
import { getStrategySummary } from './scale-strategy.ts';

function buildScaledStrategy(recipe: Recipe, strategyName: StrategyName): Strategy {
  const summaries = Array.from({ length: MAX_SERVINGS }, (_, index) =>
    getStrategySummary(recipe, strategyName, index + 1),
  );
  return {
    ...recipe.strategies[strategyName],
    minutesByServings: summaries.flatMap(({ totalMinutes }) => totalMinutes ?? []),
    pansByServings: summaries.map(({ equipment }) => equipment.pans),
  };
}

/** Precomputes the time and the pans at each servings, so that a list never scales a timeline. */
export function attachScaledTotals(recipe: Recipe): Recipe {
  return {
    ...recipe,
    strategies: {
      quickest: buildScaledStrategy(recipe, 'quickest'),
      dishSaver: buildScaledStrategy(recipe, 'dishSaver'),
    },
  };
}
