backdrop: { color: teal, texture: plaster }
napkin: { color: sand, pattern: ticking }
vessel: { type: plate, color: white, finish: scalloped }
props: [fork, herbs]
layers:
  - { pour: lemon-butter, at: [0, 30], radius: [315, 285] }
  - { row: potato-coin, count: 7, at: [-270, -70], to: [150, -250], curve: 70, scale: 1.15 }
  - {
      scatter: { snap-pea: 10 },
      at: [85, 205],
      radius: [220, 85],
      angle: -24,
      spread: 25,
      immersion: 0,
    }
  - { place: crisp-salmon, at: [0, 10], angle: -24, scale: 1.15 }
  - { scatter: { chive: 70, flaky-salt: 20 }, radius: 300 }
