import pluralize from 'pluralize';

const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'’‘`®™]/g;
const PLAIN_TEXT_PATTERN = /^[a-z]+(?: [a-z]+)*$/;
const SEPARATOR_PATTERN = /[\s!-/:-@[-_{-~\u2010-\u2027]+/;
const REGULAR_PLURAL_PATTERN = /(?:[bdgklmnprt]e?|[aowy])s$/;

/** Regional spellings, and plurals that `pluralize` reduces incorrectly. */
const CANONICAL_SPELLINGS = new Map([
  ['avocadoes', 'avocado'],
  ['barbeque', 'barbecue'],
  ['bbq', 'barbecue'],
  ['brioches', 'brioche'],
  ['brownies', 'brownie'],
  ['chile', 'chili'],
  ['chilies', 'chili'],
  ['chilli', 'chili'],
  ['chillies', 'chili'],
  ['chilly', 'chili'],
  ['colour', 'color'],
  ['coloured', 'colored'],
  ['colouring', 'coloring'],
  ['cookies', 'cookie'],
  ['daal', 'dal'],
  ['dahl', 'dal'],
  ['dhal', 'dal'],
  ['filet', 'fillet'],
  ['flavour', 'flavor'],
  ['flavouring', 'flavoring'],
  ['flavourless', 'flavorless'],
  ['flavoured', 'flavored'],
  ['molasses', 'molasses'],
  ['quiches', 'quiche'],
  ['savoury', 'savory'],
  ['tinned', 'canned'],
  ['veggies', 'veggie'],
  ['whisky', 'whiskey'],
  ['yoghurt', 'yogurt'],
]);

/** Splits `text` into lowercase words without accents or punctuation. */
export function splitWords(text: string): string[] {
  // Most names need none of the replacements, and `normalize` crosses into native code.
  if (PLAIN_TEXT_PATTERN.test(text)) return text.split(' ');
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .replaceAll('&', ' and ')
    .split(SEPARATOR_PATTERN)
    .filter((word) => word !== '');
}

/** `pluralize` tries dozens of regular expressions, so the endings that need none skip it. */
function removePluralEnding(word: string): string {
  return REGULAR_PLURAL_PATTERN.test(word) ? word.slice(0, -1) : pluralize.singular(word);
}

/** Returns the singular US spelling of a lowercase `word`. */
export function singularizeWord(word: string): string {
  const isPluralCandidate = word.length > 2 && word.endsWith('s') && !CANONICAL_SPELLINGS.has(word);
  const singular = isPluralCandidate ? removePluralEnding(word) : word;
  return CANONICAL_SPELLINGS.get(singular) ?? singular;
}

/** Splits `text` into words that compare equal across case, accents, hyphens and plurals. */
export function normalizeWords(text: string): string[] {
  return splitWords(text).map(singularizeWord);
}
