import type { ProductGroup } from '../product.ts';

export const FROZEN_FOODS: ProductGroup[] = [
  {
    shelfLifeDays: 90,
    purchaseUnit: 'bag',
    foods: {
      'frozen peas, frozen corn, frozen berries': { bag: 454, package: 454, cup: 140 },
      'frozen mixed vegetables, frozen peas and carrots': { bag: 454, package: 454, cup: 140 },
      'edamame, frozen lima beans, frozen spinach': { bag: 341, package: 341, cup: 160 },
      'frozen broccoli': { bag: 454, package: 454, cup: 90 },
      'frozen green beans': { bag: 454, package: 454, cup: 120 },
      'frozen shrimp': { bag: 454, package: 454, count: 15, cup: 145 },
      'frozen cherries': { bag: 454, package: 454, cup: 155 },
      'french fries, sweet potato fries, hash browns, tater tots': { bag: 794, cup: 120 },
    },
  },
  {
    shelfLifeDays: 90,
    foods: {
      'puff pastry': { sheet: 245, count: 245, package: 490 },
      'frozen cod': { count: 113, fillet: 113 },
      'pie crust': { count: 200 },
      'dumplings, pierogi': { count: 30 },
    },
  },
];
