backdrop: { color: mustard, texture: linen }
napkin: { color: denim, pattern: gingham }
vessel: { type: shallow-bowl, color: aqua, finish: reactive }
props: [chopsticks, garlic]
layers:
  - { fill: red-chile }
  - { heap: { rice: 1 }, at: [10, -215], radius: [235, 130] }
  - { heap: { eggplant-baton: 1 }, at: [0, 75], radius: [325, 245] }
  - {
      scatter: { edamame: 26, scallion: 22, chile-flake: 60, onion-dice: 14 },
      at: [0, 75],
      radius: [310, 230],
    }
