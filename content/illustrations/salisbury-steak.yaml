backdrop: { color: sage, texture: linen }
napkin: { color: plum, pattern: ticking }
vessel: { type: plate, color: cream, finish: banded }
props: [fork]
layers:
  - { heap: { crushed-potato: 1 }, at: [-130, -170], radius: [220, 145], angle: -35 }
  - { scatter: { pea: 60 }, at: [-130, -170], radius: [220, 140], angle: -35 }
  - { pour: brown-gravy, at: [75, 110], radius: [265, 200], angle: -35 }
  - { place: thick-patty, at: [75, 105], angle: -35, scale: 1.5, immersion: 0 }
  - { scatter: { browned-onion: 16 }, at: [75, 105], radius: [160, 80], angle: -35, immersion: 0 }
