import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatStepText } from './format-step-text.ts';

describe('scaling', () => {
  it('scales an amount but not a duration or a temperature', () => {
    const text = 'Stir in 150 ml stock; bake 12 minutes at 200 C';

    expect(formatStepText(text, { scaleFactor: 2, unitSystem: 'metric' })).toBe(
      'Stir in 300 ml stock; bake 12 minutes at 200 C',
    );
  });

  it.each([
    ['Pour in 3 1/2 cups water.', 'Pour in 7 cups water.'],
    ['Add 2 to 3 tablespoons oil.', 'Add 4–6 tbsp oil.'],
    ['Add 1/2 cup (120 ml) cream.', 'Add 1 cup (240 ml) cream.'],
    ['Grate 1 clove garlic.', 'Grate 2 cloves garlic.'],
    ['Add 1 can tomatoes.', 'Add 2 cans tomatoes.'],
    ['Add 2 (15 oz) cans beans.', 'Add 4 (15 oz) cans beans.'],
    ['Add 1 14.5-ounce can tomatoes.', 'Add 2 14.5-ounce cans tomatoes.'],
    ['Add 1 x 8 oz. block of tofu.', 'Add 2 x 8 oz. blocks of tofu.'],
    ['Add 1/2 tsp each salt and pepper.', 'Add 1 tsp each salt and pepper.'],
    ['Spoon over 2 tbsp pan juices.', 'Spoon over 4 tbsp pan juices.'],
    [
      'Sear in 1 tbsp oil until brown on each side.',
      'Sear in 2 tbsp oil until brown on each side.',
    ],
  ])('doubles "%s"', (text, expected) => {
    expect(formatStepText(text, { scaleFactor: 2, unitSystem: 'us' })).toBe(expected);
  });

  it.each([
    'Drain a 14.5 oz can of tomatoes.',
    'Open one (15 oz) can.',
    'The other 2 can wait.',
    'Step 1 can be done ahead.',
    'Use a 2-quart saucepan.',
    'Grease a 12-cup muffin tin.',
    'Oil a 9x13-inch dish.',
    'Add the broth 1 cup at a time.',
    'Spoon 2 tbsp salsa onto each tortilla.',
    'Cut into 8 slices and put 2 in the pan.',
    'Roast at 425°F for 10-12 minutes.',
  ])('does not scale "%s"', (text) => {
    expect(formatStepText(text, { scaleFactor: 2, unitSystem: 'us' })).toBe(text);
  });
});

describe('conversion', () => {
  it.each([
    ['Add 1/2 cup water and 2 tbsp oil.', 'Add 120 ml water and 2 tbsp oil.'],
    ['Heat the oven to 425°F.', 'Heat the oven to 220°C.'],
    ['Bake at 350 degrees for an hour.', 'Bake at 180°C for an hour.'],
    ['Bake at 350°F (175°C).', 'Bake at 350°F (175°C).'],
    ['Preheat oven to 375.', 'Preheat oven to 190°C.'],
    ['Bake 25 min at 400 until brown.', 'Bake 25 min at 200°C until brown.'],
    ['Bake at 350 (175°C).', 'Bake at 350 (175°C).'],
    ['Roast until reduced to 300 ml.', 'Roast until reduced to 300 ml.'],
    ['Turn the dough 90 degrees.', 'Turn the dough 90 degrees.'],
    ['Cut into 1-inch cubes.', 'Cut into 2.5 cm cubes.'],
    ['Cut into 1 1/2-inch lengths.', 'Cut into 4 cm lengths.'],
    ['Slice 1/4 inch thick.', 'Slice 6 mm thick.'],
    ['Oil a 9x13-inch dish.', 'Oil a 23x33 cm dish.'],
    ['Drain a 14-ounce can.', 'Drain a 400 g can.'],
    ['Drain 2 (14 oz) cans.', 'Drain 2 (400 g) cans.'],
  ])('formats "%s" in metric', (text, expected) => {
    expect(formatStepText(text, { scaleFactor: 1, unitSystem: 'metric' })).toBe(expected);
  });

  it.each([
    ['Bake at 200 C.', 'Bake at 400°F.'],
    ['Heat to 200C/180C fan/400F.', 'Heat to 200C/180C fan/400F.'],
    ['Cut into 2cm cubes.', 'Cut into ¾ inch cubes.'],
    ['Add 680g beef.', 'Add 1½ lb beef.'],
  ])('formats "%s" in US units', (text, expected) => {
    expect(formatStepText(text, { scaleFactor: 1, unitSystem: 'us' })).toBe(expected);
  });

  it.each([
    ['165°F', 'metric', '74°C'],
    ['160°F', 'metric', '72°C'],
    ['130-135°F', 'metric', '55–58°C'],
    ['63°C', 'us', '146°F'],
  ] as const)('rounds the doneness temperature %s up', (text, unitSystem, expected) => {
    expect(formatStepText(text, { scaleFactor: 1, unitSystem })).toBe(expected);
  });
});

it('returns any text without numbers unchanged', async () => {
  const textWithoutNumbers = fc
    .string({ unit: 'binary' })
    .map((text) => text.replace(/\p{N}/gu, ''));
  await fc.assert(
    fc.property(textWithoutNumbers, (text) => {
      expect(formatStepText(text, { scaleFactor: 3, unitSystem: 'metric' })).toBe(text);
    }),
    { seed: 20270109 },
  );
});

it.each([
  ['Beat 1 large egg with 2 egg yolks.', 'Beat 2 large eggs with 4 egg yolks.'],
  ['Crack 1 egg into each well.', 'Crack 1 egg into each well.'],
  ['Top each bowl with 1 egg.', 'Top each bowl with 1 egg.'],
  ['Serve with 4 lemon wedges.', 'Serve with 4 lemon wedges.'],
])('doubles only the counts of whole foods in "%s"', (text, expectedText) => {
  expect(formatStepText(text, { scaleFactor: 2, unitSystem: 'us' })).toBe(expectedText);
});
