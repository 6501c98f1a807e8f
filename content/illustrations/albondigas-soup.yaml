backdrop: { color: peach, texture: linen }
napkin: { color: denim, pattern: windowpane }
vessel: { type: bowl, color: teal, finish: banded }
props: [spoon, mint, lime]
layers:
  - { fill: red-broth }
  - { scatter: { rice: 90, zucchini: 14, carrot-coin: 16 }, immersion: 0.25 }
  - { scatter: { meatball: 7 }, radius: 255, scale: 1.15, sear: 0.1, immersion: 0.15 }
  - { scatter: { mint: 3, chopped-herbs: 30 }, radius: 240 }
  - { place: lime-wedge, at: [200, 200], angle: -45 }
