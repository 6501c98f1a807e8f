backdrop: { color: olive, texture: planks }
napkin: { color: cream, pattern: ticking }
vessel: { type: skillet, color: red, finish: enamel, angle: -35 }
props: [spoon]
layers:
  - { fill: brown-gravy }
  - { scatter: { ground-beef: 110, pea: 90, carrot-dice: 50 } }
  - { ring: mash, count: 3, at: [-25, -25], radius: 130, scale: 1.05, sear: 0.7, immersion: 0 }
  - { scatter: { shredded-cheddar: 80 }, at: [-25, -25], radius: 230, sear: 0.5 }
