backdrop: { color: terracotta, texture: tiles }
napkin: { color: sky, pattern: gingham }
vessel: { type: plate, color: cream, finish: speckled }
props: [fork]
layers:
  - { heap: { snap-pea: 1 }, at: [-130, -215], radius: [185, 105], angle: -25, sear: 0.3 }
  - { place: bun, at: [200, -90], scale: 1.1 }
  - copies: [[-65, 115, 0]]
    group:
      - { place: cut-bun, scale: 1.3 }
      - { ring: romaine, count: 6, radius: 145 }
      - { place: patty, scale: 1.1, color: 0xc8965c }
      - { place: cheese-slice, angle: 20 }
      - { place: tomato-slice, at: [10, 5], scale: 1.15 }
