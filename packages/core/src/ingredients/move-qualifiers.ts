import { PURCHASE_QUALIFIERS } from '../foods/data/modifiers.ts';
import { findFood } from '../foods/find-food.ts';
import { getFoodKey } from '../foods/get-food-key.ts';
import { listFoodTokens, type NameToken, tokenizeName } from '../foods/tokenize-name.ts';
import { splitWordList } from '../text/word-lists.ts';
import { isFoodName } from './is-food-name.ts';
import { PREPARATION_PATTERN } from './line-vocabulary.ts';
import type { Description } from './split-description.ts';

const MAX_QUALIFIER_LENGTH = 30;
const PURCHASE_PHRASES = new Set(splitWordList(PURCHASE_QUALIFIERS));
const CANNED_PATTERN = /^(?:from|in|out of) (?:an? |the )?(?:can|tin)s?$/i;
const PREPARATION_WORD_PATTERN = new RegExp(String.raw`\b(?:${PREPARATION_PATTERN}|\w+ed)\b`, 'i');

function isPurchaseToken({ kind, words }: NameToken): boolean {
  const phrase = words.join('-');
  return kind === 'claim' || phrase === '' || phrase === 'and' || PURCHASE_PHRASES.has(phrase);
}

/** True for "gluten-free", "canned" and "boneless and skinless". */
function isPurchaseQualifier(note: string): boolean {
  const tokens = tokenizeName(note);
  const firstKind = tokens[0]?.kind;
  return tokens.every(isPurchaseToken) && firstKind !== 'conjunction' && firstKind !== 'boundary';
}

/** True for "butter, frozen", "garlic, skin on" and "4 slices bacon, cooked", which are bought plain. */
function isWorkOfCook(note: string, { name, notes }: Description, isCounted: boolean): boolean {
  const aisle = findFood(name)?.aisle;
  if (/^cooked$/i.test(note))
    return (
      isCounted || aisle === 'Frozen' || notes.some((otherNote) => /^drained/i.test(otherNote))
    );
  if (/^frozen$/i.test(note)) return aisle === 'Dairy and Eggs';
  return /^skin/i.test(note) && aisle !== 'Meat and Seafood';
}

/** True if `note` and `name` together are another food of the lookup, as in "oil (peanut)". */
function completesFoodName(note: string, { name, notes }: Description): boolean {
  const qualifiedName = `${note} ${name}`;
  return (
    !PREPARATION_WORD_PATTERN.test(note) &&
    listFoodTokens(qualifiedName).length === 1 &&
    isFoodName(qualifiedName) &&
    notes.flatMap(listFoodTokens).length <= 1
  );
}

/** Moves each note that makes another purchase before the name: "oregano, dried" is dried oregano. */
export function moveQualifiersToName(description: Description, isCounted: boolean): Description {
  const notes = description.notes.map((note) => note.replace(CANNED_PATTERN, 'canned'));
  const qualifiers = notes
    .filter((note) => note !== '' && note.length <= MAX_QUALIFIER_LENGTH)
    .filter((note) =>
      isPurchaseQualifier(note)
        ? !isWorkOfCook(note, description, isCounted)
        : completesFoodName(note, description),
    )
    .filter((note) => getFoodKey(`${note} ${description.name}`) !== getFoodKey(description.name));
  return {
    name: [...qualifiers, description.name].join(' '),
    notes: notes.filter((note) => !qualifiers.includes(note)),
  };
}
