backdrop: { color: sky, texture: linen }
napkin: { color: terracotta, pattern: windowpane }
vessel: { type: shallow-bowl, color: teal, finish: scalloped }
props: [spoon, olive-oil]
layers:
  - { heap: { basmati: 1 }, radius: 330, color: 0xe6cc9c }
  - { scatter: { lentil: 480 }, radius: 320 }
  - { heap: { browned-onion: 1 }, at: [-35, -35], radius: 175, sear: 0.5 }
  - { heap: { red-pepper-dice: 1 }, at: [175, 170], radius: [140, 80], angle: -45 }
  - { scatter: { chopped-herbs: 24 }, at: [175, 170], radius: [130, 70], angle: -45, scale: 0.7 }
