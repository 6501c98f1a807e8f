backdrop: { color: denim, texture: terrazzo }
napkin: { color: butter, pattern: ticking }
vessel: { type: plate, color: white, finish: banded }
props: [fork]
layers:
  - { heap: { pea: 1, corn: 1 }, at: [-115, -185], radius: [210, 130], angle: -28 }
  - { row: crab-cake, count: 2, at: [-135, 145], to: [150, 95], scale: 1.18 }
  - { place: dollop, at: [195, -150] }
  - { scatter: { chopped-herbs: 18 }, at: [195, -150], radius: 55, color: 0x7c9238 }
