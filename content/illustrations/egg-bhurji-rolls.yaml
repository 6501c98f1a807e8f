backdrop: { color: olive, texture: terrazzo }
napkin: { color: blush, pattern: plain }
vessel: { type: plate, color: sky, finish: speckled }
props: [fork, lime]
layers:
  - { heap: { egg-curd: 1 }, at: [-65, 55], radius: [290, 255], angle: 50, scale: 0.8 }
  - {
      scatter:
        { tomato-dice: 20, red-onion-dice: 24, scallion: 10, chopped-herbs: 50, cilantro: 5 },
      at: [-65, 55],
      radius: [280, 245],
      angle: 50,
    }
  - { place: cut-bun, at: [85, -230], scale: 0.72, sear: 0.5 }
  - { place: bun, at: [240, -60], scale: 0.8 }
  - { place: lime-wedge, at: [215, 215], angle: -45 }
