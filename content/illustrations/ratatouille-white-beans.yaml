backdrop: { color: butter, texture: planks }
napkin: { color: lilac, pattern: ticking }
vessel: { type: pot, color: denim, finish: enamel, angle: -32 }
props: [bread, basil]
layers:
  - { fill: tomato }
  - { scatter: { white-bean: 70 }, immersion: 0.25 }
  - { scatter: { eggplant-half-moon: 17, zucchini: 18 }, sear: 0.6, immersion: 0.1, scale: 1.2 }
  - { scatter: { red-pepper-dice: 24, white-bean: 16 }, immersion: 0 }
  - { scatter: { basil: 6 }, radius: 240 }
