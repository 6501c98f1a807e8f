import type { Ingredient } from '../../ingredients/ingredient.ts';
import { EQUIPMENT, type EquipmentName } from '../../recipes/equipment.ts';
import { isRawMeat } from '../../recipes/validation/raw-protein.ts';
import { buildWordPattern } from '../../text/word-lists.ts';
import { listInstructions } from '../steps/list-instructions.ts';
import { findWarmUpKind, type WarmUpKind } from '../steps/warm-up.ts';
import { findImperatives } from '../steps/cooking-verbs.ts';
import type { LinkedStep } from './link-ingredients.ts';
import {
  hasVerb,
  KNIFE_VERBS,
  MIXING_VERBS,
  OVEN_VERBS,
  POT_VERBS,
  STOVE_VERBS,
} from '../steps/step-verbs.ts';
import {
  BOWLS,
  findVesselMentions,
  OVEN_PANS,
  POTS,
  STOVE_PANS,
  type VesselMention,
} from './vessel-mentions.ts';

export interface EquipmentUse {
  name: EquipmentName;
  /** The step's words for the item. Null when the step only implies it. */
  mentionText: string | null;
}

export interface EquippedStep extends LinkedStep {
  warmUpKind: WarmUpKind | null;
  equipmentUses: EquipmentUse[];
  /** The meat, fish and egg that the step handles and that no earlier step has cooked. */
  rawFoods: Ingredient[];
}

const BOILING_PATTERNS = [
  /\b(?:boil|cook) (?:the |your )?(?:pasta|noodles|rice)\b/i,
  /\b(?:in|to the) (?:salted )?boiling (?:salted )?water\b/i,
  /\b(?:boil|cook)\b.{0,60}\bpack(?:age|aging|et)? (?:directions|instructions)\b/i,
];
/** Cooking that needs none of the counted pans. */
const APPLIANCE_PATTERN = buildWordPattern(
  'microwave grill air-fryer pressure slow-cooker rice-cooker on-(?:high|low)-for-[^.]{1,12}-hours',
);
/** Draining a pot, as opposed to pouring off fat or draining a can. */
export const DRAINING_PATTERN =
  /\bdrain\b(?![^.]{0,30}\b(?:fat|grease|oil|excess|paper|rack|cans?|tofu|beans|chickpeas|tuna)\b)/i;

export function usesEquipment(step: EquippedStep, name: EquipmentName): boolean {
  return step.equipmentUses.some((use) => use.name === name);
}

/** `history` lists the items used so far, most recent first. */
function resolveVessel(
  { candidates, isNew, text }: VesselMention,
  history: EquipmentName[],
): EquipmentName | undefined {
  const usedName = /small|medium|large/i.test(text)
    ? candidates.find((name) => history.includes(name))
    : history.find((name) => candidates.includes(name));
  const unusedName = candidates.find((name) => !history.includes(name));
  return isNew ? (unusedName ?? usedName) : (usedName ?? unusedName);
}

/** Returns the pans in which a sentence may heat its food, most likely first. */
function listHeatedPans(text: string, verbs: string[]): EquipmentName[] {
  if (APPLIANCE_PATTERN.test(text)) return [];
  if (BOILING_PATTERNS.some((pattern) => pattern.test(text))) return POTS;
  if (hasVerb({ verbs }, OVEN_VERBS)) return OVEN_PANS;
  if (hasVerb({ verbs }, POT_VERBS)) return [...POTS, ...STOVE_PANS];
  return hasVerb({ verbs }, STOVE_VERBS) ? STOVE_PANS : [];
}

/** Returns the item that a sentence without a named vessel most likely continues in. */
function inferVessel(text: string, history: EquipmentName[]): EquipmentName | undefined {
  const verbs = findImperatives(text);
  const pans = listHeatedPans(text, verbs);
  const lastPan = history.find((name) => EQUIPMENT[name].kind === 'pan');
  // A skillet may go into the oven, and a roast may "cook", but pasta needs a pot.
  const fallbackPan = pans === POTS ? pans[0] : (lastPan ?? pans[0]);
  if (pans.length > 0) return history.find((name) => pans.includes(name)) ?? fallbackPan;
  const isMixing = hasVerb({ verbs }, MIXING_VERBS);
  const needsNoVessel =
    hasVerb({ verbs }, [...KNIFE_VERBS, 'air-fry', 'cook']) || /\bgrill\b/i.test(text);
  if (verbs.length === 0 || (needsNoVessel && !isMixing)) return undefined;
  return history.find((name) => name !== 'colander') ?? (isMixing ? 'medium bowl' : undefined);
}

/** True for "Toss the lettuce" after raw meat: it mixes only new foods, and not into anything. */
function startsNewMixture(step: LinkedStep, previousStep: LinkedStep | undefined): boolean {
  return (
    MIXING_VERBS.includes(step.verbs[0] ?? '') &&
    !/\b(?:in|into|it|them)\b/i.test(step.text) &&
    step.mentions.length > 0 &&
    step.mentions.length === step.ingredients.length &&
    (previousStep?.mentions.some(isRawMeat) ?? false)
  );
}

/** Gives each step the pans and bowls that it names or implies. */
export function linkEquipment(steps: LinkedStep[]): EquippedStep[] {
  let history: EquipmentName[] = [];
  return steps.map((step, index) => {
    const warmUpKind = findWarmUpKind(step.text);
    const equipmentUses: EquipmentUse[] = [];
    function addUse(name: EquipmentName | undefined, mentionText: string | null = null): void {
      if (!name) return;
      equipmentUses.push({ name, mentionText });
      if (EQUIPMENT[name].kind !== 'appliance') history = [...new Set([name, ...history])];
    }

    const needsCleanBowl =
      history[0] && BOWLS.includes(history[0]) && startsNewMixture(step, steps[index - 1]);
    const cleanBowl = BOWLS.find((name) => needsCleanBowl && !history.includes(name));
    if (warmUpKind === 'oven') addUse('oven');
    if (warmUpKind === 'water' && /\bkettle\b/i.test(step.text)) addUse('kettle');
    for (const sentence of listInstructions(step.text)) {
      const mentions = findVesselMentions(sentence);
      const drainedPot = DRAINING_PATTERN.test(sentence)
        ? history.find((name) => POTS.includes(name))
        : undefined;
      addUse(drainedPot);
      for (const mention of mentions) addUse(resolveVessel(mention, history), mention.text);
      if (drainedPot) addUse('colander');
      else if (mentions.length === 0 && !warmUpKind)
        addUse(cleanBowl ?? inferVessel(sentence, history));
    }
    if (warmUpKind === 'water' && equipmentUses.length === 0) addUse('large pot');
    return { ...step, warmUpKind, equipmentUses, rawFoods: [] };
  });
}
