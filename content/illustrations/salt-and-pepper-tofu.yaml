backdrop: { color: red, texture: linen }
napkin: { color: charcoal, pattern: windowpane }
vessel: { type: plate, color: sky, finish: speckled }
props: [chopsticks, scallions]
layers:
  - { heap: { rice: 1 }, at: [175, 135], radius: [210, 150], angle: -52 }
  - { heap: { green-bean: 1 }, at: [-60, -50], radius: [295, 240], angle: -52, sear: 0.15 }
  - { scatter: { fried-tofu: 13 }, at: [-50, -40], radius: [255, 205], angle: -52, scale: 1.1 }
  - { scatter: { scallion: 16, flaky-salt: 30 }, at: [-50, -40], radius: 210 }
