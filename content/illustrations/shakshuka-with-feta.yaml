backdrop: { color: sand, texture: tiles }
napkin: { color: denim, pattern: windowpane }
vessel: { type: skillet, color: charcoal, finish: plain, angle: 42 }
props: [pita, herbs]
layers:
  - { fill: tomato }
  - { scatter: { red-pepper-strip: 20, tomato-dice: 30, browned-onion: 12 }, immersion: 0.6 }
  - { scatter: { crumbled-cheese: 60, parsley: 22 }, immersion: 0.1 }
  - { ring: baked-egg, count: 5, radius: 220, angle: 20, immersion: 0.3 }
  - { scatter: { chopped-herbs: 60 } }
  - { scatter: { black-pepper: 90, chile-flake: 30 } }
