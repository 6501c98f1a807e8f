import { EQUIPMENT, type EquipmentName } from '../../recipes/equipment.ts';
import { type EquippedStep, hasVerb, MIXING_VERBS } from './link-equipment.ts';
import { CONCURRENT_STEP } from './schedule-steps.ts';

/** Items that can do each other's job. Each group lists the largest first. */
export const INTERCHANGEABLE_GROUPS: EquipmentName[][] = [
  ['large bowl', 'medium bowl', 'small bowl'],
  ['cutting board', 'second cutting board'],
  ['wok', 'large skillet', 'second skillet'],
  ['large pot', 'saucepan', 'second saucepan'],
  ['sheet pan', 'second sheet pan'],
  ['large pot', 'large skillet'],
];

const MOVES_FOOD_OUT =
  /\b(?:transfer|remove|tip|pour|scrape|slide)\b[^.]{0,60}\b(?:in|on)?to (?:an?|the) [^.]{0,30}(?:plate|platter|bowl|board|rack|dish)|\bremove\b[^.]{0,40}\b(?:from (?:the )?(?:pan|skillet|pot|wok)|(?<!heat )and (?:set aside|keep warm))|\bdrain\b(?! (?:off|any|excess|(?:the )?(?:excess )?(?:fat|grease|oil)))/i;
const LEAVES_FOOD_BEHIND =
  /\b(?:return|back|half|some|third|most|reserv\w+|leav\w+|(?:cups?|tbsp|tablespoons?|little|bit) of)\b/i;
const ADDS_FOOD = /\b(?:add|pour|tip|scrape|transfer|spread|arrange|(?:stir|fold|whisk|mix) in)\b/i;
/** Such a step may use any of the bowls without naming it. */
const COATS_FOOD = /\b(?:marina[dt]|coat|dredge|dip|toss|mixture)/i;
const NEEDS_SKILLET = /\b(?:sear|fry|crisp|flip|non-?stick|oven|broil|side)/i;
const MIXTURE = /\bthe (?:mixture|sauce|dressing|marinade|batter|slurry|glaze)\b/i;

export function usesEquipment(step: EquippedStep, name: EquipmentName): boolean {
  return step.equipmentUses.some((use) => use.name === name);
}

/** True when `step` adds the bowl's contents, as "the eggs" or "the flour mixture", elsewhere. */
function emptiesBowl(step: EquippedStep, bowlSteps: EquippedStep[], name: EquipmentName): boolean {
  const hasDestination = step.equipmentUses.some(
    (use) => use.name !== name && EQUIPMENT[use.name].kind !== 'board',
  );
  if (!hasDestination || !ADDS_FOOD.test(step.text) || LEAVES_FOOD_BEHIND.test(step.text))
    return false;
  const fillingSteps = bowlSteps.filter((bowlStep) => bowlStep !== step);
  const contentKeys = fillingSteps.flatMap(({ ingredients }) =>
    ingredients.filter(({ fraction }) => fraction === 1).map(({ key }) => key),
  );
  const mixtureName = MIXTURE.exec(step.text)?.[0].toLowerCase();
  return (
    step.mentions.some(({ key, quantity }) => quantity !== null && contentKeys.includes(key)) ||
    fillingSteps.some(
      ({ text }) => mixtureName !== undefined && text.toLowerCase().includes(mixtureName),
    )
  );
}

/** A pan or bowl is free only once the text says that its food has moved on. */
function isEmptyAfter(steps: EquippedStep[], name: EquipmentName): boolean {
  const ownSteps = steps.filter((step) => usesEquipment(step, name));
  const lastStep = ownSteps.at(-1);
  if (!lastStep) return false;
  switch (EQUIPMENT[name].kind) {
    case 'pan':
      return MOVES_FOOD_OUT.test(lastStep.text) && !LEAVES_FOOD_BEHIND.test(lastStep.text);
    case 'bowl':
      return steps.slice(steps.indexOf(lastStep)).some((step) => emptiesBowl(step, ownSteps, name));
    default:
      return true;
  }
}

/** Heat makes a pan safe again. A board or bowl that held raw protein is never reused. */
function isContaminated(steps: EquippedStep[], name: EquipmentName): boolean {
  const isBowl = EQUIPMENT[name].kind === 'bowl';
  const ownSteps = steps.filter(
    (step) => usesEquipment(step, name) || (isBowl && COATS_FOOD.test(step.text)),
  );
  const isHeated = EQUIPMENT[name].kind === 'pan' && !name.includes('sheet');
  return !isHeated && ownSteps.some((step) => step.handlesRawProtein);
}

/** Rules out serving in a mixing bowl, searing in a pot, and a pan that is needed "meanwhile". */
function canTakeOver(laterSteps: EquippedStep[], names: EquipmentName[]): boolean {
  const text = laterSteps.map((step) => step.text).join(' ');
  if (names.includes('cutting board')) return true;
  if (names.some((name) => EQUIPMENT[name].kind === 'bowl'))
    return laterSteps.some((step) => hasVerb(step, MIXING_VERBS));
  if (names.includes('large pot') && names.includes('large skillet') && NEEDS_SKILLET.test(text))
    return false;
  return !CONCURRENT_STEP.test(text);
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
  const laterSteps = steps.filter((step) => usesEquipment(step, laterName));
  if (!canTakeOver(laterSteps, [earlierName, laterName])) return false;
  const earlierSteps = steps.slice(0, firstIndex);
  return isEmptyAfter(earlierSteps, earlierName) && !isContaminated(earlierSteps, earlierName);
}
