backdrop: { color: navy, texture: terrazzo }
napkin: { color: blush, pattern: windowpane }
vessel: { type: plate, color: sky, finish: reactive }
props: [basil, lime]
layers:
  - { pour: red-chile, at: [30, 50], radius: [315, 280] }
  - { swirl: cream, at: [30, 50], radius: [300, 270] }
  - { heap: { rice: 1 }, at: [-150, -205], radius: [180, 120], angle: -30 }
  - { row: snap-pea, count: 5, at: [90, -260], to: [270, -130], angle: -50, fan: 40 }
  - { ring: scallop, count: 5, at: [20, 75], radius: [165, 150], scale: 1.12 }
  - { scatter: { chile-sliver: 14, basil: 4 }, at: [20, 75], radius: 240, scale: 0.85 }
