import type { FoodGroup } from '../food.ts';

export const BAKERY: FoodGroup[] = [
  {
    aisle: 'Bakery',
    contains: ['wheat'],
    foods: `
      sourdough bread | sourdough | sourdough loaf,
      crusty bread | country bread | rustic bread | country loaf,
      baguette | french bread | french stick, ciabatta | ciabatta bread, ciabatta rolls, focaccia,
      rye bread, pumpernickel,
      pitas | pita bread | pitta | pitta bread | pita pockets | pocket bread | pita rounds, lavash,
      flour tortillas | tortillas | wraps | tortilla wraps | burrito tortillas | fajita tortillas |
        soft taco shells | taco tortillas | burrito wraps | street taco tortillas | sandwich wraps,
      whole wheat tortillas, pizza dough, pizza crust | pizza base,
      boule | batard | pain de campagne | levain, peasant bread | farmhouse bread, piadina,
      khubz | arabic bread, barbari | sangak, yufka, injera, mandarin pancakes | chinese pancakes,
      crostini | bruschetta, crispbread | knäckebröd, melba toast, sourdough rolls, spinach wraps,
      pugliese, filone, ficelle, fougasse, bloomer, cob loaf, pagnotta, pan de cristal,
      taboon | laffa, markook | saj bread, pinsa, pane carasau, bialys, bread bowls,
      pizza shells | boboli
    `,
  },
  {
    aisle: 'Bakery',
    contains: ['wheat', 'soy', 'milk'],
    foods: `
      bread | sandwich bread | white bread | white sandwich bread | loaf | toast | bread crusts,
      whole wheat bread | wholemeal bread | brown bread | whole-grain bread | multigrain bread |
        wholegrain bread | wheat bread | wholewheat bread,
      english muffins, crumpets, flatbreads | flat breads,
      rotis | chapatis | chapattis | chappatis | phulkas, parathas, texas toast, soda bread,
      potato bread, raisin bread, granary bread, bao buns | bao | mantou, puris | pooris, kulcha,
      pav, lefse, pide, empanada wrappers | empanada discs | empanada dough, bread dough,
      pullman loaf | pain de mie, sandwich thins, cuban bread, oatmeal bread, bannock, bhatura,
      parotta, thepla, bread slices, malt loaf, fry bread, gorditas
    `,
  },
  {
    aisle: 'Bakery',
    contains: ['wheat', 'soy', 'sesame'],
    foods: `
      italian bread,
      hoagie rolls | sub rolls | hero rolls | sandwich rolls | hoagies | hoagie buns |
        submarine rolls | sub buns | grinder rolls | torpedo rolls | banh mi rolls |
        submarine sandwich rolls,
      bagels, bolillos | bolillo rolls | teleras | telera rolls
    `,
  },
  {
    aisle: 'Bakery',
    contains: ['wheat', 'milk', 'egg'],
    foods: `
      naan | naan bread | nan bread, brioche, brioche buns, croissants, cornbread | corn bread,
      scones, pancakes, crepes, milk bread | shokupan, hawaiian rolls, pretzel buns, pandesal,
      blinis, popovers | yorkshire puddings, hot cross buns, choux pastry | profiteroles, madeleines
    `,
  },
  { aisle: 'Bakery', contains: ['wheat', 'egg', 'honey'], foods: 'challah' },
  {
    aisle: 'Bakery',
    contains: ['wheat', 'milk', 'egg', 'soy', 'sesame'],
    foods: `
      hamburger buns | burger buns | buns | hamburger rolls | burger rolls | sandwich buns | baps,
      hot dog buns | hotdog buns | hot dog rolls | hotdog rolls, potato rolls | potato buns,
      slider buns | slider rolls, dinner rolls | rolls | bread rolls, kaiser rolls
    `,
  },
  {
    aisle: 'Bakery',
    contains: ['wheat', 'milk', 'egg', 'soy', 'tree-nut'],
    foods: `
      muffins, cake, pound cake,
      sponge cake | trifle sponges | victoria sponge | vanilla sponge | chocolate sponge | génoise,
      cupcakes, brownies, doughnuts | donuts, pie, banana bread, apple crisp, lemon squares,
      cinnamon rolls, angel food cake, cheesecake, panettone | pandoro, stollen, gingerbread,
      baklava, danish pastries, fruitcake, babka, kugelhopf, strudel, éclairs, cream puffs,
      palmiers, financiers, swiss roll | jelly roll, shortcakes, flapjacks, twinkies,
      pain au chocolat, cannoli | cannoli shells, devil's food cake, red velvet cake, pudding
    `,
  },
  {
    aisle: 'Bakery',
    contains: [],
    foods: `
      corn tortillas, tostadas | tostada shells, taco shells, arepas, sopes, cassava tortillas,
      dosas | dosa batter, idlis | idli batter, lettuce wraps | lettuce cups
    `,
  },
  {
    aisle: 'Bakery',
    contains: ['egg', 'milk', 'soy'],
    foods: 'gluten-free bread, gluten-free buns',
  },
  {
    aisle: 'Bakery',
    contains: ['soy'],
    foods: 'gluten-free tortillas | gluten-free flour tortillas',
  },
];
