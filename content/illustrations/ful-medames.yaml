backdrop: { color: sky, texture: terrazzo }
napkin: { color: mustard, pattern: plain }
vessel: { type: shallow-bowl, color: white, finish: scalloped }
props: [pita, lemon]
layers:
  - { pour: stewed-beans, radius: 330 }
  - { scatter: { fava-bean: 120 }, radius: 330, immersion: 0.25 }
  - { splash: olive-oil, radius: 330 }
  - { drizzle: tahini, radius: [280, 260], angle: 20 }
  - { heap: { tomato-dice: 1 }, radius: 145 }
  - { scatter: { parsley: 9, jalapeno: 5, chopped-herbs: 50 }, radius: 270 }
