import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import type { DeviceCalendar } from '../../services/calendar-reader.ts';
import { Button } from '../../ui/button.tsx';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { toggleItem } from '../../ui/toggle-item.ts';
import { EveningExamples } from './evening-examples.tsx';

interface CalendarsStepProps {
  calendars: DeviceCalendar[];
  /** Null on first use, when every calendar starts selected. */
  initialIds: string[] | null;
  onSubmit: (calendarIds: string[]) => void;
}

export function CalendarsStep({
  calendars,
  initialIds,
  onSubmit,
}: CalendarsStepProps): ReactElement {
  const [selectedIds, setSelectedIds] = useState(initialIds ?? calendars.map(({ id }) => id));
  return (
    <Screen
      header={
        initialIds ? (
          <NavigationHeader onDismiss={() => onSubmit(initialIds)} />
        ) : (
          <NavigationHeader variant="close" />
        )
      }
      footer={
        <Button
          label={selectedIds.length > 0 ? 'Plan around these' : 'Plan without a calendar'}
          onPress={() => onSubmit(selectedIds)}
        />
      }
    >
      <LargeTitle
        title="Which calendars count?"
        subtitle="A night is busy when these hold 90 minutes or more between 4 and 9 PM."
      />
      <ListGroup footnote="All-day, free, canceled and declined events don’t count. We’ll remember your choice on this phone.">
        {calendars.map(({ id, name }) => (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={selectedIds.includes(id)}
            icon={CalendarDays}
            title={name}
            trailing={<CheckCircle isChecked={selectedIds.includes(id)} />}
            onPress={() => setSelectedIds(toggleItem(selectedIds, id))}
          />
        ))}
      </ListGroup>
      <EveningExamples />
    </Screen>
  );
}
