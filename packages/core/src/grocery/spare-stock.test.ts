import { expect, test } from 'vitest';
import { deriveSpareStock } from './spare-stock.ts';
import { TestList } from './test/test-list.ts';

const TOMORROW = '2027-03-02';

/** Buys a bunch of 60 g for an entry of tomorrow that uses half. */
function buyCilantro() {
  const list = new TestList();
  const entryId = list.planIngredients(['1/2 bunch cilantro']);
  list.buyAllItems();
  return { list, entryId };
}

function getSpareGrams(list: TestList, ignoredDates: string[] = []) {
  return deriveSpareStock(list.rows, list.resolveRecipe, list.today, ignoredDates).get('cilantro')
    ?.quantity;
}

test('the part of a purchase that no entry needs is spare', () => {
  expect(getSpareGrams(buyCilantro().list)).toBe(30);
});

test('the purchase of a removed entry is spare in full', () => {
  const { list, entryId } = buyCilantro();
  list.updateEntry(entryId, { deleted: true });
  expect(getSpareGrams(list)).toBe(60);
});

test('an upcoming entry on an ignored date reserves nothing', () => {
  expect(getSpareGrams(buyCilantro().list, [TOMORROW])).toBe(60);
});

test('a past entry on an ignored date has used its part', () => {
  const { list } = buyCilantro();
  list.advanceDays(2);
  expect(getSpareGrams(list, [TOMORROW])).toBe(30);
});

test('an expired purchase is not spare', () => {
  const { list } = buyCilantro();
  list.advanceDays(8);
  expect(getSpareGrams(list)).toBeUndefined();
});
