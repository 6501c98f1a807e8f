backdrop: { color: walnut, texture: planks }
napkin: { color: red, pattern: gingham, angle: 78, scale: 2.6 }
layers:
  - { place: rimmed-plate, at: [0, 20], scale: 1.3, color: 0x28466a }
  - { place: menu, at: [0, 20], angle: -8, scale: 1.05 }
  - { place: fork, at: [-350, 30], angle: -90 }
  - { place: knife, at: [345, 50], angle: -90 }
  - { place: wine-glass, at: [250, -320], scale: 1.35 }
  - { row: baguette-slice, count: 2, at: [-340, -370], to: [-220, -380], angle: 50 }
