backdrop: { color: olive, texture: planks }
napkin: { color: cream, pattern: windowpane }
vessel: { type: bowl, color: terracotta, finish: speckled }
props: [spoon, lime, cilantro]
layers:
  - { fill: coconut-broth }
  - {
      scatter: { chicken-slice: 10, mushroom: 10, tomato-half: 9 },
      radius: 320,
      immersion: 0.25,
      sear: 0.1,
    }
  - { scatter: { cilantro: 9 }, radius: 260 }
