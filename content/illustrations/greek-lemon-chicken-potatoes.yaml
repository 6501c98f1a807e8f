backdrop: { color: denim, texture: plaster }
napkin: { color: white, pattern: ticking }
vessel: { type: skillet, color: charcoal, finish: enamel, angle: -40 }
props: [lemon, garlic]
layers:
  - { splash: lemon-butter }
  - { scatter: { baby-potato: 34 }, sear: 0.3 }
  - { scatter: { green-bean: 26 }, radius: 350, scale: 0.9 }
  - { ring: chicken-thigh, count: 3, radius: 160, turn: 80, sear: 0.55 }
  - { ring: lemon-wedge, count: 3, radius: 260, angle: 60, turn: 90, scale: 0.9 }
  - { scatter: { chopped-herbs: 60 }, scale: 0.7 }
