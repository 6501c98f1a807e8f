import type { ProductGroup } from '../product.ts';

export const SNACKS: ProductGroup[] = [
  {
    shelfLifeDays: 45,
    purchaseUnit: 'bag',
    foods: {
      'peanuts, almonds, cashews': { bag: 227, cup: 142 },
      'walnuts, pecans, sliced almonds, slivered almonds': { bag: 170, cup: 110 },
      'hazelnuts, pistachios, pumpkin seeds, sunflower seeds': { bag: 170, cup: 130 },
      'pine nuts': { bag: 57, cup: 135 },
      'raisins, golden raisins, dried cranberries, dried apricots': { bag: 170, cup: 145 },
      'chia seeds, flaxseed': { bag: 341, cup: 165 },
      'crispy fried onions, fried shallots': { bag: 170, cup: 56 },
    },
  },
  {
    shelfLifeDays: 30,
    openedShelfLifeDays: 3,
    purchaseUnit: 'bag',
    foods: {
      'tortilla chips, corn chips': { bag: 284, cup: 30 },
      'potato chips, pita chips': { bag: 213, cup: 25 },
    },
  },
];
