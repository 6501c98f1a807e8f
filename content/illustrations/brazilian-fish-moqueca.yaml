backdrop: { color: aqua, texture: tiles }
napkin: { color: peach, pattern: ticking }
vessel: { type: pot, color: charcoal, finish: plain, angle: -32 }
props: [lime, cilantro]
layers:
  - { fill: red-curry }
  - { swirl: cream }
  - { scatter: { red-pepper-strip: 11, yellow-pepper-strip: 11, tomato-dice: 14 } }
  - { heap: { rice: 1 }, at: [170, 150], radius: [195, 140], angle: -48 }
  - {
      scatter: { fish-chunk: 8 },
      at: [-55, -50],
      radius: [310, 245],
      angle: -48,
      immersion: 0.2,
      scale: 1.35,
    }
  - { scatter: { cilantro: 9, chopped-herbs: 30 }, radius: 300 }
