import { memoizePair } from '../caching/memoize-pair.ts';
import { getFoodKey } from '../foods/get-food-key.ts';
import { listActiveRows, type Table } from '../rows/table.ts';
import { buildDietaryProfile } from './derive-labels.ts';
import type { DietaryProfile } from './diets.ts';
import type { FoodDeclaration } from './food-declaration.ts';

const indexesByTable = new WeakMap<Table<FoodDeclaration>, Map<string, FoodDeclaration>>();

/** Matches by the stored name rather than the id, which an older lookup may have derived. */
export function findDeclaration(
  declarations: Table<FoodDeclaration>,
  name: string,
): FoodDeclaration | undefined {
  let index = indexesByTable.get(declarations);
  if (!index) {
    index = new Map(listActiveRows(declarations).map((row) => [getFoodKey(row.name), row]));
    indexesByTable.set(declarations, index);
  }
  return index.size === 0 ? undefined : index.get(getFoodKey(name));
}

interface LabeledRecipe {
  dietaryProfile: DietaryProfile;
}

const buildDeclaredRecipe = memoizePair(
  (recipe: LabeledRecipe, declarations: Table<FoodDeclaration>): LabeledRecipe => {
    const { mentions } = recipe.dietaryProfile;
    const declaredMentions = mentions.map((mention) => {
      const declaration = mention.isKnown ? undefined : findDeclaration(declarations, mention.name);
      return declaration
        ? { ...mention, components: declaration.components, isKnown: true, isDeclared: true }
        : mention;
    });
    return declaredMentions.every((mention, index) => mention === mentions[index])
      ? recipe
      : { ...recipe, dietaryProfile: buildDietaryProfile(declaredMentions) };
  },
);

/**
 * Returns `recipe` with the declared components of its unknown foods, or itself if it has none. Equal
 * arguments return one object, so that its adaptations and the search index are reused.
 */
export function applyDeclarations<Recipe extends LabeledRecipe>(
  recipe: Recipe,
  declarations: Table<FoodDeclaration>,
): Recipe {
  return buildDeclaredRecipe(recipe, declarations) as Recipe;
}
