import type { FoodGroup } from '../food.ts';

export const DRINKS: FoodGroup[] = [
  {
    aisle: 'Drinks',
    contains: [],
    isNeverListed: true,
    foods: `
      water | tap water | hot water | boiling water | ice water | iced water | cool water |
        filtered water | ice-cold water | pasta water | pasta cooking water | cooking water | aqua |
        agua | cooking liquid | soaking liquid,
      ice | ice cubes | crushed ice
    `,
  },
  {
    aisle: 'Drinks',
    contains: [],
    foods: `
      bottled water | spring water | mineral water,
      sparkling water | seltzer | club soda | soda water | carbonated water | seltzer water,
      tonic water | tonic, coconut water, soda | soft drinks, cola | coke | coca-cola | pepsi,
      lemon-lime soda | sprite | 7up | 7-up, ginger ale, ginger beer, root beer, lemonade, limeade,
      kombucha, sports drinks, energy drinks, fruit juice, orange juice | oj, apple juice,
      apple cider | cider, cranberry juice, pineapple juice, grapefruit juice, grape juice,
      pomegranate juice, tomato juice, elderflower cordial | cordial, simple syrup | sugar syrup,
      grenadine, coffee | ground coffee, coffee beans, coffee pods, decaf coffee | decaf,
      instant coffee, cold brew, espresso, espresso powder | instant espresso,
      tea | tea bags | black tea, green tea, herbal tea, earl grey, chamomile, chai, matcha, wine,
      white wine | dry white wine, red wine | dry red wine, rosé, chardonnay, sauvignon blanc,
      pinot grigio | pinot gris, pinot noir, merlot, cabernet sauvignon | cabernet, ouzo,
      sparkling wine | cava, champagne, prosecco, hard cider | dry cider, sherry | dry sherry,
      marsala | marsala wine | dry marsala, madeira, port, vermouth | dry vermouth, sweet vermouth,
      sake, vodka, gin, rum, tequila, mezcal, whiskey | scotch | scotch whiskey, rye whiskey,
      bourbon, brandy, cognac, calvados, kirsch,
      orange liqueur | triple sec | cointreau | grand marnier | curaçao, coffee liqueur | kahlúa,
      campari, aperol, pernod | pastis, limoncello,
      angostura bitters | aromatic bitters | orange bitters, distilled water, dr pepper, cream soda,
      carrot juice, mango nectar, apricot nectar, peach nectar, sour mix | margarita mix, oolong,
      rooibos, hojicha, jasmine tea, lapsang souchong, darjeeling, yerba mate, riesling,
      chenin blanc, albariño, muscadet, chablis, moscato | muscat, sauternes, vin santo,
      dessert wine, chianti, rioja, burgundy, bordeaux, beaujolais, shiraz | syrah, malbec,
      zinfandel, barolo, amontillado | oloroso | fino, lillet, soju, shochu, baijiu, cooking sake,
      plum wine, cachaça, pisco, grappa, armagnac, applejack, aquavit, arak | raki, sambuca,
      absinthe, schnapps, chartreuse, bénédictine, drambuie, galliano, amaro, fernet, cynar, pimm's,
      crème de cassis | cassis, crème de menthe, crème de cacao, maraschino liqueur, cherry liqueur,
      raspberry liqueur | chambord | framboise, elderflower liqueur | st-germain,
      melon liqueur | midori, coconut rum | malibu, mountain dew
    `,
  },
  {
    aisle: 'Drinks',
    contains: ['wheat', 'gluten'],
    foods: 'beer, lager, ale, stout | guinness, pilsner, porter, ipa',
  },
  {
    aisle: 'Drinks',
    contains: ['tree-nut'],
    foods: 'amaretto | almond liqueur | amaretto liqueur, hazelnut liqueur | frangelico, orgeat',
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
