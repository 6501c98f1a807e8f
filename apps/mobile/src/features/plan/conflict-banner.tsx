import { describeConflicts } from '@weeknight/core/eaters/describe-conflicts.ts';
import type { EaterConflict } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/banner.tsx';

/** A matter of taste, and a food that cannot be checked, are notices rather than alerts. */
export function getConflictTone(conflicts: EaterConflict[]): 'danger' | 'highlight' {
  return conflicts.some(({ kind }) => kind === 'allergen' || kind === 'diet')
    ? 'danger'
    : 'highlight';
}

export function ConflictBanner({ conflicts }: { conflicts: EaterConflict[] }): ReactElement | null {
  if (conflicts.length === 0) return null;
  return (
    <Banner
      tone={getConflictTone(conflicts.filter(({ isOptional }) => !isOptional))}
      icon={ShieldAlert}
      message={describeConflicts(conflicts).join('\n')}
    />
  );
}
