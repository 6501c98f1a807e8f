import { STAPLE_FIELDS, type ProductGroup } from '../product.ts';

export const CANNED_GOODS: ProductGroup[] = [
  {
    shelfLifeDays: 180,
    openedShelfLifeDays: 4,
    purchaseUnit: 'can',
    foods: {
      // A cup of beans includes its share of the can's liquid.
      'chickpeas, black beans, pinto beans, kidney beans, white beans': { can: 426, cup: 260 },
      'beans, great northern beans, navy beans, butter beans': { can: 426, cup: 260 },
      'black-eyed peas, canned lentils, baked beans, hominy': { can: 426, cup: 260 },
      'refried beans, vegetarian refried beans': { can: 454, cup: 250 },
      'diced tomatoes, fire-roasted tomatoes, canned tomatoes': { can: 412, cup: 240 },
      'crushed tomatoes, tomato sauce, tomato purée, pumpkin purée': { can: 426, cup: 245 },
      'canned corn, creamed corn': { can: 426, cup: 250 },
      'canned green chiles': { can: 114, cup: 240 },
      'canned pineapple, water chestnuts, bamboo shoots': { can: 227, cup: 225 },
      'artichoke hearts': { can: 397, cup: 260 },
      'tuna, oil-packed tuna, canned salmon, canned clams': { can: 142, cup: 200 },
      sardines: { can: 106 },
      spam: { can: 341, slice: 43 },
      'cream of chicken soup, cream of mushroom soup, tomato soup': { can: 298, cup: 250 },
    },
  },
  {
    shelfLifeDays: 180,
    openedShelfLifeDays: 4,
    isLiquid: true,
    purchaseUnit: 'can',
    foods: {
      'coconut milk, light coconut milk, coconut cream': { can: 385, cup: 226 },
      'enchilada sauce': { can: 284, cup: 245 },
      'evaporated milk': { can: 378, cup: 252 },
    },
  },
  {
    shelfLifeDays: 180,
    openedShelfLifeDays: 10,
    purchaseUnit: 'can',
    foods: {
      'tomato paste': { can: 171, tube: 128, cup: 262 },
      'chipotles in adobo': { can: 200, count: 25, cup: 260 },
      anchovies: { can: 57, count: 4, fillet: 4, cup: 200 },
    },
  },
  {
    shelfLifeDays: 180,
    openedShelfLifeDays: 7,
    isLiquid: true,
    purchaseUnit: 'carton',
    foods: {
      'broth, chicken broth, vegetable broth, beef broth': { carton: 960, can: 412, cup: 240 },
      'seafood stock, fish stock, bone broth': { carton: 960, can: 412, cup: 240 },
    },
  },
  {
    shelfLifeDays: 180,
    openedShelfLifeDays: 7,
    purchaseUnit: 'jar',
    foods: {
      'marinara sauce, pasta sauce, vodka sauce, passata': { jar: 750, cup: 250 },
      'pizza sauce, alfredo sauce, tikka masala sauce': { jar: 426, cup: 250 },
      'salsa, salsa verde, applesauce': { jar: 480, cup: 240 },
      'pesto, red pesto': { jar: 185, cup: 240 },
      'roasted red peppers': { jar: 341, count: 85, cup: 225 },
      'marinated artichoke hearts': { jar: 341, cup: 225 },
    },
  },
  {
    shelfLifeDays: 60,
    purchaseUnit: 'jar',
    foods: {
      // The weight of a jar is without its brine.
      'olives, kalamata olives, green olives, black olives': { jar: 170, count: 4, cup: 140 },
      'castelvetrano olives, pimento-stuffed olives': { jar: 170, count: 4, cup: 140 },
      capers: { jar: 60, cup: 140 },
      'pickles, bread-and-butter pickles': { jar: 360, count: 60, slice: 7, cup: 150 },
      'cornichons, pepperoncini, banana peppers': { jar: 190, count: 8, cup: 140 },
      'pickled jalapeños, pickled onions': { jar: 190, cup: 130 },
      'pickled ginger': { jar: 110, cup: 190 },
      'sun-dried tomatoes': { jar: 140, count: 5, cup: 110 },
      sauerkraut: { jar: 454, cup: 145 },
      'relish, taco sauce': { jar: 250, cup: 245 },
      tahini: { jar: 454, cup: 240 },
    },
  },
  {
    shelfLifeDays: 30,
    purchaseUnit: 'jar',
    foods: {
      'peanut butter, crunchy peanut butter': { jar: 454, cup: 256 },
      'almond butter, sunflower seed butter': { jar: 454, cup: 256 },
      'jam, apricot jam, fig jam, lingonberry jam, marmalade': { jar: 341, cup: 320 },
    },
  },
  {
    shelfLifeDays: 90,
    purchaseUnit: 'package',
    foods: { nori: { package: 25, sheet: 2.5, count: 2.5 } },
  },
  {
    ...STAPLE_FIELDS,
    purchaseUnit: 'jar',
    foods: {
      'bouillon, chicken bouillon, beef bouillon': { jar: 100, cube: 4, count: 4, cup: 190 },
      'vegetable bouillon': { jar: 100, cube: 4, count: 4, cup: 190 },
    },
  },
];
