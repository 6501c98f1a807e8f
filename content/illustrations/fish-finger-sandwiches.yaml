backdrop: { color: teal, texture: planks }
napkin: { color: red, pattern: gingham }
vessel: { type: plate, color: white, finish: enamel }
props: [lemon, yogurt]
layers:
  - { place: bread-slice, at: [115, -110], angle: 22, scale: 1.12 }
  - copies: [[-70, 70, -14]]
    scale: 1.12
    group:
      - { place: bread-slice, scale: 1.1 }
      - { ring: romaine, count: 9, radius: 135 }
      - { row: fish-finger, count: 4, at: [-132, 0], to: [132, 0], angle: 90, scale: 0.95 }
      - { drizzle: cream, radius: [140, 90], angle: 90 }
      - { scatter: { caper: 8 }, radius: 150, scale: 0.8 }
  - { place: lemon-wedge, at: [255, 185], angle: -55 }
