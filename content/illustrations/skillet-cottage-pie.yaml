backdrop: { color: olive, texture: planks }
napkin: { color: cream, pattern: ticking }
vessel: { type: skillet, color: red, finish: enamel, angle: -35 }
props: [spoon]
layers:
  - { fill: brown-gravy }
  - { scatter: { ground-beef: 110, pea: 90, carrot-dice: 50 } }
  - { place: mash, at: [-35, -35], angle: -45, scale: 1.7, sear: 0.28, immersion: 0 }
  - { scatter: { shredded-cheddar: 60 }, at: [-35, -35], radius: 220, sear: 0.2 }
