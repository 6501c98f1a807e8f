backdrop: { color: sand, texture: plaster }
napkin: { color: terracotta, pattern: plain }
vessel: { type: plate, color: forest, finish: speckled }
props: [fork, olives, lime]
layers:
  - { heap: { rice: 1 }, at: [-120, -150], radius: [245, 185], angle: -30 }
  - { pour: tomato, at: [55, 100], radius: [300, 200], angle: -28 }
  - { place: thin-fillet, at: [45, 85], angle: -28, scale: 1.15 }
  - { heap: { tomato-dice: 1 }, at: [50, 85], radius: [150, 62], angle: -28 }
  - {
      scatter: { green-olive: 9, caper: 16, jalapeno: 5, tomato-dice: 10 },
      at: [55, 100],
      radius: [300, 190],
      angle: -28,
    }
  - { place: lime-wedge, at: [215, -215], angle: 215 }
