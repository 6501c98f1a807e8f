napkin: { color: sky, pattern: gingham, angle: 84, scale: 0.92 }
layers:
  - copies: [[-240, 0, 0]]
    scale: 0.9
    group:
      - { place: rimmed-plate }
      - { heap: { penne: 1 }, radius: 175, coat: tomato, scale: 0.75 }
      - { scatter: { burst-tomato: 4, basil: 3 }, radius: 140, scale: 0.7 }
  - copies: [[115, -55, 70]]
    scale: 0.68
    group:
      - { place: rimmed-plate }
      - { heap: { penne: 1 }, radius: 175, coat: tomato, scale: 0.75 }
      - { scatter: { burst-tomato: 4, basil: 3 }, radius: 140, scale: 0.7 }
  - copies: [[335, 100, 160]]
    scale: 0.48
    group:
      - { place: rimmed-plate }
      - { heap: { penne: 1 }, radius: 175, coat: tomato, scale: 0.75 }
      - { scatter: { burst-tomato: 4, basil: 3 }, radius: 140, scale: 0.7 }
  - { place: fork, at: [80, 175], angle: -4, scale: 0.5 }
