export const KNIFE_VERBS = ['chop', 'cube', 'cut', 'dice', 'halve', 'mince', 'slice', 'trim'];
export const MIXING_VERBS = ['beat', 'combine', 'marinate', 'mix', 'toss', 'whisk'];
export const OVEN_VERBS = ['bake', 'broil', 'roast'];
export const POT_VERBS = ['blanch', 'boil', 'poach', 'simmer', 'steam'];
export const STOVE_VERBS = [
  ...POT_VERBS,
  ...['brown', 'cook', 'fry', 'heat', 'saute', 'sauté', 'scramble', 'sear', 'stir-fry'],
];

export function hasVerb({ verbs }: { verbs: string[] }, expectedVerbs: string[]): boolean {
  return verbs.some((verb) => expectedVerbs.includes(verb));
}
