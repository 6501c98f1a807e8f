backdrop: { color: stone, texture: terrazzo }
napkin: { color: teal, pattern: plain }
vessel: { type: skillet, color: navy, finish: plain, angle: 40 }
props: [lemon, olives]
layers:
  - { fill: red-chile }
  - { scatter: { kale: 20 } }
  - { scatter: { white-bean: 170 }, immersion: 0.35, scale: 1.1, coat: brick-broth }
  - { scatter: { kale: 9, green-olive: 13 }, immersion: 0.1 }
  - { row: lemon-wedge, count: 2, at: [110, 235], to: [190, 120], angle: -45, fan: -40 }
