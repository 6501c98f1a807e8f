napkin: { color: butter, pattern: gingham, angle: 95, scale: 0.92 }
layers:
  - { place: checklist, angle: -5 }
  - { row: roasted-carrot, count: 2, at: [-320, 70], to: [-250, 90], angle: 100, sear: 0 }
  - { scatter: { parsley: 4 }, at: [-265, -100], radius: 60 }
  - { place: lemon-half, at: [290, -130] }
  - { place: garlic-bulb, at: [360, 20] }
  - { scatter: { cherry-tomato: 3 }, at: [300, 165], radius: [100, 60] }
  - { place: pencil, at: [150, 70], angle: 112, scale: 0.85 }
