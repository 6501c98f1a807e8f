backdrop: { color: sand, texture: linen }
napkin: { color: red, pattern: windowpane }
vessel: { type: pot, color: charcoal, finish: plain, angle: 30 }
props: [spoon, scallions]
layers:
  - { fill: red-broth }
  - { scatter: { kimchi: 14, zucchini: 18 } }
  - { scatter: { tofu-curd: 12, shrimp: 8 }, immersion: 0.25, scale: 1.15 }
  - { place: baked-egg, immersion: 0.3 }
  - { scatter: { scallion: 28, chile-flake: 60 } }
