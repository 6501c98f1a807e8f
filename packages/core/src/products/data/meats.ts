import type { ProductGroup } from '../product.ts';

export const MEATS: ProductGroup[] = [
  {
    shelfLifeDays: 2,
    foods: {
      'chicken, turkey': { cup: 140 },
      'whole chicken': { count: 1800 },
      'chicken breasts': { count: 227, cup: 140 },
      'chicken thighs, chicken cutlets, turkey cutlets': { count: 113, cup: 140 },
      'bone-in chicken thighs': { count: 170 },
      'chicken drumsticks': { count: 120 },
      'chicken tenders': { count: 55 },
      'chicken wings': { count: 90 },
      'duck breasts': { count: 227 },
      'ground beef, ground pork, ground lamb, ground chicken, ground turkey': { cup: 227 },
      'sausages, italian sausage, hot italian sausage, bratwurst': { count: 110, link: 110 },
      'mexican chorizo, chorizo, chicken sausages, turkey sausages': { count: 85, link: 85 },
      'breakfast sausage': { count: 28, link: 28 },
    },
  },
  {
    shelfLifeDays: 3,
    foods: {
      'rotisserie chicken': { count: 570, cup: 140 },
      'beef, stew beef, shaved beef, chuck roast, short ribs, flank steak, skirt steak': {},
      'steak, sirloin steak, strip steak, ribeye steak, flat iron steak': { count: 340 },
      'beef tenderloin, cube steak, round steak': { count: 170 },
      'pork, pork loin, pork shoulder, pork belly, pork ribs, lamb': {},
      'pork chops': { count: 170 },
      'bone-in pork chops': { count: 227 },
      'pork cutlets, lamb chops, lamb rib chops': { count: 113 },
      'pork tenderloin': { count: 510 },
      meatballs: { count: 28 },
    },
  },
  {
    shelfLifeDays: 5,
    foods: { 'ham, deli turkey, roast beef, corned beef, pastrami': { slice: 28, cup: 140 } },
  },
  {
    shelfLifeDays: 10,
    foods: {
      'bacon, turkey bacon': { package: 341, slice: 28, strip: 28, rasher: 28, count: 28 },
      'thick-cut bacon': { slice: 42, strip: 42, rasher: 42, count: 42 },
      pancetta: { package: 114, slice: 14, cup: 150 },
      prosciutto: { package: 86, slice: 14 },
      'pepperoni, salami': { slice: 3, cup: 130 },
      'andouille, spanish chorizo': { count: 85, link: 85, cup: 140 },
      kielbasa: { count: 397, cup: 140 },
      'hot dogs': { count: 50 },
      'smoked salmon, hot-smoked salmon': { slice: 20, cup: 135 },
    },
  },
  {
    shelfLifeDays: 2,
    foods: {
      'fish, white fish, salmon, cod, black cod, haddock, halibut': { count: 170, fillet: 170 },
      'tilapia, catfish, trout, snapper, sea bass, mahi-mahi': { count: 170, fillet: 170 },
      'tuna steaks, swordfish': { count: 170 },
      shrimp: { count: 15, cup: 145 },
      scallops: { count: 35 },
      'mussels, clams': { count: 25 },
      'crabmeat, imitation crab': { cup: 135 },
    },
  },
];
