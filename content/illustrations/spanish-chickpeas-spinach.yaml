backdrop: { color: denim, texture: tiles }
napkin: { color: butter, pattern: windowpane }
vessel: { type: bowl, color: cream, finish: scalloped }
props: [spoon, garlic]
layers:
  - { fill: tomato }
  - { scatter: { chickpea: 190, wilted-spinach: 22 }, scale: 1.1, immersion: 0.3 }
  - { scatter: { wilted-spinach: 9 }, radius: 330 }
  - {
      row: toast-triangle,
      count: 3,
      at: [20, -265],
      to: [265, -10],
      angle: -45,
      fan: 80,
      curve: 50,
      scale: 0.6,
    }
  - { scatter: { chile-flake: 50 }, radius: 300 }
