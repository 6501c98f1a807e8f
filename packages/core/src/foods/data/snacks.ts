import type { FoodGroup } from '../food.ts';

export const SNACKS: FoodGroup[] = [
  {
    aisle: 'Snacks and Nuts',
    contains: ['tree-nut'],
    foods: `
      almonds | whole almonds | badam, sliced almonds | flaked almonds, slivered almonds,
      marcona almonds, walnuts | walnut halves | walnut pieces | akhrot | walnut meats,
      pecans | pecan halves | pecan nuts | pecan meats, cashews | cashew nuts | cashewnuts | kaju,
      pistachios | pistachio nuts | shelled pistachios | pista, hazelnuts | filberts,
      pine nuts | pignoli | pinenuts | pine kernels | piñons, macadamias | macadamia nuts,
      brazil nuts, chestnuts, blanched almonds, candlenuts | kemiri, pili nuts, hickory nuts,
      ginkgo nuts, black walnuts, cobnuts, chironji | charoli, beechnuts, baru nuts, praline paste
    `,
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['peanut'],
    foods: `
      peanuts | roasted peanuts | dry-roasted peanuts | groundnuts | monkey nuts | moongphali, pb2,
      peanut puffs | bamba
    `,
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['peanut', 'tree-nut'],
    foods: 'mixed nuts | nuts | nut mix | nut meats | nutmeats',
  },
  {
    aisle: 'Snacks and Nuts',
    contains: [],
    foods: `
      pumpkin seeds | pepitas, sunflower seeds, chia seeds | chia,
      flaxseed | flax seeds | flax eggs | linseed | flaxseed meal | flax | flax meal |
        ground flaxseed,
      hemp seeds | hemp hearts, mixed seeds | seed mix,
      tortilla chips | corn tortilla chips | nacho chips | totopos | tostitos, corn chips | fritos,
      corn nuts, potato chips | potato crisps | chips, plantain chips, popcorn, rice cakes,
      seaweed snacks, tiger nuts, melon seeds | egusi, perilla seeds, fox nuts | makhana,
      poppadoms | papadums | pappadams | papads, popcorn kernels | popping corn,
      candy canes | peppermint candies, hard candies, watermelon seeds | magaz, sacha inchi,
      veggie chips, apple chips, cassava chips, lemon drops, red hots | cinnamon candies, lollipops,
      rock candy, cotton candy, life savers, jolly ranchers
    `,
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['wheat'],
    foods: `
      pretzels, pita chips,
      crispy fried onions | french-fried onions | fried onions | crispy onions,
      fried shallots | crispy shallots | crispy fried shallots, fried garlic | crispy garlic
    `,
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['wheat', 'soy', 'milk', 'sesame'],
    foods: `
      crackers | ritz | water crackers | cream crackers, saltines | saltine crackers, sesame sticks,
      oyster crackers, breadsticks | grissini, triscuits, wheat thins, club crackers, cheez-its,
      goldfish crackers, bagel chips, taralli, oatcakes, chex mix | snack mix, wonton strips,
      crispy noodles
    `,
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['wheat', 'soy', 'honey'],
    foods: `
      graham crackers | graham cracker crumbs | grahams | graham crumbs | graham wafers |
        honey maid,
      graham cracker crust
    `,
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['wheat', 'soy', 'milk', 'egg'],
    foods: `
      biscuits, digestive biscuits | digestives, shortbread,
      gingersnaps | ginger snaps | ginger nuts, vanilla wafers | wafers | nilla wafers,
      ladyfingers | sponge fingers | savoiardi | lady fingers,
      chocolate sandwich cookies | oreos | oreo cookies, ice cream cones,
      speculoos | biscoff | biscoff cookies | biscoff biscuits | lotus biscuits | lotus biscoff,
      maria cookies | marie biscuits | rich tea biscuits, stroopwafels, rusks, sandwich cookies,
      cookie crust | oreo crust, tea biscuits, hobnobs, bourbon biscuits, custard creams,
      petit beurre, tim tams, teddy grahams, animal crackers, pizzelle, fortune cookies,
      fig bars | fig newtons, waffle cones | sugar cones, pocky, zwieback
    `,
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['wheat', 'soy', 'milk', 'egg', 'tree-nut', 'peanut'],
    foods: `
      cookies, amaretti | amaretti biscuits, biscotti, candy bars | chocolate bars, macarons,
      macaroons, nougat | turrón, m and m's | smarties, peanut butter cups | reese's pieces | reese's,
      snickers, kit kats, maltesers, chocolate truffles, hershey's kisses | chocolate kisses, twix,
      heath bars, butterfingers, rolos, mars bars, toblerone, mini eggs, nutter butters, milky way,
      almond joy, mounds bars, andes mints, whoppers, skor, ferrero rocher, peppermint patties,
      daim, crunchie, peanut brittle, turkish delight | lokum
    `,
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['wheat', 'gluten', 'soy', 'milk', 'tree-nut', 'peanut', 'honey'],
    foods: 'granola bars | cereal bars, protein bars, trail mix',
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['milk', 'soy', 'tree-nut'],
    foods: 'toffee | toffee bits, fudge, praline',
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['meat', 'pork'],
    foods: 'gummy candy | gummies | gummy bears | gummy worms, fruit snacks',
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['meat', 'pork', 'wheat', 'soy', 'milk', 'egg', 'tree-nut', 'peanut'],
    foods: `
      candy, jelly beans, candy corn, gumdrops, skittles, candy eyes, licorice | liquorice
    `,
  },
  { aisle: 'Snacks and Nuts', contains: ['meat', 'soy', 'wheat'], foods: 'beef jerky | jerky' },
  {
    aisle: 'Snacks and Nuts',
    contains: ['pork', 'soy'],
    foods: 'pork rinds | chicharrones | chicharrón, bacon bits',
  },
  { aisle: 'Snacks and Nuts', contains: [], foods: 'chewing gum | gum' },
  { aisle: 'Snacks and Nuts', contains: ['milk'], foods: 'doritos, cheese puffs | cheetos' },
  {
    aisle: 'Snacks and Nuts',
    contains: ['wheat', 'soy', 'sesame'],
    foods: 'rice crackers | senbei',
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['wheat', 'shellfish'],
    foods: 'prawn crackers | shrimp chips | krupuk, tenkasu | tempura flakes | tempura scraps',
  },
  {
    aisle: 'Snacks and Nuts',
    contains: ['wheat', 'peanut'],
    foods: 'sev | bhujia, boondi, bombay mix',
  },
  { aisle: 'Snacks and Nuts', contains: ['sesame', 'tree-nut'], foods: 'halva | halvah' },
];
