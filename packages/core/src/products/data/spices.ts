import { STAPLE_FIELDS, type ProductGroup } from '../product.ts';

export const SPICES: ProductGroup[] = [
  {
    ...STAPLE_FIELDS,
    isAlwaysInStock: true,
    purchaseUnit: 'box',
    foods: { salt: { box: 737, cup: 288 } },
  },
  {
    ...STAPLE_FIELDS,
    isAlwaysInStock: true,
    purchaseUnit: 'jar',
    foods: { 'black pepper, salt and pepper': { jar: 85, cup: 110 } },
  },
  {
    ...STAPLE_FIELDS,
    purchaseUnit: 'jar',
    foods: {
      'paprika, smoked paprika, hot paprika, chili powder, cayenne': { jar: 60, cup: 110 },
      'ancho chile powder, chipotle powder, kashmiri chile powder': { jar: 60, cup: 110 },
      'red pepper flakes, aleppo pepper, gochugaru': { jar: 45, cup: 90 },
      'ground cumin, ground coriander, ground ginger, ground allspice': { jar: 50, cup: 95 },
      'ground cinnamon, ground turmeric, onion powder, sumac': { jar: 60, cup: 125 },
      'nutmeg, ground cloves, ground cardamom, dry mustard, white pepper': { jar: 50, cup: 105 },
      'garlic powder, lemon pepper, old bay, cajun seasoning': { jar: 85, cup: 150 },
      'jerk seasoning, steak seasoning, adobo seasoning, tajín': { jar: 85, cup: 150 },
      'curry powder, garam masala, five-spice powder, ras el hanout': { jar: 50, cup: 100 },
      "za'atar, shawarma seasoning, poultry seasoning, dried onion": { jar: 50, cup: 100 },
      'garlic salt, celery salt, seasoned salt, flaky salt': { jar: 120, cup: 230 },
      'cumin seeds, coriander seeds, fennel seeds, caraway seeds': { jar: 45, cup: 95 },
      'mustard seeds, celery seeds, poppy seeds': { jar: 60, cup: 140 },
      'sesame seeds, black sesame seeds, everything bagel seasoning': { jar: 70, cup: 140 },
      'peppercorns, sichuan peppercorns': { jar: 50, count: 0.05, cup: 120 },
      'dried oregano, dried thyme, dried basil, dried rosemary, dried sage': { jar: 22, cup: 48 },
      'dried dill, dried mint, dried parsley, dried tarragon': { jar: 15, cup: 32 },
      'italian seasoning, herbes de provence, dried herbs': { jar: 22, cup: 48 },
      'bay leaves': { jar: 6, count: 0.2, leaf: 0.2 },
      'cinnamon sticks': { jar: 30, count: 3, stick: 3 },
      'star anise': { jar: 20, count: 1 },
      'cloves, cardamom pods, allspice berries': { jar: 30, count: 0.15, cup: 95 },
    },
  },
  {
    ...STAPLE_FIELDS,
    purchaseUnit: 'bag',
    foods: {
      'dried chiles, chiles de árbol': { bag: 57, count: 0.6, cup: 37 },
      'nutritional yeast': { bag: 128, cup: 60 },
    },
  },
  { shelfLifeDays: 180, purchaseUnit: 'jar', foods: { saffron: { jar: 0.7, cup: 32 } } },
  {
    shelfLifeDays: 180,
    purchaseUnit: 'package',
    foods: {
      'taco seasoning, fajita seasoning, ranch seasoning': { package: 29, envelope: 29, cup: 150 },
    },
  },
];
