backdrop: { color: lilac, texture: linen }
napkin: { color: mustard, pattern: ticking }
vessel: { type: skillet, color: cream, finish: enamel, angle: 44 }
props: [spoon, olives]
layers:
  - { fill: tomato }
  - { scatter: { fennel: 30, white-bean: 46 } }
  - { ring: cod-fillet, count: 4, radius: 185, turn: 75, scale: 0.92, sear: 0.18 }
  - { scatter: { kalamata: 14 }, immersion: 0.1 }
  - { scatter: { dill: 8 }, radius: 300 }
  - { scatter: { zest: 40 }, radius: 290, color: 0xfb9a24 }
