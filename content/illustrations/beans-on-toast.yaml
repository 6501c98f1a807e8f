backdrop: { color: forest, texture: plaster }
napkin: { color: butter, pattern: gingham }
vessel: { type: plate, color: sky, finish: banded }
props: [fork]
layers:
  - { row: toast, count: 2, at: [-45, -125], to: [45, 130], angle: -18, scale: 1.2 }
  - { pour: tomato-soup, radius: [205, 215] }
  - { heap: { white-bean: 1 }, radius: [190, 200], color: 0xe8894a, coat: tomato-soup }
  - { scatter: { shredded-cheddar: 44 }, radius: 110, color: 0xfbe08a }
