backdrop: { color: forest, texture: plaster }
napkin: { color: plum, pattern: gingham }
vessel: { type: plate, color: cream, finish: banded }
props: [chopsticks, soy]
layers:
  - { heap: { wide-rice-noodle: 1 }, radius: 345, coat: brown-sauce }
  - { scatter: { chicken-slice: 8 }, radius: 310, sear: 0.3, color: 0xf8dca4 }
  - { scatter: { broccolini: 8 }, radius: 330 }
  - { scatter: { egg-curd: 11 }, radius: 300, scale: 0.8 }
