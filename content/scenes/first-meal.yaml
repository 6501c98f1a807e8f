napkin: { color: red, pattern: gingham, angle: 84, scale: 0.92 }
layers:
  - copies: [[0, 0, 0]]
    scale: 1.1
    group:
      - { place: rimmed-plate }
      - { heap: { penne: 1 }, radius: 175, coat: tomato, scale: 0.75 }
      - { scatter: { burst-tomato: 4, basil: 3 }, radius: 140, scale: 0.7 }
  - { place: fork, at: [-305, 0], angle: -90, scale: 0.8 }
  - { place: knife, at: [300, 0], angle: -90, scale: 0.8 }
  - { scatter: { basil: 2 }, at: [400, 130], radius: 70, scale: 0.8 }
  - { row: cherry-tomato, count: 2, at: [-400, -150], to: [-415, -55], scale: 0.85 }
