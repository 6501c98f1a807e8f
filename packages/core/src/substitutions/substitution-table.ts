export interface SubstitutionRule {
  /** Canonical food names, separated by ", ". */
  foods: string;
  /** In order of preference. Each replaces the food measure for measure and cooks the same way. */
  substitutes: string[];
  /** True if the substitutes taste different, so a recipe that is named after the food keeps it. */
  changesFlavor?: true;
  /** Grams or milliliters per serving above which the food is the body of the dish, and stays. */
  maxAmountPerServing?: number;
}

export const SUBSTITUTION_RULES: SubstitutionRule[] = [
  // Sauces and pastes
  {
    foods: 'soy sauce, low-sodium soy sauce, dark soy sauce',
    substitutes: ['tamari', 'coconut aminos'],
  },
  { foods: 'tamari', substitutes: ['coconut aminos'] },
  { foods: 'white miso, red miso', substitutes: ['gluten-free miso'] },
  { foods: 'oyster sauce', substitutes: ['gluten-free oyster sauce', 'vegetarian oyster sauce'] },
  { foods: 'hoisin sauce', substitutes: ['gluten-free hoisin sauce'] },
  { foods: 'teriyaki sauce', substitutes: ['gluten-free teriyaki sauce'] },
  { foods: 'gochujang', substitutes: ['gluten-free gochujang'] },
  {
    foods: 'worcestershire sauce',
    substitutes: ['gluten-free Worcestershire sauce', 'vegan Worcestershire sauce'],
  },
  { foods: 'fish sauce', substitutes: ['vegan fish sauce'], changesFlavor: true },
  { foods: 'red curry paste', substitutes: ['vegan red curry paste'] },
  { foods: 'green curry paste', substitutes: ['vegan green curry paste'] },
  { foods: 'kimchi', substitutes: ['vegan kimchi'] },
  { foods: 'shaoxing wine', substitutes: ['dry sherry'], changesFlavor: true },
  { foods: 'black vinegar', substitutes: ['balsamic vinegar'], changesFlavor: true },
  { foods: 'malt vinegar', substitutes: ['apple cider vinegar'], changesFlavor: true },
  { foods: 'peanut oil', substitutes: ['vegetable oil'] },
  { foods: 'mayonnaise', substitutes: ['vegan mayonnaise'] },
  { foods: 'honey', substitutes: ['maple syrup'], changesFlavor: true },
  {
    foods: 'chicken broth, beef broth, broth',
    substitutes: ['vegetable broth'],
    changesFlavor: true,
  },

  // Pasta and noodles
  { foods: 'pasta', substitutes: ['gluten-free pasta'] },
  { foods: 'spaghetti, bucatini', substitutes: ['gluten-free spaghetti'] },
  { foods: 'linguine', substitutes: ['gluten-free linguine'] },
  { foods: 'fettuccine', substitutes: ['gluten-free fettuccine'] },
  { foods: 'tagliatelle, pappardelle', substitutes: ['fettuccine', 'gluten-free fettuccine'] },
  { foods: 'penne, ziti', substitutes: ['gluten-free penne'] },
  { foods: 'rigatoni', substitutes: ['gluten-free rigatoni'] },
  { foods: 'fusilli, farfalle, gemelli, cavatappi', substitutes: ['gluten-free fusilli'] },
  { foods: 'macaroni, ditalini', substitutes: ['gluten-free macaroni'] },
  { foods: 'pasta shells, orecchiette', substitutes: ['gluten-free pasta shells'] },
  { foods: 'orzo', substitutes: ['gluten-free orzo'] },
  { foods: 'gnocchi', substitutes: ['gluten-free gnocchi'] },
  { foods: 'lasagna noodles', substitutes: ['gluten-free lasagna noodles'] },
  { foods: 'egg noodles', substitutes: ['gluten-free egg noodles'] },
  { foods: 'ramen noodles', substitutes: ['gluten-free ramen noodles'] },
  { foods: 'lo mein noodles', substitutes: ['ramen noodles', 'gluten-free ramen noodles'] },
  { foods: 'soba', substitutes: ['gluten-free soba noodles'] },

  // Bread, crumbs and flour
  { foods: 'bread, whole wheat bread', substitutes: ['sourdough bread', 'gluten-free bread'] },
  {
    foods: 'crusty bread, italian bread, rye bread, sourdough bread',
    substitutes: ['gluten-free bread'],
  },
  { foods: 'baguette', substitutes: ['gluten-free baguette'] },
  { foods: 'ciabatta', substitutes: ['gluten-free ciabatta'] },
  { foods: 'pitas', substitutes: ['gluten-free pitas'] },
  { foods: 'naan, flatbreads', substitutes: ['pitas', 'gluten-free pitas'], changesFlavor: true },
  { foods: 'flour tortillas', substitutes: ['gluten-free tortillas'] },
  { foods: 'hamburger buns, brioche buns', substitutes: ['ciabatta rolls', 'gluten-free buns'] },
  { foods: 'hot dog buns', substitutes: ['gluten-free hot dog buns'] },
  { foods: 'dinner rolls', substitutes: ['gluten-free dinner rolls'] },
  { foods: 'hoagie rolls', substitutes: ['gluten-free hoagie rolls'] },
  { foods: 'panko', substitutes: ['gluten-free panko'] },
  { foods: 'breadcrumbs', substitutes: ['gluten-free breadcrumbs'] },
  { foods: 'all-purpose flour', substitutes: ['gluten-free flour'], maxAmountPerServing: 30 },

  // Dairy
  {
    foods: 'butter, salted butter',
    substitutes: ['vegan butter'],
    changesFlavor: true,
    maxAmountPerServing: 15,
  },
  { foods: 'ghee', substitutes: ['coconut oil'], changesFlavor: true, maxAmountPerServing: 15 },
  {
    foods: 'milk, 2% milk, 1% milk, skim milk',
    substitutes: ['unsweetened soy milk', 'unsweetened oat milk'],
    changesFlavor: true,
    maxAmountPerServing: 65,
  },
  {
    foods: 'heavy cream, light cream',
    substitutes: ['dairy-free cream'],
    changesFlavor: true,
    maxAmountPerServing: 45,
  },
  {
    foods: 'sour cream, crème fraîche',
    substitutes: ['dairy-free sour cream'],
    changesFlavor: true,
    maxAmountPerServing: 45,
  },
  {
    foods: 'yogurt, greek yogurt',
    substitutes: ['dairy-free yogurt'],
    changesFlavor: true,
    maxAmountPerServing: 90,
  },

  // Herbs, nuts and hot varieties
  { foods: 'cilantro', substitutes: ['parsley'], changesFlavor: true },
  { foods: 'pine nuts', substitutes: ['sunflower seeds'], changesFlavor: true },
  { foods: 'pepper jack', substitutes: ['Monterey Jack'], changesFlavor: true },
  { foods: 'hot italian sausage', substitutes: ['sweet Italian sausage'] },
  { foods: 'hot paprika', substitutes: ['sweet paprika'] },
];
