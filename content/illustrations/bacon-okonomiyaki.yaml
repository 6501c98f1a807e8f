backdrop: { color: denim, texture: planks }
napkin: { color: cream, pattern: gingham }
vessel: { type: plate, color: sage, finish: speckled }
props: [chopsticks, scallions]
layers:
  - { place: frittata, scale: 0.98, sear: 0.7 }
  - { scatter: { cabbage-shred: 40 }, radius: 305, sear: 0.5 }
  - { pour: barbecue, radius: 245 }
  - { row: bacon-strip, count: 3, at: [-20, -130], to: [20, 130], angle: -8, scale: 1.1 }
  - { drizzle: mayonnaise, radius: 260, angle: 35 }
  - { scatter: { nori: 22, scallion: 34 }, radius: 230 }
