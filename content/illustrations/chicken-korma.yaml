backdrop: { color: plum, texture: plaster }
napkin: { color: mustard, pattern: windowpane }
vessel: { type: bowl, color: teal, finish: reactive }
props: [spoon, garlic]
layers:
  - { fill: korma }
  - { heap: { basmati: 1 }, at: [-170, 135], radius: [220, 145], angle: 52 }
  - {
      scatter: { chicken-chunk: 14 },
      at: [65, -55],
      radius: [295, 230],
      angle: 52,
      scale: 1.15,
      color: 0xfcd488,
      sear: 0.35,
      immersion: 0.3,
    }
  - { scatter: { pea: 50 }, at: [65, -55], radius: [295, 230], angle: 52, immersion: 0.15 }
