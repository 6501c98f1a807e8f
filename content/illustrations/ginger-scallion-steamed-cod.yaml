backdrop: { color: mustard, texture: linen }
napkin: { color: navy, pattern: plain }
vessel: { type: plate, color: aqua, finish: reactive }
props: [chopsticks, soy]
layers:
  - { pour: soy, at: [40, 50], radius: [290, 240] }
  - { heap: { rice: 1 }, at: [-150, -185], radius: [190, 145], angle: -30 }
  - { row: bok-choy, count: 3, at: [130, -205], to: [275, 30], angle: 40, fan: 50 }
  - { place: cod-fillet, at: [-25, 110], angle: -15, scale: 1.4 }
  - {
      scatter: { scallion-sliver: 22, ginger-sliver: 20 },
      at: [-25, 110],
      radius: [150, 75],
      angle: -15,
    }
