backdrop: { color: sky, texture: planks }
napkin: { color: red, pattern: gingham }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: -44 }
props: [fork, herbs]
layers:
  - { fill: cheese-sauce }
  - { heap: { spaetzle: 1 }, radius: 355 }
  - { heap: { browned-onion: 1 }, radius: 150, sear: 0.4 }
  - { scatter: { chive: 110, black-pepper: 50 }, radius: 310 }
