import { describe, expect, test } from 'vitest';
import { deriveDietaryProfile } from './derive-dietary-profile.ts';
import { DIETS } from './diets.ts';

function deriveProfile(...names: string[]) {
  return deriveDietaryProfile(names.map((name) => ({ name })));
}

describe('allergens', () => {
  test.each([
    ['pesto', 'tree-nut'],
    ['pesto', 'milk'],
    ['satay sauce', 'peanut'],
    ['soy sauce', 'wheat'],
    ['Worcestershire sauce', 'fish'],
    ['Caesar dressing', 'fish'],
    ['Thai red curry paste', 'shellfish'],
    ['hummus', 'sesame'],
    ['mayonnaise', 'egg'],
  ])('%s contains %s', (name, expected) => {
    expect(deriveProfile(name).allergens).toContain(expected);
  });

  test.each([
    'nutmeg',
    'butternut squash',
    'eggplant',
    'coconut milk',
    'water chestnuts',
    'oyster mushrooms',
    'butter beans',
    'buckwheat',
    'cream of tartar',
  ])('%s has no allergens', (name) => {
    expect(deriveProfile(name)).toMatchObject({ allergens: [], unknownIngredientNames: [] });
  });

  test.each([
    ['butter or olive oil', ['milk']],
    ['peanut or vegetable oil', ['peanut']],
    ['walnut sourdough', ['tree-nut', 'wheat']],
    ['peanuts, butter', ['peanut', 'milk']],
  ])('%s has the union of its foods', (name, expected) => {
    expect(deriveProfile(name).allergens).toEqual(expected);
  });
});

describe('diets', () => {
  test('plants without gluten satisfy every diet', () => {
    expect(deriveProfile('rice', 'tofu', 'tamari').diets).toEqual(DIETS);
  });

  test.each([
    ['honey', ['vegan']],
    ['pearl barley', ['gluten-free']],
    ['parmesan', ['vegan', 'dairy-free']],
    ['anchovies', ['vegetarian', 'vegan']],
    ['chicken stock', ['vegetarian', 'vegan', 'pescatarian']],
    ['turkey meat', ['vegetarian', 'vegan', 'pescatarian']],
    ['hake steaks', ['vegetarian', 'vegan']],
    ['lard', ['vegetarian', 'vegan', 'pescatarian', 'no-pork']],
    ['gelatin', ['vegetarian', 'vegan', 'pescatarian', 'no-pork']],
  ])('%s violates %j', (name, expected) => {
    const { diets } = deriveProfile('rice', name);
    expect(DIETS.filter((diet) => !diets.includes(diet))).toEqual(expected);
  });
});

describe('dietary claims', () => {
  test('a claim removes only the components that it names', () => {
    expect(deriveProfile('gluten-free egg noodles').allergens).toEqual(['egg']);
  });

  test.each(['vegan butter', 'vegan sausages', 'vegan kimchi'])('%s is vegan', (name) => {
    expect(deriveProfile(name).diets).toContain('vegan');
  });

  test('a dairy substitute has the allergens of its usual bases', () => {
    expect(deriveProfile('dairy-free yogurt').allergens).toEqual(['tree-nut', 'soy']);
  });

  test('a second claim removes the allergen of a substitute', () => {
    expect(deriveProfile('nut-free vegan pesto').allergens).toEqual(['soy']);
  });

  test('claims that a comma separates both apply', () => {
    expect(deriveProfile('egg-free, gluten-free egg noodles').allergens).toEqual(['soy']);
  });

  test('a claim ends at a conjunction', () => {
    expect(deriveProfile('dairy-free yogurt and sour cream').allergens).toContain('milk');
  });
});

describe('unknown ingredients', () => {
  test('an unknown ingredient is named and clears the diets', () => {
    expect(deriveProfile('eggs', 'secret sauce')).toMatchObject({
      diets: [],
      allergens: ['egg'],
      unknownIngredientNames: ['secret sauce'],
    });
  });

  test.each([
    'chicken kiev',
    'breaded cod',
    'garlic sauce',
    'lemon tart',
    'potato salad',
    'marula oil',
    'tempura shrimp',
    'zorblax and lettuce',
    '',
  ])('"%s" is unknown', (name) => {
    expect(deriveProfile(name).unknownIngredientNames).toEqual([name]);
  });

  test.each([
    'massaman beef',
    'Amatriciana Penne',
    'GOMAE SPINACH',
    'zorblax chicken',
    'Zorblax® ice cream',
    'velveted chicken',
    'zorblaxly rice',
    '2eggs flour',
  ])('the unlisted word before the food of "%s" makes it unknown', (name) => {
    expect(deriveProfile(name).unknownIngredientNames).toEqual([name]);
  });

  test.each([
    'apple crumble',
    'lemon bars',
    'crab balls',
    'jam tarts',
    'custard slices',
    'vanilla slices',
    'caramel slices',
    'potato rings',
    'spinach triangles',
    'onion straws',
    'lemon pepper wings',
    'crumble topping',
  ])('"%s" ends in no form of its food, and is unknown', (name) => {
    expect(deriveProfile(name).unknownIngredientNames).toEqual([name]);
  });

  test.each([
    'Korean beef',
    'Thai-style chicken wings',
    'Szechuan green beans',
    'Cajun catfish',
    'crispy scallops',
    'creamy mushrooms',
    'country style steak',
    'skillet potatoes',
    'twice-baked potatoes',
  ])('"%s" is cooked in a style, and is unknown', (name) => {
    expect(deriveProfile(name).unknownIngredientNames).toEqual([name]);
  });

  test.each([
    'honey garlic chicken',
    'sesame noodles',
    'garlic mushrooms',
    'chicken marsala',
    'zucchini parmesan',
    'ham loaf',
    'tuna pasta',
    'liver and onions',
    'beef with broccoli',
  ])('the foods of "%s" form a dish, which is unknown', (name) => {
    expect(deriveProfile(name).unknownIngredientNames).toEqual([name]);
  });

  test.each([
    'carrot sticks',
    'fennel fronds',
    'cheddar slices',
    'pickle slices',
    'mozzarella balls',
    'pork loin medallions',
    'ramen noodle nests',
  ])('"%s" ends in a form of its food, and is known', (name) => {
    expect(deriveProfile(name).unknownIngredientNames).toEqual([]);
  });

  test.each(['halibut fish', 'spinach linguine', 'lobster stock', 'peach yogurt', 'maple bacon'])(
    'the foods of "%s" form one product, which is known',
    (name) => {
      expect(deriveProfile(name).unknownIngredientNames).toEqual([]);
    },
  );

  test.each(['creamed potatoes', 'crusted tomatoes', 'chocolatine', 'paprikka chicken'])(
    '"%s" is not corrected to a plain food',
    (name) => {
      expect(deriveProfile(name).unknownIngredientNames).toEqual([name]);
    },
  );

  test.each([
    'Salanova lettuce',
    'Foster Farms® boneless chicken breasts',
    'Scottish salmon',
    'Thai rice noodles',
    'spicy pork sausages',
    'creamy almond butter',
    'diagonally scored zucchini',
    'cold water',
    'Kerrygold butter',
    'red chili sauce',
    'cashew paste',
  ])('the brand, variety or form of "%s" is known', (name) => {
    expect(deriveProfile(name).unknownIngredientNames).toEqual([]);
  });

  test.each([
    ['worchestershire sauce', 'fish'],
    ['wallnut oil', 'tree-nut'],
    ['mozarella', 'milk'],
  ])('the misspelled "%s" contains %s', (name, expected) => {
    expect(deriveProfile(name)).toMatchObject({
      allergens: [expected],
      unknownIngredientNames: [],
    });
  });

  test('an unknown first alternative does not borrow the noun of the second', () => {
    expect(deriveProfile('zorblax or smoked tofu').unknownIngredientNames).toEqual(['zorblax']);
  });

  test('alternative varieties of one food are known', () => {
    expect(deriveProfile('red or yellow onions').unknownIngredientNames).toEqual([]);
  });

  test('the recognized part of an unknown name contributes its allergens', () => {
    expect(deriveProfile('walnut surprise').allergens).toEqual(['tree-nut']);
  });

  test('varieties, cuts and numbers do not make a name unknown', () => {
    expect(
      deriveProfile('thick skin-on wild salmon pieces', '85% lean ground beef')
        .unknownIngredientNames,
    ).toEqual([]);
  });
});
