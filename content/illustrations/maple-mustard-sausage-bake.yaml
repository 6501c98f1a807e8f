backdrop: { color: olive, texture: linen }
napkin: { color: cream, pattern: plain }
vessel: { type: sheet-pan, color: steel, finish: parchment, angle: 7 }
props: [fork, mustard]
layers:
  - { splash: amber-glaze }
  - {
      scatter: { sweet-potato-cube: 40, brussels-sprout: 34, red-apple: 13 },
      sear: 0.26,
      scale: 1.1,
    }
  - { row: sausage, count: 4, at: [-270, 20], to: [270, -20], angle: 65, fan: 30, scale: 1.15 }
  - { scatter: { flaky-salt: 40, black-pepper: 70 } }
