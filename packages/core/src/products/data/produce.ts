import type { Product } from '../product.ts';

export const PRODUCE: Record<string, Product> = {
  basil: {
    shelfLifeDays: 5,
    gramsPerUnit: { bunch: 56, cup: 28, sprig: 4.5 },
    purchaseUnit: 'bunch',
  },
  garlic: {
    shelfLifeDays: 45,
    gramsPerUnit: { head: 48, clove: 4, cup: 136 },
    purchaseUnit: 'head',
  },
  limes: { shelfLifeDays: 14, gramsPerUnit: { count: 67 }, purchaseUnit: 'count' },
};
