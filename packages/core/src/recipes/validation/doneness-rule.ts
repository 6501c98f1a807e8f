import type { Ingredient } from '../../ingredients/ingredient.ts';
import { buildWordPattern } from '../../text/word-lists.ts';
import type { MainProtein } from '../../foods/main-protein.ts';
import type { Step } from '../recipe.ts';
import { getRawProtein } from './raw-protein.ts';
import { usesIngredient } from './strategy-rule.ts';

const POULTRY_FAHRENHEIT = 165;
const GROUND_MEAT_FAHRENHEIT = 160;
const WHOLE_PORK_FAHRENHEIT = 145;
/** A higher temperature in a step describes the oven or the oil, not the food. */
const MAX_DONENESS_FAHRENHEIT = 205;

const GROUND_MEAT_PATTERN = /\b(?:ground|minced?|sausages?|chorizo|merguez|bratwursts?)\b/i;
const SENSORY_CUE_PATTERN = buildWordPattern(String.raw`
  opaque translucent pink rosy medium-rare cooked-through (?<!pepper-|chili-)flak(?:e|es|ing) firm
  springy curl(?:s|ed)? open(?:s|ed)? browned seared no-(?:longer-)?(?:red|raw) 1\d\d-?°F`);

function getRequiredFahrenheit(name: string, protein: MainProtein): number | null {
  if (protein === 'chicken' || protein === 'turkey') return POULTRY_FAHRENHEIT;
  if (GROUND_MEAT_PATTERN.test(name)) return GROUND_MEAT_FAHRENHEIT;
  return protein === 'pork' ? WHOLE_PORK_FAHRENHEIT : null;
}

function statesTemperature(text: string, minFahrenheit: number): boolean {
  return [...text.matchAll(/(\d{3}) ?°F/g)]
    .map(([, degrees]) => Number(degrees))
    .some((degrees) => degrees >= minFahrenheit && degrees <= MAX_DONENESS_FAHRENHEIT);
}

/** Raw meat and seafood need a temperature or a sensory cue, in or after their first step. */
export function checkDoneness(steps: Step[], ingredients: Ingredient[]): string[] {
  return ingredients.flatMap((ingredient) => {
    const protein = getRawProtein(ingredient);
    const firstIndex = steps.findIndex((step) => usesIngredient(step, ingredient));
    if (protein === null || protein === 'egg' || firstIndex < 0) return [];
    const text = steps
      .slice(firstIndex)
      .map((step) => step.text)
      .join(' ');
    const fahrenheit = getRequiredFahrenheit(ingredient.name, protein);
    if (fahrenheit === null ? SENSORY_CUE_PATTERN.test(text) : statesTemperature(text, fahrenheit))
      return [];
    const cue =
      fahrenheit === null
        ? 'such as opaque, flakes, pink, browned or a temperature'
        : `of ${fahrenheit}°F`;
    return [`no step gives "${ingredient.name}" a doneness cue ${cue}`];
  });
}
