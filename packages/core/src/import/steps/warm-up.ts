import { buildAlternation, buildWordPattern } from '../../text/word-lists.ts';

/** A step that only needs starting, and that later steps wait for. */
export type WarmUpKind = 'oven' | 'water';

export const WARM_UP_SECONDS: Record<WarmUpKind, number> = { oven: 600, water: 480 };

const MAX_WARM_UP_LENGTH = 200;
const PREHEAT_PATTERN =
  /\bpre-?heat\b(?:.{0,30}\b(?:oven|broiler)\b| to \d)|\b(?:heat|set|turn on) (?:the |your |an )?oven\b/i;
/** A recipe card's "Oven 350°". */
const BARE_OVEN_SETTING_PATTERN = /^oven\b\D{1,8}\d{3}(?!.*(?:min|hr|hour|til|for ))/i;
const VESSEL = buildAlternation('pot pan saucepan kettle');
const WORDS = String.raw`(?:[\w-]+ ){0,4}`;
const BOIL_WATER_PATTERNS = [
  String.raw`\b(?:bring|put|set|place) ${WORDS}(?:${VESSEL}|quarts|lit(?:er|re)s) ${WORDS}water\b.{0,30}\bboil\b`,
  String.raw`\bboil ${WORDS}(?:kettle|${VESSEL} of ${WORDS}water)\b`,
].map((source) => new RegExp(source, 'i'));
/** Words that tie a sentence to its position, or that give it a second job. */
const OTHER_WORK_PATTERN = buildWordPattern(
  'add cook bake roast toss mix stir combine remove drop blanch before dutch',
);

/** Recognizes a sentence that does nothing but preheat the oven or bring water to a boil. */
export function findWarmUpKind(text: string): WarmUpKind | null {
  if (text.length > MAX_WARM_UP_LENGTH || OTHER_WORK_PATTERN.test(text)) return null;
  if (PREHEAT_PATTERN.test(text) || BARE_OVEN_SETTING_PATTERN.test(text)) return 'oven';
  return BOIL_WATER_PATTERNS.some((pattern) => pattern.test(text)) ? 'water' : null;
}
