backdrop: { color: forest, texture: planks }
napkin: { color: mustard, pattern: windowpane }
vessel: { type: bowl, color: denim, finish: reactive }
props: [spoon, herbs]
layers:
  - { fill: lemon-butter }
  - { swirl: cream }
  - { scatter: { potato-cube: 24, corn: 150 } }
  - { heap: { corn: 1 }, radius: 120 }
  - { scatter: { bacon: 24 }, radius: 190, immersion: 0 }
  - { scatter: { chive: 70, black-pepper: 50, chile-flake: 16 }, radius: 290 }
