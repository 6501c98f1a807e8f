napkin: { color: aqua, pattern: windowpane, angle: 84, scale: 0.92 }
layers:
  - { place: kitchen-timer, at: [-30, 0], scale: 1.1 }
  - { place: wooden-spoon, at: [285, 0], angle: -72 }
  - { scatter: { cherry-tomato: 2, basil: 2 }, at: [-345, 60], radius: [70, 130] }
