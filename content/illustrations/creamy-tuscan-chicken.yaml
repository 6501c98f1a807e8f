backdrop: { color: terracotta, texture: linen }
napkin: { color: cream, pattern: ticking }
vessel: { type: skillet, color: navy, finish: enamel, angle: 40 }
props: [bread, garlic]
layers:
  - { fill: cream }
  - { scatter: { white-bean: 60, wilted-spinach: 22, sun-dried-tomato: 24 } }
  - { ring: chicken-cutlet, count: 3, radius: 175, turn: 75, scale: 0.92, immersion: 0.1 }
  - { scatter: { sun-dried-tomato: 9, grated-cheese: 60, black-pepper: 50 }, radius: 290 }
