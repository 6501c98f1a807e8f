// Known words that together name more than their foods. Each is in its singular US spelling.
import { splitWordList } from '../../text/word-lists.ts';
import { singularizeWord } from '../normalize-words.ts';
import { CUISINES } from './varieties.ts';

/** Foods that are also sold cooked in a sauce or a coating, under the name of a style or a flavor. */
export const DISH_BASE_WORDS = new Set(
  splitWordList(`
  beef calamari chicken cod duck fish haddock lamb meat pork prawn rib salmon shrimp squid steak
  tilapia tofu turkey noodle rice potato vegetable veggie corn broccoli cauliflower egg eggplant
  green-bean spinach
`),
);

/** Qualifiers that make a dish of a word of `DISH_BASE_WORDS`: "Korean beef", "crispy tofu". */
export const DISH_STYLE_PHRASES = new Set(
  splitWordList(`${CUISINES} braised crispy fiery savory smoky spicy stewed tangy zesty`).map(
    singularizeWord,
  ),
);

/** Qualifiers that, after a fruit, a nut or a spice, name a baked good: "apple crumble". */
export const BAKED_FORM_WORDS = new Set(
  splitWordList('ball bar cluster crisp crumble cup drop log roast square star swirl tart twist'),
);

/** Qualifiers that imply an animal, even where the name has none: "lemon pepper wings". */
export const ANIMAL_CUT_WORDS = new Set(
  splitWordList('belly breast claw cutlet escalope fillet leg loin rump shank shoulder thigh wing'),
);

/** Other prepared dishes whose every word is a food or a modifier. */
export const DISH_NAMES = `
  (?:chicken|veal|eggplant)-(?:parm|parmesan|parmigiana) parmigiana-(?:chicken|veal|eggplant)
  (?:beef|chicken|lamb|pork|turkey|veal)-(?:65|burgundy|chill?i|madeira|marsala|supreme)
  crunchy-(?:chicken|cod|fish|haddock|prawns?|shrimp) (?:shrimp|prawn)-(?:cocktail|scampi)
  banana-splits? scotch-eggs? wasabi-peas irish-coffee
  (?:red|twice)-(?:baked|cooked) aloo-gobi cauliflower-cheese
  candied-(?:sweet-potatoes|yams) beans-and-rice beef-and-broccoli fish-and-chips shrimp-and-grits
`;

/** Foods that are named after what they are made from or flavored with: "cheese ravioli". */
export const DERIVED_FOOD_WORDS = new Set(
  splitWordList(`
  oil flour starch milk butter cream creamer yogurt curd broth stock bouillon gravy seasoning spice
  noodle bread roll bun chip cracker biscuit pastry cereal grain chutney salsa vinaigrette pesto
  hummus mayonnaise mayo sausage burger meat mince chocolate truffle ravioli tortellini pizza
`),
);

/** Words that state the role of other foods and are no food themselves. */
export const ROLE_WORDS = new Set(
  splitWordList('topping garnish decoration accompaniment fixing condiment ingredient'),
);
