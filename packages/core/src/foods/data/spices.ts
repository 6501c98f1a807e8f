import type { FoodGroup } from '../food.ts';

export const SPICES: FoodGroup[] = [
  {
    aisle: 'Spices',
    contains: [],
    foods: `
      salt | kosher salt | sea salt | table salt | fine salt | fine sea salt | coarse salt |
        iodized salt | cooking salt | rock salt | himalayan salt,
      black pepper | pepper | ground black pepper | ground pepper | cracked black pepper |
        black pepper powder | kali mirch,
      salt and pepper | salt and black pepper | s and p
    `,
  },
  {
    aisle: 'Spices',
    contains: [],
    foods: `
      flaky salt | flaky sea salt | sea salt flakes | maldon salt | fleur de sel | maldon |
        finishing salt | sel gris,
      garlic salt, pickling salt, celery salt, onion salt, seasoned salt | seasoning salt,
      peppercorns | black peppercorns, white pepper | ground white pepper,
      sichuan peppercorns | szechuan peppercorns | sichuan pepper | szechuan pepper |
        szechwan peppercorns,
      lemon pepper | lemon pepper seasoning,
      msg | monosodium glutamate | ajinomoto | accent seasoning,
      red pepper flakes | crushed red pepper | crushed red pepper flakes | chile flakes |
        red chile flakes | dried chile flakes | pepper flakes | peperoncino,
      cayenne | cayenne pepper | ground cayenne | ground cayenne pepper | ground red pepper,
      chili powder, ancho chile powder | ground ancho chile | ancho powder,
      chipotle powder | ground chipotle | chipotle chile powder, kashmiri chile powder,
      aleppo pepper | pul biber | aleppo | marash pepper,
      espelette pepper | piment d'espelette | espelette, urfa pepper | urfa biber | isot,
      gochugaru | korean chile flakes, dried chiles | dried red chiles, ancho chiles | anchos,
      guajillo chiles | guajillos, pasilla chiles, chiles de árbol | árbol chiles,
      paprika | sweet paprika, smoked paprika | pimentón, hot paprika,
      garlic powder | granulated garlic | garlic granules, onion powder | onion granules,
      dried onion | onion flakes | dried minced onion,
      ground cumin | cumin | cumin powder | jeera powder | comino, cumin seeds | jeera,
      ground coriander | coriander powder | dhania powder, coriander seeds,
      ground turmeric | turmeric | turmeric powder | haldi,
      ground ginger | ginger powder | dried ginger, ground cinnamon | cinnamon | cinnamon powder,
      cinnamon sticks | cinnamon quills | dalchini | canela, nutmeg | ground nutmeg, mace,
      ground allspice | allspice | all spice, allspice berries, cloves | whole cloves,
      ground cloves, ground cardamom | cardamom | cardamon,
      cardamom pods | elaichi | green cardamom | green cardamom pods, star anise,
      anise seeds | aniseed | anise, fennel seeds | saunf, ground fennel, caraway seeds | caraway,
      celery seeds, dill seeds, mustard seeds, dry mustard | mustard powder | ground mustard,
      nigella seeds | nigella | kalonji | black onion seeds, poppy seeds, fenugreek,
      dried fenugreek leaves | kasuri methi | kasoori methi, juniper berries,
      saffron | saffron threads | saffron strands | kesar, sumac | ground sumac, amchur | amchoor,
      annatto | achiote, lavender, rose petals, bay leaves | bay | dried bay leaves,
      dried oregano | ground oregano, mexican oregano | dried mexican oregano,
      dried thyme | ground thyme, dried basil, dried rosemary,
      dried sage | ground sage | rubbed sage, dried dill | dried dill weed, dried mint,
      dried parsley | parsley flakes, dried tarragon, dried marjoram, dried chives, dried cilantro,
      summer savory,
      italian seasoning | italian herbs | italian seasoning blend | dried italian seasoning,
      dried herbs | mixed herbs | dried mixed herbs | herb mix,
      herbes de provence | herbs de provence, bouquet garni, curry powder | madras curry powder,
      garam masala, chaat masala, tandoori masala,
      five-spice powder | chinese five-spice | five-spice | chinese five-spice powder | 5-spice |
        5-spice powder | chinese 5-spice,
      ras el hanout, baharat, berbere, shawarma seasoning,
      cajun seasoning | creole seasoning | cajun spice | cajun spice mix,
      jerk seasoning | jerk spice | jerk rub, old bay | old bay seasoning | seafood seasoning,
      adobo seasoning, sazón, tajín | chile-lime seasoning, poultry seasoning | chicken seasoning,
      steak seasoning | steak spice | steak rub, pumpkin pie spice | pumpkin spice, apple pie spice,
      mixed spice, pickling spice, nutritional yeast | nooch | nutritional yeast flakes, spices,
      seasoning, spice blend | spice mix | seasoning blend | herb blend, spice rub | dry rub,
      barbecue seasoning | barbecue rub | barbecue spice, burger seasoning | hamburger seasoning,
      blackening seasoning | blackened seasoning, greek seasoning, all-purpose seasoning,
      chili seasoning, gingerbread spice, chai spice | chai masala, masala,
      sambar powder | sambar masala, rasam powder, biryani masala, chana masala | chole masala,
      pav bhaji masala, goda masala, panch phoron | panch puran, vadouvan, advieh, hawaij,
      khmeli suneli, seven-spice | 7-spice, quatre épices, fines herbes, mitmita,
      ajwain | carom seeds, black cardamom, black cumin | shahi jeera, black salt | kala namak,
      smoked salt, curing salt | prague powder, anardana, mahlab | mahleb, mastic,
      cassia | cassia bark, indian bay leaves | tej patta, grains of paradise, pink peppercorns,
      green peppercorns, sansho | sansho pepper, long pepper, fennel pollen,
      licorice root | liquorice root, tonka beans, lemon myrtle, wattleseed,
      hibiscus | hibiscus flowers | flor de jamaica, butterfly pea flowers,
      filé powder | gumbo filé, cascabel chiles, morita chiles, mulato chiles, pequin chiles,
      basil seeds | sabja, winter savory | dried savory, meat tenderizer, thirteen-spice powder
    `,
  },
  { aisle: 'Spices', contains: ['wheat'], foods: 'asafoetida | hing | asafetida' },
  {
    aisle: 'Spices',
    contains: ['wheat', 'milk'],
    foods: 'taco seasoning | taco seasoning mix, fajita seasoning',
  },
  {
    aisle: 'Spices',
    contains: ['milk', 'soy'],
    foods: `
      ranch seasoning | ranch dressing mix | ranch mix | ranch seasoning mix | ranch dip mix
    `,
  },
  {
    aisle: 'Spices',
    contains: ['sesame'],
    foods: `
      sesame seeds | toasted sesame seeds | white sesame seeds | sesame | til | benne seeds,
      black sesame seeds, za'atar | zatar | zahtar,
      everything bagel seasoning | everything seasoning | everything but the bagel seasoning |
        bagel seasoning | everything bagel spice,
      shichimi togarashi | togarashi | shichimi | nanami togarashi, gomasio | gomashio
    `,
  },
  { aisle: 'Spices', contains: ['sesame', 'fish', 'soy', 'wheat'], foods: 'furikake' },
  { aisle: 'Spices', contains: ['sesame', 'tree-nut'], foods: 'dukkah | dukka | duqqa' },
  {
    aisle: 'Spices',
    contains: ['wheat', 'milk', 'soy'],
    foods: 'seasoning mix | seasoning packet',
  },
  { aisle: 'Spices', contains: ['peanut'], foods: 'suya spice | yaji' },
];
