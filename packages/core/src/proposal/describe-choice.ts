import { listUsedSpareFoods, type SpareFood, type SpareStock } from '../grocery/spare-stock.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { formatCalendarDate } from '../time/format-date.ts';
import { listFoodUses } from './food-uses.ts';
import { fitsNightLoad } from './hard-rules.ts';
import { getPerishability, PERISHABILITY } from './perishability.ts';
import { getFamiliarity, type PlanHistory } from './plan-history.ts';
import type { PlanSlot } from './proposal.ts';
import { buildScoringContext, countStorageDays, type ScoringContext } from './scoring-context.ts';
import { findSpareMeat, isFullyInStock } from './stock-uses.ts';

/** `recipe` in `slot`, among the week's `slots`. */
interface Choice {
  history: PlanHistory;
  slots: readonly PlanSlot[];
  slot: PlanSlot;
  recipe: CatalogRecipe;
}

function describeMainStockUse({ recipe }: Choice, scoring: ScoringContext): string | null {
  if (isFullyInStock(recipe, scoring)) return 'You have everything';
  const meat = findSpareMeat(recipe, scoring);
  return meat ? `Uses your ${meat.name}` : null;
}

function describePreference({ history, recipe }: Choice): string | null {
  const familiarity = getFamiliarity(recipe, history);
  if (familiarity === 'favorite') return 'A favorite';
  if (familiarity !== 'saved') return null;
  return `From ${history.context.collectionNamesByRecipeId.get(recipe.id) ?? 'your recipes'}`;
}

/** Returns the stock of the recipe's foods, less what the week's other slots use. */
function getUnreservedStock(
  recipe: CatalogRecipe,
  { history, usedQuantities }: ScoringContext,
): SpareStock {
  const stock = new Map<string, SpareFood>();
  for (const { foodKey } of listFoodUses(recipe)) {
    const food = history.context.stock.get(foodKey);
    const usedQuantity = usedQuantities.get(foodKey) ?? 0;
    if (food) stock.set(foodKey, { ...food, quantity: food.quantity - usedQuantity });
  }
  return stock;
}

function describeStockUse({ slot, recipe }: Choice, scoring: ScoringContext): string | null {
  const stock = getUnreservedStock(recipe, scoring);
  const [food] = listUsedSpareFoods(stock, recipe, slot.servings, slot.date);
  return food ? `Uses your ${food.name}` : null;
}

function describeFreshness({ history, slots, slot, recipe }: Choice): string | null {
  const isEarly = countStorageDays(slots, slot.date, history.context.today) === 0;
  return isEarly && getPerishability(recipe) === PERISHABILITY.seafood
    ? 'Seafood at its freshest'
    : null;
}

function describeSharedFood({ history, slots, slot, recipe }: Choice): string | null {
  const otherSlots = slots.filter(
    ({ date }) => date !== slot.date && date >= history.context.today,
  );
  for (const { foodKey, name, quantityPerServing, packageQuantity } of listFoodUses(recipe)) {
    if (packageQuantity === null || quantityPerServing * slot.servings >= packageQuantity) continue;
    const otherSlot = otherSlots.find(
      (other) => other.recipe && listFoodUses(other.recipe).some((use) => use.foodKey === foodKey),
    );
    if (otherSlot) return `Shares ${formatCalendarDate(otherSlot.date, 'weekday')}’s ${name}`;
  }
  return null;
}

function describeFit({ history, slot, recipe }: Choice): string {
  if (slot.nightLoad === 'busy' && fitsNightLoad(recipe, 'busy')) return 'Quick to make';
  if (getFamiliarity(recipe, history) !== 'new') return 'One you know';
  // Without earlier entries every recipe is new, so its cuisine says more.
  return `Something ${(history.pastRecipeIds.size === 0 && recipe.cuisine) || 'new'}`;
}

/** Says in a few words why the recipe suits its slot. */
export function describeChoice(choice: Choice): string {
  const scoring = buildScoringContext(choice.slots, choice.slot, choice.history);
  return (
    describeMainStockUse(choice, scoring) ??
    describePreference(choice) ??
    describeStockUse(choice, scoring) ??
    describeFreshness(choice) ??
    describeSharedFood(choice) ??
    describeFit(choice)
  );
}
