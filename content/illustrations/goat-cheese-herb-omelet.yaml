backdrop: { color: peach, texture: planks }
napkin: { color: sage, pattern: gingham }
vessel: { type: plate, color: teal, finish: speckled }
props: [fork, bread]
layers:
  - {
      heap: { butter-lettuce: 3, arugula: 3, radicchio: 1 },
      at: [80, 150],
      radius: [290, 185],
      angle: -28,
      scale: 0.8,
    }
  - { place: omelet, at: [-50, -90], angle: 152, scale: 1.12 }
  - {
      scatter: { crumbled-cheese: 15, chive: 50, black-pepper: 36 },
      at: [-45, -80],
      radius: [240, 80],
      angle: -28,
    }
