napkin: { color: sky, pattern: ticking, angle: 96, scale: 0.92 }
layers:
  - { place: open-book, angle: -4 }
  - { place: tomato-slice, at: [-200, -70], scale: 0.75 }
  - { place: basil, at: [-120, -55], angle: -30, scale: 0.8 }
  - { place: wooden-spoon, at: [395, 10], angle: -82, scale: 0.95 }
