/**
 * Makers of many foods, in the format of `modifiers.ts`. A brand that implies a food ("Nutella") is
 * an alias of that food instead, and one that implies a diet is in `dietary-claims.ts`.
 */
export const BRANDS = `
  aldi anchor annies argo arm-and-hammer aroy-d asda ayam bakers barilla ben-and-jerrys
  bens-original bertolli best-foods betty-crocker blue-diamond blue-dragon boars-head
  bobs-red-mill bonne-maman bragg buitoni bushs butterball cabot cadbury callebaut campbells caputo
  carnation cento chaokoh chobani cirio classico coles colmans contadina costco daisy dannon
  de-cecco del-monte delallo diamond-crystal dole domino doves-farm dr-oetker dukes duncan-hines
  eagle-brand fage filippo-berio fleischmanns franks frenchs galbani ghirardelli gold-medal goya
  great-value green-giant grey-poupon guittard heinz hellmanns herdez hersheys hidden-valley
  hillshire-farm hormel hunts huy-fong jif jiffy jimmy-dean johnsonville kadoya karo kelloggs
  kerrygold kikkoman king-arthur kirkland knorr knox kraft kroger la-costena land-o-lakes lawrys
  lea-and-perrins lee-kum-kee libbys lidl lindt lipton lurpak lyles mae-ploy maesri maggi maille
  maseca mazola mccormick mcvities mdh megachef morton mrs-dash muir-glen mutti nabisco nestle
  nielsen-massey ocean-spray old-el-paso ore-ida ortega oscar-mayer oxo pace pataks
  pearl-river-bridge pepperidge-farm perdue philadelphia pillsbury prego progresso quaker raos
  red-boat red-star ronzoni sainsburys sargento schwartz skippy smuckers starkist swanson
  sweet-baby-rays tate-and-lyle tesco thai-kitchen tilda tillamook toll-house tony-chacheres
  trader-joes tyson uncle-bens valrhona waitrose wegmans wesson white-lily whole-foods wilton
  woolworths yoplait zatarains
`;
