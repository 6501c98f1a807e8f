backdrop: { color: butter, texture: linen }
napkin: { color: denim, pattern: ticking }
vessel: { type: platter, color: sky, finish: plain, angle: -14 }
props: [olive-oil, mustard]
layers:
  - { splash: olive-oil }
  - {
      heap: { green-bean: 1 },
      at: [-260, -10],
      radius: [265, 165],
      angle: 100,
      spread: 15,
      scale: 1.15,
    }
  - { heap: { baby-potato: 1 }, at: [20, -185], radius: [250, 145], sear: 0, scale: 1.1 }
  - { heap: { tomato-half: 1 }, at: [280, -10], radius: [150, 225], scale: 1.1 }
  - { heap: { tuna: 1 }, at: [10, 25], radius: [205, 150], scale: 1.25 }
  - {
      row: jammy-egg,
      count: 4,
      at: [-190, 200],
      to: [210, 195],
      angle: 80,
      curve: -40,
      scale: 1.1,
      fan: 40,
    }
  - { scatter: { kalamata: 12 }, at: [0, -50], radius: [380, 210] }
