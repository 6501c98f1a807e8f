backdrop: { color: butter, texture: plaster }
napkin: { color: teal, pattern: ticking }
vessel: { type: shallow-bowl, color: denim, finish: speckled }
props: [spoon, garlic]
layers:
  - { pour: soy, at: [30, 30], radius: 290 }
  - { heap: { rice: 1 }, at: [-160, -150], radius: [220, 150], angle: -42 }
  - { heap: { green-bean: 1 }, at: [195, 165], radius: [190, 95], angle: -48, spread: 14 }
  - {
      row: chicken-thigh,
      count: 2,
      at: [-115, 130],
      to: [130, -85],
      angle: 40,
      coat: brown-sauce,
      sear: 0.45,
      scale: 1.1,
    }
  - {
      scatter: { garlic-clove: 6, bay-leaf: 2, black-pepper: 40 },
      at: [10, 30],
      radius: [290, 150],
      angle: -42,
    }
