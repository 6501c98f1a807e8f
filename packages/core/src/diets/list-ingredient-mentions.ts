import type { FoodToken } from '../foods/tokenize-name.ts';
import type { ParsedIngredient } from '../ingredients/ingredient.ts';
import { analyzeIngredient } from './analyze-ingredient.ts';
import { applyClaims, listRemovedComponents } from './collect-components.ts';
import type { FoodMention } from './diets.ts';
import { findFoodsWithAside } from './find-prose-foods.ts';
import { splitAlternatives } from './split-alternatives.ts';

export type IngredientText = Pick<ParsedIngredient, 'name'> &
  Partial<Pick<ParsedIngredient, 'note' | 'isOptional'>>;

/** From one of these words on, a note offers other foods. */
const NOTE_ASIDE_PATTERN = /\b(?:or|any|if|other|also|see|prefer)\b/i;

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
    isOptional: index > 0,
  }));
  const mainComponents = nameMentions[0]?.components ?? [];
  return [...nameMentions, ...listNoteMentions(ingredient, isListed)]
    .filter(
      ({ components, isKnown }, index) =>
        index === 0 ||
        !isKnown ||
        components.some((component) => !mainComponents.includes(component)),
    )
    .map((mention) => (ingredient.isOptional ? { ...mention, isOptional: true } : mention));
}
