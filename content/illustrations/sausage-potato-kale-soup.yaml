backdrop: { color: plum, texture: planks }
napkin: { color: mustard, pattern: ticking }
vessel: { type: bowl, color: terracotta, finish: reactive }
props: [spoon, garlic]
layers:
  - { fill: coconut-broth }
  - { splash: olive-oil }
  - { scatter: { potato-coin: 24, kale: 20 }, sear: 0 }
  - { scatter: { ground-pork: 44 }, scale: 1.35, sear: 0.5, immersion: 0.1 }
