napkin: { color: red, pattern: gingham, angle: 94, scale: 0.92 }
layers:
  - { place: rimmed-plate, at: [-335, -120], scale: 0.46 }
  - { place: rimmed-plate, at: [-335, 120], scale: 0.46, color: 0xe6b040 }
  - { place: rimmed-plate, at: [335, -120], scale: 0.46, color: 0x4c9448 }
  - { place: rimmed-plate, at: [335, 120], scale: 0.46, color: 0xdc5028 }
  - copies: [[0, 0, 0]]
    scale: 0.66
    group:
      - { place: pizza-crust }
      - { pour: tomato, radius: 285 }
      - { scatter: { melted-mozzarella: 8 }, radius: 270 }
      - { scatter: { basil: 6 }, radius: 250 }
