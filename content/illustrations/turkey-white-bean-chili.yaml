backdrop: { color: plum, texture: plaster }
napkin: { color: sand, pattern: ticking }
vessel: { type: bowl, color: terracotta, finish: reactive }
props: [spoon, lime, chips]
layers:
  - { fill: golden-broth }
  - { swirl: salsa-verde }
  - { scatter: { white-bean: 90, ground-poultry: 60, green-pepper-dice: 40 } }
  - { place: dollop, at: [10, 0] }
  - { row: tortilla-chip, count: 3, at: [90, -250], to: [260, -70], angle: -40, fan: 80 }
  - { scatter: { scallion: 22, black-pepper: 50 }, radius: 230 }
