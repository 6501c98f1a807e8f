import type { Ingredient } from '../../ingredients/ingredient.ts';
import { parseIngredientLine } from '../../ingredients/parse-ingredient-line.ts';
import { toBaseAmount } from '../../quantities/units.ts';
import type { StepIngredient } from '../../recipes/recipe.ts';
import type { DraftStep } from '../recipe-draft.ts';
import { createMentionFinder } from './find-mentions.ts';

export interface LinkedStep extends DraftStep {
  /** What the step brings into the dish. */
  ingredients: StepIngredient[];
  /** Everything that the step names, including food that an earlier step brought in. */
  mentions: Ingredient[];
}

const MIN_FRACTION = 0.01;
/** The space before an amount, but not the one within "1 1/2". */
const AMOUNT_START = /(?<!\d) (?=[\d¼-¾⅐-⅞]|half )/i;
const ALL_INGREDIENTS = /\b(?:all (?:of )?(?:the )?|remaining |rest of the )ingredients\b/i;

/** Returns the part of `ingredient` that a phrase such as "1 tbsp of the oil" states, if any. */
function findStatedFraction(phrase: string, ingredient: Ingredient): number | null {
  if (/^half (?:of )?the /i.test(phrase)) return 0.5;
  if (!/^[\d¼-¾⅐-⅞]/.test(phrase) || !ingredient.quantity) return null;
  const { quantity, unit } = parseIngredientLine(phrase);
  // A bare number is more often a duration or a temperature than a count.
  if (!quantity || unit === null) return null;
  const stated = toBaseAmount({ quantity, unit });
  const total = toBaseAmount({ quantity: ingredient.quantity, unit: ingredient.unit });
  return stated.unit === total.unit ? stated.quantity / total.quantity : null;
}

/** Gives each step the amount that it states, or else all that earlier steps have left. */
export function linkIngredients(steps: DraftStep[], ingredients: Ingredient[]): LinkedStep[] {
  const findMentions = createMentionFinder(ingredients);
  const usedFractions = new Map<Ingredient, number>();
  const getRemainder = (ingredient: Ingredient): number => 1 - (usedFractions.get(ingredient) ?? 0);

  return steps.map((step) => {
    const fractions = new Map<Ingredient, number>();
    function addMention(ingredient: Ingredient, statedFraction: number | null): void {
      const fraction = Math.min(
        statedFraction ?? (fractions.has(ingredient) ? 0 : 1),
        getRemainder(ingredient),
      );
      fractions.set(ingredient, Math.min(1, (fractions.get(ingredient) ?? 0) + fraction));
      usedFractions.set(ingredient, (usedFractions.get(ingredient) ?? 0) + fraction);
    }

    for (const phrase of step.text.split(AMOUNT_START)) {
      for (const [index, matches] of findMentions(phrase).entries()) {
        const ingredient =
          matches.find((match) => fractions.has(match) || getRemainder(match) >= MIN_FRACTION) ??
          matches[0];
        if (ingredient)
          addMention(ingredient, index === 0 ? findStatedFraction(phrase, ingredient) : null);
      }
    }
    if (ALL_INGREDIENTS.test(step.text))
      ingredients.forEach((ingredient) => addMention(ingredient, 0));
    return {
      ...step,
      mentions: [...fractions.keys()],
      ingredients: [...fractions]
        .filter(([, fraction]) => fraction >= MIN_FRACTION)
        .map(([{ key }, fraction]) => ({ key, fraction })),
    };
  });
}
