napkin: { color: blush, pattern: windowpane, angle: 95, scale: 0.92 }
layers:
  - copies: [[0, 0, -8]]
    scale: 1.08
    group:
      - { place: gift-box }
      - { place: bookmark, at: [-48, 72], angle: 34, scale: 0.72, color: 0xf5dc8c }
      - { place: bookmark, at: [48, 72], angle: -34, scale: 0.72, color: 0xf5dc8c }
      - { place: ribbon-loop, at: [-80, -36], angle: 24 }
      - { place: ribbon-loop, at: [80, -36], angle: 156 }
      - { place: butter-pat, scale: 0.75, color: 0xf5dc8c }
  - { place: wooden-spoon, at: [325, 0], angle: -78 }
  - { place: lemon-half, at: [-325, 110] }
  - { scatter: { mint: 2 }, at: [-335, -40], radius: 70, scale: 1.1 }
