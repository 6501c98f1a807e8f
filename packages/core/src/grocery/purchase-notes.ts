import type { Aisle } from '../foods/aisles.ts';
import { normalizeWords } from '../foods/normalize-words.ts';
import type { ParsedIngredient } from '../ingredients/ingredient.ts';
import { buildAlternation, splitWordList } from '../text/word-lists.ts';

/** Properties that distinguish one product on a shelf from the next. */
const PROPERTY = buildAlternation(String.raw`
  (?:low|lower|reduced|no)-(?:sodium|salt|fat)(?:-added)? (?:full|non)-fat nonfat fat-free part-skim
  whole-milk unsalted salted unsweetened sweetened (?:extra-)?sharp extra-virgin
  (?:oil|dry|water)-packed packed-in-(?:olive-)?(?:oil|water) boneless skinless bone-in
  (?:skin|shell|tail)-on (?:\d+%-)?lean (?:thin|thick|center)-cut seedless (?:very-)?ripe
  in-a-(?:block|tube) in-one-piece with-fronds precooked prerinsed cayenne-style pourable
  microwave-pouch(?:es)? meat-only weighed-without-bones red-and-yellow
`);
const PROPERTY_PATTERN = new RegExp(String.raw`\b${PROPERTY}\b`, 'gi');
/** A clause that speaks of the purchase as a whole: "bought trimmed", "not diet". */
const PURCHASE_CLAUSE_PATTERN =
  /^(?:bought (.+)|((?:preferably|such as|not) (?!drained|rinsed|peeled|thawed).+))$/i;
/** Clauses that name a product in one aisle, and a size or a preparation of no concern elsewhere. */
const CLAUSE_PATTERNS_BY_AISLE: Partial<Record<Aisle, RegExp>> = {
  'Dairy and Eggs': /^(?:shredded|sliced)$/i,
  'Meat and Seafood': /^(?:small|medium|large|extra[- ]large|jumbo|about .+ thick)$/i,
  'Cans and Jars': /^pitted$/i,
  Bakery: /^(?:small|large|\d+[- ]inch)$/i,
};

/** Words that add nothing to the name of a food: "feta cheese", "cloves of garlic". */
const REDUNDANT_WORDS = splitWordList(`
  bread bulb cheese chili clove leaf lettuce noodle of pasta pepper sausage seasoning sprig stalk
`);

/**
 * Lists what `ingredientName` adds to `foodKey` and `itemText`. That is "baby" for baby spinach, but
 * all of "cannellini beans", which lacks a word of "white beans".
 */
function listNameNotes(ingredientName: string, foodKey: string, itemText: string): string[] {
  if (ingredientName === foodKey) return [];
  const foodWords = normalizeWords(foodKey);
  const knownWords = new Set([...foodWords, ...normalizeWords(itemText), ...REDUNDANT_WORDS]);
  const qualifier = ingredientName
    .split(' ')
    .filter((text) => normalizeWords(text).some((word) => !knownWords.has(word)))
    .join(' ');
  if (qualifier === '') return [];
  const ingredientWords = normalizeWords(ingredientName);
  const includesFood = foodWords.every((word) => ingredientWords.includes(word));
  return [includesFood && ingredientName.includes(qualifier) ? qualifier : ingredientName];
}

function listClauseNotes(clause: string, aisle: Aisle): string[] {
  if (CLAUSE_PATTERNS_BY_AISLE[aisle]?.test(clause)) return [clause.toLowerCase()];
  const [, boughtText, preferenceText] = PURCHASE_CLAUSE_PATTERN.exec(clause) ?? [];
  const text = boughtText ?? preferenceText;
  return text ? [text] : (clause.toLowerCase().match(PROPERTY_PATTERN) ?? []);
}

/** The spaces at both ends make `includes` match whole words. */
function normalizeNote(note: string): string {
  return ` ${normalizeWords(note).join(' ')} `;
}

/** Lists what the names and notes of `ingredients` say about the product, and `itemText` does not. */
export function listPurchaseNotes(
  ingredients: ParsedIngredient[],
  foodKey: string,
  itemText: string,
): string[] {
  const names = [...new Set(ingredients.map(({ name }) => name))];
  const notes = [
    ...names.flatMap((name) => listNameNotes(name, foodKey, itemText)),
    ...ingredients.flatMap(({ note, aisle }) =>
      (note?.split(', ') ?? []).flatMap((clause) => listClauseNotes(clause, aisle)),
    ),
  ];
  const notesByText = new Map(notes.map((note) => [normalizeNote(note), note]));
  // A block serves the recipes that shred or slice it too.
  if (notesByText.has(' in a block '))
    for (const form of [' shredded ', ' sliced ']) notesByText.delete(form);
  const texts = [...notesByText.keys()];
  return [...notesByText]
    .filter(([text]) => !normalizeNote(itemText).includes(text))
    .filter(([text]) => !texts.some((other) => other !== text && other.includes(text)))
    .map(([, note]) => note);
}
