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

/** Returns `recipe` with the declared components of its unknown foods, or itself if it has none. */
export function applyDeclarations<Recipe extends { dietaryProfile: DietaryProfile }>(
  recipe: Recipe,
  declarations: Table<FoodDeclaration>,
): Recipe {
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
}
