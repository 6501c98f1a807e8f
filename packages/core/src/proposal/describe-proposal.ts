import { getProduct } from '../products/get-product.ts';
import {
  countBoughtPackages,
  getPackageUnit,
  listPerishableUses,
  sumUsedPackages,
} from './perishables.ts';
import { listSlotRecipes, type PlannedRecipe, type PlanSlot } from './proposal.ts';

const COUNT_WORDS = ['No', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven'];

function describeBusySlots(slots: readonly PlanSlot[]): string {
  const busyCount = slots.filter((slot) => slot.nightLoad === 'busy').length;
  return `${COUNT_WORDS[busyCount]} busy ${busyCount === 1 ? 'night' : 'nights'}.`;
}

/** The lookup's names are lowercase, so a proper noun takes its capital from a recipe. */
function findWrittenName(recipes: PlannedRecipe[], foodName: string): string {
  const ingredients = recipes.flatMap(({ recipe }) =>
    recipe.requiresEntitlement ? [] : recipe.ingredients,
  );
  return ingredients.find(({ name }) => name.toLowerCase() === foodName)?.name ?? foodName;
}

/** Names the perishable of which a single package covers the most recipes, if that is two or more. */
function describeSharedPackage(recipes: PlannedRecipe[]): string | null {
  const foodNames = recipes.flatMap(({ recipe }) =>
    listPerishableUses(recipe).map((use) => use.foodName),
  );
  const [sharedPackage] = [...sumUsedPackages(recipes)]
    .filter(([, usedPackages]) => countBoughtPackages(usedPackages) === 1)
    .map(([foodName, usedPackages]) => ({
      foodName,
      usedPackages,
      recipeCount: foodNames.filter((name) => name === foodName).length,
    }))
    .sort((a, b) => b.recipeCount - a.recipeCount || b.usedPackages - a.usedPackages);
  if (!sharedPackage || sharedPackage.recipeCount < 2) return null;

  const { foodName, recipeCount } = sharedPackage;
  const countWord = COUNT_WORDS[recipeCount]?.toLowerCase() ?? recipeCount;
  const writtenName = findWrittenName(recipes, foodName);
  return `One ${getPackageUnit(getProduct(foodName))} of ${writtenName} covers ${countWord} dinners.`;
}

/** Example: "Two busy nights. One bunch of cilantro covers three dinners." */
export function describeProposal(slots: readonly PlanSlot[]): string {
  return [describeBusySlots(slots), describeSharedPackage(listSlotRecipes(slots))].filter(Boolean).join(' ');
}
