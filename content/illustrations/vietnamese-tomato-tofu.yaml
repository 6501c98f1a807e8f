backdrop: { color: sky, texture: plaster }
napkin: { color: forest, pattern: gingham }
vessel: { type: shallow-bowl, color: navy, finish: plain }
props: [chopsticks, tomatoes, scallions]
layers:
  - { fill: tomato }
  - { heap: { rice: 1 }, at: [175, 135], radius: [215, 145], angle: -52 }
  - { scatter: { tomato-dice: 30 }, at: [-65, -50], radius: [300, 235], angle: -52, immersion: 0.3 }
  - {
      scatter: { fried-tofu: 14 },
      at: [-65, -50],
      radius: [295, 225],
      angle: -52,
      scale: 1.1,
      immersion: 0.15,
    }
  - { scatter: { scallion: 40 }, at: [-55, -45], radius: 250 }
