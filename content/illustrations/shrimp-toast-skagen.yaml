backdrop: { color: navy, texture: terrazzo }
napkin: { color: denim, pattern: plain }
vessel: { type: plate, color: sky, finish: reactive }
props: [dill, lemon]
layers:
  - copies: [[-50, -135, -18], [10, 135, -18]]
    group:
      - { place: toast, scale: 1.08 }
      - { pour: cream, radius: [215, 108] }
      - { scatter: { shrimp: 13 }, radius: [235, 120], scale: 0.72, immersion: 0.1 }
      - { scatter: { dill: 3, black-pepper: 26 }, radius: [190, 90] }
  - { row: cucumber, count: 3, at: [-305, 70], to: [-255, 190], scale: 0.85 }
  - { row: radish, count: 3, at: [250, -170], to: [315, -50] }
  - { place: lemon-wedge, at: [290, 130], angle: -65, scale: 0.85 }
