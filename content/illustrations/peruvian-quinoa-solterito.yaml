backdrop: { color: terracotta, texture: terrazzo }
napkin: { color: plum, pattern: windowpane }
vessel: { type: shallow-bowl, color: navy, finish: speckled }
props: [fork, mint]
layers:
  - { heap: { quinoa: 1 }, radius: 345 }
  - { scatter: { lima-bean: 36, corn: 60, red-onion-dice: 34 }, radius: 340 }
  - { scatter: { tomato-half: 13, cheese-cube: 16, kalamata: 10 }, radius: 335 }
  - { scatter: { mint: 8 }, radius: 290 }
