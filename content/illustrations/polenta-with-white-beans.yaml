backdrop: { color: lilac, texture: linen }
napkin: { color: olive, pattern: ticking }
vessel: { type: shallow-bowl, color: charcoal, finish: reactive }
props: [spoon, garlic, olive-oil]
layers:
  - { fill: corn-puree }
  - { pour: tomato, at: [35, 25], radius: 225 }
  - { scatter: { white-bean: 70, tomato-dice: 16 }, at: [35, 25], radius: 220, immersion: 0.1 }
  - { scatter: { wilted-spinach: 11 }, at: [35, 25], radius: 210, scale: 0.6 }
  - { splash: olive-oil, radius: 300 }
