backdrop: { color: denim, texture: plaster }
napkin: { color: butter, pattern: windowpane }
vessel: { type: sheet-pan, color: steel, finish: parchment, angle: -6 }
props: [fork, ketchup]
layers:
  - {
      scatter: { green-bean: 50 },
      at: [255, 0],
      radius: [310, 150],
      angle: 90,
      spread: 30,
      sear: 0.3,
    }
  - copies: [[-265, -165, 84], [-50, -160, 95], [-260, 165, 93], [-45, 170, 86]]
    group:
      - { place: meatloaf, scale: 1.05, topping: ketchup }
