import pluralize from 'pluralize';

/** Foods whose name is the same for one and for several. */
const INVARIANT_NOUN_PATTERN =
  /^(?:anise|asparagus|broccoli|celery|choi|choy|corn|couscous|garlic|hummus|molasses|naan|squash|zucchini)$/i;
const CHILI_PATTERN = /^(chill?i)(?:e?s)?$/i;

function inflectNoun(noun: string, isPlural: boolean): string {
  if (INVARIANT_NOUN_PATTERN.test(noun) || /[^a-zà-ÿ-]/i.test(noun)) return noun;
  if (CHILI_PATTERN.test(noun)) return noun.replace(CHILI_PATTERN, isPlural ? '$1es' : '$1');
  return isPlural ? pluralize.plural(noun) : pluralize.singular(noun);
}

/** Returns `name` in the grammatical number of `quantity`: "½ lemon", "1 lemon", "1½ lemons". */
export function inflectName(name: string, quantity: number): string {
  const words = name.split(' ');
  const prepositionIndex = words.findIndex((word) => /^(?:of|in|with)$/i.test(word));
  const nounIndex = prepositionIndex > 0 ? prepositionIndex - 1 : words.length - 1;
  // Quantities up to 1 1/16 are displayed as "1".
  const isPlural = quantity > 17 / 16;
  return words
    .map((word, index) => (index === nounIndex ? inflectNoun(word, isPlural) : word))
    .join(' ');
}
