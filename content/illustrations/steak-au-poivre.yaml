backdrop: { color: red, texture: planks }
napkin: { color: cream, pattern: plain }
vessel: { type: plate, color: white, finish: enamel }
props: [fork, mustard]
layers:
  - { heap: { green-bean: 1 }, at: [-135, -195], radius: [225, 115], angle: -30, spread: 12 }
  - { heap: { baby-potato: 1 }, at: [180, -155], radius: [175, 135], angle: 40 }
  - { pour: gravy, at: [0, 115], radius: [320, 210] }
  - {
      row: steak-slice,
      count: 7,
      at: [-200, 115],
      to: [200, 105],
      angle: 100,
      fan: 24,
      scale: 1.02,
      immersion: 0,
    }
  - { scatter: { black-pepper: 130 }, at: [0, 115], radius: [290, 190], scale: 1.6 }
