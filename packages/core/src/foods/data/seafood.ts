import type { FoodGroup } from '../food.ts';

export const SEAFOOD: FoodGroup[] = [
  {
    aisle: 'Meat and Seafood',
    contains: ['fish'],
    mainProtein: 'fish',
    foods: `
      fish | fish fillets, white fish | white fish fillets,
      salmon | salmon fillets | skin-on salmon fillets | skinless salmon fillets, salmon steaks,
      smoked salmon | lox, hot-smoked salmon, cod | cod fillets,
      salt cod | bacalao | bacalhau | baccalà | saltfish, black cod | sablefish,
      haddock | haddock fillets, halibut | halibut fillets | halibut steaks, hake,
      pollock | pollack, tilapia | tilapia fillets, catfish | catfish fillets,
      sole | sole fillets | lemon sole | dover sole, flounder | flounder fillets, plaice,
      sea bass | sea bass fillets | branzino | seabass, striped bass | bass, sea bream,
      snapper | red snapper | snapper fillets | red snapper fillets, grouper,
      mahi-mahi | mahi-mahi fillets | mahi | mahimahi, monkfish, swordfish | swordfish steaks,
      tuna steaks | ahi tuna | ahi tuna steaks | fresh tuna | ahi,
      trout | rainbow trout | trout fillets | rainbow trout fillets, arctic char,
      mackerel | mackerel fillets, herring, kippers, turbot, walleye, tilefish, perch, barramundi,
      bluefish, whitefish, whiting, coley | saithe, ling | lingcod, hoki, basa | swai | pangasius,
      rockfish, redfish, orange roughy, john dory | dory, gurnard, brill, skate | skate wings,
      fluke, sand dabs, mullet | red mullet, bream | dorade | dorado | porgy, pomfret, pompano,
      amberjack, yellowtail | hamachi, kingfish, cobia, wahoo, marlin, shark, sturgeon, carp, pike,
      zander, smelt, whitebait, sprats, shad, eel | unagi, milkfish | bangus, rohu, hilsa,
      croaker | corvina, steelhead, scrod, bonito | skipjack, smoked haddock, smoked mackerel,
      smoked trout, pickled herring | rollmops, gravlax | gravadlax, sashimi, stockfish, cusk,
      black drum | red drum, escolar, opah, megrim, pouting, dogfish, wolffish,
      butterfish, triggerfish, sheepshead, tautog | blackfish, weakfish, crappie, bluegill, sunfish,
      pickerel, flathead, trevally, tarakihi, garfish, seer fish | surmai, catla, saury | sanma,
      kanpachi, hiramasa, loup de mer, finnan haddie, lumpfish, scad | galunggong, beltfish, snoek,
      kingklip, cod steaks, fish steaks
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['shellfish'],
    mainProtein: 'shellfish',
    foods: `
      shrimp | prawns | king prawns | tiger prawns | tiger shrimp | raw shrimp | camarones | gambas,
      scallops | sea scallops, bay scallops, mussels,
      clams | littleneck clams | manila clams | little neck clams, cockles, oysters, crab,
      crabmeat | crab meat | lump crabmeat | lump crab meat, lobster | lobster meat, lobster tails,
      crawfish | crayfish, langoustines | langostinos, squid | calamari | calamares, octopus,
      razor clams, quahogs | cherrystones | littlenecks, geoduck, abalone, conch, whelks,
      periwinkles | winkles, snails | escargots, cuttlefish, crab legs | king crab | snow crab,
      soft-shell crabs, scampi, sea urchin | uni, krill, moreton bay bugs, yabbies, pipis,
      surf clams, scungilli, limpets
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['fish', 'shellfish'],
    mainProtein: 'shellfish',
    foods: 'seafood | seafood mix, shellfish',
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['fish', 'shellfish', 'wheat', 'egg', 'soy'],
    mainProtein: 'fish',
    foods: `
      imitation crab | imitation crabmeat | imitation crab meat | surimi | crab sticks | krab,
      fish balls
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['fish'],
    foods: `
      caviar, roe, salmon roe | ikura, tobiko | masago, mentaiko | tarako, bottarga, fish eggs
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['fish'],
    mainProtein: 'fish',
    foods: `
      tuna | canned tuna | tuna fish | albacore tuna | tuna in water | albacore | tunafish,
      oil-packed tuna | tuna in olive oil | tuna in oil | olive oil-packed tuna, canned salmon,
      sardines | canned sardines | pilchards
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['fish'],
    foods: `
      anchovies | anchovy fillets | oil-packed anchovies | oil-packed anchovy fillets,
      anchovy paste, bonito flakes | katsuobushi | bonito threads | hanakatsuo,
      dashi | instant dashi | dashi powder | dashi stock | hondashi,
      dried anchovies | ikan bilis | niboshi | iriko | myeolchi | dilis, boquerones,
      colatura | garum, maldive fish
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['fish', 'shellfish'],
    foods: 'fish stock | fish broth, seafood stock | shellfish stock | shrimp stock',
  },
  {
    aisle: 'Cans and Jars',
    contains: ['shellfish'],
    foods: `
      clam juice, canned clams, shrimp paste | belacan | belachan | terasi | kapi, dried shrimp,
      squid ink | cuttlefish ink, salted shrimp | saeujeot, dried scallops | conpoy,
      lobster stock | crab stock, clam broth
    `,
  },
];
