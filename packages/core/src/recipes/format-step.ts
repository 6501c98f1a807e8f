import { type FormattedIngredient, formatIngredient } from '../ingredients/format-ingredient.ts';
import { formatStepText } from '../ingredients/format-step-text.ts';
import { isFryingOil } from '../ingredients/frying-oil.ts';
import type { UnitSystem } from '../quantities/amount.ts';
import { formatAmount } from '../quantities/format-amount.ts';
import { formatList } from '../text/format-text.ts';
import type { Cleanup } from './cleanup.ts';
import { isOvenPan } from './equipment.ts';
import type { Recipe } from './recipe.ts';
import type { CookStep } from './scale-strategy.ts';
import { getStepIngredients } from './step-ingredients.ts';

const TWO_SKILLETS_PATTERN = /\btwo (?:[a-z]+ ){0,2}skillets\b/i;

/** Lists the sentences that adapt the method of `step` to a small amount. */
function listSmallAmountNotes(step: CookStep, unitSystem: UnitSystem): string[] {
  const { text, scaleFactor, batchCount, extraWaterMl } = step;
  const notes: string[] = [];
  if (extraWaterMl) {
    const waterText = formatAmount({ quantity: extraWaterMl, unit: 'ml' }, unitSystem);
    notes.push(`Add ${waterText} water too, as a small amount boils down faster.`);
  }
  if (scaleFactor <= 1 / 2 && batchCount === 1 && TWO_SKILLETS_PATTERN.test(text))
    notes.push('One skillet is enough for this amount.');
  return notes;
}

/** Returns the text of `step` with its amounts scaled and converted. */
export function formatInstructions(recipe: Recipe, step: CookStep, unitSystem: UnitSystem): string {
  const { scaleFactor, waterScaleFactor } = step;
  // The step's own ingredients come first, so that "oil" is the oil that it uses.
  const ingredientNames = [...getStepIngredients(recipe, step), ...recipe.ingredients].map(
    ({ name }) => name,
  );
  const fryingOil = recipe.ingredients.find(isFryingOil);
  const options = { scaleFactor, waterScaleFactor, unitSystem, ingredientNames, fryingOil };
  return [formatStepText(step.text, options), ...listSmallAmountNotes(step, unitSystem)].join(' ');
}

/** Prefixes `formatInstructions` with the batch number, since a step's batches have the same text. */
export function formatStepPreview(recipe: Recipe, step: CookStep, unitSystem: UnitSystem): string {
  const prefix = step.batchNumber === null ? '' : `Batch ${step.batchNumber}: `;
  return prefix + formatInstructions(recipe, step, unitSystem);
}

export function formatStepAmounts(
  recipe: Recipe,
  step: CookStep,
  unitSystem: UnitSystem,
): FormattedIngredient[] {
  return getStepIngredients(recipe, step).map((ingredient) => {
    const isPortion = step.ingredients.some(
      ({ key, fraction }) => key === ingredient.key && fraction < 1,
    );
    return formatIngredient(ingredient, { scaleFactor: step.scaleFactor, unitSystem, isPortion });
  });
}

/** Says how food that exceeds one pan is divided: "In 2 batches", "On 3 sheet pans". */
export function describeDivision({ batchCount, panCount, equipment }: CookStep): string | null {
  const [pan = ''] = equipment;
  if (batchCount > 1) return `In ${batchCount} batches`;
  if (panCount === 1) return null;
  if (pan === 'baking dish') return `In ${panCount} baking dishes`;
  return isOvenPan(pan) ? `On ${panCount} sheet pans` : `In ${panCount} pans or a wide pot`;
}

/** The instruction that goes with `describeDivision` while the step is cooked. */
export function describeDivisionInstruction(step: CookStep): string | null {
  const { batchNumber, batchCount } = step;
  const division = describeDivision(step)?.toLowerCase();
  if (!division) return null;
  if (batchNumber === null) return `Do this ${division}.`;
  return batchNumber === 1
    ? `Do this ${division}. Amounts are per batch.`
    : `Batch ${batchNumber} of ${batchCount}. The others wait on a plate until all are done.`;
}

export function describeCleanup({ equipment, remainingFoods }: Cleanup): string {
  const foodText =
    remainingFoods.length > 0 ? `set aside the ${formatList(remainingFoods)}, then ` : '';
  return `While you wait, ${foodText}wash the ${formatList(equipment)}.`;
}
