backdrop: { color: sky, texture: terrazzo }
napkin: { color: navy, pattern: ticking }
vessel: { type: skillet, color: white, finish: enamel, angle: -42 }
props: [dill, olive-oil]
layers:
  - { fill: tomato }
  - { scatter: { butter-bean: 80 }, immersion: 0.3, coat: brick-broth }
  - { scatter: { zucchini: 13 }, immersion: 0.1 }
  - { scatter: { kalamata: 12, dill: 11, black-pepper: 50 }, immersion: 0.1 }
