backdrop: { color: butter, texture: tiles }
napkin: { color: forest, pattern: gingham }
vessel: { type: shallow-bowl, color: terracotta, finish: speckled }
props: [fork, garlic]
layers:
  - { pour: black-beans, at: [-85, -75], radius: [250, 225] }
  - { heap: { black-bean: 1 }, at: [-85, -75], radius: [240, 220] }
  - { scatter: { sausage-coin: 11 }, at: [-90, -85], radius: 205, scale: 1.15 }
  - { heap: { rice: 1 }, at: [205, 0], radius: [125, 215] }
  - { heap: { collard-ribbon: 1 }, at: [40, 225], radius: [170, 100] }
  - { row: orange-wedge, count: 2, at: [-225, 175], to: [-150, 225], angle: 55 }
