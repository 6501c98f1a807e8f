import type { FoodGroup } from '../food.ts';

export const DAIRY: FoodGroup[] = [
  {
    aisle: 'Dairy and Eggs',
    contains: ['milk'],
    foods: `
      milk | whole milk | full-fat milk | cow's milk | full cream milk | leche,
      2% milk | reduced-fat milk | semi-skimmed milk, 1% milk | low-fat milk,
      skim milk | skimmed milk | nonfat milk, chocolate milk, buttermilk | butter milk, kefir,
      heavy cream | double cream | whipping cream | heavy whipping cream | cream | thickened cream |
        pouring cream,
      light cream | single cream,
      half-and-half | half-and-half cream | half n half | half half | half cream | coffee cream,
      sour cream | soured cream, crème fraîche | creme fresh | creme frache,
      crema | mexican crema | crema mexicana, clotted cream,
      whipped cream | reddi-wip | squirty cream | whip cream,
      yogurt | plain yogurt | natural yogurt | whole-milk yogurt | plain whole-milk yogurt | dahi |
        curd | yogourt,
      greek yogurt | plain greek yogurt | greek-style yogurt | whole-milk greek yogurt |
        plain whole-milk greek yogurt | hung curd | strained yogurt,
      skyr, labneh | labne | lebneh | labna, tzatziki | tzatziki sauce, raita,
      fromage frais | fromage blanc, mashed potatoes, quark, goat milk, sheep milk | ewe's milk,
      buffalo milk, lactose-free milk, vanilla yogurt,
      table cream | media crema | all-purpose cream, cooking cream, smetana, ayran, lassi, whey,
      khoya | khoa | mawa, malai, kaymak, brown butter | browned butter | beurre noisette,
      chantilly | chantilly cream, yogurt sauce, yogurt dressing, acidophilus milk,
      filmjölk | viili, amasi, sour milk | soured milk, schmand,
      devonshire cream | devon cream
    `,
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['milk'],
    foods: 'butter | unsalted butter | sweet butter, salted butter, whipped butter',
  },
  { aisle: 'Oils and Condiments', contains: ['milk'], foods: 'ghee | clarified butter' },
  {
    aisle: 'Dairy and Eggs',
    contains: ['milk'],
    mainProtein: 'cheese',
    foods: `
      cheese,
      cheddar | cheddar cheese | sharp cheddar | sharp cheddar cheese | mature cheddar |
        tasty cheese,
      parmesan | parmesan cheese | parmigiano-reggiano | parmigiano-reggiano cheese | parmigiano |
        parm | reggiano | parmesan reggiano | parmigiana reggiano | parmigiana cheese,
      pecorino | pecorino romano | pecorino romano cheese | pecorino cheese | romano cheese |
        romano,
      grana padano | grana | grano padano, asiago | asiago cheese,
      mozzarella | mozzarella cheese | low-moisture mozzarella | mozz | mozza,
      fresh mozzarella | fresh mozzarella cheese | buffalo mozzarella | fior di latte |
        mozzarella di bufala,
      mozzarella pearls | bocconcini | ciliegine, burrata, provolone | provolone cheese,
      fontina | fontina cheese, ricotta | ricotta cheese | whole-milk ricotta, ricotta salata,
      feta | feta cheese | feta crumbles, goat cheese | chèvre | goat cheese crumbles | goat's curd,
      halloumi | halloumi cheese | haloumi, paneer, gruyère | gruyère cheese,
      swiss cheese | emmental | emmentaler | emmenthal | emmenthaler, comté, gouda | gouda cheese,
      edam, havarti, jarlsberg, wensleydale, red leicester, chihuahua cheese, muenster | munster,
      manchego, brie, camembert, taleggio, blue cheese | bleu cheese, gorgonzola, stilton,
      roquefort,
      monterey jack | monterey jack cheese | jack cheese | monterrey jack | monterrey jack cheese |
        monterey,
      pepper jack | pepper jack cheese | pepperjack | pepperjack cheese, colby jack | colby,
      american cheese | processed cheese,
      mexican cheese blend | mexican blend cheese | fiesta blend cheese | mexican blend |
        taco cheese | taco blend cheese,
      italian cheese blend, cotija | cotija cheese, queso fresco | queso blanco | queso ranchero,
      oaxaca cheese | queso oaxaca, cottage cheese, string cheese, farmer cheese,
      velveeta | velveeta cheese, cheese blend | blend cheese | cheese mix, raclette, reblochon,
      beaufort, cantal, morbier, mimolette, époisses, tomme, appenzeller, tilsit, limburger,
      scamorza, caciocavallo, stracchino | crescenza, stracciatella, montasio, piave, robiola,
      dolcelatte, cambozola, cabrales, idiazabal, mahón, kefalotyri | kefalograviera, graviera,
      kasseri, mizithra | myzithra, manouri, kashkaval, akkawi, sulguni, bryndza, tvorog | twaróg,
      västerbotten, gjetost | brunost, panela cheese | queso panela, asadero, queso añejo, queso,
      requesón, chhena, cheshire cheese, lancashire cheese, caerphilly, double gloucester,
      cheese curds, brick cheese, smoked gouda, white cheddar, pizza cheese,
      cheese spread | cheez whiz | cheese product, cream cheese spread, marinated feta,
      marinated mozzarella, abondance, brillat-savarin, saint-andré, chaource, port salut,
      ossau-iraty, vacherin, crottin, fourme d'ambert, danish blue | danablu, humboldt fog,
      bel paese, caciotta, fontal, toma, fiore sardo, primo sale, castelmagno, tetilla, roncal,
      leerdammer | maasdam, beemster, butterkäse, dubliner, cotswold cheese, derby cheese,
      longhorn cheese, hoop cheese, marble cheese | marble jack, cheddar jack, quesadilla cheese,
      quesillo, queso de bola, anari, anthotyros, nabulsi, jibneh, sirene, oscypek, pot cheese,
      babybel, laughing cow, cheese food, nacho cheese
    `,
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['milk'],
    foods: `
      cream cheese | soft cheese, neufchâtel, mascarpone | mascarpone cheese, boursin,
      whipped cream cheese
    `,
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['egg'],
    mainProtein: 'egg',
    foods: `
      eggs | whole eggs | hen's eggs | chicken eggs | fried eggs | poached eggs | soft-boiled eggs |
        egg wash | huevos | eggwash | anda,
      egg yolks | yolks, egg whites, hard-boiled eggs | hard-cooked eggs | hardboiled eggs,
      duck eggs, quail eggs, century eggs, salted duck eggs,
      liquid eggs | egg substitute | egg beaters, liquid egg whites
    `,
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['milk', 'egg'],
    foods: `
      custard, eggnog, rice pudding, pastry cream | crème pâtissière, crème anglaise,
      scrambled eggs, omelets | omelettes, flan
    `,
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['milk', 'soy'],
    foods: `
      margarine | marg | oleomargarine, coffee creamer | creamer | coffee-mate | coffeemate,
      buttery spread | baking spread | oleo | buttery sticks | butter spread | sunflower spread |
        olive oil spread | low-fat spread | vegetable oil spread,
      vanilla pudding, chocolate pudding
    `,
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['soy', 'tree-nut'],
    foods: `
      vegan butter | plant butter | dairy-free spread | vegan spread | vegan block, vegan cheese,
      plant milk | non-dairy milk | plant-based milk | milk alternative | milk substitute
    `,
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['soy'],
    foods: `
      soy milk | soya milk | soymilk | soy beverage | soya drink, soy yogurt | soya yogurt,
      soy cream | soya cream | soy creamer
    `,
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['tree-nut'],
    foods: `
      almond milk | almondmilk | almond breeze | almond beverage | almond drink, cashew milk,
      nut milk, cashew cream, macadamia milk, hazelnut milk, almond yogurt | almond milk yogurt,
      cashew yogurt, cashew cheese, almond creamer
    `,
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['gluten'],
    foods: 'oat milk | oatmilk | oat drink | oatly, oat cream | oat creamer, oat yogurt',
  },
  {
    aisle: 'Dairy and Eggs',
    contains: [],
    foods: `
      rice milk, coconut yogurt | coconut milk yogurt, hemp milk, flax milk, pea milk,
      coconut creamer
    `,
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['wheat', 'milk', 'soy'],
    foods: `
      biscuit dough, crescent rolls | crescent roll dough | crescent dough | crescent dinner rolls
    `,
  },
  { aisle: 'Dairy and Eggs', contains: ['wheat', 'milk', 'soy', 'egg'], foods: 'cookie dough' },
];
