napkin: { color: denim, pattern: plain, angle: 95, scale: 0.92 }
layers:
  - { place: envelope, at: [-50, -20], angle: -7 }
  - { place: key, at: [250, 110], angle: -38, scale: 0.95 }
  - { place: rosemary, at: [-350, 90], angle: -70 }
