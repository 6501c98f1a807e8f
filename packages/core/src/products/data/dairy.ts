import type { ProductGroup } from '../product.ts';

export const DAIRY: ProductGroup[] = [
  {
    shelfLifeDays: 7,
    isLiquid: true,
    foods: {
      'milk, 2% milk, 1% milk, skim milk': { cup: 244 },
      'plant milk, soy milk, almond milk, oat milk': { cup: 240 },
    },
  },
  {
    shelfLifeDays: 14,
    isLiquid: true,
    purchaseUnit: 'carton',
    foods: {
      'heavy cream, light cream, half-and-half': { carton: 480, cup: 240 },
      buttermilk: { carton: 980, cup: 245 },
    },
  },
  {
    shelfLifeDays: 14,
    purchaseUnit: 'tub',
    foods: {
      'sour cream, greek yogurt, cottage cheese': { tub: 454, container: 454, cup: 227 },
      'yogurt, coconut yogurt, soy yogurt': { tub: 490, container: 490, cup: 245 },
      'crème fraîche, mascarpone, crema, tzatziki': { tub: 227, container: 227, cup: 227 },
      ricotta: { tub: 426, container: 426, cup: 246 },
    },
  },
  {
    shelfLifeDays: 21,
    purchaseUnit: 'package',
    foods: { 'cream cheese': { package: 227, block: 227, cup: 227 } },
  },
  {
    shelfLifeDays: 30,
    purchaseUnit: 'package',
    foods: {
      'butter, salted butter, vegan butter, margarine': {
        package: 227,
        stick: 113.5,
        cup: 227,
        knob: 15,
      },
    },
  },
  { shelfLifeDays: 21, foods: { eggs: { count: 50, cup: 243 } } },
  {
    shelfLifeDays: 21,
    purchaseUnit: 'egg',
    sourceFoodName: 'eggs',
    foods: {
      'egg yolks': { egg: 17, count: 17, cup: 243 },
      'egg whites': { egg: 33, count: 33, cup: 243 },
    },
  },
  {
    shelfLifeDays: 7,
    foods: {
      'fresh mozzarella, burrata, mozzarella pearls': {
        package: 227,
        ball: 227,
        slice: 28,
        cup: 150,
      },
      'cheese tortellini, cheese ravioli, tortellini, ravioli, fresh pasta': { cup: 110 },
    },
  },
  {
    shelfLifeDays: 14,
    foods: {
      feta: { package: 227, block: 227, cup: 150 },
      'goat cheese, blue cheese, gorgonzola': { package: 114, cup: 125 },
      'halloumi, paneer': { package: 227, block: 227, cup: 150 },
      'cotija, queso fresco': { package: 284, cup: 125 },
    },
  },
  {
    shelfLifeDays: 21,
    foods: {
      'cheese, cheddar, mozzarella, vegan cheese': { package: 227, slice: 21, cup: 113 },
      'monterey jack, pepper jack, colby jack': { package: 227, slice: 21, cup: 113 },
      'gruyère, fontina, gouda, provolone, swiss cheese': { package: 227, slice: 22, cup: 113 },
      'mexican cheese blend, italian cheese blend': { package: 227, bag: 227, cup: 113 },
      'american cheese': { package: 341, slice: 21, cup: 113 },
    },
  },
  {
    shelfLifeDays: 45,
    foods: { 'parmesan, pecorino, grana padano, asiago, manchego': { cup: 90 } },
  },
];
