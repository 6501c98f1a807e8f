napkin: { color: peach, pattern: windowpane, angle: 84, scale: 0.92 }
layers:
  - { place: recipe-card, at: [-50, -105], angle: -10, color: 0x4c9448 }
  - { place: recipe-card, at: [55, -70], angle: 8, color: 0xe6b040 }
  - { place: recipe-card, at: [-5, -15], angle: -2 }
  - { place: card-box, at: [0, 125] }
  - { place: wooden-spoon, at: [320, 0], angle: -80 }
  - { place: rosemary, at: [-330, 60], angle: -100 }
