backdrop: { color: coral, texture: terrazzo }
napkin: { color: charcoal, pattern: gingham }
vessel: { type: plate, color: navy, finish: reactive }
props: [lemon, mustard]
layers:
  - { heap: { cabbage-shred: 1 }, at: [235, 120], radius: [185, 110], angle: -65 }
  - copies: [[-75, -145, -14], [-45, 135, -14]]
    scale: 1.1
    group:
      - { place: bread-section, at: [0, -82] }
      - { place: bread-section, at: [0, 84] }
      - { place: katsu-section, at: [0, -4] }
      - { pour: barbecue, at: [0, -54], radius: [195, 12] }
      - { scatter: { lettuce-shred: 18 }, at: [0, 52], radius: [195, 24], spread: 12, scale: 0.8 }
  - { place: lemon-wedge, at: [265, -135], angle: -115 }
