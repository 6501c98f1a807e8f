import { getEquipmentCount } from './equipment.ts';
import { type Recipe, STRATEGY_NAMES } from './recipe.ts';
import { buildStrategy } from './timeline.ts';
import { checkBatches } from './validation/batch-rule.ts';
import { checkContamination } from './validation/contamination-rule.ts';
import { checkDoneness } from './validation/doneness-rule.ts';
import {
  checkIngredientList,
  checkIngredientUsage,
  checkSeparateServing,
  checkSubstitutes,
} from './validation/ingredient-rules.ts';
import { checkPortions } from './validation/portion-rule.ts';
import type { StrategyRule } from './validation/strategy-rule.ts';
import { checkStepTexts, checkTitle } from './validation/text-rules.ts';
import {
  checkBoilingTime,
  checkDicingTime,
  checkKettleTime,
  checkPreheatingTime,
  checkRiceTime,
} from './validation/timing-rules.ts';

const MAX_QUICKEST_MINUTES = 30;

const STRATEGY_RULES: StrategyRule[] = [
  checkStepTexts,
  checkIngredientUsage,
  checkSeparateServing,
  checkPortions,
  checkBatches,
  checkContamination,
  checkDoneness,
  checkKettleTime,
  checkPreheatingTime,
  checkBoilingTime,
  checkRiceTime,
  checkDicingTime,
];

function compareStrategies({ strategies }: Recipe): string[] {
  const quickest = buildStrategy(strategies.quickest.steps);
  const dishSaver = buildStrategy(strategies.dishSaver.steps);
  const quickestCount = getEquipmentCount(quickest.equipment);
  const dishSaverCount = getEquipmentCount(dishSaver.equipment);
  const problems: string[] = [];
  if (quickest.totalMinutes > MAX_QUICKEST_MINUTES) {
    problems.push(
      `quickest takes ${quickest.totalMinutes} minutes; the maximum is ${MAX_QUICKEST_MINUTES}`,
    );
  }
  if (quickest.totalMinutes > dishSaver.totalMinutes) {
    problems.push(
      `quickest (${quickest.totalMinutes} minutes) is slower than dishSaver (${dishSaver.totalMinutes} minutes)`,
    );
  }
  if (dishSaverCount >= quickestCount) {
    problems.push(
      `dishSaver must use fewer pans, boards and bowls (${dishSaverCount}) than quickest (${quickestCount})`,
    );
  }
  return problems;
}

/** Returns one message per rule that a library or signature `recipe` violates. */
export function validateRecipe(recipe: Recipe): string[] {
  const strategyProblems = STRATEGY_NAMES.flatMap((name) =>
    STRATEGY_RULES.flatMap((checkRule) =>
      checkRule(recipe.strategies[name].steps, recipe.ingredients, recipe.servings),
    ).map((problem) => `${name}: ${problem}`),
  );
  return [
    ...checkTitle(recipe.title),
    ...checkIngredientList(recipe.ingredients),
    ...checkSubstitutes(recipe.ingredients),
    ...compareStrategies(recipe),
    ...strategyProblems,
  ];
}
