import type { FoodGroup } from '../food.ts';

export const FRUITS: FoodGroup[] = [
  {
    aisle: 'Produce',
    contains: [],
    foods: `
      lemons, lemon juice, lemon zest | lemon peel | lemon rind, meyer lemons, limes, lime juice,
      lime zest, key limes, oranges | navel oranges | naranja, orange zest | orange peel,
      blood oranges, clementines | mandarins | mandarin oranges | satsumas, tangerines, grapefruit,
      kumquats, yuzu, apples | eating apples | dessert apples,
      granny smith apples | green apples | tart apples,
      cooking apples | bramley apples | baking apples, honeycrisp apples, gala apples, fuji apples,
      golden delicious apples, red delicious apples, pink lady apples,
      sour cherries | tart cherries, pears, anjou pears, bosc pears, bartlett pears, asian pears,
      quinces, bananas, plantains, avocados | hass avocados, berries | mixed berries, strawberries,
      blueberries, raspberries, blackberries, cranberries, gooseberries, redcurrants | red currants,
      blackcurrants | black currants, cherries, grapes, red grapes, peaches, nectarines, plums,
      apricots, figs, persimmons, pomegranates, pomegranate seeds | pomegranate arils, mangoes,
      pineapple, papaya | pawpaw, kiwis | kiwi fruit | kiwifruit | kiwi berries,
      passion fruit | passionfruit, guavas, lychees | litchis, melon, watermelon | water melon,
      cantaloupe | rockmelon | muskmelon | cantalope | canteloupe, honeydew | honeydew melon, fruit,
      citrus, pomelos, bergamot, calamansi | kalamansi, sudachi, citrons, finger limes,
      seville oranges | bitter oranges | sour oranges | naranja agria, crab apples | crabapples,
      custard apples | cherimoyas, soursop | guanábana, dragon fruit | dragonfruit | pitaya,
      star fruit | starfruit | carambola, rambutans, longans, mangosteens, durian, loquats, feijoas,
      tamarillos, physalis | cape gooseberries | ground cherries, prickly pears, sapote | mamey,
      breadfruit, green mangoes, green papaya, damsons, greengages, pluots, mulberries,
      boysenberries, huckleberries, elderberries, lingonberries, loganberries, marionberries,
      bilberries, sloes, green grapes, stone fruit, açaí, fruit salad, ugli fruit | tangelos,
      buddha's hand, kabosu, acerolas, aronia berries | chokeberries,
      saskatoon berries | serviceberries, tayberries, olallieberries, sea buckthorn,
      rose hips | rosehips, medlars, sapodillas | chikoo, amla, jamun, salak, lucuma,
      naranjillas | lulo, casaba, plumcots | apriums, nashi, melon balls
    `,
  },
  {
    aisle: 'Snacks and Nuts',
    contains: [],
    foods: `
      raisins, golden raisins | sultanas, currants | dried currants, dried cranberries | craisins,
      dried cherries, dried apricots, dried figs, dried mango, dried blueberries, dried apples,
      dates | medjool dates, prunes, dried fruit | mixed dried fruit, goji berries | wolfberries,
      banana chips, dried pineapple, dried limes | black limes | loomi, kokum, coconut chips,
      dried peaches, dried pears, dried papaya, dried strawberries, golden berries, fruit leather
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: [],
    foods: `
      applesauce | apple sauce | apple purée, cranberry sauce | jellied cranberry sauce,
      maraschino cherries, canned pineapple | crushed pineapple | pineapple chunks, fruit cocktail,
      cherry pie filling, apple pie filling, preserved lemons,
      jam | preserves | conserve | confiture, jelly, strawberry jam, raspberry jam,
      apricot jam | apricot preserves, fig jam | fig spread, fruit spread,
      lingonberry jam | lingonberry preserves, redcurrant jelly, pepper jelly,
      marmalade | orange marmalade, apple butter, blueberry pie filling,
      fruit pie filling | pie filling, blueberry jam, cherry jam, peach jam | peach preserves,
      grape jelly, mint jelly, chili jam, onion jam | onion marmalade, compote | coulis,
      quince paste | membrillo, guava paste, date paste, umeboshi | umeboshi paste, ackee,
      pumpkin butter, strawberry sauce, raspberry sauce, blueberry sauce, berry sauce,
      blackberry jam, plum jam, plum butter, apple jelly, pineapple rings, lemon marmalade,
      ginger preserves, mango pulp, nata de coco, palm seeds | kaong, macapuno,
      yuzu marmalade | yuja tea, cherry sauce, mango sauce, cherry filling, apple filling,
      fruit filling
    `,
  },
];
