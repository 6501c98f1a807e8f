backdrop: { color: forest, texture: plaster }
napkin: { color: red, pattern: ticking }
vessel: { type: shallow-bowl, color: sky, finish: speckled }
props: [fork, dill]
layers:
  - { heap: { egg-noodle: 1 }, radius: 345 }
  - { scatter: { browned-onion: 60 }, radius: 335, scale: 1.2, sear: 0.5 }
  - { place: dollop, scale: 1.2 }
  - { scatter: { dill: 10, black-pepper: 110, cumin-seed: 26 }, radius: 300 }
