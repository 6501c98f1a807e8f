// Each word is in its singular US spelling.
import { splitWordList } from '../../text/word-lists.ts';

/** Words that imply ingredients which the name does not state. They are never a brand or variety. */
export const COMPOUND_WORDS = new Set(
  splitWordList(`
  sauce paste mix mixture dressing dip spread marinade glaze filling batter dough crust coating
  breading base kit substitute alternative replacement imitation mock faux liqueur soup stew salad
  casserole bake gratin tart pudding sandwich fritter croquette nugget patty dumpling drink shake
  breaded crumbed battered coated crusted encrusted stuffed filled loaded topped wrapped covered
  dipped glazed frosted marinated dressed fried refried creamed buttered buttery cheesy milky eggy
  nutty malted honeyed deviled devilled scalloped curried barbecue barbecued sauced smothered
  tempura katsu karaage tandoori tikka korma biryani pilaf pilau pulao curry kung tso lo chow
  bulgogi kalbi galbi rendang adobo jerk shawarma gyro doner kebab kofta souvlaki schnitzel
  milanese milanesa parmentier dauphinoise duchess lyonnaise florentine amandine almondine alfredo
  carbonara piccata risotto paella stroganoff wellington kiev cordon caesar waldorf coronation
  buffalo bang nacho fajita mongolian manchurian rangoon thermidor au la al alla con de en
  floured dredged dusted egged larded barded basted enrobed gratinated gratineed potted
  streusel cobbler strudel turnover pasty quiche souffle mousse terrine roulade
  bisque chowder gumbo jambalaya etouffee fricassee hotpot hash rarebit colcannon champ aligot
  kibbeh kibbe kafta kefta kofte kabob kabab shish dolma tabbouleh tabouli fattoush tagine borek
  moussaka spanakopita saganaki pastitsio keftede bhaji bhajia pakora pakoda vada bonda chaat
  makhani makhni shahi kadai karahi jalfrezi vindaloo balti pasanda dhansak seekh reshmi afghani
  tonkatsu tatsuta nanban korokke furai yakitori yakiniku sukiyaki kushikatsu agedashi dakgalbi
  yangnyeom japchae mapo shu peking typhoon sisig inasal lechon tocino kare larb laab
  francese francaise meuniere normande bourguignon chasseur dijonnaise mornay dauphine gratinee
  croute orly newburg rockefeller casino oscar benedict divan tetrazzini oreganata saltimbocca
  cacciatore arancini fritto fritti fritta cotoletta involtini scaloppini gratinati tonnato
  relleno rellena empanizado empanizada rebozado croqueta elote esquite birria tinga suya
  kugel knish latke rissole goujon dipper popper
`),
);

/** Prepared dishes whose every word is a food or a modifier, although they have more ingredients. */
export const DISH_NAMES = `
  (?:popcorn|coconut|butterfly|crispy|crunchy|firecracker)-(?:shrimp|prawns?)
  (?:orange|lemon|sesame|butter|bourbon|cashew)-chicken
  (?:crispy|crunchy|southern)(?:-style)?-(?:chicken|fish|cod|haddock)
  (?:orange|crispy)-beef scotch-eggs? wasabi-peas
  (?:chicken|veal|eggplant)-(?:parm|parmesan|parmigiana) parmigiana-(?:chicken|veal|eggplant)
`;

/**
 * Foods that are named after what they are made from. An unknown word before one may be that
 * source, as in "marula oil", so it is not taken for a brand or variety.
 */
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
