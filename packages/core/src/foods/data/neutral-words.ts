import { splitWordList } from '../../text/word-lists.ts';
import { singularizeWord } from '../normalize-words.ts';

const FUNCTION_WORDS = `
  above across after afterward again against ahead almost along alongside already also although
  altogether always am among amt anyone anything anyway anywhere apart are around as aside at away
  be because been before beforehand behind being below beneath beside besides between by cannot cant
  could couple ctn did do does doesnt dont doz dozen during e eg eight eighteen eighth eleven else
  env equal esp especially etc ever every everyone everything everywhere ex except excl far fifteen
  fifth fifty first five forty fourth further had has have he her here his how however hundred i id
  ie if im incl instead into is isnt it its itself ive last later le let lge like may maybe me
  meanwhile might mine must my myself near need neither never next nine no none nor not nothing now
  often once onto opt orig otherwise our own pair past per perhaps pk qty r rather reg same second
  seven she should since six sixteen sixth sml so something sometime somewhat soon ten than that
  their them there thereabouts these they third thirty this those though through throughout til till
  tm to together total toward twelve twenty twice under underneath unless until upon usually versus
  via vs w was we were what whatever when where whether which whichever while who why will within
  without wont would yet you youd youll youre yourself youve
`;

const UNIT_WORDS = `
  approx approximate basket brace bundle bushel capful centimeter centimetre cm coffeespoon crack ct
  cupful day degree dessertspoon diameter dram drizzling dsp dstspn ea f fistful fl fluid gill glass
  glassful height hint hour hr hunk in inch ish jigger jug ladleful length lrg max maximum md
  millimeter millimetre min minimum minute mm month mug mugful nd net night nub palmful peck percent
  pinchful potful proof rasher rd sheaf smidge smidgen soupspoon sprinkling st tad tbps teacup temp
  temperature th thickness thimble touch tuft tumbler turn volume week width wineglass x xl year
`;

const ADVERBS = `
  alternatively approximately briefly carefully commercially completely crosswise deeply diagonally
  easily equally evenly exactly extremely fairly fully generally generously gently gradually halfway
  heavily highly horizontally ideally immediately individually lengthwise liberally locally mildly
  minimally moderately mostly naturally nearly neatly nicely nonstop normally optionally organically
  partially partly perfectly possibly previously probably properly quickly quite recently relatively
  responsibly separately simply slowly smoothly softly sparingly stiffly strongly sustainably
  thoroughly tightly totally traditionally typically vertically widely widthwise
`;

/** Work that adds no food, and properties of a plain one. */
const PARTICIPLES = `
  absorbed activated added adjusted aerated alkalized allowed approved arranged attached bagged
  bashed bearded bent bled blistered blitzed bloomed bodied bought boxed bred brought browned
  brushed bundled burnt called carved caught certified chipped chunked clarified clipped clumped
  collected combined compressed condensed crimped crinkled crumpled decaffeinated decorticated
  defatted degermed described destalked destringed detached diluted directed discarded dissolved
  distilled drawn drizzled dyed edged emptied evaporated expressed extracted fashioned finished
  firmed fleshed fluffed fluted folded foraged formed formulated found frothed gathered given
  grained griddled grown handmade handpicked harvested held hollowed homegrown homogenized hung
  hydrogenated included inspected intended jointed kept kibbled knotted known labeled labelled
  leaved lengthened leveled levelled lidded lifted liked lined liquefied liquidized listed loosened
  lowered made mandolined marbled massaged matured measured mentioned microplaned microwaved
  moistened muddled named needed nibbed noted oaked obtained opened parcooked pared patted pierced
  piled pinboned plucked plumped podded pointed portioned poured precut prepped pricked processed
  produced provided pulled pulsed pulverized purchased purged purified raised reared recommended
  referred refreshed released removed required rested retained ribbed ribboned ridged ripened ripped
  rounded saved scalded scattered scissored scooped scored scraped sealed sectioned segmented
  selected separated served set shaken shaped shortened shown simmered skewered slashed slitted
  smushed snapped sold sorted sourced spatchcock specified spent spiraled spiralised spooned
  sprinkled spun squashed standing stated steeped stemless sterilized stirred stored stripped strung
  suggested supremed tailed taken tapered tempered tested textured thickened thinned tinted toned
  trussed turned twisted unblemished uncovered uncut unground unsprayed untreated unwrapped used
  veined wanted wedged weighed whizzed wiped written wrung
`;

const VERBS = `
  absorb achieve acting add adding adjust admire aerate agitate aim allow ask assemble assembling
  attach avoid balance bash beat beating become bind binding blanching blending blister blitz bloom
  break bring brining broil broiling browning bruise brush brushing bubble burn buy canning
  caramelise carry carve change check chill chipping choose choosing chopping churn cleaning close
  combine combining come consider contain containing continue cook cover covering create crimp
  crisping crumbling crushing curing cutting darken decide decorate decorating deglaze deglazing
  depend depending develop devour dig discard dissolve distribute divide dotting drain draining
  drape dredge dredging drinking drip drying dunk dunking dusting eat emulsify enjoy ensure
  evaporate feel fill find finish fit flambe float fold follow following froth garnishing gather get
  give go grab grate grating grease greasing grind halve heat heating help hit hold holding hull
  immerse include including incorporate increase infuse infusing insert invert juicing keep knead
  kneading know lay leave leaving lift line lining lock look loosen loosening love make making
  mashing matter mean measuring meld mincing mist mixing moisten moistening move muddle note oiling
  omit overlap pare pay peeling pick pierce plunge poach poaching poke position pound pour pouring
  prefer prep prepare preparing preserving press pressing prevent proofing push put raising reach
  read recommend reduce reheat reheating remain remaining remember remove removing render repeat
  replace require reserving rest rimming rinse rinsing rising rolling run running saute sauteing
  save saving say scatter scattering scooping scrape scrub scrunch seal sealing sear searing secure
  see seem sell send separate serve setting settle shaping share shave shelling shimmer shimmy show
  shredding sift simmer simmering sink sit sizzle skim skip slide slip smoke smoking snip soak
  soaking soften spare spin spooning spraying spreading squeezing squish stand start stay steam
  steaming steep steeping stir stirring stop store strain stretch sub submerge suggest suit swap
  swapping sweeten sweetening swish take tap taste tasting tear tell tempering test thaw thawing
  thicken thickening think thinning throw tie tilt toasting tossing trim try unmold unwrap use using
  vary voila wait want warming wash washing watch weigh weighing whipping whisk whisking wipe wish
  work wrapping yield yielding zesting zigzag
`;

const NOUNS = `
  abv acid acidity addition additive age air aisle alcohol angle antibiotic area backbone beak beard
  bed bias bin blender board body border breed butcher butt caffeine calorie carb card casing cavity
  centre china cholesterol cloth coast colander collar color comment consistency content cooker
  corner counter course crate crop cross crosscut culture cupboard cycle dente diagonal dimension
  direction door draft dryness dye edition effect equipment excess eye face family farm farmer fiber
  fin finest fishmonger flair flap floweret flowerette food footnote fork form fragment france
  freezer fridge grain grass grater greenhouse griddle gristle grocer grocery guest gut hand harvest
  headnote heel hind hip hock hole holiday home hormone hothouse hydration increment india innard
  instruction island italy item japan kettle kick kitchen knife label lactose lid liking location
  lot machine mandoline mark market meadow mesh method mexico microplane mill mineral moisture
  moment mortar motion mountain muscle name nib nitrate nitrite nose number online option orchard
  order origin outdoor oven pan pantry paper pasture peeler pellet people person pesticide pestle
  photo pin pip pitcher place plant plastic pool post preference preparation presentation
  preservative pressure process processor product provence ramekin range ratio refrigerator region
  remainder result rhizome ridge rim room row sack saddle saucepan scale scissor scratch seam season
  series service shelf shop shuck sieve sinew skillet smoker sodium soil solution sort source space
  spain span spatula specialty speed spike spine spout stage stamen steamer steel step stockpot
  strainer streak stream strength string stripe sun supermarket surface surplus table tendon tendril
  tentacle texture thing thumbnail time toaster ton tong tool towel tree trunk tuber tuft underside
  usage valley value variation vein video vine way welfare wire wood
`;

const ADJECTIVES = `
  acceptable acidic actual airy alcoholic alkaline alternate aromatic artificial artisanal
  attractive available average bare beautiful beige bigger biggest bio blackish bland blunt bold
  briny bronze brownish bulbous bushy careful cheaper chewy circular cloudy coarser colorful common
  compact complete conventional correct crumbly curly current dainty damp darker de decent
  decorative deeper delicate drier earthy easy economy elongated empty entire essential everyday
  exact excellent exotic expensive fair fairtrade fast fatter festive fibrous final finer firmer
  flatter flavorless fleshy flexible floppy floral floury foamy fragrant free freshest frilly frothy
  fruity fuzzy generic gentle gigantic glossy gmo gorgeous gray great greenish grey hairy handy
  hardy headless healthy heavier hefty herbaceous herbal high highest hollow hotter hydroponic ideal
  immature important individual inexpensive intact irregular jagged juicier knobby lacy largest
  leaner lemony lengthy lighter limp lively longer lowest lumpy main massive mealy mellow micro mid
  milder minimal minty moderate modest moist multi mushy narrow native neat necessary neon non
  nonalcoholic nonstick nutritious odd ok okay old older opaque open oval overly oversized paler
  papery particular pastel peppery perfect piping pitless pliable plump pocketless possible potent
  powdery preferable pretty previous proper pungent reasonable rectangular reddish reliable rich
  right rindless riper ripest rise robust rosy rough safe salty seedy shallow sheer shiny shorter
  sizable sizeable slender slight slow smallest smokier snowy softer sourish specific speckled
  spicier spongy spotty springy steady stiff stringy striped stronger stubby sturdy substantial
  sufficient suitable superfine supple supplemental sure sweeter sweetest sweetish syrupy tailless
  tall taller tan tasteless tasty teeny thicker thickest thinner thinnest tight tiniest toasty tough
  trade translucent transparent triangular true typical ugly ultrafine uniform unusual upper varied
  velvety vivid warmer watery waxy weak wee wet wider widest woodsy woody wrinkly yellowish younger
  yummy
`;

type WordClass = 'function' | 'unit' | 'adverb' | 'participle' | 'verb' | 'noun' | 'adjective';

const WORD_LISTS: [WordClass, string][] = [
  ['adjective', ADJECTIVES],
  ['noun', NOUNS],
  ['verb', VERBS],
  ['participle', PARTICIPLES],
  ['adverb', ADVERBS],
  ['unit', UNIT_WORDS],
  ['function', FUNCTION_WORDS],
];

/**
 * Everyday words that neither name nor imply a food. Unlike qualifiers, they play no part in parsing
 * a line or in merging groceries.
 */
export const NEUTRAL_WORD_CLASSES = new Map(
  WORD_LISTS.flatMap(([wordClass, wordList]) =>
    splitWordList(wordList).map((word) => [singularizeWord(word), wordClass] as const),
  ),
);
