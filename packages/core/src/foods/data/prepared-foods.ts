import type { FoodGroup } from '../food.ts';

export const PREPARED_FOODS: FoodGroup[] = [
  {
    aisle: 'Oils and Condiments',
    contains: ['soy', 'wheat', 'sesame', 'honey'],
    foods: `
      honey garlic sauce, orange chicken sauce, sesame ginger dressing | ginger dressing,
      miso dressing, bulgogi marinade | kalbi marinade, sukiyaki sauce, mongolian sauce
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy', 'wheat', 'sesame', 'peanut', 'shellfish'],
    foods: 'kung pao sauce, lo mein sauce | chow mein sauce, chu hou paste | chee hou sauce',
  },
  {
    aisle: 'Cans and Jars',
    contains: ['fish', 'shellfish', 'milk', 'wheat'],
    foods: 'clam sauce, lobster bisque, taramasalata',
  },
  { aisle: 'Cans and Jars', contains: ['fish'], foods: 'puttanesca sauce, anchovy essence' },
  {
    aisle: 'Cans and Jars',
    contains: ['meat', 'pork', 'wheat', 'milk', 'egg', 'soy'],
    foods: `
      vegetable soup, vegetable soup mix, minestrone | minestrone soup, split pea soup, onion soup,
      golden mushroom soup, sausage gravy | country gravy, corned beef hash, deviled ham
    `,
  },
  { aisle: 'Cans and Jars', contains: ['soy', 'wheat'], foods: 'sloppy joe sauce | manwich' },
  {
    aisle: 'Dairy and Eggs',
    contains: ['milk', 'egg', 'soy'],
    foods: 'pimento cheese, spinach dip | spinach artichoke dip, garlic dip, egg salad',
  },
  {
    aisle: 'Pasta and Grains',
    contains: ['wheat', 'milk', 'soy', 'meat'],
    foods: 'rice pilaf | rice-a-roni, rice mix | yellow rice, hamburger helper, shake n bake',
  },
  {
    aisle: 'Pasta and Grains',
    contains: ['milk', 'soy'],
    foods: 'instant potatoes | instant mashed potatoes | instant potato flakes',
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'milk', 'egg', 'soy'],
    foods: 'french toast, hush puppies, jalapeño poppers, cheese straws | cheese twists',
  },
  {
    aisle: 'Frozen',
    contains: ['wheat', 'milk', 'egg', 'soy', 'fish', 'shellfish'],
    mainProtein: 'shellfish',
    foods: 'crab cakes',
  },
];
