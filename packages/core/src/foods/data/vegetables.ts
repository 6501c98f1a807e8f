import type { FoodGroup } from '../food.ts';

export const VEGETABLES: FoodGroup[] = [
  {
    aisle: 'Produce',
    contains: [],
    foods: [
      'scallions | green onions | spring onions',
      'onions',
      'garlic',
      'tomatoes',
      'lemons',
      'limes',
      'carrots',
      'cilantro',
    ],
  },
  { aisle: 'Dairy and Eggs', contains: ['milk'], foods: ['milk', 'butter'] },
  { aisle: 'Dairy and Eggs', contains: ['egg'], mainProtein: 'egg', foods: ['eggs'] },
  { aisle: 'Spices', contains: [], isStaple: true, foods: ['salt', 'black pepper'] },
  { aisle: 'Oils and Condiments', contains: [], isStaple: true, foods: ['olive oil'] },
  { aisle: 'Drinks', contains: [], isNeverListed: true, foods: ['water', 'ice'] },
];
