import type { FoodGroup } from '../food.ts';

export const VEGETABLES: FoodGroup[] = [
  {
    aisle: 'Produce',
    contains: [],
    isVegetable: true,
    foods: `
      onions | yellow onions | brown onions | cooking onions | pyaz | cebolla,
      red onions | purple onions, white onions, sweet onions | vidalia onions | spanish onions,
      pearl onions, cipollini onions | cipollini | cipolline onions,
      shallots | banana shallots | echalions | eschalots | eschallots,
      scallions | green onions | spring onions | salad onions | scallion greens | scallion whites |
        green shallots | bunching onions | scallion tops | cebollitas,
      leeks, ramps,
      garlic | garlic cloves | cloves garlic | cloves of garlic | garlic bulbs | garlic heads |
        lahsun | ajo,
      garlic scapes, wild garlic,
      tomatoes | vine tomatoes | vine-ripened tomatoes | tomatoes on the vine | truss tomatoes |
        tamatar | jitomates | romas,
      plum tomatoes | roma tomatoes, beefsteak tomatoes | beef tomatoes,
      cherry tomatoes | grape tomatoes | baby plum tomatoes, tomatillos | tomates verdes,
      potatoes | spuds | aloo | taters | papas,
      russet potatoes | baking potatoes | idaho potatoes | russets | floury potatoes |
        maris piper potatoes | king edward potatoes,
      yukon gold potatoes | yellow potatoes | gold potatoes | yukon golds, red potatoes,
      baby potatoes | new potatoes | baby yukon gold potatoes | baby gold potatoes |
        creamer potatoes | salad potatoes,
      waxy potatoes | charlotte potatoes, fingerling potatoes | fingerlings,
      sweet potatoes | kumara | camote, yams, carrots | gajar | zanahorias, baby carrots, parsnips,
      turnips, rutabaga | swede, beets | beetroot, radishes, daikon | daikon radish | mooli,
      celery | celery stalks | celery ribs | celery sticks | ribs celery | stalks celery |
        celery hearts,
      celery root | celeriac, fennel | fennel bulbs, kohlrabi, jicama,
      sunchokes | jerusalem artichokes, cassava | yuca | manioc, taro, lotus root,
      horseradish root | fresh horseradish,
      bell peppers | sweet peppers | capsicums | mixed peppers | bellpeppers | sweet bell peppers |
        shimla mirch,
      red bell peppers | red peppers | red capsicums | sweet red peppers,
      green bell peppers | green peppers | green capsicums, yellow bell peppers | yellow peppers,
      orange bell peppers | orange peppers, mini sweet peppers,
      poblanos | poblano peppers | poblano chiles,
      jalapeños | jalapeño peppers | jalapeño chiles | jalapeño chile peppers,
      serranos | serrano peppers | serrano chiles | serrano chile peppers,
      habaneros | habanero peppers | habanero chiles,
      scotch bonnets | scotch bonnet peppers | scotch bonnet chiles,
      fresno chiles | fresno peppers | fresnos,
      thai chiles | bird's eye chiles | thai chile peppers | bird chiles | birdseye chiles |
        thai bird chiles | chili padi | siling labuyo | prik kee noo | bird eye peppers,
      anaheim peppers | anaheim chiles | anaheims, shishito peppers | padrón peppers | shishitos,
      cubanelle peppers | cubanelles, chiles | chile peppers | hot peppers,
      red chiles | red chile peppers, green chiles | green chile peppers | hari mirch,
      broccoli | broccoli florets | broccoli crowns,
      broccolini | tenderstem broccoli | baby broccoli | sprouting broccoli | tenderstem,
      broccoli rabe | rapini | broccoli raab, gai lan | chinese broccoli | kai lan | kailan,
      cauliflower | cauliflower florets | cauliflower steaks | gobi | gobhi | cauli,
      cauliflower rice | riced cauliflower, romanesco, brussels sprouts | brussels,
      cabbage | green cabbage | white cabbage, red cabbage | purple cabbage,
      napa cabbage | chinese cabbage | chinese leaf | wombok | nappa cabbage | napa,
      savoy cabbage | savoy, coleslaw mix | slaw mix | cole slaw mix | cabbage mix, broccoli slaw,
      bok choy | pak choi | bok choi | pak choy | bokchoy | pechay | buk choy, baby bok choy,
      zucchini | courgettes | calabacitas | zucchine | italian zucchini | italian squash,
      zucchini noodles | zoodles | courgetti, yellow squash | summer squash, squash | winter squash,
      butternut squash | butternut, acorn squash, delicata squash | delicata,
      kabocha squash | kabocha, spaghetti squash, pumpkin | sugar pumpkin, chayote,
      eggplant | aubergines | globe eggplant | brinjal | baingan | egg plant | melanzane |
        italian eggplant,
      japanese eggplant | chinese eggplant | asian eggplant, cucumbers,
      english cucumbers | hothouse cucumbers,
      persian cucumbers | mini cucumbers | lebanese cucumbers, asparagus,
      artichokes | globe artichokes,
      green beans | string beans | french beans | haricots verts | fine beans | snap beans |
        pole beans | french green beans | french-style green beans | french-cut green beans,
      runner beans, wax beans, fava beans | broad beans, snow peas | mangetout | mange tout,
      snap peas | sugar snap peas | sugar snaps,
      corn | corn on the cob | sweet corn | sweetcorn | ears of corn | ears corn | corn cobs,
      okra | bhindi, rhubarb, bean sprouts | beansprouts | mung bean sprouts,
      sprouts | alfalfa sprouts, vegetables | veggies | veg | veges,
      stir-fry vegetables | stir-fry mix | stir-fry veg | stir-fry veggies,
      mushrooms | white mushrooms | button mushrooms | white button mushrooms | champignons |
        closed cup mushrooms,
      cremini mushrooms | cremini | crimini mushrooms | baby bella mushrooms | baby bellas |
        chestnut mushrooms | crimini | swiss brown mushrooms | baby portobello mushrooms |
        bella mushrooms,
      portobello mushrooms | portobellos | portobello mushroom caps | portabella mushrooms |
        portabello mushrooms | portabellas | field mushrooms | portobella mushrooms | portobellas |
        portabellos,
      shiitake mushrooms | shiitakes | shitake mushrooms | shitakes,
      shimeji mushrooms | shimeji | beech mushrooms, perilla, oyster mushrooms,
      king oyster mushrooms | king trumpet mushrooms, maitake mushrooms | maitake,
      enoki mushrooms | enoki, chanterelles | chanterelle mushrooms | girolles,
      morels | morel mushrooms, heirloom tomatoes, green tomatoes,
      campari tomatoes | cocktail tomatoes, purple potatoes, japanese sweet potatoes | satsumaimo,
      purple yams | ube, nagaimo | mountain yam | yamaimo, malanga | yautía | eddoes, boniato,
      burdock | burdock root | gobo, salsify, parsley root, golden beets, watermelon radishes,
      korean radish, black garlic, green garlic, elephant garlic,
      negi | welsh onions | daepa | dae-pa, chinese celery, celtuce, cardoons,
      fiddleheads | fiddlehead ferns, fernbrake | gosari, samphire | sea beans,
      nopales | nopalitos | cactus paddles, bitter melon | bitter gourd | karela | ampalaya,
      bottle gourd | lauki | dudhi | calabash | opo squash, ridge gourd | turai | luffa | loofah,
      ivy gourd | tindora, snake gourd, winter melon | ash gourd, gourds,
      pattypan squash | patty pan squash, honeynut squash, red kuri squash | hokkaido pumpkin,
      hubbard squash, buttercup squash, calabaza, vegetable marrow, thai eggplant | pea eggplant,
      long beans | yardlong beans | snake beans | sitaw, romano beans, cluster beans, winged beans,
      hispi cabbage | pointed cabbage | sweetheart cabbage, choy sum | yu choy,
      water spinach | kangkong | morning glory | ong choy, chrysanthemum greens | shungiku,
      komatsuna, amaranth greens | callaloo, beet greens, turnip greens, radish greens,
      moringa | malunggay, molokhia | jute leaves, purslane, nettles | stinging nettles,
      mâche | lamb's lettuce | corn salad, leaf lettuce | oak leaf lettuce | lollo rosso, treviso,
      puntarelle, banana leaves, banana blossoms, pandan | pandan leaves | screwpine leaves,
      corn husks, lotus leaves, bamboo leaves, fenugreek leaves | methi | methi leaves,
      holy basil | tulsi, vietnamese coriander | rau ram | vietnamese mint, culantro | recao,
      epazote, hoja santa, huacatay, lovage, borage, hyssop, lemon balm, lemon verbena | verbena,
      mitsuba, minari, myoga, nasturtiums, elderflowers, violets | violas | pansies,
      hatch chiles | hatch green chiles | new mexico chiles, ghost peppers, ají amarillo | ají,
      ají dulce, rocoto, italian frying peppers | romano peppers, finger chiles,
      wood ear mushrooms | wood ears | black fungus | cloud ear mushrooms, lion's mane mushrooms,
      matsutake, black trumpet mushrooms, straw mushrooms,
      truffles | black truffles | white truffles, chicken of the woods, hen of the woods,
      lobster mushrooms, mirepoix | soffritto, crudités, root vegetables,
      green salad | side salad | mixed salad | leaf salad | garden salad, wheatgrass, aloe vera,
      sugar cane | sugarcane, chinese chives | nira, agretti, arrowhead, banana stem, betel leaves,
      broccoflower, caulilini, kalettes, chickweed, claytonia | miner's lettuce, lamb's quarters,
      orach, salad burnet, sweet cicely, angelica, woodruff, costmary, pennyroyal, papalo,
      avocado leaves, fig leaves, taro leaves, sweet potato leaves, malabar spinach,
      pea tendrils | pea tips, gai choy, gongura, parwal | pointed gourd, tinda,
      arbi | colocasia | dasheen, elephant yam | suran, fingerroot | krachai, kencur | sand ginger,
      torch ginger, daun salam | salam leaves, sawtooth herb, rice paddy herb, yacon, oca, crosnes,
      christophene | choko | mirliton, pioppini mushrooms, hedgehog mushrooms,
      trumpet mushrooms | eryngii, nameko mushrooms, snow fungus, carolina reapers, chilaca chiles,
      güero chiles | wax peppers, long hots, marigolds | calendula, sunflower shoots, salad cress,
      stew vegetables | soup vegetables, stir-fry blend, fajita vegetables, indian eggplant,
      italian green beans, japanese cucumbers, mexican squash
    `,
  },
  {
    aisle: 'Produce',
    contains: [],
    isVegetable: true,
    foods: `
      spinach | baby spinach | spinach leaves | baby spinach leaves | palak, kale | curly kale,
      lacinato kale | tuscan kale | cavolo nero | dinosaur kale | lacinato | dino kale, baby kale,
      chard | swiss chard | rainbow chard | silverbeet, collard greens | collards | spring greens,
      mustard greens, dandelion greens, arugula | rocket | baby arugula | roquette | rucola,
      watercress, cress, microgreens, tatsoi, mizuna,
      squash blossoms | zucchini flowers | courgette flowers, pea shoots, sorrel,
      lettuce | lettuce leaves, romaine | romaine lettuce | cos lettuce | romaine hearts | cos,
      iceberg lettuce | iceberg,
      butter lettuce | bibb lettuce | boston lettuce | butterhead lettuce | bibb |
        butterleaf lettuce,
      little gem lettuce | little gems | gem lettuce | baby gems,
      salad greens | mixed greens | spring mix | salad leaves | mesclun | salad mix |
        mixed salad greens | leafy greens | lettuce mix | salad blend | field greens |
        power greens | lettuce blend | mesclun mix | greens mix | bagged salad | salad greens mix,
      escarole, endive | belgian endive | chicory | witloof, frisée | curly endive, radicchio,
      guacamole | guac, pico de gallo | pico | salsa fresca
    `,
  },
  {
    aisle: 'Produce',
    contains: [],
    foods: `
      basil | basil leaves | sweet basil, thai basil,
      cilantro | coriander | fresh coriander | coriander leaves | cilantro leaves | dhania |
        chinese parsley | dhaniya | kothimeera,
      parsley | flat-leaf parsley | flatleaf parsley | italian parsley | curly parsley |
        parsley leaves,
      mint | mint leaves | spearmint | pudina, dill | dill weed, chives, garlic chives, tarragon,
      chervil, thyme | thyme leaves | thyme sprigs, lemon thyme, rosemary | rosemary sprigs,
      sage | sage leaves, oregano, marjoram, shiso | ooba, lemongrass | lemon grass,
      makrut lime leaves | kaffir lime leaves | lime leaves, curry leaves,
      ginger | ginger root | root ginger | gingerroot | adrak, galangal,
      turmeric root | fresh turmeric, herbs, edible flowers
    `,
  },
  {
    aisle: 'Produce',
    contains: ['soy'],
    mainProtein: 'tofu',
    foods: `
      tofu | bean curd | doufu | dubu | beancurd, tofu puffs | puffed tofu, firm tofu | nigari tofu,
      extra-firm tofu | super-firm tofu, silken tofu | soft tofu, tempeh, smoked tofu,
      fried tofu | aburaage | atsuage | fried bean curd | fried beancurd,
      tofu skin | yuba | bean curd sheets, natto, soybean sprouts,
      textured vegetable protein | tvp | soy curls | soya chunks | soya mince | soy protein
    `,
  },
  {
    aisle: 'Produce',
    contains: ['soy', 'wheat'],
    mainProtein: 'tofu',
    foods: 'baked tofu, soy chorizo | soyrizo',
  },
  { aisle: 'Produce', contains: ['wheat', 'soy'], foods: 'seitan' },
  {
    aisle: 'Produce',
    contains: ['wheat', 'egg'],
    foods: `
      wonton wrappers | wonton skins, egg roll wrappers,
      dumpling wrappers | gyoza wrappers | potsticker wrappers | dumpling skins,
      spring roll wrappers | lumpia wrappers | spring roll pastry
    `,
  },
  { aisle: 'Produce', contains: ['sesame'], mainProtein: 'legume', foods: 'hummus | houmous' },
  {
    aisle: 'Produce',
    contains: ['wheat', 'egg', 'soy'],
    foods: `
      veggie sausages | veggie dogs, veggie crumbles | veggie mince | meatless crumbles,
      quorn | quorn mince
    `,
  },
];
