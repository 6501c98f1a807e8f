backdrop: { color: butter, texture: plaster }
napkin: { color: red, pattern: gingham }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: 40 }
props: [yogurt, lime]
layers:
  - {
      heap: { red-pepper-strip: 5, onion-petal: 2, browned-onion: 2 },
      radius: 345,
      sear: 0.35,
      scale: 1.15,
    }
  - { scatter: { chicken-strip: 17 }, radius: 300, sear: 0.6, scale: 1.15, spread: 40, angle: -35 }
  - { scatter: { red-pepper-strip: 6, browned-onion: 6 }, radius: 280, sear: 0.3 }
  - {
      row: folded-tortilla,
      count: 2,
      at: [-215, -215],
      to: [-165, -185],
      angle: 135,
      color: 0xfdf0d0,
    }
  - { row: lime-wedge, count: 2, at: [150, 240], to: [240, 150], angle: -45 }
