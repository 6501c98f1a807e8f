backdrop: { color: denim, texture: plaster }
napkin: { color: butter, pattern: ticking }
vessel: { type: shallow-bowl, color: plum, finish: reactive }
props: [chopsticks, soy]
layers:
  - { nest: fettuccine, radius: 345, coat: peanut-stew }
  - { scatter: { broccoli: 9 }, radius: 295, scale: 0.92 }
  - { scatter: { edamame: 34 }, radius: 315 }
