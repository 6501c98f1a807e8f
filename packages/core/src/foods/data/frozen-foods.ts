import type { FoodGroup } from '../food.ts';

export const FROZEN_FOODS: FoodGroup[] = [
  {
    aisle: 'Frozen',
    contains: [],
    foods: [
      'frozen peas | peas | green peas | garden peas | petits pois | sweet peas',
      'frozen corn | corn kernels | frozen corn kernels',
      'frozen spinach | frozen chopped spinach',
      'frozen lima beans | frozen baby lima beans',
      'frozen mixed vegetables | frozen vegetables | mixed vegetables',
      'frozen peas and carrots | peas and carrots',
      'frozen berries | frozen mixed berries',
      'hash browns | hash brown potatoes',
      'tater tots',
      'sorbet',
      'ice pops | popsicles | ice lollies',
      'orange juice concentrate',
    ],
  },
  {
    aisle: 'Frozen',
    contains: ['soy'],
    mainProtein: 'legume',
    foods: [
      'edamame | shelled edamame | frozen edamame | frozen shelled edamame | edamame beans | soybeans | soya beans | soy beans',
    ],
  },
  {
    aisle: 'Frozen',
    contains: ['wheat'],
    foods: [
      'french fries | frozen french fries | fries | oven chips',
      'phyllo dough | phyllo | filo | filo pastry | phyllo pastry',
    ],
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'milk', 'soy'],
    foods: ['puff pastry', 'shortcrust pastry | pastry'],
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'milk', 'soy', 'pork'],
    foods: ['pie crust | pie shells | pie dough | piecrust | pastry shells'],
  },
  {
    aisle: 'Frozen',
    contains: ['milk', 'egg'],
    foods: ['ice cream', 'vanilla ice cream', 'gelato', 'frozen yogurt', 'sherbet'],
  },
  { aisle: 'Frozen', contains: ['milk', 'soy'], foods: ['whipped topping | cool whip'] },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'milk', 'egg', 'soy'],
    foods: [
      'waffles',
      'pierogi | pierogies',
      'garlic bread',
      'onion rings',
      'mozzarella sticks',
      'veggie burgers',
    ],
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'milk', 'soy', 'meat', 'pork'],
    foods: ['frozen pizza | pizza'],
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'egg', 'soy', 'sesame', 'meat', 'pork', 'shellfish'],
    foods: ['dumplings | potstickers | gyoza', 'wontons', 'egg rolls', 'spring rolls'],
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'egg', 'milk', 'soy', 'meat'],
    mainProtein: 'chicken',
    foods: ['chicken nuggets'],
  },
  {
    aisle: 'Frozen',
    contains: ['meat'],
    mainProtein: 'beef',
    foods: ['burger patties | burgers | hamburgers | beef patties | hamburger patties'],
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'egg', 'milk', 'soy', 'fish'],
    mainProtein: 'fish',
    foods: ['fish sticks | fish fingers', 'fish cakes'],
  },
  { aisle: 'Frozen', contains: ['wheat', 'sesame'], mainProtein: 'legume', foods: ['falafel'] },
];
