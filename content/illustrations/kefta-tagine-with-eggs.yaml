backdrop: { color: aqua, texture: tiles }
napkin: { color: plum, pattern: ticking }
vessel: { type: shallow-bowl, color: terracotta, finish: plain }
props: [bread, cilantro]
layers:
  - { fill: tomato }
  - { ring: baked-egg, count: 3, radius: 125, angle: 30, scale: 0.9, immersion: 0.25 }
  - { ring: meatball, count: 13, radius: 275, sear: 0.2, immersion: 0.1 }
  - { scatter: { green-olive: 6, cilantro: 6, chopped-herbs: 50 }, radius: 310, immersion: 0 }
