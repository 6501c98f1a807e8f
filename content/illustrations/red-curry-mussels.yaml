backdrop: { color: mustard, texture: plaster }
napkin: { color: teal, pattern: plain }
vessel: { type: shallow-bowl, color: white, finish: brushed }
props: [bread, lime]
layers:
  - { fill: red-curry }
  - { scatter: { mussel-shell: 7, mussel: 9 } }
  - { scatter: { mussel: 10, tomato-half: 8 }, radius: 320 }
  - { scatter: { basil: 7 }, radius: 290, scale: 0.9 }
