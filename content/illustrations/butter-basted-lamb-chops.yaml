backdrop: { color: plum, texture: plaster }
napkin: { color: sage, pattern: windowpane }
vessel: { type: plate, color: sky, finish: speckled }
props: [fork, mint, garlic]
layers:
  - { pour: bean-mash, at: [-20, 60], radius: [300, 255] }
  - { scatter: { white-bean: 44 }, at: [-20, 60], radius: [290, 245] }
  - { splash: brown-butter, at: [-20, 80], radius: [320, 265] }
  - copies: [[-195, 40, -80], [-5, 95, -70], [180, 150, -64]]
    group:
      - { place: rib-bone, at: [215, 0] }
      - { place: lamb-chop, scale: 1.22 }
      - { scatter: { chopped-herbs: 12, flaky-salt: 7 }, at: [-25, 0], radius: 60 }
  - { scatter: { garlic-clove: 4, thyme: 2, caper: 12, mint: 4 }, radius: 310 }
