backdrop: { color: teal, texture: linen }
napkin: { color: mustard, pattern: windowpane }
vessel: { type: shallow-bowl, color: white, finish: brushed }
props: [spoon, olive-oil, herbs]
layers:
  - { heap: { basmati: 1 }, radius: 320, color: 0xfadc9c, scale: 1.25 }
  - { scatter: { lentil: 170 }, radius: 305, color: 0xb87434, scale: 1.25 }
  - {
      heap: { red-pepper-strip: 1 },
      at: [165, 165],
      radius: [185, 90],
      angle: -45,
      spread: 25,
      scale: 1.1,
    }
  - {
      heap: { browned-onion: 1 },
      at: [-45, -45],
      radius: 190,
      color: 0xc87428,
      sear: 0.55,
      scale: 1.3,
    }
  - { scatter: { leek: 9 }, at: [-45, -45], radius: 170, color: 0xf0b050, sear: 0.5, scale: 1.4 }
  - { scatter: { chopped-herbs: 46 }, radius: 290, scale: 1.1 }
