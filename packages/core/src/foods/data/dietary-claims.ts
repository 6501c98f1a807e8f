import type { FoodComponent } from '../food.ts';

/** A label such as "gluten-free" that removes components from the foods that follow it. */
export interface DietaryClaim {
  phrases: string[];
  removes: FoodComponent[];
}

export const DIETARY_CLAIMS: DietaryClaim[] = [
  { phrases: ['gluten-free', 'glutenfree', 'gf'], removes: ['wheat', 'gluten'] },
  { phrases: ['wheat-free'], removes: ['wheat'] },
  { phrases: ['dairy-free', 'non-dairy', 'nondairy', 'milk-free'], removes: ['milk'] },
  { phrases: ['egg-free', 'eggless'], removes: ['egg'] },
  { phrases: ['nut-free'], removes: ['tree-nut'] },
  { phrases: ['peanut-free'], removes: ['peanut'] },
  { phrases: ['soy-free'], removes: ['soy'] },
  { phrases: ['sesame-free'], removes: ['sesame'] },
  {
    phrases: ['vegetarian', 'meatless', 'meat-free', 'morningstar'],
    removes: ['meat', 'pork', 'fish', 'shellfish'],
  },
  {
    phrases: [
      'vegan',
      'plant-based',
      'impossible',
      'beyond',
      'tofurky',
      'violife',
      'alpro',
      'califia',
      'daiya',
      'earth-balance',
      'follow-your-heart',
      'gardein',
      'kite-hill',
      'miyokos',
      'tofutti',
    ],
    removes: ['meat', 'pork', 'fish', 'shellfish', 'milk', 'egg', 'honey'],
  },
];

/** What commercial substitutes commonly use in place of a removed component. */
export const SUBSTITUTE_COMPONENTS: Partial<Record<FoodComponent, FoodComponent[]>> = {
  milk: ['soy', 'tree-nut'],
  egg: ['soy'],
  meat: ['soy', 'wheat', 'egg'],
  pork: ['soy', 'wheat', 'egg'],
  fish: ['soy'],
  shellfish: ['soy'],
};
