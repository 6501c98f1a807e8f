import { describe, expect, test } from 'vitest';
import { parseIngredients } from '../ingredients/parse-ingredients.ts';
import { deriveDietaryProfile } from './derive-dietary-profile.ts';
import { listMissingFoods } from './list-missing-foods.ts';

function deriveProfile(lines: string[], stepText = '', title = '') {
  return deriveDietaryProfile(lines.flatMap(parseIngredients), { title, stepTexts: [stepText] });
}

describe('ingredient lines', () => {
  test.each([
    ['3 tbsp oil (peanut)', 'peanut'],
    ['stock (shrimp)', 'shellfish'],
    ['olives, stuffed with anchovies', 'fish'],
    ['2 tbsp oil + 1 tbsp butter', 'milk'],
    ['1 tsp each cumin, paprika, sesame seeds', 'sesame'],
    ['cilantro, peanuts, fried egg', 'egg'],
    ['1 tsp cornstarch, mixed with 1 tbsp soy sauce', 'soy'],
    ['1 cup whole or almond milk', 'milk'],
    ['9 oz mushroom or cheese ravioli', 'wheat'],
  ])('"%s" requires %s', (line, expected) => {
    expect(deriveProfile([line]).allergens).toContain(expected);
  });

  test.each([
    ['2 tbsp olive oil or butter', 'butter'],
    ['2 cups vegetable or chicken stock', 'chicken stock'],
    ['2 tbsp coconut aminos (sub soy sauce)', 'soy sauce'],
    ['1 cup rice milk (or milk)', 'milk'],
    ['1 tbsp maple syrup (honey works too)', 'honey'],
    ['2 tbsp peanuts (optional)', 'peanuts'],
  ])('"%s" names %s as optional only', (line, name) => {
    expect(deriveProfile([line]).mentions).toMatchObject([{ name, isOptional: true }]);
  });

  test.each([
    '2 tbsp oil (not butter)',
    '1 piece ginger, the size of a walnut',
    'salt, a sprinkle',
  ])('the note of "%s" names no food', (line) => {
    expect(deriveProfile([line]).mentions).toEqual([]);
  });

  test.each([
    '1 lb kibbeh lamb',
    '4 tonkatsu pork cutlets',
    '1 lb floured cod',
    '1 lb coconut shrimp',
    '4 scotch eggs',
    '1 lb chicken tenders, breaded',
    '4 cod fillets (battered)',
    '2 cups broccoli (tempura)',
    '1 lb chicken, Zorblax style',
    '1 lb beef, Korean style',
    '1 lb chicken pieces, crunchy',
    '1 can sardines, in zorblax sauce',
    '1 (15 oz) can chili',
    '1 can Hormel chili',
    '1 tin chilli',
    '2 cups homemade chili',
    '2 cups chana masala',
    '1 can chana masala',
    '1 pouch rajma masala',
    '400 g paneer masala',
  ])('"%s" is a prepared food, and is not gluten-free', (line) => {
    expect(deriveProfile([line]).diets).not.toContain('gluten-free');
  });

  test.each(['1 tbsp chana masala', '20 g chana masala', 'garam masala, to taste'])(
    '"%s" is a spice blend, and is known',
    (line) => {
      expect(deriveProfile([line]).unknownIngredientNames).toEqual([]);
    },
  );

  test.each([
    '4 slices bacon, fried and crumbled',
    '1 cup quinoa, prerinsed',
    '2 apples (such as Zorblax)',
    '1 can tomatoes (I use Zorblax)',
    '1 onion, grated on the large holes of an ancient box grater',
  ])('the remark of "%s" leaves the food known', (line) => {
    expect(deriveProfile([line]).unknownIngredientNames).toEqual([]);
  });

  test('a claim covers the example in the note', () => {
    expect(deriveProfile(['8 oz gluten-free pasta (I use penne)']).diets).toContain('gluten-free');
  });
});

describe('steps and title', () => {
  test.each([
    ['Stir in the shrimp and serve.', 'shellfish'],
    ['Tip in the prawns.', 'shellfish'],
    ['Add a can of tuna.', 'fish'],
    ['Butter the dish.', 'milk'],
    ['Spoon into a serving dish and top with peanuts.', 'peanut'],
    ['Finish with sesame oil.', 'sesame'],
  ])('"%s" requires %s', (stepText, expected) => {
    expect(deriveProfile(['1 cup butter beans', 'oil'], stepText).allergens).toEqual([expected]);
  });

  test.each([
    ['Serve with bread.', 'bread'],
    ['Sprinkle with feta, if you like.', 'feta'],
    ['You can also add chicken.', 'chicken'],
  ])('"%s" suggests %s', (stepText, name) => {
    expect(deriveProfile(['1 cup lentils'], stepText)).toMatchObject({
      allergens: [],
      mentions: [{ name, isOptional: true }],
    });
  });

  test.each([
    ['1 can coconut milk', 'Pour in the milk.'],
    ['8 oz rice vermicelli', 'Drain the noodles.'],
    ['2 cups basil', 'Spoon the pesto on top.'],
    ['1 can black beans', 'Fry the burgers.'],
    ['1 cauliflower', 'Pulse until it resembles coarse breadcrumbs.'],
    ['2 potatoes', 'Shape into walnut-sized balls and turn with a fish slice.'],
    ['1 cup sugar', 'Cream the sugar until pale.'],
    ['1 cup rice', 'Toast the rice without butter.'],
  ])('with "%s", "%s" names no other food', (line, stepText) => {
    expect(deriveProfile([line], stepText).mentions).toEqual([]);
  });

  test('butter in a step is not the listed peanut butter', () => {
    expect(deriveProfile(['2 tbsp peanut butter'], 'Melt the butter.').allergens).toContain('milk');
  });

  test('a meat that only the title names is required', () => {
    expect(deriveProfile(['1 tbsp cumin'], '', 'Cumin Lamb').diets).not.toContain('vegetarian');
  });

  test.each(['Vegan Tuna Salad', 'Dry Rub for Chicken', 'Cauliflower Steaks'])(
    'the title "%s" requires no animal',
    (title) => {
      expect(deriveProfile(['1 cauliflower'], '', title).diets).toContain('vegan');
    },
  );
});

describe('unknown foods in steps', () => {
  const LINES = ['1 lb chicken', '1 cup rice', '1 lime', '2 garlic cloves'];

  test.each([
    'Top with zorblax.',
    'Top each bowl with a spoonful of zorblax and serve.',
    'Garnish with lime, zorblax and garlic.',
    'Stir in 2 tbsp zorblax.',
    'Add the zorblax and cook for 2 minutes.',
    'Spoon a little zorblax on top.',
    'Marinate the chicken in zorblax for an hour.',
    'Whisk together the lime and zorblax.',
    'Garnish: zorblax',
    'Heat the zorblax in a pan.',
    'Fry the zorblax until crisp.',
    'Cook the zorblax according to the packet.',
    'Simmer the chicken in zorblax.',
    'Add the chicken along with the zorblax.',
  ])('"%s" requires an unknown food', (stepText) => {
    expect(deriveProfile(LINES, stepText)).toMatchObject({
      diets: [],
      unknownIngredientNames: ['zorblax'],
    });
  });

  test.each([
    ['Serve with zorblax.', 'zorblax'],
    ['Serve over the rice with some zorblax sauce.', 'zorblax sauce'],
    ['Sprinkle with zorblax, if you like.', 'zorblax'],
    ['Serve with potato salad.', 'potato salad'],
  ])('"%s" suggests the unknown %s', (stepText, name) => {
    expect(deriveProfile(LINES, stepText).mentions.filter(({ isKnown }) => !isKnown)).toMatchObject(
      [{ name, isOptional: true }],
    );
  });

  test.each([
    'Pour in the garlic mixture.',
    'Serve with the lime sauce.',
    'Add the marinated chicken.',
    'Add the rice and sauté.',
    'Stir in the lime, scraping the pan.',
    'Spread evenly with an offset spatula.',
    'Serve on a warm platter.',
    'Heat the broiler.',
    'Heat the oven to 400°F.',
    'Heat the air fryer.',
    'Fry the chicken in batches.',
    'To make the zorblax, pound the garlic. Top with the zorblax.',
  ])('"%s" names no unknown food', (stepText) => {
    expect(deriveProfile(LINES, stepText).mentions.filter(({ isKnown }) => !isKnown)).toEqual([]);
  });

  test.each([
    ['Stir in a spoon of Hellmann’s at the end.', ['Hellmann’s']],
    ['Add 2 cups Prego.', ['Prego']],
    ['Top with Planters.', ['Planters']],
    ['Add the Tilda rice.', []],
    ['Decorate with a daisy.', []],
  ])('a brand without its food in "%s" is the unknown %j', (stepText, expected) => {
    expect(deriveProfile(LINES, stepText).unknownIngredientNames).toEqual(expected);
  });

  test('a step may name a listed food by its brand', () => {
    expect(
      deriveProfile(['2 tbsp Kerrygold butter'], 'Melt the Kerrygold.').unknownIngredientNames,
    ).toEqual([]);
  });

  test('a step does not repeat an unknown ingredient', () => {
    expect(
      deriveProfile(['2 tbsp zorblax paste'], 'Add the zorblax.').unknownIngredientNames,
    ).toEqual(['zorblax paste']);
  });

  test.each([
    ['Chicken with Zorblax', 'Top with zorblax.', ['zorblax']],
    ['Chicken Zorblax', 'Pour the zorblax over the rice.', []],
  ])('under the title "%s", "%s" requires the unknown foods %j', (title, stepText, expected) => {
    expect(deriveProfile(LINES, stepText, title).unknownIngredientNames).toEqual(expected);
  });

  test('a misspelled food in a step has its allergens', () => {
    expect(deriveProfile(LINES, 'Top with mozarella.').allergens).toEqual(['milk']);
  });
});

describe('listMissingFoods', () => {
  test.each([
    [
      ['1 cup rice'],
      'Fry the shrimp with the garlic. Add the shrimp to the rice.',
      ['shrimp', 'garlic'],
    ],
    [['2 cups chicken stock'], 'Poach the chicken in the stock.', ['chicken']],
    [['1 cup rice'], 'Boil in water with salt, pepper and oil.', []],
    [['1 cup rice'], 'Serve with naan.', []],
    [['1 lemon', '8 oz penne', '2 oz pecorino'], 'Toss the pasta with lemon juice and cheese.', []],
  ])('with %j, "%s" lacks %j', (lines, stepText, expected) => {
    expect(listMissingFoods(lines.flatMap(parseIngredients), [stepText])).toEqual(expected);
  });
});
