napkin: { color: sky, pattern: plain, angle: 92, scale: 1.08 }
layers:
  - { ring: carrot-shred, count: 10, at: [-255, -140], radius: 85, scale: 0.42 }
  - { place: lemon-slice, at: [-255, -140], scale: 0.8 }
  - { place: bread-slice, at: [0, 85], scale: 0.88 }
  - { place: luncheon-meat, at: [-58, 140], angle: 90, scale: 0.76, color: 0xfec93c, sear: 0 }
  - { place: lingonberry, at: [-32, 145], scale: 0.8 }
  - { place: cucumber, at: [68, 55], scale: 0.9 }
  - { place: tofu-slab, at: [100, -165], angle: 90, scale: 0.7 }
  - { place: toast-triangle, at: [0, -160], angle: -90, scale: 0.92, coat: ketchup }
  - { place: broccoli, at: [270, 115], angle: -90, scale: 1.55 }
  - { place: broccoli, at: [-250, 160], angle: -90 }
  - { row: pea, count: 19, at: [-330, 232], to: [330, 245], scale: 1.25 }
