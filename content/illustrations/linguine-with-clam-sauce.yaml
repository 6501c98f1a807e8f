backdrop: { color: sand, texture: tiles }
napkin: { color: denim, pattern: ticking }
vessel: { type: shallow-bowl, color: navy, finish: reactive }
props: [fork, garlic, chile-flakes]
layers:
  - { pour: golden-broth, radius: 325 }
  - { nest: linguine, radius: 325 }
  - { scatter: { clam-meat: 22 }, radius: 230, scale: 1.5, color: 0xecc890, sear: 0.3 }
  - { scatter: { pea: 34, garlic-slice: 10 }, radius: 295, scale: 1.25 }
  - { scatter: { chopped-herbs: 30, chile-flake: 50 }, radius: 270 }
