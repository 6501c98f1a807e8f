backdrop: { color: denim, texture: linen }
napkin: { color: butter, pattern: gingham }
vessel: { type: bowl, color: white, finish: banded }
props: [spoon, herbs]
layers:
  - { fill: golden-broth }
  - { scatter: { egg-noodle: 26, chicken-shred: 16, carrot-coin: 18, celery: 20 } }
  - { scatter: { chicken-shred: 5, carrot-coin: 4 }, radius: 180, immersion: 0 }
  - { scatter: { chopped-herbs: 60, black-pepper: 40 }, radius: 290 }
