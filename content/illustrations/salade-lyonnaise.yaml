backdrop: { color: red, texture: linen }
napkin: { color: navy, pattern: ticking }
vessel: { type: plate, color: white, finish: enamel }
props: [fork, mustard]
layers:
  - { heap: { frisee: 1 }, radius: 355 }
  - { scatter: { crouton: 13, bacon: 28 }, radius: 330 }
  - { row: poached-egg, count: 2, at: [-100, -45], to: [110, 50], fan: 100 }
  - { scatter: { chive: 50, black-pepper: 70 }, radius: 260 }
