backdrop: { color: sage, texture: tiles }
napkin: { color: plum, pattern: plain }
vessel: { type: plate, color: white, finish: scalloped }
props: [fork, lemon]
layers:
  - { pour: lemon-butter, radius: 310 }
  - { heap: { corn: 9, red-pepper-dice: 1 }, radius: 325 }
  - { place: thin-fillet, angle: -32, scale: 1.15, color: 0xd8742c, sear: 0.85 }
  - { scatter: { scallion: 24 }, radius: 310 }
  - { place: lemon-wedge, at: [190, 235], angle: -35 }
