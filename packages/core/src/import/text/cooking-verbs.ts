const COOKING_VERBS = `add adjust air-fry allow apply arrange assemble bake baste beat begin
  blanch blend blitz boil braise break bring broil brown brush char check chill chop coat combine
  continue cook cool core cover crack crumble crush cube cut deglaze dice dip discard dissolve divide
  dollop drain dredge dress drizzle drop dump dust fill finish flatten flip fluff fold form freeze
  fry garnish give grate grease grill grind halve heat keep knead ladle lay layer leave let line
  lower make marinate mash massage measure melt microwave mince mix nestle pat peel pile pipe place
  poach pop pound pour pre-heat preheat prep prepare press prick process pull pulse puree purée
  push put reduce refrigerate remove repeat reserve rest return rinse roast roll rotate rub saute
  sauté scatter scoop score scramble scrape sear season separate serve set shake shape shred sift
  simmer slice smash smear soak soften spoon spray spread sprinkle spritz squeeze stack start
  steam stir stir-fry strain stuff swirl switch take taste tear thread throw tip toast top toss
  transfer trim tuck turn use warm wash whip whisk wipe work wrap`
  .split(/\s+/)
  .join('|');

const EVERYDAY_VERB =
  /^(?:adjust|allow|apply|begin|check|continue|drop|finish|give|keep|leave|let|make|push|pull|repeat|rest|start|switch|take|turn|use|work)$/;

/** A verb in the imperative: at the start of a sentence or clause, perhaps after an adverb. */
const IMPERATIVE = new RegExp(
  String.raw`(?:^|[.,;:!)] |\b(?:then|and|now|just|next|first|(?:in|to) an? [a-z ]{0,20}(?:bowl|pan|pot|skillet)) )(?:[a-z]{3,12}ly )?(${COOKING_VERBS})(?=[ ,.!]|$)(?! of )`,
  'gi',
);

/** Returns the lowercase verb of each clause of `text` that tells the cook to do something. */
export function findImperatives(text: string): string[] {
  return [...text.matchAll(IMPERATIVE)].map(([, verb = '']) => verb.toLowerCase());
}

export function startsWithImperative(text: string): boolean {
  return text.slice(0, 40).search(IMPERATIVE) === 0;
}

/** True when `text` tells the cook to do something that is not also everyday advice. */
export function hasKitchenVerb(text: string): boolean {
  return findImperatives(text).some((verb) => !EVERYDAY_VERB.test(verb));
}
