import type { Step } from '../recipe.ts';
import { describeStep } from './strategy-rule.ts';

const MAX_TITLE_LENGTH = 42;
const MAX_LABEL_LENGTH = 14;
const MAX_LABEL_WORD_COUNT = 2;
const MAX_STEP_TEXT_LENGTH = 200;

function checkLength(field: string, value: string, maxLength: number): string[] {
  if (value.length <= maxLength) return [];
  return [`${field} has ${value.length} characters; the maximum is ${maxLength}`];
}

export function checkTitle(title: string): string[] {
  return checkLength('title', title, MAX_TITLE_LENGTH);
}

export function checkStepTexts(steps: Step[]): string[] {
  return steps.flatMap((step) => {
    const problems = [
      ...checkLength('label', step.label, MAX_LABEL_LENGTH),
      ...checkLength('text', step.text, MAX_STEP_TEXT_LENGTH),
    ];
    if (step.label.split(' ').length > MAX_LABEL_WORD_COUNT) {
      problems.push(`label has more than ${MAX_LABEL_WORD_COUNT} words`);
    }
    if (steps.find(({ label }) => label === step.label) !== step) {
      problems.push('label repeats an earlier label');
    }
    return problems.map((problem) => `${describeStep(step)}: ${problem}`);
  });
}
