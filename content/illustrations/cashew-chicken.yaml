backdrop: { color: plum, texture: linen }
napkin: { color: blush, pattern: windowpane }
vessel: { type: plate, color: teal, finish: reactive }
props: [chopsticks, garlic]
layers:
  - { heap: { rice: 1 }, at: [0, -205], radius: [235, 140] }
  - { pour: teriyaki, at: [0, 80], radius: [295, 225] }
  - { heap: { chicken-chunk: 3, snap-pea: 2 }, at: [0, 80], radius: [310, 245], sear: 0.4 }
  - { scatter: { snap-pea: 4, cashew: 24 }, at: [0, 80], radius: [285, 220], scale: 1.1 }
