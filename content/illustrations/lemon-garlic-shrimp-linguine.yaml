backdrop: { color: sky, texture: planks }
napkin: { color: navy, pattern: gingham }
vessel: { type: shallow-bowl, color: white, finish: enamel }
props: [fork, lemon, chile-flakes]
layers:
  - { pour: lemon-butter, radius: 310 }
  - { nest: linguine, radius: 335 }
  - { scatter: { shrimp: 10 }, radius: 330, scale: 1.2, sear: 0.2 }
  - { scatter: { garlic-slice: 12, zest: 24 }, radius: 290 }
  - { scatter: { chopped-herbs: 80, chile-flake: 50, parsley: 4 }, radius: 320 }
  - { place: lemon-wedge, at: [225, 225], angle: -45 }
