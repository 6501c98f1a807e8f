napkin: { color: coral, pattern: ticking, angle: 95, scale: 0.92 }
layers:
  - { place: frying-pan, at: [-40, 10], angle: -20 }
  - { place: wooden-spoon, at: [-345, 0], angle: -96 }
  - { place: garlic-bulb, at: [270, 140] }
  - { place: cherry-tomato, at: [370, 40] }
