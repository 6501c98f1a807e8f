import type { FoodGroup } from '../food.ts';

export const BAKING: FoodGroup[] = [
  {
    aisle: 'Baking',
    contains: ['wheat'],
    foods: `
      all-purpose flour | flour | plain flour | white flour | ap flour | maida | wheat flour |
        all-purpose white flour | seasoned flour
    `,
  },
  {
    aisle: 'Baking',
    contains: [],
    foods: 'sugar | granulated sugar | white sugar',
  },
  {
    aisle: 'Baking',
    contains: ['wheat'],
    foods: `
      bread flour | strong flour | strong white flour | high-gluten flour | manitoba flour |
        bread machine flour | type 55 flour,
      whole wheat flour | wholemeal flour | atta | chapati flour | wholewheat flour | graham flour,
      self-rising flour | self-raising flour, cake flour, pastry flour,
      00 flour | tipo 00 | tipo 00 flour | pizza flour | pasta flour, spelt flour,
      semolina | semolina flour | sooji | suji | rava | semola | semola rimacinata | farina |
        cream of wheat,
      vital wheat gluten | wheat gluten | gluten flour, wheat starch, wondra | gravy flour
    `,
  },
  {
    aisle: 'Baking',
    contains: ['gluten'],
    foods: `
      rye flour, oat flour, barley flour, malt extract | malt syrup, malt powder | diastatic malt,
      maltose, brewer's yeast
    `,
  },
  {
    aisle: 'Baking',
    contains: ['tree-nut'],
    foods: `
      almond flour | almond meal | ground almonds, almond extract, hazelnut flour | hazelnut meal,
      chestnut flour, cashew flour, nut flour
    `,
  },
  { aisle: 'Baking', contains: ['tree-nut', 'egg'], foods: 'marzipan, almond paste' },
  {
    aisle: 'Baking',
    contains: ['soy'],
    foods: 'soy flour, kinako, shortening | vegetable shortening | crisco, lecithin | soy lecithin',
  },
  {
    aisle: 'Baking',
    contains: [],
    foods: `
      brown sugar | light brown sugar | soft brown sugar, dark brown sugar, muscovado sugar,
      turbinado sugar | demerara sugar | raw sugar | demerara | turbinado,
      superfine sugar | caster sugar | golden caster sugar | castor sugar,
      powdered sugar | confectioners' sugar | icing sugar | 10x sugar | confectionery sugar |
        confectionary sugar | icing mixture,
      cane sugar, maple sugar, sanding sugar, monk fruit sweetener | monk fruit | monkfruit,
      coconut sugar, palm sugar, jaggery,
      sweetener | sugar substitute | sugar replacement | sugar alternative | sweetner, stevia,
      molasses | treacle | black treacle, corn syrup | light corn syrup, golden syrup,
      glucose syrup | liquid glucose,
      cornstarch | corn starch | cornflour | maizena | cornstarch slurry | cornflour slurry,
      cornmeal | corn meal | corn flour | maize meal | maize flour, masa harina | masa | masa flour,
      rice flour,
      chickpea flour | gram flour | besan | garbanzo flour | garbanzo bean flour | besan flour,
      buckwheat flour, coconut flour,
      gluten-free flour | gluten-free flour blend | gluten-free all-purpose flour |
        all-purpose gluten-free flour | gluten-free plain flour | gluten-free flour mix,
      potato starch | potato flour, tapioca starch | tapioca flour, tapioca,
      arrowroot | arrowroot flour | arrowroot powder | arrowroot starch, xanthan gum | xanthan,
      agar | agar-agar, pectin | sure-jell | certo, baking powder,
      baking soda | bicarbonate of soda | bicarb | bicarb soda | sodium bicarbonate | bread soda |
        bicarbonate soda,
      cream of tartar,
      yeast | active dry yeast | dried yeast | baker's yeast | active yeast | dry active yeast |
        cake yeast,
      instant yeast | fast-action yeast | fast-action dried yeast | rapid-rise yeast |
        bread machine yeast | easy-blend yeast | easy-bake yeast | quick yeast | rapidrise yeast |
        fast-rising yeast,
      citric acid, vanilla extract | vanilla | vanilla essence | pure vanilla extract,
      vanilla beans | vanilla pods, vanilla bean paste | vanilla paste,
      peppermint extract | peppermint, lemon extract, maple extract, rose water | rosewater,
      orange blossom water | orange flower water,
      food coloring | food dye | food color | coloring | coloring paste,
      gel food coloring | food coloring gel,
      cocoa powder | cocoa | unsweetened cocoa powder | dutch-process cocoa | cacao powder | cacao |
        dutch-processed cocoa,
      cacao nibs | cocoa nibs, shredded coconut | desiccated coconut | coconut | coconut meat,
      coconut flakes | flaked coconut,
      crystallized ginger | candied ginger | stem ginger | crystallised ginger,
      candied peel | mixed peel, glacé cherries | candied cherries,
      glutinous rice flour | sweet rice flour | mochiko | shiratamako, brown rice flour,
      sorghum flour, millet flour, teff flour, quinoa flour, amaranth flour, cassava flour,
      ragi flour, lentil flour, banana flour | plantain flour, tigernut flour, sunflower seed flour,
      masarepa | harina pan, garri, sweet potato starch, kuzu | kudzu, starch,
      psyllium | psyllium husk, guar gum, carrageenan, egg replacer | chia eggs,
      piloncillo | rapadura, rock sugar, pearl sugar, date sugar, vanilla sugar, cinnamon sugar,
      jam sugar, sucanat, erythritol | swerve, xylitol, allulose, sucralose | splenda,
      glucose | dextrose, fructose, invert sugar, maltodextrin, glycerin | glycerine, ascorbic acid,
      tartaric acid, lactic acid, sodium citrate, calcium chloride, baker's ammonia,
      lye | lye water | kansui, alum, fruit salt, kewra water, pandan extract, coconut extract,
      orange extract, rum extract, carob, spirulina, chlorella, maca,
      edible glitter | luster dust | gold leaf, fondant | sugar paste,
      pea protein | pea protein powder, cocoa butter | cacao butter, isomalt, truvia, gula melaka,
      imitation vanilla | imitation vanilla extract, panela | chancaca, misri, gur, sugar cubes,
      birch sugar, aspartame, saccharin, inulin, tagatose, lemon essence | lemon oil, orange oil,
      peppermint oil, anise extract, fiori di sicilia, vanillin, vanilla powder, gellan gum,
      gum arabic, tylose, sodium alginate, methylcellulose, malic acid,
      calcium hydroxide | pickling lime, nigari, gypsum, potassium sorbate, clearjel | clear jel,
      water chestnut flour, mung bean starch, arepa flour, piping gel, gum paste, pea flour
    `,
  },
  {
    aisle: 'Baking',
    contains: ['milk', 'soy'],
    foods: `
      chocolate, dark chocolate | bittersweet chocolate | plain chocolate,
      semisweet chocolate | semi-sweet chocolate, unsweetened chocolate | baking chocolate,
      milk chocolate, white chocolate,
      chocolate chips | semisweet chocolate chips | semi-sweet chocolate chips,
      dark chocolate chips | bittersweet chocolate chips, milk chocolate chips,
      white chocolate chips, butterscotch chips | butterscotch morsels, cinnamon chips,
      vanilla chips,
      candy coating | almond bark | candy melts | melting wafers | candiquik |
        confectioners' coating | chocolate coating | chocolate melts,
      frosting | icing,
      pudding mix | instant pudding | instant pudding mix | vanilla pudding mix |
        chocolate pudding mix | pudding and pie filling,
      sprinkles | nonpareils | jimmies | hundreds and thousands | dragées | sugar strands |
        confetti sprinkles,
      couverture, chocolate syrup | chocolate sauce | chocolate fudge topping,
      hot fudge | fudge sauce | hot fudge sauce, ganache, buttercream,
      caramel candies | caramel bits
    `,
  },
  {
    aisle: 'Baking',
    contains: ['milk'],
    foods: `
      evaporated milk, sweetened condensed milk | condensed milk,
      milk powder | powdered milk | dry milk, custard powder, buttermilk powder,
      whey protein | whey protein powder, casein
    `,
  },
  {
    aisle: 'Baking',
    contains: ['milk', 'wheat', 'gluten'],
    foods: 'malted milk powder | ovaltine | horlicks | milo | malted milk',
  },
  {
    aisle: 'Baking',
    contains: ['wheat', 'milk', 'soy', 'egg'],
    foods: `
      muffin mix, cookie mix, waffle mix,
      cake mix | devil's food cake mix | funfetti cake mix | red velvet cake mix |
        angel food cake mix,
      brownie mix, pancake mix | pancake and waffle mix, baking mix | biscuit mix | bisquick,
      cornbread mix | corn muffin mix, scone mix, batter mix,
      fish fry mix | breading mix | coating mix
    `,
  },
  {
    aisle: 'Baking',
    contains: ['wheat'],
    foods: `
      sourdough starter | sourdough discard | sourdough starter discard | starter | leaven,
      baking spray
    `,
  },
  { aisle: 'Baking', contains: ['milk', 'soy', 'peanut'], foods: 'peanut butter chips' },
  {
    aisle: 'Baking',
    contains: ['meat', 'pork'],
    foods: 'gelatin | gelatine, marshmallows, gelatin dessert | jell-o | jello',
  },
  {
    aisle: 'Baking',
    contains: ['pork'],
    foods: 'lard | manteca | pork fat | leaf lard, bacon fat | bacon grease | bacon drippings',
  },
  {
    aisle: 'Baking',
    contains: ['meat'],
    foods: `
      duck fat, goose fat, schmaltz | chicken fat, beef tallow | beef dripping | beef fat, tallow,
      rennet
    `,
  },
  { aisle: 'Baking', contains: ['meat', 'wheat'], foods: 'suet' },
  {
    aisle: 'Baking',
    contains: ['wheat', 'egg'],
    foods: 'tempura flour | tempura batter | tempura batter mix, korean pancake mix',
  },
  { aisle: 'Baking', contains: ['tree-nut', 'egg', 'milk', 'wheat'], foods: 'frangipane' },
  {
    aisle: 'Baking',
    contains: ['egg'],
    foods: `
      meringues | meringue nests, meringue powder, royal icing,
      marshmallow fluff | marshmallow creme | marshmallow cream
    `,
  },
  { aisle: 'Baking', contains: ['meat', 'pork', 'fish'], foods: 'collagen | collagen peptides' },
  { aisle: 'Baking', contains: ['meat', 'wheat', 'tree-nut'], foods: 'mincemeat' },
];
