import { expect, it } from 'vitest';

import { formatIngredientLine } from '../ingredients/format-ingredient.ts';
import { formatStepAmounts } from './format-step.ts';
import { scaleStrategy } from './scale-strategy.ts';
import { getStepIngredients } from './step-ingredients.ts';
import { compileWithSteps } from './test/recipe-file.ts';

function getStepLines(ingredients: string[], uses: string[]) {
  const recipe = compileWithSteps(ingredients, [{ uses }]);
  return getStepIngredients(recipe, recipe.strategies.quickest.steps[0]!).map(formatIngredientLine);
}

it("returns the step's ingredients in the step's order", () => {
  expect(getStepLines(['1 leek', '2 limes', '20 oz gnocchi'], ['gnocchi', 'leek'])).toEqual([
    '20 oz gnocchi',
    '1 leek',
  ]);
});

it('expresses a portion in a practical unit', () => {
  expect(getStepLines(['1/3 cup olive oil'], ['1 tbsp olive oil'])).toEqual(['1 tbsp olive oil']);
});

it('inflects the name of a portion', () => {
  expect(getStepLines(['3 limes'], ['1 lime'])).toEqual(['1 lime']);
});

it.each([
  ['1 3/4 cups frozen peas', '1 cup'],
  ['1 3/4 cups white rice', '¾ cup + 2 tbsp'],
  ['3/4 tsp salt', '½ tsp'],
  ['3 eggs', '2'],
  ['2 1/2 lb potatoes', '1¼ lb'],
])(`shows half of "%s" as %s at the recipe's own servings`, (line, expected) => {
  const recipe = compileWithSteps([line], [{}]);
  const ingredients = [{ key: recipe.ingredients[0]!.key, fraction: 0.5 }];
  const step = { ...scaleStrategy(recipe, 'quickest', 4).steps[0]!, ingredients };

  expect(formatStepAmounts(recipe, step, 'us')[0]?.amountText).toBe(expected);
});
