/** Aisles in their default list order. */
export const AISLES = [
  'Produce',
  'Dairy and Eggs',
  'Meat and Seafood',
  'Bakery',
  'Pasta and Grains',
  'Cans and Jars',
  'Oils and Condiments',
  'Spices',
  'Baking',
  'Snacks and Nuts',
  'Frozen',
  'Drinks',
  'Household',
  'Other',
] as const;
export type Aisle = (typeof AISLES)[number];
