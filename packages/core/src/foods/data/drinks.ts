import type { FoodGroup } from '../food.ts';

export const DRINKS: FoodGroup[] = [
  {
    aisle: 'Drinks',
    contains: [],
    isNeverListed: true,
    foods: `
      water | tap water | hot water | boiling water | ice water | iced water | cool water |
        filtered water | ice-cold water | pasta water | pasta cooking water | cooking water | aqua |
        agua | cooking liquid | soaking liquid | h2o | paani | pasta liquid | starchy water,
      ice | ice cubes | crushed ice
    `,
  },
  {
    aisle: 'Drinks',
    contains: [],
    foods: `
      bottled water | spring water | mineral water,
      sparkling water | seltzer | club soda | soda water | carbonated water | seltzer water,
      tonic water | tonic, coconut water, soda | soft drinks | carbonated beverage,
      cola | coke | coca-cola | pepsi | cola-flavored carbonated beverage,
      lemon-lime soda | sprite | 7up | 7-up | lemon-lime carbonated beverage |
        lemon-lime flavored carbonated beverage,
      ginger ale, ginger beer, root beer, lemonade, limeade, kombucha, sports drinks, energy drinks,
      fruit juice, orange juice | oj, apple juice, apple cider | cider, cranberry juice,
      pineapple juice, grapefruit juice, grape juice, pomegranate juice, tomato juice,
      elderflower cordial | cordial, simple syrup | sugar syrup, grenadine, coffee | ground coffee,
      coffee beans, coffee pods, decaf coffee | decaf, instant coffee, cold brew, espresso,
      espresso powder | instant espresso, tea | tea bags | black tea, green tea, herbal tea,
      earl grey, chamomile, chai, matcha, wine, white wine | dry white wine,
      red wine | dry red wine, rosé, chardonnay, sauvignon blanc, pinot grigio | pinot gris,
      pinot noir, merlot, cabernet sauvignon | cabernet, ouzo, sparkling wine | cava, champagne,
      prosecco, hard cider | dry cider, sherry | dry sherry, marsala | marsala wine | dry marsala,
      madeira, port, vermouth | dry vermouth, sweet vermouth, sake, vodka, gin, rum, tequila,
      mezcal, whiskey | scotch | scotch whiskey, rye whiskey, bourbon, brandy, cognac, calvados,
      kirsch, orange liqueur | triple sec | cointreau | grand marnier | curaçao,
      coffee liqueur | kahlúa, campari, aperol, pernod | pastis, limoncello,
      angostura bitters | aromatic bitters | orange bitters | angostura, distilled water, dr pepper,
      cream soda, carrot juice, mango nectar, apricot nectar, peach nectar,
      sour mix | margarita mix | sweet and sour mix, oolong, rooibos, hojicha, jasmine tea,
      lapsang souchong, darjeeling, yerba mate, riesling, chenin blanc, albariño, muscadet, chablis,
      moscato | muscat, sauternes, vin santo, dessert wine, chianti, rioja, burgundy, bordeaux,
      beaujolais, shiraz | syrah, malbec, zinfandel, barolo, amontillado | oloroso | fino, lillet,
      soju, shochu, baijiu, cooking sake, plum wine, cachaça, pisco, grappa, armagnac, applejack,
      aquavit, arak | raki, sambuca, absinthe, schnapps, chartreuse, bénédictine, drambuie,
      galliano, amaro, fernet, cynar, pimm's, crème de cassis | cassis, crème de menthe,
      crème de cacao, maraschino liqueur, cherry liqueur, raspberry liqueur | chambord | framboise,
      elderflower liqueur | st-germain, melon liqueur | midori, coconut rum | malibu, mountain dew,
      aloe juice, celery juice, beet juice, prune juice, cherry juice, vegetable juice | v8,
      fruit punch, orange soda | fanta, grapefruit soda, kool-aid, gatorade, red bull, genmaicha,
      pu-erh, white tea, gewürztraminer, viognier, sémillon, vermentino, verdicchio, verdejo, soave,
      orvieto, gavi, sancerre, vouvray, grüner veltliner, vinho verde, pinot blanc, trebbiano,
      frascati, sauvignon, sangiovese, barbera, nebbiolo, montepulciano, valpolicella, amarone,
      primitivo, lambrusco, tempranillo, grenache | garnacha, gamay, côtes du rhône, claret,
      crémant, asti, tokaji, pedro ximénez, banyuls, dubonnet, cocchi americano, punt e mes, suze,
      strega, anisette, licor 43, southern comfort, sloe gin, slivovitz, eau-de-vie, kirschwasser,
      everclear | grain alcohol, moonshine, tia maria, crème de violette, crème de mûre,
      crème de banane, peychaud's bitters, jägermeister, sangria, liquor | spirits, lemonade mix,
      iced tea mix, drink mix
    `,
  },
  {
    aisle: 'Drinks',
    contains: ['wheat', 'gluten'],
    foods: `
      beer, lager, ale, stout | guinness, pilsner, porter, ipa, hefeweizen | witbier, bock, saison,
      märzen, kölsch, makgeolli
    `,
  },
  {
    aisle: 'Drinks',
    contains: ['tree-nut'],
    foods: `
      amaretto | almond liqueur | amaretto liqueur | disaronno, hazelnut liqueur | frangelico,
      orgeat, nocino, falernum
    `,
  },
  {
    aisle: 'Drinks',
    contains: ['milk', 'soy'],
    foods: `
      hot chocolate | hot cocoa mix | cocoa mix | hot chocolate mix | drinking chocolate,
      protein powder
    `,
  },
  { aisle: 'Drinks', contains: ['milk'], foods: 'irish cream | irish cream liqueur | baileys' },
  { aisle: 'Drinks', contains: ['shellfish'], foods: 'clamato' },
];
