import type { EaterProfile } from './eater-profile.ts';

/** Ignores letter case and accents. */
export function hasSameName(eater: EaterProfile, otherEater: EaterProfile): boolean {
  return (
    eater.displayName.localeCompare(otherEater.displayName, 'en', { sensitivity: 'base' }) === 0
  );
}
