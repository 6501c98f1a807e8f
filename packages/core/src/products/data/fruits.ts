import type { ProductGroup } from '../product.ts';

export const FRUITS: ProductGroup[] = [
  {
    shelfLifeDays: 14,
    purchaseUnit: 'count',
    foods: {
      lemons: { count: 100, wedge: 12, slice: 10 },
      limes: { count: 67, wedge: 8, slice: 8 },
      'oranges, blood oranges': { count: 180, cup: 180 },
      'apples, granny smith apples, honeycrisp apples, gala apples': { count: 180, cup: 120 },
    },
  },
  {
    shelfLifeDays: 5,
    purchaseUnit: 'count',
    foods: {
      avocados: { count: 170, cup: 150 },
      bananas: { count: 120, cup: 225 },
      plantains: { count: 250, cup: 150 },
      mangoes: { count: 300, cup: 165 },
      'peaches, nectarines, pears': { count: 170, cup: 155 },
      pineapple: { count: 900, cup: 165 },
    },
  },
  // Juice and zest are bought as the fruit, whose weight here is its yield.
  {
    shelfLifeDays: 14,
    isLiquid: true,
    purchaseUnit: 'lemon',
    sourceFoodName: 'lemons',
    foods: { 'lemon juice': { lemon: 46, count: 46, cup: 244 } },
  },
  {
    shelfLifeDays: 14,
    isLiquid: true,
    purchaseUnit: 'lime',
    sourceFoodName: 'limes',
    foods: { 'lime juice': { lime: 31, count: 31, cup: 244 } },
  },
  {
    shelfLifeDays: 14,
    purchaseUnit: 'lemon',
    sourceFoodName: 'lemons',
    foods: { 'lemon zest': { lemon: 6, count: 6, cup: 96 } },
  },
  {
    shelfLifeDays: 14,
    purchaseUnit: 'lime',
    sourceFoodName: 'limes',
    foods: { 'lime zest': { lime: 4, count: 4, cup: 96 } },
  },
  {
    shelfLifeDays: 14,
    purchaseUnit: 'orange',
    sourceFoodName: 'oranges',
    foods: { 'orange zest': { orange: 12, count: 12, cup: 96 } },
  },
  {
    shelfLifeDays: 4,
    foods: {
      'berries, blueberries, strawberries, cherries': { cup: 148 },
      'raspberries, blackberries': { cup: 130 },
      'grapes, red grapes': { cup: 150 },
      'pomegranate seeds': { cup: 170 },
    },
  },
];
