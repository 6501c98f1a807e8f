backdrop: { color: olive, texture: planks }
napkin: { color: cream, pattern: ticking }
vessel: { type: skillet, color: red, finish: enamel, angle: -35 }
props: [spoon]
layers:
  - { fill: brown-gravy }
  - { scatter: { ground-beef: 110, pea: 90, carrot-dice: 50 } }
  - {
      heap: { dollop: 1 },
      at: [-45, -45],
      radius: [320, 270],
      angle: -45,
      color: 0xf8dc8e,
      sear: 0.4,
      immersion: 0,
    }
  - { scatter: { shredded-cheddar: 24 }, at: [-35, -35], radius: 220, sear: 0.2 }
