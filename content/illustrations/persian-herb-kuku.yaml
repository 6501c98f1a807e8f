backdrop: { color: coral, texture: tiles }
napkin: { color: cream, pattern: plain }
vessel: { type: plate, color: white, finish: brushed }
props: [pita, dill]
layers:
  - {
      ring: tortilla-wedge,
      count: 6,
      radius: 185,
      angle: 10,
      turn: 180,
      color: 0x8aa63c,
      sear: 0.3,
      scale: 1.12,
    }
  - { scatter: { chopped-herbs: 150, scallion: 16 }, radius: 280 }
  - { place: dollop, scale: 1.3 }
  - { scatter: { cucumber-dice: 4 }, radius: 60, scale: 0.7 }
  - { scatter: { dill: 4 }, radius: 240 }
