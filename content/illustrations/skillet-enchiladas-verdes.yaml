backdrop: { color: coral, texture: tiles }
napkin: { color: cream, pattern: plain }
vessel: { type: skillet, color: charcoal, finish: plain, angle: -40 }
props: [spoon, cilantro]
layers:
  - { fill: salsa-verde }
  - { scatter: { chicken-shred: 22, wilted-spinach: 10 }, immersion: 0.6 }
  - copies: [[-130, -190, -70], [150, -150, 10], [205, 110, 80], [-30, 225, 155], [-220, 50, 220]]
    group:
      - { place: folded-tortilla, scale: 0.8, angle: 160, sear: 0.25 }
      - { pour: melted-cheese, radius: [85, 50], angle: -20 }
  - { place: dollop }
  - { scatter: { red-onion-sliver: 14, cilantro: 12 }, radius: 330, scale: 0.9 }
