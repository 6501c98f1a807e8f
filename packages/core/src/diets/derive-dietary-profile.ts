import type { FoodToken } from '../foods/tokenize-name.ts';
import { listRemovedComponents } from './collect-components.ts';
import { createReferenceMatcher } from './create-reference-matcher.ts';
import { buildDietaryProfile } from './derive-labels.ts';
import type { DietaryProfile, FoodMention } from './diets.ts';
import { findFoodsWithAside, findProseFoods } from './find-prose-foods.ts';
import { type IngredientText, listIngredientMentions } from './list-ingredient-mentions.ts';
import { listUnknownAdditions } from './list-unknown-additions.ts';

interface RecipeProse {
  title: string;
  stepTexts: readonly string[];
}

const NO_PROSE: RecipeProse = { title: '', stepTexts: [] };
/** "Dry rub for chicken" suggests chicken. */
const TITLE_ASIDE_PATTERN = /\bfor\b/i;

/** Returns a test for the foods that change no label: those without components, and listed ones. */
function createSkipTest(listedTexts: string[]): (token: FoodToken) => boolean {
  const isListed = createReferenceMatcher(listedTexts);
  return (token) => token.food.contains.length === 0 || isListed(token);
}

/** Keeps one mention of each name that affects a label. A required mention replaces an optional one. */
function selectDistinctMentions(mentions: FoodMention[]): FoodMention[] {
  const mentionsByName = new Map<string, FoodMention>();
  for (const mention of mentions) {
    if (mention.isKnown && mention.components.length === 0) continue;
    const name = mention.name.toLowerCase();
    const earlierMention = mentionsByName.get(name);
    if (!earlierMention || (earlierMention.isOptional && !mention.isOptional)) {
      mentionsByName.set(name, mention);
    }
  }
  return [...mentionsByName.values()];
}

/** Derives the labels from every food in the ingredients' names and notes, the steps and the title. */
export function deriveDietaryProfile(
  ingredients: readonly IngredientText[],
  { title, stepTexts }: RecipeProse = NO_PROSE,
): DietaryProfile {
  const names = ingredients.map(({ name }) => name);
  const notes = ingredients.flatMap(({ note }) => note ?? []);
  const groups = ingredients.flatMap(({ group }) => group ?? []);
  // The steps of "Vegan Tuna Salad" call the listed chickpeas "tuna".
  const isImitation = listRemovedComponents(title).includes('meat');
  const isSkippedInNote = createSkipTest(names);
  const isSkippedInProse = createSkipTest([...names, ...notes, isImitation ? title : '']);
  const stepFoods = stepTexts.flatMap((text) => findProseFoods(text, isSkippedInProse));
  // A bread in a title is the dish's name: "Spanish Tortilla", "Bun Cha".
  const titleFoods = findFoodsWithAside(title, TITLE_ASIDE_PATTERN, isSkippedInProse).filter(
    ({ token }) => token.food.aisle !== 'Bakery',
  );
  return buildDietaryProfile(
    selectDistinctMentions([
      ...ingredients.flatMap((ingredient) => listIngredientMentions(ingredient, isSkippedInNote)),
      ...[...stepFoods, ...titleFoods].map(({ mention }) => mention),
      ...listUnknownAdditions(stepTexts, [...names, ...notes, ...groups], title),
    ]),
  );
}
