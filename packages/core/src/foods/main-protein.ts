export const MAIN_PROTEINS = [
  'chicken',
  'turkey',
  'beef',
  'pork',
  'lamb',
  'game',
  'fish',
  'shellfish',
  'egg',
  'tofu',
  'legume',
  'cheese',
  'vegetable',
] as const;
export type MainProtein = (typeof MAIN_PROTEINS)[number];
