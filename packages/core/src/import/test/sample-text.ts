import { parseRecipeText } from '../text/parse-recipe-text.ts';

export const LIST = ['1 cup rice', '2 cups stock'];
export const STEP = 'Simmer for 18 minutes.';
export const PILAF = { title: 'Rice pilaf', ingredientLines: LIST, stepTexts: [STEP] };

export function parseLines(...lines: string[]) {
  return parseRecipeText(lines.join('\n'));
}
