backdrop: { color: sage, texture: plaster }
napkin: { color: charcoal, pattern: ticking }
vessel: { type: sheet-pan, color: charcoal, finish: parchment, angle: -5 }
props: [chopsticks, sesame]
layers:
  - { splash: amber-glaze }
  - { scatter: { sweet-potato-half-moon: 40 }, scale: 1.15, sear: 0.2, color: 0xfdb444 }
  - { scatter: { chicken-chunk: 14 }, scale: 1.55, coat: barbecue, sear: 0.55 }
  - { scatter: { scallion-length: 16, radish: 8 } }
  - { scatter: { sesame: 170 } }
