backdrop: { color: slate, texture: linen }
napkin: { color: sky, pattern: ticking }
vessel: { type: bowl, color: denim, finish: banded }
props: [spoon, soy, scallions]
layers:
  - { fill: porridge }
  - { scatter: { rice: 160 }, radius: 335, immersion: 0.6 }
  - { scatter: { wilted-spinach: 11 }, radius: 300, immersion: 0.3 }
  - { swirl: soy, radius: 270 }
  - { heap: { chicken-shred: 1 }, radius: 170, sear: 0.15 }
  - { scatter: { ginger-sliver: 22, scallion: 34 }, radius: 190 }
