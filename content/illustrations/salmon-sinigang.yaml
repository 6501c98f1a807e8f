backdrop: { color: teal, texture: tiles }
napkin: { color: sand, pattern: plain }
vessel: { type: bowl, color: cream, finish: speckled }
props: [spoon, tomatoes]
layers:
  - { fill: amber-broth }
  - {
      scatter: { wilted-spinach: 16, daikon-coin: 9, cut-green-bean: 22, tomato-wedge: 10 },
      immersion: 0.35,
    }
  - { scatter: { salmon-chunk: 7 }, radius: 310, scale: 1.3, immersion: 0.15 }
  - { scatter: { jalapeno: 5 }, radius: 280 }
