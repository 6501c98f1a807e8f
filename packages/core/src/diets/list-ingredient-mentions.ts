import type { Aisle } from '../foods/aisles.ts';
import { CUISINE_WORDS, STYLE_WORDS } from '../foods/data/compound-words.ts';
import { findFood } from '../foods/find-food.ts';
import { type FoodToken, tokenizeName } from '../foods/tokenize-name.ts';
import type { ParsedIngredient } from '../ingredients/ingredient.ts';
import { REMARK_PATTERN } from '../ingredients/line-vocabulary.ts';
import { toBaseAmount } from '../quantities/units.ts';
import { buildAlternation } from '../text/word-lists.ts';
import { analyzeIngredient, isUnrecognized } from './analyze-ingredient.ts';
import { applyClaims, listRemovedComponents } from './collect-components.ts';
import type { FoodMention } from './diets.ts';
import { findFoodsWithAside } from './find-prose-foods.ts';
import { splitAlternatives } from './split-alternatives.ts';

export type IngredientText = Pick<ParsedIngredient, 'name'> &
  Partial<Pick<ParsedIngredient, 'note' | 'isOptional' | 'group' | 'quantity' | 'unit'>>;

/** From one of these words on, a note offers other foods. */
const NOTE_ASIDE_PATTERN = /\b(?:or|any|if|other|also|see|prefer)\b/i;
/** The start of a clause that is a remark, a negation or work for the cook. */
const REMARK_START_PATTERN = new RegExp(`^(?:${REMARK_PATTERN}|not?|without|fried)(?: |$)`, 'i');
/** The start of a clause that names what the food comes with: "stuffed with", "in". */
const ADDITION_START_PATTERN = new RegExp(
  `^(?:${buildAlternation('coated cooked filled marinated packed stuffed topped tossed')} )?(?:in|with) `,
  'i',
);
/** A longer clause is an instruction or a comment. */
const MAX_DESCRIPTION_WORD_COUNT = 3;
/** The aisles of the foods that are also sold as a dish. */
const DISH_AISLES: (Aisle | undefined)[] = [
  'Produce',
  'Meat and Seafood',
  'Pasta and Grains',
  'Cans and Jars',
  'Frozen',
];
/** The name of both a spice blend and the dish that it seasons. */
const BLEND_OR_DISH_PATTERN = /\bmasala$/i;
/** In grams or milliliters. */
const MIN_DISH_QUANTITY = 200;

/** True for "1 can chana masala", whereas "1 tbsp chana masala" is the spice blend. */
function isDishByAmount({ name, quantity, unit = null }: IngredientText): boolean {
  if (!BLEND_OR_DISH_PATTERN.test(name)) return false;
  if (unit === 'can' || unit === 'pouch') return true;
  return toBaseAmount({ quantity: quantity ?? 0, unit }).quantity >= MIN_DISH_QUANTITY;
}

/** True if `clause` of a note can make a dish of the food: "tempura", "in batter", "Korean style". */
function isDishDescription(clause: string): boolean {
  const description = clause.replace(ADDITION_START_PATTERN, '');
  if (description.split(' ').length > MAX_DESCRIPTION_WORD_COUNT) return false;
  const tokens = tokenizeName(description);
  const isStyle = tokens
    .map(({ words }) => words.join('-'))
    .every((word) => word === '' || STYLE_WORDS.has(word) || CUISINE_WORDS.has(word));
  return !REMARK_START_PATTERN.test(clause) && (isStyle || tokens.some(isUnrecognized));
}

/** Reads "broccoli (tempura)" as "tempura broccoli". */
function listDescribedMentions({ name, note }: IngredientText): FoodMention[] {
  const [mainNote = ''] = (note ?? '').split(NOTE_ASIDE_PATTERN);
  const clauses = mainNote.split(/[,;]/).map((clause) => clause.trim());
  const clause = clauses.filter(Boolean).find(isDishDescription);
  if (!clause || !DISH_AISLES.includes(findFood(name)?.aisle)) return [];
  if (!analyzeIngredient(name).isKnown) return [];
  const analysis = analyzeIngredient(
    ADDITION_START_PATTERN.test(clause) ? `${name} ${clause}` : `${clause} ${name}`,
  );
  return [{ name: `${name} (${clause})`, ...analysis, isOptional: false }];
}

/** A claim in `name` also covers the note's example: "gluten-free pasta (I use penne)". */
function listNoteMentions(
  { name, note }: IngredientText,
  isListed: (token: FoodToken) => boolean,
): FoodMention[] {
  if (!note) return [];
  // An alternative is another food even if it shares the name: "oat milk (or milk)".
  const foods = findFoodsWithAside(
    note,
    NOTE_ASIDE_PATTERN,
    ({ food }) => food.contains.length === 0,
  ).filter(({ token, mention }) => mention.isOptional || !isListed(token));
  return foods.map(({ mention }) =>
    mention.isOptional
      ? mention
      : { ...mention, components: applyClaims(mention.components, listRemovedComponents(name)) },
  );
}

/** Lists the food of `ingredient`, and each food of its alternatives and note that adds to it. */
export function listIngredientMentions(
  ingredient: IngredientText,
  isListed: (token: FoodToken) => boolean,
): FoodMention[] {
  const nameMentions = splitAlternatives(ingredient.name).map((name, index) => ({
    name,
    ...analyzeIngredient(name),
    ...(isDishByAmount({ ...ingredient, name }) && { isKnown: false }),
    isOptional: index > 0,
  }));
  const mainComponents = nameMentions[0]?.components ?? [];
  return [
    ...nameMentions,
    ...listDescribedMentions(ingredient),
    ...listNoteMentions(ingredient, isListed),
  ]
    .filter(
      ({ components, isKnown }, index) =>
        index === 0 ||
        !isKnown ||
        components.some((component) => !mainComponents.includes(component)),
    )
    .map((mention) => (ingredient.isOptional ? { ...mention, isOptional: true } : mention));
}
