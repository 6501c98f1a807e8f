import type { CookSnapshot } from '@weeknight/core/cooking/cook-machine.ts';

/** Returns the step index, extended by -1 for the preparation page and the step count for the finish page. */
export function getPageIndex({ value: phase, context: session }: CookSnapshot): number {
  if (phase === 'preparing') return -1;
  return phase === 'finishing' ? session.stepIndex + 1 : session.stepIndex;
}
