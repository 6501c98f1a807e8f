backdrop: { color: blush, texture: planks }
napkin: { color: forest, pattern: gingham }
vessel: { type: pot, color: teal, finish: plain, angle: 35 }
props: [spoon, scallions]
layers:
  - { heap: { red-rice: 1 }, radius: 372 }
  - { scatter: { chicken-chunk: 12 }, scale: 0.85 }
  - { scatter: { sausage-coin: 17, green-pepper-dice: 26, celery: 10 } }
  - { scatter: { scallion: 34 } }
