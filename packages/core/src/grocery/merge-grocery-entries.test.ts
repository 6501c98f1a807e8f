import { beforeEach, describe, expect, it } from 'vitest';
import { AISLES } from '../ingredients/aisles.ts';
import { buildCheckMutation } from './item-mutations.ts';
import { createRecipe, TestList } from './test/test-list.ts';

let list: TestList;
beforeEach(() => {
  list = new TestList();
});

describe('merging the ingredients of two recipes', () => {
  it.each([
    ['converts volumes', '1 cup milk', '250 ml milk', ['Milk, 490 ml']],
    ['converts masses', '1 lb rice', '600 g rice', ['Rice, 1.1 kg']],
    ['adds unitless counts', '1 leek', '3 leeks', ['Leeks, 4']],
    ['merges aliases', '2 scallions', '3 green onions', ['Scallions, 5']],
    ['keeps a sum of spoons in spoons', '1 tbsp honey', '3 tsp honey', ['Honey, 2 tbsp']],
    ['converts spoons that join another volume', '2 tbsp milk', '100 ml milk', ['Milk, 130 ml']],
    ['rounds a count up after the sum', '1/2 lemon', '1/4 lemon', ['Lemon, 1']],
    [
      'does not round up floating-point error',
      '1/3 bunch dill',
      '2/3 bunch dill',
      ['Dill, 1 bunch'],
    ],
    ['absorbs an ingredient without a quantity into a count', 'limes', '2 limes', ['Limes, 2']],
    [
      'separates mass from volume',
      '90 g yogurt',
      '2 tbsp yogurt',
      ['Yogurt, 90 g', 'Yogurt, 2 tbsp'],
    ],
    [
      'separates count units',
      '3 cloves garlic',
      '1 head garlic',
      ['Garlic, 3 cloves', 'Garlic, 1 head'],
    ],
    [
      'separates fresh from dried',
      '1 tbsp basil',
      '1 tsp dried basil',
      ['Basil, 1 tbsp', 'Dried basil, 1 tsp'],
    ],
    [
      'adds equal packages',
      '1 (400 g) can chickpeas',
      '2 (400 g) cans chickpeas',
      ['Chickpeas (400 g each), 3 cans'],
    ],
    [
      'separates package sizes',
      '1 (400 g) can chickpeas',
      '1 (800 g) can chickpeas',
      ['Chickpeas (400 g each), 1 can', 'Chickpeas (800 g each), 1 can'],
    ],
  ])('%s: %s + %s', (_behavior, firstLine, secondLine, expected) => {
    list.addPlannedItems(firstLine);
    list.addPlannedItems(secondLine);
    expect(list.describeItems()).toEqual(expected);
  });

  it('keeps both source recipes', () => {
    list.addPlannedItems('1 leek');
    list.addPlannedItems('3 leeks');
    expect(list.getItem('Leeks, 4').sourceRecipeIds).toEqual(['recipe-0', 'recipe-1']);
  });

  it('shows the sum in US units', () => {
    list.addPlannedItems('1 cup milk');
    list.addPlannedItems('250 ml milk');
    expect(list.describeItems('us')).toEqual(['Milk, 2 cups']);
  });
});

describe('manual items', () => {
  it.each([
    ['125 g butter', 'Butter, 125 g'],
    ['1 gallon milk', 'Milk, 1 gallon'],
    ['1/2 watermelon', 'Watermelon, ½'],
    ['2 milk', 'Milk, 2'],
    ['12 large eggs', 'Eggs (large), 12'],
    ['4-5 radishes', 'Radishes, 5'],
    ['foil', 'Foil'],
  ])('shows "%s" as typed in both unit systems', (line, expected) => {
    list.addManualItems(line);
    expect([...list.describeItems('metric'), ...list.describeItems('us')]).toEqual([
      expected,
      expected,
    ]);
  });

  it('names a merged item in the words that the user typed', () => {
    list.addPlannedItems('2 scallions');
    list.addManualItems('3 spring onions');
    expect(list.describeItems()).toEqual(['Spring onions, 5']);
  });
});

describe('following the plan', () => {
  it('scales to the planned servings', () => {
    list.acceptReview([list.planRecipe(createRecipe('orzo', ['180 g orzo'], 3), 5)]);
    expect(list.describeItems()).toEqual(['Orzo, 300 g']);
  });

  it('buys the upper bound of a scaled range', () => {
    list.setServings(list.addPlannedItems('4-5 radishes'), 8);
    expect(list.describeItems()).toEqual(['Radishes, 10']);
  });

  it('merges a recipe that is planned on two dates', () => {
    const recipe = createRecipe('dal', ['150 g lentils']);
    list.acceptReview([list.planRecipe(recipe), list.planRecipe(recipe)]);
    expect(list.describeItems()).toEqual(['Lentils, 300 g']);
  });

  it('subtracts the share of a deleted plan entry', () => {
    const recipe = createRecipe('dal', ['150 g lentils']);
    const firstSource = list.planRecipe(recipe);
    list.acceptReview([firstSource, list.planRecipe(recipe)]);
    list.deletePlanEntry(firstSource.planEntryId);
    expect(list.describeItems()).toEqual(['Lentils, 150 g']);
  });

  it('shows an increase of a checked item as an unchecked remainder', () => {
    const planEntryId = list.addPlannedItems('200 g feta');
    list.toggleItem('Feta, 200 g');
    list.setServings(planEntryId, 6);
    expect(list.describeItems()).toEqual(['Feta, 100 g', '[x] Feta, 200 g']);
  });
});

describe('order', () => {
  it('sorts by aisle, then by name', () => {
    list.addManualItems('milk', 'lemons', 'butter', 'apples');
    expect(list.describeItems()).toEqual(['Apples', 'Lemons', 'Butter', 'Milk']);
  });

  it('keeps the mass and the volume of one food adjacent under different aliases', () => {
    list.addManualItems('50 g green onions', 'lemons', '2 tbsp scallions');
    expect(list.describeItems()).toEqual(['Green onions, 50 g', 'Scallions, 2 tbsp', 'Lemons']);
  });

  it('keeps the index and id of an item when it is checked', () => {
    list.addManualItems('apples', 'lemons');
    const ids = list.listItems().map((item) => item.id);
    list.toggleItem('Apples');
    expect(list.listItems().map((item) => item.id)).toEqual(ids);
  });

  it('applies the saved aisle order', () => {
    list.addManualItems('frozen peas', 'foil');
    const otherAisles = AISLES.filter((aisle) => aisle !== 'Frozen');
    list.applyMutations([{ type: 'setAisleOrder', aisleOrder: [...otherAisles, 'Frozen'] }]);
    expect(list.describeItems()).toEqual(['Foil', 'Frozen peas']);
  });

  it('appends aisles that the saved order lacks', () => {
    list.addManualItems('apples', 'foil');
    list.applyMutations([{ type: 'setAisleOrder', aisleOrder: ['Household'] }]);
    expect(list.describeItems()).toEqual(['Foil', 'Apples']);
  });

  it('applies an aisle correction to entries that are added later', () => {
    list.applyMutations([{ type: 'setFoodAisle', foodKey: 'milk', aisle: 'Drinks' }]);
    list.addManualItems('milk');
    expect(list.getItem('Milk').aisle).toBe('Drinks');
  });

  it('puts an unknown food in Other', () => {
    list.addManualItems('zorblax');
    expect(list.getItem('Zorblax').aisle).toBe('Other');
  });
});

it('reports the user and time of the latest edit', () => {
  list.addManualItems('1 lemon', '2 lemons');
  list.applyMutations([buildCheckMutation(list.getItem('Lemons, 3'), true)], {
    userId: 'user-b',
    editedAt: 900,
  });
  expect(list.getItem('[x] Lemons, 3')).toMatchObject({ updatedBy: 'user-b', updatedAt: 900 });
});
