backdrop: { color: coral, texture: linen }
napkin: { color: teal, pattern: ticking }
vessel: { type: shallow-bowl, color: teal, finish: reactive }
props: [spoon, cilantro]
layers:
  - { ring: tortilla-chip, count: 17, radius: 325, scale: 1.1 }
  - { heap: { black-eyed-pea: 5, black-bean: 4, corn: 7, red-pepper-dice: 3 }, radius: 295 }
  - { scatter: { avocado-dice: 14 }, radius: 260 }
  - { scatter: { cilantro: 7, scallion: 12, jalapeno: 3 }, radius: 250 }
