backdrop: { color: navy, texture: plaster }
napkin: { color: sky, pattern: gingham }
vessel: { type: shallow-bowl, color: white, finish: plain }
props: [fork, yogurt]
layers:
  - { heap: { romaine: 1 }, radius: 370, scale: 0.8 }
  - { scatter: { celery: 34, carrot-coin: 20 }, radius: 350 }
  - { scatter: { chicken-chunk: 22, chicken-shred: 14 }, radius: 305, color: 0xfcc070, sear: 0.3 }
  - { splash: buffalo, radius: 280 }
  - { scatter: { celery: 12 }, radius: 260 }
  - { drizzle: yogurt, radius: [250, 130], angle: -30 }
  - { scatter: { blue-cheese: 30 }, radius: 320 }
  - { scatter: { black-pepper: 50 }, radius: 300 }
