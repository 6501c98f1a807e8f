backdrop: { color: terracotta, texture: tiles }
napkin: { color: cream, pattern: plain }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: -35 }
props: [spoon, lime]
layers:
  - { fill: yellow-curry }
  - {
      scatter: { cut-green-bean: 20, browned-onion: 12, tomato-wedge: 7 },
      radius: 320,
      immersion: 0.25,
      sear: 0,
    }
  - { scatter: { fish-chunk: 8 }, radius: 285, scale: 1.35, immersion: 0.2, sear: 0 }
  - { scatter: { ginger-sliver: 14, black-pepper: 110 }, radius: 310 }
