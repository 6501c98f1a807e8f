import { EVERYDAY_VERBS, KITCHEN_VERBS } from '../../text/verb-lists.ts';
import { buildAlternation, splitWordList } from '../../text/word-lists.ts';

/** Words that are verbs only before an object: "Cream the butter", but not "Cream cheese". */
const NOUN_VERBS =
  'butter cream dry flour frost glaze juice oil quarter salt seal shell sieve zest';
const OBJECT = buildAlternation('the an? your it them each both together');

const LEADING_WORDS = buildAlternation('then and now just next first (?:forget|remember|sure)-to');
const CLAUSE_START = String.raw`^|[.,;:!)] |\b${LEADING_WORDS} `;
const VESSEL_PHRASE = String.raw`\b(?:in|to) an? [a-z ]{0,20}(?:bowl|pan|pot|skillet) `;
const VERB = `${buildAlternation(KITCHEN_VERBS + EVERYDAY_VERBS)}|${buildAlternation(NOUN_VERBS)}(?= ${OBJECT} )`;

/** A verb in the imperative: at the start of a sentence or clause, perhaps after an adverb. */
const IMPERATIVE_PATTERN = new RegExp(
  `(?:${CLAUSE_START}|${VESSEL_PHRASE})(?:[a-z]{3,12}ly )?(${VERB})(?=[ ,.!]|$)(?! of )`,
  'gi',
);
/** An oven temperature and a time stand for "bake" in a cook's shorthand: "375 for 20 minutes". */
const BAKING_SHORTHAND_PATTERN = /^(?:oven (?:at )?)?[1-5]\d[05] ?°? ?[cf]?(?: for| x|,) ?\d/i;
const everydayVerbs = new Set(splitWordList(EVERYDAY_VERBS));

/** Returns the lowercase verb of each clause of `text` that tells the cook to do something. */
export function findImperatives(text: string): string[] {
  const verbs = [...text.matchAll(IMPERATIVE_PATTERN)].map(([, verb = '']) =>
    verb.toLowerCase().replace(' ', '-'),
  );
  return BAKING_SHORTHAND_PATTERN.test(text) ? ['bake', ...verbs] : verbs;
}

export function startsWithImperative(text: string): boolean {
  return text.slice(0, 40).search(IMPERATIVE_PATTERN) === 0;
}

/** True when `text` tells the cook to do something that is not also everyday advice. */
export function hasKitchenVerb(text: string): boolean {
  return findImperatives(text).some((verb) => !everydayVerbs.has(verb));
}
