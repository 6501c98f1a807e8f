import { findDurations } from '../steps/find-durations.ts';
import { capitalizeSentences } from '../text/letter-case.ts';
import type { EquippedStep } from './link-equipment.ts';

const WARM_UP_LABELS = { oven: 'Heat oven', water: 'Boil water' };
/** Verbs that say little about the work: "Make the sauce", "Turn the mixer to low". */
const WEAK_VERBS =
  /^(?:add|allow|begin|bring|continue|give|keep|leave|let|lower|make|place|pop|prepare|put|set|start|switch|take|turn|use)$/;
const TIMED_ACTION =
  /\b(?:bake|beat|blanch|blend|boil|braise|broil|chill|cook|cool|freeze|fry|grill|knead|marinate|microwave|poach|rest(?! of)|rise|roast|saut[eé]|sear|simmer|soak|steam|toast)(?![a-z])/gi;

/** Returns the last action before the step's duration: "simmer" in "Cover and let simmer 5 min". */
function findTimedAction({ text, timerSeconds }: EquippedStep): string | undefined {
  if (timerSeconds === null) return undefined;
  return text.slice(0, findDurations(text)[0]?.startIndex).match(TIMED_ACTION)?.at(-1);
}

function getDefaultLabel({ text, timerSeconds, verbs, ingredients }: EquippedStep): string {
  if (verbs.includes('add')) return 'Add';
  if (timerSeconds !== null) return /\bin(?:to)? the oven\b/i.test(text) ? 'Bake' : 'Wait';
  if (/\benjoy\b/i.test(text)) return 'Serve';
  return verbs.length === 0 && ingredients.length === 0 ? 'Note' : 'Prep';
}

/** Names a timed step after the action that it times, and any other after its first verb. */
export function buildStepLabel(step: EquippedStep): string {
  if (step.warmUpKind) return WARM_UP_LABELS[step.warmUpKind];
  const verb = findTimedAction(step) ?? step.verbs.find((candidate) => !WEAK_VERBS.test(candidate));
  return verb ? capitalizeSentences(verb.toLowerCase()) : getDefaultLabel(step);
}
