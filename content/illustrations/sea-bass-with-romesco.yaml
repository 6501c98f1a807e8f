backdrop: { color: olive, texture: plaster }
napkin: { color: sand, pattern: plain }
vessel: { type: plate, color: slate, finish: reactive }
props: [fork, garlic]
layers:
  - { pour: romesco, at: [25, 45], radius: [300, 205], angle: -25 }
  - { heap: { baby-potato: 1 }, at: [-85, -200], radius: [240, 120], angle: -25, sear: 0.35 }
  - {
      row: scallion-length,
      count: 4,
      at: [70, 205],
      to: [135, 270],
      angle: -25,
      fan: 18,
      scale: 1.9,
      sear: 0.5,
    }
  - { place: crisp-white-fish, at: [15, 25], angle: -25, scale: 1.1 }
  - { scatter: { pine-nut: 14, flaky-salt: 20 }, at: [25, 35], radius: [270, 180], angle: -25 }
