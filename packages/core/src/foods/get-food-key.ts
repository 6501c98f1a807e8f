import { LIMITS } from '../api/limits.ts';
import { normalizeWords } from './normalize-words.ts';
import { tokenizeName } from './tokenize-name.ts';

/**
 * Returns the key under which grocery entries merge. It is the canonical name when `name` is one
 * food apart from descriptors ("large ripe tomatoes"), and otherwise the normalized text without
 * descriptors, so that "smoked almonds" stays apart from "almonds".
 */
export function getFoodKey(name: string): string {
  const tokens = tokenizeName(name).filter(
    (token) => token.kind !== 'descriptor' && token.words.length > 0,
  );
  const [firstToken] = tokens;
  if (firstToken?.kind === 'food' && tokens.length === 1) return firstToken.food.name;
  const words = firstToken ? tokens.flatMap((token) => token.words) : normalizeWords(name);
  // Normalizing can lengthen a name beyond what the server accepts for a key.
  return (words.join(' ') || name).slice(0, LIMITS.itemNameLength).trim();
}
