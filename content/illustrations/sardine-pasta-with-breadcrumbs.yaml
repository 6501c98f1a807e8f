backdrop: { color: denim, texture: tiles }
napkin: { color: butter, pattern: windowpane }
vessel: { type: shallow-bowl, color: white, finish: scalloped }
props: [fork, olive-oil]
layers:
  - { nest: spaghetti, radius: 335, coat: tomato }
  - { scatter: { tomato-dice: 20 }, radius: 305, scale: 1.2 }
  - { row: sardine, count: 3, at: [-75, -125], to: [75, 125], angle: -28, fan: 14, scale: 1.3 }
  - { scatter: { caper: 16 }, radius: 290, scale: 1.15 }
  - { scatter: { raisin: 12 }, radius: 290, color: 0xe0a030 }
  - { scatter: { crushed-peanut: 130 }, radius: [250, 110], angle: 60, color: 0xf4c060 }
