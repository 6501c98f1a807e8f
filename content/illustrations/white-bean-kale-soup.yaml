backdrop: { color: terracotta, texture: terrazzo }
napkin: { color: sand, pattern: windowpane }
vessel: { type: pot, color: cream, finish: enamel, angle: 34 }
props: [spoon, rosemary]
layers:
  - { fill: golden-broth }
  - { swirl: olive-oil }
  - { scatter: { white-bean: 110, kale: 22, sun-dried-tomato: 18 } }
  - { scatter: { chile-flake: 40, black-pepper: 50 } }
