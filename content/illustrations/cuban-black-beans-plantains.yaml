backdrop: { color: blush, texture: linen }
napkin: { color: coral, pattern: gingham }
vessel: { type: shallow-bowl, color: mustard, finish: speckled }
props: [fork, lime]
layers:
  - { pour: black-beans, at: [100, -60], radius: [250, 235] }
  - { heap: { black-bean: 1 }, at: [105, -65], radius: [245, 235] }
  - { scatter: { green-pepper-dice: 14, onion-dice: 22 }, at: [115, -70], radius: 220 }
  - { heap: { rice: 1 }, at: [-180, -40], radius: [175, 250] }
  - {
      row: plantain,
      count: 6,
      at: [-170, 235],
      to: [255, 150],
      angle: 70,
      curve: -55,
      scale: 1.15,
      fan: -30,
    }
  - { place: lime-wedge, at: [-110, -255], angle: 160 }
