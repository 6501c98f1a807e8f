napkin: { color: aqua, pattern: plain, angle: 84, scale: 0.92 }
layers:
  - { place: recipe-card, at: [-310, 70], angle: -18, scale: 0.8, color: 0x4c9448 }
  - { place: recipe-card, at: [-190, -10], angle: -8, scale: 0.8, color: 0xe6b040 }
  - { place: recipe-card, at: [-50, -50], angle: 4, scale: 0.8 }
  - { place: mobile-device, at: [240, 0], angle: 7 }
  - copies: [[250, -80, 0]]
    scale: 0.46
    group:
      - { place: rimmed-plate, color: 0x35797a }
      - { heap: { broccoli: 1 }, at: [0, -75], radius: [140, 80], scale: 0.7 }
      - { place: salmon-fillet, at: [0, 55], scale: 0.75 }
      - { place: lemon-slice, at: [70, 50], scale: 0.7 }
