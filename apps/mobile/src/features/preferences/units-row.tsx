import type { UnitSystem } from '@weeknight/core/quantities/amount.ts';
import type { ReactElement } from 'react';
import { ControlRow } from '../../ui/control-row.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';

const UNIT_OPTIONS = [
  { value: 'us', label: 'US' },
  { value: 'metric', label: 'Metric' },
] as const;

interface UnitsRowProps {
  value: UnitSystem;
  onChange: (unitSystem: UnitSystem) => void;
}

export function UnitsRow(props: UnitsRowProps): ReactElement {
  return (
    <ControlRow title="Measurements">
      <SegmentedControl label="Units" options={UNIT_OPTIONS} {...props} />
    </ControlRow>
  );
}
