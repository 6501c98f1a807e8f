backdrop: { color: aqua, texture: planks }
napkin: { color: navy, pattern: plain }
vessel: { type: shallow-bowl, color: white, finish: enamel }
props: [fork, garlic]
layers:
  - { pour: tomato, radius: 315 }
  - { heap: { penne: 1 }, radius: 350, coat: tomato }
  - { scatter: { tuna: 12, kalamata: 13, caper: 22 }, radius: 320 }
  - { scatter: { parsley: 6, chopped-herbs: 60 }, radius: 300 }
