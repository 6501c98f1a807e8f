import type { EquipmentName } from '../../recipes/equipment.ts';
import { buildAlternation } from '../../text/word-lists.ts';

export interface VesselMention {
  /** The words in the step, with their article: "a separate small bowl". */
  text: string;
  /** The equipment that the words can stand for, most likely first. */
  candidates: EquipmentName[];
  /** True for "a bowl" or "another bowl", false for "the bowl". */
  isNew: boolean;
}

export const BOWLS: EquipmentName[] = ['medium bowl', 'large bowl', 'small bowl'];
const SKILLETS: EquipmentName[] = ['large skillet', 'second skillet'];
const SAUCEPANS: EquipmentName[] = ['saucepan', 'second saucepan'];
const SHEET_PANS: EquipmentName[] = ['sheet pan', 'second sheet pan'];
export const POTS: EquipmentName[] = ['large pot', ...SAUCEPANS];
export const STOVE_PANS: EquipmentName[] = [
  ...SKILLETS,
  ...SAUCEPANS,
  'large pot',
  'wok',
  'grill pan',
];
export const OVEN_PANS: EquipmentName[] = [...SHEET_PANS, 'baking dish'];

export const NEW_VESSEL_PATTERN = /^(?:an?|another|separate|second) /i;

const BAKEWARE_WORD = buildAlternation(`
  baking casserole roasting cake loaf pie muffin springform bundt tart roll square round lined
  greased prepared inch
`);

/** The first matching rule applies. */
const VESSEL_RULES: [RegExp, EquipmentName[]][] = [
  [/(?:serving|each|soup|individual) (?:bowl|dish)$/, []],
  [/(?:immersion|stick|hand) blender$/, []],
  [/blender$|processor$/, ['blender']],
  [/colander$|strainer$|sieve$/, ['colander']],
  [/(?:small|little) .*bowl$/, ['small bowl', 'medium bowl', 'large bowl']],
  [/(?:large|big) .*bowl$/, ['large bowl', 'medium bowl', 'small bowl']],
  [/^the bowl$/, [...BOWLS, 'blender']],
  [/bowl$/, BOWLS],
  [/prepared pan$/, ['baking dish', ...SHEET_PANS, ...SKILLETS]],
  [/\d$/, ['baking dish']],
  [/wok$/, ['wok']],
  [/grill pan$|griddle/, ['grill pan']],
  [/(?:baking|cookie) sheet$|sheet pan$|tray$/, SHEET_PANS],
  [new RegExp(String.raw`(?:${BAKEWARE_WORD}|proof|\d\S*) (?:dish|pan|tin)$`), ['baking dish']],
  [/(?:sheet|dish|tin)$/, []],
  [/sauce ?pan$|(?:small|medium) .*pot$/, [...SAUCEPANS, 'large pot']],
  [/pot$|dutch oven$/, POTS],
  [/skillet$|(?:fry|frying|saut[eé]) ?pan$/, SKILLETS],
  [/pan$/, [...STOVE_PANS, ...OVEN_PANS]],
];

const VESSEL_WORD = buildAlternation(`
  immersion stick hand separate second clean same small little medium large big wide deep shallow
  heavy hot dry mixing serving soup individual glass rimmed non-?stick cast iron
  (?:oven|heat)-?(?:proof|safe) sized? bottomed based cookie sheet jelly stainless steel stock bottom
  sauce frying fry saut[eé] grill griddle food
`);
const ADJECTIVE = String.raw`(?:${VESSEL_WORD}|${BAKEWARE_WORD}|\d[\dx×"”.]{0,8})`;
const NOUN = buildAlternation(`
  bowl skillet saucepan frypan pans? stockpot pot dutch-oven wok griddle sheets? trays? dish tins?
  blender processor colander strainer sieve
`);
/** A baking dish that is named by its size alone: "a 9x13". */
const BARE_DISH_SIZE = String.raw`\d{1,2} ?[x×] ?\d{1,2}(?=[.,;](?!\d)|$| and )`;
const VESSEL_PATTERN = new RegExp(
  String.raw`\b(?:(?:an?|another|the|your|each) )?(?:${ADJECTIVE},?[ -]){0,5}(?:${NOUN}|${BARE_DISH_SIZE})\b(?!-| juices| sauce| of (?:a|the|your) food)`,
  'gi',
);

/** Text that ends within parentheses, or just after "or". */
const ALTERNATIVE_PREFIX_PATTERN = /\([^()]*$|\bor $/;

function findCandidates(mentionText: string, followingText: string): EquipmentName[] {
  const words = mentionText.toLowerCase().replace(/s$/, '');
  if (/ pan$/.test(words) && /^ of [a-z, ]{0,25}water/i.test(followingText)) return POTS;
  return VESSEL_RULES.find(([pattern]) => pattern.test(words))?.[1] ?? [];
}

/** Finds the pans and bowls that `text` names. Of "a wok or skillet", only the first counts. */
export function findVesselMentions(text: string): VesselMention[] {
  return [...text.matchAll(VESSEL_PATTERN)]
    .filter((match) => !ALTERNATIVE_PREFIX_PATTERN.test(text.slice(0, match.index)))
    .map(({ 0: mentionText, index }) => ({
      text: mentionText,
      candidates: findCandidates(mentionText, text.slice(index + mentionText.length)),
      isNew: NEW_VESSEL_PATTERN.test(mentionText),
    }))
    .filter((mention) => mention.candidates.length > 0);
}
