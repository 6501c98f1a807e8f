backdrop: { color: teal, texture: tiles }
napkin: { color: butter, pattern: plain }
vessel: { type: board, color: walnut, finish: wood, angle: -8 }
props: [lime, mustard]
layers:
  - { heap: { watercress: 1 }, at: [260, 40], radius: [150, 280] }
  - { scatter: { orange-wedge: 5 }, at: [260, 40], radius: [140, 260], scale: 0.8 }
  - copies: [[-150, -165, -14], [-140, 140, 8]]
    scale: 1.15
    group:
      - { place: pressed-roll, at: [0, 38] }
      - { place: ham-slice, at: [0, 58] }
      - { row: pickle-chip, count: 4, at: [-135, 68], to: [135, 68], scale: 0.85 }
      - { pour: melted-cheese, at: [0, 50], radius: [205, 42] }
      - { place: pressed-roll, at: [0, -22] }
