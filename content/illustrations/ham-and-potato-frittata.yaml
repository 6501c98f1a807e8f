backdrop: { color: sky, texture: plaster }
napkin: { color: red, pattern: ticking }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: 38 }
props: [fork, scallions]
layers:
  - { place: frittata, scale: 1.06 }
  - { scatter: { potato-cube: 18, ham-dice: 28 }, radius: 300, scale: 0.9, sear: 0.4 }
  - { scatter: { shredded-cheddar: 50, scallion: 36 }, radius: 300 }
