backdrop: { color: sand, texture: tiles }
napkin: { color: denim, pattern: ticking }
vessel: { type: shallow-bowl, color: teal, finish: reactive }
props: [fork, garlic, chile-flakes]
layers:
  - { pour: golden-broth, radius: 325 }
  - { nest: linguine, radius: 325 }
  - { scatter: { clam-meat: 40 }, radius: 260, scale: 1.15 }
  - { scatter: { pea: 46, garlic-slice: 12 }, radius: 295 }
  - { scatter: { chopped-herbs: 50 }, radius: 270, scale: 0.6 }
