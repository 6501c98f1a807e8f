// Usage: npm run recipes -- [slug...]
//        npm run recipes -- --json <servings> <us|metric>
import path from 'node:path';
import { parseArgs } from 'node:util';

import { servingsSchema } from '@weeknight/core/recipes/servings-schema.ts';
import { UNIT_SYSTEMS } from '@weeknight/core/quantities/amount.ts';
import { getEquipmentCount } from '@weeknight/core/recipes/equipment.ts';
import {
  MAX_SERVINGS,
  MIN_SERVINGS,
  type Recipe,
  STRATEGY_NAMES,
} from '@weeknight/core/recipes/recipe.ts';
import { validateRecipe } from '@weeknight/core/recipes/validate-recipe.ts';
import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import {
  listRecipeSlugs,
  loadContent,
  loadRecipe,
} from '@weeknight/server/catalog/load-content.ts';

import {
  checkOmissions,
  formatRecipe,
  formatSubstitutions,
  listDietsWithSubstitutions,
} from './format-recipe.ts';
import { LIBRARY_TARGETS } from './library-targets.ts';

interface CheckResult {
  slug: string;
  /** Null if the file could not be loaded. */
  recipe: Recipe | null;
  problems: string[];
}

async function checkRecipe(slug: string): Promise<CheckResult> {
  try {
    const recipe = await loadRecipe(CONTENT_DIRECTORY, slug);
    return { slug, recipe, problems: [...validateRecipe(recipe), ...checkOmissions(recipe)] };
  } catch (error) {
    return { slug, recipe: null, problems: [String(error).replaceAll('\n', '\n    ')] };
  }
}

/** A diet in parentheses needs a substitution. */
function summarizeRecipe(recipe: Recipe): string {
  const summaries = STRATEGY_NAMES.map((name) => {
    const { totalMinutes, equipment } = recipe.strategies[name];
    return `${name} ${totalMinutes} min, ${getEquipmentCount(equipment)} to wash`;
  });
  const diets = listDietsWithSubstitutions(recipe).map((diet) =>
    recipe.dietaryProfile.diets.includes(diet) ? diet : `(${diet})`,
  );
  return [...summaries, `spice ${recipe.spiceLevel}`, diets.join(' ') || 'no diet'].join(' | ');
}

function printResult({ slug, recipe, problems }: CheckResult): void {
  const status = problems.length === 0 ? 'ok  ' : 'FAIL';
  console.log(`${status} ${slug}${recipe ? `: ${summarizeRecipe(recipe)}` : ''}`);
  for (const problem of problems) console.log(`     ${problem}`);
}

function printTotals(recipes: Recipe[]): void {
  console.log('\nTotals of all files (count / target)');
  for (const { description, minCount, getCount } of LIBRARY_TARGETS) {
    const count = getCount(recipes);
    console.log(`${count >= minCount ? 'ok  ' : 'LOW '} ${count} / ${minCount} ${description}`);
  }
}

async function printChecks(fileNames: string[]): Promise<void> {
  const allSlugs = await listRecipeSlugs(CONTENT_DIRECTORY);
  const allResults = await Promise.all(allSlugs.map(checkRecipe));
  const selectedSlugs = fileNames.map((fileName) => path.basename(fileName, '.yaml'));
  const hasSelection = selectedSlugs.length > 0;
  const results = hasSelection ? await Promise.all(selectedSlugs.map(checkRecipe)) : allResults;
  const failureCount = results.filter(({ problems }) => problems.length > 0).length;

  for (const result of results) {
    printResult(result);
    if (hasSelection && result.recipe)
      for (const line of formatSubstitutions(result.recipe)) console.log(`     ${line}`);
  }
  printTotals(allResults.flatMap(({ recipe }) => recipe ?? []));
  console.log(`\n${results.length} checked, ${failureCount} with problems`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

async function printJson([servingsText, unitSystemText]: string[]): Promise<void> {
  const servings = Number(servingsText);
  const unitSystem = UNIT_SYSTEMS.find((name) => name === unitSystemText);
  if (!servingsSchema.isValidSync(servings) || !unitSystem) {
    console.error(
      `--json requires servings (${MIN_SERVINGS} to ${MAX_SERVINGS}) and "us" or "metric".`,
    );
    process.exitCode = 1;
    return;
  }
  for (const recipe of await loadContent(CONTENT_DIRECTORY))
    console.log(JSON.stringify(formatRecipe(recipe, servings, unitSystem)));
}

const { values, positionals } = parseArgs({
  options: { json: { type: 'boolean' } },
  allowPositionals: true,
});
await (values.json ? printJson(positionals) : printChecks(positionals));
