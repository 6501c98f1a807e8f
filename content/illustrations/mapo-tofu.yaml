backdrop: { color: sage, texture: linen }
napkin: { color: charcoal, pattern: ticking }
vessel: { type: bowl, color: white, finish: brushed }
props: [chopsticks, chiles]
layers:
  - { fill: chile-oil }
  - { scatter: { ground-pork: 80 }, coat: red-chile, scale: 0.85 }
  - { heap: { rice: 1 }, at: [-180, 140], radius: [205, 145], angle: 52 }
  - {
      scatter: { tofu-cube: 25 },
      at: [65, -50],
      radius: [305, 250],
      angle: 52,
      immersion: 0.6,
      scale: 1.12,
      color: 0xfdeccc,
    }
  - { splash: chile-oil, at: [65, -50], radius: [290, 220], angle: 52 }
  - {
      scatter: { ground-pork: 20 },
      at: [65, -50],
      radius: [270, 220],
      angle: 52,
      coat: red-chile,
      scale: 0.7,
    }
  - { scatter: { scallion: 28, chile-flake: 70 }, at: [55, -45], radius: 270 }
