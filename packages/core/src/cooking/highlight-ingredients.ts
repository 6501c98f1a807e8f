import { normalizeWords } from '../foods/normalize-words.ts';

/** The capturing group makes `split` return separators at even and words at odd indexes. */
const WORD_PATTERN = /([a-zà-öø-ÿ'’]+)/i;
const CONNECTIVES = new Set(['and', 'or', 'of', 'in', 'with', 'for', 'the', 'a', 'to']);
/** Words that a step omits from a name: "the chicken" for "chicken thighs". */
const CUT_WORDS = new Set([
  'breast',
  'cheese',
  'chop',
  'cutlet',
  'fillet',
  'floret',
  'leaf',
  'steak',
  'tender',
  'tenderloin',
  'thigh',
]);

export interface TextSegment {
  text: string;
  isIngredient: boolean;
}

/** Returns the word sequences that can stand for `name`: its suffixes, with and without the cut. */
function listPhrases(name: string): string[][] {
  const words = normalizeWords(name);
  const variants = CUT_WORDS.has(words.at(-1) ?? '') ? [words, words.slice(0, -1)] : [words];
  return variants.flatMap((variant) =>
    variant.flatMap((word, index) => (CONNECTIVES.has(word) ? [] : [variant.slice(index)])),
  );
}

/** Splits a step's `text` into segments, marking each mention of one of `ingredientNames`. */
export function highlightIngredients(text: string, ingredientNames: string[]): TextSegment[] {
  const phrases = ingredientNames.flatMap(listPhrases);
  const tokens = text.split(WORD_PATTERN);
  const words = tokens.map((token, index) =>
    index % 2 === 1 ? normalizeWords(token)[0] : undefined,
  );
  const isMarked = tokens.map(() => false);
  for (let index = 1; index < tokens.length; index += 2) {
    const matches = phrases.filter((phrase) =>
      phrase.every((word, offset) => words[index + 2 * offset] === word),
    );
    for (const phrase of matches) isMarked.fill(true, index, index + 2 * phrase.length - 1);
  }

  const segments: TextSegment[] = [];
  tokens.forEach((token, index) => {
    const isIngredient = isMarked[index] ?? false;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isIngredient === isIngredient) lastSegment.text += token;
    else if (token !== '') segments.push({ text: token, isIngredient });
  });
  return segments;
}
