backdrop: { color: peach, texture: tiles }
napkin: { color: olive, pattern: windowpane }
vessel: { type: plate, color: white, finish: scalloped }
props: [fork, lemon]
layers:
  - { heap: { rice: 1 }, at: [-160, -150], radius: [200, 155], angle: -45 }
  - { heap: { green-bean: 1 }, at: [160, -185], radius: [160, 90], angle: 35, spread: 12 }
  - { pour: brown-sauce, at: [30, 105], radius: [260, 180], angle: -12 }
  - { heap: { beef-strip: 1 }, at: [30, 105], radius: [295, 215], angle: -12, scale: 1.3 }
  - {
      scatter: { red-onion-ring: 5 },
      at: [30, 100],
      radius: [220, 135],
      scale: 1.15,
      color: 0xf6e4b8,
    }
  - { place: lemon-wedge, at: [-265, 90], angle: 75, scale: 0.9 }
