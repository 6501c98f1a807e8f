/**
 * Makers of plain foods, in the format of `modifiers.ts`. A brand that implies a food ("Nutella") is
 * an alias of that food instead, and one that implies a diet is in `dietary-claims.ts`. A maker of
 * prepared meals is in no list, so its products are unknown.
 */
export const BRANDS = `
  aarons-best aashirvaad aidells al-fresco al-wadi albertsons aldi alessi alexia allinson alouette
  alpina amora amore amul anchor annies anthonys applegate archer-farms argo arla arm-and-hammer
  armour arnold aroy-d arrowhead-mills asda athenos aunt-jemima ayam azumaya bacardi badia bakels
  bakers bakers-joy barefoot barilla batchelors beefeater belazu belgioioso bens bens-original
  bertolli best-choice best-foods betty-crocker bianco-dinapoli bicks billingtons bionaturae
  birds-eye blue-bonnet blue-diamond blue-dragon blue-plate boars-head bobs-red-mill bombay-sapphire
  bonne-maman borden bowl-and-basket bragg breakstones brer-rabbit breyers brightland buitoni
  bulleit bumble-bee burlap-and-barrel bushs bushs-best butterball c-and-h cabot cacique cadbury
  california-olive-ranch callebaut calumet campbells captain-morgan caputo carapelli carbone
  carnation cascadian-farm cathedral-city cauldron cavenders celestial-seasonings cento challenge
  chaokoh chicken-of-the-sea chiquita chobani chosen-foods chung-jung-one cirio clabber-girl
  classico clearspring club-house co-op coco-lopez colavita coles college-inn colmans contadina
  cortas costco country-crock cracker-barrel creamette crosse-and-blackwell cypress-grove daisy
  dakotas-pride dannon danone darigold dartagnan datu-puti daves-killer de-cecco dei-fratelli
  del-monte delallo delverde diamond diamond-crystal divella dole dolmio domino don-julio dorot
  doves-farm dr-oetker driscolls droste dukes duncan-hines durkee dynasty eagle-brand
  earthbound-farm eckrich eden eden-foods egglands-best el-mexicano el-pato el-yucateco embasa
  essential-everyday fage fairlife filippo-berio fischer-and-wieser fisher fleischmanns
  florida-crystals floridas-natural fly-by-jing folgers food-club food-lion foster-farms franks
  frenchs fresh-express friendly-farms frigo frontera frontier frontier-co-op galbani garofalo
  gebhardt gekkeikan ghiradelli ghirardelli giant-eagle gold-medal goldn-plump good-and-gather
  good-culture gourmet-collection gourmet-garden goya grace grands graza great-value
  green-and-blacks green-giant grey-goose grey-poupon guerrero guittard h-e-b haagen-dazs hain
  hannaford happy-farms harris-teeter healthy-boy heb heckers heinz hellmanns hendricks herb-ox
  herdez hersheys hidden-valley hikari hillshire-farm hodgson-mill hodo holland-house
  honeysuckle-white horizon hormel house-foods hovis hu-kitchen hunts huy-fong hy-vee iga imagine
  inspired-organics international-delight jack-daniels jacobsen jameson jennie-o jiffy jim-beam
  jimmy-dean john-west johnsonville jose-cuervo jovial jus-rol ka-me kadoya kallo karo keebler
  kelloggs kens kerrygold kettle-and-fire kikkoman king-arthur kings-hawaiian kingsmill kirkland
  kirkland-signature kitchen-basics knorr knox knudsen kodiak koon-chun kraft kroger krusteaz
  la-banderita la-choy la-costena la-fe la-molisana la-morena la-preferida la-tourangelle
  la-victoria lactaid lakanto land-o-lakes las-palmas lavazza lawrys le-sueur lea-and-perrins
  lee-kum-kee leggos libbys lidl lifeway lindsay lindt lipton litehouse lotus-foods loyd-grossman
  lucerne lucini lundberg lurpak lyles m-and-s mae-ploy maesri maggi mahatma maille makers-mark
  mama-sitas manischewitz market-pantry marks-and-spencer martha-white martinellis martins marukan
  marukome marzetti maseca masterfoods maxwell-house mazola mccain mccanns mccormick mcdougalls
  mcvities mdh megachef meijer melindas melissas mellos members-mark merchant-gourmet meridian
  mezzetta minors minute-maid mizkan mori-nu morrisons morton motts mrs-butterworths mrs-dash
  mt-olive mtr muellers muir-glen musselmans mutti nabisco nakano napolina nasoya natures-own
  natures-path natures-promise navitas nellie-and-joes nescafe nespresso nestle newmans-own
  nielsen-massey niman-ranch nishiki no-name nutiva o-organics ocado ocean-spray odlums oikos
  old-el-paso open-nature ore-ida organic-valley oroweat ortega ortiz orville-redenbachers
  oscar-mayer otafuku ottogi our-family oxo pace pacific-foods pataks pearl-river-bridge penzeys
  pepperidge-farm perdue perrier philadelphia pillsbury planters plugra polaner polly-o pom
  pom-wonderful pomi pompeian prego president presidents-choice primal-kitchen princes
  private-selection progresso publix quaker rachael-ray rancho-gordo raos realemon realime red-boat
  red-gold red-star redmond redpath reynolds rhodes riceselect robin-hood rodelle roland ronzoni
  rosarita rumford rummo s-and-b s-and-w sabra sacla saco saf saf-instant safeway sainsburys
  san-giorgio san-j san-pellegrino san-remo sara-lee sargento scharffen-berger schwartz schweppes
  sempio sharwoods shoprite siete siggis signature-select silver-palate silver-spoon silver-swan
  simple-truth simply-nature simply-organic sizzlefish smart-balance smirnoff smithfield
  smuckers soom southern-grove specially-selected spectrum spice-islands squid-brand starkist
  stonefire stonewall-kitchen stonyfield stork stubbs success sun-maid sunkist sunsweet swans-down
  swanson sweet-baby-rays tanqueray tate-and-lyle taylor-farms tesco thai-kitchen thomas three-crabs
  thrive-market tilda tillamook tiparos titos tofoo toll-house tony-chacheres topo-chico torani
  trader-joes tropicana tuttorosso twinings tyson uncle-bens valrhona very-lazy vh vital-farms
  vlasic waitrose walkerswood walmart warburtons watkins weber wegmans weight-watchers welchs wesson
  white-lily whole-foods wholesome wild-planet wilton winco wish-bone woolworths wrights wylers
  yamasa yeo-valley yoplait zatarains
`;
