backdrop: { color: sage, texture: terrazzo }
napkin: { color: charcoal, pattern: plain }
vessel: { type: plate, color: navy, finish: banded }
props: [spoon, garlic]
layers:
  - { heap: { rice: 1 }, at: [-150, -150], radius: 175 }
  - { row: cucumber, count: 4, at: [70, -270], to: [240, -150] }
  - { row: tomato-wedge, count: 3, at: [-280, 60], to: [-210, 190], angle: -20 }
  - { scatter: { pork-strip: 17 }, at: [80, 100], radius: [290, 235], angle: -30, sear: 0.45 }
  - { scatter: { garlic-slice: 30 }, at: [75, 105], radius: 130, scale: 0.65, color: 0xf0b850 }
  - { scatter: { black-pepper: 90 }, at: [75, 105], radius: 190 }
