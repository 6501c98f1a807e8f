backdrop: { color: navy, texture: plaster }
napkin: { color: stone, pattern: plain }
vessel: { type: plate, color: white, finish: brushed }
props: [fork, parmesan]
layers:
  - { pour: corn-puree, radius: 325 }
  - { heap: { saffron-rice: 1 }, radius: 320 }
  - { scatter: { cut-asparagus: 14 }, radius: 240, sear: 0.25, scale: 1.1 }
  - { scatter: { shaved-cheese: 5, saffron: 24, black-pepper: 40 }, radius: 230 }
