backdrop: { color: navy, texture: tiles }
napkin: { color: mustard, pattern: ticking }
vessel: { type: bowl, color: aqua, finish: plain }
props: [spoon, garlic]
layers:
  - { heap: { rice: 3, lentil: 2 }, radius: 335 }
  - { scatter: { macaroni: 85 }, radius: 325 }
  - { pour: tomato, radius: 205 }
  - { scatter: { chickpea: 40 }, radius: 260, immersion: 0 }
  - { heap: { browned-onion: 1 }, radius: 105, scale: 0.75, sear: 0.4 }
