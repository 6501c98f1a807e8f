napkin: { color: lilac, pattern: windowpane, angle: 84, scale: 0.92 }
layers:
  - { place: blank-card, at: [-50, 0], angle: -11, scale: 1.35 }
  - { place: blank-card, at: [30, 10], angle: 4, scale: 1.35 }
  - { place: bookmark, at: [160, -45], angle: 4, scale: 1.1 }
  - { place: pencil, at: [-60, 90], angle: -24 }
  - { place: basil, at: [345, 140], angle: 40 }
