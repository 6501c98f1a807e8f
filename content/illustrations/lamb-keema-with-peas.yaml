backdrop: { color: forest, texture: linen }
napkin: { color: mustard, pattern: gingham }
vessel: { type: shallow-bowl, color: white, finish: enamel }
props: [naan, mint]
layers:
  - { pour: brown-sauce, radius: 325 }
  - { heap: { ground-beef: 1 }, radius: 335, color: 0xd89048, immersion: 0 }
  - { scatter: { pea: 95 }, radius: 325 }
  - { place: dollop, at: [40, -30], scale: 1.15 }
  - { scatter: { mint: 7, ginger-sliver: 8 }, radius: 260 }
