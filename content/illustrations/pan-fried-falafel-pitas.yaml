backdrop: { color: plum, texture: tiles }
napkin: { color: sand, pattern: ticking }
vessel: { type: plate, color: aqua, finish: speckled }
props: [lemon, herbs]
layers:
  - { place: pita, scale: 1.65, sear: 0.15 }
  - { pour: tahini, radius: 225 }
  - { scatter: { cucumber-dice: 34, tomato-dice: 34 }, radius: 270, immersion: 0 }
  - { ring: falafel, count: 4, radius: 165, angle: 25, scale: 1.3, immersion: 0 }
  - { place: falafel-half, scale: 1.15, immersion: 0 }
  - { scatter: { parsley: 5, chopped-herbs: 30 }, radius: 260 }
