import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { NightPicker } from './night-picker.tsx';
import { formatNightName, getNightTitle, getPlannedNight } from './planned-night.ts';
import { RemovedEntrySheet } from './removed-entry-sheet.tsx';
import { useEntryParam } from './use-entry-param.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlan } from './use-plan.ts';

export function MoveEntrySheet(): ReactElement {
  const entry = useEntryParam();
  const plan = usePlan();
  const { moveEntry } = usePlanEditor(plan);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  if (!entry) return <RemovedEntrySheet />;

  const date = selectedDate ?? entry.date;
  const isUnchanged = date === entry.date;
  const verb = plan.entriesByDate.has(date) ? 'Swap with' : 'Move to';
  return (
    <Sheet
      title="Move dinner"
      subtitle={getNightTitle(getPlannedNight(plan, entry.date))}
      footer={
        <Button
          label={
            isUnchanged ? 'Choose another night' : `${verb} ${formatNightName(date, plan.today)}`
          }
          disabled={isUnchanged}
          onPress={() => {
            navigateBack();
            moveEntry(entry, date);
          }}
        />
      }
    >
      <NightPicker plan={plan} selectedDate={date} onSelectDate={setSelectedDate} />
    </Sheet>
  );
}
