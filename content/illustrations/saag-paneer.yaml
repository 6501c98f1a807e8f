backdrop: { color: peach, texture: plaster }
napkin: { color: plum, pattern: ticking }
vessel: { type: bowl, color: terracotta, finish: speckled }
props: [naan, chiles]
layers:
  - { fill: saag }
  - { swirl: cream, radius: 310 }
  - { scatter: { paneer: 18 }, radius: 330, scale: 1.15, immersion: 0.3 }
  - { scatter: { ginger-sliver: 10, cumin-seed: 40, chile-flake: 26 }, radius: 220 }
