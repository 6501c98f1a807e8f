import type { FoodGroup } from '../food.ts';

export const FROZEN_FOODS: FoodGroup[] = [
  {
    aisle: 'Frozen',
    contains: [],
    foods: `
      frozen peas | peas | green peas | garden peas | petits pois | sweet peas | matar,
      frozen corn | corn kernels | frozen corn kernels, frozen spinach | frozen chopped spinach,
      frozen lima beans | frozen baby lima beans, frozen broccoli | frozen broccoli florets,
      frozen green beans, frozen cherries,
      frozen mixed vegetables | frozen vegetables | mixed vegetables | vegetable mix | veggie mix |
        vegetable blend | vegetable medley,
      frozen peas and carrots | peas and carrots, frozen berries | frozen mixed berries | berry mix,
      hash browns | hash brown potatoes | hashbrowns | rösti, tater tots, sorbet,
      ice pops | popsicles | ice lollies, orange juice concentrate, california blend vegetables
    `,
  },
  {
    aisle: 'Frozen',
    contains: ['fish'],
    mainProtein: 'fish',
    foods: 'frozen cod | frozen cod fillets',
  },
  { aisle: 'Frozen', contains: ['shellfish'], mainProtein: 'shellfish', foods: 'frozen shrimp' },
  {
    aisle: 'Frozen',
    contains: ['soy'],
    mainProtein: 'legume',
    foods: `
      edamame | shelled edamame | frozen edamame | frozen shelled edamame | edamame beans |
        soybeans | soya beans | soy beans
    `,
  },
  {
    aisle: 'Frozen',
    contains: ['wheat'],
    foods: `
      french fries | frozen french fries | fries | oven chips | french-fried potatoes,
      phyllo dough | phyllo | filo | filo pastry | phyllo pastry | fillo | filo dough,
      sweet potato fries, brik pastry
    `,
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'milk', 'soy'],
    foods: 'puff pastry | puff pastry dough, shortcrust pastry | pastry',
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'milk', 'soy', 'pork'],
    foods: `
      pie crust | pie shells | pie dough | piecrust | pastry shells | pie pastry | tart shells |
        pastry cases
    `,
  },
  {
    aisle: 'Frozen',
    contains: ['milk', 'egg'],
    foods: 'ice cream, vanilla ice cream, gelato, frozen yogurt, sherbet',
  },
  {
    aisle: 'Frozen',
    contains: ['milk', 'soy'],
    foods: 'whipped topping | cool whip | whip topping | coolwhip | truwhip, dream whip',
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'milk', 'egg', 'soy'],
    foods: `
      waffles, pierogi | pierogies, garlic bread, onion rings, mozzarella sticks,
      veggie burgers | bean burgers | black bean burgers
    `,
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'milk', 'soy', 'meat', 'pork'],
    foods: 'frozen pizza | pizza, empanadas, samosas, tamales, taquitos',
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'egg', 'soy', 'sesame', 'meat', 'pork', 'shellfish'],
    foods: `
      dumplings | potstickers | gyoza, wontons, egg rolls, spring rolls, mandu, momos, lumpia,
      shumai
    `,
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'egg', 'milk', 'soy', 'meat'],
    mainProtein: 'chicken',
    foods: `
      chicken nuggets, breaded chicken, fried chicken, popcorn chicken,
      chicken burgers | chicken patties
    `,
  },
  {
    aisle: 'Frozen',
    contains: ['meat'],
    mainProtein: 'beef',
    foods: 'burger patties | burgers | hamburgers | beef patties | hamburger patties',
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'egg', 'milk', 'soy', 'fish'],
    mainProtein: 'fish',
    foods: `
      fish sticks | fish fingers, fish cakes | fishcakes | kamaboko | narutomaki,
      salmon burgers | salmon patties, fish burgers
    `,
  },
  { aisle: 'Frozen', contains: ['wheat', 'sesame'], mainProtein: 'legume', foods: 'falafel' },
];
