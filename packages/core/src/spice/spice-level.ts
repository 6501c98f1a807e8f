export const SPICE_LEVELS = [0, 1, 2, 3] as const;
export type SpiceLevel = (typeof SPICE_LEVELS)[number];

export const MAX_SPICE_LEVEL = 3;

export const SPICE_LABELS: Record<SpiceLevel, string> = {
  0: 'Mild',
  1: 'A little heat',
  2: 'Medium heat',
  3: 'Hot',
};
