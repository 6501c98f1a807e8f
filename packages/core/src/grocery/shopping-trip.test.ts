import { beforeAll, describe, expect, test } from 'vitest';
import { addCalendarDays } from '../time/calendar-date.ts';
import { describeLaterItems } from './describe-later-items.ts';
import { formatGroceryItem } from './format-grocery-item.ts';
import { buildToggleMutations } from './item-actions.ts';
import { describeItem, TestList } from './test/test-list.ts';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const INGREDIENTS_BY_WEEKDAY = [
  ['1 lb ground beef', '1 onion', '2 tomatoes'],
  ['1 lb cod', '1 lemon', '200 g orzo'],
  ['8 eggs', '1 onion', '1 (28 oz) can crushed tomatoes'],
  ['1 lb chicken thighs', '1 lb broccoli', '1 cup rice'],
  ['1 lb ground beef', '1 head romaine', '8 corn tortillas'],
  ['8 oz mushrooms', '340 g penne', '1 bunch basil'],
  ['1 lb shrimp', '2 limes', '1 cup rice'],
];

function planDays(list: TestList, firstDayOffset: number, dayCount: number) {
  for (let dayOffset = firstDayOffset; dayOffset < firstDayOffset + dayCount; dayOffset++)
    list.planIngredients(INGREDIENTS_BY_WEEKDAY[dayOffset % 7]!, dayOffset);
}

/** Checks `itemCount` items one at a time, as a user does. */
function checkItems(list: TestList, itemCount = Infinity) {
  for (const description of list.describeItemsToBuy().slice(0, itemCount))
    list.toggleItem(description);
}

function listLaterTexts(list: TestList) {
  return list.list.laterItems.map((item) => describeItem(item));
}

/** Plans two weeks on Monday, March 1. */
function createPlannedList() {
  const list = new TestList();
  planDays(list, 0, 14);
  return list;
}

function createShoppedList() {
  const list = createPlannedList();
  checkItems(list);
  return list;
}

describe('a perishable', () => {
  test.each([
    { line: '500 g ground beef', dayOffset: 6, expected: [] },
    { line: '500 g ground beef', dayOffset: 7, expected: ['Ground beef, 500 g'] },
    { line: '1 head lettuce', dayOffset: 7, expected: [] },
    { line: '1 head lettuce', dayOffset: 8, expected: ['Lettuce, 1 head'] },
    { line: '500 g ground beef', dayOffset: null, expected: [] },
  ])('$line at day offset $dayOffset leaves $expected under "Later"', (example) => {
    const list = new TestList();
    list.planIngredients([example.line], example.dayOffset);
    expect(listLaterTexts(list)).toEqual(example.expected);
  });

  test('for the next week is not merged into the item of this week', () => {
    const list = new TestList();
    list.planIngredients(['500 g ground beef', '1 onion'], 0);
    list.planIngredients(['500 g ground beef', '1 onion'], 7);
    expect(list.describeItems()).toEqual(['Onions, 2', 'Ground beef, 500 g']);
  });
});

describe.each(WEEKDAYS)('a household that plans two weeks ahead and shops every %s', (weekday) => {
  /** Returns what is to buy on each morning after a trip, and what each evening's entry lacks. */
  function simulateWeeks(topUpDayIndex: number | null) {
    const list = new TestList();
    const weekdayIndex = WEEKDAYS.indexOf(weekday);
    planDays(list, weekdayIndex, 14);
    list.advanceDays(weekdayIndex);
    const arrivedItems = [];
    const missingFoodKeys = [];
    for (let dayCount = 0; dayCount < 21; dayCount++) {
      const dayIndex = dayCount % 7;
      if (dayIndex === 0 && dayCount > 0) planDays(list, 7, 7);
      if (dayIndex === 0) checkItems(list);
      if (dayIndex < 6) arrivedItems.push(...list.describeItemsToBuy());
      if (dayIndex === topUpDayIndex) {
        list.planIngredients(['200 g halloumi'], 0);
        list.toggleItem('Halloumi, 200 g');
      }
      const needs = [...list.list.items, ...list.list.laterItems]
        .filter((item) => !item.checked)
        .flatMap((item) => item.needs.filter((need) => need.group.date === list.today));
      missingFoodKeys.push(...needs.map((need) => need.foodKey));
      list.advanceDays(1);
    }
    return { arrivedItems, missingFoodKeys };
  }

  describe.each([null, 3, 6])('with a top-up at day index %s', (topUpDayIndex) => {
    let result: ReturnType<typeof simulateWeeks>;
    beforeAll(() => {
      result = simulateWeeks(topUpDayIndex);
    });

    test('gets no new item in the five days after a trip', () => {
      expect(result.arrivedItems).toEqual([]);
    });

    test('has every food by the date of its entry', () => {
      expect(result.missingFoodKeys).toEqual([]);
    });
  });
});

describe('after a trip', () => {
  test('the next week joins the list on the sixth day', () => {
    const list = createShoppedList();
    list.advanceDays(6);
    expect(listLaterTexts(list)).toEqual(['Shrimp, 450 g']);
  });

  test.each([5, 6])('no need of tomorrow is under "Later" after %d days', (dayCount) => {
    const list = createShoppedList();
    list.advanceDays(dayCount);
    const tomorrow = addCalendarDays(list.today, 1);
    const needs = list.list.laterItems.flatMap((item) => item.needs);
    expect(needs.filter((need) => need.group.date! <= tomorrow)).toEqual([]);
  });

  test('a new entry within nine days is listed at once', () => {
    const list = createShoppedList();
    list.advanceDays(3);
    list.planIngredients(['200 g quinoa'], 9);
    expect(list.describeItemsToBuy()).toEqual(['Quinoa, 1 bag']);
  });

  test('checking the item of a new entry that shares a deferred food leaves nothing to buy', () => {
    const list = createShoppedList();
    list.advanceDays(3);
    list.planIngredients(['1 cup rice'], 9);
    checkItems(list);
    expect(list.describeItemsToBuy()).toEqual([]);
  });

  test('checking an item under "Later" lists no other', () => {
    const list = createShoppedList();
    list.advanceDays(2);
    list.applyMutations(buildToggleMutations(list.list.laterItems[0]!, list));
    list.advanceDays(1);
    expect(list.describeItemsToBuy()).toEqual([]);
  });

  test('no item arrives in the five days after an early trip', () => {
    const list = createShoppedList();
    list.planIngredients(['200 g quinoa'], 16);
    list.advanceDays(4);
    for (const item of list.list.laterItems.filter(({ foodKey }) => foodKey !== 'quinoa'))
      list.applyMutations(buildToggleMutations(item, list));
    list.advanceDays(5);
    expect(list.describeItemsToBuy()).toEqual([]);
  });

  test('an item that the store lacked is the only one to buy', () => {
    const list = createPlannedList();
    checkItems(list, -1);
    list.advanceDays(1);
    expect(list.describeItemsToBuy()).toEqual(['Crushed tomatoes, 2 cans']);
  });

  test('an item under "Later" names its date although that is less than a week away', () => {
    const list = createShoppedList();
    list.advanceDays(5);
    const item = list.list.laterItems.find(({ foodKey }) => foodKey === 'cod')!;
    expect(formatGroceryItem(item, 'us').detailText).toBe('for Mar\u00a09');
  });
});

test('a few checks on a long list defer nothing', () => {
  const list = createPlannedList();
  checkItems(list, 3);
  list.advanceDays(2);
  expect(list.describeItemsToBuy()).toContain('Cod, 450 g');
});

test('checking the only item of a list defers nothing', () => {
  const list = new TestList();
  list.planIngredients(['1 lemon'], 0);
  list.planIngredients(['1 lb cod'], 7);
  checkItems(list);
  list.advanceDays(3);
  expect(list.describeItemsToBuy()).toEqual(['Cod, 450 g']);
});

test('a trip for a few days does not shorten the deferral of the next trip', () => {
  const list = new TestList();
  planDays(list, 0, 4);
  checkItems(list);
  list.advanceDays(4);
  planDays(list, 0, 14);
  checkItems(list);
  list.advanceDays(5);
  expect(list.describeItemsToBuy()).toEqual([]);
});

describe('with an offline device', () => {
  function createDevices() {
    const list = createPlannedList();
    return { list, offlineDevice: Object.assign(list.clone(), { deviceId: 'device-b' }) };
  }

  test('the checks of both devices add up to a trip', () => {
    const { list, offlineDevice } = createDevices();
    for (const [index, description] of list.describeItemsToBuy().entries())
      (index % 2 === 0 ? list : offlineDevice).toggleItem(description);
    list.applyMutations(offlineDevice.appliedMutations, { deviceId: 'device-b' });
    list.advanceDays(5);
    expect(list.describeItemsToBuy()).toEqual([]);
  });

  test('a top-up that has not seen the trip lists nothing', () => {
    const { list, offlineDevice } = createDevices();
    checkItems(list);
    offlineDevice.advanceDays(2);
    offlineDevice.toggleItem('Shrimp, 450 g');
    list.advanceDays(3);
    list.applyMutations(offlineDevice.appliedMutations, { deviceId: 'device-b' });
    expect(list.describeItemsToBuy()).toEqual([]);
  });
});

describe('describeLaterItems', () => {
  test.each([
    [0, '12 items for dinners from Mar 8. They start joining your list on Sunday.'],
    [5, '12 items for dinners from Mar 8. They start joining your list tomorrow.'],
  ])('%d days after a trip is "%s"', (dayCount, expected) => {
    const list = createShoppedList();
    list.advanceDays(dayCount);
    expect(describeLaterItems(list.list, list.today)).toBe(expected);
  });

  test.each([
    [['1 lb cod'], '1 item for dinners from Mar 15. It joins your list on Mar 9.'],
    [['2 eggs', '1 onion'], '2 items for dinners from Mar 15. They join your list on Saturday.'],
  ])('for %j in two weeks is "%s"', (lines, expected) => {
    const list = new TestList();
    list.planIngredients(lines, 14);
    expect(describeLaterItems(list.list, list.today)).toBe(expected);
  });
});
