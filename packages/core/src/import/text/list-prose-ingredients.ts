import { createReferenceMatcher } from '../../diets/create-reference-matcher.ts';
import { findProseFoods } from '../../diets/find-prose-foods.ts';
import { findFood } from '../../foods/find-food.ts';
import { NUMBER_PATTERN } from '../../quantities/parse-number.ts';
import { UNIT_PATTERN } from '../../quantities/unit-names.ts';
import { buildAlternation } from '../../text/word-lists.ts';

const COUNT_WORD = buildAlternation(
  'one two three four five six eight ten twelve half-an? a-couple-of a-few an?',
);
/** The words that end the name of a food in a sentence. */
const STOP_WORD = buildAlternation(`
  and or to in into with for then until till on onto over at that which so now the an? if when as
  from together minutes? mins? hours? seconds? degrees bowl pan pot skillet dish tray sheet
  overnight before after while by through without using again gently slowly quickly briefly
`);
const AMOUNT = String.raw`(?:${NUMBER_PATTERN}(?:-\d+)?|${COUNT_WORD}\b)(?: ?${UNIT_PATTERN}\.?)?`;
const NAME = String.raw`(?: (?!${STOP_WORD}\b)[a-zà-ÿ'’-]+){1,5}`;
const MEASURED_FOOD_PATTERN = new RegExp(String.raw`(?<![\w/.-])${AMOUNT}${NAME}`, 'gi');

/**
 * Lists the ingredients of a recipe without a list: each measured food in its author's words, then
 * the other foods that `sentences` name.
 */
export function listProseIngredients(
  sentences: string[],
): Record<'measured' | 'unmeasured', string[]> {
  const measured = sentences
    .flatMap((sentence) => sentence.match(MEASURED_FOOD_PATTERN) ?? [])
    .filter((phrase) => (findFood(phrase)?.aisle ?? 'Household') !== 'Household');
  const unmeasured = new Set<string>();
  let isListed = createReferenceMatcher(measured);
  for (const sentence of sentences) {
    for (const { token, mention } of findProseFoods(sentence, ({ food }) => food.isNeverListed)) {
      if (isListed(token)) continue;
      unmeasured.add(mention.isOptional ? `${mention.name} (optional)` : mention.name);
      isListed = createReferenceMatcher([...measured, ...unmeasured]);
    }
  }
  return { measured, unmeasured: [...unmeasured] };
}
