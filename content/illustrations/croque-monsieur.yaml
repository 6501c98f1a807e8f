backdrop: { color: navy, texture: tiles }
napkin: { color: red, pattern: ticking }
vessel: { type: plate, color: sage, finish: speckled }
props: [fork, mustard]
layers:
  - { heap: { butter-lettuce: 1 }, at: [135, 165], radius: [265, 150], angle: -38, scale: 0.85 }
  - copies: [[-170, -140, 215], [115, 25, 32]]
    scale: 1.18
    group:
      - { place: toast-triangle, at: [-14, 0], scale: 1.05 }
      - { place: ham-slice, at: [-72, 0], angle: 90, scale: 0.88 }
      - { place: toast-triangle, at: [14, 0] }
      - { place: broiled-cheese, at: [10, 0] }
      - { scatter: { black-pepper: 24 }, at: [-20, 0], radius: [80, 150] }
  - { row: pickle, count: 3, at: [-270, 175], to: [-165, 255], angle: -60, scale: 0.6 }
