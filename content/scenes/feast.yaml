backdrop: { color: teal, texture: planks }
napkin: { color: mustard, pattern: ticking, angle: 80, scale: 0.72 }
layers:
  - copies: [[0, 40, 0]]
    scale: 0.47
    group:
      - { place: frying-pan, angle: -62, scale: 1.85, color: 0x3a3634 }
      - { heap: { saffron-rice: 1 }, radius: 355, scale: 1.3, sear: 0.15 }
      - { ring: red-pepper-strip, count: 7, radius: 235, angle: 25, scale: 1.3 }
      - { scatter: { pea: 40 }, radius: 330, scale: 1.25 }
      - { ring: shrimp, count: 7, radius: 235, sear: 0.15, scale: 1.25 }
      - { place: lemon-slice, scale: 1.3 }
  - copies: [[-360, 85, -10]]
    scale: 0.38
    group:
      - { place: rimmed-plate, scale: 1.9 }
      - { heap: { green-bean: 1 }, at: [-135, -185], radius: [215, 110], angle: -30, spread: 12 }
      - { heap: { baby-potato: 1 }, at: [170, -150], radius: [170, 130], angle: 40 }
      - {
          row: steak-slice,
          count: 6,
          at: [-200, 105],
          to: [200, 95],
          angle: 100,
          fan: 24,
          scale: 1.15,
        }
      - { place: rosemary, at: [30, 130], angle: -15, scale: 1.2 }
  - copies: [[360, 5, 0]]
    scale: 0.38
    group:
      - { place: rimmed-plate, scale: 1.9, color: 0xdc5028 }
      - { pour: pea-soup, radius: 290 }
      - { ring: scallop, count: 5, radius: 160, scale: 1.12, immersion: 0 }
      - { scatter: { pea: 14, mint: 3 }, radius: 280, scale: 1.2, immersion: 0 }
  - copies: [[-235, -250, 0], [215, 385, 60]]
    scale: 0.68
    group:
      - { place: rimmed-plate, color: 0xe6b040 }
      - { heap: { butter-lettuce: 2, radicchio: 1 }, radius: 180, scale: 0.65 }
      - { scatter: { tomato-half: 5, radish: 3, jammy-egg: 2 }, radius: 150, scale: 0.65 }
  - copies: [[375, -325, 0], [-195, 400, 40]]
    scale: 0.66
    group:
      - { place: rimmed-plate }
      - { heap: { rigatoni: 1 }, radius: 175, coat: tomato, scale: 0.7 }
      - { scatter: { burst-tomato: 4, basil: 3 }, radius: 140, scale: 0.7 }
  - { row: baguette-slice, count: 3, at: [-10, -400], to: [120, -370], angle: 70, scale: 0.6 }
  - { place: wine-glass, at: [10, -225], scale: 0.62 }
  - { place: wine-glass, at: [235, 180], scale: 0.62 }
  - { place: wine-glass, at: [-440, -380], scale: 0.62 }
  - { place: fork, at: [400, 195], angle: -12, scale: 0.42 }
  - { place: fork, at: [-445, -190], angle: -80, scale: 0.42 }
  - { place: spoon, at: [10, 370], angle: -85, scale: 0.42 }
  - { place: lemon-half, at: [-185, 200], scale: 0.5 }
  - { place: lemon-wedge, at: [205, -130], angle: 30, scale: 0.5 }
  - { scatter: { cherry-tomato: 3, basil: 2 }, at: [-425, 330], radius: 65, scale: 0.55 }
  - { scatter: { cherry-tomato: 3, basil: 2 }, at: [435, 330], radius: 65, scale: 0.55 }
