import type { Food } from '../food.ts';

/** Foods that people name and dislike together, where the lookup's names do not show it. */
export interface FoodFamily {
  /** Comma-separated names. Each stands for its varieties and forms too. */
  foods?: string;
  matches?: (food: Food) => boolean;
  /** In the format of `foods`. It takes precedence. */
  exceptions?: string;
}

function matchProteins(...proteins: Food['mainProtein'][]): (food: Food) => boolean {
  return ({ mainProtein }) => proteins.includes(mainProtein);
}

/** Eaters store these keys, so they never change. A key takes precedence over a food of that name. */
export const FOOD_FAMILIES = new Map<string, FoodFamily>(
  Object.entries({
    meat: {
      matches: ({ aisle, contains }) =>
        aisle === 'Meat and Seafood' && (contains.includes('meat') || contains.includes('pork')),
    },
    'red meat': { matches: matchProteins('beef', 'lamb', 'pork'), foods: 'venison, bison' },
    beef: { matches: matchProteins('beef') },
    chicken: { matches: matchProteins('chicken') },
    lamb: { matches: matchProteins('lamb') },
    pork: { matches: matchProteins('pork') },
    turkey: { matches: matchProteins('turkey') },
    ham: { foods: 'ham, prosciutto, gammon, jamón, speck' },
    bacon: { foods: 'bacon, lardons, pancetta, guanciale' },
    sausages: {
      foods: 'sausages, andouille, bratwurst, chorizo, hot dogs, kielbasa, merguez, salami',
    },
    seafood: { matches: matchProteins('fish', 'shellfish'), foods: 'anchovies, clams, roe' },
    fish: { matches: matchProteins('fish'), foods: 'anchovies' },
    shellfish: { matches: matchProteins('shellfish'), foods: 'clams' },
    crab: { foods: 'crab, crabmeat, crab legs' },
    eggs: { matches: matchProteins('egg'), foods: 'eggs, omelets' },
    cheese: { matches: matchProteins('cheese'), foods: 'cheese, mascarpone, cheese sauce' },
    'blue cheese': { foods: 'blue cheese, gorgonzola, roquefort, stilton, blue cheese dressing' },
    beans: {
      foods: 'beans, chickpeas, black-eyed peas, edamame',
      exceptions: 'green beans, long beans, runner beans, wax beans, coffee beans, vanilla beans',
    },
    lentils: { foods: 'lentils, dal' },
    peas: { foods: 'peas, frozen peas and carrots', exceptions: 'black-eyed peas' },
    nuts: {
      matches: ({ aisle, contains }) =>
        aisle === 'Snacks and Nuts' &&
        (contains.includes('tree-nut') || contains.includes('peanut')),
    },
    mushrooms: {
      foods: `mushrooms, chanterelles, morels, matsutake, dried porcini, dried shiitakes,
        mushroom broth, cream of mushroom soup`,
    },
    onions: { foods: 'onions, leeks, scallions, shallots' },
    tomatoes: { foods: 'tomatoes, marinara sauce, passata, pico de gallo, tomato sauce' },
    'fresh tomatoes': {
      matches: ({ aisle, name }) => aisle === 'Produce' && name.endsWith('tomatoes'),
    },
    'bell peppers': {
      foods: 'bell peppers, mini sweet peppers, roasted red peppers, piquillo peppers, poblanos',
    },
    chiles: {
      foods: 'chiles, chipotles in adobo, habaneros, jalapeños, poblanos, scotch bonnets, serranos',
    },
    'leafy greens': {
      foods: 'greens, arugula, bok choy, chard, escarole, kale, spinach, watercress',
    },
    lettuce: { foods: 'lettuce, frisée, romaine, salad greens' },
    cabbage: { foods: 'cabbage, coleslaw, coleslaw mix, kimchi, sauerkraut' },
    broccoli: { foods: 'broccoli, broccolini, broccoli rabe, broccoli slaw, gai lan' },
    squash: { foods: 'squash, pumpkin, zucchini' },
    radishes: { foods: 'radishes, daikon' },
    coconut: { foods: 'coconut, cream of coconut, coconut yogurt' },
    potatoes: {
      foods: 'potatoes, french fries, hash browns',
      exceptions: 'sweet potatoes',
    },
    pickles: { foods: 'pickles, cornichons, relish' },
    bread: { matches: ({ aisle, name }) => aisle === 'Bakery' && !name.endsWith('tortillas') },
  } satisfies Record<string, FoodFamily>),
);
