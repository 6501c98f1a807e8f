import { STAPLE_FIELDS, type ProductGroup } from '../product.ts';

export const BAKING: ProductGroup[] = [
  {
    ...STAPLE_FIELDS,
    purchaseUnit: 'bag',
    foods: {
      'sugar, cane sugar': { bag: 908, cup: 200 },
      'brown sugar, dark brown sugar': { bag: 908, cup: 213 },
      'all-purpose flour': { bag: 2268, cup: 125 },
    },
  },
  {
    ...STAPLE_FIELDS,
    purchaseUnit: 'box',
    foods: {
      'cornstarch, potato starch, tapioca starch, arrowroot': { box: 454, cup: 128 },
      'baking soda': { box: 454, cup: 220 },
    },
  },
  {
    ...STAPLE_FIELDS,
    purchaseUnit: 'can',
    foods: { 'baking powder': { can: 230, cup: 192 }, 'cocoa powder': { can: 227, cup: 85 } },
  },
  {
    ...STAPLE_FIELDS,
    isLiquid: true,
    purchaseUnit: 'bottle',
    foods: {
      'vanilla extract': { bottle: 52, cup: 208 },
      'molasses, corn syrup': { bottle: 500, cup: 335 },
    },
  },
  {
    shelfLifeDays: 120,
    purchaseUnit: 'bag',
    foods: {
      'bread flour, whole wheat flour, self-rising flour': { bag: 2268, cup: 125 },
      'gluten-free flour, rice flour, cornmeal': { bag: 680, cup: 150 },
      'almond flour, chickpea flour': { bag: 454, cup: 100 },
      'powdered sugar, masa harina': { bag: 908, cup: 118 },
      'buckwheat flour': { bag: 624, cup: 120 },
      masarepa: { bag: 1000, cup: 160 },
    },
  },
  {
    shelfLifeDays: 30,
    purchaseUnit: 'bag',
    foods: {
      'chocolate chips': { bag: 341, cup: 170 },
      'shredded coconut, coconut flakes': { bag: 200, cup: 80 },
    },
  },
  {
    shelfLifeDays: 120,
    purchaseUnit: 'package',
    foods: { 'yeast, instant yeast': { package: 7.1, envelope: 7.1, sachet: 7.1, cup: 150 } },
  },
];
