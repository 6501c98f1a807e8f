backdrop: { color: blush, texture: linen }
napkin: { color: forest, pattern: ticking }
vessel: { type: plate, color: white, finish: scalloped }
props: [fork, bread]
layers:
  - { scatter: { green-bean: 26 }, at: [-90, -205], radius: [220, 110], angle: -22, spread: 16 }
  - { place: breaded-cutlet, at: [40, 90], angle: -22, scale: 1.55, topping: tomato }
  - { row: melted-mozzarella, count: 3, at: [-70, 130], to: [150, 45], scale: 1.1 }
  - { scatter: { grated-cheese: 50 }, at: [40, 90], radius: [240, 150] }
