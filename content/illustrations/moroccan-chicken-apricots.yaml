backdrop: { color: teal, texture: tiles }
napkin: { color: plum, pattern: windowpane }
vessel: { type: shallow-bowl, color: navy, finish: banded }
props: [spoon, lemon]
layers:
  - { heap: { rice: 1 }, radius: 335 }
  - { pour: golden-broth, at: [25, 20], radius: 255 }
  - { scatter: { carrot-coin: 22, browned-onion: 20 }, at: [25, 20], radius: 265, immersion: 0 }
  - { row: chicken-thigh, count: 2, at: [70, -100], to: [-30, 125], angle: 25, sear: 0.7 }
  - { ring: dried-apricot, count: 8, at: [20, 15], radius: 235, scale: 1.1, immersion: 0 }
  - { scatter: { sliced-almond: 20 }, radius: 250 }
