import type { Ingredient } from '../../ingredients/ingredient.ts';
import type { StepIngredient } from '../../recipes/recipe.ts';
import { extractTimers } from '../steps/extract-timers.ts';
import { findDurations } from '../steps/find-durations.ts';
import { listInstructions } from '../steps/list-instructions.ts';
import type { TimedStep } from '../steps/timed-steps.ts';
import { findImperatives } from '../steps/cooking-verbs.ts';
import {
  findGroupMentions,
  findNamedGroup,
  listImpliedIngredients,
  removeGroupNames,
} from './find-group-mentions.ts';
import { createMentionFinder, type MentionFinder } from './find-mentions.ts';
import {
  type Portion,
  PORTION_START_PATTERN,
  readStatedPortion,
  type StatedPortion,
} from './stated-portion.ts';
import { KNIFE_VERBS } from '../steps/step-verbs.ts';

export interface LinkedStep extends TimedStep {
  verbs: string[];
  /** What the step brings into the dish. */
  ingredients: StepIngredient[];
  /** Everything that the step names, including food that an earlier step brought in. */
  mentions: Ingredient[];
  /** The mentions that are the object of a knife verb. */
  cutFoods: Ingredient[];
  /** The mentions in the sentence that states the timer. */
  timedFoods: Ingredient[];
}

interface FoodUse {
  /** The ingredients that the words may refer to, in list order. */
  candidates: Ingredient[];
  statedPortion: StatedPortion | null;
}

const MIN_FRACTION = 0.01;
/** How many lines further away a used-up line counts, when two lines have the same food. */
const USED_UP_DISTANCE = 2.5;
/** The words before an amount that the step leaves out: "all but 1 tbsp of the butter". */
const EXCLUSION_PATTERN = /\b(?:all but|except|reserving|saving|minus)(?: for)?(?: about)?$/i;
/** The heading or the purpose that opens a step: "Sauce: " or "To make the sauce, ". */
const STEP_TOPIC_PATTERN =
  /^(?:[^.,:]{1,45}:|(?:for|to make|to prepare|make|prepare) [^.,:]{1,40})/i;
const LATER_CLAUSES_PATTERN = /(?: then |, (?!.*\b(?:until|till)\b)).*/i;
/** Adds what is left of a food without naming it: "then the rest", but not "save the rest". */
const UNNAMED_REMAINDER_PATTERN =
  /\b(?:then|add|in|on|over|with) the (?:rest|remainder|(?:other|remaining) half)(?=[.,;]|$| and )/i;
const KNIFE_OBJECT_PATTERN = new RegExp(
  String.raw`\b(?:${KNIFE_VERBS.join('|')}) (?:(?!\b(?:into|in|then|add|with|on|to)\b)[^.;]){1,80}`,
  'gi',
);
/** Words that name a food without using its listed amount. */
const INCIDENTAL_MENTION_PATTERN = new RegExp(
  [
    'grease [^.;,]{0,100}',
    '(?:butter|oil|flour) (?:an?|the|your) ',
    '(?:(?:pot|pan|bowl) (?:of|with)|under) [a-z ]{0,25}water',
    '(?:rinse|wash|soak)[^.]{0,30} (?:in|with) [a-z ]{0,25}water',
    '(?:pasta|cooking|salted) water',
    '[a-z]{1,20} (?:mixture|ingredients)',
    String.raw`(?:except|everything but) (?!(?:for )?(?:about )?[\d¼-¾])[^.,;]{0,60}`,
  ]
    .map((source) => String.raw`\b${source}`)
    .join('|'),
  'gi',
);

function excludePortion({ name, getPortion }: StatedPortion): StatedPortion {
  return {
    name,
    getPortion(ingredient): Portion {
      const portion = getPortion(ingredient);
      return typeof portion === 'number' ? 1 - portion : 'unknown';
    },
  };
}

function findFoodUses(sentence: string, findMentions: MentionFinder): FoodUse[] {
  const phrases = sentence.replace(INCIDENTAL_MENTION_PATTERN, ',').split(PORTION_START_PATTERN);
  const uses: FoodUse[] = [];
  for (const [index, phrase] of phrases.entries()) {
    const portion = readStatedPortion(phrase);
    const isExcluded = EXCLUSION_PATTERN.test(phrases[index - 1] ?? '');
    const statedPortion = portion && isExcluded ? excludePortion(portion) : portion;
    const namesFood = portion !== null && findMentions(portion.name).length > 0;
    // In "Add the cheese, reserving 2 tbsp", the amount belongs to the food before it.
    const previousUse = uses.at(-1);
    if (previousUse && isExcluded && portion?.name === '')
      previousUse.statedPortion = statedPortion;
    for (const [mentionIndex, candidates] of findMentions(phrase).entries())
      uses.push({
        candidates,
        statedPortion: mentionIndex === 0 && namesFood ? statedPortion : null,
      });
  }
  return uses;
}

/** Of several lines for one food, a step under "Sauce:" means the one in that group. */
function preferGroup(use: FoodUse, group: Ingredient[]): FoodUse {
  const candidates = use.candidates.filter((candidate) => group.includes(candidate));
  return candidates.length > 0 ? { ...use, candidates } : use;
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
    const usedUpPenalty = remainders.get(candidate) === 0 ? USED_UP_DISTANCE : 0;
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

function findOnlyDividedIngredient(remainders: Map<Ingredient, number>): Ingredient | undefined {
  const entries = [...remainders].filter(
    ([, remainder]) => remainder >= MIN_FRACTION && remainder < 1,
  );
  return entries.length === 1 ? entries[0]?.[0] : undefined;
}

/** Returns one step's share of each ingredient, and subtracts it from `remainders`. */
function takePortions(
  stepText: string,
  uses: FoodUse[],
  remainders: Map<Ingredient, number>,
): StepIngredient[] {
  const anchors = uses
    .flatMap(({ candidates }) => (candidates.length === 1 ? candidates : []))
    .filter((ingredient) => remainders.get(ingredient) === 1);
  const fractions = new Map<string, number>();

  function takePortion(ingredient: Ingredient, statedPortion?: Portion): void {
    const remainder = remainders.get(ingredient) ?? 0;
    const portion = statedPortion ?? getImpliedPortion(ingredient, remainder);
    const fraction = typeof portion === 'number' ? Math.max(0, Math.min(portion, remainder)) : 0;
    fractions.set(ingredient.key, Math.min(1, (fractions.get(ingredient.key) ?? 0) + fraction));
    remainders.set(ingredient, portion === 'unknown' ? 0 : remainder - fraction);
  }

  for (const use of uses) {
    const ingredient = selectCandidate(use, anchors, remainders);
    if (ingredient && (use.statedPortion || !fractions.has(ingredient.key)))
      takePortion(ingredient, use.statedPortion?.getPortion(ingredient));
  }
  const dividedIngredient = findOnlyDividedIngredient(remainders);
  if (dividedIngredient && UNNAMED_REMAINDER_PATTERN.test(stepText)) takePortion(dividedIngredient);
  return [...fractions]
    .filter(([, fraction]) => fraction >= MIN_FRACTION)
    .map(([key, fraction]) => ({ key, fraction }));
}

function listCandidates(uses: FoodUse[]): Ingredient[] {
  return uses.flatMap(({ candidates }) => candidates);
}

/** Returns the timed sentence without the clauses that follow its timer: ", then add the pasta". */
function findTimedClause(sentences: string[]): string {
  const sentence = sentences.find((text) => extractTimers(text).length > 0) ?? '';
  const endIndex = findDurations(sentence)[0]?.endIndex ?? 0;
  return sentence.slice(0, endIndex) + sentence.slice(endIndex).replace(LATER_CLAUSES_PATTERN, '');
}

function linkNamedIngredients(
  steps: TimedStep[],
  remainders: Map<Ingredient, number>,
): LinkedStep[] {
  const ingredients = [...remainders.keys()];
  const findMentions = createMentionFinder(ingredients);
  const listFoods = (text: string): Ingredient[] => [...new Set(findMentions(text).flat())];
  const listUses = (text: string): FoodUse[] =>
    findFoodUses(removeGroupNames(text, ingredients), findMentions);
  return steps.map((step) => {
    const sentences = listInstructions(step.text);
    const group = findNamedGroup(STEP_TOPIC_PATTERN.exec(step.text)?.[0] ?? '', ingredients);
    const uses = sentences.flatMap((sentence): FoodUse[] => {
      const groupMentions = findGroupMentions(sentence, ingredients, group, listFoods);
      return [
        ...listUses(sentence).map((use) => preferGroup(use, [...group, ...groupMentions])),
        ...groupMentions.map((ingredient) => ({ candidates: [ingredient], statedPortion: null })),
      ];
    });
    const timedClause = step.timerSeconds === null ? '' : findTimedClause(sentences);
    return {
      ...step,
      verbs: sentences.flatMap(findImperatives),
      ingredients: takePortions(step.text, uses, remainders),
      mentions: [...new Set([...listFoods(step.text), ...listCandidates(uses)])],
      cutFoods: listFoods((step.text.match(KNIFE_OBJECT_PATTERN) ?? []).join(', ')),
      timedFoods: listCandidates(listUses(timedClause)),
    };
  });
}

/** Gives each step the foods that it names or implies. An amount that cannot be worked out is left off. */
export function linkIngredients(steps: TimedStep[], ingredients: Ingredient[]): LinkedStep[] {
  const remainders = new Map(ingredients.map((ingredient) => [ingredient, 1]));
  const linkedSteps = linkNamedIngredients(steps, remainders);
  const impliedByStep = listImpliedIngredients(
    steps.map(({ text }) => text),
    ingredients,
    ingredients.filter((ingredient) => remainders.get(ingredient) === 1),
  );
  return linkedSteps.map((step, index) => {
    const implied = impliedByStep[index] ?? [];
    return {
      ...step,
      ingredients: [...step.ingredients, ...implied.map(({ key }) => ({ key, fraction: 1 }))],
      mentions: [...new Set([...step.mentions, ...implied])],
    };
  });
}
