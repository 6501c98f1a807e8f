backdrop: { color: plum, texture: linen }
napkin: { color: peach, pattern: gingham }
vessel: { type: pot, color: teal, finish: plain, angle: 32 }
props: [spoon, garlic]
layers:
  - { fill: dal }
  - { heap: { basmati: 1 }, radius: 330, color: 0xfee270, scale: 1.4, immersion: 0.4 }
  - { scatter: { lentil: 130 }, radius: 330, color: 0xf8a040, scale: 1.1 }
  - { scatter: { pea: 34, carrot-dice: 18 }, radius: 330, scale: 1.45, immersion: 0.1 }
  - { pour: brown-butter, radius: 120 }
  - { scatter: { cumin-seed: 44 }, radius: 140, scale: 1.4 }
  - { scatter: { garlic-slice: 8 }, radius: 105, scale: 1.5 }
