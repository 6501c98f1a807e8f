import { findFood } from '../../foods/find-food.ts';
import { countBoughtPackages, listPerishableUses, sumUsedPackages } from '../perishables.ts';
import type { ProposedNight } from './proposal.ts';

const COUNT_WORDS = ['No', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven'];
const CONTAINER_UNITS = ['bunch', 'head', 'can', 'jar', 'block'];

function describeBusyNights(nights: readonly ProposedNight[]): string {
  const busyCount = nights.filter((night) => night.nightLoad === 'busy').length;
  return `${COUNT_WORDS[busyCount]} busy ${busyCount === 1 ? 'night' : 'nights'}.`;
}

function getPackageUnit(foodName: string): string {
  const packageSize = findFood(foodName)?.packageSizes.find(
    ({ quantity, unit }) => quantity === 1 && unit !== null && CONTAINER_UNITS.includes(unit),
  );
  return packageSize?.unit ?? 'package';
}

/** The lookup's names are lowercase, so a proper noun takes its capital from a recipe. */
function findWrittenName(nights: readonly ProposedNight[], foodName: string): string {
  const ingredients = nights.flatMap(({ recipe }) =>
    recipe && !recipe.requiresEntitlement ? recipe.ingredients : [],
  );
  return ingredients.find(({ name }) => name.toLowerCase() === foodName)?.name ?? foodName;
}

/** Names the perishable of which a single package covers the most dinners, if that is two or more. */
function describeSharedPackage(nights: readonly ProposedNight[]): string | null {
  const foodNames = nights.flatMap(({ recipe }) =>
    listPerishableUses(recipe).map((use) => use.foodName),
  );
  const [sharedPackage] = [...sumUsedPackages(nights)]
    .filter(([, usedPackages]) => countBoughtPackages(usedPackages) === 1)
    .map(([foodName, usedPackages]) => ({
      foodName,
      usedPackages,
      dinnerCount: foodNames.filter((name) => name === foodName).length,
    }))
    .sort((a, b) => b.dinnerCount - a.dinnerCount || b.usedPackages - a.usedPackages);
  if (!sharedPackage || sharedPackage.dinnerCount < 2) return null;

  const { foodName, dinnerCount } = sharedPackage;
  const countWord = COUNT_WORDS[dinnerCount]?.toLowerCase();
  const writtenName = findWrittenName(nights, foodName);
  return `One ${getPackageUnit(foodName)} of ${writtenName} covers ${countWord} dinners.`;
}

/** Example: "Two busy nights. One bunch of cilantro covers three dinners." */
export function describeProposal(nights: readonly ProposedNight[]): string {
  return [describeBusyNights(nights), describeSharedPackage(nights)].filter(Boolean).join(' ');
}
