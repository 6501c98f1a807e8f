import { describe, expect, it } from 'vitest';

import { parseIngredientLine } from './parse-ingredient-line.ts';

describe('quantity and unit', () => {
  it.each([
    ['2/3 cup buttermilk', 2 / 3, 'cup', 'buttermilk'],
    ['3/8 tsp allspice', 0.375, 'tsp', 'allspice'],
    ['1½ Tbsp. honey', 1.5, 'tbsp', 'honey'],
    ['1-1/2 cups milk', 1.5, 'cup', 'milk'],
    ['one and a half cups rice', 1.5, 'cup', 'rice'],
    ['a 1/2 cup of farro', 0.5, 'cup', 'farro'],
    ['40 grams pepitas', 40, 'g', 'pepitas'],
    ['2 tesapoons cumin', 2, 'tsp', 'cumin'],
    ['1 Tablepoon oil', 1, 'tbsp', 'oil'],
    ['2 tarragon leaves', 2, null, 'tarragon leaves'],
    ['20 tampons regular', 20, null, 'tampons regular'],
    ['2 limes', 2, null, 'limes'],
    ['250ml oat milk', 250, 'ml', 'oat milk'],
    ['3 red onions', 3, null, 'red onions'],
    ['0,75 l broth', 0.75, 'l', 'broth'],
    ['1,200 g potatoes', 1200, 'g', 'potatoes'],
    ['6 fl. oz. kefir', 6, 'fl oz', 'kefir'],
    ['1 lb 4 oz brisket', 1.25, 'lb', 'brisket'],
    ['1/2 cup plus 2 tbsp semolina', 0.625, 'cup', 'semolina'],
    ['7 garlic cloves', 7, 'clove', 'garlic'],
    ['9 thyme sprigs', 9, 'sprig', 'thyme'],
    ['7 whole cloves', 7, null, 'whole cloves'],
    ['2 strip steaks', 2, null, 'strip steaks'],
    ['2 T-bone steaks', 2, null, 'T-bone steaks'],
    ['3 big spoons of tahini', 3, 'spoonful', 'tahini'],
    ['2 table spoons honey', 2, 'tbsp', 'honey'],
    ['1 tea spoon salt', 1, 'tsp', 'salt'],
    ['pinch of sumac', 1, 'pinch', 'sumac'],
    ['3-inch piece galangal', 1, 'piece', 'galangal'],
    ['juice of 2 grapefruits', 2, null, 'grapefruits'],
  ])('parses "%s"', (line, quantity, unit, name) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, unit, name });
  });

  it.each(['4-5 radishes', '4 – 5 radishes', '4 to 5 radishes', 'four or five radishes'])(
    'parses the range in "%s"',
    (line) => {
      expect(parseIngredientLine(line)).toMatchObject({
        quantity: 4,
        quantityMax: 5,
        name: 'radishes',
      });
    },
  );
});

describe('typed grocery items', () => {
  it.each([
    ['500g rice', 500, 'g', 'rice'],
    ['rice 500g', 500, 'g', 'rice'],
    ['milk x2', 2, null, 'milk'],
    ['2x milk', 2, null, 'milk'],
    ['2lemons', 2, null, 'lemons'],
    ['lemons 3', 3, null, 'lemons'],
    ['eggs (12)', 12, null, 'eggs'],
    ['a dozen eggs', 12, null, 'eggs'],
    ['half a dozen eggs', 6, null, 'eggs'],
    ['tuna: 2 cans', 2, 'can', 'tuna'],
    ['bottle of wine', 1, 'bottle', 'wine'],
    ['1 gallon 2% milk', 1, 'gallon', '2% milk'],
  ])('parses "%s"', (line, quantity, unit, name) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, unit, name });
  });

  it.each([
    '2% milk',
    '7up',
    '00 flour',
    '80/20 ground beef',
    'five spice powder',
    '6 pack of beer',
    'half and half',
    'can opener',
    'diapers size 4',
    'ready to eat salad',
    '500g',
    '豆腐',
    '🥑',
  ])('keeps "%s" whole as the name', (line) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity: null, unit: null, name: line });
  });

  it('returns an empty name for blank text', () => {
    expect(parseIngredientLine(' \t').name).toBe('');
  });
});

describe('secondary amounts', () => {
  it.each([
    '2 (13.5 oz) cans coconut milk',
    '2 cans (13.5 oz) coconut milk',
    'two 13.5-ounce cans of coconut milk',
    '2 x 13.5oz tins coconut milk',
    '2 cans coconut milk (13.5 oz each)',
  ])('reads the package size of "%s"', (line) => {
    expect(parseIngredientLine(line)).toMatchObject({
      quantity: 2,
      unit: 'can',
      packageSize: { quantity: 13.5, unit: 'oz' },
      name: 'coconut milk',
    });
  });

  it('reads a measure before a container as one package', () => {
    expect(parseIngredientLine('410g can peaches')).toMatchObject({
      quantity: 1,
      unit: 'can',
      packageSize: { quantity: 410, unit: 'g' },
    });
  });

  it.each(['1/2 cup (120 ml) cream', '1/2 cup/120ml cream', '1/2 cup cream (about 120 ml)'])(
    'reads the alternative amount of "%s"',
    (line) => {
      expect(parseIngredientLine(line)).toMatchObject({
        quantity: 0.5,
        alternativeAmount: { quantity: 120, unit: 'ml' },
        name: 'cream',
        note: null,
      });
    },
  );
});

describe('name and note', () => {
  it.each([
    ['2 large turnips, thinly sliced', 'turnips', 'large, thinly sliced'],
    ['5 tbsp finely chopped fresh chervil', 'fresh chervil', 'finely chopped'],
    ['1 cup peeled and diced jicama', 'jicama', 'peeled, diced'],
    [
      '7 boneless, skinless chicken thighs, trimmed',
      'boneless, skinless chicken thighs',
      'trimmed',
    ],
    ['1 cup kale, chard or spinach', 'kale, chard or spinach', null],
    ['1 leek, washed and sliced', 'leek', 'washed and sliced'],
    ['1 tsp sumac (optional)', 'sumac', 'optional'],
    ['chili crisp for serving', 'chili crisp', 'for serving'],
  ])('splits "%s"', (line, name, note) => {
    expect(parseIngredientLine(line)).toMatchObject({ name, note });
  });

  it.each([
    ['3 cups crushed tomatoes', 'crushed tomatoes'],
    ['3 cans diced tomatoes', 'diced tomatoes'],
    ['5 tsp toasted sesame oil', 'toasted sesame oil'],
    ['5 cups cooked quinoa', 'cooked quinoa'],
    ['5 tsp dried dill', 'dried dill'],
  ])('keeps the word that identifies the product in "%s"', (line, expected) => {
    expect(parseIngredientLine(line).name).toBe(expected);
  });
});

describe('aisle', () => {
  it.each([
    ['1 cup milk', 'Dairy and Eggs'],
    ['2 tomatoes', 'Produce'],
    ['2 cans tomatoes', 'Cans and Jars'],
    ['2 widgets', 'Other'],
  ])('assigns "%s" to %s', (line, expected) => {
    expect(parseIngredientLine(line).aisle).toBe(expected);
  });
});

it('puts a can of lentils in Cans and Jars', () => {
  expect(parseIngredientLine('2 (15 oz) cans lentils').aisle).toBe('Cans and Jars');
});

it('a leading purpose is a note, not the name', () => {
  expect(parseIngredientLine('To serve: peanuts')).toMatchObject({
    name: 'peanuts',
    note: 'to serve',
  });
});

it('reads an amount between the name and its note', () => {
  expect(parseIngredientLine('Leeks 200 g, sliced')).toMatchObject({
    name: 'Leeks',
    quantity: 200,
    unit: 'g',
    note: 'sliced',
  });
});

it('drops "some", which states no amount', () => {
  expect(parseIngredientLine('some grated parm')).toMatchObject({ name: 'parm', note: 'grated' });
});
