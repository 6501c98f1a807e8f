backdrop: { color: sky, texture: tiles }
napkin: { color: olive, pattern: plain }
vessel: { type: baking-dish, color: white, finish: enamel, angle: -14 }
props: [mint, olive-oil]
layers:
  - { fill: tomato }
  - { scatter: { macaroni: 170, ground-beef: 60 }, coat: brick-broth, immersion: 0.2 }
  - { scatter: { macaroni: 40, ground-beef: 44 } }
  - { scatter: { crumbled-cheese: 40, mint: 10 } }
