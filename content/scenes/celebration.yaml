napkin: { color: mustard, pattern: windowpane, angle: 84, scale: 0.92 }
layers:
  - { place: rimmed-plate, scale: 1.1, color: 0xdc5028 }
  - { place: cake, scale: 1.1 }
  - { ring: dollop, count: 10, radius: 142, scale: 0.48 }
  - { ring: cherry, count: 10, radius: 142, scale: 0.6 }
  - { scatter: { blueberry: 9, mint: 2 }, radius: 70, scale: 0.85 }
  - { place: fork, at: [305, 10], angle: -80, scale: 0.8 }
  - { scatter: { cherry: 3, blueberry: 4 }, at: [-340, 50], radius: [80, 140] }
