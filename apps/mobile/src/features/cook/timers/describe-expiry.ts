import type { StepTimer } from '@weeknight/core/cooking/step-timer.ts';

export function describeExpiry({ name }: StepTimer): string {
  return `${name}: time’s up`;
}
