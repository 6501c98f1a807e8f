import { getFoodKey } from '../foods/get-food-key.ts';
import type { Ingredient, ParsedIngredient } from '../ingredients/ingredient.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { toBaseAmount } from '../quantities/units.ts';
import type { RecipeFileStep } from './recipe-file-schema.ts';
import type { Step, StepIngredient } from './recipe.ts';

type ProblemReporter = (value: string, reason: string) => void;

/** Returns `part` divided by `whole`, or null if their units cannot be converted. */
function computeFraction(part: ParsedIngredient, whole: Ingredient): number | null {
  if (part.quantity === null) return 1;
  if (whole.quantity === null) return null;
  const partAmount = toBaseAmount({ quantity: part.quantity, unit: part.unit });
  const wholeAmount = toBaseAmount({ quantity: whole.quantity, unit: whole.unit });
  if (partAmount.unit !== wholeAmount.unit) return null;
  // Twelve figures drop the floating-point error of the unit conversion.
  return Number((partAmount.quantity / wholeAmount.quantity).toPrecision(12));
}

function resolveIngredients(
  lines: string[],
  ingredients: Ingredient[],
  reportProblem: ProblemReporter,
): StepIngredient[] {
  return lines.flatMap((line) => {
    const part = parseIngredientLine(line);
    const keys = [getFoodKey(line), getFoodKey(part.name)];
    const [ingredient] = keys.flatMap((key) =>
      ingredients.filter((candidate) => candidate.key === key),
    );
    const fraction = ingredient ? computeFraction(part, ingredient) : null;
    if (!ingredient) reportProblem(line, 'is not in ingredients');
    else if (fraction === null)
      reportProblem(line, `cannot be converted to the listed unit (${ingredient.unit ?? 'none'})`);
    else if (fraction > 1) reportProblem(line, 'exceeds the listed quantity');
    else return [{ key: ingredient.key, fraction }];
    return [];
  });
}

function resolveDependencies(
  labels: string[],
  earlierSteps: RecipeFileStep[],
  reportProblem: ProblemReporter,
): number[] {
  return labels.flatMap((label) => {
    const index = earlierSteps.findIndex((step) => step.label === label);
    if (index >= 0) return [index + 1];
    reportProblem(label, 'is not the label of an earlier step');
    return [];
  });
}

/** Resolves the names and labels in `fileSteps`. `problems` lists each unresolved reference. */
export function compileSteps(
  fieldName: string,
  fileSteps: RecipeFileStep[],
  ingredients: Ingredient[],
): { steps: Step[]; problems: string[] } {
  const problems: string[] = [];
  const steps = fileSteps.map((step, index): Step => {
    const createReporter =
      (field: string): ProblemReporter =>
      (value, reason) => {
        problems.push(
          `${fieldName}[${index}].${field} (step "${step.label}"): "${value}" ${reason}`,
        );
      };
    return {
      order: index + 1,
      label: step.label,
      text: step.text,
      activeSeconds: step.activeSeconds,
      timerSeconds: step.timerSeconds ?? null,
      equipment: step.equipment ?? [],
      ingredients: resolveIngredients(step.uses ?? [], ingredients, createReporter('uses')),
      dependsOn: resolveDependencies(
        step.dependsOn ?? [],
        fileSteps.slice(0, index),
        createReporter('dependsOn'),
      ),
      prepSeconds: step.prepSeconds,
      batchServings: step.batchServings,
      continuesBatch: step.continuesBatch,
    };
  });
  return { steps, problems };
}
