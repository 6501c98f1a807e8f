backdrop: { color: forest, texture: linen }
napkin: { color: peach, pattern: windowpane }
vessel: { type: plate, color: denim, finish: speckled }
props: [fork, mustard]
layers:
  - { pour: mustard, at: [0, 120], radius: [300, 180] }
  - { heap: { carrot-coin: 1 }, at: [-135, -155], radius: [205, 150], angle: -35, scale: 1.25 }
  - { heap: { baby-potato: 1 }, at: [155, -140], radius: [195, 155], angle: 40 }
  - {
      row: pork-medallion,
      count: 4,
      at: [-200, 100],
      to: [200, 110],
      angle: 100,
      curve: -40,
      scale: 1.25,
      sear: 0.45,
    }
  - { scatter: { chopped-herbs: 50 }, radius: 300, scale: 0.7 }
