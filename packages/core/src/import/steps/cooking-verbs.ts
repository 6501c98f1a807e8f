import { buildAlternation, splitWordList } from '../../text/word-lists.ts';

const KITCHEN_VERBS = `
  add air-fry arrange assemble bake baste beat blanch blend blitz boil braise break bring broil brown
  brush caramelize char chill chop coat combine cook cool core cover crack crumble crush cube cut
  deep-fry defrost deglaze devein dice dip discard dissolve divide dollop drain dredge dress drizzle
  dump dust fill flatten flip fluff fold form freeze fry garnish grate grease grill grind halve heat
  knead ladle lay layer line lower marinate mash massage measure melt microwave mince mix nestle
  pan-fry parboil pat peel pile pipe place poach pop pound pour pre-heat preheat prep prepare press
  pressure-cook prick process pulse puree purée put reduce refrigerate reheat remove reserve return
  rinse roast roll rotate rub saute sautee sauté scatter scoop score scramble scrape scrub sear
  season separate serve set shake shape shred sift simmer slice slow-cook smash smear soak soften
  spoon spray spread sprinkle spritz squeeze stack steam steep stir-fry stir strain stuff sweat swirl
  taste tear thaw thicken thread throw tip toast top toss transfer trim tuck uncover warm wash whip
  whisk whizz wilt wipe wrap
`;
/** Verbs of a recipe that are everyday advice too. */
const EVERYDAY_VERBS = `
  adjust allow apply begin check continue drop finish give increase keep leave let make move push
  pull raise natural-release quick-release release repeat rest start switch take turn use wait work
`;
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
