backdrop: { color: butter, texture: linen }
napkin: { color: coral, pattern: gingham }
vessel: { type: plate, color: sky, finish: scalloped }
props: [fork, maple-syrup]
layers:
  - { row: bacon-strip, count: 2, at: [165, 125], to: [235, 180], angle: -52 }
  - { row: pancake, count: 3, at: [-40, 0], to: [-100, -90], scale: 1.2 }
  - { pour: maple-syrup, at: [-90, -70], radius: [140, 100], angle: 50 }
  - { scatter: { blueberry: 9 }, at: [-100, -90], radius: 100, scale: 1.15, immersion: 0 }
  - { scatter: { blueberry: 14 }, at: [-90, 275], radius: [125, 55], scale: 1.15 }
  - { scatter: { blueberry: 9 }, at: [235, -150], radius: 75, scale: 1.15 }
