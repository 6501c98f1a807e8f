backdrop: { color: coral, texture: plaster }
napkin: { color: cream, pattern: windowpane }
vessel: { type: bowl, color: navy, finish: speckled }
props: [spoon, parmesan]
layers:
  - { fill: golden-broth }
  - { scatter: { orzo: 170, wilted-spinach: 14, carrot-dice: 28 } }
  - { scatter: { meatball: 13 }, scale: 0.78, immersion: 0.2 }
  - { scatter: { grated-cheese: 90 }, radius: 200, immersion: 0 }
