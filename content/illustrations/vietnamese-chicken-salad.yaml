backdrop: { color: butter, texture: linen }
napkin: { color: denim, pattern: ticking }
vessel: { type: plate, color: teal, finish: reactive }
props: [chopsticks, peanuts, lime]
layers:
  - { heap: { cabbage-shred: 6, carrot-shred: 3, red-cabbage-shred: 1 }, radius: 345 }
  - { scatter: { chicken-shred: 30, red-onion-sliver: 10 }, radius: 300 }
  - { scatter: { mint: 11, peanut: 36, chile-ring: 8 }, radius: 310 }
