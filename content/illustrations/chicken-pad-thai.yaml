backdrop: { color: forest, texture: terrazzo }
napkin: { color: mustard, pattern: plain }
vessel: { type: plate, color: sky, finish: reactive }
props: [fork, lime, peanuts]
layers:
  - { nest: fettuccine, radius: 330, coat: teriyaki }
  - { scatter: { chicken-slice: 10, egg-curd: 8 }, radius: 280, scale: 0.88, sear: 0.4 }
  - { scatter: { bean-sprout: 26, scallion-length: 12 }, radius: 290, scale: 0.85 }
  - { heap: { crushed-peanut: 1 }, at: [-190, 190], radius: 80 }
  - { scatter: { crushed-peanut: 80 }, radius: 250 }
  - { place: lime-wedge, at: [220, 205], angle: -45 }
