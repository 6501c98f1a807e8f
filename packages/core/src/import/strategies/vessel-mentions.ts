import type { EquipmentName } from '../../recipes/equipment.ts';

export interface VesselMention {
  /** The words in the step, with their article: "a separate small bowl". */
  text: string;
  /** The equipment that the words can stand for, most likely first. */
  candidates: EquipmentName[];
  /** True for "a bowl" or "another bowl", false for "the bowl". */
  isNew: boolean;
}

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

export const NEW_VESSEL = /^(?:an?|another|separate|second) /i;

/** The first matching rule applies. */
const VESSEL_RULES: [RegExp, EquipmentName[]][] = [
  [/(?:serving|each|soup|individual) (?:bowl|dish)$/, []],
  [/(?:immersion|stick|hand) blender$/, []],
  [/blender$|processor$/, ['blender']],
  [/colander$|strainer$|sieve$/, ['colander']],
  [/(?:small|little) .*bowl$/, ['small bowl', 'medium bowl', 'large bowl']],
  [/(?:large|big) .*bowl$/, ['large bowl', 'medium bowl', 'small bowl']],
  [/^the bowl$/, ['medium bowl', 'large bowl', 'small bowl', 'blender']],
  [/bowl$/, ['medium bowl', 'large bowl', 'small bowl']],
  [/prepared pan$/, ['baking dish', ...SHEET_PANS, ...SKILLETS]],
  [/wok$/, ['wok']],
  [/grill pan$|griddle/, ['grill pan']],
  [/(?:baking|cookie) sheet$|sheet pan$|tray$/, SHEET_PANS],
  [
    /(?:baking|casserole|roasting|cake|loaf|pie|muffin|springform|bundt|tart|roll|square|round|lined|greased|proof|prepared|\d\S*|inch) (?:dish|pan|tin)$/,
    ['baking dish'],
  ],
  [/(?:sheet|dish|tin)$/, []],
  [/sauce ?pan$|(?:small|medium) .*pot$/, [...SAUCEPANS, 'large pot']],
  [/pot$|dutch oven$/, POTS],
  [/skillet$|(?:fry|frying|saut[eé]) ?pan$/, SKILLETS],
  [/pan$/, [...STOVE_PANS, ...OVEN_PANS]],
];

const ADJECTIVE = String.raw`(?:immersion|stick|hand|separate|second|clean|same|small|little|medium|large|big|wide|deep|shallow|heavy|hot|dry|mixing|serving|soup|individual|glass|rimmed|lined|greased|prepared|non-?stick|cast|iron|(?:oven|heat)-?(?:proof|safe)|sized?|bottomed|based|baking|cookie|sheet|casserole|roasting|cake|loaf|pie|muffin|springform|bundt|tart|jelly|roll|square|round|stainless|steel|stock|bottom|sauce|frying|fry|saut[eé]|grill|griddle|food|inch|\d[\dx×"”.]{0,8})`;
const NOUN =
  'bowl|skillet|saucepan|frypan|pans?|stockpot|pot|dutch oven|wok|griddle|sheets?|trays?|dish|tins?|blender|processor|colander|strainer|sieve';
const VESSEL = new RegExp(
  String.raw`\b(?:(?:an?|another|the|your|each) )?(?:${ADJECTIVE},?[ -]){0,5}(?:${NOUN})\b(?!-| juices| sauce| of (?:a|the|your) food)`,
  'gi',
);

/** Text that ends within parentheses, or just after "or". */
const ALTERNATIVE_PREFIX = /\([^()]*$|\bor $/;

function findCandidates(mentionText: string, followingText: string): EquipmentName[] {
  const words = mentionText.toLowerCase().replace(/s$/, '');
  if (/ pan$/.test(words) && /^ of [a-z, ]{0,25}water/i.test(followingText)) return POTS;
  return VESSEL_RULES.find(([pattern]) => pattern.test(words))?.[1] ?? [];
}

/** Finds the pans and bowls that `text` names. Of "a wok or skillet", only the first counts. */
export function findVesselMentions(text: string): VesselMention[] {
  return [...text.matchAll(VESSEL)]
    .filter((match) => !ALTERNATIVE_PREFIX.test(text.slice(0, match.index)))
    .map(({ 0: mentionText, index }) => ({
      text: mentionText,
      candidates: findCandidates(mentionText, text.slice(index + mentionText.length)),
      isNew: NEW_VESSEL.test(mentionText),
    }))
    .filter((mention) => mention.candidates.length > 0);
}
