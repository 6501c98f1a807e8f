backdrop: { color: olive, texture: planks }
napkin: { color: red, pattern: gingham }
vessel: { type: skillet, color: charcoal, finish: plain, angle: -35 }
props: [spoon]
layers:
  - { fill: brown-gravy }
  - { scatter: { ground-beef: 60 }, at: [205, 0], radius: [165, 230], scale: 1.15, immersion: 0.3 }
  - {
      scatter: { pea: 22, carrot-dice: 13 },
      at: [205, 0],
      radius: [150, 200],
      scale: 1.3,
      immersion: 0.1,
    }
  - { place: mash-topping, immersion: 0 }
