backdrop: { color: aqua, texture: linen }
napkin: { color: navy, pattern: ticking }
vessel: { type: skillet, color: white, finish: enamel, angle: 44 }
props: [bread, garlic]
layers:
  - { fill: tomato }
  - { scatter: { wilted-spinach: 14, tomato-dice: 30 }, immersion: 0.3 }
  - { scatter: { shrimp: 14 }, radius: 320, immersion: 0.05 }
  - { scatter: { crumbled-cheese: 44 }, scale: 1.2, immersion: 0 }
  - { scatter: { chopped-herbs: 40 }, scale: 0.7 }
