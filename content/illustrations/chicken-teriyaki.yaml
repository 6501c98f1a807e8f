backdrop: { color: sky, texture: planks }
napkin: { color: navy, pattern: ticking }
vessel: { type: plate, color: charcoal, finish: speckled }
props: [chopsticks, sesame]
layers:
  - { heap: { short-rice: 1 }, at: [-130, -160], radius: [225, 165], angle: -35 }
  - { heap: { broccoli: 1 }, at: [200, -120], radius: [175, 125], angle: 60, scale: 0.95 }
  - { pour: teriyaki, at: [0, 135], radius: [305, 170], angle: -8 }
  - {
      row: chicken-breast-slice,
      count: 7,
      at: [-220, 145],
      to: [215, 105],
      angle: 98,
      scale: 1.1,
      sear: 0.5,
    }
  - { drizzle: teriyaki, at: [0, 125], radius: [240, 45], angle: -6 }
  - { scatter: { sesame: 90 }, at: [0, 125], radius: [260, 110] }
