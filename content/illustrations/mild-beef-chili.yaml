backdrop: { color: aqua, texture: planks }
napkin: { color: mustard, pattern: ticking }
vessel: { type: bowl, color: cream, finish: speckled }
props: [spoon, chips]
layers:
  - { fill: meat-sauce }
  - { scatter: { ground-beef: 65, kidney-bean: 70, red-pepper-dice: 22 } }
  - { scatter: { shredded-cheddar: 70 }, at: [-30, 20], radius: 165, immersion: 0 }
  - { place: dollop, at: [-20, 10] }
  - {
      row: tortilla-chip,
      count: 3,
      at: [90, -250],
      to: [260, -70],
      angle: -40,
      fan: 80,
      immersion: 0,
    }
