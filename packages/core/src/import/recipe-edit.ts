import { array, boolean, type InferType, object } from 'yup';
import {
  ingredientLinesSchema,
  LIST_NAMES,
  lineIdSchema,
  RECIPE_LIMITS,
  type RecipeContent,
  recipeContentSchema,
  type RecipeLine,
  stepLinesSchema,
} from './recipe-content.ts';

const fieldsSchema = recipeContentSchema.omit(LIST_NAMES).partial();
const FIELD_NAMES = Object.keys(fieldsSchema.fields) as (keyof RecipeContent)[];

const lineIdsSchema = array(lineIdSchema).max(RECIPE_LIMITS.lineCount).required();

const listEditSchema = object({
  /** The lines that were added or reworded. */
  changedLines: stepLinesSchema,
  removedIds: lineIdsSchema,
  /** All lines of the edited list. */
  orderedIds: lineIdsSchema,
  /** When false, `orderedIds` only positions the added lines. */
  isReordered: boolean().required(),
});

export const recipeEditSchema = object({
  fields: fieldsSchema,
  ingredients: listEditSchema.shape({ changedLines: ingredientLinesSchema }),
  steps: listEditSchema,
});

/** What one user changed. It can be applied to content that another user has changed since. */
export type RecipeEdit = InferType<typeof recipeEditSchema>;
export type ListEdit = InferType<typeof listEditSchema>;

function isSameLine(line: RecipeLine, otherLine: RecipeLine): boolean {
  return (
    line.id === otherLine.id &&
    line.text === otherLine.text &&
    line.timerOverrideSeconds === otherLine.timerOverrideSeconds
  );
}

function diffLines(lines: RecipeLine[], editedLines: RecipeLine[]): ListEdit {
  const ids = lines.map(({ id }) => id);
  const orderedIds = editedLines.map(({ id }) => id);
  const keptIds = ids.filter((id) => orderedIds.includes(id));
  return {
    changedLines: editedLines.filter((line) => !lines.some((other) => isSameLine(line, other))),
    removedIds: ids.filter((id) => !orderedIds.includes(id)),
    orderedIds,
    isReordered: orderedIds
      .filter((id) => ids.includes(id))
      .some((id, index) => id !== keptIds[index]),
  };
}

export function diffRecipeContent(content: RecipeContent, edited: RecipeContent): RecipeEdit {
  const changedNames = FIELD_NAMES.filter((name) => content[name] !== edited[name]);
  return {
    fields: Object.fromEntries(changedNames.map((name) => [name, edited[name]])),
    ingredients: diffLines(content.ingredients, edited.ingredients),
    steps: diffLines(content.steps, edited.steps),
  };
}

export function isEmptyEdit({ fields, ingredients, steps }: RecipeEdit): boolean {
  return (
    Object.keys(fields).length === 0 &&
    [ingredients, steps].every(
      (list) => list.changedLines.length + list.removedIds.length === 0 && !list.isReordered,
    )
  );
}

/** Keeps the order of `primaryIds`. Any other id follows its predecessor in `secondaryIds`. */
function mergeOrders(primaryIds: string[], secondaryIds: string[]): string[] {
  const ids = [...new Set(primaryIds)];
  let insertionIndex = 0;
  for (const id of secondaryIds) {
    if (!ids.includes(id)) ids.splice(insertionIndex, 0, id);
    insertionIndex = ids.indexOf(id) + 1;
  }
  return ids;
}

function applyListEdit(lines: RecipeLine[], edit: ListEdit): RecipeLine[] {
  const linesById = new Map([...lines, ...edit.changedLines].map((line) => [line.id, line]));
  for (const id of edit.removedIds) linesById.delete(id);
  const currentIds = lines.map(({ id }) => id);
  const ids = edit.isReordered
    ? mergeOrders(edit.orderedIds, currentIds)
    : mergeOrders(currentIds, edit.orderedIds);
  return ids.flatMap((id) => linesById.get(id) ?? []);
}

export function applyRecipeEdit<Content extends RecipeContent>(
  content: Content,
  edit: RecipeEdit,
): Content {
  return {
    ...content,
    ...edit.fields,
    ingredients: applyListEdit(content.ingredients, edit.ingredients),
    steps: applyListEdit(content.steps, edit.steps),
  };
}
