import { STATIONERY } from '../table/stationery.ts';
import { TABLEWARE } from '../table/tableware.ts';
import { UTENSILS } from '../table/utensils.ts';
import { ALLIUMS } from './alliums.ts';
import { BREADS } from './breads.ts';
import { CURED_MEAT } from './cured-meat.ts';
import { DAIRY } from './dairy.ts';
import { DOUGHS } from './doughs.ts';
import { EGGS } from './eggs.ts';
import { FISH } from './fish.ts';
import { FRUITS } from './fruits.ts';
import { GRAINS } from './grains.ts';
import { GREENS } from './greens.ts';
import { HERBS } from './herbs.ts';
import { LEGUMES } from './legumes.ts';
import { MEAT } from './meat.ts';
import { MUSHROOMS } from './mushrooms.ts';
import { NIGHTSHADES } from './nightshades.ts';
import { PASTA } from './pasta.ts';
import { POULTRY } from './poultry.ts';
import { ROOTS } from './roots.ts';
import { SEASONINGS } from './seasonings.ts';
import { SHELLFISH } from './shellfish.ts';
import { TORTILLAS } from './tortillas.ts';
import { VEGETABLES } from './vegetables.ts';

/** Every kind of piece that a composition can name. */
export const FOODS = {
  ...ALLIUMS,
  ...BREADS,
  ...CURED_MEAT,
  ...DAIRY,
  ...DOUGHS,
  ...EGGS,
  ...FISH,
  ...FRUITS,
  ...GRAINS,
  ...GREENS,
  ...HERBS,
  ...LEGUMES,
  ...MEAT,
  ...MUSHROOMS,
  ...NIGHTSHADES,
  ...PASTA,
  ...POULTRY,
  ...ROOTS,
  ...SEASONINGS,
  ...SHELLFISH,
  ...TORTILLAS,
  ...VEGETABLES,
  ...STATIONERY,
  ...TABLEWARE,
  ...UTENSILS,
};

export type FoodName = keyof typeof FOODS;
