backdrop: { color: mustard, texture: plaster }
napkin: { color: navy, pattern: ticking }
vessel: { type: plate, color: slate, finish: reactive }
props: [chopsticks, scallions]
layers:
  - { nest: udon, radius: 325, coat: brown-sauce }
  - { scatter: { cabbage-shred: 24, carrot-shred: 22, shiitake: 15 }, radius: 325, scale: 1.15 }
  - { heap: { pickled-ginger: 1 }, at: [190, 190], radius: 78 }
  - { scatter: { nori: 6, scallion: 26 }, radius: 240 }
