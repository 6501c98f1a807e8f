backdrop: { color: navy, texture: linen }
napkin: { color: butter, pattern: gingham }
vessel: { type: plate, color: sage, finish: plain }
props: [fork, lemon]
layers:
  - { heap: { rice: 1 }, at: [-135, -185], radius: [165, 115], angle: -30 }
  - { heap: { green-bean: 1 }, at: [90, 205], radius: [215, 90], angle: -24, spread: 12 }
  - { pour: brown-butter, at: [5, 5], radius: [310, 130], angle: -24 }
  - { place: thin-fillet, at: [5, 0], angle: -24, scale: 1.2, sear: 0.45 }
  - { scatter: { sliced-almond: 30 }, radius: [240, 80], angle: -24, sear: 0.5 }
  - { scatter: { chopped-herbs: 44 }, radius: [270, 110], angle: -24 }
  - { place: lemon-wedge, at: [115, -240], angle: 195 }
