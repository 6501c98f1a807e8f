backdrop: { color: denim, texture: tiles }
napkin: { color: butter, pattern: ticking }
vessel: { type: bowl, color: cream, finish: scalloped }
props: [spoon, garlic]
layers:
  - { fill: red-broth }
  - { scatter: { fideo: 340 }, immersion: 0.3 }
  - { scatter: { pinto-bean: 30, carrot-dice: 30, pea: 50 }, radius: 300, immersion: 0.1 }
