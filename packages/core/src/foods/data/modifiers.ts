// Each list is separated by whitespace. A hyphen joins the words of one phrase.

/** Size, quality and preparation: they change neither the purchase nor its allergens. */
export const DESCRIPTORS = `
  fresh freshly large extra-large medium small big jumbo medium-size medium-sized ripe overripe very
  organic free-range good good-quality best-quality high-quality unwaxed store-bought chopped diced
  minced sliced grated shredded cubed halved quartered torn crumbled shaved julienned snipped
  smashed peeled unpeeled seeded deseeded pitted cored stemmed trimmed deveined scrubbed washed
  rinsed drained cleaned beaten melted softened sifted squeezed packed finely thinly roughly
  coarsely thickly lightly loosely firmly cold chilled warm lukewarm room-temperature optional
  to-taste pasture-raised cage-free plenty-of squeeze-of bit-of lots-of sprinkle-of sprinkling-of
  touch-of enough tad-of smidge-of smidgen-of hint-of couple-of lot-of load-of crack-of twist-of
  spritz-of hunk-of dusting-of grating-of grind-of grinding-of pat-of dab-of squirt-of scattering-of
  batch quality top-quality premium gourmet nice lovely delicious huge sm med lg heaping heaped
  scant generous level non-gmo pastured storebought shop-bought well slightly barely just divided
  zested juiced whisked cut-up picked bruised sieved warmed pounded reserved de-seeded destemmed
  de-stemmed deboned debearded gutted scaled butterflied room-temp ice-cold higher-welfare
  high-welfare pin-boned
`;

/**
 * Colors, cuts and forms: they may change the purchase but add no allergen. Words that can
 * imply further ingredients (sauce, paste, mix, breaded, stuffed, marinated, fried) do not belong
 * here; a name that has one outside a known food is reported as unknown.
 */
export const QUALIFIERS = `
  a an the of other any your favorite choice some few little more additional extra about each all
  red green yellow white black brown purple pink golden gold dark light pale rainbow baby mini
  miniature petite tiny young new mature aged sharp mild hot spicy sweet sour bitter strong soft
  firm hard tender crisp crunchy chunky smooth fine coarse thick thin wide long short flat round
  square plain regular natural pure real raw wild whole half quarter lean runny clear frozen thawed
  defrosted canned jarred bottled pickled dried dry freeze-dried dehydrated smoked roasted toasted
  untoasted grilled charred steamed boiled poached cooked uncooked precooked baked blanched slivered
  flaked ground cracked crushed mashed pureed powdered granulated spiralized shelled unshelled
  shucked hulled husked skinned boned stoned split pressed cold-pressed soaked boneless skinless
  bone-in skin-on shell-on tail-on seedless thick-cut thin-cut center-cut cut salted unsalted
  sweetened unsweetened unflavored unseasoned unbleached refined unrefined virgin low-fat lowfat
  nonfat non-fat fat-free full-fat reduced-fat half-fat part-skim skim skimmed lite low-sodium
  reduced-sodium lower-sodium low-salt reduced-salt no-salt-added sugar-free lactose-free instant
  quick quick-cooking microwave microwavable ready ready-made ready-rolled ready-to-eat prepared
  refrigerated shelf-stable homemade leftover stale day-old brewed strained boiling iced cool cooled
  live heirloom mixed assorted grass-fed wild-caught farmed style rustic leaf sprig stalk stem stick
  frond floret bulb root head heart top tip cap spear ear pod kernel seed flake powder granule
  crystal juice zest peel rind skin pulp flesh puree liquid brine extract fillet steak-cut breast
  thigh leg wing shoulder loin shank neck belly tail claw bone fat cutlet slice piece chunk cube
  strip wedge ring ribbon sheet shaving curl twist segment ball block bunch handful pinch dash
  splash knob can tin jar bottle bag box carton package packet pack tub portion link joint outer
  inner leafy grainy flaky heavy bulk well diet original multicolored cured oil-cured oil-packed
  preserved candied concentrated sprouted blended infused stone-ground unbaked deep-dish farm-raised
  heritage kosher halal combination variety favourite preferred desired but larger smaller sized
  taco-size burrito-size burrito-sized colored neutral neutral-tasting non-stick frying solid
  starchy hearty cultured rendered melting packaged old-fashioned oven-ready country-style
  semi-sweet sodium-reduced naturally-brewed filtered demi needle nest wheel rod shot thumb serving
  flavorful thickish thinnish smallish largish crustless loose similar equivalent another either
  both various different usual creamy fluffy juicy crusty crispy fatty oily dense silky smoky smokey
  tangy zesty savory fiery bubbly active fed unfed unripe underripe semi semi-ripe super ultra giant
  slim skinny blue ruby amber blonde blond tri-color tricolor bright deep full bite-size bite-sized
  size weight count grade type kind brand version recipe flavor flavored flavoring essence scented
  unsulphured unsulfured unfiltered unpasteurized pasteurized uncured unsmoked unroasted unhulled
  unblanched undrained unsifted unprocessed bleached enriched fortified iodized fermented expeller
  low-carb low-calorie calorie-free low-sugar reduced-sugar no-sugar-added no-salt salt-free
  less-sodium sodium-free low-moisture whole-fat high-protein grain-free paleo keto low reduced pre
  pre-made premade home-made pre-cooked par-cooked parboiled no-boil quick-cook easy-cook sauteed
  broiled seared wilted stewed braised heated reheated rehydrated reconstituted popped milled rolled
  riced puffed desiccated sun-dried sundried air-dried dry-aged dry-cured brined oven-roasted
  fire-roasted flame-roasted chargrilled cold-smoked hickory applewood mesquite oak spatchcocked
  frenched tied filleted flattened tenderized matchstick julienne crinkle-cut dice wholegrain
  whole-grain long-grain short-grain medium-grain coarse-grain fine-grain sushi-grade sashimi-grade
  food-grade culinary edible ceremonial line-caught sustainable local seasonal garden spring summer
  winter field forest country farmhouse homestyle classic traditional authentic basic simple
  standard normal ordinary commercial imported artisan deli fancy cheap cooking baking eating
  roasting stewing braising pickling slicing grilling dipping finishing all-purpose purpose
  multi-purpose double triple single double-acting fast-acting rapid quick-rise extra-virgin
  dutch-process dutch-processed bittersweet semisweet sparkling fizzy still tepid only too then even
  really best better out up off down over well-done rare done left straight lower higher less least
  most much many several one two three four such crumble gem shard splinter spiral swirl shape star
  button dot sphere cylinder rectangle triangle circle half-moon moon section layer lump clump mound
  pile heap stack load amount quantity squeeze squeezy squirt squeezable spreadable pourable
  drinkable aerosol shaker grinder vacuum point arm foot feet tubular interior exterior inside
  outside front back edge frill stump membrane pith pit stone shred crumb bit niblet thread strand
  sliver coin baton disc disk slab log brick bar cup spoon scoop drop dollop drizzle glug pouch
  sachet envelope container tube pot punnet case tray cluster crown branch shoot blossom bud petal
  husk shell core end part side center middle bottom scrap trimming chop roast blade rack rump shin
  cheek medallion escalope scaloppine carcass concentrate nectar meal blend medley assortment
  selection morsel pearl aril lobe dust spray slit broken clean lengthways widthways crossways
  chiffonade brunoise concasse al-dente overnight tidbit supreme darne backstrap knuckle measure pat
  ladle lug tablet tart extra-lean extra-sharp no-stir low-fodmap high-fiber carbonated deli-style
  restaurant-style steel-cut hand-cut shoestring fine-ground dry-packed spiced herbed gel sprouting
  haunch outdoor-reared outdoor-bred air-chilled deep-frying shallow-frying pearled hardboiled
  crystallized crystallised glace cane palm hemp sunflower rapeseed safflower maize juniper birch
  cob scape germ groat quill sun-ripened peppered chump kid
`;

/** The qualifiers that make another purchase even as a note, as in "tomatoes (canned)". */
export const PURCHASE_QUALIFIERS = `
  canned jarred frozen dried freeze-dried sun-dried pickled smoked cooked precooked pre-cooked
  boneless skinless bone-in skin-on breaded battered crumbed
`;

export const CONJUNCTIONS = 'and or';

export const PREPOSITIONS = 'in with for from plus on like such-as preferably';
