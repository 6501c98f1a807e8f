import type { ParsedIngredient } from '../ingredients/ingredient.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { parseIngredients } from '../ingredients/parse-ingredients.ts';

const OPTIONAL_GROUP_PATTERN = /\b(?:optional|if desired|suggest\w+|ideas)\b/i;

/** Returns "For the sauce" for "For the sauce:", and null for a line that is not a heading. */
export function readGroupName(line: string): string | null {
  const name = /^(.*[^\s:])\s*:$/.exec(line.trim())?.[1];
  return name !== undefined && parseIngredientLine(name).quantity === null ? name : null;
}

export function isGroupLine(line: string): boolean {
  return readGroupName(line) !== null;
}

/** Parses an ingredient list. Each ingredient belongs to the nearest heading above it. */
export function parseIngredientList(lines: string[]): ParsedIngredient[] {
  const ingredients: ParsedIngredient[] = [];
  let group: string | undefined;
  for (const line of lines) {
    const groupName = readGroupName(line);
    if (groupName !== null) {
      group = groupName;
      continue;
    }
    for (const ingredient of parseIngredients(line)) {
      const isOptional = ingredient.isOptional || OPTIONAL_GROUP_PATTERN.test(group ?? '');
      ingredients.push({ ...ingredient, name: ingredient.name || line, group, isOptional });
    }
  }
  return ingredients;
}
