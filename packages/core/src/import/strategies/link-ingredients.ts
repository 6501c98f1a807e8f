import type { Ingredient } from '../../ingredients/ingredient.ts';
import type { StepIngredient } from '../../recipes/recipe.ts';
import { listInstructions } from '../steps/list-instructions.ts';
import type { TimedStep } from '../steps/timed-steps.ts';
import { findImperatives } from '../text/cooking-verbs.ts';
import { createMentionFinder, type MentionFinder } from './find-mentions.ts';
import {
  type Portion,
  PORTION_START,
  readStatedPortion,
  type StatedPortion,
} from './stated-portion.ts';
import { KNIFE_VERBS } from './step-verbs.ts';

export interface LinkedStep extends TimedStep {
  verbs: string[];
  /** What the step brings into the dish. */
  ingredients: StepIngredient[];
  /** Everything that the step names, including food that an earlier step brought in. */
  mentions: Ingredient[];
  /** The mentions that are the object of a knife verb. */
  cutFoods: Ingredient[];
}

interface FoodUse {
  /** The ingredients that the words may refer to, in list order. */
  candidates: Ingredient[];
  statedPortion: StatedPortion | null;
}

const MIN_FRACTION = 0.01;
const ALL_INGREDIENTS = /\b(?:all (?:of )?(?:the )?|remaining |rest of the )ingredients\b/i;
const KNIFE_OBJECT = new RegExp(
  String.raw`\b(?:${KNIFE_VERBS.join('|')}) (?:(?!\b(?:into|in|then|add|with|on|to)\b)[^.;]){1,80}`,
  'gi',
);
/** Words that name a food without using its listed amount. */
const INCIDENTAL_MENTION =
  /\bgrease\b[^.;,]{0,100}|\b(?:butter|oil|flour) (?:an?|the|your) |\b(?:(?:pot|pan|bowl) (?:of|with)|under|(?:rinse|wash|soak)\b[^.]{0,30} (?:in|with)) [a-z ]{0,25}water\b|\b(?:pasta|cooking|salted) water\b|\b[a-z]{1,20} mixture\b|\bexcept\b[^.,;]{0,60}/gi;

function findFoodUses(sentence: string, findMentions: MentionFinder): FoodUse[] {
  const phrases = sentence.replace(INCIDENTAL_MENTION, ',').split(PORTION_START);
  return phrases.flatMap((phrase) => {
    const statedPortion = readStatedPortion(phrase);
    const measuredCount = statedPortion ? findMentions(statedPortion.name).length : 0;
    return findMentions(phrase).map((candidates, index) => ({
      candidates,
      statedPortion: index === 0 && measuredCount > 0 ? statedPortion : null,
    }));
  });
}

/**
 * Chooses among lines of one food, such as the butter of a cake and of its topping: by the stated
 * amount, else by the distance in the list to `anchors`, the other foods that the step brings in.
 */
function selectCandidate(
  { candidates, statedPortion }: FoodUse,
  anchors: Ingredient[],
  remainders: Map<Ingredient, number>,
): Ingredient | undefined {
  if (candidates.length === 1) return candidates[0];
  const exactMatch = candidates.find(
    (candidate) => statedPortion?.getPortion(candidate) === remainders.get(candidate),
  );
  const ingredients = [...remainders.keys()];
  const anchorIndexes = anchors.map((anchor) => ingredients.indexOf(anchor));
  const distances = candidates.map((candidate) => {
    const index = ingredients.indexOf(candidate);
    const usedUpPenalty = remainders.get(candidate) === 0 ? 2.5 : 0;
    return (
      usedUpPenalty + Math.min(...anchorIndexes.map((anchorIndex) => Math.abs(anchorIndex - index)))
    );
  });
  return exactMatch ?? candidates[distances.indexOf(Math.min(...distances))];
}

/** A step without an amount takes all that is left, unless the list says that steps share it. */
function getImpliedPortion({ note }: Ingredient, remainder: number): Portion {
  return remainder === 1 && /\bdivided\b/i.test(note ?? '') ? 'unknown' : remainder;
}

/** Returns one step's share of each ingredient, and subtracts it from `remainders`. */
function takePortions(uses: FoodUse[], remainders: Map<Ingredient, number>): StepIngredient[] {
  const anchors = uses
    .flatMap(({ candidates }) => (candidates.length === 1 ? candidates : []))
    .filter((ingredient) => remainders.get(ingredient) === 1);
  const fractions = new Map<string, number>();
  for (const use of uses) {
    const ingredient = selectCandidate(use, anchors, remainders);
    if (!ingredient || (fractions.has(ingredient.key) && !use.statedPortion)) continue;
    const remainder = remainders.get(ingredient) ?? 0;
    const portion =
      use.statedPortion?.getPortion(ingredient) ?? getImpliedPortion(ingredient, remainder);
    const fraction = typeof portion === 'number' ? Math.min(portion, remainder) : 0;
    fractions.set(ingredient.key, Math.min(1, (fractions.get(ingredient.key) ?? 0) + fraction));
    remainders.set(ingredient, portion === 'unknown' ? 0 : remainder - fraction);
  }
  return [...fractions]
    .filter(([, fraction]) => fraction >= MIN_FRACTION)
    .map(([key, fraction]) => ({ key, fraction }));
}

/** Gives each step the foods that it names. An amount that cannot be worked out is left off. */
export function linkIngredients(steps: TimedStep[], ingredients: Ingredient[]): LinkedStep[] {
  const findMentions = createMentionFinder(ingredients);
  const listFoods = (texts: string[]): Ingredient[] => [
    ...new Set(texts.flatMap(findMentions).flat()),
  ];
  const remainders = new Map(ingredients.map((ingredient) => [ingredient, 1]));
  return steps.map((step) => {
    const sentences = listInstructions(step.text);
    const uses = sentences.flatMap((sentence) => findFoodUses(sentence, findMentions));
    return {
      ...step,
      verbs: sentences.flatMap(findImperatives),
      ingredients: takePortions(uses, remainders),
      mentions: ALL_INGREDIENTS.test(step.text) ? ingredients : listFoods([step.text]),
      cutFoods: listFoods(step.text.match(KNIFE_OBJECT) ?? []),
    };
  });
}
