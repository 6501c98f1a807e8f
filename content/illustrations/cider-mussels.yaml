backdrop: { color: sage, texture: planks }
napkin: { color: navy, pattern: ticking }
vessel: { type: pot, color: sky, finish: plain, angle: 36 }
props: [bread, herbs]
layers:
  - { fill: cream }
  - { scatter: { leek: 26, mussel-shell: 8 } }
  - { scatter: { mussel: 19 }, immersion: 0.1 }
  - { scatter: { leek: 7, parsley: 8, chopped-herbs: 60 } }
