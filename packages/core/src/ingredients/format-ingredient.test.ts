import { describe, expect, it } from 'vitest';

import type { UnitSystem } from '../quantities/amount.ts';
import { getScaleFactor } from '../quantities/scale.ts';
import { formatIngredient, formatIngredientLine } from './format-ingredient.ts';
import { parseIngredientLine } from './parse-ingredient-line.ts';

function formatLine(line: string, scaleFactor: number, unitSystem: UnitSystem) {
  const { amountText, name } = formatIngredient(parseIngredientLine(line), {
    scaleFactor,
    unitSystem,
  });
  return `${amountText} ${name}`;
}

describe('formatIngredient', () => {
  it.each([
    ['125 g butter', 'metric', '125 g butter'],
    ['1,200 g potatoes', 'metric', '1200 g potatoes'],
    ['0,75 l broth', 'metric', '750 ml broth'],
    ['3/8 tsp allspice', 'us', '⅜ tsp allspice'],
    ['3 tsp cumin', 'metric', '3 tsp cumin'],
    ['1 1/4 lb cod', 'us', '1¼ lb cod'],
    ['20 oz gnocchi', 'us', '20 oz gnocchi'],
  ] as const)(
    'does not round "%s" at its own servings in %s units',
    (line, unitSystem, expected) => {
      expect(formatLine(line, 1, unitSystem)).toBe(expected);
    },
  );

  it('scales 200 g for 4 servings to 300 g for 6', () => {
    expect(formatLine('200 g pasta', getScaleFactor(4, 6), 'metric')).toBe('300 g pasta');
  });

  it('rounds a scaled mass to two significant figures', () => {
    expect(formatLine('125 g butter', 1.5, 'metric')).toBe('190 g butter');
  });

  it('triples two thirds of a cup to exactly two cups', () => {
    expect(formatLine('2/3 cup buttermilk', 3, 'us')).toBe('2 cups buttermilk');
  });

  it('restores the original amount after servings step down and back up', () => {
    const ingredient = parseIngredientLine('1 tsp salt');

    const amountTexts = [6, 1, 6].map(
      (servings) =>
        formatIngredient(ingredient, { scaleFactor: getScaleFactor(6, servings), unitSystem: 'us' })
          .amountText,
    );

    expect(amountTexts).toEqual(['1 tsp', '⅛ tsp', '1 tsp']);
  });

  it('scales both bounds of a range', () => {
    expect(formatLine('4-5 radishes', 2, 'us')).toBe('8–10 radishes');
  });

  it('does not scale a package size', () => {
    expect(formatLine('2 (13.5 oz) cans coconut milk', 0.5, 'us')).toBe(
      '1 (13.5 oz) can coconut milk',
    );
  });

  it('converts a package size', () => {
    expect(formatLine('1 (14 oz) can chickpeas', 2, 'metric')).toBe(
      '2 cans (400 g each) chickpeas',
    );
  });

  it.each([
    ['2 (15 oz) cans kidney beans', 4 / 3, '2⅔ cans (430 g each) kidney beans'],
    ['1 (15 oz) can kidney beans', 2 / 3, '⅔ can (430 g each) kidney beans'],
    ['4 (6 oz) salmon fillets', 1, '4 (170 g each) salmon fillets'],
  ])('says that the size of "%s" scaled by %d is that of each', (line, scaleFactor, expected) => {
    expect(formatLine(line, scaleFactor, 'metric')).toBe(expected);
  });

  it('scales an alternative amount', () => {
    expect(formatLine('1/2 cup (120 ml) cream', 3, 'us')).toBe('1½ cups (360 ml) cream');
  });

  it("puts an alternative amount first when it is in the user's unit system", () => {
    expect(formatLine('1 cup (125 g) flour', 1, 'metric')).toBe('125 g (1 cup) flour');
  });

  it.each([
    ['1 tomato', 2, '2 tomatoes'],
    ['2 bay leaves', 0.5, '1 bay leaf'],
    ['2 limes', 0.25, '½ lime'],
    ['1 red onion', 1.5, '1½ red onions'],
    ['2 green chillies', 0.5, '1 green chilli'],
    ['5 eggs', 0.25, '1 egg'],
    ['3 eggs', 0.5, '2 eggs'],
    ['1 jalapeño', 3, '3 jalapeños'],
    ['1 baby bok choy', 2, '2 baby bok choy'],
    ['1 rack of lamb', 2, '2 racks of lamb'],
  ])('inflects "%s" scaled by %d as "%s"', (line, scaleFactor, expected) => {
    expect(formatLine(line, scaleFactor, 'us')).toBe(expected);
  });

  it('leaves an ingredient without a quantity unscaled', () => {
    const formatted = formatIngredient(parseIngredientLine('salt, to taste'), {
      scaleFactor: 3,
      unitSystem: 'us',
    });

    expect(formatted).toEqual({ amountText: '', name: 'salt', note: 'to taste' });
  });

  it('scales an amount in the note', () => {
    const ingredient = parseIngredientLine('1 cup flour, plus 2 tbsp for dusting');

    expect(formatIngredient(ingredient, { scaleFactor: 2, unitSystem: 'us' }).note).toBe(
      'plus 4 tbsp for dusting',
    );
  });
});

describe('formatIngredientLine', () => {
  it.each([
    '2/3 cup buttermilk',
    '2 (13.5 oz) cans coconut milk',
    '1/2 (15 oz) can chickpeas',
    '1-2 (15 oz) cans chickpeas',
    '1 (3 lb) chicken',
    '1/2 cup (120 ml) cream',
    '4-5 large radishes, thinly sliced',
    '3 carrots (about 1 lb)',
    '4 salmon fillets (6 oz each)',
    'salt to taste',
  ])('formats "%s" as a line that parses to the same ingredient', (line) => {
    const ingredient = parseIngredientLine(line);

    expect(parseIngredientLine(formatIngredientLine(ingredient))).toEqual(ingredient);
  });
});

it('shows a small part of a package as its contents', () => {
  expect(formatLine('1 (16 oz) can tomatoes', 1 / 8, 'us')).toBe('2 oz tomatoes');
});
