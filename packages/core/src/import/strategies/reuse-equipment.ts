import type { EquipmentName } from '../../recipes/equipment.ts';
import type { EquipmentUse, EquippedStep } from './link-equipment.ts';
import { canReuse, INTERCHANGEABLE_GROUPS, usesEquipment } from './reuse-rules.ts';

/** Makes `step` use `replacement` instead of `name`, in its equipment and in its words. */
function replaceEquipment(
  step: EquippedStep,
  name: EquipmentName,
  replacement: EquipmentUse & { mentionText: string },
): EquippedStep {
  const mentionText = step.equipmentUses.find((use) => use.name === name)?.mentionText;
  return {
    ...step,
    text: mentionText ? step.text.replace(mentionText, replacement.mentionText) : step.text,
    equipmentUses: step.equipmentUses.map((use) =>
      use.name === name
        ? { ...replacement, mentionText: use.mentionText && replacement.mentionText }
        : use,
    ),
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
    if (usesEquipment(step, laterName)) {
      const mentionText = `${step === reusingStep ? 'the same' : 'the'} ${sharedName}`;
      const changedStep = replaceEquipment(step, laterName, { name: sharedName, mentionText });
      const isUnstated = step === reusingStep && changedStep.text === step.text;
      return isUnstated
        ? { ...changedStep, text: `Use ${mentionText}. ${step.text}` }
        : changedStep;
    }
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
