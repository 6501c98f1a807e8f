backdrop: { color: butter, texture: tiles }
napkin: { color: forest, pattern: windowpane }
vessel: { type: platter, color: white, finish: banded, angle: -26 }
props: [rosemary, parmesan]
layers:
  - { heap: { arugula: 1 }, radius: [425, 325] }
  - { scatter: { white-bean: 40, tomato-half: 18 }, radius: [420, 320] }
  - {
      row: steak-slice,
      count: 8,
      at: [-250, 0],
      to: [250, 0],
      angle: 95,
      fan: 30,
      curve: 25,
      scale: 1.1,
    }
  - { scatter: { shaved-cheese: 8 }, radius: [370, 270], scale: 0.85 }
  - { drizzle: balsamic, at: [0, 190], radius: [220, 50] }
  - { scatter: { flaky-salt: 30, black-pepper: 40 }, radius: [280, 130] }
