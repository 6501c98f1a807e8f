import { STAPLE_FIELDS, type ProductGroup } from '../product.ts';

export const CONDIMENTS: ProductGroup[] = [
  {
    ...STAPLE_FIELDS,
    isAlwaysInStock: true,
    isLiquid: true,
    purchaseUnit: 'bottle',
    foods: {
      'olive oil': { bottle: 685, cup: 216 },
      'vegetable oil': { bottle: 1300, cup: 218 },
    },
  },
  {
    ...STAPLE_FIELDS,
    isAlwaysInStock: true,
    purchaseUnit: 'can',
    foods: { 'cooking spray': { can: 170 } },
  },
  {
    ...STAPLE_FIELDS,
    isLiquid: true,
    purchaseUnit: 'bottle',
    foods: {
      'sunflower oil, grapeseed oil, avocado oil, peanut oil': { bottle: 460, cup: 218 },
      'toasted sesame oil, chili oil': { bottle: 180, cup: 218 },
      'white vinegar, apple cider vinegar, balsamic vinegar': { bottle: 480, cup: 240 },
      'red wine vinegar, white wine vinegar, wine vinegar': { bottle: 360, cup: 240 },
      'rice vinegar, seasoned rice vinegar, sherry vinegar': { bottle: 360, cup: 240 },
      'black vinegar, mirin, shaoxing wine': { bottle: 360, cup: 245 },
      'soy sauce, low-sodium soy sauce, dark soy sauce': { bottle: 480, cup: 255 },
      'tamari, coconut aminos, ponzu, worcestershire sauce': { bottle: 320, cup: 255 },
      'fish sauce': { bottle: 360, cup: 288 },
      'hot sauce, sriracha, sweet chili sauce': { bottle: 360, cup: 250 },
      'oyster sauce, vegetarian oyster sauce': { bottle: 300, cup: 288 },
      'hoisin sauce, balsamic glaze': { bottle: 300, cup: 288 },
      'maple syrup, agave, pomegranate molasses': { bottle: 330, cup: 320 },
    },
  },
  {
    ...STAPLE_FIELDS,
    purchaseUnit: 'bottle',
    foods: { ketchup: { bottle: 567, cup: 270 }, mustard: { bottle: 227, cup: 250 } },
  },
  {
    ...STAPLE_FIELDS,
    purchaseUnit: 'jar',
    foods: {
      'dijon mustard, whole-grain mustard, spicy brown mustard': { jar: 227, cup: 250 },
      'honey, hot honey': { jar: 341, bottle: 341, cup: 340 },
      'coconut oil, ghee': { jar: 380, cup: 215 },
      'sambal oelek, chili garlic sauce, chili crisp, harissa': { jar: 210, cup: 240 },
      'doubanjiang, black bean sauce, tamarind paste, horseradish': { jar: 227, cup: 260 },
      'ginger paste, garlic paste, ginger-garlic paste, chipotle paste': { jar: 200, cup: 240 },
    },
  },
  {
    ...STAPLE_FIELDS,
    purchaseUnit: 'tub',
    foods: { 'white miso, red miso, gochujang, doenjang': { tub: 400, cup: 285 } },
  },
  {
    shelfLifeDays: 60,
    purchaseUnit: 'jar',
    foods: {
      mayonnaise: { jar: 840, cup: 224 },
      'vegan mayonnaise, kewpie mayonnaise, tartar sauce, aioli': { jar: 336, cup: 224 },
      'curry paste, red curry paste, green curry paste, yellow curry paste': { jar: 114, cup: 240 },
    },
  },
  {
    shelfLifeDays: 60,
    isLiquid: true,
    purchaseUnit: 'bottle',
    foods: {
      'barbecue sauce': { bottle: 510, cup: 280 },
      'teriyaki sauce, stir-fry sauce, sweet and sour sauce': { bottle: 350, cup: 280 },
      'buffalo sauce, honey mustard, vinaigrette, salad dressing': { bottle: 360, cup: 240 },
      'ranch dressing, caesar dressing, italian dressing': { bottle: 360, cup: 240 },
    },
  },
];
