backdrop: { color: terracotta, texture: planks }
napkin: { color: white, pattern: gingham }
vessel: { type: plate, color: denim, finish: scalloped }
props: [fork]
layers:
  - { scatter: { pea: 190, browned-onion: 24 }, radius: 335 }
  - { row: pierogi, count: 4, at: [-190, -95], to: [150, -190], angle: 55, scale: 1.25, sear: 0.45 }
  - { row: pierogi, count: 4, at: [-160, 190], to: [200, 90], angle: 55, scale: 1.25, sear: 0.45 }
  - { heap: { browned-onion: 1 }, radius: [230, 70], angle: -15 }
  - { scatter: { pea: 14, black-pepper: 40 }, radius: 270 }
  - { scatter: { chopped-herbs: 50 }, radius: 290, scale: 0.6 }
