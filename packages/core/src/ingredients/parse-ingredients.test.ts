import { describe, expect, it } from 'vitest';
import { getFoodKey } from '../foods/get-food-key.ts';
import { parseIngredients } from './parse-ingredients.ts';

/** Returns "quantity unit name" for each ingredient of `line`. */
function summarizeLine(line: string) {
  return parseIngredients(line).map(({ quantity, unit, name }) =>
    [quantity && Number(quantity.toFixed(3)), unit, name].filter(Boolean).join(' '),
  );
}

describe('numbers', () => {
  it.each([
    ['1<sup>1</sup>/<sub>2</sub> cups flour', '1.5 cup flour'],
    ['1¹⁄₂ cups flour', '1.5 cup flour'],
    ['³/₄ cup flour', '0.75 cup flour'],
    ['11/2 cups flour', '1.5 cup flour'],
    ['1/3rd cup oil', '0.333 cup oil'],
    ['3/4ths of a cup of oil', '0.75 cup oil'],
    ['a cup and a half of oats', '1.5 cup oats'],
    ['two and a quarter cups oats', '2.25 cup oats'],
    ['two-thirds cup oats', '0.667 cup oats'],
    ['a half-cup of oats', '0.5 cup oats'],
    ['twenty-four mussels', '24 mussels'],
    ['two hundred and fifty grams oats', '250 g oats'],
    ['1 000 g potatoes', '1000 g potatoes'],
    ['1 500 ml stock', '1500 ml stock'],
    ['1.000 g potatoes', '1000 g potatoes'],
    ['1.250 kg potatoes', '1.25 kg potatoes'],
    ['1,250 kg potatoes', '1.25 kg potatoes'],
    ['1 500 g bag spinach', '1 bag spinach'],
    ['4 150 g trout', '4 trout'],
    ['2-15 oz cans beans', '2 can beans'],
    ['1-400g tin beans', '1 can beans'],
    ['1-1/2 lb bag potatoes', '1 bag potatoes'],
    ['3 fluid ounces rum', '3 fl oz rum'],
  ])('reads "%s" as "%s"', (line, expected) => {
    expect(summarizeLine(line)).toEqual([expected]);
  });

  it('reads the package size after a hyphenated count', () => {
    expect(parseIngredients('2-15 oz cans beans')[0]?.packageSize).toEqual({
      quantity: 15,
      unit: 'oz',
    });
  });
});

describe('amounts in other positions', () => {
  it.each([
    ['Lentils - 200 g (~1 cup)', ['200 g Lentils']],
    ['1/2 cup sugar, plus 2 tbsp', ['0.625 cup sugar']],
    ['1/2 cup sugar + 2 tbsp', ['0.625 cup sugar']],
    ['1/2 cup (100 g) plus 2 tbsp sugar', ['0.625 cup sugar']],
    ['200 g flour, plus 2 tbsp for dusting', ['200 g flour', '2 tbsp flour']],
    ['2 eggs plus 1 for glazing', ['2 eggs', '1 eggs']],
    ['5 tbsp sugar (1/4 cup + 1 tbsp)', ['5 tbsp sugar']],
    ['1 inch ginger', ['1 piece ginger']],
    ['2 ea limes', ['2 limes']],
    ['1 clove, garlic', ['1 clove garlic']],
    ['3 cloves, crushed', ['3 cloves']],
  ])('reads "%s" as %j', (line, expected) => {
    expect(summarizeLine(line)).toEqual(expected);
  });
});

describe('several foods on a line', () => {
  it.each([
    ['2 tbsp oil + 1 tbsp butter', ['2 tbsp oil', '1 tbsp butter']],
    ['2 cups rice, 2 eggs', ['2 cup rice', '2 eggs']],
    ['1 onion, diced, and 2 carrots', ['1 onion', '2 carrots']],
    [
      '1 tsp each cumin, paprika, sesame seeds',
      ['1 tsp cumin', '1 tsp paprika', '1 tsp sesame seeds'],
    ],
    ['cumin, paprika (1 tsp each)', ['1 tsp cumin', '1 tsp paprika']],
    ['Dressing: 2 tbsp tahini, 1 lemon', ['2 tbsp tahini', '1 lemon']],
    ['cilantro, peanuts, fried egg', ['cilantro', 'peanuts', 'fried egg']],
    ['cilantro, peanuts, zorblax', ['cilantro', 'peanuts', 'zorblax']],
    ['Toppings: feta and olives', ['feta', 'olives']],
    ['salt and black pepper', ['salt', 'black pepper']],
    ['Kosher salt & freshly ground pepper, to taste', ['Kosher salt', 'pepper']],
  ])('splits "%s"', (line, expected) => {
    expect(summarizeLine(line)).toEqual(expected);
  });

  it.each([
    'Parsley, finely chopped',
    'Kale, chard or spinach',
    'Flour, for the chicken',
    'half and half',
    'stock, chicken',
    'garlic and herb cream cheese',
    'red and green bell peppers',
    '1 cup nuts, such as almonds, pecans and walnuts',
    '3 cups cooked rice, 1 cup dry rice',
    '1 egg, beaten with 1 tbsp milk',
    '2 cups diced onion, celery and carrot',
  ])('keeps "%s" as one ingredient', (line) => {
    expect(parseIngredients(line)).toHaveLength(1);
  });

  it('gives the remark of a list to each food', () => {
    const notes = parseIngredients('Mint, chopped peanuts, limes, to serve').map(
      ({ note }) => note,
    );
    expect(notes).toEqual(['to serve', 'chopped, to serve', 'to serve']);
  });
});

describe('food keys', () => {
  it.each([
    ['roasted, salted peanuts', 'roasted salted peanuts'],
    ['1 pepper, sliced', 'bell peppers'],
    ['1 tsp pepper', 'black pepper'],
    ['spaghetti, gluten-free', 'gluten-free spaghetti'],
    ['spaghetti gluten free', 'gluten-free spaghetti'],
    ['tomatoes (canned)', 'canned tomatoes'],
    ['400 g tomatoes, from a tin', 'canned tomatoes'],
    ['oregano, dried', 'dried oregano'],
    ['1 tsp ginger, ground', 'ground ginger'],
    ['2 cups rice, cooked', 'cooked rice'],
    ['3 tbsp oil (peanut)', 'peanut oil'],
    ['4 slices bacon, cooked', 'bacon'],
    ['100 g butter, frozen', 'butter'],
    ['boneless, skinless chicken breasts', 'chicken breasts'],
    ['4 chicken breasts (skinless and boneless)', 'chicken breasts'],
    ['4 chicken thighs, bone-in, skin-on', 'bone-in chicken thighs'],
    ['4 chicken thighs, bone-in and skin-on', 'bone-in chicken thighs'],
    ['Salt/pepper', 'salt and pepper'],
    ['1 lb gr beef', 'ground beef'],
    ['2 oxo cubes', 'bouillon'],
    ['2 tbsp Heinz ketchup', 'ketchup'],
  ])('merges "%s" with "%s"', (line, expectedName) => {
    expect(parseIngredients(line).map(({ name }) => getFoodKey(name))).toEqual([
      getFoodKey(expectedName),
    ]);
  });
});

describe('isOptional', () => {
  it.each([
    ['1 tsp sumac (optional)', true],
    ['Optional: 2 eggs', true],
    ['chopped parsley, if desired', true],
    ['2 tbsp peanuts (for garnish, optional)', true],
    ['crusty bread, to serve', true],
    ['8 flour tortillas, to serve', false],
    ['1 lb shrimp, peeled, if desired', false],
    ['2 salmon fillets (skin optional)', false],
    ['2 tbsp butter, plus more for serving (optional)', false],
  ])('of "%s" is %s', (line, expected) => {
    expect(parseIngredients(line)[0]?.isOptional).toBe(expected);
  });
});

it.each([
  ['1 tbsp fresh or 1 tsp dried oregano', '1 tbsp fresh oregano'],
  ['1 cup fresh or ¾ cup frozen green beans', '1 cup fresh green beans'],
  ['2 tsp coarse or 1¼ tsp fine salt, plus more', '2 tsp coarse salt'],
  ['2 large or 3 small red onions', '2 red onions'],
])('the first alternative of "%s" takes the noun of the second', (line, expected) => {
  expect(summarizeLine(line)).toEqual([expected]);
});

it.each([
  ['1 cup flour see note', '1 cup flour'],
  ['1 tsp sugar adjust to taste', '1 tsp sugar'],
  ['1 can corn dont drain', '1 can corn'],
  ['squeeze of tomato puree', 'tomato puree'],
  ['8 oz spaghetti broken in half', '8 oz spaghetti'],
])('the remark of "%s" needs no comma', (line, expected) => {
  expect(summarizeLine(line)).toEqual([expected]);
});
