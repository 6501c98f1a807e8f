backdrop: { color: butter, texture: planks }
napkin: { color: denim, pattern: ticking }
vessel: { type: plate, color: denim, finish: speckled }
props: [fork]
layers:
  - { heap: { crushed-potato: 1 }, at: [-150, -150], radius: [210, 160], angle: -42, scale: 1.1 }
  - { pour: gravy, at: [85, 70], radius: [290, 245], angle: -42 }
  - {
      scatter: { meatball: 11 },
      scale: 1.1,
      at: [85, 70],
      radius: [275, 225],
      angle: -42,
      immersion: 0.1,
      sear: 0.85,
      topping: gravy,
    }
  - { row: cucumber, count: 4, at: [70, -280], to: [250, -175] }
  - { pour: lingonberry, at: [-215, 165], radius: 90 }
  - { scatter: { lingonberry: 22 }, at: [-215, 165], radius: 85 }
  - { scatter: { black-pepper: 60 }, radius: 300 }
