backdrop: { color: plum, texture: tiles }
napkin: { color: forest, pattern: windowpane }
vessel: { type: plate, color: sky, finish: reactive }
props: [chopsticks, soy]
layers:
  - { heap: { rice: 1 }, at: [160, -145], radius: [215, 160], angle: 45 }
  - { pour: soy, at: [-50, 55], radius: [280, 235], angle: 45 }
  - { heap: { beef-strip: 1 }, at: [-50, 55], radius: [300, 245], angle: 45, coat: brown-sauce }
  - {
      scatter: { snap-pea: 13, onion-petal: 7 },
      at: [-50, 55],
      radius: [310, 250],
      angle: 45,
      sear: 0.1,
    }
  - { scatter: { black-pepper: 170 }, at: [-50, 55], radius: 270, scale: 1.2 }
