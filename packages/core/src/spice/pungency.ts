/** How hot a food is, in points. One teaspoon of cayenne has 10. */
export interface Pungency {
  /** Also the points of 5 g. */
  perTeaspoon: number;
  perPiece?: number;
}

/** Each key lists food keys, separated by ", ". */
const PUNGENCY_TABLE: Record<string, Pungency> = {
  'ghost peppers': { perTeaspoon: 60, perPiece: 80 },
  'habaneros, scotch bonnets, rocoto': { perTeaspoon: 14, perPiece: 18 },
  'thai chiles': { perTeaspoon: 8, perPiece: 5 },
  'serranos, ají amarillo': { perTeaspoon: 2.5, perPiece: 5 },
  'chiles, red chiles, green chiles, finger chiles': { perTeaspoon: 1.2, perPiece: 3.5 },
  'fresno chiles, jalapeños': { perTeaspoon: 0.6, perPiece: 3 },
  'pickled jalapeños, cherry peppers, sport peppers': { perTeaspoon: 0.25, perPiece: 1 },
  'anaheim peppers, hatch chiles, poblanos': { perTeaspoon: 0.03, perPiece: 0.5 },
  'canned green chiles, pepperoncini, guindillas': { perTeaspoon: 0.03, perPiece: 0.1 },
  'chipotles in adobo': { perTeaspoon: 1, perPiece: 2.5 },
  'dried chiles, chiles de árbol, morita chiles, pequin chiles': { perTeaspoon: 5, perPiece: 1.1 },
  'ancho chiles, cascabel chiles, guajillo chiles, mulato chiles, pasilla chiles': {
    perTeaspoon: 0.4,
    perPiece: 0.8,
  },
  'cayenne, mitmita, hot chili powder, red chili powder': { perTeaspoon: 10 },
  'red pepper flakes': { perTeaspoon: 6 },
  'berbere, chipotle powder, hot paprika, jerk seasoning, suya spice': { perTeaspoon: 2.5 },
  'aleppo pepper, espelette pepper, gochugaru, urfa pepper': { perTeaspoon: 1.5 },
  'kashmiri chile powder, shichimi togarashi': { perTeaspoon: 1.5 },
  'blackening seasoning, cajun seasoning, sichuan peppercorns': { perTeaspoon: 0.9 },
  'chili powder, chili seasoning, hot curry powder, sambar powder, tandoori masala': {
    perTeaspoon: 0.55,
  },
  'black pepper, peppercorns, white pepper': { perTeaspoon: 0.55 },
  'ancho chile powder, tajín': { perTeaspoon: 0.4 },
  'curry powder, fajita seasoning, taco seasoning': { perTeaspoon: 0.2 },
  'habanero sauce, jerk paste, prik nam pla, sambal belacan, shatta': { perTeaspoon: 3 },
  'calabrian chile paste, chili garlic sauce, sambal oelek, vindaloo paste': { perTeaspoon: 1.5 },
  'adjika, ají amarillo paste, chipotle paste, doubanjiang, wasabi, yuzu kosho': { perTeaspoon: 1 },
  'green curry paste, harissa, salsa macha, sriracha, tom yum paste, zhoug': { perTeaspoon: 0.9 },
  'chili crisp, chili oil, curry paste, red curry paste, madras paste': { perTeaspoon: 0.7 },
  'chipotle sauce, gochujang, hot sauce, nduja, peri-peri sauce': { perTeaspoon: 0.6 },
  'laksa paste, nam prik pao, panang curry paste, rendang paste': { perTeaspoon: 0.5 },
  'balti paste, massaman curry paste, rogan josh paste, yellow curry paste': { perTeaspoon: 0.35 },
  'buffalo sauce, chili sauce, hot honey, ssamjang, szechuan sauce, xo sauce': { perTeaspoon: 0.3 },
  'chili jam, pepper paste, red pepper paste': { perTeaspoon: 0.3 },
  'tandoori paste, tikka paste': { perTeaspoon: 0.2 },
  'horseradish, hot salsa': { perTeaspoon: 0.12 },
  'giardiniera, pepper jelly': { perTeaspoon: 0.06 },
  'arrabbiata sauce, hot italian sausage, kimchi, sweet chili sauce': { perTeaspoon: 0.06 },
  'andouille, chorizo, merguez, mexican chorizo, soy chorizo': { perTeaspoon: 0.04, perPiece: 0.7 },
  'enchilada sauce, green enchilada sauce, salsa roja, salsa verde, taco sauce': {
    perTeaspoon: 0.04,
  },
  'pepper jack, salsa, spanish chorizo, tomatoes with green chiles': { perTeaspoon: 0.03 },
};

export const PUNGENCY_BY_FOOD_KEY: ReadonlyMap<string, Pungency> = new Map(
  Object.entries(PUNGENCY_TABLE).flatMap(([foodKeys, pungency]) =>
    foodKeys.split(', ').map((foodKey) => [foodKey, pungency] as const),
  ),
);
