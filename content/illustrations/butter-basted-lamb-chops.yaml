backdrop: { color: plum, texture: plaster }
napkin: { color: sage, pattern: windowpane }
vessel: { type: plate, color: stone, finish: speckled }
props: [fork, mint, garlic]
layers:
  - { pour: bean-mash, at: [-20, 60], radius: [300, 255] }
  - { scatter: { white-bean: 44 }, at: [-20, 60], radius: [290, 245] }
  - copies: [[-175, 40, -82], [0, 95, -68], [165, 150, -54]]
    group:
      - { place: rib-bone, at: [215, 0] }
      - { place: lamb-chop, scale: 1.1 }
      - { pour: green-herb, at: [-15, 0], radius: [38, 66] }
  - { scatter: { garlic-clove: 4, thyme: 2, caper: 12, mint: 4 }, radius: 310 }
