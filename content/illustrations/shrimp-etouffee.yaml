backdrop: { color: lilac, texture: linen }
napkin: { color: forest, pattern: plain }
vessel: { type: shallow-bowl, color: cream, finish: banded }
props: [spoon, scallions]
layers:
  - { fill: brown-sauce }
  - { scatter: { green-pepper-dice: 26, celery: 16, onion-dice: 26 }, immersion: 0.65 }
  - { ring: shrimp, count: 10, radius: 250, turn: 30 }
  - { heap: { rice: 1 }, radius: 160 }
  - { scatter: { scallion: 34, black-pepper: 50 }, radius: 320 }
