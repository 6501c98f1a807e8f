backdrop: { color: coral, texture: linen }
napkin: { color: navy, pattern: gingham }
vessel: { type: skillet, color: teal, finish: enamel, angle: 35 }
props: [spoon]
layers:
  - { fill: cream }
  - { heap: { egg-noodle: 1 }, radius: 340, coat: cream }
  - { scatter: { tuna: 15, pea: 70 } }
  - { scatter: { tortilla-chip: 26 }, radius: 250, scale: 0.4, color: 0xf2c860 }
  - { scatter: { black-pepper: 60 } }
