import type { AmountRange } from '../quantities/amount.ts';
import {
  formatAmount,
  formatExactAmount,
  formatScaledAmount,
  isShownAsWritten,
} from '../quantities/format-amount.ts';
import { roundAmount } from '../quantities/round-amount.ts';
import { type DisplayOptions, scaleAmount } from '../quantities/scale.ts';
import { isPackageUnit } from '../quantities/unit-names.ts';
import { getUnitSystem } from '../quantities/units.ts';
import { formatStepText } from './format-step-text.ts';
import { isFryingOil } from './frying-oil.ts';
import { getFoodMeasure } from './get-food-measure.ts';
import type { ParsedIngredient } from './ingredient.ts';
import { scaleIngredient } from './scale-ingredient.ts';

export interface FormattedIngredient {
  /** Empty for an ingredient without a quantity. */
  amountText: string;
  name: string;
  note: string | null;
}

interface AmountTexts {
  main: string;
  packageSize: string | null;
  alternative: string | null;
}

/** Less of a package than this is shown as its contents, because the smallest count is ¼. */
const MIN_PACKAGE_COUNT = 0.2;

/** Produces "1 (15 oz) can", but "2 cans (15 oz each)", because "2 (15 oz) cans" reads as a total. */
function addPackageSize(amountText: string, sizeText: string): string {
  const [quantityText, ...unitWords] = amountText.split(' ');
  if (quantityText !== '1') return `${amountText} (${sizeText} each)`;
  return [quantityText, `(${sizeText})`, ...unitWords].join(' ');
}

/** Produces "2 cans (15 oz each)", "½ cup (120 ml)" or "3 (1 lb total)". */
function joinAmountTexts(
  { main, packageSize, alternative }: AmountTexts,
  unit: string | null,
): string {
  const couldBePackageSize = unit === null || isPackageUnit(unit);
  const hasAlternative = alternative !== null && alternative !== main;
  const text = packageSize ? addPackageSize(main, packageSize) : main;
  return hasAlternative ? `${text} (${alternative}${couldBePackageSize ? ' total' : ''})` : text;
}

function formatAmountText(ingredient: ParsedIngredient, options: DisplayOptions): string {
  const { quantity, quantityMax, unit, packageSize, alternativeAmount } = ingredient;
  if (quantity === null) return '';
  const count = quantity * options.scaleFactor;
  if (packageSize && count < MIN_PACKAGE_COUNT)
    return formatAmount(scaleAmount(packageSize, count), options.unitSystem);
  const amount: AmountRange = { quantity, quantityMax, unit };
  const mainSystem = getUnitSystem(unit);
  const alternativeSystem = alternativeAmount && getUnitSystem(alternativeAmount.unit);
  if (mainSystem && alternativeSystem && mainSystem !== alternativeSystem) {
    // The author gives both systems, so nothing is converted and the user's system comes first.
    const main = formatScaledAmount(amount, { ...options, unitSystem: mainSystem });
    const alternative = formatScaledAmount(alternativeAmount, {
      ...options,
      unitSystem: alternativeSystem,
    });
    return mainSystem === options.unitSystem
      ? `${main} (${alternative})`
      : `${alternative} (${main})`;
  }
  const texts = {
    main: formatScaledAmount(amount, options, getFoodMeasure(ingredient.name)),
    packageSize: packageSize && formatScaledAmount(packageSize, { ...options, scaleFactor: 1 }),
    alternative: alternativeAmount && formatScaledAmount(alternativeAmount, options),
  };
  return joinAmountTexts(texts, unit);
}

/** The name agrees with the count that is shown: 1¼ eggs are "1 egg". */
function formatName(ingredient: ParsedIngredient, options: DisplayOptions): string {
  const { name, unit } = ingredient;
  const count = ingredient.quantityMax ?? ingredient.quantity;
  if (!count || unit !== null || isShownAsWritten(unit, options)) return name;
  const amount = { quantity: count * options.scaleFactor, unit };
  const [rounded] = roundAmount(amount, options.unitSystem, getFoodMeasure(name));
  return scaleIngredient(ingredient, rounded.quantity / count).name;
}

/** Formats `ingredient` for display at the user's servings and in the user's unit system. */
export function formatIngredient(
  ingredient: ParsedIngredient,
  options: DisplayOptions,
): FormattedIngredient {
  const scaleFactor = isFryingOil(ingredient) ? 1 : options.scaleFactor;
  return {
    amountText: formatAmountText(ingredient, { ...options, scaleFactor }),
    name: formatName(ingredient, options),
    note: ingredient.note && formatStepText(ingredient.note, options),
  };
}

/** Formats `ingredient` as an editable line, unscaled and unconverted, for `parseIngredientLine`. */
export function formatIngredientLine(ingredient: ParsedIngredient): string {
  const { name, note, quantity, quantityMax, unit, packageSize, alternativeAmount } = ingredient;
  const description = note ? `${name}, ${note}` : name;
  if (quantity === null) return description;
  const texts = {
    main: formatExactAmount({ quantity, quantityMax, unit }),
    packageSize: packageSize && formatExactAmount(packageSize),
    alternative: alternativeAmount && formatExactAmount(alternativeAmount),
  };
  return `${joinAmountTexts(texts, unit)} ${description}`;
}
