napkin: { color: butter, pattern: ticking, angle: 95, scale: 0.92 }
layers:
  - { place: recipe-card, at: [190, -40], angle: 14 }
  - { place: bookmark, at: [20, 150], angle: -6 }
  - { place: cookbook, at: [-70, -15], angle: -6 }
  - { place: lemon-half, at: [-345, 90] }
  - { place: rosemary, at: [270, 170], angle: -15 }
