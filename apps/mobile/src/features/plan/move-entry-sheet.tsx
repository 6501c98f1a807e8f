import { findLeftoversSource } from '@weeknight/core/plan/leftovers.ts';
import {
  buildMoveMutations,
  getDisplacementDate,
  type EntryMove,
} from '@weeknight/core/plan/move-entry.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { findFirstEmptyDate, listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { describeGroups, getEntryAppearance } from './entry-appearance.ts';
import { formatDateName } from './format-plan-date.ts';
import { PlanDatePicker } from './plan-date-picker.tsx';
import { RemovedEntrySheet } from './removed-entry-sheet.tsx';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlanSheet } from './use-plan-sheet.ts';
import type { Plan } from './use-plan.ts';

/** A skipped or undated entry starts on the first empty date, so one tap plans it. */
function getInitialDate({ groups, today }: Plan, { date }: PlanGroup): CalendarDate {
  return date !== null && date >= today ? date : findFirstEmptyDate(groups, today);
}

export function MoveEntrySheet(): ReactElement {
  const { plan, group, submitSheet } = usePlanSheet();
  const { applyEdit } = usePlanEditor();
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  if (!group) return <RemovedEntrySheet />;

  function moveEntry(move: EntryMove): void {
    const message = `Planned for ${formatDateName(move.date, plan.today)}`;
    submitSheet(() => applyEdit((context) => buildMoveMutations(context, move), message));
  }

  const date = selectedDate ?? getInitialDate(plan, group);
  return (
    <Sheet
      title={group.date === null ? 'Pick a night' : 'Move dinner'}
      subtitle={getEntryAppearance(plan, group).title}
      footer={<MoveButtons plan={plan} group={group} date={date} onMove={moveEntry} />}
    >
      <PlanDatePicker plan={plan} selectedDate={date} onSelectDate={setSelectedDate} />
    </Sheet>
  );
}

interface MoveButtonsProps {
  plan: Plan;
  group: PlanGroup;
  date: CalendarDate;
  onMove: (move: EntryMove) => void;
}

function MoveButtons({ plan, group, date, onMove }: MoveButtonsProps): ReactElement {
  if (date === group.date) return <Button label="Choose another night" disabled />;

  const { groups, today } = plan;
  const source = findLeftoversSource(groups, group);
  if (source?.date && source.cookedAt === null && date <= source.date)
    return <Button label={`Choose a night after ${formatDateName(source.date, today)}`} disabled />;

  const dateName = formatDateName(date, today);
  const moveLabel = `${group.date === null ? 'Plan for' : 'Move to'} ${dateName}`;
  const moveAlongside = (): void => onMove({ group, date, displacedGroups: [] });
  const displacedGroups = listDateGroups(plan, date).filter(({ cookedAt }) => cookedAt === null);
  if (displacedGroups.length === 0) return <Button label={moveLabel} onPress={moveAlongside} />;

  const displacementDate = getDisplacementDate(groups, { group, date }, today);
  return (
    <>
      <Text variant="small" color="textSecondary" align="center">
        {`${describeGroups(plan, displacedGroups)} would move to ${formatDateName(displacementDate, today)}.`}
      </Text>
      <Button
        label={displacementDate === group.date ? `Swap with ${dateName}` : moveLabel}
        onPress={() => onMove({ group, date, displacedGroups })}
      />
      <Button label={`Add to ${dateName} as well`} variant="secondary" onPress={moveAlongside} />
    </>
  );
}
