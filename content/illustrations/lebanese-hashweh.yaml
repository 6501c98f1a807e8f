backdrop: { color: lilac, texture: linen }
napkin: { color: olive, pattern: ticking }
vessel: { type: platter, color: forest, finish: reactive, angle: 12 }
props: [yogurt, spoon]
layers:
  - { heap: { basmati: 1 }, at: [-45, 0], radius: [360, 295], color: 0xecd4a4 }
  - { scatter: { ground-beef: 120 }, at: [-45, 0], radius: [335, 270], scale: 0.8 }
  - { scatter: { pine-nut: 60 }, at: [-45, 0], radius: [240, 190], scale: 1.3, sear: 0.3 }
  - { pour: yogurt, at: [310, 30], radius: [100, 160] }
  - { scatter: { cucumber-dice: 14 }, at: [310, 30], radius: [80, 140], immersion: 0.1 }
