import { normalizeWords } from '../../foods/normalize-words.ts';
import { EQUIPMENT, type EquipmentName } from '../../recipes/equipment.ts';
import { DRAINING, type EquippedStep, usesEquipment } from './link-equipment.ts';

const MOVES_FOOD_OUT =
  /\b(?:transfer|remove|tip|pour|scrape|slide)\b[^.]{0,60}\b(?:in|on)?to (?:an?|the) [^.]{0,30}(?:plate|platter|bowl|board|rack|dish)|\bremove\b[^.]{0,40}\b(?:from (?:the )?(?:pan|skillet|pot|wok)|(?<!heat )and (?:set aside|keep warm))/i;
const REFILLS_PAN = /\b(?:return|back|add|toss|stir|mash|mix)\b/i;
const LEAVES_FOOD_BEHIND =
  /\b(?:return|back|half|some|third|most|reserv\w+|leav\w+|(?:cups?|tbsp|tablespoons?|little|bit) of)\b/i;
/** The group is the added food: "flour" in "Add the flour mixture". */
const ADDED_FOOD =
  /\b(?:add|pour|tip|scrape|transfer|(?:add|pour|stir|fold|whisk|mix|beat) in) (?:the |your )?([a-z]+(?: [a-z]+)??)(?= (?:mixture|ingredients|to|into|over)\b)/gi;

function emptiesPan(step: EquippedStep): boolean {
  const isDrained = usesEquipment(step, 'colander');
  const index = step.text.search(isDrained ? DRAINING : MOVES_FOOD_OUT);
  if (index < 0 || REFILLS_PAN.test(step.text.slice(index))) return false;
  return isDrained || !LEAVES_FOOD_BEHIND.test(step.text);
}

/** True when `step` adds what `bowlSteps` mixed, as "the flour mixture" or "the glaze", elsewhere. */
function emptiesBowl(step: EquippedStep, bowlSteps: EquippedStep[], name: EquipmentName): boolean {
  const hasDestination = step.equipmentUses.some((use) => use.name !== name);
  if (!hasDestination || LEAVES_FOOD_BEHIND.test(step.text)) return false;
  const contentWords = normalizeWords(
    bowlSteps.flatMap((bowlStep) => (bowlStep === step ? [] : bowlStep.text)).join(' '),
  );
  // A food that the step brings in is another line of the list, not the bowl's content.
  const newWords = step.ingredients.flatMap(({ key }) => normalizeWords(key));
  return [...step.text.matchAll(ADDED_FOOD)]
    .map(([, foodName = '']) => normalizeWords(foodName).at(-1) ?? '')
    .some((word) => word !== 'the' && contentWords.includes(word) && !newWords.includes(word));
}

/** A pan or bowl is free only once `steps` say that its food has moved on. */
export function isEmptyAfter(steps: EquippedStep[], name: EquipmentName): boolean {
  const ownSteps = steps.filter((step) => usesEquipment(step, name));
  const lastStep = ownSteps.at(-1);
  if (!lastStep) return false;
  if (EQUIPMENT[name].kind === 'pan') return emptiesPan(lastStep);
  return steps.slice(steps.indexOf(lastStep)).some((step) => emptiesBowl(step, ownSteps, name));
}
