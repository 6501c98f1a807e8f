backdrop: { color: navy, texture: tiles }
napkin: { color: red, pattern: plain }
vessel: { type: plate, color: white, finish: banded }
props: [chopsticks, soy]
layers:
  - { nest: ramen, radius: 345, coat: brown-butter }
  - { pour: brown-gravy, radius: 205 }
  - { ring: bok-choy, count: 4, radius: 140, turn: 60, scale: 0.82 }
  - { scatter: { bean-sprout: 24 }, radius: 200 }
  - { scatter: { pork-strip: 11 }, radius: 160, scale: 0.8 }
  - { scatter: { ginger-sliver: 14 }, radius: 130 }
