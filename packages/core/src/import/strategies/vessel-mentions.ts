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

/** The first matching rule applies. */
const VESSEL_RULES: [RegExp, EquipmentName[]][] = [
  [/(?:serving|each|soup|individual) (?:bowl|dish)$/, []],
  [/blender$|processor$/, ['blender']],
  [/colander$|strainer$|sieve$/, ['colander']],
  [/(?:small|little) .*bowl$/, ['small bowl', 'medium bowl', 'large bowl']],
  [/(?:large|big) .*bowl$/, ['large bowl', 'medium bowl', 'small bowl']],
  [/bowl$/, ['medium bowl', 'large bowl', 'small bowl']],
  [/wok$/, ['wok']],
  [/grill pan$|griddle/, ['grill pan']],
  [/(?:baking|cookie) sheet$|sheet pan$|tray$/, SHEET_PANS],
  [
    /(?:baking|casserole|roasting|cake|loaf|pie|muffin|springform|proof|prepared|\dx\S+|inch) (?:dish|pan|tin)$/,
    ['baking dish'],
  ],
  [/(?:sheet|dish|tin)$/, []],
  [/sauce ?pan$|(?:small|medium) .*pot$/, [...SAUCEPANS, 'large pot']],
  [/pot$|dutch oven$/, ['large pot', ...SAUCEPANS]],
  [/skillet$|(?:fry|frying|saut[eé]) ?pan$/, SKILLETS],
  [/pan$/, [...SKILLETS, ...SAUCEPANS, 'large pot', 'wok', ...SHEET_PANS, 'baking dish']],
];

const ADJECTIVE = String.raw`(?:separate|second|clean|same|small|little|medium|large|big|wide|deep|shallow|heavy|hot|dry|mixing|serving|soup|individual|glass|rimmed|lined|greased|prepared|non-?stick|cast|iron|(?:oven|heat)-?(?:proof|safe)|sized?|bottomed|based|baking|cookie|sheet|casserole|roasting|cake|loaf|pie|muffin|springform|sauce|frying|fry|saut[eé]|grill|griddle|food|inch|\d[\dx×"”.]{0,8})`;
const NOUN =
  'bowl|skillet|saucepan|frypan|pan|stockpot|pot|dutch oven|wok|griddle|sheet|tray|dish|tin|blender|processor|colander|strainer|sieve';
const VESSEL = new RegExp(
  String.raw`\b(?:(?:an?|another|the|your|each) )?(?:${ADJECTIVE},?[ -]){0,5}(?:${NOUN})\b(?!-| juices| sauce| of (?:a|the|your) food)`,
  'gi',
);

/** Finds the pans and bowls that `text` names. Of "a wok or skillet", only the first counts. */
export function findVesselMentions(text: string): VesselMention[] {
  return [...text.matchAll(VESSEL)]
    .filter((match) => !text.slice(0, match.index).endsWith('or '))
    .map(([mentionText]) => ({
      text: mentionText,
      candidates:
        VESSEL_RULES.find(([pattern]) => pattern.test(mentionText.toLowerCase()))?.[1] ?? [],
      isNew: /^(?:an?|another) |separate|second/i.test(mentionText),
    }))
    .filter((mention) => mention.candidates.length > 0);
}
