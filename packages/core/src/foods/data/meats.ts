import type { FoodGroup } from '../food.ts';

export const MEATS: FoodGroup[] = [
  {
    aisle: 'Meat and Seafood',
    contains: ['meat'],
    mainProtein: 'chicken',
    foods: `
      chicken | pollo | poulet | chix,
      whole chicken | roasting chicken | broiler chicken | fryer chicken | broiler-fryer chicken,
      rotisserie chicken,
      chicken breasts | boneless skinless chicken breasts | skinless boneless chicken breasts |
        boneless chicken breasts | chicken breast halves | chicken breast fillets |
        chicken breast meat,
      chicken thighs | boneless skinless chicken thighs | skinless boneless chicken thighs |
        boneless chicken thighs | chicken thigh fillets,
      bone-in chicken thighs | bone-in skin-on chicken thighs, chicken cutlets,
      chicken tenders | chicken tenderloins, chicken drumsticks | drumsticks | drum sticks,
      chicken legs, chicken wings, chicken livers, ground chicken | chicken mince | minced chicken,
      cornish hens | poussins | cornish game hens | game hens,
      chicken leg quarters | chicken marylands, chicken drumettes | drumettes | wingettes,
      chicken gizzards | gizzards, chicken feet, chicken carcass, capon, stewing hen | hen,
      chicken backs, chicken hearts, chicken quarters, chicken frames, chicken paillards,
      chicken wing flats, spring chicken, silkie
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['meat'],
    mainProtein: 'turkey',
    foods: `
      turkey, ground turkey | turkey mince | minced turkey, turkey breast, turkey cutlets,
      deli turkey, turkey bacon
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['meat', 'pork'],
    mainProtein: 'chicken',
    foods: 'chicken sausages',
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['meat', 'pork'],
    mainProtein: 'turkey',
    foods: 'turkey sausages',
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['meat'],
    mainProtein: 'beef',
    foods: `
      beef,
      ground beef | beef mince | minced beef | mince | lean ground beef | ground chuck |
        hamburger meat | ground round | ground sirloin | ground hamburger | gr beef | grd beef,
      steak | beef steak, flank steak | flank, skirt steak, flat iron steak, hanger steak,
      flap steak | bavette | steak tips,
      sirloin steak | sirloin | top sirloin | top sirloin steak | beef sirloin,
      ribeye steak | ribeye | rib-eye | rib-eye steak | scotch fillet | entrecôte,
      strip steak | new york strip | new york strip steak | ny strip | ny strip steak | striploin |
        strip loin,
      rump steak, round steak | top round, cube steak | minute steak, shaved beef | shaved steak,
      beef tenderloin | filet mignon | fillet steak | beef fillet,
      chuck roast | beef chuck | chuck | pot roast | beef chuck roast | braising steak,
      stew beef | beef stew meat | stewing beef | stew meat, brisket | beef brisket,
      short ribs | beef short ribs, rib roast | prime rib | standing rib roast, oxtail,
      t-bone steak | porterhouse steak | porterhouse, corned beef, roast beef, pastrami, veal,
      veal chops, ground veal, tri-tip, picanha, eye of round | eye round, bottom round, rump roast,
      topside, silverside, london broil, blade steak, denver steak, tomahawk steak,
      beef shank | beef shin | shin of beef, beef cheeks | ox cheeks,
      beef tongue | ox tongue | lengua, beef liver | calf's liver, beef ribs | flanken, tripe,
      osso buco | veal shanks, veal cutlets | veal scaloppine | veal scallops, bresaola,
      dried beef | chipped beef, basturma | pastirma, sucuk | sujuk, cecina, wagyu,
      chuck eye | chuck tender, sirloin tip,
      tenderloin steak | tournedos | chateaubriand | eye fillet, coulotte, delmonico steak,
      shell steak, sandwich steak, gravy beef, feather blade, suadero, arrachera, machaca, biltong,
      beef bones
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['meat'],
    mainProtein: 'lamb',
    foods: `
      lamb, ground lamb | lamb mince | minced lamb, lamb chops | lamb loin chops,
      lamb rib chops | lamb cutlets, rack of lamb, leg of lamb | lamb leg, lamb shoulder,
      lamb shanks, merguez | merguez sausages, mutton, keema, hogget, lamb ribs, lamb steaks,
      lamb sirloin, lamb tenderloin, lamb liver, lamb kidneys
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['meat'],
    mainProtein: 'game',
    foods: `
      duck, duck breasts, duck legs, goose, quail, pheasant, partridge, guinea fowl, rabbit,
      venison | deer, bison, goat meat, bone marrow | marrow bones, giblets, goat, elk, moose,
      buffalo meat | ground buffalo, kangaroo, ostrich, hare, squab | pigeon, grouse,
      poultry | fowl, duck confit | confit duck, foie gras, sweetbreads, antelope,
      caribou | reindeer, emu, woodcock, mallard, duckling, squirrel, alligator, frog legs
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['meat', 'pork'],
    foods: `
      meat, liver, deli meat | lunch meat | cold cuts, ground meat | minced meat, kidneys, offal,
      sausage casings | hog casings, caul fat, soup bones, charcuterie, drippings | pan drippings,
      tenderloin
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['pork'],
    mainProtein: 'pork',
    foods: `
      pork, ground pork | pork mince | minced pork,
      pork chops | boneless pork chops | pork loin chops | boneless pork loin chops,
      bone-in pork chops | pork rib chops, pork cutlets, pork tenderloin | pork fillet,
      pork loin | pork loin roast | pork roast, pork shoulder | pork butt | boston butt, pork belly,
      pork ribs | spareribs | spare ribs | ribs, baby back ribs | babyback ribs | back ribs,
      salt pork, bacon | streaky bacon | bacon rashers | rashers | bacon slices, thick-cut bacon,
      canadian bacon | back bacon, lardons | slab bacon, pancetta, guanciale,
      prosciutto | parma ham | prosciutto di parma, serrano ham, speck, ham | deli ham, ham hocks,
      gammon, chorizo | chorizo sausage, mexican chorizo | fresh chorizo,
      spanish chorizo | cured chorizo | dry-cured chorizo,
      italian sausage | sweet italian sausage | mild italian sausage,
      hot italian sausage | spicy italian sausage, andouille | andouille sausage, nduja | n'duja,
      pork steaks, pork knuckle | pork hock, pig's feet | trotters | pig's trotters,
      pork jowl | pork cheeks, suckling pig | pig, wild boar | boar, fatback | back fat, lardo,
      coppa | capicola | capocollo | capicolla | capicollo | gabagool,
      jamón | jamón ibérico | jamón serrano | ibérico ham, prosciutto cotto, country ham,
      black forest ham, tasso, porchetta, pulled pork, carnitas, spam | luncheon meat, sobrasada,
      longaniza | longganisa, salsiccia, pork sirloin, picnic shoulder | picnic ham | picnic roast,
      pork riblets | riblets, pork neck bones, pig's ears, ham steaks, ham shank, peameal bacon,
      lonzino | lomo, culatello, kassler, cracklings | cracklins, side pork,
      country-style ribs | country-style pork ribs
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['pork', 'meat'],
    mainProtein: 'pork',
    foods: 'kielbasa | polish sausage | smoked sausage | polska kielbasa | kolbasa, pepperoni',
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['pork', 'meat', 'milk'],
    mainProtein: 'pork',
    foods: `
      salami | genoa salami | salame, soppressata | sopressata, bratwurst | brats,
      hot dogs | frankfurters | hotdogs | wieners | franks, bologna, linguiça | chouriço,
      knockwurst | knackwurst, weisswurst, liverwurst | braunschweiger, summer sausage, falukorv,
      kabanos | cabanossi, saucisson,
      vienna sausages | cocktail sausages | little smokies | lit'l smokies | lil smokies,
      finocchiona, cervelat, mettwurst, landjäger, bockwurst, cotechino, luganega, fuet, butifarra,
      chistorra, boerewors, saveloy, calabresa, hot links
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['pork', 'wheat'],
    mainProtein: 'pork',
    foods: `
      sausages | pork sausages | sausage meat | sausagemeat | chipolatas | bangers,
      breakfast sausage | sausage patties
    `,
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['pork', 'milk', 'tree-nut'],
    mainProtein: 'pork',
    foods: 'mortadella',
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['pork', 'wheat', 'gluten'],
    foods: 'black pudding, blood sausage | morcilla | boudin, white pudding, scrapple',
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['pork', 'soy', 'wheat'],
    mainProtein: 'pork',
    foods: 'chinese sausage | lap cheong, char siu',
  },
  {
    aisle: 'Meat and Seafood',
    contains: ['meat', 'pork', 'wheat', 'egg', 'milk', 'soy'],
    foods: 'meatballs, pâté',
  },
  { aisle: 'Meat and Seafood', contains: ['meat', 'pork', 'gluten'], foods: 'haggis' },
];
