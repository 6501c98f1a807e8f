import { SPICE_LEVELS, type SpiceLevel } from '@weeknight/core/spice/spice-level.ts';
import type { ReactElement } from 'react';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Text } from '../../ui/text.tsx';

const LIMIT_TEXTS: Record<SpiceLevel, { label: string; hint: string }> = {
  0: { label: 'None', hint: 'Only mild dinners. Anyone who wants chile adds it at the table.' },
  1: { label: 'A little', hint: 'A gentle warmth is fine, like one jalapeño in the pan.' },
  2: { label: 'Medium', hint: 'Up to a Thai red curry or kung pao chicken.' },
  3: { label: 'Any', hint: 'Nothing is too hot.' },
};
const OPTIONS = SPICE_LEVELS.map((value) => ({ value, label: LIMIT_TEXTS[value].label }));

interface SpiceLimitPickerProps {
  value: SpiceLevel;
  onChange: (maxSpiceLevel: SpiceLevel) => void;
}

export function SpiceLimitPicker({ value, onChange }: SpiceLimitPickerProps): ReactElement {
  return (
    <>
      <SegmentedControl label="Heat" options={OPTIONS} value={value} onChange={onChange} />
      <Text variant="small" color="textSecondary">
        {LIMIT_TEXTS[value].hint}
      </Text>
    </>
  );
}
