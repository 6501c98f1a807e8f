/** A step that only needs starting, and that later steps wait for. */
export type WarmUpKind = 'oven' | 'water';

export const WARM_UP_SECONDS: Record<WarmUpKind, number> = { oven: 600, water: 480 };

const MAX_WARM_UP_LENGTH = 200;
const PREHEAT =
  /\bpre-?heat\b(?:.{0,30}\b(?:oven|broiler)\b| to \d)|\b(?:heat|set|turn on) (?:the |your |an )?oven\b/i;
const BOIL_WATER =
  /\b(?:bring|put|set|place) (?:[\w-]+ ){0,4}(?:pot|pan|saucepan|kettle|quarts|lit(?:er|re)s) (?:of |with )?(?:[\w-]+ ){0,3}water\b.{0,30}\bboil\b|\bboil (?:[\w-]+ ){0,3}(?:kettle|(?:pot|pan|saucepan) of (?:[\w-]+ ){0,2}water)\b/i;
/** Words that tie a sentence to its position, or that give it a second job. */
const OTHER_WORK =
  /\b(?:add|cook|bake|roast|toss|mix|stir|combine|remove|drop|blanch|before|dutch)\b/i;

/** Recognizes a sentence that does nothing but preheat the oven or bring water to a boil. */
export function findWarmUpKind(text: string): WarmUpKind | null {
  if (text.length > MAX_WARM_UP_LENGTH || OTHER_WORK.test(text)) return null;
  if (PREHEAT.test(text)) return 'oven';
  return BOIL_WATER.test(text) ? 'water' : null;
}
