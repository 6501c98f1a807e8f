import { formatTimeOfDay } from '@weeknight/core/time/format-date.ts';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { ControlRow } from '../../ui/control-row.tsx';
import { Stepper } from '../../ui/stepper.tsx';

const STEP_MINUTES = 15;
const MINUTES_PER_HOUR = 60;
const LAST_MINUTE_OF_DAY = 24 * MINUTES_PER_HOUR - STEP_MINUTES;

function parseMinuteOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}

/** Returns the epoch milliseconds of `minuteOfDay` on an arbitrary date. */
function convertToTime(minuteOfDay: number): number {
  return new Date(2000, 0, 1, 0, minuteOfDay).getTime();
}

interface MealTimeRowProps {
  /** Local time as `HH:mm`. */
  value: string;
  onChange: (dinnerTime: string) => void;
}

export function MealTimeRow({ value, onChange }: MealTimeRowProps): ReactElement {
  return (
    <ControlRow title="Dinner time">
      <Stepper
        label="dinner time"
        value={parseMinuteOfDay(value)}
        min={0}
        max={LAST_MINUTE_OF_DAY}
        step={STEP_MINUTES}
        formatValue={(minuteOfDay) => formatTimeOfDay(convertToTime(minuteOfDay))}
        onChange={(minuteOfDay) => onChange(format(convertToTime(minuteOfDay), 'HH:mm'))}
      />
    </ControlRow>
  );
}
