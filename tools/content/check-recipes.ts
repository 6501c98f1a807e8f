// Usage: npm run recipes -- [slug...]
import path from 'node:path';

import { getEquipmentCount } from '@weeknight/core/recipes/equipment.ts';
import { type Recipe, STRATEGY_NAMES } from '@weeknight/core/recipes/recipe.ts';
import { validateRecipe } from '@weeknight/core/recipes/validate-recipe.ts';
import { listRecipeSlugs, loadRecipe } from '@weeknight/server/catalog/load-content.ts';

import { CONTENT_DIRECTORY } from './content-directory.ts';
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
    return { slug, recipe, problems: validateRecipe(recipe) };
  } catch (error) {
    return { slug, recipe: null, problems: [String(error).replaceAll('\n', '\n    ')] };
  }
}

function summarizeRecipe({ strategies, dietaryProfile }: Recipe): string {
  const summaries = STRATEGY_NAMES.map((name) => {
    const { totalMinutes, equipment } = strategies[name];
    return `${name} ${totalMinutes} min, ${getEquipmentCount(equipment)} to wash`;
  });
  return [...summaries, dietaryProfile.diets.join(' ') || 'no diet'].join(' | ');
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

const allSlugs = await listRecipeSlugs(CONTENT_DIRECTORY);
const allResults = await Promise.all(allSlugs.map(checkRecipe));
const selectedSlugs = process.argv.slice(2).map((argument) => path.basename(argument, '.yaml'));
const results =
  selectedSlugs.length > 0 ? await Promise.all(selectedSlugs.map(checkRecipe)) : allResults;
const failureCount = results.filter(({ problems }) => problems.length > 0).length;

results.forEach(printResult);
printTotals(allResults.flatMap(({ recipe }) => recipe ?? []));
console.log(`\n${results.length} checked, ${failureCount} with problems`);
process.exitCode = failureCount > 0 ? 1 : 0;
