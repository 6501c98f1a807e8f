backdrop: { color: stone, texture: linen }
napkin: { color: red, pattern: gingham }
vessel: { type: pot, color: forest, finish: enamel, angle: 34 }
props: [dill, yogurt]
layers:
  - { fill: tomato }
  - { heap: { ground-beef: 5, cabbage-square: 1 }, radius: 335, sear: 0.3 }
  - { scatter: { cabbage-square: 16 }, radius: 320, color: 0xecd490, sear: 0.3 }
  - { scatter: { red-rice: 240 }, radius: 330, color: 0xf8d0a0 }
  - { place: dollop, scale: 1.15 }
  - { scatter: { dill: 7 }, radius: 260 }
