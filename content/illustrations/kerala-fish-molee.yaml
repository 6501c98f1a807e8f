backdrop: { color: terracotta, texture: tiles }
napkin: { color: cream, pattern: plain }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: -35 }
props: [spoon, lime]
layers:
  - { fill: yellow-curry }
  - {
      scatter: { cut-green-bean: 28, browned-onion: 14, tomato-wedge: 10 },
      radius: 360,
      immersion: 0.25,
      sear: 0,
    }
  - {
      scatter: { fish-chunk: 8 },
      radius: 335,
      scale: 1.35,
      color: 0xfceab8,
      immersion: 0.3,
      sear: 0.1,
    }
  - { scatter: { ginger-sliver: 14, black-pepper: 110 }, radius: 310 }
