napkin: { color: teal, pattern: gingham, angle: 95, scale: 0.92 }
layers:
  - { place: invitation, at: [30, 0], angle: -6, scale: 1.08 }
  - { row: rosemary, count: 3, at: [-345, 90], to: [-255, 110], angle: 90, fan: -40, scale: 1.1 }
  - { ring: basil, count: 6, at: [-300, -60], radius: [85, 110] }
  - { place: daisy, at: [-265, -130] }
  - { place: daisy, at: [-355, -50], scale: 0.95, color: 0xf8b8b0 }
  - { place: daisy, at: [-265, 10], scale: 1.1, color: 0xfde488 }
  - { place: fork, at: [335, 0], angle: -86, scale: 0.8 }
  - { place: spoon, at: [410, 15], angle: -82, scale: 0.8 }
