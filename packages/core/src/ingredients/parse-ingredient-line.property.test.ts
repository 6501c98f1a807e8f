import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatIngredient } from './format-ingredient.ts';
import { parseIngredientLine } from './parse-ingredient-line.ts';
import { parseIngredients } from './parse-ingredients.ts';

const RUN_OPTIONS = { seed: 20270109, numRuns: 2000 };
const FRAGMENTS = `0 1 12 999999 .001 1/2 1/0 ½ 0,75 1,200 - to x a half dozen cup g oz tsp can
  cloves large inch ( ) , / % of or plus each total chopped garlic milk constructor`.split(/\s+/);

const recipeLikeLine = fc
  .array(fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom(' ', ' ', '')))
  .map((pairs) => pairs.flat().join(''));
const anyLine = fc.oneof(recipeLikeLine, fc.string({ unit: 'binary' }));

it('returns a name for any text that is not blank', async () => {
  await fc.assert(
    fc.property(anyLine, (line) => {
      expect(parseIngredientLine(line).name === '').toBe(line.trim() === '');
    }),
    RUN_OPTIONS,
  );
});

it('splits any text that is not blank into named ingredients', async () => {
  await fc.assert(
    fc.property(
      anyLine.filter((line) => line.trim() !== ''),
      (line) => {
        expect(parseIngredients(line).map(({ name }) => name)).not.toContain('');
      },
    ),
    RUN_OPTIONS,
  );
});

it('returns a null or a positive finite quantity for any text', async () => {
  await fc.assert(
    fc.property(anyLine, (line) => {
      const { quantity } = parseIngredientLine(line);

      expect(quantity === null || (quantity > 0 && Number.isFinite(quantity))).toBe(true);
    }),
    RUN_OPTIONS,
  );
});

it('returns amounts that can be scaled and formatted for any text', async () => {
  await fc.assert(
    fc.property(anyLine, fc.constantFrom('us', 'metric'), (line, unitSystem) => {
      const { amountText } = formatIngredient(parseIngredientLine(line), {
        scaleFactor: 1 / 12,
        unitSystem,
      });

      expect(amountText).not.toMatch(/NaN|Infinity|undefined|null/);
    }),
    RUN_OPTIONS,
  );
});

it('ignores bullets, emoji and irregular whitespace', async () => {
  const marker = fc.constantFrom('', '-', '•', '*', '▢', '[ ]', '3.', '🥕', '✔️');
  const whitespace = fc.constantFrom(' ', '   ', '\t', '\u00a0', ' \r');
  await fc.assert(
    fc.property(marker, whitespace, (prefix, separator) => {
      const line = [prefix, '1', '1/2', 'cups', 'carrots,', 'grated', ''].join(separator);

      expect(parseIngredientLine(line)).toEqual(parseIngredientLine('1 1/2 cups carrots, grated'));
    }),
    RUN_OPTIONS,
  );
});
