import type { ExtractedRecipe } from '@weeknight/core/import/extracted-recipe.ts';
import { readIngredientLines } from './schema-ingredients.ts';
import { readStepTexts } from './schema-steps.ts';
import {
  findProperty,
  isSchemaNode,
  listValues,
  readLines,
  readMinutes,
  readText,
  type SchemaNode,
} from './schema-values.ts';

// The standard names come first, then superseded and commonly misspelled ones.
const INGREDIENTS_PROPERTIES = [
  'recipeIngredient',
  'ingredients',
  'recipeIngredients',
  'ingredient',
];
const STEPS_PROPERTIES = ['recipeInstructions', 'step', 'recipeInstruction', 'instructions'];
const NOTES_PROPERTIES = ['recipeNotes', 'notes'];

export function isRecipeNode(node: SchemaNode): boolean {
  return listValues(node['@type']).some(
    (type) => typeof type === 'string' && /(?:^|[/:])recipe\/?$/i.test(type),
  );
}

export function hasIngredients(node: SchemaNode): boolean {
  return findProperty(node, INGREDIENTS_PROPERTIES) !== undefined;
}

/** Recipe plugins give the bare number and then the whole yield: `["40", "40 meatballs"]`. */
function readYieldText(recipeYield: unknown): string | null {
  const texts = listValues(recipeYield).map(readText);
  return texts.sort((left, right) => right.length - left.length)[0] || null;
}

function readTotalMinutes(node: SchemaNode): number | null {
  const partMinutes = (readMinutes(node.prepTime) ?? 0) + (readMinutes(node.cookTime) ?? 0);
  return readMinutes(node.totalTime) ?? (partMinutes || null);
}

/** An image is a URL, an `ImageObject`, or a reference to one among `nodes`. */
function readImageUrl(images: unknown, nodes: SchemaNode[]): string | null {
  const [image] = listValues(images);
  if (!isSchemaNode(image)) return typeof image === 'string' ? image : null;
  const target = nodes.find((node) => node['@id'] && node['@id'] === image['@id'] && node.url);
  const [url] = listValues(image.url ?? image.contentUrl ?? target?.url);
  return typeof url === 'string' ? url : null;
}

/** Reads a schema.org `Recipe` from JSON-LD or microdata. Its lists may be empty. */
export function readSchemaRecipe(node: SchemaNode, nodes: SchemaNode[]): ExtractedRecipe {
  return {
    title: readText(findProperty(node, ['name', 'headline'])),
    description: readText(node.description),
    notes: listValues(findProperty(node, NOTES_PROPERTIES)).flatMap(readLines).join('\n'),
    yieldText: readYieldText(findProperty(node, ['recipeYield', 'yield'])),
    totalMinutes: readTotalMinutes(node),
    ingredientLines: readIngredientLines(findProperty(node, INGREDIENTS_PROPERTIES)),
    stepTexts: readStepTexts(findProperty(node, STEPS_PROPERTIES), nodes),
    imageUrl: readImageUrl(node.image, nodes),
  };
}
