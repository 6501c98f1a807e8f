import { findFood } from '../../foods/find-food.ts';
import type { Aisle } from '../../foods/aisles.ts';
import type { Ingredient } from '../../ingredients/ingredient.ts';
import { findUnit } from '../../quantities/unit-names.ts';
import { EQUIPMENT } from '../../recipes/equipment.ts';
import { isRawMeat } from '../../recipes/validation/raw-protein.ts';
import { buildAlternation, buildWordPattern, splitWordList } from '../../text/word-lists.ts';
import { findDurations } from '../steps/find-durations.ts';
import { capitalizeSentences } from '../text/letter-case.ts';
import { type EquippedStep, usesEquipment } from './link-equipment.ts';
import { STOVE_PANS } from './vessel-mentions.ts';

const WARM_UP_LABELS = { oven: 'Heat oven', water: 'Boil water' };
/** Verbs that say little about the work: "Make the sauce", "Turn the mixer to low". */
const WEAK_VERBS = splitWordList(`
  add allow begin bring continue give keep leave let lower make move place pop prepare put set start
  switch take turn use
`);
const TIMED_ACTIONS = `
  bake beat blanch blend boil braise broil chill cook cool freeze fry grill knead marinate microwave
  mix poach refrigerate rest(?!-of) rise roast saut[eé] sear simmer soak steam toast whip whisk
`;
const TIMED_ACTION_PATTERN = buildWordPattern(TIMED_ACTIONS, 'gi');
const MIXTURE = buildAlternation(`
  sauce soup stew curry chili dough batter gravy glaze syrup filling crust cake cookies muffins
  bread pizza meatballs patties burgers vegetables veggies veg pasta
`);
/** The group is what the steps have made: "sauce" in "Simmer the sauce". */
const TIMED_MIXTURE_PATTERN = new RegExp(
  String.raw`\b(?:${buildAlternation(TIMED_ACTIONS)}|let|allow|until) (?:the |your )?(${MIXTURE})\b`,
  'i',
);
/** The aisles of the foods that a timer is named after, the most telling first. */
const TIMED_AISLES: Aisle[] = [
  'Meat and Seafood',
  'Pasta and Grains',
  'Produce',
  'Frozen',
  'Bakery',
  'Snacks and Nuts',
];
const AROMATIC_PATTERN = buildWordPattern('garlic ginger scallions? shallots? onions?');
const FLAVORING_PATTERN = buildWordPattern(`
  juice zest lemons? limes? thyme rosemary parsley cilantro basil dill mint sage oregano chives
`);
const LAND_ANIMALS = ['chicken', 'turkey', 'beef', 'pork', 'lamb'];
const MEAT_PRODUCT_PATTERN = buildWordPattern('bacon ham sausages? chorizo pancetta steaks? ribs');

/** Lower is more telling. Null for a food that only flavors the dish. */
function rankFood({ name, aisle }: Ingredient): number | null {
  const mainProtein = findFood(name)?.mainProtein;
  if (mainProtein === 'egg' || mainProtein === 'tofu' || mainProtein === 'legume') return 1;
  if (!TIMED_AISLES.includes(aisle) || FLAVORING_PATTERN.test(name)) return null;
  return AROMATIC_PATTERN.test(name) ? TIMED_AISLES.length : TIMED_AISLES.indexOf(aisle);
}

/** Returns "chicken" for "boneless chicken thighs", and "rice" for "basmati rice". */
function shortenName(name: string): string {
  const food = findFood(name);
  if (food?.mainProtein && LAND_ANIMALS.includes(food.mainProtein))
    return MEAT_PRODUCT_PATTERN.exec(name)?.[0] ?? food.mainProtein;
  const words = (food?.name ?? name).split(' ').filter((word) => !findUnit(word));
  const isNounEnough = findFood(words.at(-1) ?? '')?.aisle === food?.aisle;
  return words.slice(isNounEnough ? -1 : -2).join(' ');
}

function selectFoodName(foods: Ingredient[]): string | undefined {
  const ranks = foods.map((food) => rankFood(food) ?? Infinity);
  const food = foods[ranks.indexOf(Math.min(TIMED_AISLES.length, ...ranks))];
  return food && shortenName(food.name);
}

/** Looks in the timed sentence, then in the rest of the step, then in its pan. */
function findTimedFoodName(step: EquippedStep, earlierSteps: EquippedStep[]): string | undefined {
  const pan = step.equipmentUses.find(({ name }) => EQUIPMENT[name].kind === 'pan')?.name;
  const panFoods = [
    ...earlierSteps.filter((other) => pan && usesEquipment(other, pan)),
    step,
  ].flatMap(({ mentions }) => mentions);
  // The eggs or the carrots of a cake do not name it, but the meat of a roast does.
  const isOnStove = pan !== undefined && STOVE_PANS.includes(pan);
  return (
    TIMED_MIXTURE_PATTERN.exec(step.text)?.[1] ??
    selectFoodName(step.timedFoods) ??
    selectFoodName(isOnStove ? step.mentions : []) ??
    selectFoodName(isOnStove ? panFoods : panFoods.filter(isRawMeat))
  );
}

/** Returns the last action before the step's duration: "simmer" in "Cover and let simmer 5 min". */
function findTimedAction({ text }: EquippedStep): string | undefined {
  return text.slice(0, findDurations(text)[0]?.startIndex).match(TIMED_ACTION_PATTERN)?.at(-1);
}

function getDefaultLabel({ text, timerSeconds, verbs, ingredients }: EquippedStep): string {
  if (timerSeconds !== null)
    return verbs.includes('bake') || /\bin(?:to)? the oven\b/i.test(text) ? 'Bake' : 'Wait';
  if (verbs.includes('add')) return 'Add';
  if (/\benjoy\b/i.test(text)) return 'Serve';
  return verbs.length === 0 && ingredients.length === 0 ? 'Note' : 'Prep';
}

/** Names a timed step after its food, or else its action, and any other after its first verb. */
export function buildStepLabel(step: EquippedStep, earlierSteps: EquippedStep[]): string {
  if (step.warmUpKind) return WARM_UP_LABELS[step.warmUpKind];
  const label =
    step.timerSeconds === null
      ? step.verbs.find((verb) => !WEAK_VERBS.includes(verb))
      : (findTimedFoodName(step, earlierSteps) ?? findTimedAction(step));
  return label ? capitalizeSentences(label.toLowerCase()) : getDefaultLabel(step);
}
