backdrop: { color: plum, texture: linen }
napkin: { color: sand, pattern: windowpane }
vessel: { type: shallow-bowl, color: sky, finish: reactive }
props: [fork, herbs]
layers:
  - { heap: { egg-noodle: 1 }, radius: 345 }
  - { pour: gravy, at: [15, 10], radius: 235 }
  - { scatter: { beef-strip: 9, mushroom: 9 }, at: [15, 10], radius: 245, immersion: 0.1 }
  - { scatter: { chopped-herbs: 70, parsley: 3 }, radius: 260 }
