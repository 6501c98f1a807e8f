import type { Layer } from './layer-schema.ts';
import type { FoodName } from '../foods/catalog.ts';
import type { SAUCES } from '../foods/sauces.ts';

function defineSauceRamekin(sauce: keyof typeof SAUCES): Layer[] {
  return [{ place: 'ramekin' }, { pour: sauce, radius: 72 }];
}

function defineFoodRamekin(food: FoodName): Layer[] {
  return [{ place: 'ramekin' }, { heap: { [food]: 1 }, radius: 70 }];
}

/** Objects beside the vessel, drawn in a corner of the frame with -y pointing at the vessel. */
export const PROPS = {
  fork: [{ place: 'fork', at: [-50, -66], angle: 4, scale: 0.88 }],
  spoon: [{ place: 'spoon', at: [-90, -52], angle: 4, scale: 0.95 }],
  chopsticks: [
    { place: 'chopstick', at: [0, -72], angle: 2 },
    { place: 'chopstick', at: [0, -40], angle: -2 },
  ],
  lemon: [
    { place: 'lemon-half', at: [-45, 0], scale: 1.1 },
    { place: 'lemon-wedge', at: [115, -30], angle: 40, scale: 0.85 },
  ],
  lime: [
    { place: 'lime-half', at: [50, 0] },
    { place: 'lime-half', at: [-90, -30], scale: 0.9 },
  ],
  garlic: [
    { place: 'garlic-bulb' },
    { scatter: { 'garlic-clove': 2 }, at: [135, -30], radius: 70, sear: 0 },
  ],
  tomatoes: [{ scatter: { 'cherry-tomato': 4 }, radius: [150, 105] }],
  chiles: [{ scatter: { 'dried-chile': 3 }, radius: [140, 70], scale: 1.2 }],
  basil: [{ scatter: { basil: 4 }, radius: [160, 70] }],
  cilantro: [{ scatter: { cilantro: 5 }, radius: [140, 100], scale: 1.15 }],
  mint: [{ scatter: { mint: 5 }, radius: [150, 66] }],
  dill: [{ scatter: { dill: 3 }, radius: [130, 60], scale: 1.35 }],
  rosemary: [{ scatter: { rosemary: 2 }, radius: [130, 90], spread: 25 }],
  bread: [{ row: 'baguette-slice', count: 2, at: [-70, 0], to: [70, 0], angle: 30 }],
  pita: [{ row: 'pita-wedge', count: 3, at: [-100, 0], to: [100, 0], angle: -90, fan: -50 }],
  naan: [{ place: 'naan', at: [0, 30] }],
  chips: [{ scatter: { 'tortilla-chip': 6 }, radius: [190, 80] }],
  'chile-flakes': defineFoodRamekin('chile-flake'),
  parmesan: defineFoodRamekin('grated-cheese'),
  sesame: defineFoodRamekin('sesame'),
  peanuts: defineFoodRamekin('peanut'),
  scallions: defineFoodRamekin('scallion'),
  olives: defineFoodRamekin('green-olive'),
  herbs: defineFoodRamekin('chopped-herbs'),
  soy: defineSauceRamekin('soy'),
  'chile-oil': defineSauceRamekin('chile-oil'),
  'olive-oil': defineSauceRamekin('olive-oil'),
  salsa: defineSauceRamekin('tomato'),
  'green-sauce': defineSauceRamekin('green-herb'),
  yogurt: defineSauceRamekin('yogurt'),
  ketchup: defineSauceRamekin('ketchup'),
  guacamole: defineSauceRamekin('guacamole'),
  'peanut-sauce': defineSauceRamekin('peanut'),
  'maple-syrup': defineSauceRamekin('maple-syrup'),
  'grilled-cheese': [{ place: 'grilled-cheese', at: [0, 10], angle: 90, scale: 0.95 }],
  mustard: defineSauceRamekin('mustard'),
} satisfies Record<string, Layer[]>;
