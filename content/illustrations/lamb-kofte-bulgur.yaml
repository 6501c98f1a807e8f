backdrop: { color: olive, texture: plaster }
napkin: { color: red, pattern: windowpane }
vessel: { type: plate, color: white, finish: brushed }
props: [fork, chile-flakes]
layers:
  - { heap: { bulgur: 1 }, at: [-20, -20], radius: 315, color: 0xf8b468 }
  - { ring: kofte, count: 5, at: [-40, -60], radius: [165, 150], turn: 35, scale: 1.2 }
  - { row: cucumber, count: 5, at: [-190, 235], to: [70, 280], curve: -15 }
  - { place: dollop, at: [205, 165], scale: 1.25 }
  - { scatter: { parsley: 8, chopped-herbs: 40, chile-flake: 30 }, radius: 310 }
