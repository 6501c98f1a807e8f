backdrop: { color: lilac, texture: linen }
napkin: { color: olive, pattern: ticking }
vessel: { type: platter, color: teal, finish: reactive, angle: 12 }
props: [spoon, yogurt]
layers:
  - { heap: { basmati: 1 }, at: [-75, 0], radius: [345, 305], color: 0xfae0a8, scale: 1.25 }
  - { scatter: { ground-beef: 30 }, at: [-75, 0], radius: [300, 260], scale: 0.8 }
  - { heap: { ground-beef: 1 }, at: [-85, 0], radius: [215, 180], scale: 1.15 }
  - { scatter: { sliced-almond: 20 }, at: [-85, 0], radius: [200, 165], scale: 1.2 }
  - { row: cucumber, count: 4, at: [215, -225], to: [355, -25], curve: 25, scale: 1.2 }
  - { place: dollop, at: [275, 135], scale: 1.4 }
