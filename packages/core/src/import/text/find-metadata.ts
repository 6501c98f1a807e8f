import { findDurations } from '../steps/find-durations.ts';

/** The group is the yield. A number of servings outranks a number of pieces. */
const YIELD_PATTERNS = [
  /\b(?:serves|servings?|feeds|portions?)\b[\s:-]{0,3}(?:about )?(\d{1,2}(?!\.?\d| ?(?:g|oz|cups?)\b))/i,
  /\b(\d{1,2})(?: ?(?:[-–]|to) ?\d{1,2})? (?:servings|portions|people|persons)\b/i,
  /\bingredients \(?for:? (\d{1,2})\b/i,
  /\b(?:makes|yields?)\b[\s:-]{1,3}((?:about |around |~ ?)?\d[^\n,;|.(]{0,40})/i,
];
const TOTAL_TIME_LABEL = /\b(?:total(?: time)?|ready in|takes)\b[\s:-]{0,3}|^time:\s?/gim;
const PREP_TIME_LABEL = /\bprep(?:aration)?(?: time\b[\s:-]{0,3}|:?\s)/gi;
const COOK_TIME_LABEL = /\bcook(?:ing)?(?: time\b[\s:-]{0,3}|:\s?|\n)/gi;

/** Finds a statement such as "Serves 4" or "Makes 40 meatballs", and returns it without its label. */
export function findYieldText(text: string): string | null {
  return YIELD_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean) ?? null;
}

function findLabeledMinutes(text: string, label: RegExp): number | null {
  for (const match of text.matchAll(label)) {
    const startIndex = match.index + match[0].length;
    const [duration] = findDurations(text.slice(startIndex, startIndex + 30).replace(/\n/g, ' '));
    if (duration?.startIndex === 0) return Math.ceil(duration.seconds / 60);
  }
  return null;
}

/** Finds the stated total time, or the sum of the stated prep and cook times. */
export function findTotalMinutes(text: string): number | null {
  const totalMinutes = findLabeledMinutes(text, TOTAL_TIME_LABEL);
  if (totalMinutes) return totalMinutes;
  const cookMinutes = findLabeledMinutes(text, COOK_TIME_LABEL);
  return cookMinutes ? cookMinutes + (findLabeledMinutes(text, PREP_TIME_LABEL) ?? 0) : null;
}
