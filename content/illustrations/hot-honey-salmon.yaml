backdrop: { color: denim, texture: linen }
napkin: { color: butter, pattern: gingham }
vessel: { type: sheet-pan, color: steel, finish: parchment, angle: -6 }
props: [lemon, chile-flakes]
layers:
  - { splash: amber-glaze }
  - { scatter: { green-bean: 110 }, spread: 25, sear: 0.25 }
  - { row: polenta-round, count: 7, at: [-330, 245], to: [330, 245] }
  - {
      row: salmon-fillet,
      count: 4,
      at: [-290, -60],
      to: [290, -50],
      angle: 95,
      scale: 0.92,
      sear: 0.5,
    }
  - { scatter: { chile-flake: 90, flaky-salt: 30 } }
  - { scatter: { lemon-wedge: 2 }, at: [0, 170], radius: [400, 60] }
