// Qualifiers in the format of `modifiers.ts`. A word that is also the name of a dish, a sauce or a
// flavor (Florentine, Buffalo, Lorraine, Mongolian) does not belong here.

/** Cultivars, breeds, species and grades. */
export const VARIETIES = `
  aberdeen acacia acorn adzuki agria agridulce aka alfalfa alphabet alphonso amarena amarillo
  anaheim anasazi anejo angus anjou anya arabica arbequina argentinian armenian assam ataulfo awase
  azuki backfin baldo baldwin barhi bartlett batavia bayonne beauregard beech beefsteak bell bella
  berkshire bermuda bianco bicolor bigeye bing bintje bird birdseye blanc blanco blenheim bliss
  bloomsdale bluefin bluepoint bomba bosc bowtie braeburn bramley brandywine broad broiler brook
  brut bunching burbank burpless buttercrunch buttercup butterhead byadagi byadgi calabrese
  calasparra calimyrna calrose calypso cameo cara-cara carnival carolina cascabel castelfranco
  castelluccio castelvetrano caster castor cavendish cerignola channel chantenay charentais cherokee
  chinook chioggia chum cinderella cipolline clingstone clover coho colossal comice concord concorde
  conference converted coratina corkscrew corno cortland cosmic-crisp cox crenshaw cripps crookneck
  cubanelle cumberland dancy datterini dayboat de-la-vera deep-sea deglet deglet-noor desiree diver
  dolce dover du-puy dulce dungeness duroc early-girl elberta elephant empeltre empire envy eureka
  extra-vergine fairy-tale fava flame flatleaf forelle freestone fresco freshwater fresno fryer
  fuerte fuji fuyu gaeta gala galia garnet genoa ghost globe glutinous gordal grade-a grade-aa
  grade-b graffiti granny-smith gravenstein green-lipped gressingham gulf guntur haas hachiya haden
  halkidiki hamlin haricot hass hatch heather hereford hispi hojiblanca holland holy hon honeybell
  honeycrisp honeynut hubbard iberico ichiban idared integrale japones jarrahdale jasmine jazz
  jersey-royal jewel jonagold jonah jonathan junmai kabuli kadota kaffir kampot kanzi keitt kennebec
  kent keta key king king-edward kipfler kirby kishu kobe koikuchi koroneiki koshihikari kumamoto
  kumato kuri kurobuta lake lampong le-puy ligurian lima lincolnshire lisbon lisce littleneck lollo
  london-dry lucques luxardo macintosh macoun magret main-crop maincrop makrut malabar mangalitsa
  manila manuka manzanilla manzanillo maraschino marash marcona marconi maris-peer maris-piper
  marketmore marzano matta maui mcintosh medjool meyer mezze mezzi minneola mirabelle mirasol
  mission montmorency morello morita moro moulard mulato murasaki murcott muscadine muscovado
  muscovy mutsu nantes nappa navel navy nicola nocellara nonpareil norland northern-spy nyons
  oakleaf ocean opal overproof ovolini oxheart packham padron pardina pasilla pearlini pee-wee
  peekytoe peewee pei pekin pekoe pequin perline picante piccante piccolo picholine pickler picual
  pippin piquillo plata pole ponkan ponni pontiac prime puy puya queen queensland rainier ramiro
  ratte red-russian redbor reposado reserve rigate rigati river roaster robusta rock rome rooster
  rosso rouge ruby-red runner saba salanova saltwater san-daniele san-marzano sanding santa-rosa
  savoyed seashell sebago sec secco seckel seco select sella sencha seville shoepeg siberian silken
  silver silver-queen slicer sockeye sona-masoori sona-masuri sourwood spiny spot st-louis
  stagionato stayman straightneck sumo sunblush sungold sweetango taggiasca tarbais tawny teardrop
  telegraph tellicherry temple texmati thompson tianjin tommy-atkins tongol toor toscano toulouse
  tromboncino tropea trumpet truss tupelo turban tuscano tuvar urfa urid usda valencia vidalia
  vine-ripe vintage virginia vivaldi vsop walla-walla wax westphalian wildflower williams wiltshire
  winesap yellowfin yukon zante
`;

/** Places that name a plain food ("Thai basil") or a way to cook it ("Thai chicken"). */
export const CUISINES = `
  african moroccan tunisian algerian egyptian ethiopian nigerian kenyan israeli syrian iranian
  middle-eastern caribbean jamaican cuban puerto-rican dominican peruvian brazilian colombian
  guatemalan salvadoran latin mexican tex-mex oaxacan yucatan southwest southwestern southern
  northern eastern western north south east west cajun creole louisiana texas california californian
  georgia maryland montreal new-england new-mexican new-york kentucky tennessee hawaiian german
  bavarian austrian swiss belgian polish czech hungarian romanian bulgarian russian ukrainian
  georgian swedish finnish nordic scandinavian french normandy brittany breton provencal basque
  spanish andalusian catalan portuguese italian sicilian sardinian tuscan calabrian neapolitan
  genovese amalfi greek cretan cypriot turkish lebanese persian mediterranean indian kashmiri
  punjabi bengali kerala desi pakistani nepalese sri-lankan asian oriental chinese cantonese
  shanghai sichuan szechuan hunan taiwanese japanese korean thai vietnamese cambodian burmese
  filipino philippine indonesian malaysian continental tropical saigon tahitian kansas-city memphis
  nashville hong-kong
`;

/** Places that say only where a food was grown, raised or caught. */
export const ORIGINS = `
  alaska alaskan american arctic argentine atlantic australian british canadian celtic ceylon
  chilean cornish danish devon dutch english european florida guerande himalayan icelandic idaho
  irish jerez jersey madagascan madagascar maine michigan modena new-zealand norwegian oregon
  pacific scottish sea tasmanian uk us usa vermont washington welsh wisconsin
`;
