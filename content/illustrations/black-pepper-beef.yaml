backdrop: { color: plum, texture: tiles }
napkin: { color: forest, pattern: windowpane }
vessel: { type: plate, color: sky, finish: reactive }
props: [chopsticks, soy]
layers:
  - { heap: { rice: 1 }, at: [160, -145], radius: [215, 160], angle: 45 }
  - { pour: soy, at: [-50, 55], radius: [280, 235], angle: 45 }
  - { heap: { beef-strip: 1 }, at: [-50, 55], radius: [300, 245], angle: 45, coat: brown-sauce }
  - {
      scatter: { onion-petal: 9 },
      at: [-50, 55],
      radius: [280, 230],
      angle: 45,
      coat: brown-butter,
      scale: 0.85,
    }
  - { scatter: { snap-pea: 11 }, at: [-50, 55], radius: [310, 250], angle: 45 }
  - { scatter: { beef-strip: 4 }, at: [-50, 55], radius: [230, 190], angle: 45 }
  - { scatter: { black-pepper: 170 }, at: [-50, 55], radius: 225 }
