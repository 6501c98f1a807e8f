import { expect, test } from 'vitest';
import { findFood } from './find-food.ts';

test.each([
  ['milk', 'Dairy and Eggs'],
  ['basil', 'Produce'],
  ['dried basil', 'Spices'],
  ['toilet paper', 'Household'],
  ['frozen mango', 'Frozen'],
  ['tinned peaches', 'Cans and Jars'],
])('puts %s in %s', (name, expected) => {
  expect(findFood(name)?.aisle).toBe(expected);
});

test.each([
  ['JALAPENO', 'jalapeños'],
  ['creme fraiche', 'crème fraîche'],
  ['half & half', 'half-and-half'],
  ['bay leaf', 'bay leaves'],
])('normalizes the spelling of %s', (name, expected) => {
  expect(findFood(name)?.name).toBe(expected);
});

test.each([
  ['spring onion', 'scallions'],
  ['aubergine', 'eggplant'],
  ['double cream', 'heavy cream'],
  ['mince', 'ground beef'],
])('resolves the alias %s', (name, expected) => {
  expect(findFood(name)?.name).toBe(expected);
});

test.each([
  ['natural peanut butter', 'peanut butter'],
  ['coconut milk', 'coconut milk'],
  ['homemade chicken stock', 'chicken broth'],
  ['egg noodles', 'egg noodles'],
  ['cream of tartar', 'cream of tartar'],
])('prefers the longest name in %s', (name, expected) => {
  expect(findFood(name)?.name).toBe(expected);
});

test('prefers the head noun among matches of equal length', () => {
  expect(findFood('walnut bread')?.name).toBe('bread');
});

test('ignores foods after a preposition', () => {
  expect(findFood('sardines in olive oil')?.name).toBe('sardines');
});

test('distinguishes peppers from pepper', () => {
  expect(findFood('peppers')?.name).toBe('bell peppers');
  expect(findFood('pepper')?.name).toBe('black pepper');
});

test.each([
  ['cold water', true],
  ['ice cubes', true],
  ['sparkling water', false],
  ['distilled water', false],
])('sets isNeverListed of %s to %s', (name, expected) => {
  expect(findFood(name)?.isNeverListed).toBe(expected);
});

test.each([
  ['chicken thighs', 'chicken'],
  ['chicken broth', null],
  ['vegan sausages', null],
  ['duck breasts', 'game'],
])('sets mainProtein of %s to %s', (name, expected) => {
  expect(findFood(name)?.mainProtein).toBe(expected);
});

test.each(['', 'large', 'flux capacitor', 'constructor'])('returns null for "%s"', (name) => {
  expect(findFood(name)).toBeNull();
});
