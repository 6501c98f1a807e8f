backdrop: { color: coral, texture: plaster }
napkin: { color: navy, pattern: windowpane }
vessel: { type: pot, color: navy, finish: enamel, angle: -30 }
props: [spoon]
layers:
  - { heap: { basmati: 1 }, radius: 350, color: 0xf8e4ac }
  - { scatter: { chickpea: 30, carrot-dice: 28, pea: 36, corn: 20 }, radius: 325 }
  - { scatter: { cut-green-bean: 14 }, radius: 310, scale: 0.7 }
  - { scatter: { cashew: 15, raisin: 22 }, radius: 230, sear: 0.4 }
