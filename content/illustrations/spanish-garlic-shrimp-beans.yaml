backdrop: { color: navy, texture: plaster }
napkin: { color: butter, pattern: windowpane }
vessel: { type: shallow-bowl, color: terracotta, finish: plain }
props: [garlic, olive-oil]
layers:
  - { pour: chile-oil, radius: 335 }
  - { heap: { white-bean: 1 }, radius: 315 }
  - { scatter: { red-pepper-strip: 14 }, radius: 290 }
  - { scatter: { shrimp: 9 }, radius: 260, sear: 0.3, scale: 1.05 }
  - { scatter: { garlic-slice: 18, chopped-herbs: 70 }, radius: 290 }
