import { findFood } from '../foods/find-food.ts';
import { normalizeWords } from '../foods/normalize-words.ts';
import { inflectName } from '../ingredients/inflect-name.ts';
import { findIngredientMentions } from '../ingredients/ingredient-mentions.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import { capitalizeText } from '../text/format-text.ts';
import { isMarkedOmitted, OMISSION_MARK, omitListItem, type TextRange } from './omit-list-item.ts';

interface StepContext {
  /** All ingredients of the original recipe. */
  ingredients: readonly Ingredient[];
  /** The keys of the ingredients that the step uses. */
  usedKeys: readonly string[];
  substitutesByKey: ReadonlyMap<string, string | null>;
}

/** A phrase of a step, and the ingredients that it may stand for. */
interface Reference extends TextRange {
  ingredients: Ingredient[];
}

/** Alone, these words name what the cook has made: "pour in the sauce". */
const GENERIC_WORD_PATTERN = /^(?:sauce|paste|crisp|powder)$/i;
const VERB_PATTERN = /^(?:bread|butter|cream|flour|fry|oil)$/i;
const VERB_OBJECT_PATTERN = /^ (?:the|an?(?! little)|both|it|them|together|your)\b/i;
const SENTENCE_SEPARATOR_PATTERN = /(?<=[.!?]) /;
const SENTENCE_START_PATTERN = /(?:^|[.!?] )$/;

/** False for "butter the bread", "honey-colored" and a generic word. */
function meansIngredient(text: string, { startIndex, endIndex }: TextRange): boolean {
  const phrase = text.slice(startIndex, endIndex);
  const suffix = text.slice(endIndex);
  const isVerb =
    VERB_PATTERN.test(phrase) &&
    (SENTENCE_START_PATTERN.test(text.slice(0, startIndex)) || VERB_OBJECT_PATTERN.test(suffix));
  return !isVerb && !suffix.startsWith('-') && !GENERIC_WORD_PATTERN.test(phrase);
}

function normalizePhrase(text: string): string {
  return normalizeWords(text).join(' ');
}

/** A step may drop the last word of a name if the rest is the same food: "the hoisin". */
function listSpellings({ name }: Ingredient): string[] {
  const words = name.split(' ').slice(0, -1);
  const food = findFood(words.at(-1) ?? '');
  return food && findFood(name)?.name.endsWith(food.name) ? [name, words.join(' ')] : [name];
}

/** "Butter" is the butter rather than the peanut butter, and "the oil" is the oil that the step uses. */
function selectCandidates(
  phrase: string,
  candidates: Ingredient[],
  usedKeys: readonly string[],
): Ingredient[] {
  const exactMatches = candidates.filter(
    ({ name }) => normalizePhrase(name) === normalizePhrase(phrase),
  );
  const usedMatches = candidates.filter(({ key }) => usedKeys.includes(key));
  return [exactMatches, usedMatches].find((matches) => matches.length > 0) ?? candidates;
}

function findReferences(text: string, { ingredients, usedKeys }: StepContext): Reference[] {
  const spellings = ingredients.map(listSpellings);
  const mentions = findIngredientMentions(text, spellings.flat());
  return mentions
    .filter((mention, index) => mention.startIndex !== mentions[index - 1]?.startIndex)
    .map(({ startIndex, endIndex }) => {
      const names = mentions
        .filter((other) => other.startIndex === startIndex)
        .map(({ name }) => name);
      const candidates = ingredients.filter((_, index) =>
        spellings[index]?.some((name) => names.includes(name)),
      );
      const phrase = text.slice(startIndex, endIndex);
      return { startIndex, endIndex, ingredients: selectCandidates(phrase, candidates, usedKeys) };
    })
    .filter((reference) => meansIngredient(text, reference));
}

/** Returns undefined unless every ingredient of `reference` has the same substitute. */
function findSubstitute(reference: Reference, context: StepContext): string | null | undefined {
  const substitutes = new Set(
    reference.ingredients.map(({ key }) => context.substitutesByKey.get(key)),
  );
  return substitutes.size === 1 ? [...substitutes][0] : undefined;
}

/** Returns "gluten-free" for the phrase "pita" and the substitute "gluten-free pitas". */
function findQualifier(phrase: string, substitute: string): string | undefined {
  const words = substitute.split(' ');
  const index = words.findIndex((_, startIndex) =>
    `${normalizePhrase(words.slice(startIndex).join(' '))} `.startsWith(
      `${normalizePhrase(phrase)} `,
    ),
  );
  return index < 0 ? undefined : words.slice(0, index).join(' ');
}

/** Returns "ciabatta roll" for the "bun" of hamburger buns, whose substitute is ciabatta rolls. */
function matchNumber(substitute: string, phrase: string, ingredients: Ingredient[]): string {
  const isSingularOfPlural =
    !phrase.endsWith('s') &&
    ingredients.some(({ name }) => name.endsWith(`${phrase.toLowerCase()}s`));
  return isSingularOfPlural ? inflectName(substitute, 1) : substitute;
}

/** A `phrase` that is true of `substitute` as well is qualified only where the food goes in. */
function renamePhrase(phrase: string, substitute: string, isFirstUse: boolean): string {
  const qualifier = findQualifier(phrase, substitute);
  if (qualifier === undefined) return substitute;
  return isFirstUse ? `${qualifier} ${phrase}`.trim() : phrase;
}

/** Returns `text` with the names of the substitutes, and without the omitted ingredients. */
export function rewriteStepText(text: string, context: StepContext): string {
  const references = findReferences(text, context);
  const omittedIndex = references.findIndex(
    (reference) => findSubstitute(reference, context) === null && !isMarkedOmitted(text, reference),
  );
  if (omittedIndex >= 0)
    return rewriteStepText(omitListItem(text, references, omittedIndex), context);

  // From the end, so that the earlier indexes stay valid.
  return references.reduceRight((rewrittenText, reference) => {
    const substitute = findSubstitute(reference, context);
    if (!substitute) return rewrittenText;
    const { startIndex, endIndex, ingredients } = reference;
    const isFirstUse =
      ingredients.some(({ key }) => context.usedKeys.includes(key)) &&
      references.find((other) => findSubstitute(other, context) === substitute) === reference;
    const prefix = text.slice(0, startIndex);
    const originalPhrase = text.slice(startIndex, endIndex);
    const name = matchNumber(substitute, originalPhrase, ingredients);
    const phrase = renamePhrase(originalPhrase, name, isFirstUse);
    const casedPhrase = SENTENCE_START_PATTERN.test(prefix) ? capitalizeText(phrase) : phrase;
    return prefix + casedPhrase + rewrittenText.slice(endIndex);
  }, text);
}

/** Like `rewriteStepText`, and drops each sentence that is about an omitted ingredient. */
export function rewriteDescription(text: string, context: StepContext): string {
  return text
    .split(SENTENCE_SEPARATOR_PATTERN)
    .map((sentence) => rewriteStepText(sentence, context))
    .filter((sentence) => !sentence.includes(OMISSION_MARK))
    .join(' ');
}

/** Returns "Spaghetti" for "gluten-free spaghetti". */
function getShortName(substitute: string): string {
  return capitalizeText(substitute.slice(substitute.lastIndexOf(' ') + 1));
}

/** Makes "Bucatini Carbonara" "Spaghetti Carbonara". A title keeps any other food that it names. */
export function rewritePastaShape(
  title: string,
  { ingredients, substitutesByKey }: StepContext,
): string {
  return ingredients.reduce((text, { key, name, aisle }) => {
    const substitute = aisle === 'Pasta and Grains' && substitutesByKey.get(key);
    if (!substitute || name.includes(' ') || substitute.includes(name)) return text;
    return text.replace(capitalizeText(name), getShortName(substitute));
  }, title);
}

/** A `label` that names a replaced food becomes the substitute's last word, so that it stays short. */
export function rewriteStepLabel(label: string, context: StepContext): string {
  const [reference] = findReferences(label, context);
  const substitute = reference && findSubstitute(reference, context);
  if (!substitute) return label;
  const phrase = label.slice(reference.startIndex, reference.endIndex);
  if (findQualifier(phrase, substitute) !== undefined) return label;
  return getShortName(substitute);
}
