import type { FoodGroup } from '../food.ts';

export const CONDIMENTS: FoodGroup[] = [
  {
    aisle: 'Oils and Condiments',
    contains: [],
    foods: `
      olive oil | extra-virgin olive oil | evoo | olio,
      vegetable oil | neutral oil | veg oil | canola oil | canola | rapeseed oil | cooking oil |
        oil | salad oil | frying oil | flavorless oil | veggie oil | fry oil,
      cooking spray | nonstick cooking spray | nonstick spray | oil spray | cooking oil spray |
        vegetable oil spray | olive oil spray | spray oil | pan spray | non-stick spray |
        non-stick cooking spray | vegetable spray | canola spray | pam
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: [],
    foods: `
      sunflower oil, corn oil, grapeseed oil | grape seed oil | grapeseed, safflower oil,
      avocado oil, coconut oil, truffle oil, mustard oil,
      white vinegar | distilled white vinegar | distilled vinegar | vinegar,
      apple cider vinegar | cider vinegar | acv, red wine vinegar, white wine vinegar, wine vinegar,
      sherry vinegar, champagne vinegar, balsamic vinegar | balsamic,
      balsamic glaze | balsamic reduction,
      rice vinegar | rice wine vinegar | unseasoned rice vinegar,
      seasoned rice vinegar | sushi vinegar | sushi seasoning | seasoned rice wine vinegar,
      ketchup | tomato ketchup | catsup | tomato catsup | catchup, mustard | yellow mustard,
      dijon mustard | dijon,
      whole-grain mustard | wholegrain mustard | grainy mustard | stone-ground mustard |
        seeded mustard | grain mustard | moutarde à l'ancienne | old-style mustard,
      spicy brown mustard,
      hot sauce | hot pepper sauce | tabasco | tabasco sauce | pepper sauce | cholula | tapatío |
        valentina | frank's redhot | frank's red hot | redhot sauce | texas pete |
        chile pepper sauce | cayenne pepper sauce | louisiana hot sauce | red pepper sauce |
        chile hot sauce,
      sriracha | sriracha sauce | siracha | sriracha chili sauce | rooster sauce,
      sambal oelek | sambal | chile paste | sambal olek | sambal ulek,
      chili garlic sauce | garlic chili sauce | chili garlic paste, chili sauce | hot chili sauce,
      sweet chili sauce | thai sweet chili sauce,
      harissa | harissa paste | rose harissa | harissa sauce,
      calabrian chile paste | calabrian chiles, chipotle paste, ají amarillo paste, achiote paste,
      tamarind paste | tamarind | tamarind concentrate | imli | tamarind puree | asam jawa,
      ginger paste, garlic paste, ginger-garlic paste, lemongrass paste,
      horseradish | prepared horseradish, wasabi | wasabi paste, mango chutney, chutney,
      chimichurri | chimichurri sauce, zhoug | zhug | schug, pomegranate molasses, mirin,
      coconut aminos | coconut amino sauce, liquid smoke, maple syrup | pure maple syrup | maple,
      agave | agave nectar | agave syrup | agave sweetener, pancake syrup | syrup, rice bran oil,
      palm oil | dendê oil, flaxseed oil, hemp oil, pumpkin seed oil, cottonseed oil, garlic oil,
      avocado oil spray, coconut oil spray, mct oil, white balsamic vinegar, raspberry vinegar,
      tarragon vinegar, coconut vinegar, cane vinegar, ume vinegar | ume plum vinegar,
      verjuice | verjus, vincotto, creole mustard, chinese mustard, german mustard, banana ketchup,
      peri-peri sauce | piri-piri sauce | peri-peri | piri-piri, habanero sauce,
      chipotle sauce | chipotle hot sauce, chamoy, ají panca paste | ají panca, shatta, amba, toum,
      adjika, pepper paste, yuzu kosho, mint sauce, mojo | mojo criollo, chermoula, gremolata,
      tamarind chutney | tamarind sauce, mint chutney | green chutney,
      lime pickle | mango pickle | achar, piccalilli | chow-chow, basil paste, date syrup | silan,
      rice syrup | brown rice syrup, sorghum syrup, cane syrup, grape molasses | pekmez,
      coconut nectar, plum syrup | maesil cheong, shio koji | koji, mignonette, mostarda,
      annatto oil | achiote oil, basil oil, camelina oil, perilla oil, tea seed oil, spirit vinegar,
      fig vinegar, moscatel vinegar, banyuls vinegar, palm vinegar, date vinegar, spiced vinegar,
      balsamic syrup | balsamic cream | crema di balsamico, karashi, kasundi, curry ketchup,
      green chile sauce, pique, salsa picante, pilpelchuma, rocoto paste, herb paste,
      cilantro paste | coriander paste, onion paste, turmeric paste, galangal paste,
      pomegranate syrup, carob syrup, yacon syrup, birch syrup, oligosaccharide syrup | oligodang,
      kuromitsu, vanilla syrup, rose syrup | rooh afza
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['honey'],
    foods: 'honey | runny honey | clear honey, hot honey, honeycomb, bee pollen, mead, beeswax',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['honey', 'egg'],
    foods: 'honey mustard | honey mustard sauce | honey mustard dressing',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['sesame'],
    foods: `
      toasted sesame oil | sesame oil | dark sesame oil | sesame seed oil | gingelly oil | til oil
    `,
  },
  { aisle: 'Oils and Condiments', contains: ['sesame', 'soy'], foods: 'chili oil | rayu | la-yu' },
  {
    aisle: 'Oils and Condiments',
    contains: ['sesame', 'soy', 'peanut'],
    foods: `
      chili crisp | chili crunch | lao gan ma | chili crisp oil | crispy chili oil |
        chili crunch oil | laoganma
    `,
  },
  { aisle: 'Oils and Condiments', contains: ['peanut'], foods: 'peanut oil | groundnut oil' },
  {
    aisle: 'Oils and Condiments',
    contains: ['tree-nut'],
    foods: 'walnut oil, hazelnut oil, almond oil, macadamia oil, pistachio oil, argan oil',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy'],
    foods: `
      tamari | gluten-free soy sauce | tamari soy sauce | tamari sauce | gluten-free tamari,
      liquid aminos | aminos, soybean oil
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy', 'gluten'],
    foods: `
      white miso | miso | miso paste | white miso paste | shiro miso | yellow miso | mellow miso,
      red miso | red miso paste
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy', 'wheat'],
    foods: `
      soy sauce | light soy sauce | soya sauce | shoyu | soy | ganjang | usukuchi,
      low-sodium soy sauce | reduced-sodium soy sauce, dark soy sauce,
      sweet soy sauce | kecap manis | ketjap manis | kecap | ketjap | black soy sauce |
        thick soy sauce,
      gochujang | gochujang paste | korean chili paste | kochujang | gochuchang,
      doenjang | soybean paste,
      doubanjiang | chili bean paste | chili bean sauce | toban djan | broad bean paste |
        spicy bean paste | pixian bean paste | douban | tobanjan | toban jiang,
      black bean sauce | black bean garlic sauce, fermented black beans | douchi,
      plum sauce | duck sauce, sweet and sour sauce | sweet and sour, mushroom soy sauce,
      soup soy sauce, maggi seasoning | maggi sauce | seasoning sauce | golden mountain sauce,
      sweet bean sauce | tianmianjiang, black bean paste | chunjang,
      yellow bean sauce | yellow bean paste | taucheo,
      vegetarian oyster sauce | mushroom oyster sauce | vegan oyster sauce,
      fermented tofu | fermented bean curd, browning sauce | kitchen bouquet | gravy master,
      jerk paste | jerk marinade | jerk sauce
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy', 'wheat', 'sesame'],
    foods: `
      hoisin sauce | hoisin, teriyaki sauce | teriyaki, ssamjang, char siu sauce,
      bulgogi sauce | korean barbecue sauce, yakitori sauce,
      yakiniku sauce | japanese barbecue sauce, dumpling sauce | gyoza sauce, general tso's sauce,
      szechuan sauce | schezwan sauce | sichuan sauce, teriyaki marinade | teriyaki glaze
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy', 'wheat', 'fish'],
    foods: `
      ponzu | ponzu sauce, mentsuyu, tonkatsu sauce | katsu sauce, eel sauce | unagi sauce,
      tsuyu | shiro dashi
    `,
  },
  { aisle: 'Oils and Condiments', contains: ['soy', 'wheat', 'shellfish'], foods: 'oyster sauce' },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy', 'wheat', 'shellfish', 'sesame'],
    foods: 'stir-fry sauce',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['peanut', 'soy', 'wheat', 'fish', 'sesame'],
    foods: 'satay sauce | peanut sauce | satay | peanut dressing',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['fish'],
    foods: `
      fish sauce | nam pla | thai fish sauce | nuoc mam | patis | nampla | aekjeot, nuoc cham,
      prik nam pla, nam jim
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['fish', 'gluten'],
    foods: 'worcestershire sauce | worcestershire | worcester sauce, pickapeppa sauce',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['shellfish'],
    foods: `
      red curry paste | thai red curry paste, green curry paste | thai green curry paste,
      yellow curry paste | thai yellow curry paste, curry paste | thai curry paste
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['shellfish', 'peanut'],
    foods: 'massaman curry paste, panang curry paste',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['shellfish', 'fish', 'soy', 'tree-nut'],
    foods: 'laksa paste, tom yum paste, rendang paste',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['wheat', 'soy', 'milk', 'meat', 'peanut'],
    foods: 'japanese curry roux | curry roux',
  },
  {
    aisle: 'Oils and Condiments',
    contains: [],
    foods: 'barbecue sauce | barbecue glaze, cocktail sauce',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['gluten'],
    foods: `
      malt vinegar, brown sauce | hp sauce, steak sauce | a1 | a1 sauce | a1 steak sauce,
      branston pickle
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['wheat', 'gluten'],
    foods: `
      yeast extract | marmite | vegemite,
      black vinegar | chinkiang vinegar | chinese black vinegar | zhenjiang vinegar,
      shaoxing wine | shaoxing rice wine | chinese cooking wine | rice wine | shaoxing |
        shaohsing wine | shao hsing wine | shaoxing cooking wine | xiaoxing wine | huadiao wine |
        chinese rice wine,
      english mustard
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['egg'],
    foods: `
      mayonnaise | mayo | miracle whip | mayonaise | mayonnaise dressing,
      kewpie mayonnaise | kewpie mayo | japanese mayonnaise | kewpie, aioli | alioli | allioli,
      tartar sauce | tartare sauce, salad cream,
      thousand island dressing | thousand island | 1000 island dressing |
        thousand island salad dressing,
      coleslaw | cole slaw | slaw, rémoulade, russian dressing, burger sauce | fry sauce,
      yum yum sauce, coleslaw dressing, rouille
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy'],
    foods: 'vegan mayonnaise | vegan mayo | vegenaise',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['milk'],
    foods: `
      buffalo sauce | wing sauce | buffalo wing sauce | buffalo hot sauce,
      italian dressing | italian salad dressing | italian-style salad dressing |
        italian dressing mix | italian salad dressing mix | italian-style salad dressing mix,
      vinaigrette | vinaigrette dressing | balsamic dressing | greek dressing | french dressing |
        french salad dressing | greek salad dressing | vinaigrette salad dressing,
      tandoori paste, tikka paste | tikka masala paste | tikka curry paste,
      madras paste | madras curry paste, rogan josh paste, balti paste,
      vindaloo paste | vindaloo sauce, biryani paste, lemon dressing
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['egg', 'milk', 'soy'],
    foods: `
      ranch dressing | ranch | ranch salad dressing | ranch dip, blue cheese dressing,
      salad dressing, poppy seed dressing | poppyseed dressing, catalina dressing,
      horseradish sauce | creamed horseradish | creamy horseradish | horseradish cream
    `,
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['egg', 'milk', 'fish'],
    foods: 'caesar dressing | caesar salad dressing, green goddess dressing',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy', 'wheat', 'sesame', 'egg'],
    foods: 'sesame dressing | goma dressing',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy', 'wheat', 'fish', 'shellfish'],
    foods: 'okonomiyaki sauce | okonomi sauce, yakisoba sauce, takoyaki sauce',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy', 'wheat', 'fish', 'shellfish', 'pork'],
    foods: 'xo sauce',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['soy', 'fish', 'shellfish', 'sesame', 'peanut'],
    foods: 'shacha sauce | sha cha sauce | chinese barbecue sauce, pad thai sauce',
  },
  {
    aisle: 'Oils and Condiments',
    contains: ['shellfish', 'fish', 'soy'],
    foods: 'nam prik pao | thai chili paste, bagoong, sambal belacan | sambal terasi',
  },
];
