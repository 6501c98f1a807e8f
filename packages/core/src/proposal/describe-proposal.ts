import { getProduct } from '../products/get-product.ts';
import { countBoughtPackages, getPackageUnit, listFoodUses, sumUsedPackages } from './food-uses.ts';
import { listSlotRecipes, type PlannedRecipe, type PlanSlot } from './proposal.ts';

const COUNT_WORDS = ['No', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven'];

function describeBusySlots(slots: readonly PlanSlot[], wasCalendarRead: boolean): string | null {
  const busyCount = slots.filter((slot) => slot.nightLoad === 'busy').length;
  if (slots.length === 0 || (busyCount === 0 && !wasCalendarRead)) return null;
  return `${COUNT_WORDS[busyCount]} busy ${busyCount === 1 ? 'night' : 'nights'}.`;
}

/** Names the perishable of which a single package covers the most recipes, if that is two or more. */
function describeSharedPackage(recipes: PlannedRecipe[]): string | null {
  const allUses = recipes.flatMap(({ recipe }) => listFoodUses(recipe));
  const [sharedPackage] = [...sumUsedPackages(recipes)]
    .filter(([, usedPackages]) => countBoughtPackages(usedPackages) === 1)
    .map(([foodKey, usedPackages]) => ({
      usedPackages,
      uses: allUses.filter((use) => use.foodKey === foodKey),
    }))
    .sort((a, b) => b.uses.length - a.uses.length || b.usedPackages - a.usedPackages);
  const uses = sharedPackage?.uses ?? [];
  if (!uses[0] || uses.length < 2) return null;

  const { foodKey, name } = uses[0];
  const countWord = COUNT_WORDS[uses.length]?.toLowerCase() ?? uses.length;
  return `One ${getPackageUnit(getProduct(foodKey))} of ${name} covers ${countWord} dinners.`;
}

/** Example: "Two busy nights. One bunch of cilantro covers three dinners." It can be empty. */
export function describeProposal(
  slots: readonly PlanSlot[],
  { wasCalendarRead }: { wasCalendarRead: boolean },
): string {
  return [describeBusySlots(slots, wasCalendarRead), describeSharedPackage(listSlotRecipes(slots))]
    .filter(Boolean)
    .join(' ');
}
