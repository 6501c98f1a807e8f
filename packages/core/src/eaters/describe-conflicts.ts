import { describeUnknownIngredients, formatAllergens } from '../diets/describe-diets.ts';
import { getDietLabel } from '../diets/diets.ts';
import { capitalizeText, formatList } from '../text/format-text.ts';
import type { EaterConflict } from './find-eater-conflicts.ts';

const KIND_ORDER: EaterConflict['kind'][] = [
  'allergen',
  'diet',
  'unknown',
  'unsupported',
  'restricted',
  'dislike',
  'spice',
  'unchecked',
];

/** Returns `conflicts` with the most serious first. */
export function sortConflicts(conflicts: readonly EaterConflict[]): EaterConflict[] {
  return [...conflicts].sort(
    (left, right) => KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind),
  );
}

function listIngredientNames(conflicts: readonly EaterConflict[]): string[] {
  return [
    ...new Set(
      conflicts.flatMap((conflict) =>
        'ingredientName' in conflict ? conflict.ingredientName : [],
      ),
    ),
  ];
}

function describeCause(conflict: EaterConflict): string {
  const { eaterName } = conflict;
  switch (conflict.kind) {
    case 'allergen':
      return `${eaterName} avoids ${formatAllergens([conflict.allergen])}`;
    case 'diet':
      return `${eaterName} eats ${getDietLabel(conflict.diet).toLowerCase()}`;
    case 'dislike':
      return `${eaterName} doesn’t like ${conflict.dislikedFood}`;
    case 'spice':
      return `Too spicy for ${eaterName}`;
    case 'unknown':
      return `Not checked for ${eaterName}`;
    case 'unsupported':
      return `Update the app to check this dinner for ${eaterName}`;
    case 'restricted':
      return `This dinner doesn’t suit ${eaterName}`;
    case 'unchecked':
      return 'Not checked for dislikes or heat until it’s unlocked';
  }
}

/** Describes `conflicts`, all of which have `cause`. */
function describeGroup(cause: string, conflicts: readonly EaterConflict[]): string {
  const requiredNames = listIngredientNames(conflicts.filter(({ isOptional }) => !isOptional));
  const optionalNames = listIngredientNames(conflicts).filter(
    (name) => !requiredNames.includes(name),
  );
  const advice = optionalNames.length > 0 ? `skip the optional ${formatList(optionalNames)}.` : '';
  if (requiredNames.length === 0) return advice ? `${cause}: ${advice}` : `${cause}.`;
  return `${cause}: this has ${formatList(requiredNames)}. ${capitalizeText(advice)}`.trimEnd();
}

/** Returns one line per eater and cause, and one for all unknown foods. */
export function describeConflicts(conflicts: readonly EaterConflict[]): string[] {
  const knownConflicts = sortConflicts(conflicts).filter(({ kind }) => kind !== 'unknown');
  const groups = Map.groupBy(knownConflicts, describeCause);
  const lines = Array.from(groups, ([cause, group]) => describeGroup(cause, group));
  const unknownNames = listIngredientNames(conflicts.filter(({ kind }) => kind === 'unknown'));
  return unknownNames.length > 0 ? [...lines, describeUnknownIngredients(unknownNames)] : lines;
}

/** Produces lines such as "Not for Mia: roasted peanuts", for a row of a list. */
export function describeConflictsBriefly(conflicts: readonly EaterConflict[]): string {
  const groups = Map.groupBy(sortConflicts(conflicts), (conflict) =>
    ['spice', 'unchecked', 'unknown', 'unsupported'].includes(conflict.kind)
      ? describeCause(conflict)
      : `Not for ${conflict.eaterName}`,
  );
  return Array.from(groups, ([prefix, group]) =>
    [prefix, listIngredientNames(group).join(', ')].filter(Boolean).join(': '),
  ).join('\n');
}
