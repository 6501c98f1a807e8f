backdrop: { color: sky, texture: plaster }
napkin: { color: denim, pattern: ticking }
vessel: { type: plate, color: navy, finish: reactive }
props: [lemon, yogurt]
layers:
  - { place: pita, scale: 1.68, sear: 0.15 }
  - { pour: yogurt, radius: [235, 190], angle: -35 }
  - { scatter: { tomato-wedge: 5, cucumber: 4 }, at: [-95, -135], radius: [230, 90], angle: -35 }
  - { scatter: { tomato-wedge: 3, cucumber: 3 }, at: [105, 145], radius: [210, 80], angle: -35 }
  - { heap: { grilled-chicken: 1 }, radius: [300, 125], angle: -35, sear: 0.5, scale: 1.1 }
  - { scatter: { red-onion-sliver: 14, chopped-herbs: 40 }, radius: 260 }
