backdrop: { color: sage, texture: terrazzo }
napkin: { color: charcoal, pattern: plain }
vessel: { type: plate, color: navy, finish: reactive }
props: [spoon, garlic]
layers:
  - { heap: { rice: 1 }, at: [-150, -150], radius: 175 }
  - { row: cucumber, count: 4, at: [70, -270], to: [240, -150] }
  - { row: tomato-wedge, count: 3, at: [-280, 60], to: [-210, 190], angle: -20 }
  - {
      heap: { pork-strip: 1 },
      at: [85, 110],
      radius: [275, 205],
      angle: -30,
      sear: 0.45,
      scale: 1.1,
    }
  - { scatter: { garlic-slice: 22 }, at: [75, 105], radius: 130, color: 0xfcd878 }
  - { scatter: { black-pepper: 90 }, at: [75, 105], radius: 190 }
