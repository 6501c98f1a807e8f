import type { ExtractedRecipe } from '@weeknight/core/import/extracted-recipe.ts';
import { removeStepNumber } from '@weeknight/core/import/text/clean-line.ts';
import { findServings } from '@weeknight/core/import/text/find-metadata.ts';
import {
  attachGroupHeadings,
  findSectionName,
  isGroupHeading,
  type StepLine,
} from '@weeknight/core/import/text/section-headings.ts';
import {
  isSchemaNode,
  listValues,
  readLines,
  readMinutes,
  readText,
  type SchemaNode,
} from './schema-values.ts';

const MAX_SECTION_DEPTH = 4;
/** The "(s)" of "2 cup(s)", which an ingredient parser would take for a note. */
const OPTIONAL_PLURAL = /(?<=[a-z])\((e?s)\)/;

export function isRecipeNode(node: SchemaNode): boolean {
  return listValues(node['@type']).some(
    (type) => typeof type === 'string' && /(?:^|[/:])recipe$/i.test(type),
  );
}

/** Returns a step's or section's name, unless it only numbers the step or repeats its text. */
function readHeading(node: SchemaNode, firstLine: string): StepLine[] {
  const text = removeStepNumber(readText(node.name));
  const isRedundant = firstLine.includes(text.replace(/[.…]{1,3}$/, '').slice(0, 30));
  return isRedundant || /^\d*$|step \d+$/i.test(text) ? [] : [{ text, isHeading: true }];
}

/** Flattens text, `HowToStep`, `HowToSection` and `ItemList` values in order. */
function readStepLines(instructions: unknown, depth: number): StepLine[] {
  if (depth > MAX_SECTION_DEPTH) return [];
  return listValues(instructions).flatMap((value) => {
    if (!isSchemaNode(value)) {
      return readLines(value).map((text) => ({ text, isHeading: isGroupHeading(text) }));
    }
    const content =
      value.itemListElement || value.text || value.description || value.item || value.name;
    const lines = readStepLines(content, depth + 1);
    return lines[0] ? [...readHeading(value, lines[0].text), ...lines] : [];
  });
}

function readIngredientLines(ingredients: unknown): string[] {
  const values = listValues(ingredients).map((value) =>
    isSchemaNode(value) ? (value.text ?? value.name) : value,
  );
  const lines = values.length === 1 ? readLines(values[0]) : values.map(readText);
  return lines
    .map((line) => line.replace(OPTIONAL_PLURAL, /^1 |^\d\/\d /.test(line) ? '' : '$1'))
    .filter((line) => line !== '' && !isGroupHeading(line) && !findSectionName(line));
}

function readServings(recipeYield: unknown): number | null {
  const text = listValues(recipeYield).map(readText).join(', ');
  return findServings(text) ?? (Number(/\d+/.exec(text)?.[0]) || null);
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
    title: readText(node.name ?? node.headline),
    servings: readServings(node.recipeYield),
    totalMinutes: readTotalMinutes(node),
    ingredientLines: readIngredientLines(node.recipeIngredient ?? node.ingredients),
    stepTexts: attachGroupHeadings(readStepLines(node.recipeInstructions, 0)),
    imageUrl: readImageUrl(node.image, nodes),
  };
}
