backdrop: { color: teal, texture: linen }
napkin: { color: peach, pattern: windowpane }
vessel: { type: bowl, color: cream, finish: scalloped }
props: [chopsticks, mint, lime]
layers:
  - { fill: amber-broth }
  - {
      row: butter-lettuce,
      count: 4,
      at: [-255, -40],
      to: [60, -255],
      curve: 60,
      angle: -120,
      fan: 90,
      scale: 1.1,
    }
  - { nest: vermicelli, at: [-115, 115], radius: 205 }
  - { scatter: { carrot-coin: 16 }, at: [150, 50], radius: [190, 270] }
  - { scatter: { pork-patty: 7 }, at: [135, 25], radius: [215, 290], immersion: 0, scale: 1.15 }
  - { scatter: { mint: 7 }, at: [-90, -90], radius: [210, 110], angle: -35 }
