backdrop: { color: navy, texture: terrazzo }
napkin: { color: butter, pattern: gingham }
vessel: { type: platter, color: terracotta, finish: plain, angle: -15 }
props: [fork, lemon]
layers:
  - { nest: vermicelli, radius: [395, 290], coat: amber-broth }
  - { scatter: { cabbage-shred: 22, carrot-shred: 30, snap-pea: 11 }, radius: [360, 260] }
  - { scatter: { chicken-strip: 12 }, radius: [330, 230], scale: 0.8, sear: 0.5 }
  - { row: lemon-wedge, count: 2, at: [250, 190], to: [335, 90], angle: -50 }
