import { applySubstitutions } from '@weeknight/core/eaters/apply-substitutions.ts';
import { getAmountToBuy } from '@weeknight/core/grocery/item-amount.ts';
import { listRecipeNeeds } from '@weeknight/core/grocery/recipe-needs.ts';
import { findProduct } from '@weeknight/core/products/find-product.ts';
import { getProduct } from '@weeknight/core/products/get-product.ts';
import { listPossibleSubstitutions } from '@weeknight/core/substitutions/substitution.ts';
import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { loadContent } from '@weeknight/server/catalog/load-content.ts';
import { expect, it } from 'vitest';

const PACKAGED_AISLES = [
  'Cans and Jars',
  'Oils and Condiments',
  'Spices',
  'Baking',
  'Snacks and Nuts',
];
const PORTION_UNITS = ['clove', 'sprig', 'leaf', 'sheet', 'rib', 'tsp', 'tbsp', 'cup'];

const recipes = await loadContent(CONTENT_DIRECTORY);
const adaptedRecipes = recipes.flatMap((recipe) =>
  listPossibleSubstitutions(recipe.ingredients).map((substitution) =>
    applySubstitutions(recipe, [substitution]),
  ),
);
const needs = [...recipes, ...adaptedRecipes].flatMap(listRecipeNeeds);

function listNeedLabels(invalidNeeds: typeof needs) {
  return [
    ...new Set(
      invalidNeeds.map(({ food, ingredient }) => `${food.foodKey} (${ingredient.unit ?? 'count'})`),
    ),
  ];
}

it('has product data for every food of the library', () => {
  expect(listNeedLabels(needs.filter(({ food }) => !findProduct(food.foodKey)))).toEqual([]);
});

it('converts every amount of the library to grams', () => {
  expect(
    listNeedLabels(
      needs.filter(({ amountPerServing }) => amountPerServing && amountPerServing.unit !== 'g'),
    ),
  ).toEqual([]);
});

it('has a purchase unit for every packaged food of the library', () => {
  const packagedNeeds = needs.filter(({ food }) => PACKAGED_AISLES.includes(food.aisle));
  expect(
    listNeedLabels(packagedNeeds.filter(({ food }) => !getProduct(food.foodKey).purchaseUnit)),
  ).toEqual([]);
});

it('lists no food of the library in a unit that cannot be bought', () => {
  const portionedNeeds = needs.filter(({ food, ingredient, amountPerServing }) => {
    const { amount } = getAmountToBuy(
      [{ ingredient, amount: amountPerServing }],
      getProduct(food.foodKey),
    );
    return PORTION_UNITS.includes(amount?.unit ?? '');
  });
  expect(listNeedLabels(portionedNeeds)).toEqual([]);
});
