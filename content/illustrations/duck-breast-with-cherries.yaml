backdrop: { color: forest, texture: linen }
napkin: { color: blush, pattern: plain }
vessel: { type: plate, color: white, finish: plain }
props: [fork]
layers:
  - { heap: { baby-potato: 1 }, at: [-150, -170], radius: [170, 125], angle: -35, sear: 0.45 }
  - { heap: { watercress: 1 }, at: [140, -200], radius: [140, 105], angle: 25 }
  - { pour: cherry-sauce, at: [15, 120], radius: [300, 175], angle: -10 }
  - {
      row: duck-slice,
      count: 7,
      at: [-205, 115],
      to: [225, 45],
      angle: 90,
      scale: 1.05,
      immersion: 0,
    }
  - { scatter: { cherry: 9 }, at: [40, 245], radius: [190, 55], angle: -10, immersion: 0.1 }
