import { restrictRecipe } from '@weeknight/core/account/restrict-recipe.ts';
import { applySubstitutions } from '@weeknight/core/eaters/apply-substitutions.ts';
import { buildTestImport } from '@weeknight/core/import/test/build-test-import.ts';
import { formatIngredient } from '@weeknight/core/ingredients/format-ingredient.ts';
import { getFoodMeasure } from '@weeknight/core/ingredients/get-food-measure.ts';
import { UNIT_SYSTEMS } from '@weeknight/core/quantities/amount.ts';
import { formatInstructions, formatStepAmounts } from '@weeknight/core/recipes/format-step.ts';
import { STRATEGY_NAMES } from '@weeknight/core/recipes/recipe.ts';
import { getScaledEquipment, scaleStrategy } from '@weeknight/core/recipes/scale-strategy.ts';
import { getTimelineMinutes } from '@weeknight/core/recipes/timeline.ts';
import { getTotalMinutes } from '@weeknight/core/recipes/total-minutes.ts';
import { listPossibleSubstitutions } from '@weeknight/core/substitutions/substitution.ts';
import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { loadContent } from '@weeknight/server/catalog/load-content.ts';
import { describe, expect, it } from 'vitest';

const SERVINGS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const libraryRecipes = await loadContent(CONTENT_DIRECTORY);
const cases = libraryRecipes.flatMap((recipe) =>
  STRATEGY_NAMES.flatMap((strategyName) =>
    SERVINGS.map((servings) => ({
      name: `${recipe.id} ${strategyName} for ${servings}`,
      recipe,
      strategyName,
      servings,
      ...scaleStrategy(recipe, strategyName, servings),
    })),
  ),
);

describe.each(UNIT_SYSTEMS)('the library at 1 to 12 servings in %s units', (unitSystem) => {
  const lines = cases.flatMap(({ name: caseName, recipe, servings, steps }) => {
    const options = { scaleFactor: servings / recipe.servings, unitSystem };
    const amounts = [
      ...recipe.ingredients.map((ingredient) => formatIngredient(ingredient, options)),
      ...steps.flatMap((step) => formatStepAmounts(recipe, step, unitSystem)),
    ];
    return [
      ...amounts.map(({ amountText, name }) => ({ text: `${amountText} ${name}`, food: name })),
      ...steps.map((step) => ({ text: formatInstructions(recipe, step, unitSystem), food: null })),
    ].map((line) => ({ ...line, caseName, isScaled: options.scaleFactor !== 1 }));
  });
  const solidLines = lines.filter(
    ({ food }) => food && getFoodMeasure(food).consistency !== 'liquid',
  );

  function listMatches(pattern: RegExp, candidates = lines): string[] {
    return candidates
      .filter(({ text }) => pattern.test(text))
      .map(({ caseName, text }) => `${caseName}: ${text}`);
  }

  it.each([
    ['a fraction below an eighth', /\d\/\d\d/],
    ['an odd eighth', /[⅜⅝⅞]|\d⅛|⅛ (?!tsp)/],
    ['a third of a spoon', /[⅓⅔] t(?:b)?sp/],
    ['two decimal places outside a package size', /\d\.\d\d(?! oz\) can| oz each\))/],
    ['a fraction of a gram or milliliter', /\d\.\d (?:g|ml)\b/],
    ['zero', /(?<![\d.])0 /],
    ['a part of an egg', /[¼½¾⅓⅔] eggs?\b/],
    ['more than 6 tbsp', /(?:\d\d|[7-9]|6½)½? tbsp/],
  ])('never shows %s in a scaled amount', (_description, pattern) => {
    expect(
      listMatches(
        pattern,
        lines.filter(({ isScaled }) => isScaled),
      ),
    ).toEqual([]);
  });

  it("shows a part of an ingredient as the same amount in a step's text and below it", () => {
    const mismatches = cases.flatMap(({ name: caseName, recipe, steps }) =>
      steps.flatMap((step) => {
        const ingredients = step.ingredients.filter(({ key, fraction }) => {
          const food = recipe.ingredients.find((ingredient) => ingredient.key === key)!.name;
          const measuredFood = String.raw`\d (?:tsp|tbsp|cups?) ${food.split(' ').at(-1)}\b(?! brine)`;
          return fraction < 1 && step.text.match(new RegExp(measuredFood, 'g'))?.length === 1;
        });
        return formatStepAmounts(recipe, { ...step, ingredients }, unitSystem)
          .filter(
            ({ amountText }) => !formatInstructions(recipe, step, unitSystem).includes(amountText),
          )
          .map(({ amountText, name }) => `${caseName}, ${step.label}: ${amountText} ${name}`);
      }),
    );

    expect(mismatches).toEqual([]);
  });

  it('never gives a solid in quarts, gallons, milliliters or liters', () => {
    expect(listMatches(/^\S+ (?:quart|gallon|ml|l)s?\b/, solidLines)).toEqual([]);
  });
});

describe('the total time at 1 to 12 servings', () => {
  it("equals the timeline of Cook Mode's steps", () => {
    const failures = cases.filter(
      ({ steps, totalMinutes }) => totalMinutes !== getTimelineMinutes(steps),
    );

    expect(failures.map(({ name }) => name)).toEqual([]);
  });

  it('is the same for a user without access to the steps', () => {
    const failures = cases.filter(
      ({ recipe, strategyName, servings, totalMinutes }) =>
        getTotalMinutes(restrictRecipe(recipe), strategyName, servings) !== totalMinutes,
    );

    expect(failures.map(({ name }) => name)).toEqual([]);
  });

  it("of an import is its source's time plus its extra batches", () => {
    const recipe = buildTestImport({
      totalMinutes: 20,
      ingredientLines: ['2 lb chicken thighs'],
      stepTexts: ['Sear the chicken in a large skillet for 10 minutes.'],
    });

    expect(getTotalMinutes(recipe, 'quickest', 8)).toBe(30);
  });
});

it.each([6, 8])('gives the card and the steps of a variant for %d equal pans', (servings) => {
  const variants = libraryRecipes.flatMap((recipe) =>
    listPossibleSubstitutions(recipe.ingredients).map((substitution) =>
      applySubstitutions(recipe, [substitution]),
    ),
  );
  const mismatches = variants.filter(
    (variant) =>
      getScaledEquipment(variant, 'dishSaver', servings).pans !==
      scaleStrategy(variant, 'dishSaver', servings).equipment.pans,
  );
  expect(mismatches.map(({ id }) => id)).toEqual([]);
});
