backdrop: { color: teal, texture: terrazzo }
napkin: { color: plum, pattern: plain }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: 35 }
props: [naan, yogurt]
layers:
  - { heap: { potato-cube: 2, cauliflower: 1 }, radius: 335, color: 0xf4c040, sear: 0.4 }
  - { scatter: { cauliflower: 9 }, radius: 290, color: 0xfad468, sear: 0.55 }
  - { scatter: { tomato-dice: 18, pea: 44, cumin-seed: 70 }, radius: 320 }
  - { scatter: { cilantro: 8 }, radius: 270 }
