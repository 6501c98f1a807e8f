import { LIMITS } from '../api/limits.ts';
import type { Food } from './food.ts';
import { normalizeWords } from './normalize-words.ts';
import { type NameToken, tokenizeName } from './tokenize-name.ts';

/** Drops descriptors, punctuation, and the "and" of "boneless and skinless". */
function listPurchaseTokens(name: string): NameToken[] {
  return tokenizeName(name).filter(({ kind, words }, index, tokens) => {
    const joinsModifiers = words[0] === 'and' && tokens[index - 1]?.kind === 'qualifier';
    return kind !== 'descriptor' && words.length > 0 && !joinsModifiers;
  });
}

function joinWords(tokens: NameToken[]): string {
  return tokens.flatMap(({ words }) => words).join(' ');
}

/** True if `token` does not change what is bought as `food`, because an alias has it as well. */
function isImpliedBy(food: Food, { kind, words }: NameToken): boolean {
  const phrase = words.join(' ');
  if (kind !== 'qualifier') return false;
  return food.aliases.some((alias) =>
    ` ${normalizeWords(alias).join(' ')}`.includes(` ${phrase} `),
  );
}

/**
 * Returns the key under which grocery entries merge. It is the canonical name when `name` is one
 * food apart from descriptors ("large ripe tomatoes"), and otherwise the normalized text without
 * descriptors, so that "smoked almonds" stays apart from "almonds".
 */
export function getFoodKey(name: string): string {
  const writtenTokens = listPurchaseTokens(name);
  // A comma or a descriptor may have split one name of the lookup: "bone-in, skin-on chicken thighs".
  const tokens =
    writtenTokens.length > 1 ? listPurchaseTokens(joinWords(writtenTokens)) : writtenTokens;
  const foodToken = tokens.find((token) => token.kind === 'food');
  if (
    foodToken &&
    tokens.every((token) => token === foodToken || isImpliedBy(foodToken.food, token))
  ) {
    return foodToken.food.name;
  }
  const key = joinWords(tokens) || normalizeWords(name).join(' ') || name;
  // Normalizing can lengthen a name beyond what the server accepts for a key.
  return key.slice(0, LIMITS.itemNameLength).trim();
}
