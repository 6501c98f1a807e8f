backdrop: { color: lilac, texture: planks }
napkin: { color: white, pattern: windowpane }
vessel: { type: bowl, color: teal, finish: speckled }
props: [chopsticks, peanut-sauce, mint]
layers:
  - { nest: vermicelli, radius: 350 }
  - { heap: { lettuce-shred: 1 }, at: [-200, -110], radius: [165, 120], angle: -60 }
  - { heap: { carrot-shred: 1 }, at: [30, -225], radius: [140, 105] }
  - { heap: { cucumber-stick: 1 }, at: [-170, 165], radius: [135, 105], angle: 45, spread: 14 }
  - { scatter: { shrimp: 8 }, at: [150, 70], radius: [170, 225], sear: 0 }
  - { pour: peanut, at: [-35, 5], radius: 80 }
  - { scatter: { mint: 8 }, radius: 270 }
