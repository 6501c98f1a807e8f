// Each list is separated by whitespace. A hyphen joins the words of one phrase.

/** Size, quality and preparation: they change neither the purchase nor its allergens. */
export const DESCRIPTORS = `
  fresh freshly large extra-large medium small big jumbo medium-size medium-sized ripe overripe
  very organic free-range good good-quality best-quality high-quality unwaxed store-bought
  chopped diced minced sliced grated shredded cubed halved quartered torn crumbled shaved
  julienned snipped smashed peeled unpeeled seeded deseeded pitted cored stemmed trimmed deveined
  scrubbed washed rinsed drained cleaned beaten melted softened sifted squeezed packed
  finely thinly roughly coarsely thickly lightly loosely firmly
  cold chilled warm lukewarm room-temperature optional to-taste
  pasture-raised cage-free diamond-crystal morton king-arthur plenty-of squeeze-of bit-of
`;

/**
 * Varieties, cuts and forms: they may change the purchase but add no allergen. Words that can
 * imply further ingredients (sauce, paste, mix, breaded, stuffed, marinated, fried) do not belong
 * here; a name that has one outside a known food is reported as unknown.
 */
export const QUALIFIERS = `
  a an the of other any your favorite choice some few little more additional extra about each all
  red green yellow white black brown purple pink golden gold dark light pale rainbow
  baby mini miniature petite tiny young new mature aged sharp mild hot spicy sweet sour bitter
  strong soft firm hard tender crisp crunchy chunky smooth fine coarse thick thin wide long short
  flat round square plain regular natural pure real raw wild whole half quarter lean runny clear
  frozen thawed defrosted canned jarred bottled pickled dried dry freeze-dried dehydrated smoked
  roasted toasted untoasted grilled charred steamed boiled poached cooked uncooked precooked baked
  blanched slivered flaked ground cracked crushed mashed pureed powdered granulated spiralized
  shelled unshelled shucked hulled husked skinned boned stoned split pressed cold-pressed soaked
  boneless skinless bone-in skin-on shell-on tail-on seedless thick-cut thin-cut center-cut cut
  salted unsalted sweetened unsweetened unflavored unseasoned unbleached refined unrefined virgin
  low-fat lowfat nonfat non-fat fat-free full-fat reduced-fat half-fat part-skim skim skimmed lite
  low-sodium reduced-sodium lower-sodium low-salt reduced-salt no-salt-added sugar-free
  lactose-free instant quick quick-cooking microwave microwavable ready ready-made ready-rolled
  ready-to-eat prepared refrigerated shelf-stable homemade leftover stale day-old brewed strained
  boiling iced cool cooled live heirloom mixed assorted grass-fed wild-caught farmed style rustic
  italian french spanish greek mexican thai chinese japanese korean indian english asian turkish
  american persian lebanese hungarian vietnamese european mediterranean swiss irish atlantic
  leaf sprig stalk stem stick frond floret bulb root head heart top tip cap spear ear pod kernel
  seed flake powder granule crystal juice zest peel rind skin pulp flesh puree liquid brine extract
  fillet steak-cut breast thigh leg wing shoulder loin shank neck belly tail claw bone fat cutlet
  slice piece chunk cube strip wedge ring ribbon sheet shaving curl twist segment ball block
  bunch handful pinch dash splash knob can tin jar bottle bag box carton package packet pack tub
  portion link joint outer inner leafy meaty grainy flaky heavy bulk well diet original multicolored
  cured oil-cured oil-packed preserved candied concentrated sprouted blended infused stone-ground
  unbaked deep-dish farm-raised heritage kosher halal combination variety
  favourite preferred desired but larger smaller sized taco-size burrito-size burrito-sized colored
  neutral neutral-tasting non-stick frying solid starchy hearty cultured rendered melting packaged
  old-fashioned oven-ready country-style semi-sweet sodium-reduced naturally-brewed filtered demi
  dutch california chilean kashmiri needle nest wheel rod shot thumb serving
`;

export const CONJUNCTIONS = 'and or';

export const PREPOSITIONS = 'in with for from plus on like such-as preferably';
