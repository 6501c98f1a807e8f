backdrop: { color: forest, texture: linen }
napkin: { color: butter, pattern: gingham }
vessel: { type: plate, color: denim, finish: speckled }
props: [fork, garlic]
layers:
  - { heap: { rice: 1 }, at: [-20, -190], radius: [255, 160] }
  - { pour: brown-butter, at: [0, 100], radius: [315, 215] }
  - { scatter: { snap-pea: 13 }, at: [0, 95], radius: [335, 225] }
  - { scatter: { shrimp: 11 }, at: [0, 90], radius: [320, 215], sear: 0.25, immersion: 0 }
  - { scatter: { garlic-slice: 20, scallion: 18 }, at: [0, 90], radius: [300, 200] }
  - { place: lime-wedge, at: [265, -140], angle: -120 }
