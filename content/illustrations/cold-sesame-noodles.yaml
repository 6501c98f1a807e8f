backdrop: { color: terracotta, texture: terrazzo }
napkin: { color: teal, pattern: ticking }
vessel: { type: bowl, color: charcoal, finish: reactive }
props: [chopsticks, chile-oil]
layers:
  - { nest: wheat-noodles, radius: 355, coat: peanut }
  - { heap: { cucumber-stick: 1 }, at: [140, -130], radius: [150, 110], angle: 40, spread: 14 }
  - { heap: { edamame: 1 }, at: [-170, 130], radius: 120 }
  - { pour: chile-oil, at: [10, 20], radius: 80 }
  - { scatter: { chile-flake: 50 }, at: [10, 20], radius: 90 }
  - { scatter: { sesame: 150, edamame: 10 }, radius: 310 }
