// Classes of the known words that stand beside a food. Each is in its singular US spelling.
import { splitWordList } from '../../text/word-lists.ts';
import { singularizeWord } from '../normalize-words.ts';
import { PURCHASE_QUALIFIERS } from './modifiers.ts';
import { CUISINES } from './varieties.ts';

function buildWordSet(wordList: string): Set<string> {
  return new Set(splitWordList(wordList).map(singularizeWord));
}

export const CUISINE_WORDS = buildWordSet(CUISINES);

/** Words that say how a food was seasoned or cooked: "crispy tofu". */
export const STYLE_WORDS = buildWordSet(`
  aromatic authentic braised chewy classic country country-style creamy crispy crunchy
  crusty exotic fancy farmhouse festive fiery fluffy fragrant herbed homestyle lemony melting minty
  overnight pot restaurant-style rich rustic savory smokey smoky spiced spicy stewed style tangy
  traditional velvety zesty
`);

/** Words that are a style of a meat, but a property of a vegetable: "hot chicken", "hot radishes". */
export const MEAT_STYLE_WORDS = buildWordSet('baked crisp golden hot peppery salty sour sweet');

/** Words that can follow any food and leave it what it is: a package, a cut or a processed form. */
export const FORM_WORDS = buildWordSet(`
  bag block bottle box brick bunch can carton container envelope jar pack package packet pouch punnet
  sachet tin tub tube amount portion serving size count weight quantity
  bit chunk cube dice half julienne matchstick morsel part piece quarter scrap section segment shard
  shaving sheet shred slab slice sliver strand strip thread tidbit trimming wedge end center whole cut torn
  blend brine concentrate crystal dust essence extract flake flavor flavoring granule ground juice
  liquid nectar powder pulp puree solid spray tablet
  assortment brand combination grade kind medley selection style type variety
  each leftover light lite of only raw ${PURCHASE_QUALIFIERS}
`);

/** Words that can follow a plant. */
export const PLANT_PART_WORDS = buildWordSet(`
  aril blossom bottom branch bud bulb cap cob core crown ear flesh floret floweret flowerette frond
  germ grain groat head heart husk kernel leaf meal needle nib niblet peel petal pip pit pith pod quill
  rhizome rind root scape seed shell shoot skin spear sprig stalk stem stone tendril tip top tuber zest
`);

/** Words that imply an animal, even where the name has none: "lemon pepper wings". */
export const ANIMAL_CUT_WORDS = buildWordSet(
  'belly breast claw cutlet escalope fillet leg loin rump shank shoulder thigh wing',
);

/** Other words that can follow a meat or a fish. */
export const ANIMAL_PART_WORDS = buildWordSet(`
  back backbone backstrap blade body bone butt carcass casing cheek chop chump coin collar crumble darne
  fat feet flap flat flesh foot head heart hock joint knuckle link lump medallion neck point rack
  roast round saddle scaloppine shell shin side skin tail tendon tender tentacle tip
`);

/** Shapes that a cook cuts from a fruit or a vegetable. */
export const CUT_SHAPE_WORDS = buildWordSet(
  'baton circle coin curl disc disk half-moon ribbon ring round spiral stick twist wheel',
);

/** Shapes in which cheese, butter and chocolate are sold. */
export const MOLDED_SHAPE_WORDS = buildWordSet(
  'ball bar button crumble curl disc disk drop gem log pat pearl round square stick wheel',
);

/** Other prepared dishes whose every word is a food or a modifier. */
export const DISH_NAMES = `
  (?:beef|chicken|paneer)-65 banana-splits? wasabi-peas irish-coffee (?:red|twice)-(?:baked|cooked)
  aloo-gobi candied-(?:sweet-potatoes|yams) baked-(?:macaroni|oatmeal|oats|pasta|spaghetti|ziti)
  frozen-chicken-(?:strips|tenders) potato-skins cauliflower-(?:pizza-)?crusts?
  (?:caramel|jam)-slices?
`;

/** Foods that are named after what they are made from or flavored with: "cheese ravioli". */
export const DERIVED_FOOD_WORDS = buildWordSet(`
  oil flour starch milk butter cream creamer yogurt curd broth stock bouillon gravy seasoning spice
  noodle bread roll bun chip cracker biscuit pastry cereal grain chutney salsa vinaigrette pesto
  hummus mayonnaise mayo sausage burger meat mince chocolate truffle ravioli tortellini pizza
  bacon dashi filling gelatin jam ketchup lard liquid pickle raita relish salt sauce suet syrup vinegar
`);

/** Words that state the role of other foods and are no food themselves. */
export const ROLE_WORDS = buildWordSet(
  'topping garnish decoration accompaniment fixin fixing condiment ingredient',
);
