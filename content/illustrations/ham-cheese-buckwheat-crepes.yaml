backdrop: { color: sage, texture: linen }
napkin: { color: navy, pattern: ticking }
vessel: { type: plate, color: white, finish: banded }
props: [fork, mustard]
layers:
  - { heap: { arugula: 1 }, at: [170, 185], radius: [190, 100], angle: -45, scale: 0.85 }
  - { place: galette, at: [-40, -45], angle: 42, scale: 1.02 }
  - { scatter: { prosciutto: 9 }, at: [-40, -45], radius: 135, color: 0xeea49c }
  - { place: baked-egg, at: [-40, -45], scale: 0.9 }
