title: Skillet Enchiladas Verdes
description: Tortillas folded around roast chicken, drenched in a creamy tomatillo and spinach sauce and broiled until the cheese blisters.
cuisine: Mexican
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 lb rotisserie chicken, meat only
  - 2 cups salsa verde
  - 3 oz baby spinach
  - 1/2 bunch cilantro
  - 3/4 cup sour cream
  - 1 tsp ground cumin
  - 8 corn tortillas
  - 6 oz shredded Monterey Jack
  - 1/4 red onion
quickest:
  - label: Blend
    text: Blend the salsa, spinach, cumin, 1/2 cup sour cream, 1/2 cup water and most of the cilantro until bright green.
    activeSeconds: 150
    equipment: [blender]
    uses: [salsa verde, baby spinach, ground cumin, 1/2 cup sour cream, 1/3 bunch cilantro]
  - label: Warm sauce
    text: Bring the sauce to a gentle simmer in a large broiler-safe skillet, not nonstick, over medium heat.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [large skillet]
  - label: Shred
    text: Pull the chicken into shreds in a microwave-safe bowl.
    activeSeconds: 180
    prepSeconds: 160
    equipment: [medium bowl]
    uses: [rotisserie chicken]
  - label: Warm chicken
    text: Stir in a ladle of sauce, cover with the tortillas and a damp towel, and microwave until the tortillas are floppy.
    activeSeconds: 30
    timerSeconds: 120
    equipment: [microwave, medium bowl]
    uses: [corn tortillas]
  - label: Heat broiler
    text: Heat the broiler to high with a rack in the upper third.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Fold
    text: Fold each tortilla around some chicken and overlap them in the sauce. Spoon sauce over and cover with the cheese.
    activeSeconds: 270
    prepSeconds: 220
    equipment: [large skillet]
    uses: [shredded Monterey Jack]
    dependsOn: [Warm chicken]
  - label: Broil
    text: Broil until the cheese is blistered and the filling is 165°F.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 6
    dependsOn: [Heat broiler]
  - label: Slice onion
    text: Slice the onion paper-thin.
    activeSeconds: 60
    equipment: [cutting board]
    uses: [red onion]
  - label: Serve
    text: Top with the onion and the remaining sour cream and cilantro. Mind the hot handle.
    activeSeconds: 45
    uses: [1/4 cup sour cream, 1/6 bunch cilantro]
    dependsOn: [Broil]
dishSaverNote: The spinach goes into the filling instead of a blender, so the sauce is paler and less smooth.
dishSaver:
  - label: Chop
    text: Slice the onion paper-thin and chop the cilantro. Shred the chicken.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [red onion, cilantro, rotisserie chicken]
  - label: Filling
    text: In a large broiler-safe skillet, not nonstick, toss the chicken, spinach and cumin with 1/2 cup salsa on medium until hot and wilted. Tip it back onto the board.
    activeSeconds: 210
    equipment: [large skillet, cutting board]
    uses: [rotisserie chicken, baby spinach, ground cumin, 1/2 cup salsa verde]
  - label: Heat broiler
    text: Heat the broiler to high with a rack in the upper third.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Soften
    text: Microwave the tortillas in a damp towel until floppy.
    activeSeconds: 20
    timerSeconds: 60
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Warm sauce
    text: Stir 1 1/2 cups salsa, 1/2 cup sour cream and 1/2 cup water in the skillet on medium-low until steaming. Turn off the heat.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [1 1/2 cups salsa verde, 1/2 cup sour cream]
  - label: Fold
    text: Fold each tortilla around some chicken and overlap them in the sauce. Spoon sauce over and cover with the cheese.
    activeSeconds: 270
    prepSeconds: 220
    equipment: [large skillet]
    uses: [shredded Monterey Jack]
    dependsOn: [Soften]
  - label: Broil
    text: Broil until the cheese is blistered and the filling is 165°F.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 6
    dependsOn: [Heat broiler]
  - label: Serve
    text: Top with the onion, cilantro and the remaining sour cream. Mind the hot handle.
    activeSeconds: 45
    uses: [red onion, cilantro, 1/4 cup sour cream]
    dependsOn: [Broil]
