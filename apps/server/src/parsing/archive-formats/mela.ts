import { object } from 'yup';
import { type ArchiveRecipe, buildArchiveRecipe } from './archive-recipe.ts';
import {
  booleanField,
  buildListField,
  decodeImages,
  parseJsonFile,
  textField,
} from './json-fields.ts';

const recipeSchema = object({
  id: textField,
  title: textField,
  text: textField,
  notes: textField,
  nutrition: textField,
  ingredients: textField,
  instructions: textField,
  yield: textField,
  prepTime: textField,
  cookTime: textField,
  totalTime: textField,
  link: textField,
  favorite: booleanField,
  wantToCook: booleanField,
  categories: buildListField(textField),
  images: buildListField(textField),
});

export function readMelaRecipe(content: Uint8Array): ArchiveRecipe | null {
  const recipe = recipeSchema.validateSync(parseJsonFile(content));
  return buildArchiveRecipe({
    ...recipe,
    sourceId: recipe.id,
    description: recipe.text,
    steps: recipe.instructions,
    yieldText: recipe.yield,
    sources: [recipe.link],
    isFavorite: recipe.favorite,
    starCount: 0,
    categories: recipe.wantToCook ? [...recipe.categories, 'Want to cook'] : recipe.categories,
    images: decodeImages(recipe.images),
  });
}
