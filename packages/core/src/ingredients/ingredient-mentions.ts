import { normalizeWords } from '../foods/normalize-words.ts';

const WORD_PATTERN = /[a-zà-öø-ÿ'’]+/gi;
const CONNECTIVES = new Set(['and', 'or', 'of', 'in', 'with', 'for', 'the', 'a', 'to']);
/** Words that a step omits from a name: "the chicken" for "chicken thighs". */
const CUT_WORDS = new Set(
  'breast cheese chop cutlet fillet floret leaf romano steak tender tenderloin thigh'.split(' '),
);

/** The characters of a step's text, from `startIndex` up to `endIndex`, that stand for `name`. */
export interface IngredientMention {
  name: string;
  startIndex: number;
  endIndex: number;
}

const phrasesByName = new Map<string, string[][]>();

/** Returns the word sequences that can stand for `name`: its suffixes, with and without the cut. */
function listPhrases(name: string): string[][] {
  const cachedPhrases = phrasesByName.get(name);
  if (cachedPhrases) return cachedPhrases;
  const words = normalizeWords(name);
  const variants = CUT_WORDS.has(words.at(-1) ?? '') ? [words, words.slice(0, -1)] : [words];
  const phrases = variants.flatMap((variant) =>
    variant.flatMap((word, index) => (CONNECTIVES.has(word) ? [] : [variant.slice(index)])),
  );
  phrasesByName.set(name, phrases);
  return phrases;
}

/**
 * Returns the mentions of `ingredientNames` in `text`, in order. The longest phrase wins, and a
 * phrase that fits several names ("oil") is a mention of each.
 */
export function findIngredientMentions(
  text: string,
  ingredientNames: string[],
): IngredientMention[] {
  const phrases = ingredientNames.flatMap((name) =>
    listPhrases(name).map((words) => ({ name, words })),
  );
  const tokens = [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => ({
    word: normalizeWords(word)[0],
    startIndex: index,
    endIndex: index + word.length,
  }));
  const mentions: IngredientMention[] = [];
  tokens.forEach(({ startIndex }, tokenIndex) => {
    if (startIndex < (mentions.at(-1)?.endIndex ?? 0)) return;
    const matches = phrases.filter(({ words }) =>
      words.every((word, offset) => tokens[tokenIndex + offset]?.word === word),
    );
    const wordCount = Math.max(0, ...matches.map(({ words }) => words.length));
    const endIndex = tokens[tokenIndex + wordCount - 1]?.endIndex ?? startIndex;
    for (const { name, words } of matches) {
      if (words.length === wordCount) mentions.push({ name, startIndex, endIndex });
    }
  });
  return mentions;
}
