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
`),
);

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
