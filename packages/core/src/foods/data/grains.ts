import type { FoodGroup } from '../food.ts';

export const GRAINS: FoodGroup[] = [
  {
    aisle: 'Pasta and Grains',
    contains: ['wheat'],
    foods: `
      pasta | short pasta | pasta shapes, whole wheat pasta,
      spaghetti | spaghetti noodles | spaghetti pasta, linguine | linguini,
      fettuccine | fettucine | fettuccini | fettucini, bucatini,
      angel hair | capellini | angel hair pasta, vermicelli, penne | penne pasta | penne rigate,
      rigatoni, ziti, fusilli | rotini | spiral pasta | corkscrew pasta,
      farfalle | bow-tie pasta | bowtie pasta | bow ties, orecchiette, cavatappi, cavatelli,
      gemelli, campanelle,
      macaroni | elbow macaroni | elbow pasta | elbows | elbow noodles | macaroni noodles,
      pasta shells | shell pasta | conchiglie, ditalini, orzo | orzo pasta | risoni,
      pastina | acini di pepe | acini de pepe, fregola | fregula | fregola sarda,
      manicotti | cannelloni, couscous | cous cous,
      pearl couscous | israeli couscous | giant couscous,
      bulgur | bulgur wheat | bulghur | bulgar | bulgar wheat | burghul,
      farro | pearled farro | semi-pearled farro, freekeh, spelt, wheat berries | wheat, wheat germ,
      wheat bran | bran, udon | udon noodles, soba | soba noodles | buckwheat noodles,
      somen | somen noodles | somyeon,
      ramen noodles | ramen | instant ramen | instant ramen noodles | ramyeon | ramyun | top ramen |
        maruchan | instant noodles,
      wheat noodles, panko | panko breadcrumbs | panko bread crumbs | panko crumbs,
      matzo | matzo meal | matzah | matzoh, spaghettini | thin spaghetti, spaghettoni, bigoli, pici,
      perciatelli, trofie, trenette, casarecce, strozzapreti, paccheri, calamarata,
      mezze maniche | mezzi rigatoni, tortiglioni, mostaccioli, radiatori, rotelle,
      lumache | lumaconi, mafaldine | mafalda, malloreddus | gnocchetti, anelli | anelletti,
      tubetti | tubettini | ditali, stelline, conchiglioni | jumbo shells | jumbo pasta shells,
      fideo, kritharaki, moghrabieh | maftoul, cracked wheat | dalia, kamut | khorasan wheat,
      einkorn, emmer, durum wheat | durum, triticale, kalguksu | knife-cut noodles, misua,
      kataifi | kadaif, seviyan, anellini, busiate, cellentani, creste di gallo, farfalline, gigli,
      lasagnette, maccheroni, maltagliati, pennette, pennoni, pipe rigate | pipette, reginette,
      sedani | sedanini, scialatielli, strangozzi, tonnarelli | spaghetti alla chitarra, trottole,
      conchigliette, alphabet pasta, wagon wheel pasta | wagon wheels, pizzoccheri, ptitim,
      hiyamugi, kishimen, jjajangmyeon noodles, biang biang noodles, longevity noodles | yi mein,
      mee sua, reshteh, wholemeal | wholewheat, straight-to-wok noodles, protein pasta
    `,
  },
  {
    aisle: 'Pasta and Grains',
    contains: ['wheat', 'egg'],
    foods: `
      egg noodles | wide egg noodles, noodles, lo mein noodles, chow mein noodles, yakisoba noodles,
      fresh ramen noodles, tagliatelle, pappardelle,
      lasagna noodles | lasagne sheets | lasagna sheets | no-boil lasagna noodles | lasagna |
        lasagne | lasagne noodles | lasagna pasta | lasagne pasta sheets,
      spaetzle, tagliolini | taglierini, garganelli, hokkien noodles, wonton noodles, pancit canton,
      chuka soba
    `,
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['wheat', 'egg'],
    foods: 'fresh pasta, fresh fettuccine, fresh linguine, fresh spaghetti',
  },
  {
    aisle: 'Pasta and Grains',
    contains: ['wheat', 'egg', 'milk'],
    foods: 'gnocchi | potato gnocchi | shelf-stable gnocchi | shelf-stable potato gnocchi',
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['wheat', 'egg', 'milk'],
    mainProtein: 'cheese',
    foods: 'cheese tortellini | cheese-filled tortellini, cheese ravioli | cheese-filled ravioli',
  },
  {
    aisle: 'Dairy and Eggs',
    contains: ['wheat', 'egg', 'milk', 'meat', 'pork'],
    foods: 'tortellini, ravioli, tortelloni, agnolotti, cappelletti',
  },
  {
    aisle: 'Pasta and Grains',
    contains: ['wheat', 'milk', 'soy', 'sesame'],
    foods: `
      breadcrumbs | bread crumbs | dried breadcrumbs | dry bread crumbs | wholemeal breadcrumbs,
      seasoned breadcrumbs | seasoned bread crumbs | italian breadcrumbs | italian bread crumbs |
        italian-seasoned bread crumbs | italian-seasoned breadcrumbs | seasoned dry bread crumbs |
        seasoned panko | dry seasoned bread crumbs,
      croutons | seasoned croutons
    `,
  },
  {
    aisle: 'Pasta and Grains',
    contains: ['wheat', 'milk', 'soy', 'meat'],
    foods: `
      stuffing mix | stuffing | stove top | stove top stuffing | stovetop stuffing |
        herb-seasoned stuffing | seasoned stuffing | seasoned stuffing mix
    `,
  },
  {
    aisle: 'Pasta and Grains',
    contains: ['wheat', 'milk'],
    foods: 'macaroni and cheese | mac and cheese | mac n cheese',
  },
  {
    aisle: 'Pasta and Grains',
    contains: [],
    foods: `
      rice | white rice | long-grain rice | long-grain white rice, jasmine rice,
      basmati rice | basmati, short-grain rice | sushi rice | short-grain white rice,
      medium-grain rice | calrose rice, brown rice, wild rice,
      arborio rice | risotto rice | carnaroli rice | arborio | carnaroli | vialone nano,
      paella rice | bomba rice, sticky rice | glutinous rice | sweet rice,
      cooked rice | microwave rice | cooked white rice | precooked rice,
      rice noodles | flat rice noodles | pad thai noodles | pho noodles | rice stick noodles |
        rice sticks | banh pho,
      wide rice noodles | ho fun | chow fun noodles,
      rice vermicelli | rice vermicelli noodles | vermicelli rice noodles | thin rice noodles |
        bihon | bee hoon,
      glass noodles | cellophane noodles | bean thread noodles | mung bean noodles | bean threads |
        sotanghon | harusame | bean vermicelli | mung bean vermicelli,
      sweet potato noodles | sweet potato glass noodles | dangmyeon,
      rice paper | rice paper wrappers | banh trang | rice wrappers | rice paper wraps |
        summer roll wrappers,
      korean rice cakes | tteok | tteokbokki rice cakes | garaetteok | nian gao | mochi,
      gluten-free pasta, gluten-free pasta shells, chickpea pasta | banza, lentil pasta,
      brown rice pasta, quinoa, millet, buckwheat | kasha, amaranth, polenta,
      instant polenta | quick-cooking polenta, grits | stone-ground grits,
      quick grits | quick-cooking grits, black rice | forbidden rice, red rice,
      parboiled rice | converted rice, instant rice | minute rice, broken rice, idli rice,
      flattened rice | poha, puffed rice | murmura, shirataki | shirataki noodles | konjac noodles,
      konjac | konnyaku, kelp noodles, corn pasta, quinoa pasta, rice pasta, sorghum | jowar, teff,
      fonio, finger millet | ragi, pearl millet | bajra, buckwheat groats,
      sago | sabudana | tapioca pearls | boba, samp, seeraga samba rice, pudding rice, rice flakes,
      rice bran, foxtail millet, job's tears, kaniwa, hominy grits, posole corn, mai fun | mei fun,
      sevai | idiyappam, japchae noodles, hearts of palm pasta | palmini, cassava pasta,
      brown rice noodles, brown rice spaghetti, brown rice vermicelli
    `,
  },
  {
    aisle: 'Pasta and Grains',
    contains: [],
    mainProtein: 'legume',
    foods: `
      lentils | brown lentils | green lentils,
      red lentils | split red lentils | masoor dal | masoor, french lentils | puy lentils,
      black lentils | beluga lentils, split peas, chana dal | bengal gram, moong dal | mung dal,
      toor dal | tuvar dal | arhar dal | tur dal, urad dal | black gram | urad | urid dal,
      mung beans | green gram | moong | mung, dried beans, dal, yellow lentils,
      black chickpeas | kala chana, horse gram, moth beans, legumes | pulses
    `,
  },
  {
    aisle: 'Pasta and Grains',
    contains: ['gluten'],
    foods: `
      barley | pearl barley, rye,
      oats | rolled oats | old-fashioned oats | porridge oats | oatmeal | oat flakes | jumbo oats,
      quick oats | quick-cooking oats, steel-cut oats, oat bran, cornflakes | corn flakes,
      crisp rice cereal | rice krispies | crispy rice cereal | rice crispies | rice bubbles,
      oat groats, rye berries, barley malt | malt, cheerios, cornflake crumbs
    `,
  },
  {
    aisle: 'Pasta and Grains',
    contains: ['wheat', 'gluten'],
    foods: `
      cereal | breakfast cereal, grains | whole grains | mixed grains, bran flakes | all-bran,
      shredded wheat | weetabix, chex | chex cereal, grape-nuts, special k, wheaties,
      golden grahams, cap'n crunch, frosted flakes, fruity pebbles,
      froot loops, cocoa puffs, crispix, kix
    `,
  },
  {
    aisle: 'Pasta and Grains',
    contains: ['wheat', 'gluten', 'tree-nut', 'peanut', 'honey', 'soy', 'milk'],
    foods: 'granola, muesli',
  },
];
