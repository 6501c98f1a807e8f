backdrop: { color: sky, texture: tiles }
napkin: { color: red, pattern: ticking }
vessel: { type: shallow-bowl, color: white, finish: banded }
props: [spoon]
layers:
  - { fill: japanese-curry }
  - { heap: { short-rice: 1 }, at: [-165, -105], radius: [260, 175], angle: -57 }
  - {
      scatter: { chicken-chunk: 9, potato-cube: 8, carrot-coin: 11 },
      at: [115, 80],
      radius: [290, 195],
      angle: -57,
      scale: 1.1,
      immersion: 0.25,
      sear: 0.15,
    }
