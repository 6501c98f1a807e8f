import { expect, it } from 'vitest';
import { listFoods } from '../foods/list-foods.ts';
import { listProducts } from './list-products.ts';
import type { Product } from './product.ts';

const names = listProducts().map(([name]) => name);

function listNamesWhere(predicate: (product: Product) => unknown) {
  return listProducts().flatMap(([name, product]) => (predicate(product) ? name : []));
}

it('uses only canonical food names', () => {
  const foodNames = new Set(listFoods().map(({ name }) => name));
  expect(names.filter((name) => !foodNames.has(name))).toEqual([]);
});

it('lists each food once', () => {
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

it('has the weight of every purchase unit', () => {
  expect(
    listNamesWhere(({ purchaseUnit, gramsPerUnit }) => purchaseUnit && !gramsPerUnit[purchaseUnit]),
  ).toEqual([]);
});

it('has no shelf life above 180 days', () => {
  expect(listNamesWhere(({ shelfLifeDays }) => shelfLifeDays > 180)).toEqual([]);
});

it('has only salt, cooking oil and pepper always in stock', () => {
  expect(listNamesWhere(({ isAlwaysInStock }) => isAlwaysInStock)).toEqual([
    'olive oil',
    'vegetable oil',
    'cooking spray',
    'salt',
    'black pepper',
    'salt and pepper',
  ]);
});
