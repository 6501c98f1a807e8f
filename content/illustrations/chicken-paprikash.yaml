backdrop: { color: forest, texture: linen }
napkin: { color: red, pattern: windowpane }
vessel: { type: shallow-bowl, color: white, finish: banded }
props: [fork, herbs]
layers:
  - { heap: { egg-noodle: 1 }, radius: 355 }
  - { pour: tomato-cream, at: [35, 30], radius: 255 }
  - { scatter: { red-pepper-strip: 9 }, at: [35, 30], radius: 250 }
  - { scatter: { chicken-chunk: 11 }, at: [35, 30], radius: 245, scale: 1.1, immersion: 0.05 }
  - { place: dollop, at: [30, 10], scale: 0.9 }
  - { scatter: { chopped-herbs: 70, chile-flake: 30 }, radius: 300 }
