import { expect, it } from 'vitest';
import { listFoods } from '../foods/list-foods.ts';
import { findProduct } from '../products/find-product.ts';
import { getSubstituteFood } from './substitute-ingredient.ts';
import { SUBSTITUTION_RULES } from './substitution-table.ts';

const foodNames = SUBSTITUTION_RULES.flatMap(({ foods }) => foods.split(', '));
const substitutes = SUBSTITUTION_RULES.flatMap((rule) => rule.substitutes);

it('uses only canonical food names', () => {
  const canonicalNames = new Set(listFoods().map(({ name }) => name));
  expect(foodNames.filter((name) => !canonicalNames.has(name))).toEqual([]);
});

it('has one rule per food', () => {
  expect(foodNames).toEqual([...new Set(foodNames)]);
});

it('has only substitutes that the lookup knows', () => {
  expect(substitutes.filter((name) => !getSubstituteFood(name).mention.isKnown)).toEqual([]);
});

it('has product data for every substitute', () => {
  expect(substitutes.filter((name) => !findProduct(name))).toEqual([]);
});
