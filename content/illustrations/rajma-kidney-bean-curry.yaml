backdrop: { color: butter, texture: linen }
napkin: { color: teal, pattern: windowpane }
vessel: { type: shallow-bowl, color: steel, finish: brushed }
props: [spoon, garlic]
layers:
  - { fill: meat-sauce }
  - { scatter: { kidney-bean: 130 }, radius: 335, scale: 1.2, immersion: 0.15 }
  - { heap: { basmati: 1 }, at: [150, -125], radius: [245, 170], angle: 50 }
  - { scatter: { cumin-seed: 40 }, at: [-70, 70], radius: 220 }
