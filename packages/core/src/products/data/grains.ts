import type { ProductGroup } from '../product.ts';

export const GRAINS: ProductGroup[] = [
  {
    shelfLifeDays: 180,
    foods: {
      'spaghetti, linguine, fettuccine, bucatini, angel hair': { box: 454, cup: 100 },
      'pasta, whole wheat pasta, penne, ziti, fusilli, gemelli': { box: 454, cup: 95 },
      'rigatoni, farfalle, orecchiette, cavatappi, pasta shells': { box: 454, cup: 85 },
      'macaroni, ditalini': { box: 454, cup: 113 },
      'gluten-free pasta, gluten-free pasta shells, chickpea pasta': { cup: 95 },
      'orzo, pastina': { box: 454, cup: 180 },
      'egg noodles, tagliatelle, pappardelle': { cup: 40 },
      spaetzle: { bag: 500, cup: 75 },
      'lasagna noodles': { count: 25, sheet: 25 },
      'noodles, udon, soba, lo mein noodles, chow mein noodles, yakisoba noodles': {},
      'rice noodles, wide rice noodles, rice vermicelli, glass noodles, sweet potato noodles': {},
      'ramen noodles': { package: 85, block: 85 },
      'lentils, red lentils, french lentils, split peas': { cup: 192 },
      polenta: { tube: 510, cup: 160 },
    },
  },
  { shelfLifeDays: 60, foods: { gnocchi: { package: 454, cup: 150 } } },
  {
    shelfLifeDays: 180,
    purchaseUnit: 'bag',
    foods: {
      'rice, jasmine rice, basmati rice, brown rice': { bag: 908, cup: 185 },
      'arborio rice, short-grain rice, medium-grain rice, paella rice': { bag: 500, cup: 200 },
      'quinoa, couscous, pearl couscous, wild rice': { bag: 341, cup: 170 },
      'farro, barley': { bag: 454, cup: 190 },
      'bulgur, grits, quick grits, instant polenta': { bag: 454, cup: 150 },
    },
  },
  {
    shelfLifeDays: 180,
    openedShelfLifeDays: 3,
    purchaseUnit: 'pouch',
    foods: { 'cooked rice': { pouch: 250, package: 250, cup: 125 } },
  },
  {
    shelfLifeDays: 90,
    purchaseUnit: 'box',
    foods: {
      panko: { box: 227, cup: 56 },
      'breadcrumbs, seasoned breadcrumbs': { box: 284, cup: 112 },
      'oats, quick oats': { box: 510, cup: 90 },
    },
  },
  { shelfLifeDays: 21, purchaseUnit: 'box', foods: { cornflakes: { box: 341, cup: 28 } } },
  { shelfLifeDays: 30, purchaseUnit: 'bag', foods: { croutons: { bag: 142, cup: 35 } } },
];
