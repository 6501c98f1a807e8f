import { normalizeWords } from '../../foods/normalize-words.ts';
import { EQUIPMENT, type EquipmentName } from '../../recipes/equipment.ts';
import { MEASURING_UNIT_PATTERN } from '../../quantities/unit-names.ts';
import { buildAlternation } from '../../text/word-lists.ts';
import { DRAINING_PATTERN, type EquippedStep, usesEquipment } from './link-equipment.ts';

const MOVING_VERB = buildAlternation('transfer remove tip pour scrape slide');
const DESTINATION = buildAlternation('plate platter bowl board rack dish');
const TRANSFER = String.raw`\b${MOVING_VERB}\b[^.]{0,60}\b(?:in|on)?to (?:an?|the) [^.]{0,30}${DESTINATION}`;
const SOURCE_PAN = '(?:from (?:the )?(?:pan|skillet|pot|wok))';
const REMOVAL = String.raw`\bremove\b[^.]{0,40}\b(?:${SOURCE_PAN}|(?<!heat )and (?:set aside|keep warm))`;
const MOVES_FOOD_OUT_PATTERN = new RegExp(`${TRANSFER}|${REMOVAL}`, 'i');
const REFILLS_PAN_PATTERN = /\b(?:return|back|add|toss|stir|mash|mix)\b/i;
const PARTIAL_WORD = buildAlternation(
  'return back half some third most reserve reserving leave leaving',
);
const PARTIAL_TRANSFER_PATTERN = new RegExp(
  String.raw`\b(?:${PARTIAL_WORD}|(?:${MEASURING_UNIT_PATTERN}|little|bit) of)\b`,
  'i',
);
const ADDING_VERB = buildAlternation(
  'add pour tip scrape transfer (?:add|pour|stir|fold|whisk|mix|beat)-in',
);
/** The group is the added food: "flour" in "Add the flour mixture". */
const ADDED_FOOD_PATTERN = new RegExp(
  String.raw`\b${ADDING_VERB} (?:the |your )?([a-z]+(?: [a-z]+)??)(?= (?:mixture|ingredients|to|into|over)\b)`,
  'gi',
);

function emptiesPan(step: EquippedStep): boolean {
  const isDrained = usesEquipment(step, 'colander');
  const index = step.text.search(isDrained ? DRAINING_PATTERN : MOVES_FOOD_OUT_PATTERN);
  if (index < 0 || REFILLS_PAN_PATTERN.test(step.text.slice(index))) return false;
  return isDrained || !PARTIAL_TRANSFER_PATTERN.test(step.text);
}

/** True when `step` adds what `bowlSteps` mixed, as "the flour mixture" or "the glaze", elsewhere. */
function emptiesBowl(step: EquippedStep, bowlSteps: EquippedStep[], name: EquipmentName): boolean {
  const hasDestination = step.equipmentUses.some((use) => use.name !== name);
  if (!hasDestination || PARTIAL_TRANSFER_PATTERN.test(step.text)) return false;
  const contentWords = normalizeWords(
    bowlSteps.flatMap((bowlStep) => (bowlStep === step ? [] : bowlStep.text)).join(' '),
  );
  // A food that the step brings in is another line of the list, not the bowl's content.
  const newWords = step.ingredients.flatMap(({ key }) => normalizeWords(key));
  return [...step.text.matchAll(ADDED_FOOD_PATTERN)]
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
