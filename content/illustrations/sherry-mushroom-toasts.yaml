backdrop: { color: peach, texture: terrazzo }
napkin: { color: sand, pattern: ticking }
vessel: { type: board, color: slate, finish: plain, angle: 14 }
props: [garlic, herbs]
layers:
  - copies: [[-25, -165, -6], [25, 165, -4]]
    scale: 1.38
    group:
      - { place: toast, scale: 1.05 }
      - { pour: bean-mash, radius: [205, 100] }
      - { heap: { mushroom: 1 }, radius: [215, 108], scale: 0.85, sear: 0.4 }
      - {
          scatter: { parsley: 4, chopped-herbs: 30, chile-flake: 30 },
          radius: [200, 95],
          scale: 0.8,
        }
