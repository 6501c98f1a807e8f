backdrop: { color: terracotta, texture: tiles }
napkin: { color: forest, pattern: ticking }
vessel: { type: platter, color: teal, finish: speckled, angle: 18 }
props: [lime, peanuts]
layers:
  - { heap: { green-bean: 1 }, at: [-215, -135], radius: [235, 140], angle: -32, spread: 16 }
  - { heap: { baby-potato: 1 }, at: [245, -85], radius: [190, 170], angle: 30, sear: 0.1 }
  - { heap: { bean-sprout: 1 }, at: [25, -220], radius: [165, 115] }
  - { heap: { cucumber: 1 }, at: [-230, 125], radius: [190, 135], angle: 35 }
  - {
      row: jammy-egg,
      count: 4,
      at: [-30, 245],
      to: [320, 120],
      curve: -35,
      angle: 70,
      scale: 1.1,
      fan: -50,
    }
  - { place: ramekin, scale: 1.55 }
  - { pour: peanut, radius: 116 }
  - { scatter: { peanut: 10, chile-flake: 20 }, radius: 80, immersion: 0 }
  - { scatter: { black-pepper: 60 } }
