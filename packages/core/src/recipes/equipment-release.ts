import { findIngredientMentions } from '../ingredients/ingredient-mentions.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import { buildAlternation, buildWordPattern } from '../text/word-lists.ts';
import { type EquipmentName, getEquipment, isOvenPan } from './equipment.ts';
import { listPrecutIngredients } from './precut-ingredients.ts';
import type { Recipe, Step, Strategy } from './recipe.ts';
import { isSeasoning } from './step-ingredients.ts';

/** When an item is finished with. Each `order` is a step's, or `Infinity` if no step shows it. */
export interface EquipmentRelease {
  name: EquipmentName;
  /** The step after which the item is not needed and holds at most `garnishes`. */
  order: number;
  /** The last foods on a board, which can be set aside, each with the step that takes it. */
  garnishes: { name: string; order: number }[];
}

interface StepFoods extends Step {
  /** The step's ingredients without the seasonings, which go into many vessels. */
  mainFoods: Ingredient[];
  /** The foods that the step uses or mentions. */
  namedFoods: Ingredient[];
  /** The foods of which the step takes only a part, or the remainder. */
  dividedFoods: Ingredient[];
  /** The foods that the step tells the cook to set aside. */
  setAsideFoods: Ingredient[];
  /** Whether the step refers to an earlier vessel's contents as a whole: "the dressing". */
  takesMixture: boolean;
}

const MAX_GARNISH_COUNT = 2;
const PART_WORD = buildAlternation('half thirds? most some rest last remaining reserved');
const PART_PREFIX_PATTERN = new RegExp(String.raw`\b${PART_WORD}(?: \w+){0,3} $`, 'i');
const SET_ASIDE_SUFFIX_PATTERN = /^[^.]*\bset (?:\w+ )?aside\b/i;
const MIXTURE_WORD = buildAlternation(
  'sauce dressing vinaigrette marinade mixture glaze batter slurry slaw salad purée vegetables',
);
const MIXTURE_PATTERN = new RegExp(
  String.raw`\b(?:the|its|their) (?!soy|fish|hot|oyster)(?:\w+ )?${MIXTURE_WORD}(?![a-z])`,
  'i',
);
/** Mixtures that can only be a bowl's, unlike a sauce. */
const BOWL_MIXTURE_PATTERN = buildWordPattern('mixture batter dressing marinade');
/** A step that mentions a food while it is still cooking elsewhere. */
const CONCURRENT_STEP_PATTERN = buildWordPattern('while meanwhile');

function listStepFoods(step: Step, ingredients: Ingredient[]): StepFoods {
  const names = ingredients.map(({ name }) => name);
  const mentions = findIngredientMentions(step.text, names);
  const partialMentions = mentions.filter(({ startIndex }) =>
    PART_PREFIX_PATTERN.test(step.text.slice(Math.max(0, startIndex - 60), startIndex)),
  );
  const mainFoods = ingredients.filter(
    (food) => !isSeasoning(food) && step.ingredients.some(({ key }) => key === food.key),
  );
  const selectFoods = (selection: { name: string }[]): Ingredient[] =>
    ingredients.filter((ingredient) => selection.some(({ name }) => name === ingredient.name));
  return {
    ...step,
    mainFoods,
    namedFoods: selectFoods([...mainFoods, ...mentions]),
    dividedFoods: selectFoods(partialMentions),
    setAsideFoods: selectFoods(
      mentions.filter(({ startIndex }) =>
        SET_ASIDE_SUFFIX_PATTERN.test(step.text.slice(startIndex)),
      ),
    ),
    takesMixture: MIXTURE_PATTERN.test(step.text),
  };
}

/** Returns the `order` of the step among `laterSteps` that takes the last of `food`. */
function findRemovalOrder(food: Ingredient, laterSteps: StepFoods[]): number {
  const namingSteps = laterSteps.filter(({ namedFoods }) => namedFoods.includes(food));
  const isDivided = namingSteps.some(({ dividedFoods }) => dividedFoods.includes(food));
  return namingSteps.at(isDivided ? -1 : 0)?.order ?? findMixtureOrder(laterSteps);
}

function findMixtureOrder(laterSteps: StepFoods[]): number {
  return laterSteps.findLast(({ takesMixture }) => takesMixture)?.order ?? Infinity;
}

/** Foods leave a board one by one. A step with a second vessel cuts straight into that. */
function findBoardRelease(
  ownSteps: StepFoods[],
  steps: StepFoods[],
  precutFoods: Ingredient[],
): Omit<EquipmentRelease, 'name'> {
  const cutOrders = new Map(precutFoods.map((food) => [food, 0]));
  for (const { order, mainFoods, setAsideFoods, equipment } of ownSteps) {
    if (equipment.length === 1) for (const food of mainFoods) cutOrders.set(food, order);
    for (const food of setAsideFoods) cutOrders.delete(food);
  }
  const removals = Array.from(cutOrders, ([food, order]) => ({
    name: food.name,
    isProduce: food.aisle === 'Produce',
    order: findRemovalOrder(food, steps.slice(order)),
  })).sort((first, second) => second.order - first.order || 0);
  const garnishes = removals
    .filter(({ isProduce, order }) => isProduce && order < Infinity)
    .slice(0, MAX_GARNISH_COUNT);
  return { order: removals.find((removal) => !garnishes.includes(removal))?.order ?? 0, garnishes };
}

/** A bowl's contents leave together, so its meat, if it has any, stands for all of them. */
function findBowlRelease(contents: Ingredient[], laterSteps: StepFoods[]): number {
  const meats = contents.filter(({ aisle }) => aisle === 'Meat and Seafood');
  const foods = meats.length > 0 ? meats : contents;
  if (foods.length === 0) return findMixtureOrder(laterSteps);
  const mixtureStep = laterSteps.findLast(({ text }) => BOWL_MIXTURE_PATTERN.test(text));
  return Math.max(
    mixtureStep?.order ?? 0,
    ...foods.map((food) => findRemovalOrder(food, laterSteps)),
  );
}

/** Cooked food waits in its pan until the last step that refers to it. */
function findPanRelease(contents: Ingredient[], laterSteps: StepFoods[]): number {
  const lastStep = laterSteps.findLast(
    ({ takesMixture, namedFoods }) =>
      takesMixture || namedFoods.some((food) => contents.includes(food)),
  );
  if (!lastStep || lastStep === laterSteps.at(-1)) return Infinity;
  return CONCURRENT_STEP_PATTERN.test(lastStep.text) ? Infinity : lastStep.order;
}

function findRelease(
  name: EquipmentName,
  steps: StepFoods[],
  precutFoods: Ingredient[],
): EquipmentRelease {
  const { kind } = getEquipment(name);
  const ownSteps = steps.filter(({ equipment }) => equipment.includes(name));
  const lastOrder = ownSteps.at(-1)?.order ?? 0;
  const noun = kind === 'board' ? 'board' : name;
  const lastReference = steps.findLast(
    ({ dependsOn, text }) => dependsOn.includes(lastOrder) || text.includes(noun),
  );
  const contents = ownSteps.flatMap(({ mainFoods }) => mainFoods);
  const findVesselRelease = kind === 'pan' ? findPanRelease : findBowlRelease;
  const { order, garnishes } =
    kind === 'board'
      ? findBoardRelease(ownSteps, steps, name === 'cutting board' ? precutFoods : [])
      : { order: findVesselRelease(contents, steps.slice(lastOrder)), garnishes: [] };
  return { name, garnishes, order: Math.max(order, lastOrder, lastReference?.order ?? 0) };
}

const releasesByStrategy = new WeakMap<Strategy, EquipmentRelease[]>();

/** Follows the food through the text of the steps to find when each item to wash is empty. */
export function getEquipmentReleases(recipe: Recipe, strategy: Strategy): EquipmentRelease[] {
  const cachedReleases = releasesByStrategy.get(strategy);
  if (cachedReleases) return cachedReleases;
  const steps = strategy.steps.map((step) => listStepFoods(step, recipe.ingredients));
  const precutFoods = listPrecutIngredients(recipe);
  const names = new Set(strategy.steps.flatMap(({ equipment }) => equipment));
  if (precutFoods.length > 0 && strategy.equipment.boards > 0) names.add('cutting board');
  const releases = [...names]
    // Food stays on an oven pan until it is served.
    .filter((name) => getEquipment(name).kind !== 'appliance' && !isOvenPan(name))
    .map((name) => findRelease(name, steps, precutFoods));
  releasesByStrategy.set(strategy, releases);
  return releases;
}
