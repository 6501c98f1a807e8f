import type { FoodGroup } from '../food.ts';

export const CANNED_GOODS: FoodGroup[] = [
  {
    aisle: 'Cans and Jars',
    contains: [],
    mainProtein: 'legume',
    foods: `
      chickpeas | garbanzo beans | chick peas | canned chickpeas | garbanzos | chana |
        kabuli chana | ceci,
      black beans | canned black beans | frijoles negros | turtle beans, pinto beans | pintos,
      kidney beans | red kidney beans | red beans | rajma,
      white beans | cannellini beans | cannellini | white kidney beans | canellini beans | alubias,
      great northern beans, navy beans | haricot beans, butter beans | lima beans,
      borlotti beans | cranberry beans | borlotti,
      black-eyed peas | black-eyed beans | blackeye peas | lobia,
      adzuki beans | azuki beans | aduki beans, beans, canned lentils | cooked lentils,
      vegetarian refried beans, pigeon peas | gandules | gungo peas, flageolets | flageolet beans,
      gigante beans | gigantes | corona beans, mayocoba beans | peruano beans, pink beans,
      lupini beans, mushy peas | marrowfat peas, field peas | crowder peas | cowpeas, chili beans,
      soldier beans, yellow-eye beans, canary beans, hyacinth beans | lablab,
      lady peas | purple hull peas, ful medames,
      mixed beans | bean mix | three-bean mix | four-bean mix
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['pork'],
    mainProtein: 'legume',
    foods: 'refried beans, baked beans, ranch-style beans',
  },
  {
    aisle: 'Cans and Jars',
    contains: [],
    foods: `
      canned tomatoes | whole peeled tomatoes | canned whole tomatoes | canned plum tomatoes |
        san marzano tomatoes | pelati,
      diced tomatoes | canned diced tomatoes | canned chopped tomatoes | petite diced tomatoes,
      fire-roasted tomatoes | fire-roasted diced tomatoes | diced fire-roasted tomatoes,
      crushed tomatoes | canned crushed tomatoes, tomato paste | tomato concentrate, tomato purée,
      passata | tomato passata | strained tomatoes | sieved tomatoes, tomato sauce,
      marinara sauce | marinara | tomato basil sauce | red sauce | tomato and basil sauce,
      pizza sauce, sun-dried tomatoes | sundried tomatoes | oil-packed sun-dried tomatoes,
      roasted red peppers | jarred roasted red peppers | roasted peppers | roasted red bell peppers,
      piquillo peppers, pimentos | pimientos, canned green chiles | diced green chiles,
      chipotles in adobo | chipotles | chipotle peppers | chipotle chiles |
        chipotle peppers in adobo | chipotle chiles in adobo | chipotles in adobo sauce |
        chipotle peppers in adobo sauce | chipotle chiles in adobo sauce | adobo sauce |
        chipotle chili in adobo | chipotles en adobo | chipotle chile peppers in adobo sauce |
        chipotle chile peppers,
      coconut milk | full-fat coconut milk | canned coconut milk | unsweetened coconut milk,
      light coconut milk, coconut cream | creamed coconut, cream of coconut,
      pumpkin purée | canned pumpkin, canned corn, creamed corn | cream-style corn, baby corn,
      hominy, artichoke hearts, marinated artichoke hearts | marinated artichokes, hearts of palm,
      water chestnuts, bamboo shoots, jackfruit, grape leaves | vine leaves, olives,
      kalamata olives | kalamata, green olives, castelvetrano olives, black olives,
      niçoise olives | nicoise olive,
      pimento-stuffed olives | pimento-stuffed green olives | stuffed green olives |
        pimiento-stuffed olives | pimiento-stuffed green olives,
      capers, pickles | dill pickles | gherkins | pickle chips | dill pickle chips | pickle spears,
      bread-and-butter pickles, cornichons, relish | pickle relish, pickled jalapeños,
      pepperoncini | pepperoncini peppers | peperoncini, banana peppers, cherry peppers,
      pickled onions, pickled ginger | gari | sushi ginger, sauerkraut | kraut, giardiniera,
      salsa | tomato salsa | picante sauce, salsa verde | tomatillo salsa | green salsa, taco sauce,
      vegetable broth | vegetable stock | veggie broth | low-sodium vegetable broth | veggie stock |
        veg stock | veg broth | no-chicken broth,
      dried mushrooms, mushroom broth | mushroom stock,
      dried porcini | porcini | porcini mushrooms | dried porcini mushrooms | ceps,
      dried shiitakes | dried shiitake mushrooms, nori | nori sheets | seaweed | laver | gim,
      kombu | kelp | dashima | konbu, barberries, jujubes, wakame, stewed tomatoes,
      tomatoes with green chiles | diced tomatoes with green chiles | rotel | ro-tel,
      arrabbiata sauce | arrabbiata, pomodoro sauce | sugo | napoletana sauce,
      salsa roja | ranchero sauce, sofrito | recaito, ajvar, red pepper paste | biber salçası,
      peppadews | peppadew peppers, sport peppers, guindillas, caperberries | caper berries,
      pickled beets, pickled radish | takuan | danmuji, beni shoga | beni shouga,
      pickled mustard greens | sui mi ya cai | ya cai | zha cai | suan cai, curtido, caponata,
      cocktail onions, aonori | ao nori, dulse, hijiki, arame, sea moss, aquafaba,
      red bean paste | anko | sweet bean paste, lotus seeds, coconut butter, coconut milk powder,
      condensed coconut milk | sweetened condensed coconut milk,
      coconut whipped cream | coconut whipping cream, kombu dashi, huitlacoche,
      caramelized onions | caramelised onions, pumpkin seed butter, tomato coulis, polpa,
      salsa casera, taco salsa, corn relish, piparras, pickled peppers, pickled okra,
      pickled turnips, torshi, tsukemono | fukujinzuke, menma, kanpyo, preserved radish | chai poh,
      preserved mustard | tianjin preserved vegetable, olive salad | muffuletta mix,
      lutenitsa | pindjur, bruschetta topping, mexicorn
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['soy'],
    foods: `
      vegetable bouillon | vegetable stock cubes | vegetable bouillon cubes | vegetable base |
        vegetable stock powder | vegetable stock pots | vegetable stock concentrate |
        veggie stock concentrate | veggie bouillon | vegetable better than bouillon
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['meat', 'pork', 'soy', 'wheat'],
    foods: `
      canned chili | chili con carne | chili with beans | leftover chili | chili without beans |
        chili no beans
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['meat'],
    foods: `
      chicken broth | chicken stock | low-sodium chicken broth | low-sodium chicken stock,
      beef broth | beef stock | low-sodium beef broth, turkey broth | turkey stock, lamb stock,
      veal stock, bone broth, broth | stock, duck stock, consommé | beef consommé, pho broth
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['meat', 'wheat', 'soy', 'milk'],
    foods: `
      chicken bouillon | chicken stock cubes | chicken bouillon cubes | chicken base |
        chicken powder | chicken stock powder | chicken stock pots | chicken stock concentrate |
        chicken better than bouillon | chicken flavoring | caldo de pollo,
      beef bouillon | beef stock cubes | beef bouillon cubes | beef base,
      bouillon | stock cubes | bouillon cubes | bouillon powder | stock powder | stock concentrate |
        better than bouillon | soup base | boullion | bullion | stock pots | broth concentrate |
        broth base | stock base | oxo cubes | maggi cubes | knorr cubes,
      gravy | gravy mix | gravy granules | au jus | au jus mix | brown gravy mix | bisto,
      demi-glace, cream of chicken soup | condensed cream of chicken soup,
      onion soup mix | dry onion soup | onion soup powder | dry onion soup mix, french onion soup
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['wheat', 'soy', 'milk'],
    foods: `
      cream of mushroom soup | condensed cream of mushroom soup | mushroom soup,
      cream of celery soup | condensed cream of celery soup, tomato soup | condensed tomato soup,
      cream of potato soup, cheddar cheese soup, cream of broccoli soup, cream of onion soup,
      cream of asparagus soup, tomato bisque, nacho cheese soup
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['meat', 'wheat', 'egg', 'soy'],
    foods: 'chicken noodle soup | chicken soup',
  },
  {
    aisle: 'Cans and Jars',
    contains: ['wheat', 'soy'],
    foods: `
      enchilada sauce | red enchilada sauce, green enchilada sauce,
      cookie butter | biscoff spread | speculoos spread
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['milk'],
    foods: `
      pasta sauce | spaghetti sauce, vodka sauce,
      queso dip | salsa con queso | cheese dip | nacho cheese sauce, dulce de leche,
      caramel sauce | caramel | caramel dip, cajeta, creamy tomato sauce,
      butterscotch | butterscotch sauce, toffee sauce, onion dip
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['milk', 'egg'],
    foods: `
      alfredo sauce | alfredo pasta sauce, lemon curd, hollandaise | hollandaise sauce,
      béarnaise | béarnaise sauce, lime curd, orange curd, passion fruit curd, raspberry curd,
      fruit curd, kaya
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['milk', 'wheat'],
    foods: 'béchamel | white sauce | béchamel sauce | cream sauce, cheese sauce',
  },
  {
    aisle: 'Cans and Jars',
    contains: ['milk', 'tree-nut'],
    foods: `
      pesto | basil pesto | pesto sauce | green pesto | pesto alla genovese | pistou,
      red pesto | sun-dried tomato pesto, tikka masala sauce, korma sauce | korma paste,
      butter chicken sauce
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['tree-nut', 'wheat'],
    foods: 'romesco | romesco sauce, muhammara',
  },
  {
    aisle: 'Cans and Jars',
    contains: ['peanut', 'tree-nut', 'sesame', 'wheat', 'soy'],
    foods: 'salsa macha, mole | mole sauce | mole paste | mole poblano | mole negro',
  },
  { aisle: 'Cans and Jars', contains: ['fish'], foods: 'tapenade | olive tapenade' },
  {
    aisle: 'Produce',
    contains: ['fish', 'shellfish'],
    foods: 'kimchi | napa cabbage kimchi | cabbage kimchi',
  },
  {
    aisle: 'Cans and Jars',
    contains: ['peanut'],
    foods: `
      peanut butter | creamy peanut butter | smooth peanut butter | pb | groundnut paste | jif |
      skippy,
      crunchy peanut butter | chunky peanut butter,
      peanut butter powder | powdered peanut butter | peanut flour
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['tree-nut'],
    foods: `
      almond butter, cashew butter, hazelnut butter, walnut butter, pecan butter,
      pistachio paste | pistachio butter, hazelnut paste, chestnut purée | chestnut paste
    `,
  },
  { aisle: 'Cans and Jars', contains: ['tree-nut', 'peanut'], foods: 'nut butter' },
  {
    aisle: 'Cans and Jars',
    contains: ['tree-nut', 'milk', 'soy'],
    foods: `
      chocolate hazelnut spread | nutella | hazelnut spread | chocolate spread, pistachio cream,
      gianduja
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: ['sesame'],
    foods: `
      tahini | tahini paste | sesame paste | tahina | tehina, tahini sauce | tahini dressing,
      baba ghanoush | baba ganoush | moutabal, chinese sesame paste, black sesame paste,
      seed butter
    `,
  },
  {
    aisle: 'Cans and Jars',
    contains: [],
    foods: 'sunflower seed butter | sunflower butter | sunbutter',
  },
  {
    aisle: 'Cans and Jars',
    contains: ['pork'],
    foods: 'pork stock | pork broth, ham stock | ham broth, pork and beans',
  },
  {
    aisle: 'Cans and Jars',
    contains: ['meat', 'pork', 'milk'],
    foods: 'bolognese | bolognese sauce | ragù | meat sauce',
  },
  { aisle: 'Cans and Jars', contains: ['milk', 'egg', 'pork'], foods: 'carbonara sauce' },
  {
    aisle: 'Cans and Jars',
    contains: ['milk', 'tree-nut', 'wheat', 'shellfish'],
    foods: 'curry sauce, simmer sauce',
  },
];
