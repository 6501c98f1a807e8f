backdrop: { color: butter, texture: tiles }
napkin: { color: navy, pattern: windowpane }
vessel: { type: shallow-bowl, color: denim, finish: scalloped }
props: [fork, olive-oil]
layers:
  - { nest: spaghetti, radius: 340, coat: tomato }
  - { scatter: { tomato-dice: 14, browned-onion: 12 }, radius: 305 }
  - { scatter: { tuna: 10 }, radius: 270, color: 0xd2ac86, scale: 1.2 }
  - { scatter: { caper: 22 }, radius: 290 }
  - { scatter: { raisin: 18 }, radius: 290, color: 0xc88a2c }
  - { scatter: { crushed-peanut: 220 }, radius: 190, color: 0xf0c878 }
