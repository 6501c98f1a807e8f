backdrop: { color: mustard, texture: linen }
napkin: { color: forest, pattern: windowpane }
vessel: { type: plate, color: cream, finish: banded }
props: [fork, lime]
layers:
  - {
      heap: { mango: 4, cucumber-dice: 3, black-bean: 5 },
      at: [140, 110],
      radius: [290, 195],
      angle: -52,
    }
  - { splash: brown-sauce, at: [-110, -90], radius: 240 }
  - { row: pork-chop, count: 2, at: [-195, 30], to: [-30, -170], angle: 30, scale: 1.1 }
  - { scatter: { scallion: 20 }, radius: 330 }
  - { place: lime-wedge, at: [-120, 285], angle: 20 }
