import { expect, it } from 'vitest';

import { formatInstructions, formatStepAmounts } from './format-step.ts';
import { scaleStrategy } from './scale-strategy.ts';
import { compileWithSteps } from './test/recipe-file.ts';

function formatDoubledStep(line: string, text = 'Heat the oil.') {
  const recipe = compileWithSteps([line], [{ text, uses: ['vegetable oil'] }]);
  const step = scaleStrategy(recipe, 'quickest', 8).steps[0]!;
  return {
    amountText: formatStepAmounts(recipe, step, 'us')[0]?.amountText,
    text: formatInstructions(recipe, step, 'us'),
  };
}

it.each([
  ['4 cups vegetable oil, for frying', '4 cups'],
  ['2 cups vegetable oil for deep-frying', '2 cups'],
  ['1 tbsp vegetable oil, for frying', '2 tbsp'],
  ['1 cup vegetable oil', '2 cups'],
])('shows "%s" as %s at twice the servings', (line, expected) => {
  expect(formatDoubledStep(line).amountText).toBe(expected);
});

it('scales every amount in the text of a step except the frying oil', () => {
  const { text } = formatDoubledStep(
    '2 cups vegetable oil, for frying',
    'Heat 2 cups of oil. Mix 2 cups water with 1 tbsp oil.',
  );

  expect(text).toBe('Heat 2 cups of oil. Mix 4 cups water with 2 tbsp oil.');
});
