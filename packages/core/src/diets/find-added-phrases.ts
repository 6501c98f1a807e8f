import { EVERYDAY_VERBS, KITCHEN_VERBS } from '../text/verb-lists.ts';
import { buildAlternation } from '../text/word-lists.ts';

/** A noun phrase of a sentence. */
interface Phrase {
  text: string;
  startIndex: number;
}

/** Verbs whose added food follows "with". */
const COVERING_VERB = buildAlternation(`
  baste brush coat combine decorate deglaze dollop dot dress drizzled? dust fill finish garnish
  garnished glaze layer mix rub scatter scattered season smear spread sprinkled? stuff top topped toss
`);
/** Verbs whose added food follows "in". */
const IMMERSING_VERB = buildAlternation(
  'braise coat dip dredge fry marinate poach roll simmer soak toss',
);
/** Verbs whose definite object is a food unless it is a tool. */
const HEATING_VERB = buildAlternation(
  'boil braise brown cook fry grill heat poach reheat roast saut[eé] sear simmer steam toast warm',
);
const SERVING_WORD = buildAlternation(`
  accompanied accompany delicious eat enjoy goes good great lovely nice pairs? perfect served?
`);
/** Verbs whose object is the added food. */
const ADDING_VERB = buildAlternation(`
  add combine crumble dollop drizzle grate melt mix offer pass scatter shave spread sprinkle whisk
`);
/** Verbs that add their object only with a preposition: "stir in the dill", "stir the dill in". */
const MOVING_VERB = buildAlternation(
  'beat blend fold place pour put spoon stir swirl throw tip toss',
);
const PARTICLE = buildAlternation('in into on onto over through together');
/** What is covered or served: the "each bowl" of "top each bowl with". */
const DIRECT_OBJECT = String.raw`(?: [^\s,]+){0,4}?`;

/** The words after which a sentence lists the foods that it adds or serves. */
const LIST_STARTS = [
  `${COVERING_VERB}${DIRECT_OBJECT} (?:with|w/)`,
  `${IMMERSING_VERB}${DIRECT_OBJECT} in`,
  `${HEATING_VERB}(?: up)?(?= (?:the|your) )`,
  '(?:along|together) with',
  `${SERVING_WORD}${DIRECT_OBJECT},? (?:with|w/)`,
  `${SERVING_WORD}${DIRECT_OBJECT} (?:alongside|by|on|over)`,
  `(?:${ADDING_VERB}|${MOVING_VERB}) (?:in|on|over|through|together)`,
  ADDING_VERB,
  String.raw`${MOVING_VERB}(?=${DIRECT_OBJECT} ${PARTICLE}\b)`,
  '(?:garnish|garnishes|toppings?):',
];
const LIST_START_PATTERNS = LIST_STARTS.map(
  (source) => new RegExp(String.raw`\b(?<!\b(?:a|the) )${source} (?!and |or )`, 'gi'),
);
const LIST_END_WORD = buildAlternation(`
  according across after along alongside around as at because before between but by for from if in
  into just on once onto over per so that then through throughout till to under until using when
  which while with you it them is are can should will
`);
const LIST_END_PATTERN = new RegExp(String.raw`[;:()–—]| - |(?:^| )${LIST_END_WORD}(?![\w-])`, 'i');
const ITEM_SEPARATOR_PATTERN = /,? (?:and|or|and\/or|&|plus) |, ?|(?<!\d)\//i;
const OBJECT_START = buildAlternation('the an? any all your everything up out');
/** The start of the next clause: "and bake", "scraping the pan", "and crimp the foil". */
const CLAUSE_START_PATTERN = new RegExp(
  String.raw`^(?:\w+ly )?(?:${buildAlternation(KITCHEN_VERBS + EVERYDAY_VERBS)}(?! of )|\w+(?<!half|of) ${OBJECT_START})(?: |$)`,
  'i',
);

function readListItems(sentence: string, listIndex: number): Phrase[] {
  const [list = ''] = sentence.slice(listIndex).split(LIST_END_PATTERN, 1);
  const phrases: Phrase[] = [];
  for (const text of list.split(ITEM_SEPARATOR_PATTERN)) {
    if (text === '' || (phrases.length > 0 && CLAUSE_START_PATTERN.test(text))) break;
    phrases.push({ text, startIndex: sentence.indexOf(text, listIndex) });
  }
  return phrases;
}

/** Finds what `sentence` adds or serves: "the dill" and "dukkah" in "Top with the dill and dukkah". */
export function findAddedPhrases(sentence: string): Phrase[] {
  return LIST_START_PATTERNS.flatMap((pattern) => [...sentence.matchAll(pattern)]).flatMap(
    (match) => readListItems(sentence, match.index + match[0].length),
  );
}
