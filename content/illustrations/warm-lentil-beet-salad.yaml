backdrop: { color: sage, texture: linen }
napkin: { color: plum, pattern: ticking }
vessel: { type: plate, color: cream, finish: speckled }
props: [fork, mustard]
layers:
  - { heap: { arugula: 1 }, radius: 360 }
  - { heap: { lentil: 1 }, radius: 265 }
  - { scatter: { beet-wedge: 11, green-apple: 8 }, radius: 295 }
  - { scatter: { walnut: 10, arugula: 4 }, radius: 270 }
