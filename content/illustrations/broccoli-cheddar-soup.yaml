backdrop: { color: lilac, texture: tiles }
napkin: { color: forest, pattern: windowpane }
vessel: { type: bowl, color: navy, finish: banded }
props: [spoon, bread]
layers:
  - { fill: cheese-sauce }
  - { scatter: { chopped-herbs: 200 }, scale: 0.7, immersion: 0.6 }
  - { scatter: { broccoli: 34 }, scale: 0.55 }
  - { scatter: { broccoli: 6 }, radius: 170, scale: 0.65, immersion: 0.1 }
  - { scatter: { shredded-cheddar: 30, black-pepper: 60 }, radius: 200, immersion: 0 }
