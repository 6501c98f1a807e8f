backdrop: { color: coral, texture: linen }
napkin: { color: navy, pattern: gingham }
vessel: { type: skillet, color: teal, finish: enamel, angle: 35 }
props: [spoon]
layers:
  - { fill: cream }
  - { heap: { egg-noodle: 1 }, radius: 340, coat: lemon-butter, scale: 1.25 }
  - { scatter: { tuna: 11 }, radius: 310, color: 0xeabc90, scale: 1.3 }
  - { scatter: { pea: 44 }, scale: 1.3 }
  - { scatter: { tortilla-chip: 12 }, radius: 250, scale: 0.55, color: 0xf8c850, sear: 0.3 }
  - { scatter: { black-pepper: 60 } }
