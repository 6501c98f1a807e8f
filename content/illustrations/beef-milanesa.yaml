backdrop: { color: sky, texture: planks }
napkin: { color: butter, pattern: windowpane }
vessel: { type: plate, color: navy, finish: plain }
props: [fork, lemon]
layers:
  - { heap: { romaine: 1 }, at: [135, 175], radius: [230, 145], angle: -35, scale: 0.85 }
  - { scatter: { tomato-wedge: 4 }, at: [140, 190], radius: [175, 100], angle: -35 }
  - { heap: { crushed-potato: 1 }, at: [-160, 175], radius: [185, 135], angle: 40, scale: 1.1 }
  - { place: schnitzel, at: [0, -110], angle: 8, scale: 1.05, sear: 0.3 }
  - { place: lemon-wedge, at: [130, -130], angle: 40 }
