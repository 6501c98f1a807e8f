backdrop: { color: sky, texture: tiles }
napkin: { color: mustard, pattern: windowpane }
vessel: { type: pot, color: teal, finish: enamel, angle: 25 }
props: [spoon]
layers:
  - { fill: cheese-sauce }
  - { heap: { macaroni: 1 }, radius: 345, coat: cheese-sauce, scale: 1.15 }
  - { scatter: { broccoli: 11 }, radius: 320, scale: 0.7 }
