backdrop: { color: olive, texture: plaster }
napkin: { color: navy, pattern: gingham }
vessel: { type: bowl, color: navy, finish: reactive }
props: [spoon, lemon, dill]
layers:
  - { fill: lemon-butter }
  - { scatter: { rice: 260 }, immersion: 0.3 }
  - { scatter: { chicken-shred: 28 }, radius: 270, immersion: 0.2, sear: 0.15 }
  - { row: lemon-slice, count: 2, at: [140, -190], to: [215, -110] }
  - { scatter: { dill: 9, scallion: 12, black-pepper: 100 }, radius: 290 }
