backdrop: { color: mustard, texture: plaster }
napkin: { color: teal, pattern: ticking }
vessel: { type: platter, color: white, finish: speckled, angle: -10 }
props: [lime, cilantro]
layers:
  - { row: folded-tortilla, count: 2, at: [-200, -190], to: [-170, -140], angle: 160, scale: 0.9 }
  - { heap: { corn: 1 }, at: [170, -150], radius: [215, 140], angle: 12, sear: 0.4 }
  - {
      scatter: { crumbled-cheese: 24, chopped-herbs: 30 },
      at: [170, -150],
      radius: [180, 110],
      scale: 0.75,
    }
  - {
      row: steak-slice,
      count: 9,
      at: [-290, 95],
      to: [230, 135],
      angle: 105,
      scale: 1.15,
      curve: -20,
    }
  - { place: lime-wedge, at: [345, 80], angle: -70 }
  - { scatter: { cilantro: 4, flaky-salt: 30 }, at: [-30, 120], radius: [270, 110] }
