import { expect, test } from 'vitest';
import { getFoodKey } from './get-food-key.ts';

test.each(['Scallion', 'green onions', 'spring onion'])(
  'maps the alias %s to scallions',
  (name) => {
    expect(getFoodKey(name)).toBe('scallions');
  },
);

test.each([
  ['large ripe tomatoes', 'tomatoes'],
  ['fresh basil, finely chopped', 'basil'],
  ['sliced fresh mozzarella', 'fresh mozzarella'],
])('ignores the descriptors of %s', (name, expected) => {
  expect(getFoodKey(name)).toBe(expected);
});

test.each([
  ['chocolate milk', 'milk'],
  ['strawberry milk', 'milk'],
  ['smoked almonds', 'almonds'],
  ['dried thyme', 'thyme'],
  ['ground ginger', 'ginger'],
  ['frozen broccoli', 'broccoli'],
  ['gluten-free spaghetti', 'spaghetti'],
  ['peppers', 'pepper'],
])('keeps %s apart from %s', (name, otherName) => {
  expect(getFoodKey(name)).not.toBe(getFoodKey(otherName));
});

test('normalizes a name that is not in the lookup', () => {
  expect(getFoodKey(' Fresh  Cloudberries ')).toBe('cloudberry');
});

test.each(['large', '???', '🍋'])('returns a non-empty key for %s', (name) => {
  expect(getFoodKey(name)).toBe(name);
});
