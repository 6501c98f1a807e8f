import type { EquipmentName } from '../../recipes/equipment.ts';
import { capitalizeSentences } from '../text/letter-case.ts';
import { type EquipmentUse, type EquippedStep, usesEquipment } from './link-equipment.ts';
import { canReuse, CONCURRENT_CLAUSE_PATTERN, INTERCHANGEABLE_GROUPS } from './reuse-rules.ts';

const ARTICLE_PATTERN = /^(?:an?|another|separate|second|the|your) /i;
/** The rest of "a skillet or large pot". */
const ALTERNATIVE_VESSEL_PATTERN =
  /^ or (?:[\w-]+ ){0,3}?(?:pot|pan|saucepan|skillet|wok|dutch oven)\b/i;

/** A bare "pan", as in "remove from pan", stays true and is left as written. */
function replaceMention(text: string, mentionText: string, replacement: string): string {
  const index = text.indexOf(mentionText);
  if (index < 0 || !ARTICLE_PATTERN.test(mentionText)) return text;
  const followingText = text
    .slice(index + mentionText.length)
    .replace(ALTERNATIVE_VESSEL_PATTERN, '');
  return text.slice(0, index) + replacement + followingText;
}

/** Makes `step` use `replacement` instead of `name`, in its equipment and in its words. */
function replaceEquipment(
  step: EquippedStep,
  name: EquipmentName,
  replacement: EquipmentUse & { mentionText: string },
): EquippedStep {
  const text = step.equipmentUses
    .flatMap((use) => (use.name === name ? (use.mentionText ?? []) : []))
    .reduce((result, words) => replaceMention(result, words, replacement.mentionText), step.text);
  return {
    ...step,
    text,
    equipmentUses: step.equipmentUses.map((use) =>
      use.name === name
        ? { ...replacement, mentionText: use.mentionText && replacement.mentionText }
        : use,
    ),
  };
}

/** Tells the cook to take the emptied item, which rules out working on it "meanwhile". */
function addReuseInstruction(
  step: EquippedStep,
  name: EquipmentName,
  sharedName: EquipmentName,
): EquippedStep {
  const mentionText = `the same ${sharedName}${sharedName.endsWith('bowl') ? ' (wiped clean)' : ''}`;
  const changedStep = replaceEquipment(step, name, { name: sharedName, mentionText });
  const text = capitalizeSentences(changedStep.text.replace(CONCURRENT_CLAUSE_PATTERN, ''));
  return {
    ...changedStep,
    text: text.includes(mentionText) ? text : `Use ${mentionText}. ${text}`,
  };
}

/** Lets `sharedName`, the larger of the two items, do the work of both. */
function mergeEquipment(
  steps: EquippedStep[],
  earlierName: EquipmentName,
  laterName: EquipmentName,
  sharedName: EquipmentName,
): EquippedStep[] {
  const firstStep = steps.find((step) => usesEquipment(step, earlierName));
  const reusingStep = steps.find((step) => usesEquipment(step, laterName));
  return steps.map((step) => {
    if (step === reusingStep) return addReuseInstruction(step, laterName, sharedName);
    if (usesEquipment(step, laterName))
      return replaceEquipment(step, laterName, {
        name: sharedName,
        mentionText: `the ${sharedName}`,
      });
    if (sharedName === earlierName) return step;
    const mentionText = `${step === firstStep ? 'a' : 'the'} ${sharedName}`;
    return replaceEquipment(step, earlierName, { name: sharedName, mentionText });
  });
}

/** Returns the Dish Saver steps: the same steps, reusing each item that is free and safe. */
export function reuseEquipment(quickestSteps: EquippedStep[]): EquippedStep[] {
  let steps = quickestSteps;
  for (const group of INTERCHANGEABLE_GROUPS) {
    for (const [laterIndex, laterName] of group.entries()) {
      const earlierName = group.find((name) => canReuse(steps, name, laterName));
      if (!earlierName) continue;
      const sharedName = group.indexOf(earlierName) < laterIndex ? earlierName : laterName;
      steps = mergeEquipment(steps, earlierName, laterName, sharedName);
    }
  }
  return steps;
}
