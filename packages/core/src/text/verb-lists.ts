export const KITCHEN_VERBS = `
  add air-fry arrange assemble bake baste beat blanch blend blitz boil braise break bring broil brown
  brush caramelize char chill chop coat combine cook cool core cover crack crumble crush cube cut
  deep-fry defrost deglaze devein dice dip discard dissolve divide dollop drain dredge dress drizzle
  dump dust fill flatten flip fluff fold form freeze fry garnish grate grease grill grind halve heat
  knead ladle lay layer line lower marinate mash massage measure melt microwave mince mix nestle
  pan-fry parboil pat peel pile pipe place poach pop pound pour pre-heat preheat prep prepare press
  pressure-cook prick process pulse puree purée put reduce refrigerate reheat remove reserve return
  rinse roast roll rotate rub saute sautee sauté scatter scoop score scramble scrape scrub sear
  season separate serve set shake shape shred sift simmer slice slow-cook smash smear soak soften
  spoon spray spread sprinkle spritz squeeze stack steam steep stir-fry stir strain stuff sweat swirl
  taste tear thaw thicken thread throw tip toast top toss transfer trim tuck uncover warm wash whip
  whisk whizz wilt wipe wrap
`;
/** Verbs of a recipe that are everyday advice too. */
export const EVERYDAY_VERBS = `
  adjust allow apply begin check continue drop finish give increase keep leave let make move push
  pull raise natural-release quick-release release repeat rest start switch take turn use wait work
`;
