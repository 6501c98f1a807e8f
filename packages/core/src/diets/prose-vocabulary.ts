// Each word is in its singular US spelling, as `normalizeWords` returns it.
import { buildAlternation, splitWordList } from '../text/word-lists.ts';

export const NEGATION_PATTERN = buildAlternation(`
  no not non never without omit omitting skip avoid instead-of in-place-of rather-than than
  not-use dont-use free-of free-from substitute-for replacement-for alternative-to mock faux
`);

/** Words after which a food describes a look or a size: "until it resembles breadcrumbs". */
export const COMPARISON_PATTERN = buildAlternation(String.raw`
  resemble resembling reminiscent mimic similar-to as-\w+-as as-you-would like-an? akin-to
  (?:size|consistency|texture|thickness|color|shape|look|flavor|taste)-(?:of|like)
  (?:feel|smell|sound|thick|almost|more|bit|much|just|be|is)-like
`);

const TOOLS = `
  knife spatula thermometer grater cutter scoop beater baster mallet pounder grinder frother press
  maker machine mill peeler board brush blender fork shear scissor stone pan pot tin sheet tray dish
  plate rack mold mould iron bag cloth counter attachment masher towel jar filter
`;

export const TOOL_WORDS = new Set(
  splitWordList(`
    ${TOOLS} airfryer barbecue basket bbq bowl broiler burner charcoal chopstick coal comal cooktop
    crockpot finger fingertip foil fryer frypan glass grill hob hook hotplate kadai lid liner microwave
    mixer paddle paper parchment plancha platter probe prong scraper skewer spoon stove stovetop tawa
    toothpick trivet whisk wok
  `),
);

/** Words before which a food names a tool, a shape or a look: "fish slice", "walnut-sized". */
export const ATTRIBUTE_PATTERN = buildAlternation(`
  size sized shape shaped colored color like free thin brown substitute replacement alternative
  allergy flavor texture consistency lover eater setting mode function aisle section water ingredient
  ${TOOLS}
`);

/** Words that make each later food of the sentence a suggestion. */
export const SUGGESTION_PATTERN = buildAlternation(String.raw`
  (?:served?|serving(?=-with|-it|-th)|enjoy|eat)(?:-\S+){0,8}?-(?:with|over|on|in|alongside|atop|as)
  (?:go|good|great|well|delicious|perfect|nice|lovely|best|excellent)-(?:with|over|on|in|for)
  pair paired accompany accompanied alongside optional optionally option variation suggestion tip(?=-,)
  substitute substituted sub swap swapped replace replaced alternatively alternative instead try
  (?:you|we)-(?:can|may|might) can-(?:be|also|use) could feel-free such-as like e-g eg example
  if-(?:you|youd|youre|desired|using|serving|making|preferred) recommend sometime
`);

/** Words that make the food before them a suggestion. */
export const TRAILING_SUGGESTION_PATTERN = buildAlternation(`
  optional if-(?:you|youd|desired|using|liked|wanted|preferred|needed|necessary|not) instead work
  (?:can|could|may|would|will)-(?:be|also|do) (?:is|are)-(?:also|fine|ok|okay|good|great|nice)
  on-the-side to-serve for-serving for-dipping
`);

/** Names of the lookup that in a sentence are usually a verb, an adjective or another noun. */
export const AMBIGUOUS_WORDS = new Set(
  splitWordList(`
    toast roll wrap mince sprinkle fry chuck flank sole perch speck fudge wafer pickle sprout
    squash preserve relish jam date chip clove rib elbow frank starter grain dripping curd malt
    whey starch soda port rose ale bay ling formula boba kidney scampi caviar orange pulse grit keema
  `),
);

/** Final words of what recipes make. A step means such a food only when it suggests one. */
export const DISH_WORDS = new Set(
  splitWordList(`
    cake cupcake cheesecake cookie biscuit brownie muffin scone pie pastry crust shell loaf dough
    doughnut donut pancake crepe waffle pizza burger hamburger patty meatball dumpling wonton gyoza
    potsticker nugget stick roll finger ring ball bar candy gravy stuffing frosting icing custard
    buttercream ganache caramel toffee praline pudding meringue macaron macaroon shortbread truffle
    gingerbread biscotti cornbread omelet omelette flan empanada samosa tamale tamal taquito falafel
    lasagna lasagne bolognese ragu soup salad slaw coleslaw vinaigrette dressing granola sorbet
    compote chutney salsa guacamole syrup crostini bruschetta crouton carnita mix blend rub square
    seasoning spice masala herb vegetable veggie veg fruit berry citrus green legume sashimi wrap
    pierogi pierogy cracker fry charcuterie jelly marmalade fondant reduction dog chimichurri
    chermoula gremolata mojo
  `),
);

/** Words by which a step refers to the result of an earlier one: "pour in the sauce". */
export const PREPARATION_WORDS = new Set([
  ...DISH_WORDS,
  ...splitWordList(`
    base batter braise broth casserole coating component concoction content curry dip dredge
    drizzle emulsion filling foam glaze marinade mash mixture parcel paste protein remainder roux
    sandwich sauce side slurry snack sponge spread stew streusel topping
  `),
]);

/** Words that name what a cook makes of a food: "lemon juice", "egg whites", "mashed potatoes". */
export const PRODUCT_WORDS = new Set(
  splitWordList(`
    juice zest peel rind puree paste sauce stock broth fat grease dripping white yolk wash meat
    breast thigh leg wing chop cutlet steak fillet roast mince ground whole cooked mashed whipped
    pickled roasted fried crispy scrambled caramelized caramelised brown browned clarified pulled
    hard boiled baked sliced diced crushed shredded dried fresh frozen kernel leaf sprig floret flake
  `),
);

const MEATS = 'chicken turkey beef pork lamb meat tofu seitan mushroom jackfruit';
const PASTAS = 'pasta noodle vermicelli flour semolina zucchini squash';
const BREADS = 'bakery flour';
const MAYONNAISE_BASES = 'egg mayonnaise aquafaba';

/**
 * Maps a food to terms of the ingredients that it can refer to, as their class
 * ("the pasta" is the listed penne) or as what is made of them ("the pesto" of the listed basil).
 */
export const REFERENT_TERMS = new Map(
  Object.entries({
    meat: `${MEATS} fish shellfish`,
    steak: `${MEATS} fish cauliflower cabbage`,
    poultry: 'chicken turkey duck',
    drumstick: 'chicken turkey',
    tenderloin: MEATS,
    sausage: 'pork merguez',
    bacon: 'pancetta guanciale lardon',
    ham: 'prosciutto gammon jamon speck',
    seafood: 'fish shellfish',
    yolk: 'egg',
    cheese: 'mascarpone boursin neufchatel quark nutritional',
    chocolate: 'cocoa cacao',
    flour: 'masa starch cornstarch cornmeal semolina',
    butter: 'margarine ghee spread',
    cream: 'creme crema half mascarpone coconut',
    buttermilk: 'milk kefir',
    nut: 'tree-nut peanut',
    bean: 'legume',
    pea: 'legume',
    lentil: 'legume',
    dal: 'legume',
    chili: 'pepper jalapeno serrano habanero poblano chipotle bonnet bean',
    'bell pepper': 'pepper chili jalapeno serrano habanero poblano chipotle bonnet',
    lettuce: 'romaine green',
    mushroom: 'porcini shiitake chanterelle morel',
    onion: 'scallion shallot',
    wine: 'sherry marsala madeira port vermouth sake mirin',
    pasta: PASTAS,
    noodle: PASTAS,
    spaghetti: PASTAS,
    macaroni: PASTAS,
    gnocchi: 'flour',
    ravioli: 'flour wrapper',
    bread: BREADS,
    bun: BREADS,
    flatbread: BREADS,
    tortilla: `${BREADS} masa tortilla`,
    breadcrumb: 'bakery panko',
    'bread crumb': 'bakery panko',
    soy: 'tamari amino',
    'soy sauce': 'tamari amino',
    crab: 'crabmeat',
    'ice cream': 'cream milk',
    'mac and cheese': PASTAS,
    'macaroni and cheese': PASTAS,
    bechamel: 'milk',
    alfredo: 'cream milk',
    hollandaise: 'egg',
    enchilada: 'chili',
    buffalo: 'hot buffalo',
    broth: 'bouillon dashi bone water',
    stock: 'broth bouillon dashi bone water',
    dashi: 'kombu bonito',
    pesto: 'basil',
    hummus: 'chickpea',
    tzatziki: 'yogurt',
    raita: 'yogurt',
    crema: 'cream yogurt',
    ranch: 'buttermilk mayonnaise yogurt',
    mayonnaise: MAYONNAISE_BASES,
    mayo: MAYONNAISE_BASES,
    aioli: MAYONNAISE_BASES,
    teriyaki: 'soy tamari amino',
    satay: 'peanut',
  }).map(([word, terms]) => [word, splitWordList(terms)]),
);
