backdrop: { color: teal, texture: planks }
napkin: { color: sand, pattern: ticking }
vessel: { type: plate, color: cream, finish: scalloped }
props: [fork]
layers:
  - { heap: { orzo: 1 }, at: [-135, -180], radius: [215, 135], angle: -35 }
  - {
      scatter: { wilted-spinach: 7 },
      at: [-135, -180],
      radius: [200, 115],
      angle: -35,
      scale: 0.75,
    }
  - { pour: brown-gravy, at: [70, 95], radius: [275, 215], angle: -35 }
  - { place: chicken-cutlet, at: [50, 70], angle: -35, scale: 1.3, immersion: 0 }
  - {
      scatter: { mushroom: 11 },
      at: [125, 165],
      radius: [235, 115],
      angle: -35,
      scale: 0.9,
      immersion: 0,
    }
