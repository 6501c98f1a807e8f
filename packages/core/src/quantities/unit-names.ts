import pluralize from 'pluralize';

import { splitWordList } from '../text/word-lists.ts';

/** Singular spellings by canonical unit, apart from the canonical one. */
type UnitAliases = Record<string, string[]>;

const MEASURING_UNITS: UnitAliases = {
  g: ['gram', 'gramme', 'gr', 'gm'],
  kg: ['kilogram', 'kilo'],
  oz: ['ounce'],
  lb: ['pound'],
  ml: ['milliliter', 'millilitre', 'cc'],
  cl: ['centiliter', 'centilitre'],
  dl: ['deciliter', 'decilitre'],
  l: ['liter', 'litre', 'ltr', 'lt'],
  tsp: ['teaspoon', 'tea spoon', 'teaspoonful', 'teasp', 'tspn', 't'],
  tbsp: ['tablespoon', 'table spoon', 'tablespoonful', 'tablesp', 'tb', 'tbl', 'tblsp', 'tbspn'],
  'fl oz': ['floz', 'fluid ounce', 'fluid oz', 'fl ounce'],
  cup: ['c', 'cupful'],
  pint: ['pt'],
  quart: ['qt'],
  gallon: ['gal'],
};

function listUnitsWithoutAliases(wordList: string): UnitAliases {
  return Object.fromEntries(splitWordList(wordList).map((unit) => [unit, []]));
}

const PACKAGE_UNITS: UnitAliases = {
  ...listUnitsWithoutAliases(`
    bag bar block bottle box canister carton container envelope jar pottle pouch punnet sachet sleeve
    tub tube
  `),
  can: ['tin'],
  package: ['pack', 'packet', 'pkg', 'pkt'],
};

const PORTION_UNITS: UnitAliases = {
  ...listUnitsWithoutAliases(`
    ball bulb bunch clove cube dash dollop drizzle drop ear glug handful head knob leaf link loaf
    pinch rasher rib roll scoop sheet slice splash sprig stalk stick strip wedge
  `),
  fillet: ['filet'],
  piece: ['pc'],
  spoonful: ['spoon'],
};

const ABBREVIATIONS = new Set([...splitWordList('g kg oz lb ml cl dl l tsp tbsp'), 'fl oz']);

/** Lists each singular and plural spelling with its canonical unit. */
function listSpellings(units: UnitAliases): [spelling: string, unit: string][] {
  return Object.entries(units).flatMap(([unit, aliases]) =>
    [unit, ...aliases]
      .flatMap((singular) => [singular, pluralize.plural(singular)])
      .map((spelling): [string, string] => [spelling, unit]),
  );
}

function buildUnitPattern(units: UnitAliases): string {
  const spellings = listSpellings(units)
    .map(([spelling]) => spelling.replace(' ', String.raw`\.? ?`))
    .sort((left, right) => right.length - left.length);
  return `(?:${spellings.join('|')})(?![a-zà-ÿ])`;
}

const ALL_UNITS = { ...MEASURING_UNITS, ...PACKAGE_UNITS, ...PORTION_UNITS };
const UNIT_BY_SPELLING = new Map(listSpellings(ALL_UNITS));

/** Regular expression source, for the `i` flag, of a unit of mass or volume up to its word's end. */
export const MEASURING_UNIT_PATTERN = buildUnitPattern(MEASURING_UNITS);

/** Like `MEASURING_UNIT_PATTERN`, and also matches packages ("cans") and portions ("cloves"). */
export const UNIT_PATTERN = buildUnitPattern(ALL_UNITS);

/** True for containers, whose stated size does not scale with the recipe. */
export function isPackageUnit(unit: string | null): boolean {
  return unit !== null && Object.hasOwn(PACKAGE_UNITS, unit);
}

/** Returns the canonical unit that `word` spells ("Tablespoons" is `tbsp`), or null. */
export function findUnit(word: string): string | null {
  const spelling = word.replaceAll('.', '');
  // Only letter case separates the tablespoon "T" from the teaspoon "t".
  return spelling === 'T' ? 'tbsp' : (UNIT_BY_SPELLING.get(spelling.toLowerCase()) ?? null);
}

export function pluralizeUnit(unit: string): string {
  return ABBREVIATIONS.has(unit) ? unit : pluralize.plural(unit);
}
