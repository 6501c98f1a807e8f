import type { Ingredient } from '../../ingredients/ingredient.ts';
import { EQUIPMENT, type EquipmentName } from '../../recipes/equipment.ts';
import { getRawProtein } from '../../recipes/validation/raw-protein.ts';
import { findWarmUpKind, type WarmUpKind } from '../steps/warm-up.ts';
import { findImperatives } from '../text/cooking-verbs.ts';
import type { LinkedStep } from './link-ingredients.ts';
import { findVesselMentions, type VesselMention } from './vessel-mentions.ts';

export interface EquipmentUse {
  name: EquipmentName;
  /** The step's words for the item. Null when the step only implies it. */
  mentionText: string | null;
}

export interface EquippedStep extends LinkedStep {
  verbs: string[];
  warmUpKind: WarmUpKind | null;
  equipmentUses: EquipmentUse[];
  /** True when the step leaves raw meat, fish or egg on its equipment. */
  handlesRawProtein: boolean;
}

export const KNIFE_VERBS = ['chop', 'cut', 'dice', 'halve', 'mince', 'slice', 'trim'];
export const OVEN_VERBS = ['bake', 'broil', 'roast'];
const STOVE_VERBS = [
  'boil',
  'brown',
  'cook',
  'fry',
  'heat',
  'poach',
  'saute',
  'sauté',
  'scramble',
  'sear',
  'simmer',
  'stir-fry',
];
export const MIXING_VERBS = ['beat', 'combine', 'marinate', 'mix', 'toss', 'whisk'];
const POTS: EquipmentName[] = ['large pot', 'saucepan', 'second saucepan'];
const STOVE_PANS: EquipmentName[] = [
  'large skillet',
  'second skillet',
  'wok',
  'grill pan',
  ...POTS,
];
const OVEN_PANS: EquipmentName[] = ['sheet pan', 'second sheet pan', 'baking dish'];
const BOILING =
  /\b(?:boil|cook) (?:the |your )?(?:pasta|noodles|rice)\b|\b(?:in|to the) (?:salted )?boiling (?:salted )?water\b|\bpack(?:age|aging|et)? (?:directions|instructions)\b/i;

export function hasVerb({ verbs }: { verbs: string[] }, expectedVerbs: string[]): boolean {
  return verbs.some((verb) => expectedVerbs.includes(verb));
}

/** `history` lists the items used so far, most recent first. */
function resolveVessel(
  { candidates, isNew, text }: VesselMention,
  history: EquipmentName[],
): EquipmentName[] {
  const usedNames = /small|medium|large/i.test(text)
    ? candidates.filter((name) => history.includes(name))
    : history.filter((name) => candidates.includes(name));
  const unusedNames = candidates.filter((name) => !history.includes(name));
  return (isNew ? [...unusedNames, ...usedNames] : [...usedNames, ...unusedNames]).slice(0, 1);
}

/** Returns the item that a step without a named vessel most likely continues in. */
function inferVessel(
  step: Pick<EquippedStep, 'text' | 'verbs' | 'warmUpKind'>,
  history: EquipmentName[],
): EquipmentName[] {
  const selectRecent = (candidates: EquipmentName[]): EquipmentName[] =>
    resolveVessel({ candidates, isNew: false, text: '' }, history);
  if (step.warmUpKind === 'oven') return ['oven'];
  if (/\bkettle\b/i.test(step.text)) return ['kettle'];
  if (step.warmUpKind || step.verbs[0] === 'boil' || BOILING.test(step.text))
    return selectRecent(POTS);
  if (hasVerb(step, OVEN_VERBS)) return selectRecent(OVEN_PANS);
  if (hasVerb(step, STOVE_VERBS)) return selectRecent(STOVE_PANS);
  if (hasVerb(step, KNIFE_VERBS) && !hasVerb(step, ['add', ...MIXING_VERBS])) return [];
  const vessel = history.find((name) => ['pan', 'bowl'].includes(EQUIPMENT[name].kind));
  if (vessel) return [vessel];
  return hasVerb(step, MIXING_VERBS) ? ['medium bowl'] : [];
}

/** Gives each step the equipment that it names or implies. Raw protein gets a board of its own. */
export function linkEquipment(steps: LinkedStep[]): EquippedStep[] {
  const cookedKeys = new Set<string>();
  let history: EquipmentName[] = [];
  let handledFoods: Ingredient[] = [];
  let isFirstBoardRaw: boolean | undefined;

  return steps.map((linkedStep) => {
    const step = {
      ...linkedStep,
      verbs: findImperatives(linkedStep.text),
      warmUpKind: findWarmUpKind(linkedStep.text),
    };
    // A step such as "Cut it into strips" continues with the previous step's food.
    if (step.mentions.length > 0)
      handledFoods = /\b(?:it|them)\b/i.test(step.text)
        ? [...new Set([...handledFoods, ...step.mentions])]
        : step.mentions;
    const handlesRawProtein = handledFoods.some(
      (ingredient) => !cookedKeys.has(ingredient.key) && getRawProtein(ingredient) !== null,
    );
    if (hasVerb(step, [...STOVE_VERBS, ...OVEN_VERBS, 'grill']) && step.timerSeconds !== null) {
      for (const { key } of handledFoods) cookedKeys.add(key);
    }

    const equipmentUses: EquipmentUse[] = [];
    function addUses(names: EquipmentName[], mentionText: string | null): void {
      equipmentUses.push(...names.map((name) => ({ name, mentionText })));
      history = [...new Set([...names, ...history])];
    }
    const mentions = findVesselMentions(step.text);
    if (mentions.length === 0 || step.warmUpKind === 'oven')
      addUses(inferVessel(step, history), null);
    for (const mention of mentions) addUses(resolveVessel(mention, history), mention.text);
    if (hasVerb(step, KNIFE_VERBS)) {
      isFirstBoardRaw ??= handlesRawProtein;
      addUses(
        [handlesRawProtein === isFirstBoardRaw ? 'cutting board' : 'second cutting board'],
        null,
      );
    }
    return { ...step, equipmentUses, handlesRawProtein };
  });
}
