import { findDurations } from '../steps/find-durations.ts';

const SERVINGS_PATTERNS = [
  /\b(?:serves|servings?|yields?|feeds|portions?)\b[\s:-]{0,3}(?:about )?(\d{1,2})(?!\.?\d| ?(?:g|oz|cups?)\b)/i,
  /\b(\d{1,2})(?: ?(?:[-–]|to) ?\d{1,2})? (?:servings|portions|people|persons)\b/i,
  /\b(?:makes|ingredients \(?for):? (?:about )?(\d{1,2})\b(?![ -](?:cups?|pints?|quarts?|loaf|loaves|inch|dozen)\b)/i,
];
const TOTAL_TIME_LABEL = /\b(?:total(?: time)?|ready in|takes)\b[\s:-]{0,3}|^time:\s?/gim;
const PREP_TIME_LABEL = /\bprep(?:aration)?(?: time\b[\s:-]{0,3}|:?\s)/gi;
const COOK_TIME_LABEL = /\bcook(?:ing)?(?: time\b[\s:-]{0,3}|:\s?|\n)/gi;

/** Finds a statement such as "Serves 4" or "4 servings". A range gives its lower bound. */
export function findServings(text: string): number | null {
  for (const pattern of SERVINGS_PATTERNS) {
    const servings = Number(pattern.exec(text)?.[1]);
    if (servings > 0) return servings;
  }
  return null;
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
