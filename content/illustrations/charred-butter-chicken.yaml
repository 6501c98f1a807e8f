backdrop: { color: teal, texture: planks }
napkin: { color: mustard, pattern: ticking }
vessel: { type: bowl, color: navy, finish: speckled }
props: [naan, cilantro]
layers:
  - { fill: tomato-cream }
  - { swirl: cream }
  - {
      scatter: { chicken-chunk: 19 },
      radius: 335,
      scale: 1.3,
      color: 0xfcc470,
      sear: 0.6,
      immersion: 0.35,
    }
  - { scatter: { cilantro: 8, chopped-herbs: 30 }, radius: 280 }
