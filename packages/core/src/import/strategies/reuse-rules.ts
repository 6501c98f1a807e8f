import { EQUIPMENT, type EquipmentName } from '../../recipes/equipment.ts';
import { isRawMeat } from '../../recipes/validation/raw-protein.ts';
import { isEmptyAfter } from './emptied-equipment.ts';
import { type EquippedStep, usesEquipment } from './link-equipment.ts';
import { CONCURRENT_STEP_PATTERN } from './schedule-steps.ts';
import { hasVerb, MIXING_VERBS } from '../steps/step-verbs.ts';
import { NEW_VESSEL_PATTERN, STOVE_PANS } from './vessel-mentions.ts';

/** Items that can do each other's job. Each group lists the largest first. */
export const INTERCHANGEABLE_GROUPS: EquipmentName[][] = [
  ['large bowl', 'medium bowl', 'small bowl'],
  ['wok', 'large skillet', 'second skillet'],
  ['large pot', 'saucepan', 'second saucepan'],
  ['sheet pan', 'second sheet pan'],
  ['large pot', 'large skillet'],
];

/** Cooked food waits no longer than this for a job that the author runs alongside it. */
const MAX_DELAY_SECONDS = 15 * 60;
export const CONCURRENT_CLAUSE_PATTERN =
  /^(?:(?:meanwhile|in the meantime),?|(?:while|whilst) [^,.]{1,50},) /i;
const NEEDS_SKILLET_PATTERN = /\b(?:sear|crisp|flip|non-?stick|oven|broil|side)/i;
const DEEP_FRYING_PATTERN =
  /\bdeep.fr|\binch(?:es)? of (?:\w+ )?oil|\boil\b[^.]{0,60}\b[13]\d\d\b/i;
/** Such a step may use any of the bowls without naming it. */
const COATS_FOOD_PATTERN = /\b(?:marina[dt]|coat|dredge|dip|toss|mixture)/i;

/** True when the text introduces the item exactly once, so that its words can be replaced. */
function isIntroducedOnce(steps: EquippedStep[], name: EquipmentName): boolean {
  const [firstText = '', ...laterTexts] = steps
    .flatMap((step) => step.equipmentUses.filter((use) => use.name === name))
    .flatMap((use) => use.mentionText ?? []);
  const isImpliedPot = firstText === '' && name === 'large pot';
  return (
    (isImpliedPot || NEW_VESSEL_PATTERN.test(firstText)) &&
    !laterTexts.some((text) => NEW_VESSEL_PATTERN.test(text))
  );
}

/**
 * Heat makes a stove pan safe again. Any other item is unsafe if it may have held raw egg or flour,
 * or if raw meat was handled since its first use: authors rarely say which bowl the meat goes into.
 */
function isContaminated(steps: EquippedStep[], name: EquipmentName): boolean {
  if (STOVE_PANS.includes(name)) return false;
  return steps.slice(steps.findIndex((step) => usesEquipment(step, name))).some((step) => {
    const mayUseItem = usesEquipment(step, name) || COATS_FOOD_PATTERN.test(step.text);
    const leavesRawFlour =
      usesEquipment(step, name) && /\b(?:flour|batter|dough)\b/i.test(step.text);
    return leavesRawFlour || step.rawFoods.some((food) => mayUseItem || isRawMeat(food));
  });
}

/** Rules out serving in a mixing bowl, and delaying a long "meanwhile" job. */
function canReplaceEquipment(laterSteps: EquippedStep[], names: EquipmentName[]): boolean {
  if (names.some((name) => EQUIPMENT[name].kind === 'bowl'))
    return laterSteps.some((step) => hasVerb(step, MIXING_VERBS));
  const text = laterSteps.map((step) => step.text).join(' ');
  const timerSeconds = laterSteps.reduce((sum, step) => sum + (step.timerSeconds ?? 0), 0);
  return (
    !CONCURRENT_STEP_PATTERN.test(text) ||
    (CONCURRENT_CLAUSE_PATTERN.test(text) && timerSeconds <= MAX_DELAY_SECONDS)
  );
}

function hasMatchingStep(steps: EquippedStep[], name: EquipmentName, textPattern: RegExp): boolean {
  return steps.some((step) => usesEquipment(step, name) && textPattern.test(step.text));
}

/** True when `earlierName` is free and safe from the first step that needs `laterName` onward. */
export function canReuse(
  steps: EquippedStep[],
  earlierName: EquipmentName,
  laterName: EquipmentName,
): boolean {
  const firstIndex = steps.findIndex((step) => usesEquipment(step, laterName));
  if (firstIndex < 0 || steps.slice(firstIndex).some((step) => usesEquipment(step, earlierName)))
    return false;
  const names = [earlierName, laterName];
  const searsInPot =
    names.includes('large pot') &&
    names.includes('large skillet') &&
    hasMatchingStep(steps, 'large skillet', NEEDS_SKILLET_PATTERN);
  if (searsInPot || hasMatchingStep(steps, earlierName, DEEP_FRYING_PATTERN)) return false;
  const earlierSteps = steps.slice(0, firstIndex);
  return (
    names.every((name) => isIntroducedOnce(steps, name)) &&
    canReplaceEquipment(
      steps.filter((step) => usesEquipment(step, laterName)),
      names,
    ) &&
    isEmptyAfter(earlierSteps, earlierName) &&
    !isContaminated(earlierSteps, earlierName)
  );
}
