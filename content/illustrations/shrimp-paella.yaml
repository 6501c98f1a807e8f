backdrop: { color: denim, texture: linen }
napkin: { color: red, pattern: ticking }
vessel: { type: pot, color: steel, finish: seasoned, angle: -38 }
props: [lemon, garlic]
layers:
  - { heap: { saffron-rice: 1 }, radius: 375, sear: 0.2 }
  - { ring: red-pepper-strip, count: 9, radius: 235, angle: 20, scale: 1.1 }
  - { scatter: { pea: 70 } }
  - { ring: shrimp, count: 9, radius: 245, sear: 0.25, scale: 1.05 }
  - { ring: lemon-wedge, count: 3, radius: 75, turn: -90, scale: 0.85 }
