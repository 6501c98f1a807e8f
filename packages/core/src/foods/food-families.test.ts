import { expect, it } from 'vitest';
import { findFood } from './find-food.ts';
import { findFamilyName, isInFamily, suggestFamilyNames } from './food-families.ts';

it.each([
  ['shiitakes', 'mushrooms'],
  ['porcini', 'mushrooms'],
  ['kalamata olives', 'olives'],
  ['coconut milk', 'coconut'],
  ['cod fillets', 'fish'],
  ['scallions', 'onions'],
  ['cannellini beans', 'beans'],
  ['dijon mustard', 'mustard'],
  ['smoked salmon', 'salmon'],
  ['coleslaw mix', 'cabbage'],
])('%s is in the family %s', (name, familyName) => {
  expect(isInFamily(findFood(name)!, familyName)).toBe(true);
});

it.each([
  ['olive oil', 'olives'],
  ['peanut butter', 'butter'],
  ['fish sauce', 'fish'],
  ['green beans', 'beans'],
  ['sweet potatoes', 'potatoes'],
  ['corn tortillas', 'corn'],
  ['cherry tomatoes', 'cherries'],
  ['crushed tomatoes', 'fresh tomatoes'],
  ['black pepper', 'bell peppers'],
  ['pumpkin seeds', 'squash'],
])('%s is not in the family %s', (name, familyName) => {
  expect(isInFamily(findFood(name)!, familyName)).toBe(false);
});

it.each([
  ['Mushroom', 'mushrooms'],
  ['courgettes', 'zucchini'],
  ['peas', 'peas'],
  ['weeknights', null],
])('finds the family of "%s"', (text, expectedName) => {
  expect(findFamilyName(text)).toBe(expectedName);
});

it('suggests a family before its foods', () => {
  expect(suggestFamilyNames('coco', 3)[0]).toBe('coconut');
});
