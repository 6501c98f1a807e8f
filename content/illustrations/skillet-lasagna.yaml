backdrop: { color: butter, texture: tiles }
napkin: { color: forest, pattern: gingham }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: 35 }
props: [basil, parmesan]
layers:
  - { fill: tomato }
  - { scatter: { lasagna-noodle: 12 }, immersion: 0.1, topping: meat-sauce }
  - { scatter: { ground-pork: 36 }, coat: meat-sauce }
  - { scatter: { wilted-spinach: 8, melted-mozzarella: 6 }, scale: 0.9 }
  - { ring: dollop, count: 4, radius: 200, scale: 0.7 }
  - { scatter: { basil: 6, grated-cheese: 70 }, radius: 290 }
