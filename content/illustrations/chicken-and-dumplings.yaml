backdrop: { color: sage, texture: planks }
napkin: { color: red, pattern: windowpane }
vessel: { type: pot, color: denim, finish: enamel, angle: 20 }
props: [spoon]
layers:
  - { fill: golden-broth }
  - { scatter: { chicken-chunk: 18 }, scale: 0.8, sear: 0.4 }
  - { scatter: { carrot-dice: 50, pea: 80 } }
  - { ring: drop-dumpling, count: 6, radius: 225, scale: 1.2, color: 0xf8e4b4, immersion: 0.1 }
  - { place: drop-dumpling, scale: 1.2, color: 0xf8e4b4, immersion: 0.1 }
  - { scatter: { black-pepper: 90 }, radius: 310 }
