backdrop: { color: denim, texture: planks }
napkin: { color: butter, pattern: plain }
vessel: { type: plate, color: aqua, finish: speckled }
props: [dill, mustard]
layers:
  - copies: [[-55, -175, -102], [30, 120, -98]]
    scale: 1.2
    group:
      - { place: toast-triangle, at: [-26, 0], scale: 1.03 }
      - { heap: { tuna: 4, celery: 1 }, at: [-92, 0], radius: [48, 225], scale: 0.5 }
      - { pour: cheddar, at: [-58, 0], radius: [48, 222] }
      - { place: toast-triangle, at: [40, 0], scale: 0.98, sear: 0.2 }
  - { row: tomato-wedge, count: 3, at: [-290, -5], to: [-240, 110], angle: -65, scale: 0.95 }
  - { row: pickle-chip, count: 4, at: [200, -215], to: [285, 40], curve: 25 }
