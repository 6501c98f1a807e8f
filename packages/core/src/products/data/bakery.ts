import type { ProductGroup } from '../product.ts';

export const BAKERY: ProductGroup[] = [
  {
    shelfLifeDays: 2,
    purchaseUnit: 'count',
    foods: { baguette: { count: 300, loaf: 300, slice: 15 } },
  },
  {
    shelfLifeDays: 3,
    purchaseUnit: 'loaf',
    foods: {
      'ciabatta, focaccia': { loaf: 400, count: 400, slice: 40, cup: 40 },
      'sourdough bread, crusty bread, italian bread': { loaf: 600, slice: 50, cup: 40 },
    },
  },
  {
    shelfLifeDays: 6,
    purchaseUnit: 'loaf',
    foods: {
      'bread, whole wheat bread': { loaf: 570, slice: 30, piece: 30, cup: 40 },
      'rye bread, brioche, challah, gluten-free bread': { loaf: 454, slice: 32, cup: 40 },
    },
  },
  {
    shelfLifeDays: 6,
    foods: {
      pitas: { count: 60, package: 360 },
      'naan, flatbreads': { count: 90, piece: 90, package: 360 },
      'hamburger buns, hot dog buns, potato rolls': { count: 50, package: 400 },
      'brioche buns, kaiser rolls, gluten-free buns': { count: 65, package: 260 },
      'hoagie rolls, ciabatta rolls': { count: 85, package: 510 },
      'dinner rolls, slider buns': { count: 35 },
      'english muffins': { count: 57 },
      bagels: { count: 100 },
      'pizza dough, pizza crust': { count: 454, ball: 454 },
    },
  },
  {
    shelfLifeDays: 14,
    foods: {
      'corn tortillas': { count: 25, package: 600 },
      'flour tortillas, whole wheat tortillas, gluten-free tortillas': { count: 45, package: 450 },
    },
  },
  { shelfLifeDays: 30, foods: { 'tostadas, taco shells': { count: 13 } } },
];
