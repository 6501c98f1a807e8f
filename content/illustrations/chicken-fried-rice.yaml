backdrop: { color: butter, texture: tiles }
napkin: { color: red, pattern: gingham }
vessel: { type: bowl, color: teal, finish: reactive }
props: [chopsticks, scallions]
layers:
  - { heap: { rice: 1 }, radius: 355, color: 0xecc88a }
  - { scatter: { egg-curd: 13, chicken-chunk: 17 }, radius: 320, scale: 0.78 }
  - { scatter: { pea: 48, carrot-dice: 30, scallion: 26 }, radius: 330 }
