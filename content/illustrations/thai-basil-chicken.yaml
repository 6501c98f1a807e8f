backdrop: { color: olive, texture: tiles }
napkin: { color: cream, pattern: plain }
vessel: { type: plate, color: denim, finish: reactive }
props: [spoon, basil, lime]
layers:
  - { heap: { rice: 1 }, at: [-160, -110], radius: [205, 190] }
  - { heap: { ground-poultry: 1 }, at: [85, 70], radius: [285, 225], angle: -52, coat: amber-glaze }
  - { scatter: { cut-green-bean: 18 }, at: [85, 70], radius: [280, 220], angle: -52, scale: 0.8 }
  - { scatter: { basil: 7, chile-ring: 13 }, at: [85, 70], radius: [270, 210], angle: -52 }
  - { place: lime-wedge, at: [-235, 180], angle: 50 }
