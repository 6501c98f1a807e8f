import pluralize from 'pluralize';

import { isMeasuringUnit } from './units.ts';

const PACKAGE_UNITS = new Set(
  'bag bar block bottle box can carton container envelope jar package pouch punnet sachet tub tube'.split(
    ' ',
  ),
);

const PORTION_UNITS = new Set(
  `ball bulb bunch clove cube dash dollop drizzle drop ear fillet handful head knob leaf link loaf
  piece pinch rasher rib roll scoop sheet slice splash sprig stalk stick strip wedge`.split(/\s+/),
);

const ABBREVIATIONS = new Set([
  'g',
  'kg',
  'oz',
  'lb',
  'ml',
  'cl',
  'dl',
  'l',
  'tsp',
  'tbsp',
  'fl oz',
]);

const ALIASES_BY_UNIT = {
  g: ['gram', 'gramme', 'gr', 'gm'],
  kg: ['kilogram', 'kilo'],
  oz: ['ounce'],
  lb: ['pound'],
  ml: ['milliliter', 'millilitre'],
  cl: ['centiliter', 'centilitre'],
  dl: ['deciliter', 'decilitre'],
  l: ['liter', 'litre', 'ltr'],
  tsp: ['teaspoon', 'teaspoonful', 't'],
  tbsp: ['tablespoon', 'tablespoonful', 'tb', 'tbl', 'tblsp'],
  'fl oz': ['floz', 'fluid ounce', 'fluid oz', 'fl ounce'],
  cup: ['c', 'cupful'],
  pint: ['pt'],
  quart: ['qt'],
  gallon: ['gal'],
  can: ['tin'],
  package: ['pack', 'packet', 'pkg', 'pkt'],
  fillet: ['filet'],
  piece: ['pc'],
  leaf: ['leaves'],
  loaf: ['loaves'],
};

const UNIT_BY_ALIAS = new Map(
  Object.entries(ALIASES_BY_UNIT).flatMap(([unit, aliases]) =>
    aliases.map((alias) => [alias, unit] as const),
  ),
);

/** True for containers, whose stated size does not scale with the recipe. */
export function isPackageUnit(unit: string | null): boolean {
  return unit !== null && PACKAGE_UNITS.has(unit);
}

/** Returns the canonical unit that `word` spells ("Tablespoons" is `tbsp`), or null. */
export function findUnit(word: string): string | null {
  const spelling = word.replaceAll('.', '');
  // Only letter case separates the tablespoon "T" from the teaspoon "t".
  if (spelling === 'T') return 'tbsp';
  const lowercase = spelling.toLowerCase();
  const unit = [lowercase, lowercase.replace(/s$/, ''), lowercase.replace(/(ch|sh|x)es$/, '$1')]
    .map((candidate) => UNIT_BY_ALIAS.get(candidate) ?? candidate)
    .find((name) => isMeasuringUnit(name) || isPackageUnit(name) || PORTION_UNITS.has(name));
  return unit ?? null;
}

export function pluralizeUnit(unit: string): string {
  return ABBREVIATIONS.has(unit) ? unit : pluralize.plural(unit);
}
