backdrop: { color: plum, texture: planks }
napkin: { color: mustard, pattern: ticking }
vessel: { type: bowl, color: terracotta, finish: reactive }
props: [spoon, garlic]
layers:
  - { fill: coconut-broth }
  - { scatter: { potato-coin: 16, kale: 15 }, sear: 0 }
  - { scatter: { ground-pork: 38 }, sear: 0.9, immersion: 0.15 }
