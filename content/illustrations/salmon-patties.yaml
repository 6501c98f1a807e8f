backdrop: { color: butter, texture: terrazzo }
napkin: { color: denim, pattern: ticking }
vessel: { type: plate, color: navy, finish: reactive }
props: [fork, mustard]
layers:
  - { heap: { pea: 3, corn: 2 }, at: [-125, -165], radius: [235, 150], angle: -35, scale: 1.25 }
  - copies: [[190, -190, 0]]
    group:
      - { place: ramekin, scale: 1.1 }
      - { pour: mayonnaise, radius: 80 }
      - { scatter: { chopped-herbs: 18 }, radius: 62, color: 0x7c9238 }
  - { row: salmon-patty, count: 3, at: [-200, 115], to: [205, 60], curve: -85, scale: 1.08 }
  - { row: dollop, count: 3, at: [-215, 105], to: [205, 60], curve: -85, scale: 0.48 }
  - { row: dill, count: 3, at: [-205, 100], to: [215, 55], curve: -85, angle: -40, scale: 0.9 }
