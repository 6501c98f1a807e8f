import type { ProductGroup } from '../product.ts';

export const DRINKS: ProductGroup[] = [
  {
    shelfLifeDays: 30,
    openedShelfLifeDays: 5,
    isLiquid: true,
    purchaseUnit: 'bottle',
    foods: {
      'wine, white wine, red wine': { bottle: 750, cup: 236 },
      'beer, lager, hard cider': { bottle: 356, can: 356, cup: 237 },
      'coconut water': { bottle: 500, cup: 240 },
    },
  },
  {
    shelfLifeDays: 30,
    openedShelfLifeDays: 1,
    isLiquid: true,
    purchaseUnit: 'can',
    foods: { 'cola, lemon-lime soda, ginger ale': { can: 370, cup: 246 } },
  },
  {
    shelfLifeDays: 7,
    isLiquid: true,
    purchaseUnit: 'bottle',
    foods: { 'orange juice, apple juice, apple cider, pineapple juice': { bottle: 992, cup: 248 } },
  },
  {
    shelfLifeDays: 90,
    isLiquid: true,
    purchaseUnit: 'bottle',
    foods: {
      'sherry, marsala, vermouth, sake': { bottle: 750, cup: 236 },
      'vodka, brandy, bourbon, rum, tequila': { bottle: 352, cup: 222 },
    },
  },
];
