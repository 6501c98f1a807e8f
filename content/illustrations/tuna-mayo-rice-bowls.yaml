backdrop: { color: blush, texture: terrazzo }
napkin: { color: teal, pattern: gingham }
vessel: { type: bowl, color: denim, finish: reactive }
props: [chopsticks, soy]
layers:
  - { heap: { short-rice: 1 }, radius: 355 }
  - { heap: { edamame: 1 }, at: [-190, -105], radius: [180, 115], angle: -60 }
  - { heap: { corn: 1 }, at: [110, -200], radius: [165, 110], angle: 28 }
  - { heap: { tuna: 1 }, at: [45, 85], radius: 195, scale: 0.85 }
  - { drizzle: mayonnaise, at: [45, 85], radius: 160, angle: 30 }
  - { scatter: { nori: 20 }, at: [45, 85], radius: 130 }
