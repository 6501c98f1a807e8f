backdrop: { color: peach, texture: planks }
napkin: { color: terracotta, pattern: gingham }
vessel: { type: shallow-bowl, color: cream, finish: speckled }
props: [fork, basil, parmesan]
layers:
  - { pour: green-herb, radius: 310 }
  - { heap: { gnocchi: 1 }, radius: 340, scale: 1.1, coat: salsa-verde }
  - { splash: green-herb, radius: 300 }
  - { scatter: { chopped-herbs: 200 }, radius: 320, scale: 0.6 }
  - { scatter: { cut-green-bean: 17 }, radius: 320 }
  - { scatter: { pine-nut: 40, shaved-cheese: 5, basil: 3 }, radius: 280 }
