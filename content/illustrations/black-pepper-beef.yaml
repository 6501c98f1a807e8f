backdrop: { color: plum, texture: tiles }
napkin: { color: forest, pattern: windowpane }
vessel: { type: plate, color: sky, finish: reactive }
props: [chopsticks, soy]
layers:
  - { heap: { rice: 1 }, at: [160, -145], radius: [215, 160], angle: 45 }
  - copies: [[-50, 55, 45]]
    group:
      - { pour: teriyaki, radius: [270, 220] }
      - { heap: { beef-strip: 3, snap-pea: 2, onion-petal: 2 }, radius: [305, 245] }
      - { scatter: { beef-strip: 8, snap-pea: 3 }, radius: [260, 200], scale: 1.1 }
      - { scatter: { black-pepper: 130 }, radius: 225 }
