backdrop: { color: mustard, texture: planks }
napkin: { color: navy, pattern: ticking }
vessel: { type: plate, color: teal, finish: reactive }
props: [fork]
layers:
  - { pour: brown-gravy, at: [30, 50], radius: [295, 270] }
  - { heap: { pea: 1 }, at: [-175, -205], radius: [165, 95], angle: -40 }
  - { place: mash, at: [25, 40], scale: 1.35, immersion: 0 }
  - {
      row: sausage,
      count: 3,
      at: [-30, -45],
      to: [100, 150],
      angle: -34,
      fan: 14,
      scale: 1.2,
      color: 0xa8642e,
      sear: 0.9,
    }
  - { scatter: { browned-onion: 12 }, at: [150, 215], radius: [150, 55], angle: -34 }
