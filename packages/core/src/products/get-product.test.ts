import { expect, it } from 'vitest';
import { findProduct } from './find-product.ts';
import { getProduct } from './get-product.ts';

it.each([
  ['green onions', 'bunch'],
  ['reduced-sodium vegetable broth', 'carton'],
  ['Zorblax marinara sauce', 'jar'],
])('sells "%s" like the food that it names', (name, purchaseUnit) => {
  expect(findProduct(name)?.purchaseUnit).toBe(purchaseUnit);
});

it.each(['dried lemongrass', 'frozen mango', 'cooked quinoa', 'basil plant'])(
  'has no data for "%s", which is another form of a food',
  (name) => {
    expect(findProduct(name)).toBeUndefined();
  },
);

it.each([
  'coarse kosher salt',
  'freshly ground black pepper',
  'cracked black pepper',
  'extra-virgin olive oil',
])('counts on "%s" being in stock', (name) => {
  expect(getProduct(name).isAlwaysInStock).toBe(true);
});

it('does not count on a special salt being in stock', () => {
  expect(getProduct('zorblax salt').isAlwaysInStock).toBeUndefined();
});

it.each([
  ['berbere', { shelfLifeDays: 90, coversAnyAmount: true, purchaseUnit: 'jar' }],
  ['dried lemongrass', { shelfLifeDays: 90, coversAnyAmount: true, purchaseUnit: 'jar' }],
  ['frozen mango', { shelfLifeDays: 60, purchaseUnit: 'package' }],
  ['monkfish', { shelfLifeDays: 2 }],
  ['zorblax', { shelfLifeDays: 7 }],
])('estimates "%s" from its aisle', (name, expected) => {
  expect(getProduct(name)).toMatchObject(expected);
});
